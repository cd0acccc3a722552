import { hasAnyRole } from '@trace/domain/engine/roles';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useSyncNow, useSyncStatus } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatMoment } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { readNames, subjectOf } from './entry-names';
import { HandIns } from './hand-ins';
import { Holdings } from './holdings';
import { commandLabel, FAILURES } from './labels';
import { LikeRefusals } from './like-refusals';
import { useQueue, useUnacceptedChanges } from './queries';
import { SyncChoices } from './sync-choices';
import { sayLastSync, sayPending, sayPhotos } from './sync-summary';
import { SyncWarnings } from './sync-warnings';
import { TeamRefusals } from './team-refusals';
import { UnacceptedChange } from './unaccepted-change';

export function SyncScreen(): ReactNode {
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const { user, hasAllSections } = useWorkplace();
  const queue = useQueue();
  const unaccepted = useUnacceptedChanges();
  const shown = [...(queue.rows ?? []), ...(unaccepted.rows ?? [])];
  const names =
    useLocal(['entry names', shown.map(({ id }) => id)], (db) => readNames(db, shown), {
      keepPrevious: true,
    }) ?? {};
  const { failure } = status;
  const [decisions, setDecisions] = useState(0);

  return (
    <Screen
      kind="narrow"
      title={t('Sync')}
      subtitle={dotted(sayPending(status), sayLastSync(status))}
      primary={{ label: t('Sync now'), icon: RefreshCw, onPress: syncNow, busy: status.isSyncing }}
    >
      {failure && failure !== 'signed_out' && (
        <Notice tone={failure === 'offline' ? 'neutral' : 'warn'} title={t(FAILURES[failure].title)}>
          {t(FAILURES[failure].text)}
        </Notice>
      )}
      <SyncWarnings />
      <HandIns onDecided={() => setDecisions(decisions + 1)} />
      <LikeRefusals />
      {unaccepted.rows?.map((entry) => (
        <UnacceptedChange key={entry.id} entry={entry} names={names} />
      ))}
      {(unaccepted.total ?? 0) > (unaccepted.rows?.length ?? 0) && (
        <Button label={t('Show more')} onPress={unaccepted.showMore} />
      )}
      <RowsCard
        title={t('Queue')}
        listing={queue}
        item={({ type, data, acted_at }) => ({
          title: commandLabel(type),
          detail: dotted(subjectOf(data, names), formatMoment(acted_at)),
        })}
        empty={status.pendingPhotos > 0 ? sayPhotos(status) : t('This device has nothing left to send.')}
      />
      <Holdings />
      <SyncChoices />
      {hasAnyRole(user.roles, ['admin', 'ims_manager']) && hasAllSections && !failure && (
        <TeamRefusals key={`${status.problems} ${decisions}`} />
      )}
    </Screen>
  );
}
