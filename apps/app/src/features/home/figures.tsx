import type { LocalDb } from '@trace/device/storage/tables';
import { producers } from '@trace/domain/farms/producers/records';
import { lots, purchases } from '@trace/domain/ledger/records';
import { sql } from 'kysely';
import Package from 'lucide-react-native/icons/package';
import Scale from 'lucide-react-native/icons/scale';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { formatNumber, formatQuantity } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Grid } from '~/ui/layout';
import { Tile } from '~/ui/tile';

const WEEK_MS = 7 * 86_400_000;

type Counts = Record<
  'members' | 'good' | 'bought' | 'bought_g' | 'stocked' | 'stock_g' | 'moving' | 'moving_g',
  number
>;

async function readCounts(db: LocalDb): Promise<Counts | undefined> {
  const mass = sql`remaining_g * coalesce(density, 1)`;
  const { rows } = await sql<Counts>`
    select * from
      (select count(*) as members, total(status in ('compliant', 'certified')) as good from producers where deleted_at is null),
      (select count(*) as bought, total(net_g) as bought_g from purchases where deleted_at is null and at > ${new Date(Date.now() - WEEK_MS).toISOString()}),
      (select total(state <> 'in_transit') as stocked, total(${mass}) filter (where state <> 'in_transit') as stock_g,
          total(state = 'in_transit') as moving, total(${mass}) filter (where state = 'in_transit') as moving_g
        from lots join commodities on commodities.id = commodity_id where remaining_g > 0)`.execute(db);
  return rows[0];
}

const wholeKg = (grams: number): string => formatQuantity(Math.round(grams / 1000) * 1000);

export function Figures(): ReactNode {
  const { reads, facilities, hasFarms } = useWorkplace();
  const counts = useLocal(['home figures'], readCounts);
  if (!counts || facilities.length + counts.members === 0) return null;
  const inLots = (count: number): string => plural(count, '{{count}} lot', '{{count}} lots');
  return (
    <Grid min={150} gap={12}>
      {hasFarms && reads(producers, 'status') && (
        <Tile
          icon={Users}
          label={t('Producers')}
          figure={formatNumber(counts.members)}
          detail={t('{{count}} compliant or certified', { count: counts.good })}
          href="/producers"
        />
      )}
      {hasFarms && reads(purchases, 'price_per_kg') && (
        <Tile
          icon={Scale}
          label={t('Bought in 7 days')}
          figure={wholeKg(counts.bought_g)}
          detail={plural(counts.bought, '{{count}} purchase', '{{count}} purchases')}
          href="/purchases"
        />
      )}
      {reads(lots) && (
        <Tile
          icon={Package}
          label={t('In stock')}
          figure={wholeKg(counts.stock_g)}
          detail={inLots(counts.stocked)}
          href="/lots?state=in_stock"
        />
      )}
      {reads(lots) && (
        <Tile
          icon={Truck}
          label={t('In transit')}
          figure={wholeKg(counts.moving_g)}
          detail={inLots(counts.moving)}
          href="/lots?state=in_transit"
        />
      )}
    </Grid>
  );
}
