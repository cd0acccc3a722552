import { seasonCommands } from '@trace/domain/base/seasons/commands';
import { seasons, type Season } from '@trace/domain/base/seasons/records';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { SettingsList } from '~/features/base/settings-list';
import { DayField } from '~/forms/day-field';
import { TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { periodCells } from '~/ui/exported';
import { Loading } from '~/ui/states';
import { useSeasonSettings } from './queries';

function SeasonEditor(props: EditorProps<Season>): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={seasons}
      commands={seasonCommands}
      words={{ add: t('New season'), edit: t('Edit season'), save: t('Save season') }}
      fields={(form) => (
        <>
          <TextField
            form={form}
            name="name"
            label={t('Name')}
            hint={t('Such as “Main crop 2026/27”.')}
            autoFocus={!props.stored}
          />
          <DayField form={form} name="starts" label={t('First day')} />
          <DayField form={form} name="ends" label={t('Last day')} />
        </>
      )}
    />
  );
}

export function SeasonsScreen(): ReactNode {
  const rows = useSeasonSettings();
  if (!rows) return <Loading />;
  return (
    <SettingsList
      record={seasons}
      title={t('Seasons')}
      add={t('Add season')}
      rows={rows}
      exported={({ name, starts, ends }) => ({ [t('Name')]: name, ...periodCells(starts, ends) })}
      item={({ name, starts, ends }) => ({
        title: name,
        detail: `${formatDay(starts)} – ${formatDay(ends)}`,
        icon: CalendarRange,
      })}
      empty={{
        icon: CalendarRange,
        title: t('No seasons yet'),
        text: t('Add the harvest seasons by which you report.'),
      }}
      editor={(props) => <SeasonEditor {...props} />}
    />
  );
}
