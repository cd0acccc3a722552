import type { LocalColumns, LocalDb, Tables } from '@trace/device/storage/tables';
import type { Purchase } from '@trace/domain/ledger/records';
import { costOf, type Priced } from '@trace/domain/money/account';
import { sql, type SelectQueryBuilder } from 'kysely';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatDay, formatMoney, formatQuantity, shownUnit } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { ItemProps } from '~/ui/item';
import { Text } from '~/ui/text';

export interface PurchaseRow extends Purchase, LocalColumns {
  producer: string | null;
  lot_code: string | null;
}

/** Those that count or, with `voided`, the others. */
export function selectPurchases(
  db: LocalDb,
  { voided = false } = {},
): SelectQueryBuilder<Tables, 'purchases' | 'producers' | 'lots', PurchaseRow> {
  return db
    .selectFrom('purchases')
    .leftJoin('producers', 'producers.id', 'purchases.producer_id')
    .leftJoin('lots', 'lots.id', 'purchases.lot_id')
    .where('purchases.deleted_at', voided ? 'is not' : 'is', null)
    .selectAll('purchases')
    .select([
      sql`coalesce(producers.name, seller_name, ${t('Member of another section')})`.as('producer'),
      'lots.code as lot_code',
    ]) as never;
}

/** Empty for a role that reads no prices. */
export const sayAmount = (purchase: Priced): string =>
  purchase.price_per_kg ? formatMoney(costOf(purchase).toFixed(), purchase.currency) : '';

/** In the unit that it was bought in. */
export const sayNet = (purchase: Purchase): string => formatQuantity(purchase.net_g, shownUnit(purchase));

export const purchaseItem = (purchase: PurchaseRow): ItemProps => ({
  title: sayProducer(purchase.producer) ?? '',
  detail: dotted(formatDay(purchase.date), purchase.lot_code),
  trailing: (
    <>
      <Text variant="strong">{sayNet(purchase)}</Text>
      <Text variant="small">{sayAmount(purchase)}</Text>
    </>
  ),
});
