import { monthsAfter } from '@trace/domain/values/calendar';
import type { ReactNode } from 'react';
import { useToday } from '~/data/today';
import { withFilters } from '~/data/with-filters';
import { formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import type { Series } from '~/ui/charts/legend';
import { Row } from '~/ui/layout';
import { Tile, type TileProps } from '~/ui/tile';
import type { Grouping } from './groupings';
import type { ListDefinition, ListValues } from './list-definition';
import { sayTotal } from './summary';
import { Trend, type TrendLine } from './trend';
import { useGroups, useSlice } from './use-list';

interface TileOf extends Pick<TileProps, 'label' | 'icon'> {
  definition: ListDefinition<unknown>;
  /** The filters, as the list's address takes them. */
  values: ListValues;
  /** Without it, the figure is the number of rows. */
  measureAt?: number;
  count: (total: number) => string;
}

/** A figure that is worked out from the very rows that it opens, so that the two cannot differ. */
export function ListTile({ definition, values, measureAt, count, ...tile }: TileOf): ReactNode {
  const slice = useSlice(definition, values);
  const measure = measureAt === undefined ? undefined : slice.measures[measureAt];
  const groups = useGroups(
    { ...slice, key: [...slice.key, measureAt], measures: measure ? [measure] : [] },
    'whole',
  );
  const { count: rows = 0, totals = [] } = groups?.[0] ?? {};
  // Large figures are rounded, since a tile is read at a glance. The list that it opens has the decimals.
  const rounded = totals[0]?.map(({ unit, amount }) => ({
    unit,
    amount: amount.abs().gte(100) && !measure?.exact ? amount.round(0) : amount,
  }));
  const figure = measure ? sayTotal(measure, rounded) : formatNumber(rows);
  return (
    <Tile
      {...tile}
      figure={groups ? figure : '…'}
      detail={count(rows)}
      href={withFilters(definition.path, values)}
    />
  );
}

type Line = Series & Pick<TileOf, 'definition' | 'values'> & { measureAt: number };

const MONTHS_SHOWN = 12;

function useLine({ definition, values, ...line }: Line, from: string): [TrendLine, Grouping | undefined] {
  const slice = useSlice(definition, { ...values, from });
  return [
    { ...line, groups: useGroups(slice, 'month') ?? [] },
    slice.groupings.find(({ name }) => name === 'month'),
  ];
}

/** Two lists side by side, month by month over the last year. */
export function MonthlyTrend({
  title,
  lines: [one, other],
}: {
  title: string;
  lines: [Line, Line];
}): ReactNode {
  const from = monthsAfter(`${useToday().slice(0, 7)}-01`, 1 - MONTHS_SHOWN);
  const [first, grouping] = useLine(one, from);
  const [second] = useLine(other, from);
  if (!grouping || first.groups.length + second.groups.length === 0) return null;
  return (
    <Card title={title}>
      <Trend grouping={grouping} lines={[first, second]} />
      <Row wrap>
        {[one, other].map(({ label, definition, values }) => (
          <Button
            key={label}
            kind="quiet"
            label={t('{{name}}, by month', { name: label })}
            href={withFilters(definition.path, { ...values, from, by: 'month' })}
          />
        ))}
      </Row>
    </Card>
  );
}
