import { matches } from '@trace/device/search';
import type { Plot } from '@trace/domain/farms/plots/records';
import { sql } from 'kysely';
import { useWorkplace } from '~/data/workplace';
import { useCustomFacets } from '~/features/base/custom-fields/in-lists';
import { rare, useCommonFacets } from '~/features/base/facets';
import { formatArea } from '~/i18n/format';
import { t } from '~/i18n/t';
import { facetOf, type ListDefinition } from '~/lists/list-definition';
import { sortColumn } from '~/ui/list-params';

const SORTS = {
  ref: 'plots.search',
  producer: 'producers.search',
  area: 'area_ha',
  planted: 'planting_year',
} as const;

export type ListedPlot = Pick<
  Plot,
  'id' | 'ref' | 'geometry' | 'area_ha' | 'commodity_id' | 'planting_year' | 'custom' | 'created_at'
> &
  Record<'producer' | 'village', string | null>;

export function usePlotList(): ListDefinition<ListedPlot> {
  const { areaUnit } = useWorkplace();
  const common = useCommonFacets();
  const custom = useCustomFacets('plots');
  return {
    path: '/plots',
    select: (db, { q }, sorting) =>
      db
        .selectFrom('plots')
        .leftJoin('producers', 'producers.id', 'plots.producer_id')
        .select([
          'plots.id',
          'ref',
          'geometry',
          'area_ha',
          'commodity_id',
          'planting_year',
          'plots.custom',
          'plots.created_at',
        ])
        .select(['producers.name as producer', 'village'])
        .where('plots.deleted_at', 'is', null)
        .where(matches(q, 'plots.search', 'producers.search'))
        .orderBy(sortColumn(SORTS, sorting), sorting.direction),
    dates: { column: 'plots.created_at', isInstant: true },
    facets: [
      common.section(),
      common.commodity('plots.commodity_id'),
      common.producer,
      rare(common.village),
      rare(common.region),
      facetOf('planted', t('Planted'), 'planting_year', { isRare: true }),
      ...custom,
    ],
    measures: [{ label: t('Area'), amount: sql`area_ha`, say: (ha) => formatArea(Number(ha), areaUnit) }],
  };
}
