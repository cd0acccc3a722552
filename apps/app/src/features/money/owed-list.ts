import { matches } from '@trace/device/search';
import type { Producer } from '@trace/domain/farms/producers/records';
import type { Account } from '@trace/domain/money/records';
import { sql } from 'kysely';
import { rare, useCommonFacets } from '~/features/base/facets';
import { plural, t } from '~/i18n/t';
import type { ListDefinition } from '~/lists/list-definition';
import { priced } from '~/lists/measures';
import { sortColumn } from '~/ui/list-params';
import { unsigned } from './labels';

const OWED = sql<number>`cast(owed as real)`;
const SORTS = { owed: 'owed', name: 'producers.search', village: 'producers.village' } as const;

export type OwedRow = Pick<Account, 'id' | 'producer_id' | 'owed' | 'currency'> &
  Pick<Producer, 'name' | 'code' | 'country' | 'village' | 'mobile_money'>;

export const sayProducers = (count: number): string =>
  plural(count, '{{count}} producer', '{{count}} producers');

/** What is owed to producers or, with `side=advances`, by them. Each has a row for each currency. */
export function useOwedList(): ListDefinition<OwedRow> {
  const common = useCommonFacets();
  return {
    path: '/payments/owed',
    select: (db, { q, side }, sorting) =>
      db
        .selectFrom('accounts')
        .innerJoin('producers', 'producers.id', 'producer_id')
        .select([
          'accounts.id',
          'producer_id',
          'name',
          'code',
          'country',
          'village',
          'mobile_money',
          'owed',
          'currency',
        ])
        .where(OWED, side === 'advances' ? '<' : '>', 0)
        .where(matches(q, 'producers.search'))
        .orderBy(
          sortColumn(SORTS, sorting) === 'owed' ? sql`abs(${OWED})` : sql.ref(sortColumn(SORTS, sorting)),
          sorting.direction,
        ),
    facets: [common.section(), rare(common.village), rare(common.region)],
    measures: [priced(t('Amount'), sql`owed`, sql`currency`, unsigned)],
  };
}
