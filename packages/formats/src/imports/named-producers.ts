import type { Producer } from '@trace/domain/farms/producers/records';
import { fold } from '@trace/domain/values/text';
import { distinct, merged, readAll, readAmong, type Read } from '../files/stored.ts';

export const unpadded = (code = ''): string => code.replace(/^0+(?=\d+$)/, '');

const keyOf = (code: string): string => unpadded(fold(code));

/** For a file that refers to producers: the old code of a merged one stands for the record that was kept. */
export async function readProducersMeant(
  read: Read,
  codes: readonly (string | undefined)[],
  columns: readonly string[],
): Promise<Producer[]> {
  const named = await readNamedProducers(read, codes, [...columns, 'merged_into']);
  return named.map((producer) =>
    producer.merged_into ? { ...producer, id: producer.merged_into, deleted_at: null } : producer,
  );
}

/** The producers that these codes could mean: exactly, or but for case, accents and zeros in front. */
export async function readNamedProducers(
  read: Read,
  codes: readonly (string | undefined)[],
  columns?: readonly string[],
): Promise<Producer[]> {
  const exact = await readAmong(read, { table: 'producers', columns }, 'code', codes);
  const found = new Set(exact.map(({ code }) => code));
  const keys = new Set(
    distinct(codes)
      .filter((code) => !found.has(code))
      .map(keyOf),
  );
  if (keys.size === 0) return exact;
  // Neither database folds text as `fold` does, so the other spellings take one pass over the codes.
  const alike = await readAll(read, { table: 'producers', columns: ['code'] }, ({ code }) =>
    keys.has(keyOf(code)),
  );
  const ids = alike.map(({ id }) => id);
  return merged([exact, await readAmong(read, { table: 'producers', columns }, 'id', ids)]);
}
