import { tally } from '@trace/domain/inspections/answers';
import { boundsOfSite, distanceTo } from '@trace/domain/inspections/distance';
import type { Answer } from '@trace/domain/inspections/records';
import type { Subject } from '@trace/domain/inspections/subjects';
import type { Requirement, Standard } from '@trace/domain/standards/records';
import { sum } from '@trace/domain/values/quantity';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { formatDistance, formatMinutes, formatScore, sayCriticalFailures } from '~/features/standards/labels';
import { SignatureInput } from '~/features/surveys/questions/signature-input';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Notice } from '~/ui/status';
import { FarAway } from './inspection-report';
import { usePlotBounds } from './queries';
import { minutesOf, type Visit } from './visit';

interface Props {
  subject: Subject;
  standards: readonly Standard[];
  checklists: readonly Requirement[][];
  visit: Visit;
  answers: Answer[];
  onChange: (patch: Partial<Visit>) => void;
}

/** What the inspector sees after the last chapter, and where the visit is signed. */
export function VisitSummary({ subject, standards, checklists, visit, answers, onChange }: Props): ReactNode {
  const { facility } = useWorkplace();
  const plots = usePlotBounds(subject.producer_id);
  const distance_m = visit.position
    ? distanceTo(visit.position, [...(plots ?? []), ...boundsOfSite(facility(subject.facility_id))])
    : null;
  const tallies = checklists.map((checklist) =>
    tally(
      checklist,
      answers.filter(({ requirement_id }) => checklist.some(({ id }) => id === requirement_id)),
    ),
  );
  const failures = sum(tallies, ({ critical_failures }) => critical_failures);
  return (
    <>
      <Card>
        <Facts
          facts={[
            ...tallies.map(
              ({ score }, index) =>
                [
                  standards.length > 1 ? (standards[index]?.name ?? '') : t('Score'),
                  formatScore(score),
                ] as const,
            ),
            [t('Duration'), formatMinutes(minutesOf(visit))],
            [t('Position'), visit.position ? t('Recorded') : t('Not available')],
            [t('Distance'), formatDistance(distance_m)],
          ]}
        />
        {failures > 0 && <Notice tone="bad">{sayCriticalFailures(failures)}</Notice>}
        <FarAway distance_m={distance_m} />
      </Card>
      <Card title={t('Signatures')}>
        <SignatureInput
          optional
          label={t('Signature of the person visited')}
          value={visit.subject_signature}
          onChange={(subject_signature) => onChange({ subject_signature })}
        />
        <SignatureInput
          optional
          label={t('Inspector’s signature')}
          value={visit.inspector_signature}
          onChange={(inspector_signature) => onChange({ inspector_signature })}
        />
      </Card>
    </>
  );
}
