import { producers } from '@trace/domain/farms/producers/records';
import { lots, purchases } from '@trace/domain/ledger/records';
import Package from 'lucide-react-native/icons/package';
import Scale from 'lucide-react-native/icons/scale';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { sayLots, useLotList } from '~/features/ledger/lot-list';
import { sayPurchases, usePurchaseList } from '~/features/ledger/purchase-list';
import { formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { ListTile } from '~/lists/figures';
import { Grid } from '~/ui/layout';
import { Tile } from '~/ui/tile';
import { useMemberCounts } from './queries';

export function Figures(): ReactNode {
  const { reads, facilities, hasFarms } = useWorkplace();
  const bought = usePurchaseList();
  const stock = useLotList();
  const members = useMemberCounts();
  if (!members || facilities.length + members.all === 0) return null;
  const ofStock = { definition: stock, measureAt: 0, count: sayLots };
  return (
    <Grid min={150} gap={12}>
      {hasFarms && reads(producers, 'status') && (
        <Tile
          icon={Users}
          label={t('Producers')}
          figure={formatNumber(members.all)}
          detail={t('{{count}} compliant or certified', { count: members.good })}
          href="/producers"
        />
      )}
      {hasFarms && reads(purchases, 'price_per_kg') && (
        <ListTile
          icon={Scale}
          label={t('Bought in 7 days')}
          definition={bought}
          values={{ period: 'last_7_days' }}
          measureAt={0}
          count={sayPurchases}
        />
      )}
      {reads(lots) && (
        <ListTile {...ofStock} icon={Package} label={t('In stock')} values={{ state: 'in_stock' }} />
      )}
      {reads(lots) && (
        <ListTile {...ofStock} icon={Truck} label={t('In transit')} values={{ state: 'in_transit' }} />
      )}
    </Grid>
  );
}
