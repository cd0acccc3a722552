import { loadRows } from '@trace/device/storage/replica';
import type { Entry, LocalDb } from '@trace/device/storage/tables';
import type { Command } from '@trace/domain/engine/command';
import { present } from '@trace/domain/engine/present';
import { isSameValue } from '@trace/domain/values/equality';
import type { CommandField } from './command-fields';

type Values = Entry['data'];

/** What the form opens on. An edit names only what it changes, so its other fields show what the record has. */
export async function readOpening(
  db: LocalDb,
  { type, writes: [record] = [] }: Command,
  data: Values,
): Promise<Values> {
  const id = data.id ?? data.purchase_id;
  if (!record || typeof id !== 'string' || !/\.(update|correct)$/.test(type)) return data;
  const [row] = await loadRows(db, record, 'id', [id]);
  const stored = row ? present(record, row) : {};
  return { ...stored, ...data, custom: { ...(stored.custom as Values), ...(data.custom as Values) } };
}

const isBlank = (value: unknown): boolean =>
  value === null || value === undefined || (typeof value === 'object' && Object.values(value).every(isBlank));

const changedIn = (values: Values, opened: Values): Values =>
  Object.fromEntries(
    Object.entries(values).filter(([key, value]) =>
      isBlank(value) ? !isBlank(opened[key]) : !isSameValue(value, opened[key]),
    ),
  );

/** What to lay over a refused change. Fields that were not touched stay as they were sent, or unsent. */
export function fixesOf(
  fields: readonly CommandField[],
  values: Values,
  opened: Values,
  sent: Values,
): Values {
  const changed = changedIn(values, opened);
  return Object.fromEntries(
    fields
      .filter(({ key }) => key in changed)
      .map(({ key, control, isList, isNullable }) => {
        const value = changed[key];
        if (control === 'custom')
          return [
            key,
            {
              ...(sent[key] as Values),
              ...changedIn((value ?? {}) as Values, (opened[key] ?? {}) as Values),
            },
          ];
        return [key, isBlank(value) && !(isList && value) ? (isNullable ? null : undefined) : value];
      }),
  );
}
