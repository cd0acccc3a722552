import { purchases } from '@trace/domain/ledger/records';
import { distributePremium } from '@trace/domain/money/premiums';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Scale from 'lucide-react-native/icons/scale';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { sayPurchases, usePurchaseList } from '~/features/ledger/purchase-list';
import { t } from '~/i18n/t';
import { ListTile, MonthlyTrend } from '~/lists/figures';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Grid, TwoColumns } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { sayProducers, useOwedList } from './owed-list';
import { sayEntries, usePaymentList } from './payment-list';
import { PremiumsCard } from './premiums/premiums-card';
import { RunsCard } from './runs/runs-card';

function PaymentFigures(): ReactNode {
  const { reads } = useWorkplace();
  const bought = usePurchaseList();
  const paid = usePaymentList();
  const owed = useOwedList();
  const thisSeason = { period: 'this_season' };
  const seesPrices = reads(purchases, 'price_per_kg');
  return (
    <>
      <Grid min={165} gap={12}>
        <ListTile
          icon={Banknote}
          label={t('Owed to producers')}
          definition={owed}
          values={{}}
          measureAt={0}
          count={sayProducers}
        />
        <ListTile
          icon={HandCoins}
          label={t('Open advances')}
          definition={owed}
          values={{ side: 'advances' }}
          measureAt={0}
          count={sayProducers}
        />
        {seesPrices && (
          <ListTile
            icon={Scale}
            label={t('Bought this season')}
            definition={bought}
            values={thisSeason}
            measureAt={1}
            count={sayPurchases}
          />
        )}
        <ListTile
          icon={Wallet}
          label={t('Paid out this season')}
          definition={paid}
          values={{ ...thisSeason, kind: 'paid_out' }}
          measureAt={0}
          count={sayEntries}
        />
      </Grid>
      {seesPrices && (
        <MonthlyTrend
          title={t('Bought and paid out')}
          lines={[
            { label: t('Bought'), color: 'border', definition: bought, values: {}, measureAt: 1 },
            {
              label: t('Paid out'),
              color: 'primary',
              definition: paid,
              values: { kind: 'paid_out' },
              measureAt: 0,
            },
          ]}
        />
      )}
    </>
  );
}

export function PaymentsScreen(): ReactNode {
  const isManager = useWorkplace().can(distributePremium);
  return (
    <Screen title={t('Payments')}>
      <PaymentFigures />
      <TwoColumns>
        <Card list>
          <Item
            icon={Banknote}
            title={t('All payments')}
            detail={t('Payments, advances, deductions and premiums')}
            href="/payments/entries"
          />
          <Item
            icon={Wallet}
            title={t('Cash book')}
            detail={t('Floats, payouts and counts')}
            href="/payments/cash"
          />
          {isManager && (
            <Item
              icon={Tag}
              title={t('Prices and yields')}
              detail={t('What is paid, and how much a hectare can give')}
              href="/payments/prices"
            />
          )}
          {isManager && (
            <Item
              icon={ChartColumn}
              title={t('Income')}
              detail={t('What households earn, against a reference price')}
              href="/payments/income"
            />
          )}
          {isManager && (
            <>
              <Item
                icon={HandCoins}
                title={t('Living income')}
                detail={t('Net household income, against what a household needs')}
                href="/payments/living-income"
              />
              <Item
                icon={CalendarRange}
                title={t('Season plan')}
                detail={t('Volume, cash, bags and storage by month')}
                href="/payments/season-plan"
              />
            </>
          )}
        </Card>
        <RunsCard />
        <PremiumsCard />
      </TwoColumns>
    </Screen>
  );
}
