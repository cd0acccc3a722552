import type { AuditDashboard } from '@trace/domain/audits/reports';
import { isGood } from '@trace/domain/farms/producers/status';
import { hasWords } from '@trace/domain/values/text';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { sayProducer, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { ProducerMap } from '~/features/standings/dashboards/producer-map';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Donut } from '~/ui/charts/donut';
import { SearchInput } from '~/ui/input';
import { Grid } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { auditedHref } from './evidence';
import { FindingsCard } from './findings-card';
import { findingsOn, sayDraw, tallyFindings } from './summaries';

/** A sample gets a search box from this many producers on. A smaller one is read at a glance. */
const SEARCHED_FROM = 30;

function Severities({ findings }: Pick<AuditDashboard, 'findings'>): ReactNode {
  const { major, minor, closed } = tallyFindings(findings);
  return (
    <Card title={t('Findings by severity')}>
      <Donut
        caption={t('in all')}
        slices={[
          { label: t('Open, major'), color: 'bad', value: major },
          { label: t('Open, minor'), color: 'warn', value: minor },
          { label: t('Closed'), color: 'good', value: closed },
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
  const listing = useListed(sampled.filter(({ name, code }) => hasWords(`${name} ${code}`, typed)));
  const none = typed ? t('Nothing matches') : t('Nobody in the sample is from this region.');
  const places = sampled.flatMap(({ name, lng, lat, status }) =>
    lng === null || lat === null ? [] : [{ name, lng, lat, producers: 1, good: Number(isGood(status)) }],
  );
  return (
    <>
      {places.length + findings.length > 0 && (
        <Grid min={340}>
          {findings.length > 0 && <Severities findings={findings} />}
          {places.length > 0 && (
            <ProducerMap title={t('Where the sampled producers farm')} clusters={places} height={260} />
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
          [t('Findings')]: findingsOn(id, findings),
        })}
        item={({ id, name, code, region, status }) => ({
          title: sayProducer(name),
          detail: dotted(
            code,
            region,
            findingsOn(id, findings) > 0 &&
              plural(findingsOn(id, findings), '{{count}} finding', '{{count}} findings'),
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
          href: auditedHref(orgId, finding),
        }))}
        empty={t('None yet. Open a producer to record one.')}
      />
    </>
  );
}
