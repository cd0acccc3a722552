import type { Status } from '@trace/domain/farms/producers/status';
import type { ImsDashboard } from '@trace/domain/standings/reports';
import { sum } from '@trace/domain/values/quantity';
import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { withFilters } from '~/data/with-filters';
import { useWorkplace } from '~/data/workplace';
import { DashboardFilters } from '~/features/base/dashboards/filters';
import { useOwnFigures } from '~/features/base/dashboards/last-figures';
import { useSectionFilter } from '~/features/base/section-filter';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { EndedCertificates } from '~/features/standards/ended-certificates';
import { producerFamilyOptions, useStandards } from '~/features/standards/queries';
import { formatMonth, formatNumber, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Columns } from '~/ui/charts/columns';
import { Donut } from '~/ui/charts/donut';
import { Facts } from '~/ui/facts';
import { FilterChip } from '~/ui/filter-chip';
import { Grid, Row } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { Screen } from '~/ui/screen';
import { Online, OfflineFigures } from '~/ui/states';
import { Tabs } from '~/ui/tabs';
import { Text } from '~/ui/text';
import type { ColorName } from '~/ui/theme';
import { Tile } from '~/ui/tile';
import { NextStep } from './next-step';
import { ProducerMap } from './producer-map';

const STATUS_COLORS: Record<Status, ColorName> = {
  certified: 'primary',
  compliant: 'info',
  in_conversion: 'warn',
  registered: 'border',
  suspended: 'bad',
};

const roundMass = (kg: number): string =>
  kg >= 1000 ? `${formatNumber(kg / 1000, 1)}\u00a0t` : `${formatNumber(kg, 1)}\u00a0kg`;

function Volumes({ months, href }: Pick<ImsDashboard, 'months'> & { href: string }): ReactNode {
  const purchased = sum(months, (month) => month.purchased_kg);
  const certified = sum(months, (month) => month.certified_kg);
  return (
    <Card title={t('Certified against purchased')} action={{ label: t('Purchases'), href }}>
      {purchased === 0 ? (
        <Text color="muted">{t('Nothing was bought in this season and region.')}</Text>
      ) : (
        <>
          <Facts
            facts={[
              [t('Purchased'), roundMass(purchased)],
              [t('Certified'), roundMass(certified)],
              [t('Certified share'), formatShare(certified / purchased)],
            ]}
          />
          <Columns
            series={[
              { label: t('Purchased'), color: 'border' },
              { label: t('Certified'), color: 'primary' },
            ]}
            groups={months.map(({ month, purchased_kg, certified_kg }) => ({
              label: formatMonth(month),
              values: [purchased_kg, certified_kg],
            }))}
            format={roundMass}
          />
        </>
      )}
    </Card>
  );
}

function Figures({
  data,
  standard,
  season,
  region,
  section,
}: {
  data: ImsDashboard;
  season?: string;
  standard?: string;
  region?: string;
  section?: string;
}): ReactNode {
  const rows = (path: string, filters: Record<string, string | undefined> = {}): string =>
    withFilters(path, { ...filters, standard, region, section });
  return (
    <>
      <Grid min={150} gap={12}>
        <Tile
          icon={ClipboardCheck}
          label={t('To review')}
          figure={formatNumber(data.awaiting_review)}
          detail={t('Submitted inspections')}
          href={rows('/inspections', { state: 'submitted', season })}
        />
        <Tile
          icon={CalendarClock}
          label={t('Inspections due')}
          figure={formatNumber(data.inspections_due)}
          detail={t('Not inspected for 11 months')}
          href={rows('/inspections/due')}
        />
        <Tile
          icon={Wrench}
          label={t('Open corrective actions')}
          figure={formatNumber(data.open_actions)}
          detail={t('{{count}} overdue', { count: data.overdue_actions })}
          color={data.overdue_actions > 0 ? 'bad' : 'ink'}
          href={rows('/inspections/actions', { season })}
        />
        <Tile
          icon={Clock}
          label={t('Expired statuses')}
          figure={formatNumber(data.lapsed)}
          detail={t('Too old, or under a finding')}
          color={data.lapsed > 0 ? 'warn' : 'ink'}
          href={rows('/inspections/due', { only: 'lapsed' })}
        />
      </Grid>
      <Grid min={380}>
        <Card title={t('Producers by status, today')}>
          <Donut
            caption={t('in all')}
            slices={(Object.keys(STATUS_COLORS) as Status[]).map((status) => ({
              label: t(STATUS_LOOKS[status].label),
              color: STATUS_COLORS[status],
              value: data.statuses[status],
              href: rows('/producers', { status }),
            }))}
          />
        </Card>
        <Volumes
          months={data.months}
          href={withFilters('/purchases', { season, region, section, by: 'month' })}
        />
      </Grid>
      {data.clusters.length > 0 && (
        <ProducerMap title={t('Where producers farm')} clusters={data.clusters} height={340} />
      )}
    </>
  );
}

export function ImsScreen(): ReactNode {
  const params = useListParams('');
  const { filter } = useSectionFilter(params);
  const { season, region, section } = params.values;
  // The figures are always of one standard. Added up across standards, they would hide one that no producer
  // holds.
  const families = producerFamilyOptions(useStandards()).reverse();
  const standard =
    families.length > 1
      ? (families.find(({ value }) => value === params.values.standard) ?? families[0])?.value
      : undefined;
  const query = useOwnFigures<ImsDashboard>(
    withFilters('/api/dashboards/ims', { season, region, section, standard_id: standard }),
  );
  const { hasAllSections } = useWorkplace();
  return (
    <Screen
      title={t('Compliance')}
      subtitle={t('Internal management system')}
      actions={[
        hasAllSections &&
          families.length > 0 && {
            label: t('Failures and volume'),
            icon: ChartBar,
            href: '/compliance/figures',
          },
        { label: t('Certificates'), icon: Award, href: '/compliance/certificates' },
      ]}
    >
      <NextStep />
      <EndedCertificates linked />
      {standard && (
        <Tabs options={families} value={standard} onChange={(chosen) => params.set({ standard: chosen })} />
      )}
      {query.isError && params.isFiltered && (
        <Row>
          <Button label={t('Clear the filters')} onPress={() => params.set({ season: null, region: null })} />
        </Row>
      )}
      <Online query={query}>
        {({ data, at, isStored }) => (
          <>
            <DashboardFilters choices={data} params={params}>
              {filter && <FilterChip {...filter} params={params} />}
            </DashboardFilters>
            {isStored && <OfflineFigures at={at} />}
            <Figures data={data} {...{ standard, season, region, section }} />
          </>
        )}
      </Online>
    </Screen>
  );
}
