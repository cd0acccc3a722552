import type { ReactNode } from 'react';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { font } from '~/platform/font';
import { Column, useWidth } from '../layout';
import { useColors } from '../theme';
import { Legend, type Series } from './legend';

interface Props {
  series: readonly Series[];
  /** One value for each series. */
  groups: readonly { key?: string; label: string; values: readonly number[] }[];
  format: (value: number) => string;
}

const HEIGHT = 190;
const [TOP, BOTTOM] = [10, 24];
/** About what one digit of the axis takes. */
const DIGIT_WIDTH = 7;
const LABEL_WIDTH = 64;
const WIDEST_BAR = 28;

/** The least of 1, 2 or 5 times a power of ten that reaches the highest value in four steps. */
function stepFor(highest: number): number {
  const power = 10 ** Math.floor(Math.log10(highest / 4));
  return ([1, 2, 5].find((factor) => factor * power * 4 >= highest) ?? 10) * power;
}

/** Amounts over time, with the series side by side. */
export function Columns({ series, groups, format }: Props): ReactNode {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const highest = Math.max(1, ...groups.flatMap((group) => group.values));
  const step = stepFor(highest);
  const steps = Math.ceil(highest / step);
  const yOf = (value: number): number => HEIGHT - BOTTOM - (value / (step * steps)) * (HEIGHT - TOP - BOTTOM);
  const left = 12 + DIGIT_WIDTH * Math.max(4, format(step * steps).length);
  const slot = (width - left) / Math.max(1, groups.length);
  const bar = Math.min(WIDEST_BAR, (slot * 0.75) / series.length);
  const hasLabel = (place: number, middle: number, label: string): boolean =>
    place % Math.ceil(LABEL_WIDTH / slot) === 0 &&
    (place === 0 || middle + (label.length * DIGIT_WIDTH) / 2 <= width);
  const words = { fill: colors.muted, fontSize: 12, fontFamily: font(400).fontFamily };
  const spoken = groups.map(
    ({ label, values }) =>
      `${label}: ${values.map((value, index) => `${series[index]?.label} ${format(value)}`).join(', ')}`,
  );
  return (
    <Column gap={8}>
      <Column role="img" aria-label={spoken.join('; ')} onLayout={onLayout} style={{ height: HEIGHT }}>
        {width > left && (
          <Svg width={width} height={HEIGHT}>
            {Array.from({ length: steps + 1 }, (_, index) => index * step).map((tick) => (
              <G key={tick}>
                <Line x1={left} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.line} />
                <SvgText {...words} x={left - 8} y={yOf(tick) + 4} textAnchor="end">
                  {format(tick)}
                </SvgText>
              </G>
            ))}
            {groups.map(({ label, key = label, values }, place) => {
              const middle = left + slot * (place + 0.5);
              return (
                <G key={key}>
                  {series.map(({ color }, index) => (
                    <Rect
                      key={color}
                      x={middle + (index - series.length / 2) * bar}
                      y={yOf(values[index] ?? 0)}
                      width={Math.max(1, bar - 2)}
                      height={yOf(0) - yOf(values[index] ?? 0)}
                      rx={2}
                      fill={colors[color]}
                    />
                  ))}
                  {hasLabel(place, middle, label) && (
                    <SvgText {...words} x={middle} y={HEIGHT - 6} textAnchor="middle">
                      {label}
                    </SvgText>
                  )}
                </G>
              );
            })}
          </Svg>
        )}
      </Column>
      <Legend series={series} />
    </Column>
  );
}
