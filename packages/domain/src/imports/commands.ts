import { z } from 'zod';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { refuse } from '../engine/refusals.ts';
import { FIELD_ROLES, type Role } from '../engine/roles.ts';
import { producers } from '../farms/producers/records.ts';
import { AUTHOR_ROLES } from '../standards/standards.ts';
import { standings } from '../standings/records.ts';
import { idFromName } from '../values/ids.ts';
import { msg } from '../values/text.ts';
import { IMPORT_KINDS, IMPORT_REASON, type ImportKind } from './kinds.ts';
import {
  differenceSchema,
  importRows,
  imports,
  keptProblemSchema,
  RECORD_OF,
  ROW_EFFECTS,
  type Import,
} from './records.ts';

export const IMPORTER_ROLES = [...new Set([...FIELD_ROLES, ...AUTHOR_ROLES])];
export const MAX_NOTED_ROWS = 500;

const header = classed(input.verbatim(200), 'open');

export const startImport = defineCommand({
  type: 'import.start',
  writes: [imports],
  label: msg('Import'),
  summary: 'Opens the record of an import, before its rows are saved by their own commands.',
  schema: z.strictObject({
    id: input.id,
    kind: z.enum(IMPORT_KINDS),
    file_name: input.name,
    file_bytes: z
      .int()
      .min(0)
      .max(2 ** 30),
    headers: z.array(header).max(1001),
    column_choices: z.record(header, header.nullable()),
    unit_sizes: z.record(header, z.number().positive().max(100)),
  }),
  roles: IMPORTER_ROLES,
  makes: ({ id }) => [id],
  reads: ({ id }, view) => void view.get(imports, id),
  decide: (data, context) => void context.insert(imports, { ...data, actor_id: context.actor.user_id }),
});

const notedRow = z.strictObject({
  line: z
    .int()
    .min(1)
    .max(2 ** 30),
  place: input.name.optional(),
  effect: z.enum(ROW_EFFECTS),
  refusals: z.array(input.code).max(100).optional(),
  record_id: input.id.optional(),
  producer_id: input.id.optional(),
  title: input.name.optional(),
  cells: z
    .array(z.union([z.string(), z.number()]))
    .max(1001)
    .optional(),
  differences: z.array(differenceSchema).max(1000).optional(),
  has_standings: z.boolean().optional().describe('Whether it gave its producer any.'),
});
export type NotedRow = z.input<typeof notedRow>;

/** In the order of their ids, an import's rows are in the order of its file. */
function rowIdsOf(importId: string): (line: number) => string {
  const start = idFromName(importId).slice(0, -12);
  return (line) => start + line.toString(16).padStart(12, '0');
}

/** A standing gets its id from its change, so the importer cannot name those that it has just made. */
function standingsMadeBy(context: Context, { actor_id, created_at }: Import, row: NotedRow): string[] {
  if (!row.has_standings) return [];
  const earlier = context
    .where(importRows, 'producer_id', row.producer_id)
    .flatMap((each) => each.standing_ids);
  return context
    .where(standings, 'producer_id', row.producer_id)
    .filter(
      (entry) =>
        entry.reason === IMPORT_REASON && entry.actor_id === actor_id && entry.created_at >= created_at,
    )
    .map(({ id }) => id)
    .filter((id) => !earlier.includes(id));
}

/**
 * A row of an import as it really turned out. The server may have refused what the importing device had
 * accepted, and such a row then keeps no cells.
 */
function asSaved(view: View, { kind }: Import, row: NotedRow): NotedRow {
  const { line, place, effect, record_id, producer_id } = row;
  const isThere = view.get(RECORD_OF[kind], record_id) && (!producer_id || view.get(producers, producer_id));
  if (effect !== 'refused' && isThere) return row;
  return {
    line,
    place,
    effect: 'refused',
    refusals: effect === 'refused' ? row.refusals : ['could_not_apply'],
  };
}

function onlyProducer(started: Import, rows: readonly NotedRow[]): string | null {
  const named = new Set(
    rows.flatMap(({ record_id, producer_id }) => (record_id ? (producer_id ?? null) : [])),
  );
  if (started.added + started.updated > 0) named.add(started.producer_id);
  return named.size === 1 ? ([...named][0] ?? null) : null;
}

export const noteImportRows = defineCommand({
  type: 'import.note_rows',
  label: msg('Rows of an import'),
  summary: "Adds to an import's record what became of some of its rows.",
  schema: z.strictObject({
    import_id: input.id,
    unchanged: z.int().min(0).max(1_000_000),
    rows: classed(z.array(notedRow).max(MAX_NOTED_ROWS), 'personal'),
  }),
  unlogged: ['rows'],
  roles: IMPORTER_ROLES,
  reads({ import_id, rows }, view) {
    const started = view.get(imports, import_id);
    const idOf = rowIdsOf(import_id);
    for (const row of rows) {
      view.get(importRows, idOf(row.line));
      view.get(producers, row.producer_id);
      if (started) view.get(RECORD_OF[started.kind], row.record_id);
      if (row.has_standings)
        for (const held of [standings, importRows]) view.where(held, 'producer_id', row.producer_id);
    }
  },
  decide({ import_id, unchanged, rows: sent }, context) {
    // This refuses and never waits for its import. The log leaves out its rows, so a waiting change could not
    // be tried again.
    const started = context.get(imports, import_id) ?? refuse('import_not_own');
    if (started.actor_id !== context.actor.user_id) refuse('import_not_own');
    const idOf = rowIdsOf(import_id);
    const rows = sent
      .filter(({ line }) => !context.get(importRows, idOf(line)))
      .map((row) => asSaved(context, started, row));
    const countOf = (wanted: NotedRow['effect']): number =>
      started[wanted] + rows.filter(({ effect }) => effect === wanted).length;
    context.update(imports, import_id, {
      added: countOf('added'),
      updated: countOf('updated'),
      refused: countOf('refused'),
      unchanged: started.unchanged + unchanged,
      producer_id: onlyProducer(started, rows),
    });
    if (context.side === 'device') return;
    for (const row of rows) {
      context.insert(importRows, {
        ...row,
        id: idOf(row.line),
        import_id,
        standing_ids: standingsMadeBy(context, started, row),
        // The device may not have heard of an erasure.
        ...(row.producer_id &&
          !context.get(producers, row.producer_id)?.consent && {
            title: null,
            cells: null,
            differences: null,
          }),
      });
    }
  },
});

/**
 * Sent by the server alone, to note what an undo has done with some rows. The last batch also gives `kept`.
 */
export const noteUndo = defineCommand({
  type: 'import.note_undo',
  label: msg('Import undone'),
  summary: 'Notes which rows of an import were taken back.',
  schema: z.strictObject({
    import_id: input.id,
    actor_id: input.id.nullable(),
    rows: z.array(z.strictObject({ id: input.id, kept_because: keptProblemSchema.optional() })),
    kept: z.int().optional(),
  }),
  unlogged: ['rows'],
  roles: IMPORTER_ROLES,
  reads: ({ import_id, rows }, view) => [
    view.get(imports, import_id),
    rows.map(({ id }) => view.get(importRows, id)),
  ],
  decide({ import_id, actor_id, rows, kept }, context) {
    for (const { id, kept_because = null } of rows)
      context.update(importRows, id, { undo: kept_because ? 'kept' : 'undone', kept_because });
    if (kept !== undefined)
      context.update(imports, import_id, { undone_at: context.now, undone_by: actor_id, kept });
  },
});

/** Undoing voids purchases and takes standings back, which is a manager's work. */
export const undoerRoles = (kind: ImportKind): readonly Role[] =>
  kind === 'checklist' ? AUTHOR_ROLES : ['ims_manager'];
