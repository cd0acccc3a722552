import { lots, purchases } from '@trace/domain/ledger/records';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { lotItem, selectLots } from '~/features/ledger/lot-rows';
import { purchaseItem, selectPurchases } from '~/features/ledger/purchase-rows';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Grid } from '~/ui/layout';

const SHOWN = 5;

export function RecentWork(): ReactNode {
  const { reads } = useWorkplace();
  const bought = useLocal(['latest purchases'], (db) =>
    selectPurchases(db).orderBy('purchases.at', 'desc').limit(SHOWN).execute(),
  );
  const made = useLocal(['latest lots'], (db) =>
    selectLots(db)
      .where('lots.made_by', '<>', 'purchase')
      .orderBy('lots.made_at', 'desc')
      .limit(SHOWN)
      .execute(),
  );
  const showsPurchases = reads(purchases, 'price_per_kg') && Boolean(bought?.length);
  const showsLots = reads(lots) && Boolean(made?.length);
  if (!showsPurchases && !showsLots) return null;
  return (
    <Grid min={340} gap={12}>
      {showsPurchases && (
        <Card list title={t('Latest purchases')} action={{ label: t('See all'), href: '/purchases' }}>
          {bought?.map((purchase) => (
            <Item key={purchase.id} {...purchaseItem(purchase)} href={`/lots/${purchase.lot_id}`} />
          ))}
        </Card>
      )}
      {showsLots && (
        <Card list title={t('Latest lots')} action={{ label: t('See all'), href: '/lots' }}>
          {made?.map((lot) => (
            <Item key={lot.id} {...lotItem(lot)} href={`/lots/${lot.id}`} />
          ))}
        </Card>
      )}
    </Grid>
  );
}
