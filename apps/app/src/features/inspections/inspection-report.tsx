import { isFarAway } from '@trace/domain/inspections/distance';
import type { Answer, Inspection } from '@trace/domain/inspections/records';
import type { Requirement } from '@trace/domain/standards/records';
import { useState, type ReactNode } from 'react';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { Photo } from '~/features/photos/photo';
import { Entry } from '~/features/standards/entry';
import {
  ANSWER_LOOKS,
  CRITICAL,
  formatDistance,
  formatMinutes,
  formatScore,
  INSPECTION_LOOKS,
  sayCriticalFailures,
} from '~/features/standards/labels';
import { formatDay, formatMoment, formatNumber } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { NoItems } from '~/ui/item';
import { Column, Row } from '~/ui/layout';
import { Badge, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { EvidencePhotos } from './evidence-photos';
import { signaturesOf, supportingAnswers } from './visit-report';

interface Props {
  inspection: Inspection;
  checklist: readonly Requirement[];
}

export function FarAway({ distance_m }: Pick<Inspection, 'distance_m'>): ReactNode {
  return (
    isFarAway({ distance_m }) && (
      <Notice
        tone="warn"
        title={t('Recorded {{distance}} away', { distance: formatDistance(distance_m) ?? '' })}
      >
        {t('The visit was not made at the place that it is about, or that place is mapped wrongly.')}
      </Notice>
    )
  );
}

export function InspectionSummary({
  inspection,
  checklist,
  inspector,
}: Props & { inspector?: string | null }): ReactNode {
  const { lat, lng, status, critical_failures, failed_ids, answer_count } = inspection;
  const notMet = checklist.filter(({ id }) => failed_ids.includes(id));
  const failed = notMet.filter(({ critical }) => critical);
  return (
    <>
      <Card>
        <Row wrap>
          <Badge {...INSPECTION_LOOKS[inspection.state]} />
          {status && <Badge {...STATUS_LOOKS[status]} />}
        </Row>
        <Facts
          facts={[
            [t('Score'), formatScore(inspection.score)],
            [t('Not met'), notMet.map(({ code }) => code).join(', ')],
            [t('Date'), formatDay(inspection.date)],
            [t('Inspector'), inspector],
            [t('Duration'), formatMinutes(inspection.minutes)],
            [t('Distance'), formatDistance(inspection.distance_m)],
            [t('Submitted'), answer_count > 0 && formatMoment(inspection.at)],
            [
              t('Position'),
              lat !== null && lng !== null && `${formatNumber(lat, 5)}; ${formatNumber(lng, 5)}`,
            ],
          ]}
        />
        {inspection.review_note ? <Text>{inspection.review_note}</Text> : null}
        {signaturesOf(inspection).some(({ key }) => key) && (
          <Row wrap gap={16} align="flex-start">
            {signaturesOf(inspection).map(
              ({ label, key }) =>
                key && (
                  <Column key={label} gap={4}>
                    <Text variant="small">{label}</Text>
                    <Photo photoKey={key} label={label} size={80} />
                  </Column>
                ),
            )}
          </Row>
        )}
      </Card>
      <FarAway distance_m={inspection.distance_m} />
      {critical_failures > 0 && (
        <Notice tone="bad" title={sayCriticalFailures(critical_failures)}>
          {failed.map(({ code, text }) => `${code}  ${text}`).join('\n')}
        </Notice>
      )}
    </>
  );
}

function AnswerRow({ requirement, answer }: { requirement: Requirement; answer: Answer }): ReactNode {
  return (
    <Entry>
      <Row>
        <Text variant="strong">{requirement.code}</Text>
        <Column fill>
          {requirement.critical && <Badge {...CRITICAL} tone={answer.value === 'no' ? 'bad' : 'neutral'} />}
        </Column>
        <Badge {...ANSWER_LOOKS[answer.value]} />
      </Row>
      <Text>{requirement.text}</Text>
      {supportingAnswers(requirement, answer).map(([label, text]) => (
        <Text key={label} color="muted">
          {label} <Text variant="strong">{text}</Text>
        </Text>
      ))}
      {answer.comment ? (
        <Text color="muted">{t('Comment: {{comment}}', { comment: answer.comment })}</Text>
      ) : null}
      <EvidencePhotos keys={answer.photo_keys} />
    </Entry>
  );
}

/** What needs a reader comes first: each "no", comment and photo. The plain answers open on request. */
export function InspectionAnswers({
  inspection,
  checklist,
}: Pick<Props, 'checklist'> & { inspection: Pick<Inspection, 'answers' | 'answer_count'> }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const answers = new Map(inspection.answers.map((answer) => [answer.requirement_id, answer]));
  const rows = checklist.flatMap((requirement) => {
    const answer = answers.get(requirement.id);
    return answer ? [{ requirement, answer }] : [];
  });
  const shown = showsAll
    ? rows
    : rows.filter(
        ({ answer }) =>
          answer.value !== 'yes' || Boolean(answer.comment ?? answer.values) || answer.photo_keys?.length,
      );
  return (
    <Card list title={t('Answers')}>
      {shown.map((row) => (
        <AnswerRow key={row.requirement.id} {...row} />
      ))}
      {shown.length < rows.length && (
        <Button
          kind="quiet"
          label={plural(
            rows.length - shown.length,
            'Show {{count}} plain "yes"',
            'Show {{count}} plain "yes" answers',
          )}
          onPress={() => setShowsAll(true)}
        />
      )}
      {inspection.answer_count === 0 && (
        <NoItems>{t('This inspection was made before the platform. Only its date is recorded.')}</NoItems>
      )}
    </Card>
  );
}
