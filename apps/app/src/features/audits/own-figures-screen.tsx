import type { ComplianceDashboard } from '@trace/domain/standings/reports';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { withFilters } from '~/data/with-filters';
import { useWorkplace } from '~/data/workplace';
import { DashboardFilters } from '~/features/base/dashboards/filters';
import { titleOf, useStandards } from '~/features/standards/queries';
import { ByRequirement } from '~/features/standings/dashboards/rates-screen';
import { t } from '~/i18n/t';
import { TwoColumns } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { Screen } from '~/ui/screen';
import { Empty, Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { Reconciled } from './volume';

/** What an auditor and a standard's author see of an organization, for the organization itself. */
export function OwnFiguresScreen(): ReactNode {
  const { org } = useWorkplace();
  const params = useListParams('');
  const applied = useStandards()
    ?.filter((standard) => standard.applied)
    .reverse();
  const { season, region } = params.values;
  const standard =
    applied?.find(({ id }) => id === params.values.standard) ??
    applied?.find(({ state }) => state === 'published') ??
    applied?.[0];
  const query = useOnline<ComplianceDashboard>(
    withFilters(`/api/standards/${standard?.id}/compliance`, { season, region, own: 'true' }),
    { enabled: Boolean(standard) },
  );
  return (
    <Screen title={t('Failures and volume')} subtitle={standard && titleOf(standard)} back="/compliance">
      {applied?.length === 0 && (
        <Empty
          icon={BookCheck}
          title={t('No standard to inspect against')}
          action={{ label: t('Standards'), href: '/standards' }}
        />
      )}
      {standard && applied && applied.length > 1 && (
        <Tabs
          options={applied.map((each) => ({ value: each.id, label: titleOf(each) }))}
          value={standard.id}
          onChange={(id) => params.set({ standard: id })}
        />
      )}
      {standard && (
        <Online query={query}>
          {(data) => (
            <>
              <DashboardFilters choices={data} params={params} />
              <TwoColumns>
                {data.inspected === 0 ? (
                  <Notice tone="neutral">
                    {t('No inspection against this version has been approved in this season and region.')}
                  </Notice>
                ) : (
                  <ByRequirement
                    requirements={[...data.requirements].sort((a, b) => (a.rate ?? 2) - (b.rate ?? 2))}
                  />
                )}
                <>
                  {standard.inspects === 'producers' && (
                    <Reconciled orgId={org.id} season={season} standard_id={standard.family_id} />
                  )}
                </>
              </TwoColumns>
            </>
          )}
        </Online>
      )}
    </Screen>
  );
}
