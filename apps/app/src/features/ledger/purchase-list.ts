import { matches } from '@trace/device/search';
import { purchases } from '@trace/domain/ledger/records';
import { costOf } from '@trace/domain/money/account';
import { sql } from 'kysely';
import { useWorkplace } from '~/data/workplace';
import { useCustomFacets } from '~/features/base/custom-fields/in-lists';
import { rare, useCommonFacets, userFacet } from '~/features/base/facets';
import { plural, t } from '~/i18n/t';
import { facetOf, yesOrNo, type ListDefinition } from '~/lists/list-definition';
import { priced, weighed } from '~/lists/measures';
import { sortColumn } from '~/ui/list-params';
import { selectPurchases, type PurchaseRow } from './purchase-rows';

const SORTS = {
  date: 'purchases.at',
  producer: 'producers.search',
  net: 'purchases.net_g',
  lot: 'lots.code',
} as const;

export const sayPurchases = (count: number): string =>
  plural(count, '{{count}} purchase', '{{count}} purchases');

function readCost(text: string, currency: string): Big {
  const [net_g, price_per_kg = '0', local_amount] = text.split(' ');
  return costOf({ net_g: Number(net_g), price_per_kg, currency, local_amount: local_amount || null });
}

export function usePurchaseList(): ListDefinition<PurchaseRow> {
  const { reads } = useWorkplace();
  const common = useCommonFacets();
  const custom = useCustomFacets('purchases');
  const cost = sql`purchases.net_g || ' ' || price_per_kg || ' ' || coalesce(local_amount, '')`;
  return {
    path: '/purchases',
    select: (db, { q, state }, sorting) =>
      selectPurchases(db, { voided: state === 'voided' })
        .where(
          sql<boolean>`(${matches(q, 'producers.search', 'lots.search')} or instr(receipt_no, ${q?.trim().toUpperCase() ?? ''}))`,
        )
        .orderBy(sortColumn(SORTS, sorting), sorting.direction),
    dates: { column: 'purchases.date' },
    facets: [
      common.section(),
      common.facility('purchases.facility_id'),
      common.commodity('purchases.commodity_id'),
      common.producer,
      rare(common.village),
      rare(common.region),
      facetOf('grade', t('Grade'), 'purchases.grade', { isRare: true }),
      userFacet('agent', t('Agent'), 'purchases.actor_id'),
      yesOrNo('paid', t('Paid'), sql`purchases.paid`),
      yesOrNo('certified', t('Certified'), sql`purchases.certified_share > 0`),
      ...custom,
    ],
    measures: [
      weighed(t('Net weight'), sql`purchases.net_g`),
      reads(purchases, 'price_per_kg') && priced(t('Amount'), cost, sql`purchases.currency`, readCost),
    ],
  };
}
