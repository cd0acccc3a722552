import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { purchaseItem, selectPurchases } from '~/features/ledger/purchase-rows';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';

export function ProducerPurchases({ producerId }: { producerId: string }): ReactNode {
  const listing = useListing(
    ['producer purchases', producerId],
    (db) =>
      selectPurchases(db).where('purchases.producer_id', '=', producerId).orderBy('purchases.at', 'desc'),
    5,
  );
  return (
    <RowsCard
      title={t('Purchases')}
      listing={listing}
      records="purchases"
      item={(purchase) => ({
        ...purchaseItem(purchase),
        title: formatDay(purchase.date),
        detail: purchase.lot_code,
        href: `/lots/${purchase.lot_id}`,
      })}
      empty={t('Nothing has been bought from this producer yet.')}
    />
  );
}
