import { isSameValue } from '../values/equality.ts';
import type { Context, Occasion } from './command.ts';
import type { AnyRow, CommonRow, Edit, Edits, Provenance, RecordType } from './record-type.ts';
import { refuse } from './refusals.ts';

type Values = Record<string, unknown>;

/** The key under which archiving and restoring are noted. */
const ARCHIVED = 'deleted_at';

/** The fields that people set, by their paths in the API. Each custom field counts as one of its own. */
export function settableIn(record: RecordType, values: Values): Map<string, unknown> {
  return new Map(
    Object.entries(record.columns).flatMap(
      ([name, { input, apiName = name, isKeyed }]): [string, unknown][] => {
        const value = name in values ? values[name] : values[apiName];
        if (!input || value === undefined) return [];
        if (!isKeyed) return [[apiName, value]];
        return Object.entries(value ?? {}).map(([key, each]) => [`${apiName}.${key}`, each]);
      },
    ),
  );
}

const editable = new WeakMap<RecordType, boolean>();

/** Whether people set any of its columns. Every update asks, so the answer is kept. */
export function isEditable(record: RecordType): boolean {
  if (!editable.has(record))
    editable.set(
      record,
      Object.values(record.columns).some(({ input }) => input),
    );
  return editable.get(record) === true;
}

/** A row's edits, with those of one more write. */
export function editsAfter(record: RecordType, stored: AnyRow, row: AnyRow, occasion: Occasion): Edits {
  const [was, is] = [settableIn(record, stored), settableIn(record, row)];
  const changed = [...new Set([...was.keys(), ...is.keys()])].filter(
    (path) => !isSameValue(was.get(path), is.get(path)),
  );
  if (stored.deleted_at !== row.deleted_at) changed.push(ARCHIVED);
  const { now: at, deviceId: device, actor } = occasion;
  const edit: Edit = { version: row.version, at, device, user: actor.user_id };
  const { since, fields } = editsOf(stored);
  return { since, fields: { ...fields, ...Object.fromEntries(changed.map((path) => [path, edit])) } };
}

export const editsOf = ({ edits, version }: CommonRow & Provenance): Edits =>
  edits ?? { since: version, fields: {} };

/** The edit of a field that the acting device had not heard of, if there is one. */
export function unheardEdit(context: Context, row: CommonRow & Provenance, path: string): Edit | undefined {
  const edit = editsOf(row).fields[path];
  const isUnheard =
    edit && edit.device !== context.deviceId && Date.parse(edit.at) > (context.seenStep ?? Infinity);
  return isUnheard ? edit : undefined;
}

/** Details are flat, so the fields that clash and those who set them go as two lists in the same order. */
export const clashDetails = (
  clashes: readonly { path: string; user?: string | null }[],
): { clashes: string; by: string } => ({
  clashes: clashes.map(({ path }) => path).join(','),
  by: clashes.map(({ user }) => user ?? '').join(','),
});

/**
 * Refuses an edit that started before someone else's or, with `merge`, only one that sets the same field to
 * another value. A device's own run of edits never conflicts, and nor does a verdict such as a status.
 */
export function checkForConflict(
  context: Context,
  record: RecordType,
  stored: CommonRow & Provenance,
  edit: { base_version: number; merge?: boolean; given: Values; current: Values },
): void {
  // A device cannot tell who made a version, and must go on showing the edit until the server has answered.
  if (context.side === 'device') return;
  const { base_version, merge } = edit;
  const oldestOwn = stored.editor === context.deviceId ? (stored.editor_base ?? 0) : stored.version;
  if (base_version >= oldestOwn) return;

  const { since, fields } = editsOf(stored);
  const theirs = new Map(
    Object.entries(fields).filter(
      ([, { version, device }]) => version > base_version && device !== context.deviceId,
    ),
  );
  // Edits from before the version `since` were not noted by field, so any field may have been edited.
  const isUnknown = base_version < since;
  const current = settableIn(record, edit.current);
  const clashes = [...settableIn(record, edit.given)]
    .filter(([path]) => isUnknown || theirs.has(path))
    .filter(([path, value]) => !isSameValue(value, current.get(path) ?? null))
    .map(([path]) => ({ path, user: theirs.get(path)?.user }));
  const isStale = isUnknown || theirs.size > 0;
  if (merge ? clashes.length > 0 || (isStale && stored.deleted_at) : isStale)
    refuse('conflict', {
      record: record.name,
      id: stored.id,
      version: stored.version,
      ...clashDetails(clashes),
    });
}
