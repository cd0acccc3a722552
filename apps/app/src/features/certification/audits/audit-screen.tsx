import { closeFinding } from '@trace/domain/certification/findings';
import type { AuditDashboard } from '@trace/domain/certification/reports';
import { isGood } from '@trace/domain/certification/standings';
import Dices from 'lucide-react-native/icons/dices';
import { useState, type ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { exportRows } from '~/features/files/exported';
import { STATUS_LOOKS } from '~/features/producers/labels';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card, NoItems } from '~/ui/card';
import { Donut } from '~/ui/charts/donut';
import { Choice, Tabs } from '~/ui/choice';
import { Input } from '~/ui/input';
import { Grid } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { DashboardFilters, withFilters } from '../dashboards/filters';
import { ProducerMap } from '../dashboards/producer-map';
import { SUBJECT_LABELS } from '../labels';
import { findingCells } from './audit-cells';
import { SampleDialog } from './audit-dialogs';
import { EvidenceList, LISTABLE, type Listable } from './evidence-list';
import { FindingRow } from './finding-row';
import { useSend } from './send';
import { Volume } from './volume';

function Overview({
  orgId,
  dashboard: { sample, sampled, findings },
}: {
  orgId: string;
  dashboard: AuditDashboard;
}): ReactNode {
  const [send, [shown, setShown]] = [useSend(), useState(10)];
  const open = findings.filter(({ state }) => state === 'open');
  const major = open.filter(({ severity }) => severity === 'major').length;
  const places = sampled.flatMap(({ name, lng, lat, status }) =>
    lng === null || lat === null ? [] : [{ name, lng, lat, producers: 1, good: Number(isGood(status)) }],
  );
  return (
    <>
      <Grid min={340}>
        <Card title={t('Findings by severity')}>
          <Donut
            caption={t('in all')}
            slices={[
              { label: t('Open, major'), color: 'bad', value: major },
              { label: t('Open, minor'), color: 'warn', value: open.length - major },
              { label: t('Closed'), color: 'good', value: findings.length - open.length },
            ]}
          />
        </Card>
        {places.length > 0 && (
          <ProducerMap title={t('Where the sample farms')} clusters={places} height={200} />
        )}
      </Grid>
      <RowsCard
        title={t('Sampled producers')}
        listing={{
          rows: sampled.slice(0, shown),
          total: sampled.length,
          showMore: () => setShown(shown * 10),
          read: async () => sampled,
        }}
        exported={({ code, name, region, status }) => ({
          [t('Code')]: code,
          [t('Name')]: name,
          [t('Region')]: region,
          [t('Status')]: t(STATUS_LOOKS[status].label),
        })}
        item={({ id, name, code, region, status }) => ({
          title: name,
          detail: dotted(code, region),
          trailing: <Badge {...STATUS_LOOKS[status]} />,
          href: `/audits/${orgId}/${id}`,
        })}
        empty={
          sample
            ? t('Nobody in the sample is from this region.')
            : t('No sample yet. Draw one to start the audit.')
        }
      />
      {sample && (
        <Text variant="small">
          {t('Drawn on {{day}} from {{population}} producers, with the seed {{seed}}.', {
            day: formatDay(sample.date),
            population: sample.population,
            seed: sample.seed,
          })}
        </Text>
      )}
      <Card
        list
        title={t('Findings')}
        tool={
          findings.length > 0 &&
          exportRows(t('Findings'), findings, (finding) => ({
            [t('Producer')]: finding.producer_name,
            ...findingCells(finding),
          }))
        }
      >
        {findings.map((finding) => (
          <FindingRow
            key={finding.id}
            finding={finding}
            title={finding.producer_name}
            action={{
              label: t('Close finding'),
              onPress: () =>
                tryAction(() => send(closeFinding, { id: finding.id }), t('The finding is closed.')),
            }}
          />
        ))}
        {findings.length === 0 && <NoItems>{t('None yet. Open a producer to record one.')}</NoItems>}
      </Card>
    </>
  );
}

function Records({ orgId }: { orgId: string }): ReactNode {
  const [[records, setRecords], [code, setCode]] = [useState<Listable>('producers'), useState('')];
  const hasCodes = records === 'producers' || records === 'lots';
  return (
    <>
      <Choice
        bare
        label={t('Records')}
        options={LISTABLE.map((value) => ({ value, label: t(SUBJECT_LABELS[value] ?? '') }))}
        value={records}
        onChange={(value) => (setRecords(value ?? records), setCode(''))}
      />
      {hasCodes && (
        <Input
          key={records}
          label={t('Find by code')}
          hint={t('Type the whole code, then press Enter.')}
          autoCapitalize="characters"
          onSubmitEditing={(event) => setCode(event.nativeEvent.text.trim())}
        />
      )}
      <EvidenceList
        key={`${records} ${code}`}
        orgId={orgId}
        records={records}
        filters={code ? { code } : {}}
      />
    </>
  );
}

export function AuditScreen(): ReactNode {
  const params = useListParams('');
  const { org: orgId = '', season, region } = params.values;
  const [[view, setView], [isDrawing, setDrawing]] = [
    useState<'overview' | 'volume' | 'records'>('overview'),
    useState(false),
  ];
  const query = useOnline<AuditDashboard>(withFilters(`/api/audits/${orgId}/dashboard`, { season, region }));
  return (
    <Screen
      title={query.data?.name ?? t('Audit')}
      subtitle={t('Read only. The organization sees what you open.')}
      back="/audits"
      primary={query.isSuccess && { label: t('Draw a sample'), icon: Dices, onPress: () => setDrawing(true) }}
    >
      <Tabs
        value={view}
        onChange={setView}
        options={[
          { value: 'overview', label: t('Sample and findings') },
          { value: 'volume', label: t('Certified volume') },
          { value: 'records', label: t('Records') },
        ]}
      />
      <Online query={query}>
        {(dashboard) => (
          <>
            {view !== 'records' && <DashboardFilters choices={dashboard} params={params} />}
            {view === 'overview' && <Overview orgId={orgId} dashboard={dashboard} />}
            {view === 'volume' && <Volume orgId={orgId} season={season} />}
            {view === 'records' && <Records orgId={orgId} />}
          </>
        )}
      </Online>
      {isDrawing && <SampleDialog orgId={orgId} onClose={() => setDrawing(false)} />}
    </Screen>
  );
}
