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
import { StatusDialog } from './status-dialog';

export function ProducerStandings({ producer }: { producer: Producer }): ReactNode {
  const { can } = useWorkplace();
  const [isDeciding, setDeciding] = useState(false);
  const history = useListing(
    ['standings', producer.id],
    (db) =>
      db
        .selectFrom('standings')
        .leftJoin('users', 'users.id', 'standings.actor_id')
        .select(['standings.id', 'status', 'reason', 'decided_on', 'users.name as actor'])
        .where('producer_id', '=', producer.id)
        .orderBy('position', 'desc'),
    5,
  );
  return (
    <>
      <RowsCard
        title={t('Status history')}
        action={
          can(setStatus) &&
          !producer.deleted_at && { label: t('Change status'), onPress: () => setDeciding(true) }
        }
        listing={history}
        item={({ status, reason, decided_on, actor }) => ({
          title: dotted(formatDay(decided_on), actor),
          detail: reason,
          trailing: <Badge {...STATUS_LOOKS[status]} />,
        })}
        empty={t('No decision has been made yet.')}
      />
      {isDeciding && <StatusDialog producer={producer} onClose={() => setDeciding(false)} />}
    </>
  );
}
