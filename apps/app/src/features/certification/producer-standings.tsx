import { submitInspection } from '@trace/domain/certification/inspections';
import { setStatus } from '@trace/domain/certification/set-status';
import type { Producer } from '@trace/domain/producers/records';
import { useState, type ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { STATUS_LOOKS } from '~/features/producers/labels';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { inspectionCells, standingCells } from './cells';
import { selectInspections } from './inspections/inspection-rows';
import { formatScore, INSPECTION_LOOKS } from './labels';
import { standardName, useCertificates, useStandards, useStandings } from './queries';
import { CurrentStandings } from './current-standings';
import { StatusDialog } from './status-dialog';

function ProducerInspections({ producer }: { producer: Producer }): ReactNode {
  const { can } = useWorkplace();
  const listing = useListing(
    ['inspections of', producer.id],
    (db) => selectInspections(db).where('producer_id', '=', producer.id).orderBy('date', 'desc'),
    5,
  );
  return (
    <RowsCard
      title={t('Inspections')}
      action={
        can(submitInspection) &&
        !producer.deleted_at && { label: t('Inspect'), href: `/inspections/new?producer=${producer.id}` }
      }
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

export function ProducerStandings({ producer }: { producer: Producer }): ReactNode {
  const [{ can, org }, standards] = [useWorkplace(), useStandards()];
  const [isDeciding, setDeciding] = useState(false);
  const history = useListing(
    ['standings', producer.id],
    (db) =>
      db
        .selectFrom('standings')
        .leftJoin('users', 'users.id', 'standings.actor_id')
        .select([
          'standings.id',
          'standard_id',
          'status',
          'reason',
          'withheld',
          'decided_on',
          'users.name as actor',
        ])
        .where('producer_id', '=', producer.id)
        .orderBy('position', 'desc'),
    5,
  );
  return (
    <>
      <CurrentStandings
        history={useStandings(producer.id) ?? []}
        standards={standards}
        certificates={useCertificates()}
      />
      {org.modules.includes('certification') && <ProducerInspections producer={producer} />}
      <RowsCard
        title={t('Status history')}
        action={
          can(setStatus) &&
          !producer.deleted_at && { label: t('Change status'), onPress: () => setDeciding(true) }
        }
        listing={history}
        exported={(row) => ({
          [t('Standard')]: standardName(standards, row.standard_id),
          ...standingCells(row),
        })}
        item={({ standard_id, status, reason, withheld, decided_on, actor }) => ({
          title: dotted(formatDay(decided_on), actor),
          detail: dotted(
            standard_id && standardName(standards, standard_id),
            reason,
            withheld && t('A major finding withholds the claim'),
          ),
          trailing: <Badge {...STATUS_LOOKS[status]} />,
        })}
        empty={t('No decision has been made yet.')}
      />
      {isDeciding && <StatusDialog producer={producer} onClose={() => setDeciding(false)} />}
    </>
  );
}
