import { tally } from '@trace/domain/inspections/inspections';
import type { Requirement } from '@trace/domain/standards/records';
import type { ReactNode } from 'react';
import { CRITICAL, formatScore, sayCriticalFailures } from '~/features/standards/labels';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Item } from '~/ui/item';
import { Badge, Notice } from '~/ui/status';
import { answersOf, type Visit } from './visit';

interface Props {
  checklist: readonly Requirement[];
  visit: Visit;
  /** Goes back to the requirement at this place. */
  onOpen: (place: number) => void;
}

/** What the inspector sees after the last question. */
export function VisitSummary({ checklist, visit, onOpen }: Props): ReactNode {
  const answers = answersOf(checklist, visit);
  const { score, critical_failures, failed_ids } = tally(checklist, answers);
  const unanswered = checklist.length - answers.length;
  return (
    <>
      <Card title={unanswered === 0 ? t('Ready to submit') : t('Not finished yet')}>
        <Facts
          facts={[
            [t('Score'), formatScore(score)],
            [t('Unanswered'), unanswered],
            [t('Position'), visit.position ? t('Recorded') : t('Not available')],
          ]}
        />
        {critical_failures > 0 && <Notice tone="bad">{sayCriticalFailures(critical_failures)}</Notice>}
      </Card>
      {failed_ids.length > 0 && (
        <Card list title={t('Not met')}>
          {checklist.map(
            ({ id, code, text, critical }, place) =>
              failed_ids.includes(id) && (
                <Item
                  key={id}
                  title={code}
                  detail={text}
                  trailing={critical && <Badge {...CRITICAL} />}
                  onPress={() => onOpen(place)}
                />
              ),
          )}
        </Card>
      )}
    </>
  );
}
