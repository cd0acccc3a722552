import { recordAttendance, removeAttendance } from '@trace/domain/projects/attendance';
import { activityCommands, reportActivity } from '@trace/domain/projects/commands';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { useArchive } from '~/forms/use-archive';
import { dotted, formatDay, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { IconButton } from '~/ui/button';
import { Card } from '~/ui/card';
import { dateCell } from '~/ui/exported';
import { Found } from '~/ui/found';
import { Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { goBack, Screen } from '~/ui/screen';
import { Badge, Meter } from '~/ui/status';
import { Text } from '~/ui/text';
import { ActivityEditor, ProgressDialog } from './editors';
import { ACTIVITY_LOOKS, progressOf, sayDates, sayProgress } from './labels';
import { selectActivities, useAttendees, type ActivityRow } from './queries';
import { ReachCards } from './reach';
import { RollCall } from './roll-call';

function Attendees({ activity }: { activity: ActivityRow }): ReactNode {
  const device = useDevice();
  const { can, hasAllSections } = useWorkplace();
  const listing = useAttendees(activity.id);
  async function remove(producer_id: string, title: string): Promise<void> {
    const text = t('All that is recorded of them at this activity no longer counts.');
    if (await confirm({ title, text, yes: t('Remove'), destructive: true }))
      await tryAction(() => device.run(removeAttendance, { activity_id: activity.id, producer_id }));
  }
  return (
    <RowsCard
      title={t('Recorded')}
      listing={listing}
      exported={({ code, name, date, received }) => ({
        [t('Code')]: code,
        [t('Name')]: sayProducer(name),
        [t('Date')]: dateCell(date),
        [t('Quantity')]: received,
        [t('Unit')]: activity.unit,
      })}
      item={({ producer_id, name, code, date, received }) => {
        const label = t('Remove {{name}}', { name });
        return {
          title: sayProducer(name),
          detail: dotted(
            code,
            formatDay(date),
            received !== null && `${formatNumber(received)} ${activity.unit ?? ''}`,
          ),
          trailing: can(removeAttendance) && (
            <IconButton label={label} icon={X} onPress={() => remove(producer_id, label)} />
          ),
        };
      }}
      empty={
        hasAllSections
          ? t('Nobody is recorded yet. It works without a signal.')
          : t('None of your members is recorded yet. It works without a signal.')
      }
    />
  );
}

function ActivityPage({ activity }: { activity: ActivityRow }): ReactNode {
  const { can, user } = useWorkplace();
  const [editing, setEditing] = useState<'activity' | 'progress'>();
  const close = (): void => setEditing(undefined);
  const back = `/projects/${activity.project_id}`;
  const archive = useArchive(activityCommands.archive, activity, activity.title, () => goBack(back));
  const manages = can(activityCommands.update);
  const reports = can(reportActivity) && (manages || activity.assignee_id === user.id);
  const report = reports && {
    label: t('Report progress'),
    icon: Check,
    onPress: () => setEditing('progress'),
  };
  const isInField = activity.tally !== 'manual';
  return (
    <Screen
      title={activity.title}
      subtitle={activity.project}
      back={back}
      primary={!isInField && report}
      actions={[
        isInField && report,
        manages && { label: t('Edit'), icon: Pencil, onPress: () => setEditing('activity') },
        archive,
      ]}
    >
      <Card>
        <Row justify="space-between" wrap>
          <Text variant="title">{sayProgress(activity)}</Text>
          <Badge {...ACTIVITY_LOOKS[activity.state]} />
        </Row>
        {Boolean(activity.target) && <Meter share={progressOf(activity)} />}
        <Text variant="small">{dotted(activity.assignee, sayDates(activity))}</Text>
      </Card>
      {isInField && can(recordAttendance) && <RollCall activity={activity} />}
      <ReachCards
        activityIds={[activity.id]}
        unit={activity.tally === 'quantity' ? (activity.unit ?? '') : undefined}
      />
      {isInField && <Attendees activity={activity} />}
      {editing === 'activity' && <ActivityEditor stored={activity} onClose={close} />}
      {editing === 'progress' && <ProgressDialog activity={activity} onClose={close} />}
    </Screen>
  );
}

export function ActivityScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const activity = useLocal(['activity', id], (db) =>
    selectActivities(db).where('activities.id', '=', id).executeTakeFirst(),
  );
  return (
    <Found record={activity} back="/projects">
      {(found) => <ActivityPage activity={found} />}
    </Found>
  );
}
