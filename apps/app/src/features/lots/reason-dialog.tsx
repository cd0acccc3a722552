import type { Command } from '@trace/domain/commands/command';
import type { ReactNode } from 'react';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { Text } from '~/ui/text';

export interface Reasoned {
  /** Names the action, on the dialog and on its button. */
  label: string;
  /** What it acts on, where the screen does not say so. */
  subject?: string;
  /** What will happen. */
  text: string;
  command: Command;
  data: object;
}

/** For a command that needs nothing from the user but why. */
export function ReasonDialog({
  label,
  subject,
  text,
  command,
  data,
  onClose,
}: Reasoned & { onClose: () => void }): ReactNode {
  const form = useCommandForm({ command, defaults: data, onSaved: onClose });
  return (
    <FormDialog form={form} title={label} save={label} onClose={onClose}>
      {subject ? <Text variant="strong">{subject}</Text> : null}
      <Text color="muted">{text}</Text>
      <TextField form={form} name="reason" label={t('Reason')} multiline autoFocus />
    </FormDialog>
  );
}
