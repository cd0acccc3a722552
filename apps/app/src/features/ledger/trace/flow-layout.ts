import { sum } from '@trace/domain/values/quantity';
import type { Flow, FlowLink } from './fold';

const BOX = { least: 104, most: 210, gap: 8 };
const ROW_GAP = 44;
const WIDEST_BAND = 56;

export interface Box {
  x: number;
  y: number;
  width: number;
}

interface Frame {
  width: number;
  boxHeight: number;
  rootAt: 'top' | 'bottom';
}

/** A group's box or, with a `lane` width, the room that a band needs to pass a row. */
interface Slot {
  key: string;
  lane?: number;
}

export const boxesPerRow = (width: number): number =>
  Math.min(6, Math.max(2, Math.floor((width + BOX.gap) / (BOX.least + BOX.gap))));

const bandWidth = (share: number): number => Math.max(1.5, share * WIDEST_BAND);

/** Cuts links into steps of one row. Behind a box, a band would seem to flow through it. */
function withLanes(flow: Flow): { rows: Slot[][]; steps: FlowLink[] } {
  const rows = flow.rows.map((row): Slot[] => row.map(({ key }) => ({ key })));
  const rowOf = (key: string): number => rows.findIndex((row) => row.some((slot) => slot.key === key));
  const steps = flow.links.flatMap(({ from, to, share }) => {
    const lanes = rows.slice(rowOf(from) + 1, rowOf(to)).map((row, index) => {
      const key = `${from} ${to} ${index}`;
      row.push({ key, lane: bandWidth(share) });
      return key;
    });
    return [...lanes, to].map((key, index) => ({ from: lanes[index - 1] ?? from, to: key, share }));
  });
  return { rows, steps };
}

/** Row by row from the root, each slot as near as it can be to those that it joins, so that few bands cross. */
function place(rows: Slot[][], steps: FlowLink[], { width, boxHeight, rootAt }: Frame): Map<string, Box> {
  const boxes = new Map<string, Box>();
  function pullOn({ key }: Slot): number {
    const joined = steps.filter(({ to }) => to === key).flatMap(({ from }) => boxes.get(from) ?? []);
    return sum(joined, (box) => box.x + box.width / 2) / Math.max(joined.length, 1);
  }
  rows.forEach((row, index) => {
    const slots = [...row].sort((a, b) => pullOn(a) - pullOn(b));
    const gapAfter = (at: number): number =>
      at === slots.length - 1 ? 0 : slots[at]?.lane && slots[at + 1]?.lane ? 1 : BOX.gap;
    const taken = slots.reduce((total, { lane = 0 }, at) => total + lane + gapAfter(at), 0);
    const count = slots.filter(({ lane }) => !lane).length;
    const boxWidth = Math.min(BOX.most, (width - taken) / count);
    const y = (rootAt === 'top' ? index : rows.length - 1 - index) * (boxHeight + ROW_GAP);
    let x = (width - taken - boxWidth * count) / 2;
    slots.forEach(({ key, lane = boxWidth }, at) => {
      boxes.set(key, { x, y, width: lane });
      x += lane + gapAfter(at);
    });
  });
  return boxes;
}

/** Bands as wide as their shares, lying side by side where they meet a box. */
function bandsOf(steps: FlowLink[], boxes: Map<string, Box>, boxHeight: number): string[] {
  const bands = steps.map(({ from, to, share }) => {
    const ends = [boxes.get(from), boxes.get(to)] as [Box, Box];
    const [upper, lower] = ends.sort((a, b) => a.y - b.y);
    return { upper, lower, width: bandWidth(share) };
  });
  type Band = (typeof bands)[number];
  const widthOf = (some: Band[]): number => sum(some, ({ width }) => width);
  function edgeAt(band: Band, end: 'upper' | 'lower', other: 'upper' | 'lower'): number {
    const meeting = bands.filter((each) => each[end] === band[end]).sort((a, b) => a[other].x - b[other].x);
    return (
      band[end].x +
      (band[end].width - widthOf(meeting)) / 2 +
      widthOf(meeting.slice(0, meeting.indexOf(band)))
    );
  }
  return bands.map((band) => {
    const { upper, lower, width } = band;
    const x0 = edgeAt(band, 'upper', 'lower');
    const x1 = edgeAt(band, 'lower', 'upper');
    const [y0, y1] = [upper.y + boxHeight, lower.y];
    const middle = (y0 + y1) / 2;
    // The two edges of a band bend at different heights, so that it stays wide where it runs sideways.
    const lean = Math.sign(x1 - x0) * Math.min(width / 2, 10);
    return `M${x0} ${y0}C${x0} ${middle + lean} ${x1} ${middle + lean} ${x1} ${y1}h${width}C${x1 + width} ${middle - lean} ${x0 + width} ${middle - lean} ${x0 + width} ${y0}Z`;
  });
}

/** Where each group's box goes, and the SVG paths of the bands between them. */
export function layOutFlow(
  flow: Flow,
  frame: Frame,
): { boxes: Map<string, Box>; bands: string[]; height: number } {
  const { rows, steps } = withLanes(flow);
  const boxes = place(rows, steps, frame);
  const { boxHeight } = frame;
  const lanes = rows
    .flat()
    .filter(({ lane }) => lane)
    .map(({ key }) => boxes.get(key) as Box)
    .map(({ x, y, width }) => `M${x} ${y}h${width}v${boxHeight}h${-width}Z`);
  return {
    boxes,
    bands: [...bandsOf(steps, boxes, boxHeight), ...lanes],
    height: rows.length * (boxHeight + ROW_GAP) - ROW_GAP,
  };
}
