import { sum } from '@trace/domain/values/quantity';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { formatNumber } from '~/i18n/format';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { markOf, radius, useColors, useLayout } from '../theme';
import { Touchable } from '../touchable';
import { Swatch, type Series } from './legend';

export interface Slice extends Series {
  value: number;
  /** The rows behind the figure. */
  href?: string;
}

const SIZE = 148;
const STROKE = 20;
const RADIUS = (SIZE - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 2;

/** Parts of a whole. The key beside it carries every figure, so the drawing is hidden from screen readers. */
export function Donut({ slices, caption }: { slices: readonly Slice[]; caption: string }): ReactNode {
  const colors = useColors();
  const { controlHeight } = useLayout();
  const total = sum(slices, (slice) => slice.value);
  const drawn = slices.filter((slice) => slice.value > 0);
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE };
  return (
    <Row wrap gap={20} justify="center">
      <View>
        <Svg aria-hidden width={SIZE} height={SIZE}>
          {total === 0 && <Circle {...ring} stroke={colors.line} />}
          <G transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}>
            {drawn.map(({ label, color, value }, index) => (
              <Circle
                key={label}
                {...ring}
                stroke={markOf(colors, color)}
                strokeDasharray={[
                  Math.max(1, (value / total) * AROUND - (drawn.length > 1 ? GAP : 0)),
                  AROUND,
                ]}
                strokeDashoffset={(-sum(drawn.slice(0, index), (slice) => slice.value) / total) * AROUND}
              />
            ))}
          </G>
        </Svg>
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Text variant="title">{formatNumber(total)}</Text>
          <Text variant="small">{caption}</Text>
        </Column>
      </View>
      <Column style={styles.key}>
        {slices.map(({ label, color, value, href }) => {
          const Line = href ? Touchable : View;
          return (
            <Line
              key={label}
              {...(href && { href })}
              style={[styles.line, { minHeight: href ? controlHeight : 32 }]}
            >
              <Swatch color={color} />
              <Text style={styles.label}>{label}</Text>
              <Text variant="strong">{formatNumber(value)}</Text>
            </Line>
          );
        })}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, flexBasis: 200 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
});
