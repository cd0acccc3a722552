import { sumsBy } from '@trace/domain/projects/plan';
import { resources } from '@trace/domain/projects/records';
import { currencySign } from '@trace/domain/values/money';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { formatMonth, formatNumber, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { ListTile } from '~/lists/figures';
import { Card } from '~/ui/card';
import { Columns } from '~/ui/charts/columns';
import { Column, Grid } from '~/ui/layout';
import { useLayout } from '~/ui/theme';
import { Tile } from '~/ui/tile';
import { useActivityList } from './activity-list';
import { sayUse } from './plan/resources-screen';
import { useOpenPlans } from './queries';

/** What the open projects come to. A phone has room for the tiles alone. */
export function ProjectFigures(): ReactNode {
  const { org, reads } = useWorkplace();
  const { isWide } = useLayout();
  const work = useActivityList();
  const plans = useOpenPlans() ?? [];
  const budgets = sumsBy(plans).filter(({ kind }) => kind === 'budget');
  const budget = budgets.find(({ unit }) => unit === org.currency) ?? budgets[0];
  const months = sumsBy(budget?.rows ?? [], 'month');
  return (
    <Column gap={12} style={!isWide && { paddingHorizontal: 16 }}>
      <Grid min={100} gap={12}>
        <ListTile
          icon={ListChecks}
          label={t('Under way')}
          definition={work}
          values={{ state: 'doing' }}
          count={() => t('Activities')}
        />
        <ListTile
          icon={CalendarClock}
          label={t('Overdue')}
          definition={work}
          values={{ state: 'late' }}
          count={() => t('Activities')}
        />
        {budget && reads(resources) && (
          <Tile
            icon={Wallet}
            label={t('Budget used')}
            figure={formatShare(budget.planned && budget.actual / budget.planned)}
            detail={isWide ? sayUse(budget) : undefined}
            color={budget.actual > budget.planned ? 'bad' : 'ink'}
            href="/projects/resources"
          />
        )}
      </Grid>
      {isWide && budget && months.length > 1 && (
        <Card>
          <Columns
            series={[
              { label: `${t('Planned')} (${currencySign(budget.unit)})`, color: 'border' },
              { label: t('Actual'), color: 'primary' },
            ]}
            groups={months.map(({ month, planned, actual }) => ({
              label: formatMonth(month),
              values: [planned, actual],
            }))}
            format={(value) => formatNumber(value, 0)}
          />
        </Card>
      )}
    </Column>
  );
}
