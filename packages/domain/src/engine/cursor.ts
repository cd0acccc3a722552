import { z } from 'zod';

/** A step of an organization's feed. The token tells it from a step of the same number in a restored copy. */
export interface Mark {
  step: number;
  token: string;
}

export const START: Mark = { step: 0, token: '' };

export interface Cursor extends Mark {
  /** A digest of what the caller could read, so that a change of roles is noticed. */
  scope: string;
  /** Within a pull of several pages: where it will end, and the last row sent. */
  page?: { upTo: Mark; table: string; step: number; id: string };
}

const step = z
  .string()
  .regex(/^[0-9a-z]{1,10}$/)
  .transform((text) => parseInt(text, 36));
const word = z.string().regex(/^[\w-]*$/);
const whole = z
  .tuple([step, word, word])
  .transform(([at, token, scope]): Cursor => ({ step: at, token, scope }));
const paged = z
  .tuple([step, word, word, step, word, word, step, z.guid()])
  .transform(([at, token, scope, upTo, upToToken, table, rowStep, id]): Cursor => ({
    step: at,
    token,
    scope,
    page: { upTo: { step: upTo, token: upToToken }, table, step: rowStep, id },
  }));
const either = z.union([whole, paged]);

export const parseCursor = (text: string): Cursor | undefined => either.safeParse(text.split('.')).data;

export function formatCursor({ step: at, token, scope, page }: Cursor): string {
  const rest = page
    ? [page.upTo.step.toString(36), page.upTo.token, page.table, page.step.toString(36), page.id]
    : [];
  return [at.toString(36), token, scope, ...rest].join('.');
}

/**
 * How much a device with this cursor knew. In its first pull, each row that it has is as of the pull's end.
 * An empty or unreadable cursor knew nothing.
 */
export function stepSeenAt(text: string): number {
  const cursor = parseCursor(text);
  return cursor?.step || (cursor?.page?.upTo.step ?? 0);
}
