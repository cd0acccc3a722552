import { amountIn, sumsBy, varianceOf, type Sum } from '@trace/domain/projects/plan';
import type { Resource } from '@trace/domain/projects/records';
import { Fragment, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '~/data/device';
import { formatMonth, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { usePaste } from '~/platform/paste';
import { toast, tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { makeStyles, type ColorName } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import { sayMeasure, sayVariance } from '../labels';
import { isCounted, readAmount, setAmounts, type Side } from './amounts';
import { Cell, type CellInput } from './cell';

interface Props {
  rows: readonly Resource[];
  months: readonly string[];
  /** The months that there is room for. */
  shown: readonly string[];
  side: Side;
  onOpen: (line: Sum) => void;
}

export function PlanGrid({ rows, months, shown, side, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const device = useDevice();
  const [inputs] = useState(() => new Map<string, CellInput | null>());
  const focused = useRef({ row: 0, column: 0 });
  const lines = sumsBy(rows, 'name');

  usePaste((text) => {
    const { row, column } = focused.current;
    if (!inputs.get(`${row} ${column}`)?.isFocused() || !/[\t\n]/.test(text)) return false;
    const table = text
      .replace(/\r?\n$/, '')
      .split(/\r?\n/)
      .map((line) => line.split('\t'));
    const onward = months.slice(months.indexOf(shown[column] as string));
    const unread = table.flat().find((cell) => readAmount(cell) === undefined);
    if (unread !== undefined)
      toast(t('“{{text}}” is not an amount, so nothing was pasted.', { text: unread }));
    else if (row + table.length > lines.length || table.some((cells) => cells.length > onward.length))
      toast(t('That runs past the last line or month, so nothing was pasted.'));
    else
      void tryAction(() =>
        Promise.all(
          table.map((cells, index) =>
            setAmounts(
              device,
              lines[row + index] as Sum,
              side,
              onward,
              cells.map((cell) => readAmount(cell) ?? 0),
            ),
          ),
        ),
      );
    return true;
  });

  const figure = (key: string, text: string, color?: ColorName): ReactNode => (
    <View key={key} role="cell" style={styles.cell}>
      <Text variant="label" color={color} align="right" style={styles.padded}>
        {text}
      </Text>
    </View>
  );
  const totals = (sum: Sum): ReactNode => [
    figure('planned', formatNumber(sum.planned)),
    figure('actual', formatNumber(sum.actual)),
    figure('variance', sayVariance(varianceOf(sum)), sum.actual > sum.planned ? 'bad' : 'muted'),
  ];

  return (
    <View role="table" aria-label={t('Resource plan')}>
      <View role="row" style={styles.row}>
        <View style={styles.name} />
        {[...shown.map(formatMonth), t('Planned in all'), t('Actual in all'), t('Variance')].map((title) =>
          figure(title, title, 'muted'),
        )}
      </View>
      {sumsBy(rows).map((measure) => (
        <Fragment key={measure.key}>
          <View role="row" style={[styles.row, styles.sum]}>
            <Text role="rowheader" variant="label" style={styles.name}>
              {sayMeasure(measure)}
            </Text>
            {shown.map((month) => figure(month, formatNumber(amountIn(measure, month, side))))}
            {totals(measure)}
          </View>
          {lines.map(
            (line, row) =>
              line.kind === measure.kind &&
              line.unit === measure.unit && (
                <View key={line.key} role="row" style={styles.row}>
                  <View role="rowheader">
                    <Touchable onPress={() => onOpen(line)} style={styles.name}>
                      <Text color="primary">{line.name}</Text>
                    </Touchable>
                  </View>
                  {shown.map((month, column) =>
                    isCounted(line, side) ? (
                      figure(month, formatNumber(amountIn(line, month, side)), 'muted')
                    ) : (
                      <View key={month} role="cell" style={styles.cell}>
                        {' '}
                        <Cell
                          ref={(input) => void inputs.set(`${row} ${column}`, input)}
                          label={`${line.name}, ${formatMonth(month)}`}
                          place={{ line, side, month }}
                          onFocus={() => (focused.current = { row, column })}
                          onMove={(down, right) => inputs.get(`${row + down} ${column + right}`)?.focus()}
                        />
                      </View>
                    ),
                  )}
                  {totals(line)}
                </View>
              ),
          )}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  sum: { backgroundColor: colors.sunken },
  name: { width: 170, justifyContent: 'center', padding: 10 },
  cell: { flex: 1, justifyContent: 'center', borderLeftWidth: 1, borderColor: colors.line },
  padded: { padding: 8 },
}));
