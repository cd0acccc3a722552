import type { LocalResult } from '@trace/device/outbox/enqueue';
import type { Command } from '@trace/domain/engine/command';
import { input } from '@trace/domain/engine/input';
import type { PlainCommands } from '@trace/domain/engine/plain';
import { present } from '@trace/domain/engine/present';
import { columnOfField, type CommonRow, type RecordType } from '@trace/domain/engine/record-type';
import { isSameValue } from '@trace/domain/values/equality';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useDevice } from '~/data/device';
import { storeChoices, type Choices } from '~/data/workplace';
import { useNewId } from '~/platform/ids';
import { correctionDraft, useCorrection } from './correction';
import { useDraft, type DraftOptions } from './use-draft';
import { useForm, type Form, type FormOptions } from './use-form';

interface CommandFormOptions<Schema extends z.ZodType> extends Pick<
  FormOptions<Schema>,
  'defaults' | 'toData'
> {
  command: Command<Schema>;
  /**
   * Unsaved work is kept as a draft unless this is false. A `FormDialog` tells the user when it restores one,
   * and a screen needs a `DraftNotice` to do so.
   */
  draft?: DraftOptions | false;
  /** A last question before saving. */
  shouldSave?: (data: z.output<Schema>) => Promise<boolean>;
  /** The choices that the next form starts from. */
  remembers?: (data: z.output<Schema>) => Choices;
  onSaved: (result: LocalResult<z.output<Schema>>) => unknown;
}

/** A command and the stored records that its form opens on, so that one lot's draft never shows on another. */
function draftAbout(command: Command, defaults: FieldValues): DraftOptions {
  const made = command.makes?.(defaults) ?? [];
  const subjects = Object.values(defaults).filter(
    (value) => input.id.safeParse(value).success && !made.includes(value as string),
  );
  return { name: [command.type, ...subjects].join(' ') };
}

/** A form whose rules are its command's: the schema first, then `decide`. It declares none of its own. */
export function useCommandForm<Schema extends z.ZodType>({
  command,
  shouldSave,
  remembers,
  onSaved,
  ...options
}: CommandFormOptions<Schema>): Form {
  const device = useDevice();
  const correction = useCorrection(command);
  const form = useForm({
    ...options,
    defaults: { ...options.defaults, ...correction?.entry.data },
    schema: command.schema,
    labelOf: (field) => columnOfField(command.writes ?? [], field)?.label,
    async save(data) {
      if (shouldSave && !(await shouldSave(data))) return;
      if (correction) {
        const { id, data: refused } = correction.entry;
        // The record keeps its id, so that printed labels stay true and the changes held behind it follow.
        await device.correct(id, { ...(data as object), id: refused.id });
        await draft.forget();
        return correction.onDone();
      }
      // In one commit, or a crash in between would offer a saved purchase again as a draft.
      const result = await device.run(command, data as z.input<Schema>, async (db) => {
        await draft.forget(db);
        if (remembers) await storeChoices(db, remembers(data));
      });
      await onSaved(result);
    },
  });
  // The defaults may move on with a sync, and the form stays as it was opened.
  const [usual] = useState(() =>
    options.draft === undefined ? draftAbout(command as Command, options.defaults) : undefined,
  );
  const draft = useDraft(
    form,
    correction ? { ...options.draft, name: correctionDraft(correction.entry) } : options.draft || usual,
  );
  const showRefusal = useEffectEvent(() => {
    const { code, details } = correction?.entry ?? {};
    if (code) form.blame([{ code, details: details ?? {} }]);
  });
  useEffect(() => showRefusal(), []);
  return { ...form, draft };
}

interface RecordFormOptions<Shape extends z.ZodRawShape> {
  record: RecordType;
  commands: PlainCommands<Shape>;
  /** The record to edit. Without one, the form adds. */
  stored?: CommonRow;
  defaults?: FieldValues;
  /** Fields that are the form's own and not the record's, with their first values. */
  unsent?: FieldValues;
  draft?: DraftOptions;
  /** The choices that the next form starts from, given all that this one holds. */
  remembers?: (values: FieldValues) => Choices;
  onSaved: (id: string) => unknown;
}

const differing = (values: FieldValues, from: FieldValues | undefined): FieldValues =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => !isSameValue(value, from?.[name])));

/** Adds or edits a plain record. An edit sends what changed, and the version that the form was opened on. */
export function useRecordForm<Shape extends z.ZodRawShape>({
  record,
  commands,
  stored,
  defaults,
  unsent = {},
  draft,
  remembers,
  onSaved,
}: RecordFormOptions<Shape>): Form {
  const newId = useNewId();
  const [opened] = useState(() => stored && present(record, { ...stored }));
  const id = stored?.id ?? newId;
  function changedIn(values: FieldValues): FieldValues {
    const changed = differing(values, opened);
    for (const name of Object.keys(unsent)) delete changed[name];
    if (opened && changed.custom)
      changed.custom = differing(changed.custom as FieldValues, opened.custom as FieldValues);
    return changed;
  }
  return useCommandForm({
    command: (opened ? commands.update : commands.create) as Command,
    defaults: { ...(opened ? { ...opened, base_version: opened.version } : defaults), ...unsent },
    draft: draft ?? (stored && { name: `${record.name} ${id}` }),
    toData: (values) => ({ ...changedIn(values), id, ...(opened && { merge: true }) }),
    remembers: remembers && ((data) => remembers({ ...opened, ...(data as FieldValues) })),
    onSaved: () => onSaved(id),
  });
}
