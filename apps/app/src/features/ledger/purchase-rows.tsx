import type { LocalColumns, LocalDb, Tables } from '@trace/device/storage/tables';
import type { Purchase } from '@trace/domain/ledger/records';
import { amountFor } from '@trace/domain/values/money';
import { sql, type SelectQueryBuilder } from 'kysely';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatDay, formatMoney, formatQuantity } from '~/i18n/format';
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
export const sayAmount = ({
  net_g,
  price_per_kg,
  currency,
}: Pick<Purchase, 'net_g' | 'price_per_kg' | 'currency'>): string =>
  price_per_kg ? formatMoney(amountFor(net_g, price_per_kg, currency), currency) : '';

export const purchaseItem = (purchase: PurchaseRow): ItemProps => ({
  title: sayProducer(purchase.producer) ?? '',
  detail: dotted(formatDay(purchase.date), purchase.lot_code),
  trailing: (
    <>
      <Text variant="strong">{formatQuantity(purchase.net_g)}</Text>
      <Text variant="small">{sayAmount(purchase)}</Text>
    </>
  ),
});
