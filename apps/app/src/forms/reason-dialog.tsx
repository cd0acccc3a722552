import type { Command } from '@trace/domain/engine/command';
import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Text } from '~/ui/text';
import { NoteDialog } from './note-dialog';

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
  ...dialog
}: Reasoned & { onClose: () => void }): ReactNode {
  return (
    <NoteDialog {...dialog} name="reason" title={label} label={t('Reason')} save={label}>
      {subject ? <Text variant="strong">{subject}</Text> : null}
      <Text color="muted">{text}</Text>
    </NoteDialog>
  );
}
