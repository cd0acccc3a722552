import { searchKey } from '@trace/domain/values/text';
import { sql } from 'kysely';
import { t } from '~/i18n/t';
import { facetOf, type ListDefinition } from '~/lists/list-definition';
import { counted } from '~/lists/measures';
import { sortColumn } from '~/ui/list-params';
import { selectBatches, type BatchRow } from './batch-rows';

const SORTS = { date: 'made_at', batch: 'batch', best: 'best_before', stock: 'in_stock' } as const;

export function useBatchList(): ListDefinition<BatchRow> {
  return {
    path: '/batches',
    select(db, { q = '' }, sorting) {
      const found = selectBatches(db).where(
        sql<boolean>`instr(lower(lots.batch) || ' ' || commodities.search, ${searchKey(q).trim()})`,
      );
      return db
        .selectFrom(found.as('batches'))
        .selectAll()
        .orderBy(sortColumn(SORTS, sorting), sorting.direction);
    },
    dates: { column: 'made_at', isInstant: true },
    facets: [facetOf('goods', t('Finished good'), 'commodity_id', { named: sql`commodity` })],
    measures: [counted(t('Pieces'), sql`batches.total`), counted(t('In stock'), sql`in_stock`)],
  };
}
