import { z } from 'zod';
import { formatPart, partSchema, WHOLE, type Held, type Part } from './part.ts';

/** A step of an organization's feed. The token tells it from a step of the same number in a restored copy. */
export interface Mark {
  step: number;
  token: string;
}

export const START: Mark = { step: 0, token: '' };

/** Within a pull of several pages: where it will end, and the last row sent. */
export interface Page {
  upTo: Mark;
  /**
   * A digest of the part and the columns that the pull is bringing. If they change meanwhile, the pull starts
   * afresh.
   */
  aim: string;
  table: string;
  step: number;
  id: string;
}

export interface Cursor extends Mark {
  /** A digest of the caller's roles, so that a change of them is noticed. */
  scope: string;
  /** What the caller holds as of this step. */
  part: Part;
  page?: Page;
}

const step = z
  .string()
  .regex(/^[0-9a-z]{1,10}$/)
  .transform((text) => parseInt(text, 36));
const word = z.string().regex(/^[\w-]*$/);

const markSchema = z.tuple([step, word]).transform(([at, token]): Mark => ({ step: at, token }));

// The cursors of format 1 name neither a part nor an aim. They are still in devices' queues.
const scopeSchema = z.tuple([word, partSchema.default(WHOLE)]);
const pageSchema = z
  .tuple([step, word, word, step, z.guid(), word.default('')])
  .transform(([upTo, token, table, at, id, aim]): Page => ({
    upTo: { step: upTo, token },
    table,
    step: at,
    id,
    aim,
  }));

export const parseMark = (text: string): Mark | undefined => markSchema.safeParse(text.split('.')).data;

export const formatMark = ({ step: at, token }: Mark): string => `${at.toString(36)}.${token}`;

export function parseCursor(text: string): Cursor | undefined {
  const [at, token, scoped = '', ...paged] = text.split('.');
  const mark = markSchema.safeParse([at, token]).data;
  const [scope, part] = scopeSchema.safeParse(scoped.split('~')).data ?? [];
  const page = paged.length > 0 ? pageSchema.safeParse(paged).data : undefined;
  if (!mark || scope === undefined || !part || (paged.length > 0 && !page)) return undefined;
  return { ...mark, scope, part, page };
}

export function formatCursor({ scope, part, page, ...mark }: Cursor): string {
  const rest = page ? [formatMark(page.upTo), page.table, page.step.toString(36), page.id, page.aim] : [];
  return [formatMark(mark), `${scope}~${formatPart(part)}`, ...rest].join('.');
}

/** Room for the longest part. */
export const cursorInput = z.string().max(2500);

let lastRead: { text: string; cursor: Cursor | undefined } | undefined;

/** The changes of a push mostly share one cursor, and each is asked about it several times. */
function readSeen(text: string): Cursor | undefined {
  if (lastRead?.text !== text) lastRead = { text, cursor: parseCursor(text) };
  return lastRead.cursor;
}

/**
 * The last step that a device with this cursor knew of. During its first pull that is the pull's end, since
 * each row that it has is as of then. An empty or unreadable cursor gives 0.
 */
export function stepSeenAt(text: string): number {
  const cursor = readSeen(text);
  return cursor?.step || (cursor?.page?.upTo.step ?? 0);
}

/** What a device with this cursor held, unless that was everything. */
export function heldAt(text: string): Held | undefined {
  const cursor = readSeen(text);
  if (cursor?.page && cursor.step === START.step) return { ...cursor.part, isFilling: true };
  return cursor?.part.since || cursor?.part.section_ids.length ? cursor.part : undefined;
}
