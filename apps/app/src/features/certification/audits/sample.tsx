import type { AuditDashboard } from '@trace/domain/certification/reports';
import { isGood } from '@trace/domain/certification/standings';
import { fold } from '@trace/domain/text';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { STATUS_LOOKS } from '~/features/producers/labels';
import { dotted, formatDay, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Donut } from '~/ui/charts/donut';
import { SearchInput } from '~/ui/input';
import { Grid } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { ProducerMap } from '../dashboards/producer-map';
import { FindingsCard } from './findings-card';

export function sayDraw({
  date,
  population,
  seed,
  rule,
  percent,
  minimum,
}: NonNullable<AuditDashboard['sample']>): string {
  const drawn = t('Drawn on {{day}} from {{population}} producers, with the seed {{seed}}.', {
    day: formatDay(date),
    population,
    seed,
  });
  const size =
    rule === 'percent'
      ? t('Its size is {{share}} of the group, and at least {{minimum}}.', {
          share: formatShare((percent ?? 0) / 100),
          minimum,
        })
      : t('Its size is the square root of the group’s.');
  return `${drawn} ${size}`;
}

/** A sample of fewer is read at a glance. */
const SEARCHED_FROM = 30;

function Severities({ findings }: Pick<AuditDashboard, 'findings'>): ReactNode {
  const open = findings.filter(({ state }) => state === 'open');
  const major = open.filter(({ severity }) => severity === 'major').length;
  return (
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
  );
}

export function SampleAndFindings({
  orgId,
  dashboard: { sample, sampled, findings },
}: {
  orgId: string;
  dashboard: AuditDashboard;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const listing = useListed(
    sampled.filter(({ name, code }) => fold(`${name} ${code}`).includes(fold(typed.trim()))),
  );
  const none = typed ? t('Nothing matches') : t('Nobody in the sample is from this region.');
  const places = sampled.flatMap(({ name, lng, lat, status }) =>
    lng === null || lat === null ? [] : [{ name, lng, lat, producers: 1, good: Number(isGood(status)) }],
  );
  const countFindings = (id: string): number =>
    findings.filter(({ producer_id }) => producer_id === id).length;
  return (
    <>
      {places.length + findings.length > 0 && (
        <Grid min={340}>
          {findings.length > 0 && <Severities findings={findings} />}
          {places.length > 0 && (
            <ProducerMap title={t('Where the sample farms')} clusters={places} height={200} />
          )}
        </Grid>
      )}
      {(sampled.length >= SEARCHED_FROM || typed !== '') && (
        <SearchInput label={t('Name or code')} value={typed} onChangeText={setTyped} />
      )}
      <RowsCard
        title={t('Sampled producers')}
        listing={listing}
        exported={({ id, code, name, region, status }) => ({
          [t('Code')]: code,
          [t('Name')]: name,
          [t('Region')]: region,
          [t('Status')]: t(STATUS_LOOKS[status].label),
          [t('Findings')]: countFindings(id),
        })}
        item={({ id, name, code, region, status }) => ({
          title: name,
          detail: dotted(
            code,
            region,
            countFindings(id) > 0 && plural(countFindings(id), '{{count}} finding', '{{count}} findings'),
          ),
          trailing: <Badge {...STATUS_LOOKS[status]} />,
          href: `/audits/${orgId}/${id}`,
        })}
        empty={sample ? none : t('No sample yet. Draw one to start the audit.')}
      />
      {sample && <Text variant="small">{sayDraw(sample)}</Text>}
      <FindingsCard
        title={t('Findings')}
        findings={findings.map((finding) => ({
          ...finding,
          href: `/audits/${orgId}/${finding.producer_id}`,
        }))}
        empty={t('None yet. Open a producer to record one.')}
      />
    </>
  );
}
