import type { Producer } from '@trace/domain/farms/producers/records';
import { submitInspection } from '@trace/domain/inspections/inspections';
import { idOfSubject, type Subject } from '@trace/domain/inspections/subjects';
import type { SetAside } from '@trace/domain/standings/records';
import { retractStanding } from '@trace/domain/standings/retract';
import { setStatus } from '@trace/domain/standings/set-status';
import { useState, type ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { inspectHref, selectInspections } from '~/features/inspections/inspection-rows';
import { inspectionCells, standingCells } from '~/features/standards/cells';
import { formatScore, INSPECTION_LOOKS } from '~/features/standards/labels';
import {
  isAbout,
  standardName,
  useEveryCertificate,
  useStandards,
  useStandings,
} from '~/features/standards/queries';
import { ReasonDialog } from '~/forms/reason-dialog';
import { dotted, formatDay } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { CurrentStandings } from './current-standings';
import { StatusDialog } from './status-dialog';
import { useStandingHistory } from './queries';

const SET_ASIDE_LABELS: Record<SetAside, string> = {
  critical_failure: msg('Does not count: a critical failure was still open'),
  later_news: msg('Does not count: it was decided before bad news of an earlier day came in'),
  newer_visit: msg('Does not count: a newer visit decides'),
  retracted: msg('Does not count: it was a mistake'),
};

interface Props {
  subject: Subject;
  isArchived: boolean;
}

function InspectionsOf({ subject, isArchived }: Props): ReactNode {
  const { can } = useWorkplace();
  const listing = useListing(
    ['inspections of', idOfSubject(subject)],
    (db) => selectInspections(db).where(isAbout(subject, 'inspections')).orderBy('date', 'desc'),
    5,
  );
  return (
    <RowsCard
      title={t('Inspections')}
      action={can(submitInspection) && !isArchived && { label: t('Inspect'), href: inspectHref(subject, []) }}
      listing={listing}
      exported={(row) => ({ [t('Standard')]: row.standard, ...inspectionCells(row) })}
      item={({ id, date, standard, score, state }) => ({
        title: formatDay(date),
        detail: dotted(standard, formatScore(score)),
        trailing: <Badge {...INSPECTION_LOOKS[state]} />,
        href: `/inspections/${id}`,
      })}
      empty={t('Not inspected yet.')}
    />
  );
}

/** A producer's or a site's standings, inspections and status history. */
export function StandingsOf({
  subject,
  isArchived,
  dialog,
}: Props & { dialog: (onClose: () => void) => ReactNode }): ReactNode {
  const { can, org } = useWorkplace();
  const standards = useStandards();
  const [isDeciding, setDeciding] = useState(false);
  const [retracted, retract] = useState<string>();
  const history = useStandingHistory(subject);
  return (
    <>
      <CurrentStandings
        history={useStandings(subject) ?? []}
        standards={standards}
        certificates={useEveryCertificate()}
      />
      {org.modules.includes('certification') && <InspectionsOf {...{ subject, isArchived }} />}
      <RowsCard
        title={t('Status history')}
        action={
          can(setStatus) && !isArchived && { label: t('Change status'), onPress: () => setDeciding(true) }
        }
        listing={history}
        exported={(row) => ({
          [t('Standard')]: standardName(standards, row.standard_id),
          ...standingCells(row),
        })}
        item={({
          id,
          retraction,
          standard_id,
          status,
          reason,
          withheld,
          decided_on,
          counts_from,
          kind,
          set_aside,
          actor,
        }) => ({
          title: dotted(formatDay(counts_from ?? decided_on), actor),
          detail: dotted(
            standard_id && standardName(standards, standard_id),
            reason,
            withheld && t('A major finding blocks certification'),
            kind === 'finding' && !withheld && t('The major finding was closed'),
            kind === 'visit' &&
              counts_from !== decided_on &&
              t('Visit reviewed on {{day}}', { day: formatDay(decided_on) }),
            set_aside && t(SET_ASIDE_LABELS[set_aside]),
            retraction,
          ),
          onPress:
            can(retractStanding) && kind !== 'finding' && set_aside !== 'retracted'
              ? () => retract(id)
              : undefined,
          trailing: kind !== 'finding' && <Badge {...STATUS_LOOKS[status]} />,
        })}
        empty={t('No decision has been made yet.')}
      />
      {retracted && (
        <ReasonDialog
          label={t('Take this decision back')}
          text={t(
            'It then counts for no day, and certification follows. A visit goes back to the review queue.',
          )}
          command={retractStanding}
          data={{ standing_id: retracted }}
          onClose={() => retract(undefined)}
        />
      )}
      {isDeciding && dialog(() => setDeciding(false))}
    </>
  );
}

export function ProducerStandings({ producer }: { producer: Producer }): ReactNode {
  return (
    <StandingsOf
      subject={{ producer_id: producer.id }}
      isArchived={Boolean(producer.deleted_at)}
      dialog={(onClose) => <StatusDialog {...{ producer, onClose }} />}
    />
  );
}
