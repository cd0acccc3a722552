import { SMALLEST_CELL, type ComplianceDashboard } from '@trace/domain/standings/reports';
import BookCheck from 'lucide-react-native/icons/book-check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { withFilters } from '~/data/with-filters';
import { useWorkplace } from '~/data/workplace';
import { DashboardFilters } from '~/features/base/dashboards/filters';
import { titleOf, useStandards } from '~/features/standards/queries';
import { dotted, formatNumber, formatShare } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { exportRows, inPercent, percentCell } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { useListParams, type ListParams } from '~/ui/list-params';
import { Screen } from '~/ui/screen';
import { Empty, Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { Text } from '~/ui/text';
import { ProducerMap } from './producer-map';

/** Below this, a requirement stands out. */
const WEAK = 0.8;

const isWeak = ({ rate }: { rate: number | null }): boolean => rate !== null && rate < WEAK;

export function ByRequirement({ requirements }: Pick<ComplianceDashboard, 'requirements'>): ReactNode {
  return (
    <Card
      title={t('Compliance rate by requirement')}
      tool={exportRows(t('Compliance rates'), requirements, ({ code, text, critical, applicable, rate }) => ({
        [t('Code')]: code,
        [t('Requirement')]: text,
        [t('Critical')]: critical,
        [t('Inspections counted')]: rate === null ? null : applicable,
        [inPercent(t('Compliance rates'))]: rate && percentCell(rate),
      }))}
    >
      <Bars
        bars={requirements.map(({ id, code, text, critical, applicable, rate }) => ({
          key: id,
          label: dotted(code, text),
          detail: dotted(
            critical && t('Critical'),
            rate !== null && t('Applied in {{count}} inspections', { count: applicable }),
          ),
          share: rate ?? 0,
          figure: rate === null ? t('Too few') : formatShare(rate),
          color: isWeak({ rate }) ? 'warn' : 'primary',
        }))}
      />
    </Card>
  );
}

function Figures({ data, params }: { data: ComplianceDashboard; params: ListParams }): ReactNode {
  if (data.organizations === 0)
    return (
      <Empty
        icon={Eye}
        title={t('Nobody shares figures with you yet')}
        text={t(
          'Ask each organization that applies your standard to open Auditors, and give you access to its compliance figures.',
        )}
      />
    );
  return (
    <>
      <DashboardFilters choices={data} params={params} />
      <Card>
        <Facts
          facts={[
            [t('Organizations sharing'), formatNumber(data.organizations)],
            [t('Inspections counted'), formatNumber(data.inspected)],
            [t('Left out'), formatNumber(data.left_out)],
            [t('Requirements under 80%'), formatNumber(data.requirements.filter(isWeak).length)],
          ]}
        />
        <Text variant="small">
          {t(
            "Each producer's last approved inspection of a season counts. Where an organization has fewer than {{count}} producers in a region and season, they are left out of every figure.",
            { count: SMALLEST_CELL },
          )}
        </Text>
      </Card>
      {data.inspected === 0 ? (
        <Notice tone="neutral">
          {t(
            'Too few inspections against this version are approved so far. Try another version, season or region.',
          )}
        </Notice>
      ) : (
        <ByRequirement requirements={data.requirements} />
      )}
      {data.clusters.length > 0 && (
        <ProducerMap
          title={t('Inspections by region')}
          clusters={data.clusters}
          height={300}
          margin={0.4}
          sentence={msg('{{name}}: {{good}} of {{count}} inspections met every requirement.')}
        />
      )}
    </>
  );
}

export function RatesScreen(): ReactNode {
  const { org } = useWorkplace();
  const params = useListParams('');
  const own = useStandards()?.filter(
    ({ owner_org_id, state }) => owner_org_id === org.id && state !== 'draft',
  );
  const { season, region, standard: chosenId } = params.values;
  const standard = own?.find(({ id }) => id === chosenId) ?? own?.[0];
  const query = useOnline<ComplianceDashboard>(
    withFilters(`/api/standards/${standard?.id}/compliance`, { season, region }),
    { enabled: Boolean(standard) },
  );
  return (
    <Screen title={t('Compliance rates')} subtitle={standard && titleOf(standard)}>
      {standard && own && own.length > 1 && (
        <Tabs
          options={own.map((other) => ({ value: other.id, label: titleOf(other) }))}
          value={standard.id}
          onChange={(id) => params.set({ standard: id })}
        />
      )}
      {standard && <Online query={query}>{(data) => <Figures data={data} params={params} />}</Online>}
      {own?.length === 0 && (
        <Empty
          icon={BookCheck}
          title={t('No published standard yet')}
          text={t('Publish one. The organizations that apply it can then share their figures with you.')}
          action={{ label: t('Standards'), href: '/standards' }}
        />
      )}
    </Screen>
  );
}
