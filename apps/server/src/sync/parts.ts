import type { Part } from '@trace/domain/engine/part';
import type { Season } from '@trace/domain/base/seasons/records';
import { isSectioned } from '@trace/domain/engine/command';
import { input } from '@trace/domain/engine/input';
import type { RecordType } from '@trace/domain/engine/record-type';
import { refuse } from '@trace/domain/engine/refusals';
import { ages, placementOf } from '@trace/domain/replica/placements';
import { windowStart } from '@trace/domain/replica/window';
import { dayIn } from '@trace/domain/values/calendar';
import { sql, type RawBuilder } from 'kysely';
import { readOrg, unseenOrg, type Database, type OrgTransaction } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';

/** Who asks, as far as it decides which rows they get. */
export type Reader = Pick<Caller, 'orgId' | 'actor' | 'isToken'>;

/**
 * The homes whose rows a caller reads. A token does not get its owner's own home, which holds the owner's
 * cash box.
 */
export const homesOpenTo = ({ orgId, actor, isToken }: Reader, section_ids: readonly string[]): string[] => [
  ...section_ids,
  orgId,
  ...(isToken ? [] : [actor.user_id]),
];

/** Like `readOrg`, but of someone who was given sections it shows only their rows, whatever its queries ask for. */
export function readAs<Result>(
  db: Database,
  reader: Reader,
  work: (tx: OrgTransaction) => Promise<Result>,
): Promise<Result> {
  return readOrg(db, reader.orgId, async (tx) => {
    await enterSections(tx, reader);
    return work(tx);
  });
}

export async function enterSections(tx: OrgTransaction, reader: Reader): Promise<void> {
  if (!isSectioned(reader.actor)) return;
  const homes = homesOpenTo(reader, reader.actor.section_ids ?? []);
  await sql`select set_config('role', 'trace_section', true), set_config('app.homes', ${homes}::uuid[]::text, true)`.execute(
    tx,
  );
}

export const sectionFilter = input.id.optional().describe("Only this section's.");

/** The caller as if they had only this one of their sections, which is how a dashboard or an export is filtered by it. */
export function narrowedTo(caller: Caller, sectionId: string | undefined): Caller {
  if (!sectionId) return caller;
  if (isSectioned(caller.actor) && !caller.actor.section_ids?.includes(sectionId))
    refuse('section_not_allowed');
  return { ...caller, isToken: true, actor: { ...caller.actor, section_ids: [sectionId] } };
}

type Condition = RawBuilder<boolean>;

/** The conditions below are about a row under the name `stored`. */
export function isHomedIn(
  reader: Reader,
  { section_ids }: Part,
  column: 'homes' | 'former_homes' = 'homes',
): Condition {
  if (section_ids.length === 0) return sql.lit(column === 'homes');
  return sql`coalesce(stored.${sql.ref(column)} && ${homesOpenTo(reader, section_ids)}::uuid[], false)`;
}

export function isCurrentIn(record: RecordType, { since }: Part): Condition {
  const withLot = placementOf(record)?.withLot;
  if (!since || !ages(record)) return sql.lit(true);
  if (!withLot) return sql`coalesce(stored.over_on >= ${since}::date, true)`;
  // `offset 0` makes Postgres look the lot up for each row, so that it can still stop at the end of a page.
  return sql`not exists (select from lots
    where (lots.org_id, lots.id) = (stored.org_id, stored.${sql.ref(withLot)}) and lots.over_on < ${since}::date offset 0)`;
}

export function isInPart(reader: Reader, record: RecordType, part: Part): Condition {
  if (!placementOf(record)) return sql.lit(true);
  return sql`(${isHomedIn(reader, part)} and ${isCurrentIn(record, part)})`;
}

/** Where the caller's window starts, if the organization has anything from before then. `from` may only widen it. */
export async function windowOf(
  tx: OrgTransaction,
  orgId: string,
  now: number,
  from?: string,
): Promise<string | undefined> {
  const { rows } = await sql<{ time_zone: string; calendar: Season[] | null; first_day: string | null }>`
    select time_zone, (select json_agg(seasons) from seasons where org_id = ${orgId}) as calendar, least(
      (select min(date) from purchases where org_id = ${unseenOrg(orgId)}),
      (select min(date) from inspections where org_id = ${unseenOrg(orgId)}),
      (select min(made_at) from lots where org_id = ${unseenOrg(orgId)})::date) as first_day
    from organizations where org_id = ${orgId}`.execute(tx);
  const { time_zone, calendar, first_day } = rows[0] ?? refuse('signed_out');
  const usual = windowStart(calendar ?? [], dayIn(time_zone, new Date(now).toISOString()));
  const since = from && from < usual ? from : usual;
  return first_day && first_day < since ? since : undefined;
}
