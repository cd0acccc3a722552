import { geoNaturalEarth1 } from 'd3-geo';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import { middleOf } from '../../ledger/destinations.ts';
import type { Reader } from '../frame.ts';
import type { Journey } from '../journey.ts';
import { sayCountry, saySpan } from '../words.ts';
import { partWorld, ringsOf, withMargin, type Point } from './outlines.ts';

const [WIDTH, HEIGHT] = [560, 400];
const MARGIN_DEGREES = 4;
/** The style sheet draws a dot at each such step along a line. */
const DOT_STEP = 6;
const [MOST_PINS, MOST_LEGS] = [12, 14];
/** A caption's size is estimated, since the reader's typeface is not known. */
const [LETTER_WIDTH, CAPTION_HEIGHT, PIN_ROOM] = [10.5, 44, 16];

interface Pin {
  at: Point;
  isOrigin: boolean;
  lines: string[];
}

/** Land as rows of dots. Each stretch of a row is one short line, so the whole world takes a few kilobytes. */
function dotsOf(rings: readonly Point[][]): string {
  let path = '';
  for (let row = 0, y = DOT_STEP / 2; y < HEIGHT; row++, y += DOT_STEP - 1) {
    const crossings = rings
      .flatMap((ring) =>
        ring.flatMap(([x1, y1], index) => {
          const [x2, y2] = ring.at(index - 1) as Point;
          return y1 > y === y2 > y ? [] : x1 + ((y - y1) / (y2 - y1)) * (x2 - x1);
        }),
      )
      .sort((a, b) => a - b);
    const isLand = (x: number): boolean =>
      x < WIDTH && crossings.findLastIndex((crossing) => crossing <= x) % 2 === 0;
    for (let x = ((row % 2) * DOT_STEP) / 2; x < WIDTH; x += DOT_STEP) {
      if (!isLand(x)) continue;
      const start = x;
      while (isLand(x + DOT_STEP)) x += DOT_STEP;
      path += `M${start} ${y}h${x - start + 1}`;
    }
  }
  return path;
}

const isAround = (ring: readonly Point[], place: Point): boolean =>
  ([0, 1] as const).every(
    (axis) =>
      ring.some((corner) => corner[axis] <= place[axis]) &&
      ring.some((corner) => corner[axis] >= place[axis]),
  );

type Arc = [from: Point, bend: Point, to: Point];

/** A curve between two points that bows to the left, as a flight's line on a map does. */
function arcOf(from: Point, to: Point): Arc {
  const [[x1, y1], [x2, y2]] = [from, to];
  return [from, [(x1 + x2) / 2 + (y2 - y1) / 4, (y1 + y2) / 2 - (x2 - x1) / 4].map(Math.round) as Point, to];
}

const pointsAlong = ([from, bend, to]: Arc): Point[] =>
  Array.from({ length: 20 }, (_, step) => step / 20).map(
    (part) =>
      ([0, 1] as const).map(
        (axis) => (1 - part) ** 2 * from[axis] + 2 * (1 - part) * part * bend[axis] + part ** 2 * to[axis],
      ) as Point,
  );

type Box = [left: number, top: number, right: number, bottom: number];

const overlap = (a: Box, b: Box): boolean => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

/**
 * Places each pin's caption on a free side, off the lines if it can. A caption that finds no room is left
 * out, since the list of stops has it too.
 */
function captionsOf(pins: readonly Pin[], arcs: readonly Arc[]): VNode[] {
  const onLines = arcs.flatMap(pointsAlong).map(([x, y]): Box => [x, y, x, y]);
  const taken = pins.map(({ at: [x, y] }): Box => [x - 9, y - 9, x + 9, y + 9]);
  return pins.flatMap(({ at: [x, y], lines }) => {
    const width = LETTER_WIDTH * Math.max(...lines.map(({ length }) => length));
    const centred = Math.round(Math.max(width / 2 + 8, Math.min(WIDTH - width / 2 - 8, x)));
    const sides = [
      { anchor: 'start', from: x + PIN_ROOM, left: x + PIN_ROOM, top: y - CAPTION_HEIGHT / 2 },
      { anchor: 'end', from: x - PIN_ROOM, left: x - PIN_ROOM - width, top: y - CAPTION_HEIGHT / 2 },
      { anchor: 'middle', from: centred, left: centred - width / 2, top: y + PIN_ROOM },
      { anchor: 'middle', from: centred, left: centred - width / 2, top: y - PIN_ROOM - CAPTION_HEIGHT },
    ].map((side) => ({
      ...side,
      box: [side.left, side.top, side.left + width, side.top + CAPTION_HEIGHT] as Box,
    }));
    const open = sides.filter(
      ({ box }) =>
        box[0] > 0 &&
        box[1] > 0 &&
        box[2] < WIDTH &&
        box[3] < HEIGHT &&
        !taken.some((other) => overlap(box, other)),
    );
    const free = open.find(({ box }) => !onLines.some((point) => overlap(box, point))) ?? open[0];
    if (!free) return [];
    taken.push(free.box);
    const { from, top, anchor } = free;
    return html`<text x=${from} y=${top + 18} text-anchor=${anchor}
      >${lines[0]}<tspan x=${from} dy="22">${lines[1]}</tspan></text
    >`;
  });
}

/** The countries that the goods crossed, each with its months. Goods that stayed in one country have no such map. */
export function journeyMap(reader: Reader, { countries, legs }: Journey): VNode | false {
  const { t } = reader;
  const placed = countries
    .toSorted((a, b) => Number(a.isOrigin) - Number(b.isOrigin))
    .slice(0, MOST_PINS)
    .flatMap((country) => {
      const middle = middleOf(country.code);
      return middle ? { ...country, middle } : [];
    });
  if (placed.length < 2) return false;
  const projection = geoNaturalEarth1()
    .fitExtent(
      [
        [72, 36],
        [WIDTH - 72, HEIGHT - 48],
      ],
      withMargin(
        placed.map(({ middle }) => middle),
        MARGIN_DEGREES,
      ),
    )
    .clipExtent([
      [-9, -9],
      [WIDTH + 9, HEIGHT + 9],
    ]);
  const pins = new Map(
    placed.map(({ code, middle, isOrigin, span }): [string, Pin] => [
      code,
      {
        at: (projection(middle) as Point).map(Math.round) as Point,
        isOrigin,
        lines: [sayCountry(reader, code), span ? saySpan(reader, span) : ''],
      },
    ]),
  );
  const { named, others } = partWorld([...pins.keys()]);
  // A country's lands overseas were no part of the journey, so only the outline around each pin stands out.
  const { true: visited = [], false: overseas = [] } = Object.groupBy(ringsOf(projection, named), (ring) =>
    String(pins.values().some(({ at }) => isAround(ring, at))),
  );
  const arcs = legs
    .flatMap((codes) => {
      const [from, to] = codes.map((code) => pins.get(code));
      return from && to ? [arcOf(from.at, to.at)] : [];
    })
    .slice(0, MOST_LEGS);

  return html`<svg
    class="route"
    viewBox="0 0 ${WIDTH} ${HEIGHT}"
    role="img"
    aria-label=${t('Map of its journey')}
  >
    <radialGradient
      id="fade"
      gradientUnits="userSpaceOnUse"
      r=${WIDTH / 2}
      cx="0"
      cy="0"
      gradientTransform="matrix(1 0 0 .72 ${WIDTH / 2} ${HEIGHT / 2})"
    >
      <stop offset=".75" stop-opacity=".42" />
      <stop offset="1" stop-opacity="0" />
    </radialGradient>
    <path class="dots" d=${dotsOf([...ringsOf(projection, others), ...overseas])} />
    <path class="dots named" d=${dotsOf(visited)} />
    <path
      class="legs"
      d=${arcs.map(([from, bend, to]) => `M${from.join(' ')}Q${bend.join(' ')} ${to.join(' ')}`).join('')}
    />
    ${[...pins.values()].map(({ at: [x, y], isOrigin }) => html`<circle class=${isOrigin ? 'named' : undefined} cx=${x} cy=${y} r="7" />`)}
    ${captionsOf([...pins.values()], arcs)}
  </svg>`;
}
