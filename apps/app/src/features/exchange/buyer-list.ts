import { matches } from '@trace/device/search';
import type { Buyer } from '@trace/domain/exchange/buyers';
import { sql } from 'kysely';
import { countryName } from '~/i18n/format';
import { t } from '~/i18n/t';
import { facetOf, type ListDefinition } from '~/lists/list-definition';
import { counted } from '~/lists/measures';

const SALES = sql<number>`(select count(*) from outside_shipments where buyer_id = buyers.id and state = 'sent')`;

export function useBuyerList(): ListDefinition<Buyer & { sales: number }> {
  return {
    path: '/buyers',
    select: (db, { q }, { direction }) =>
      db
        .selectFrom('buyers')
        .selectAll()
        .select(SALES.as('sales'))
        .where('deleted_at', 'is', null)
        .where(matches(q, 'buyers.search'))
        .orderBy('search', direction),
    facets: [facetOf('country', t('Country'), 'country', { say: countryName })],
    measures: [counted(t('Shipments'), SALES)],
  };
}
