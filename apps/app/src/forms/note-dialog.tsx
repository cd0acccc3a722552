import type { Command } from '@trace/domain/engine/command';
import type { ReactNode } from 'react';
import { TextField } from './fields';
import { FormDialog } from './form-dialog';
import { useCommandForm } from './use-command-form';

interface Props {
  command: Command;
  /** The command's data besides the note. */
  data: object;
  /** The note's name in the data. */
  name: string;
  title: string;
  label: string;
  save: string;
  onClose: () => void;
  onSaved?: () => void;
  children?: ReactNode;
}

/** A command that needs only a few sentences from the user. */
export function NoteDialog({ command, data, name, label, onSaved, children, ...dialog }: Props): ReactNode {
  const form = useCommandForm({ command, defaults: data, onSaved: () => (dialog.onClose(), onSaved?.()) });
  return (
    <FormDialog form={form} {...dialog}>
      {children}
      <TextField form={form} name={name} label={label} multiline autoFocus />
    </FormDialog>
  );
}
