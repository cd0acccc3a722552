import type { PlainCommands } from '@trace/domain/engine/plain';
import type { CommonRow, RecordType } from '@trace/domain/engine/record-type';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { FormDialog } from './form-dialog';
import { useArchive } from './use-archive';
import { useRecordForm } from './use-command-form';
import type { Form } from './use-form';

export interface EditorProps<Row> {
  /** Absent when adding. */
  stored?: Row;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

interface Props<Shape extends z.ZodRawShape> extends EditorProps<CommonRow & { name?: string }> {
  record: RecordType;
  commands: PlainCommands<Shape>;
  defaults?: FieldValues;
  /** `name` is what the question before archiving calls a record that has none. */
  words: { add: string; edit: string; save: string; name?: string };
  fields: (form: Form) => ReactNode;
}

/** A dialog that adds, edits or archives one plain record. */
export function RecordEditor<Shape extends z.ZodRawShape>({
  words,
  fields,
  onSaved,
  onClose,
  ...options
}: Props<Shape>): ReactNode {
  const { stored, commands } = options;
  const form = useRecordForm({ ...options, onSaved: (id) => (onClose(), onSaved?.(id)) });
  const archive = useArchive(commands.archive, stored, words.name ?? stored?.name ?? '', onClose);
  return (
    <FormDialog
      form={form}
      title={stored ? words.edit : words.add}
      save={words.save}
      actions={[archive]}
      onClose={onClose}
    >
      {fields(form)}
    </FormDialog>
  );
}
