import { formatMark, parseMark, type Mark } from '@trace/domain/engine/cursor';
import { input } from '@trace/domain/engine/input';
import type { AnyRow, RecordType } from '@trace/domain/engine/record-type';
import { refuseValue } from '@trace/domain/engine/refusals';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { OrgTransaction } from '../database/database.ts';
import { isInHistory } from '../sync/pull.ts';

/** The column that says when a record's subject happened or, where it has none, when it was entered. */
export const dateColumnOf = ({ columns, listedBy }: RecordType): string =>
  ['date', listedBy, 'at'].find((name) => ['day', 'instant'].includes(columns[name ?? '']?.kind ?? '')) ??
  'created_at';

export const periodFilters = (
  record: RecordType,
): Record<'from' | 'until', z.ZodOptional<typeof input.day>> => ({
  from: input.day
    .optional()
    .describe(`The first day, by \`${dateColumnOf(record)}\` in the organization's time zone.`),
  until: input.day.optional().describe('The last day.'),
});

export function inPeriod(
  record: RecordType,
  orgId: string,
  from?: string,
  until?: string,
): RawBuilder<unknown>[] {
  const name = dateColumnOf(record);
  const zone = sql`(select time_zone from organizations where org_id = ${orgId})`;
  const start = (day: RawBuilder<unknown>): RawBuilder<unknown> =>
    record.columns[name]?.kind === 'day' ? day : sql`(${day}::timestamp at time zone ${zone})`;
  return [
    ...(from ? [sql`${sql.ref(name)} >= ${start(sql`${from}::date`)}`] : []),
    ...(until ? [sql`${sql.ref(name)} < ${start(sql`(${until}::date + 1)`)}`] : []),
  ];
}

export const changedSince = z
  .string()
  .max(200)
  .optional()
  .describe(
    'Lists what was added, changed or archived since this `cursor`, oldest change first. Start with an empty one.',
  );

const placeSchema = z.tuple([z.string().regex(/^\d{1,15}$/), z.guid()]);
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/**
 * True of the rows written after a cursor. A feed's steps become visible in order, so no row can still appear
 * before it.
 */
export async function afterCursor(
  tx: OrgTransaction,
  orgId: string,
  cursor: string,
): Promise<RawBuilder<unknown>> {
  if (cursor === '') return sql`true`;
  const [head = '', ...place] = cursor.split('~');
  const [mark, [step, id] = []] = [parseMark(head), placeSchema.safeParse(place).data];
  if (!mark || !step) return refuseValue('changed_since', 'cursor');
  // A restored server has another history, so the caller is given everything again.
  return (await isInHistory(tx, orgId, mark)) ? sql`(step, id) > (${step}::bigint, ${id}::uuid)` : sql`true`;
}

/** `last` is the last row of a page that others follow. */
export const cursorAt = (head: Mark, last?: AnyRow): string =>
  [formatMark(head), last?.step ?? head.step, last?.id ?? LAST_ID].join('~');
