import { z } from 'zod';
import { column, confidential, open, optional, personal, withDefault } from '../engine/column.ts';
import { defineRecord, type RecordType, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { plots } from '../farms/plots/records.ts';
import { producers } from '../farms/producers/records.ts';
import { purchases } from '../ledger/records.ts';
import { requirements } from '../standards/records.ts';
import { IMPORT_KINDS, type ImportKind } from './kinds.ts';

/** What each kind of import makes. */
export const RECORD_OF: Record<ImportKind, RecordType> = {
  producers,
  plots,
  purchases,
  checklist: requirements,
};

const count = open(withDefault(column.integer, 0));

/** One file that was brought in. */
export const imports = defineRecord({
  name: 'imports',
  columns: {
    kind: open(column.oneOf(IMPORT_KINDS)),
    file_name: personal(column.text),
    file_bytes: open(column.integer),
    /** Of the columns that were read. Its rows keep a cell for each. */
    headers: open(column.json(z.array(z.string()))),
    /** For each header that was guessed wrong, its field, or null to leave it out. Later files are read likewise. */
    column_choices: open(column.json(z.record(z.string(), z.string().nullable()))),
    /** The hectares in each local unit of area that the file used, by the unit's name. */
    unit_sizes: open(column.json(z.record(z.string(), z.number()))),
    /** Set while all its rows are about one producer, since such a file often bears their name. */
    producer_id: open(optional(column.id)),
    added: count,
    updated: count,
    unchanged: count,
    refused: count,
    actor_id: open(optional(column.id)),
    undone_at: open(optional(column.instant)),
    undone_by: open(optional(column.id)),
    /** How many of its rows the last undo had to leave. */
    kept: count,
  },
  readers: [...FIELD_ROLES, 'standard_setter'],
  indexes: ['producer_id'],
});
export type Import = Row<typeof imports>;

export const ROW_EFFECTS = ['added', 'updated', 'refused'] as const;

/** A field of the API, or `custom.<key>`, before and after a row. */
export const differenceSchema = z.strictObject({
  field: z.string().max(200),
  was: z.unknown(),
  becomes: z.unknown(),
});
export type Difference = z.output<typeof differenceSchema>;

export const keptProblemSchema = z.strictObject({
  code: z.string().max(60),
  details: z.record(z.string(), z.union([z.string(), z.number()]).optional()),
});

/**
 * The file itself, row by row, so that an erasure can take one person out of it. A refused row keeps no cells: it may
 * be of someone who gave no consent. A row that changed nothing is only counted.
 */
export const importRows = defineRecord({
  name: 'import_rows',
  columns: {
    import_id: open(column.id),
    line: open(column.integer),
    /** Its sheet and row, where `line` only counts the rows. */
    place: open(optional(column.text)),
    effect: open(column.oneOf(ROW_EFFECTS)),
    /** The codes of what was refused, of the row or of a part of it. */
    refusals: open(withDefault(column.json(z.array(z.string())), [])),
    /** The producer, plot, purchase or requirement that it added or changed. */
    record_id: open(optional(column.id)),
    producer_id: open(optional(column.id)),
    title: personal(optional(column.text)),
    cells: confidential(optional(column.json(z.array(z.union([z.string(), z.number()]))))),
    differences: confidential(optional(column.json(z.array(differenceSchema)))),
    standing_ids: open(withDefault(column.json(z.array(z.guid())), [])),
    undo: open(optional(column.oneOf(['undone', 'kept']))),
    kept_because: personal(optional(column.json(keptProblemSchema))),
  },
  readers: ['ims_manager'],
  staysOnServer: true,
  indexes: ['import_id', 'producer_id', 'record_id', 'effect', 'undo'],
});
export type ImportRow = Row<typeof importRows>;
