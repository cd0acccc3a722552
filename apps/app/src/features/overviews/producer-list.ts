import { matches } from '@trace/device/search';
import { plots } from '@trace/domain/farms/plots/records';
import type { Producer } from '@trace/domain/farms/producers/records';
import type { Status } from '@trace/domain/farms/producers/status';
import { sql } from 'kysely';
import Archive from 'lucide-react-native/icons/archive';
import { useWorkplace } from '~/data/workplace';
import { useCustomFacets } from '~/features/base/custom-fields/in-lists';
import { useCommonFacets } from '~/features/base/facets';
import { holdsCard } from '~/features/farms/producers/card-holders';
import { GENDER_LABELS, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { statusUnder } from '~/features/standards/standard-filter';
import { formatArea } from '~/i18n/format';
import { t } from '~/i18n/t';
import { facetOf, type ListDefinition } from '~/lists/list-definition';
import { optionsOf } from '~/ui/choice';
import { sortColumn } from '~/ui/list-params';

const SORTS = {
  name: 'search',
  code: 'code',
  status: 'status',
  village: 'village',
  region: 'region',
  group: 'group',
} as const;

const COLUMNS = [
  'id',
  'name',
  'code',
  'village',
  'region',
  'group',
  'gender',
  'mobile_money',
  'custom',
  'created_at',
] as const;

export type ListedProducer = Pick<Producer, (typeof COLUMNS)[number]> & { status: Status | null };

/** With a standard, statuses are those under it. */
export function useProducerList(standard: string | undefined): ListDefinition<ListedProducer> {
  const { reads, areaUnit } = useWorkplace();
  const common = useCommonFacets();
  const custom = useCustomFacets('producers');
  const area = sql`(select total(area_ha) from plots where producer_id = producers.id and deleted_at is null)`;
  return {
    path: '/producers',
    select: (db, { q, status }, sorting) =>
      db
        .selectFrom('producers')
        .select([...COLUMNS, statusUnder(standard).as('status')])
        .where('deleted_at', status === 'archived' ? 'is not' : 'is', null)
        .where('merged_into', 'is', null)
        .where((eb) => eb.or([matches(q, 'producers.search'), ...(q ? [holdsCard(q)] : [])]))
        .orderBy(sortColumn(SORTS, sorting), sorting.direction),
    dates: { column: 'producers.created_at', isInstant: true },
    facets: [
      common.section(),
      common.village,
      common.region,
      {
        name: 'status',
        label: t('Status'),
        key: statusUnder(standard),
        options: [...optionsOf(STATUS_LOOKS), { value: 'archived', icon: Archive, label: t('Archived') }],
        special: { archived: sql`true` },
      },
      facetOf('gender', t('Gender'), 'producers.gender', { options: optionsOf(GENDER_LABELS), isRare: true }),
      ...custom,
    ],
    measures: [
      reads(plots) && { label: t('Area'), amount: area, say: (ha) => formatArea(Number(ha), areaUnit) },
    ],
    leadsWithNumber: true,
  };
}
