import type { Grant } from '@trace/domain/audits/records';
import { isLive } from '@trace/domain/audits/grants';
import type { GrantedIncome } from '@trace/domain/fair-work/living-income';
import type { GrantedFairWork } from '@trace/domain/fair-work/totals';
import type { ProjectTotals } from '@trace/domain/projects/granted-totals';
import { useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useOnline } from '~/data/queries';
import { useNow } from '~/data/today';
import { FairWorkFigures, sayRounded } from '~/features/fair-work/totals';
import { IndicatorCard } from '~/features/projects/indicators';
import {
  ACTIVITY_LOOKS,
  progressOf,
  sayAmount,
  sayDates,
  sayFunding,
  sayMeasure,
  sayProgress,
} from '~/features/projects/labels';
import { useGrants } from '~/features/standards/queries';
import { dotted, formatDay, formatNumber, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { TwoColumns } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';

function useGrantedTotals(): Grant[] | undefined {
  const now = useNow();
  return useGrants('to_org_id')?.filter((grant) => grant.scope !== 'standard_stats' && isLive(grant, now));
}

const sayTotals = ({ project_name, scope }: Pick<Grant, 'project_name' | 'scope'>): string =>
  project_name ?? (scope === 'income' ? t('Living income') : t('Fair work'));

/**
 * The totals that other organizations have opened to this one, for the Home of a buyer, a funder or an
 * auditor.
 */
export function GrantedTotals({ from }: { from?: string }): ReactNode {
  const listing = useListed(
    useGrantedTotals()?.filter(({ from_org_id }) => !from || from === from_org_id),
    5,
  );
  if (!listing.total) return null;
  return (
    <RowsCard
      title={t('Totals shared with you')}
      listing={listing}
      item={({ id, from_name, project_name, scope, expires }) => ({
        icon: ChartColumn,
        title: sayTotals({ project_name, scope }),
        detail: dotted(from_name, t('Until {{day}}', { day: formatDay(expires) })),
        href: `/shared?share=${id}`,
      })}
      empty=""
    />
  );
}

function ProjectFigures({ totals }: { totals: ProjectTotals }): ReactNode {
  const { project, participants, activities, plan, premiums } = totals;
  return (
    <>
      <Card>
        {project.goal && <Text>{project.goal}</Text>}
        <Facts
          facts={[
            [t('Dates'), sayDates(project)],
            [t('Funder'), project.funder],
            [t('Participants'), sayRounded(participants)],
            [t('From premiums'), sayFunding(premiums)],
          ]}
        />
      </Card>
      <TwoColumns>
        {totals.indicators.map((reading) => (
          <IndicatorCard key={reading.id} reading={reading} />
        ))}
        <Card title={t('Activities')}>
          <Bars
            bars={activities.map((each) => ({
              key: each.id,
              label: each.title,
              detail: t(ACTIVITY_LOOKS[each.state].label),
              share: progressOf(each),
              figure: sayProgress(each),
            }))}
          />
        </Card>
        {plan.length > 0 && (
          <Card title={t('Planned and actual')}>
            <Bars
              bars={plan.map((sum) => ({
                key: sum.kind + sum.unit,
                label: sayMeasure(sum),
                share: sum.actual && sum.actual / sum.planned,
                figure: t('{{actual}} of {{target}}', {
                  actual: formatNumber(sum.actual),
                  target: sayAmount(sum.planned, sum),
                }),
              }))}
            />
          </Card>
        )}
      </TwoColumns>
    </>
  );
}

function IncomeFigures({ season, households, at_benchmark, median_share }: GrantedIncome): ReactNode {
  if (median_share === null)
    return (
      <Notice tone="neutral">
        {t('There are too few households on record this season, or no benchmark is set.')}
      </Notice>
    );
  return (
    <Card title={season}>
      <Facts
        facts={[
          [t('Households'), sayRounded(households)],
          [t('At a living income or above'), sayRounded(at_benchmark)],
          [t('Median, of a living income'), formatShare(median_share)],
        ]}
      />
    </Card>
  );
}

function TotalsPage({ grant }: { grant: Grant }): ReactNode {
  const totals = useOnline<{ fair_work?: GrantedFairWork; project?: ProjectTotals; income?: GrantedIncome }>(
    `/api/shares/${grant.id}/totals`,
  );
  return (
    <Screen title={sayTotals(grant)} subtitle={grant.from_name} back="/">
      <Online query={totals}>
        {({ fair_work, project, income }) => (
          <>
            {fair_work && <FairWorkFigures totals={fair_work} isRounded />}
            {income && <IncomeFigures {...income} />}
            {project && <ProjectFigures totals={project} />}
            <Text variant="small">
              {t('Counts of people are rounded to fives, so that nobody can be made out.')}
            </Text>
          </>
        )}
      </Online>
    </Screen>
  );
}

export function GrantedTotalsScreen(): ReactNode {
  const { share: id } = useLocalSearchParams<{ share?: string }>();
  const live = useGrantedTotals();
  return (
    <Found record={live && (live.find((grant) => !id || grant.id === id) ?? null)} back="/">
      {(grant) => <TotalsPage grant={grant} />}
    </Found>
  );
}
