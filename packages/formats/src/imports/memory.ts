import type { ImportKind } from '@trace/domain/imports/kinds';
import type { Import } from '@trace/domain/imports/records';
import { compareKeys } from '@trace/domain/values/order';
import { isFilledIn, plain, type Columns, type Field, type Sheet } from '../sheets/sheet.ts';

/** What an organization's earlier imports of one kind have settled. */
export interface Memory {
  /** A field, or null for none, by the plain form of a header. The latest choice comes last. */
  columns: Map<string, string | null>;
  unit_sizes: Record<string, number>;
}

/**
 * What earlier imports of this kind have settled. The choices of one that was undone are forgotten, since
 * they may be why it was undone.
 */
export function recall(imports: readonly Import[], kind: ImportKind): Memory {
  const memory: Memory = { columns: new Map(), unit_sizes: {} };
  const standing = imports.filter((each) => each.kind === kind && !each.undone_at);
  for (const { column_choices, unit_sizes } of standing.sort((a, b) =>
    compareKeys(a.created_at, b.created_at),
  )) {
    Object.assign(memory.unit_sizes, unit_sizes);
    for (const [header, key] of Object.entries(column_choices)) {
      memory.columns.delete(plain(header));
      memory.columns.set(plain(header), key);
    }
  }
  return memory;
}

export const withRememberedNames = (fields: readonly Field[], { columns }: Memory): Field[] =>
  fields.map((field) => ({
    ...field,
    names: [...[...columns.keys()].filter((header) => columns.get(header) === field.key), field.names].join(),
  }));

const fieldIn = (columns: Columns, column: number): string | undefined =>
  Object.keys(columns).find((key) => columns[key] === column);

export function withRemembered(
  sheet: Sheet,
  fields: readonly Field[],
  byName: Columns,
  memory: Memory,
): { guess: Columns; remembered: string[] } {
  const [guess, headers] = [{ ...byName }, sheet.headers.map(plain)];
  for (const [header, key] of memory.columns) {
    const column = header ? headers.indexOf(header) : -1;
    if (column < 0 || !isFilledIn(sheet, column) || (key && !fields.some((field) => field.key === key)))
      continue;
    delete guess[fieldIn(guess, column) ?? ''];
    if (key) guess[key] = column;
  }
  const remembered = sheet.headers.filter(
    (_, column) =>
      memory.columns.has(headers[column] ?? '') && fieldIn(guess, column) !== fieldIn(byName, column),
  );
  return { guess, remembered };
}

/**
 * The columns for which the user overruled the guess. A column that only lost its field to another is not
 * remembered as one to leave out.
 */
export function choicesMade({ headers }: Sheet, guess: Columns, chosen: Columns): Import['column_choices'] {
  return Object.fromEntries(
    headers.flatMap((header, column) => {
      const [guessed, key] = [fieldIn(guess, column), fieldIn(chosen, column)];
      const gaveWay = !key && chosen[guessed ?? ''] !== undefined;
      return key === guessed || gaveWay || !plain(header) ? [] : [[header, key ?? null]];
    }),
  );
}
