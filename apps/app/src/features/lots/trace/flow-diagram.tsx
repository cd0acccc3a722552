import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWidth } from '~/ui/layout';
import { Text } from '~/ui/text';
import { makeStyles, radius, useColors } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import type { Flow, FlowGroup } from './fold';

export interface GroupLook {
  title: string;
  detail: string;
  figure: string;
  onPress?: () => void;
}

interface Props {
  /** Folds the trace to the number of groups that fit in a row. */
  fold: (perRow: number) => Flow;
  look: (group: FlowGroup) => GroupLook;
  /** Goods always flow down the page, so the traced lot is at the bottom of its upstream. */
  rootAt: 'top' | 'bottom';
}

const NODE = { least: 104, most: 210, height: 74, gap: 8 };
const ROW_GAP = 44;
const WIDEST_BAND = 56;

interface Box {
  x: number;
  y: number;
  width: number;
}

function placeBoxes(rows: FlowGroup[][], width: number, height: number): Map<string, Box> {
  return new Map(
    rows.flatMap((row, index) => {
      const boxWidth = Math.min(NODE.most, (width - NODE.gap * (row.length - 1)) / row.length);
      const left = (width - row.length * (boxWidth + NODE.gap) + NODE.gap) / 2;
      return row.map(
        ({ key }, place) =>
          [
            key,
            { x: left + place * (boxWidth + NODE.gap), y: index * (height + ROW_GAP), width: boxWidth },
          ] as const,
      );
    }),
  );
}

/** Bands as wide as their shares, lying side by side where they meet a box. */
function bandsOf({ links }: Flow, boxes: Map<string, Box>, height: number): string[] {
  const bands = links.map(({ from, to, share }) => {
    const [upper, lower] = [boxes.get(from) as Box, boxes.get(to) as Box].sort((a, b) => a.y - b.y) as [
      Box,
      Box,
    ];
    return { upper, lower, width: Math.max(1.5, share * WIDEST_BAND) };
  });
  type Band = (typeof bands)[number];
  function edgeAt(band: Band, end: 'upper' | 'lower', other: 'upper' | 'lower'): number {
    const meeting = bands.filter((each) => each[end] === band[end]).sort((a, b) => a[other].x - b[other].x);
    const widthOf = (some: Band[]): number => some.reduce((total, { width }) => total + width, 0);
    return (
      band[end].x +
      (band[end].width - widthOf(meeting)) / 2 +
      widthOf(meeting.slice(0, meeting.indexOf(band)))
    );
  }
  return bands.map((band) => {
    const [x0, x1, y0, y1, { width }] = [
      edgeAt(band, 'upper', 'lower'),
      edgeAt(band, 'lower', 'upper'),
      band.upper.y + height,
      band.lower.y,
      band,
    ];
    const middle = (y0 + y1) / 2;
    // The two edges bend at different heights, so that a band keeps its body where it runs sideways.
    const lean = Math.sign(x1 - x0) * Math.min(width / 2, 10);
    return `M${x0} ${y0}C${x0} ${middle + lean} ${x1} ${middle + lean} ${x1} ${y1}h${width}C${x1 + width} ${middle - lean} ${x0 + width} ${middle - lean} ${x0 + width} ${y0}Z`;
  });
}

function Drawing({
  flow,
  width,
  look,
  rootAt,
}: Omit<Props, 'fold'> & { flow: Flow; width: number }): ReactNode {
  const [styles, { primary }] = [useStyles(), useColors()];
  const boxHeight = NODE.height * useWindowDimensions().fontScale;
  const rows = rootAt === 'top' ? flow.rows : [...flow.rows].reverse();
  const boxes = placeBoxes(rows, width, boxHeight);
  const height = rows.length * (boxHeight + ROW_GAP) - ROW_GAP;
  return (
    <View style={{ height }}>
      <Svg aria-hidden width={width} height={height}>
        {bandsOf(flow, boxes, boxHeight).map((band) => (
          <Path key={band} d={band} fill={primary} opacity={0.3} />
        ))}
      </Svg>
      {rows.flat().map((group) => {
        const [{ x, y, width: boxWidth }, { title, detail, figure, onPress }] = [
          boxes.get(group.key) as Box,
          look(group),
        ];
        const isRoot = group === flow.rows[0]?.[0];
        const style = [
          styles.box,
          isRoot && styles.root,
          { left: x, top: y, width: boxWidth, height: boxHeight },
        ];
        const words = (
          <>
            <Text variant="label" color={isRoot ? 'onPrimary' : 'ink'} numberOfLines={1} align="center">
              {title}
            </Text>
            <Text variant="small" color={isRoot ? 'onPrimary' : 'muted'} numberOfLines={1} align="center">
              {detail}
            </Text>
            <Text variant="label" color={isRoot ? 'onPrimary' : 'primary'} numberOfLines={1} align="center">
              {figure}
            </Text>
          </>
        );
        return onPress && !isRoot ? (
          <Touchable key={group.key} onPress={onPress} style={style}>
            {words}
          </Touchable>
        ) : (
          <View key={group.key} style={style}>
            {words}
          </View>
        );
      })}
    </View>
  );
}

export function FlowDiagram({ fold, ...props }: Props): ReactNode {
  const [width, onLayout] = useWidth();
  const perRow = Math.min(6, Math.max(2, Math.floor((width + NODE.gap) / (NODE.least + NODE.gap))));
  return (
    <View onLayout={onLayout}>{width > 0 && <Drawing flow={fold(perRow)} width={width} {...props} />}</View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  root: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
