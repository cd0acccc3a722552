import { fold } from '@trace/domain/values/text';
import { grouped, isLive } from '../files/stored.ts';
import type { RowReader } from '../sheets/row-reader.ts';

/** The same for names that differ in case, accents or the kind and number of spaces. */
export const nameKey = (name = ''): string => fold(name).replace(/\s+/g, ' ');

/** Finds a record by its exact name, or else the only one that is alike. */
export function finder<Row>(
  rows: readonly Row[],
  nameOf: (row: Row) => string,
): (name: string | undefined) => Row | undefined {
  const groups = grouped(rows, (row) => nameKey(nameOf(row)));
  return (name) => {
    const alike = (name && groups.get(nameKey(name))) || [];
    return alike.length === 1 ? alike[0] : alike.find((row) => nameOf(row) === name);
  };
}

/** The id of the live record that a row names, or else the chosen one, or else the only one. */
export function namedIn(
  read: RowReader,
  key: string,
  all: readonly { id: string; name: string; deleted_at: string | null }[],
  chosenId?: string,
): () => string | undefined {
  const live = all.filter(isLive);
  const find = finder(live, ({ name }) => name);
  return () => {
    const name = read.text(key);
    if (name) return find(name)?.id ?? read.blame(key, 'cell_names_nothing');
    return chosenId ?? (live.length === 1 ? live[0]?.id : read.blame(key, 'field_required'));
  };
}

const partsOf = (name: string): string[] => fold(name).match(/[\p{L}\p{N}]+/gu) ?? [];
const START = 3;

/** Whether two names have a part that starts alike, as they still do once one is respelt, shortened or reordered. */
export const hasANameInCommon = (one: string, other: string): boolean =>
  partsOf(one).some((part) => partsOf(other).some((each) => each.slice(0, START) === part.slice(0, START)));
