import type { Part } from '@trace/domain/engine/part';
import type { Cursor } from '@trace/domain/engine/cursor';
import { formatPart } from '@trace/domain/engine/part';
import type { RecordType } from '@trace/domain/engine/record-type';
import { ages, mayLack } from '@trace/domain/replica/placements';
import { sql, type RawBuilder } from 'kysely';
import type { OrgTransaction } from '../database/database.ts';
import { isHomedIn, isInPart, type Reader } from './parts.ts';

/** What a device holds as of its cursor, and what it is to hold. */
export interface Passage {
  reader: Reader;
  from: Cursor;
  to: Part;
}

export const changesPart = ({ from, to }: Passage): boolean => formatPart(from.part) !== formatPart(to);

/** True of the rows that the device may have, and is no longer to hold. */
function hasLeft(passage: Passage, record: RecordType): RawBuilder<boolean> {
  const { reader, from, to } = passage;
  const wasHomed = sql`(${isHomedIn(reader, from.part)}
    or ${isHomedIn(reader, from.part, 'former_homes')} and moved_step > ${from.step})`;
  // An import of past seasons makes rows that are old from the start, and that no device has ever had.
  const existed = sql`created_at <= to_timestamp(${from.step + CLOCK_SLACK_MS}::float8 / 1000)`;
  const wasRewritten = sql`(step > ${from.step} and ${wasHomed} and ${existed})`;
  const wasHeld = changesPart(passage)
    ? sql`(${wasRewritten} or ${isInPart(reader, record, from.part)})`
    : wasRewritten;
  return sql`${wasHeld} and not ${isInPart(reader, record, to)}`;
}

/** A row that another organization's change made has that organization's time, which may be a little ahead. */
const CLOCK_SLACK_MS = 5000;

export interface Departures {
  gone: Record<string, string[]>;
  /** Set when the page is full, and more may follow. */
  stoppedAt?: { table: string; id: string };
}

/**
 * The ids of the rows that a device must delete, in order of table and id. Unlike the rows that it is sent,
 * they are not limited to the pull's last step: the next pull no longer knows the device's former part, and
 * could not tell that it had them.
 */
export async function readDepartures(
  tx: OrgTransaction,
  passage: Passage,
  records: readonly RecordType[],
  after: Departures['stoppedAt'],
  limit: number,
): Promise<Departures> {
  const isWhole = passage.to.section_ids.length === 0;
  const due = records.filter(
    (record) =>
      mayLack(passage.to, record) && (!isWhole || ages(record)) && record.name >= (after?.table ?? ''),
  );
  if (due.length === 0) return { gone: {} };
  const selects = due.map(
    (
      record,
    ) => sql`select ${sql.lit(record.name)} collate "C" as name, id from ${sql.table(record.name)} stored
      where org_id = ${passage.reader.orgId} and ${hasLeft(passage, record)}
        ${record.name === after?.table ? sql`and id > ${after.id}` : sql``}`,
  );
  const { rows } = await sql<{ name: string; id: string }>`
    select * from (${sql.join(selects, sql` union all `)}) departures order by name, id limit ${limit}`.execute(
    tx,
  );

  const gone: Departures['gone'] = {};
  for (const { name, id } of rows) (gone[name] ??= []).push(id);
  const last = rows[limit - 1];
  return { gone, stoppedAt: last && { table: last.name, id: last.id } };
}
