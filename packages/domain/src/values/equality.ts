import { stringify } from 'safe-stable-stringify';

/** Compares JSON values. The order of an object's keys does not count, since Postgres does not keep it. */
export const isSameValue = (first: unknown, second: unknown): boolean =>
  first === second || stringify(first) === stringify(second);
