import type { Standard } from '@trace/domain/certification/records';
import { SMALLEST_CELL, type ComplianceDashboard } from '@trace/domain/certification/reports';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { exportRows, inPercent, percentCell } from '~/features/files/exported';
import { dotted, formatNumber, formatShare } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Card, Facts } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { useListParams, type ListParams } from '~/ui/list-params';
import { FilterChip } from '~/ui/list-screen';
import { Screen } from '~/ui/screen';
import { Empty, Online } from '~/ui/states';
import { Text } from '~/ui/text';
import { titleOf, useStandards } from '../queries';
import { DashboardFilters, withFilters } from './filters';
import { ProducerMap } from './producer-map';

/** Below this, a requirement stands out. */
const WEAK = 0.8;

function Rates({
  standard,
  own,
  params,
}: {
  standard: Standard;
  own: Standard[];
  params: ListParams;
}): ReactNode {
  const { season, region } = params.values;
  return (
    <Online
      query={useOnline<ComplianceDashboard>(
        withFilters(`/api/standards/${standard.id}/compliance`, { season, region }),
      )}
    >
      {(data) => (
        <>
          <DashboardFilters choices={data} params={params}>
            {own.length > 1 && (
              <FilterChip
                name="standard"
                label={t('Standard')}
                options={own.map((other) => ({ value: other.id, label: titleOf(other) }))}
                params={params}
              />
            )}
          </DashboardFilters>
          <Card>
            <Facts
              facts={[
                [t('Organizations sharing'), formatNumber(data.organizations)],
                [t('Inspections counted'), formatNumber(data.inspected)],
                [
                  t('Met by under 80%'),
                  formatNumber(data.requirements.filter(({ rate }) => rate !== null && rate < WEAK).length),
                ],
              ]}
            />
            <Text variant="small">
              {t(
                "Each producer's last approved inspection of a season counts. A region with fewer than {{count}} producers in a season and year is left out of every figure.",
                { count: SMALLEST_CELL },
              )}
            </Text>
          </Card>
          {data.clusters.length > 0 && (
            <ProducerMap
              title={t('Inspections by region')}
              clusters={data.clusters}
              height={300}
              margin={0.4}
              sentence={msg('{{name}}: {{good}} of {{count}} inspections met every requirement.')}
            />
          )}
          <Card
            title={t('Compliance rate by requirement')}
            tool={exportRows(
              t('Compliance rates'),
              data.requirements,
              ({ code, text, critical, applicable, rate }) => ({
                [t('Code')]: code,
                [t('Requirement')]: text,
                [t('Critical')]: critical,
                [t('Inspections counted')]: rate === null ? null : applicable,
                [inPercent(t('Compliance rates'))]: rate && percentCell(rate),
              }),
            )}
          >
            <Bars
              bars={data.requirements.map(({ id, code, text, critical, applicable, rate }) => ({
                key: id,
                label: dotted(code, text),
                detail: dotted(
                  critical && t('Critical'),
                  rate !== null && t('Applied in {{count}} inspections', { count: applicable }),
                ),
                share: rate ?? 0,
                figure: rate === null ? t('Too few') : formatShare(rate),
                color: (rate ?? 1) < WEAK ? 'warn' : 'primary',
              }))}
            />
          </Card>
        </>
      )}
    </Online>
  );
}

export function RatesScreen(): ReactNode {
  const [{ org }, params] = [useWorkplace(), useListParams('')];
  const own = useStandards()?.filter(
    ({ owner_org_id, state }) => owner_org_id === org.id && state !== 'draft',
  );
  const standard = own?.find(({ id }) => id === params.values.standard) ?? own?.[0];
  return (
    <Screen title={t('Compliance rates')} subtitle={standard && titleOf(standard)}>
      {own && standard && <Rates standard={standard} own={own} params={params} />}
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
