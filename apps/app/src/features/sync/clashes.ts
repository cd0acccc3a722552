import type { Device } from '@trace/device/device';
import { loadRows } from '@trace/device/storage/replica';
import type { Entry, LocalDb } from '@trace/device/storage/tables';
import type { CustomHost } from '@trace/domain/base/custom-fields/records';
import { settableIn } from '@trace/domain/engine/edits';
import { present } from '@trace/domain/engine/present';
import { recordNamed } from '@trace/domain/modules';
import { isSameValue } from '@trace/domain/values/equality';
import { get, set } from 'react-hook-form';
import { dotted, formatMonth } from '~/i18n/format';
import { readNames, type Names } from './entry-names';
import { fieldLabel } from './field-value';

/** One field that the user and someone else set to different values. */
export interface Clash {
  /** Its place in the change's data. */
  path: string;
  label: string;
  mine: unknown;
  theirs: unknown;
  /** The name of whoever set theirs, if it is known. */
  by?: string;
}

export interface Conflict {
  clashes: Clash[];
  isArchived: boolean;
  names: Names;
}

const listIn = (detail: unknown): string[] => (typeof detail === 'string' && detail ? detail.split(',') : []);

function planClashes({ type, data, details }: Entry): Omit<Clash, 'by'>[] {
  const amounts = listIn(details?.theirs);
  return listIn(details?.clashes).map((path, index) => {
    const [, cell, side = ''] = path.split('.');
    const label = dotted(formatMonth(get(data, `cells.${cell}.month`) as string), fieldLabel(type, side));
    return { path, label, mine: get(data, path) as unknown, theirs: Number(amounts[index]) };
  });
}

/** Gives nothing if the record is not on this device. */
export async function readConflict(db: LocalDb, entry: Entry): Promise<Conflict | undefined> {
  const { type, data, details } = entry;
  const paths = listIn(details?.clashes);
  const editors = listIn(details?.by);
  const record = recordNamed(String(details?.record));
  const [row] = record ? await loadRows(db, record, 'id', [String(details?.id)]) : [];
  if (!record || !row) return undefined;
  const names = await readNames(db, [row, data, editors]);
  const fields = await db
    .selectFrom('custom_fields')
    .selectAll()
    .where('applies_to', '=', record.name as CustomHost)
    .execute();
  const theirs = present(record, row);

  const labelOf = (path: string): string =>
    fields.find(({ key }) => path === `custom.${key}`)?.label ?? fieldLabel(type, path);
  // A conflict that an earlier version stored lists no fields, so any that differs may clash.
  const differing = [...settableIn(record, data)]
    .filter(([path]) => details?.clashes === undefined || paths.includes(path))
    .map(([path, mine]) => ({
      path,
      label: labelOf(path),
      mine,
      theirs: (get(theirs, path) as unknown) ?? null,
    }))
    .filter((clash) => !isSameValue(clash.mine, clash.theirs));
  const clashes = (details?.theirs === undefined ? differing : planClashes(entry)).map((clash) => ({
    ...clash,
    by: names[editors[paths.indexOf(clash.path)] ?? ''],
  }));
  return { clashes, isArchived: Boolean(row.deleted_at), names };
}

/** Sends the change again without the fields for which the user chose the other version. The rest of it is kept. */
export function settleConflict(device: Device, entry: Entry, yielded: readonly string[]): Promise<void> {
  const data = JSON.parse(JSON.stringify(entry.data)) as Entry['data'];
  for (const path of yielded) set(data, path, undefined);
  if (data.custom) data.custom = JSON.parse(JSON.stringify(data.custom));
  // The change is based on the version that the server reported with the conflict, so a still later edit
  // conflicts again and is not overwritten.
  const base = 'base_version' in data && {
    id: entry.details?.id,
    base_version: entry.details?.version,
    merge: true,
  };
  return device.correct(entry.id, { ...data, ...base });
}
