import { matches } from '@trace/device/search';
import { dueIfBefore } from '@trace/domain/inspections/inspections';
import { sql } from 'kysely';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useHeldSince } from '~/data/older';
import { useListing } from '~/data/queries';
import { useToday } from '~/data/today';
import { useSectionFilter } from '~/features/base/section-filter';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { usePlaces } from '~/features/farms/producers/queries';
import { producerFamilyOptions, useStandards } from '~/features/standards/queries';
import { lapsesUnder, statusUnder, useStandardFilter } from '~/features/standards/standard-filter';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { dateCell } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { Badge } from '~/ui/status';
import { inspectHref } from './inspection-rows';

/** The producers to visit: those who are due or, with `?only=lapsed`, those whose claim has lapsed. */
export function DueScreen(): ReactNode {
  const [params, today] = [useListParams('name'), useToday()];
  const [standards, filter] = [useStandards(), useStandardFilter(producerFamilyOptions)];
  const { q, village, region, only } = params.values;
  // With several standards, a visit under one leaves a producer due under the others.
  const first = filter ? filter.options?.[0] : undefined;
  const standard = params.values.standard ?? first?.value;
  const lastVisit = sql<string | null>`(select max(date) from inspections
      where producer_id = producers.id and state <> 'rejected' and ${standard ? sql`family_id = ${standard}` : sql`true`})`;
  const section = useSectionFilter(params);
  const listing = useListing(['due', today, standard, params.key], (db) =>
    db
      .selectFrom('producers')
      .select(['id', 'name', 'code', 'village', statusUnder(standard).as('status'), lastVisit.as('last')])
      .where('deleted_at', 'is', null)
      .where(section.ofMembers('producers.id'))
      .where(
        only
          ? sql<boolean>`${lapsesUnder(standard)} < ${today}`
          : sql<boolean>`coalesce(${lastVisit}, '') < ${dueIfBefore(today)}`,
      )
      .where(matches(q, 'producers.search'))
      .$if(Boolean(village), (select) => select.where('village', '=', village ?? ''))
      .$if(Boolean(region), (select) => select.where('region', '=', region ?? ''))
      .orderBy('search'),
  );
  const since = useHeldSince();
  const sayLast = (last: string | null): string =>
    last ? formatDay(last) : since ? t('Not since {{day}}', { day: formatDay(since) }) : t('Never inspected');
  return (
    <ListScreen
      title={only ? t('Lapsed claims') : t('Inspections due')}
      back="/inspections"
      count={(total) => plural(total, '{{count}} producer', '{{count}} producers')}
      params={params}
      search={t('Search by name or code')}
      filters={[
        filter && { ...filter, none: first?.label },
        section.filter,
        { name: 'region', label: t('Region'), options: usePlaces('region') },
        { name: 'village', label: t('Village'), options: usePlaces('village') },
      ]}
      listing={listing}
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
