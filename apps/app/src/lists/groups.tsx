import { compareKeys } from '@trace/domain/values/order';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useListed } from '~/data/listed';
import { withFilters } from '~/data/with-filters';
import { dotted, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { exportRows } from '~/ui/exported';
import { Meter } from '~/ui/status';
import { Table, type TableColumn } from '~/ui/table';
import { Text } from '~/ui/text';
import { useLayout } from '~/ui/theme';
import type { Grouping } from './groupings';
import { sayKey, type ListDefinition, type Measure } from './list-definition';
import { sayTotal, sizeOf, unitsOf, type Group } from './summary';
import { Trend } from './trend';
import { useGroups, type List } from './use-list';

type Grouped = Pick<List<unknown>, 'definition' | 'slice' | 'params'>;

/** The unit in which the first measure is charted. Without one, the groups' numbers of rows are. */
const leadingUnit = (
  { leadsWithNumber }: ListDefinition<unknown>,
  groups: readonly Group[] = [],
): string | undefined => (leadsWithNumber ? undefined : unitsOf(groups, 0)[0]);

/** A list's rows added up by a grouping: in time's order, or the largest first. */
export function useOrderedGroups({ definition, slice, params }: Grouped): Group[] | undefined {
  const groups = useGroups(slice, params.values.by);
  const isTime = slice.groupings.find(({ name }) => name === params.values.by)?.isTime;
  const unit = leadingUnit(definition, groups);
  return (
    groups &&
    [...groups].sort((a, b) =>
      isTime ? compareKeys(b.id, a.id) : sizeOf(b, 0, unit) - sizeOf(a, 0, unit) || b.count - a.count,
    )
  );
}

export function exportGroups(
  title: string,
  groups: readonly Group[],
  grouping: Grouping,
  measures: readonly Measure[],
): Action {
  const figures = measures.flatMap(({ label }, at) =>
    unitsOf(groups, at).map((unit) => ({ header: unit ? `${label} (${unit})` : label, at, unit })),
  );
  return exportRows(dotted(title, grouping.label), groups, (group) => ({
    [grouping.label]: sayKey(grouping, group.id, group.name),
    [t('Number')]: group.count,
    ...Object.fromEntries(figures.map(({ header, at, unit }) => [header, sizeOf(group, at, unit)])),
  }));
}

interface Props {
  list: Grouped;
  grouping: Grouping;
  groups: Group[] | undefined;
  /** Words a number of rows. */
  count: (total: number) => string;
  empty: ReactNode;
  footer: ReactNode;
}

/** The groups with their sums and a chart. Each opens exactly the rows behind it. */
export function Groups({
  list: { definition, slice, params },
  grouping,
  groups,
  count,
  empty,
  footer,
}: Props): ReactNode {
  const { isWide } = useLayout();
  const listing = useListed(groups, 100);
  const { measures } = slice;
  const unit = leadingUnit(definition, groups);
  const [first] = unit === undefined ? [] : measures;
  const size = (group: Group): number => (first ? Math.abs(sizeOf(group, 0, unit)) : group.count);
  const largest = (groups ?? []).reduce((most, group) => Math.max(most, size(group)), 0) || 1;
  const nameOf = ({ id, name }: Group): string => sayKey(grouping, id, name);
  const bar = (group: Group, width: number): ReactNode => (
    <View style={{ width }}>
      <Meter share={size(group) / largest} />
    </View>
  );
  return (
    <>
      {grouping.isTime && groups && groups.length > 1 && (
        <View style={!isWide && { paddingHorizontal: 16 }}>
          <Trend
            grouping={grouping}
            lines={[{ label: first?.label ?? t('Number'), color: 'primary', groups, measureAt: first && 0 }]}
          />
        </View>
      )}
      <Table
        {...{ listing, empty, footer }}
        columns={[
          { title: grouping.label, width: 170, cell: nameOf },
          { title: t('Number'), width: 70, isFigure: true, cell: (group) => formatNumber(group.count) },
          ...measures.map((measure, at): TableColumn<Group> => ({
            title: measure.label,
            width: 130,
            isFigure: true,
            cell: ({ totals }) => sayTotal(measure, totals[at]),
          })),
          { title: '', width: 220, cell: (group) => bar(group, 220) },
        ]}
        item={(group) => ({
          title: nameOf(group),
          detail: dotted(
            first && count(group.count),
            ...measures.map((measure, at) => measure !== first && sayTotal(measure, group.totals[at])),
          ),
          trailing: (
            <>
              <Text variant="strong">
                {first ? sayTotal(first, group.totals[0]) : formatNumber(group.count)}
              </Text>
              {bar(group, 72)}
            </>
          ),
        })}
        onOpen={({ id }) =>
          router.push(withFilters(definition.path, { ...params.values, ...grouping.rowsOf(id), by: null }))
        }
      />
    </>
  );
}
