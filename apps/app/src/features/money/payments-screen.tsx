import CalendarRange from 'lucide-react-native/icons/calendar-range';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { distributePremium } from '@trace/domain/money/premiums';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Screen } from '~/ui/screen';
import { PremiumsCard } from './premiums/premiums-card';
import { RunsCard } from './runs/runs-card';

export function PaymentsScreen(): ReactNode {
  const isManager = useWorkplace().can(distributePremium);
  return (
    <Screen kind="form" title={t('Payments')}>
      <Card list>
        <Item
          icon={Banknote}
          title={t('Owed to producers')}
          detail={t('Who is still to be paid, and payment runs')}
          href="/payments/owed"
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
    </Screen>
  );
}
