import { matches } from '@trace/device/search';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import type { Status } from '@trace/domain/farms/producers/status';
import Archive from 'lucide-react-native/icons/archive';
import FileUp from 'lucide-react-native/icons/file-up';
import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useCustomFilters } from '~/features/base/custom-fields/filters';
import { holdsCard } from '~/features/farms/producers/card-holders';
import { useSectionFilter } from '~/features/base/section-filter';
import { sayProducer, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { usePlaces } from '~/features/farms/producers/queries';
import { usePrintCards } from '~/features/printing/producer-cards';
import { producerFamilyOptions } from '~/features/standards/queries';
import { statusUnder, useStandardFilter } from '~/features/standards/standard-filter';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { sortColumn, useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { Badge } from '~/ui/status';
import { ProducerDetail } from './producer-screen';

const SORTS = {
  name: 'search',
  code: 'code',
  status: 'status',
  village: 'village',
  region: 'region',
  group: 'group',
} as const;

export function ProducersScreen(): ReactNode {
  const [{ can }, params] = [useWorkplace(), useListParams('name')];
  const { q, village, region, status, standard } = params.values;
  const standardFilter = useStandardFilter(producerFamilyOptions);
  const section = useSectionFilter(params);
  const custom = useCustomFilters('producers', params);
  const listing = useListing(['producers', params.key], (db) =>
    db
      .selectFrom('producers')
      .select(['id', 'name', 'code', 'village', 'region', 'group', statusUnder(standard).as('status')])
      .where('deleted_at', status === 'archived' ? 'is not' : 'is', null)
      .where('merged_into', 'is', null)
      .where((eb) => eb.or([matches(q, 'producers.search'), ...(q ? [holdsCard(q)] : [])]))
      .where(custom.condition)
      .where(section.ofMembers('producers.id'))
      .$if(Boolean(village), (select) => select.where('village', '=', village ?? ''))
      .$if(Boolean(region), (select) => select.where('region', '=', region ?? ''))
      .$if(Boolean(status) && status !== 'archived', (select) =>
        select.where(statusUnder(standard), '=', status as Status),
      )
      .orderBy(sortColumn(SORTS, params.sorting), params.sorting.direction),
  );
  const printCards = usePrintCards(listing.read);
  const badge = (row: { status: Status | null }): ReactNode =>
    row.status && <Badge {...STATUS_LOOKS[row.status]} />;

  return (
    <ListScreen
      title={t('Producers')}
      count={(total) => plural(total, '{{count}} producer', '{{count}} producers')}
      primary={
        can(producerCommands.create) && { label: t('Add producer'), icon: Plus, href: '/producers/new' }
      }
      actions={[
        Boolean(listing.total) && status !== 'archived' && printCards,
        can(producerCommands.create) && { label: t('Import'), icon: FileUp, href: '/import/producers' },
        can(producerCommands.create) &&
          (listing.total ?? 0) > 1 && { label: t('Duplicates'), icon: Merge, href: '/producers/duplicates' },
      ]}
      records="producers"
      params={params}
      search={t('Search by name or code')}
      filters={[
        section.filter,
        { name: 'village', label: t('Village'), options: usePlaces('village') },
        { name: 'region', label: t('Region'), options: usePlaces('region') },
        standardFilter,
        {
          name: 'status',
          label: t('Status'),
          options: [...optionsOf(STATUS_LOOKS), { value: 'archived', icon: Archive, label: t('Archived') }],
        },
        ...custom.filters,
      ]}
      listing={listing}
      columns={[
        { title: t('Name'), sort: 'name', width: 190, cell: (row) => sayProducer(row.name) },
        { title: t('Code'), sort: 'code', width: 90, cell: (row) => row.code },
        { title: t('Status'), sort: 'status', width: 130, cell: badge },
        { title: t('Village'), sort: 'village', width: 120, cell: (row) => row.village },
        { title: t('Region'), sort: 'region', width: 120, cell: (row) => row.region },
        { title: t('Section'), sort: 'group', width: 140, cell: (row) => row.group },
      ]}
      item={(row) => ({
        title: sayProducer(row.name),
        detail: dotted(row.code, row.village),
        trailing: badge(row),
      })}
      empty={{
        icon: Users,
        title: t('No producers yet'),
        text: t('Add the farmers whom you buy from. It works without a signal.'),
      }}
      href={({ id }) => `/producers/${id}`}
      detail={(id) => <ProducerDetail id={id} />}
    />
  );
}
