import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useHeldSince } from '~/data/older';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { producerFamilyOptions, useStandards } from '~/features/standards/queries';
import { useStandardFilter } from '~/features/standards/standard-filter';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { dateCell } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { useDueList } from './inspection-lists';
import { inspectHref } from './inspection-rows';

/** The producers to visit: those who are due or, with `?only=lapsed`, those whose claim has lapsed. */
export function DueScreen(): ReactNode {
  const params = useListParams('name');
  const standards = useStandards();
  const filter = useStandardFilter(producerFamilyOptions);
  const { only } = params.values;
  // With several standards, the list is always of one of them, since a visit under one leaves a producer due
  // under the others.
  const first = filter ? filter.options?.[0] : undefined;
  const standard = params.values.standard ?? first?.value;
  const list = useList(useDueList(standard), params);
  const since = useHeldSince();
  const sayLast = (last: string | null): string =>
    last ? formatDay(last) : since ? t('Not since {{day}}', { day: formatDay(since) }) : t('Never inspected');
  return (
    <ListScreen
      title={only ? t('Expired statuses') : t('Inspections due')}
      back="/inspections"
      count={(total) => plural(total, '{{count}} producer', '{{count}} producers')}
      search={t('Search by name or code')}
      list={list}
      filters={[filter && { ...filter, none: first?.label }]}
      columns={[
        { title: t('Name'), width: 180, cell: (row) => row.name },
        { title: t('Code'), width: 90, cell: (row) => row.code },
        {
          title: t('Last inspection'),
          width: 130,
          cell: (row) => sayLast(row.last),
          exported: (row) => dateCell(row.last),
        },
        { title: t('Status'), width: 130, cell: (row) => <Badge {...STATUS_LOOKS[row.status]} /> },
        { title: t('Village'), width: 120, cell: (row) => row.village },
      ]}
      item={(row) => ({ title: row.name, detail: dotted(row.code, row.village, sayLast(row.last)) })}
      empty={{
        icon: CalendarCheck,
        title: t('Nobody is due'),
        text: t('A producer appears here 11 months after their last inspection.'),
      }}
      href={({ id }) =>
        only ? `/producers/${id}` : inspectHref({ producer_id: id }, standard ? [standard] : [], standards)
      }
    />
  );
}
