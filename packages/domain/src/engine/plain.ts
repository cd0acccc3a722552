import { z } from 'zod';
import { msg } from '../values/text.ts';
import { defineCommand, type Command, type Context, type View } from './command.ts';
import { checkForConflict } from './edits.ts';
import { input } from './input.ts';
import type { Module } from './organization.ts';
import { present, presentedSchema } from './present.ts';
import type { NewRow, RecordType, Row } from './record-type.ts';
import { refuse } from './refusals.ts';
import type { Role } from './roles.ts';

interface Plain<R extends RecordType, Shape extends z.ZodRawShape> {
  noun: string;
  record: R;
  roles: readonly Role[];
  module?: Module;
  /** The names of its commands on the sync screen. */
  labels: Partial<Record<'create' | 'update' | 'archive', string>>;
  /** What a caller may set: the record's `inputsOf`, with any field that stands for no column. */
  fields: z.ZodObject<Shape>;

  reads?: (fields: Partial<z.output<z.ZodObject<Shape>>> & { id: string }, view: View) => void;
  /** The rules. Gets all fields, on an update with the stored ones filled in, and returns the row to keep. */
  settle: (
    fields: z.output<z.ZodObject<Shape>> & { id: string },
    context: Context,
    stored?: Row<R>,
  ) => NewRow<R>;
  /** Refuses when the record must stay. */
  beforeArchive?: (stored: Row<R>, context: Context) => void;
  /** Refuses when the record cannot come back. It may give the columns that only an archived one has, emptied. */
  beforeRestore?: (stored: Row<R>, context: Context) => Partial<Row<R>> | void;
}

type Takes<Data> = Command<z.ZodType<Data, Data>>;
type Inputs<Shape extends z.ZodRawShape> = z.input<z.ZodObject<Shape>>;

export interface PlainCommands<Shape extends z.ZodRawShape> {
  create: Takes<Inputs<Shape> & { id: string }>;
  update: Takes<Partial<Inputs<Shape>> & { id: string; base_version: number; merge?: boolean }>;
  archive: Takes<{ id: string }>;
  restore: Takes<{ id: string }>;
}

/** `<noun>.create`, `.update`, `.archive` and `.restore` for a record that people simply edit. */
export function plainCommands<R extends RecordType, Shape extends z.ZodRawShape>(
  plain: Plain<R, Shape>,
): PlainCommands<Shape> {
  type Given = z.output<z.ZodObject<Shape>> & { id: string };
  const { noun, record, roles, module, labels } = plain;

  // A record read from the API can be sent back as it is: what the server fills in is ignored.
  const filledIn = Object.keys(presentedSchema(record).shape).filter(
    (name) => name !== 'id' && !(name in plain.fields.shape),
  );
  const ignored = z
    .unknown()
    .optional()
    .overwrite(() => undefined)
    .meta({ readOnly: true });
  const base = { ...Object.fromEntries(filledIn.map((name) => [name, ignored])), id: input.id };

  const reads = (data: unknown, view: View): void => {
    view.get(record, (data as Given).id);
    plain.reads?.(data as Given, view);
  };

  const create = defineCommand({
    type: `${noun}.create`,
    summary: `Adds a ${noun}.`,
    schema: z.strictObject({ ...base, ...plain.fields.shape }) as z.ZodType as z.ZodType<Given>,
    roles,
    module,
    label: labels.create,
    writes: [record],
    makes: ({ id }) => [id],
    reads,
    decide(data, context) {
      if (context.get(record, data.id)) refuse('id_taken', { field: 'id' });
      context.insert(record, { ...plain.settle(data, context), id: data.id });
    },
  });

  const update = defineCommand({
    type: `${noun}.update`,
    summary: `Changes the given fields of a ${noun}.`,
    schema: z.strictObject({
      ...base,
      ...plain.fields.partial().shape,
      base_version: z.int().min(0),
      merge: z
        .boolean()
        .optional()
        .describe('Applies despite later edits by others, unless they set one of these fields otherwise.'),
    }) as z.ZodType as z.ZodType<{
      id: string;
      base_version: number;
      merge?: boolean;
    }>,
    roles,
    module,
    label: labels.update,
    writes: [record],
    reads,
    decide({ base_version, merge, ...changed }, context) {
      const stored = context.need(record, changed.id, 'id');
      const current = present(record, stored);
      checkForConflict(context, record, stored, { base_version, merge, given: changed, current });
      if (stored.deleted_at) refuse('archived');
      const fields: Record<string, unknown> = { ...changed };
      for (const name of Object.keys(plain.fields.shape))
        if (fields[name] === undefined) fields[name] = current[name];
      const settled: Record<string, unknown> = plain.settle(fields as Given, context, stored);
      const patch = Object.fromEntries(Object.keys(record.columns).map((name) => [name, settled[name]]));
      context.update<RecordType>(record, stored.id, patch);
    },
  });

  const archive = defineCommand({
    type: `${noun}.archive`,
    summary: `Archives a ${noun}. It stays readable.`,
    label: labels.archive,
    schema: z.strictObject({ id: input.id }),
    roles,
    module,
    reads: ({ id }, view) => void view.get(record, id),
    decide({ id }, context) {
      const stored = context.need(record, id, 'id');
      if (stored.deleted_at) return;
      plain.beforeArchive?.(stored, context);
      context.update<RecordType>(record, id, { deleted_at: context.now });
    },
  });

  const restore = defineCommand({
    type: `${noun}.restore`,
    summary: `Brings an archived ${noun} back, if it still fits among the others.`,
    label: msg('Archived record restored'),
    schema: z.strictObject({ id: input.id }),
    roles,
    module,
    reads: ({ id }, view) => void view.get(record, id),
    decide({ id }, context) {
      const stored = context.need(record, id, 'id');
      if (!stored.deleted_at) return;
      const emptied = plain.beforeRestore?.(stored, context) ?? {};
      // Another record may have taken its name or its place meanwhile.
      plain.settle(present(record, stored) as Given, context, stored);
      context.update<RecordType>(record, id, { ...emptied, deleted_at: null });
    },
  });

  return { create, update, archive, restore } as unknown as PlainCommands<Shape>;
}
