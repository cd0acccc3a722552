import { roundCommands } from '@trace/domain/inspections/rounds/commands';
import { rounds, type Round } from '@trace/domain/inspections/rounds/records';
import { monthsAfter } from '@trace/domain/values/calendar';
import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useHeldSince } from '~/data/older';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { familyOptions, useStandards } from '~/features/standards/queries';
import { DayField } from '~/forms/day-field';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ChecksField } from '~/forms/list-fields';
import { useArchive, useArchivedLink } from '~/forms/use-archive';
import { useRecordForm } from '~/forms/use-command-form';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Column } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Meter } from '~/ui/status';
import { Text } from '~/ui/text';
import { useRounds } from './queries';

export function RoundDialog({ stored, onClose }: { stored?: Round; onClose: () => void }): ReactNode {
  const families = familyOptions(useStandards());
  const today = useToday();
  const form = useRecordForm({
    record: rounds,
    commands: roundCommands,
    stored,
    defaults: { starts: today, ends: monthsAfter(today, 2) },
    onSaved: (id) => (onClose(), stored ?? router.push(`/rounds/${id}`)),
  });
  const archive = useArchive(roundCommands.archive, stored, stored?.name ?? '', () =>
    router.dismissTo('/rounds'),
  );
  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit round') : t('New round')}
      save={t('Save round')}
      actions={[archive]}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('Name')} />
      <ChecksField
        form={form}
        name="standard_ids"
        label={t('Standards')}
        options={families}
        hint={families.length === 0 ? t('Ask an admin to apply or publish one under Standards.') : undefined}
      />
      <DayField
        form={form}
        name="starts"
        label={t('First day')}
        hint={t('Inspections from this day on count towards the round.')}
      />
      <DayField form={form} name="ends" label={t('Last day')} />
    </FormDialog>
  );
}

export const sayDays = ({ starts, ends }: Round): string =>
  t('{{from}} to {{until}}', { from: formatDay(starts), until: formatDay(ends) });

export function RoundsScreen(): ReactNode {
  const { can } = useWorkplace();
  const [isAdding, setAdding] = useState(false);
  const archived = useArchivedLink(rounds);
  // An older round's visits have left the device, so only its own page, which fetches them, can count them.
  const since = useHeldSince() ?? '';
  const listed = useRounds();
  return (
    <Screen
      title={t('Rounds')}
      subtitle={t('Who visits whom, and by when')}
      back="/inspections"
      primary={
        can(roundCommands.create) && { label: t('New round'), icon: Plus, onPress: () => setAdding(true) }
      }
      actions={[{ label: t('My visits'), icon: MapPinned, href: '/inspections/visits' }, archived]}
    >
      {listed?.length === 0 ? (
        <Empty
          icon={Route}
          title={t('No rounds yet')}
          text={t(
            'Plan a season’s visits at once, by section or by risk. Each officer then has theirs on the phone.',
          )}
        />
      ) : (
        <Card list>
          {listed?.map((round) => (
            <Item
              key={round.id}
              icon={Route}
              title={round.name}
              detail={sayDays(round)}
              href={`/rounds/${round.id}`}
              trailing={
                round.starts >= since && (
                  <Column gap={4} style={{ width: 104 }}>
                    <Text variant="small" align="right">
                      {t('{{done}} of {{total}} done', { done: round.done, total: round.total })}
                    </Text>
                    <Meter share={round.done / Math.max(1, round.total)} />
                  </Column>
                )
              }
            />
          ))}
        </Card>
      )}
      {isAdding && <RoundDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
