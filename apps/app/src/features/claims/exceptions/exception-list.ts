import { matches } from '@trace/device/search';
import type { Exception } from '@trace/domain/base/exceptions/records';
import { useCommonFacets } from '~/features/base/facets';
import { EXCEPTION_LOOKS } from '~/features/standards/labels';
import { t } from '~/i18n/t';
import { facetOf, type ListDefinition } from '~/lists/list-definition';
import { optionsOf } from '~/ui/choice';
import { sortColumn } from '~/ui/list-params';
import { EXCEPTION_WORDS } from './kinds';

const SORTS = {
  state: 'exceptions.state',
  kind: 'kind',
  opened: 'exceptions.created_at',
  producer: 'producers.search',
  lot: 'lots.code',
} as const;

export type ListedException = Exception & {
  producer: string | null;
  lot: string | null;
  net_g: number | null;
};

export function useExceptionList(): ListDefinition<ListedException> {
  const common = useCommonFacets();
  return {
    path: '/exceptions',
    select: (db, { q }, sorting) =>
      db
        .selectFrom('exceptions')
        .leftJoin('producers', 'producers.id', 'exceptions.producer_id')
        .leftJoin('lots', 'lots.id', 'exceptions.lot_id')
        .leftJoin('purchases', 'purchases.id', 'purchase_id')
        .selectAll('exceptions')
        .select(['producers.name as producer', 'lots.code as lot', 'purchases.net_g'])
        .where(matches(q, 'producers.search', 'lots.search'))
        .orderBy(sortColumn(SORTS, sorting), sorting.direction)
        .orderBy('exceptions.created_at', 'desc'),
    dates: { column: 'exceptions.created_at', isInstant: true },
    facets: [
      facetOf('state', t('State'), 'exceptions.state', { options: optionsOf(EXCEPTION_LOOKS) }),
      facetOf('kind', t('Kind'), 'kind', {
        options: Object.entries(EXCEPTION_WORDS).map(([value, { title }]) => ({ value, label: t(title) })),
      }),
      common.section(),
      common.producer,
    ],
  };
}
