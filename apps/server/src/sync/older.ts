import { input } from '@trace/domain/engine/input';
import type { PackedTable } from '@trace/domain/engine/packing';
import { refuse } from '@trace/domain/engine/refusals';
import { ages } from '@trace/domain/replica/placements';
import { sql } from 'kysely';
import { readOrg, type Database } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { isCurrentIn, isHomedIn } from './parts.ts';
import { packRows, readableBy } from './stages.ts';

/** The columns by which a row is about a producer, a lot, a visit, a round, a payment run or a premium. */
const SUBJECTS = ['producer_id', 'lot_id', 'inspection_id', 'round_id', 'run_id', 'premium_id'];

/** Several times a lifetime of one producer's deliveries. */
const MOST_ROWS = 20_000;

/**
 * The rows from before a device's window that are about one record, for a screen to read online. The record is
 * named by its id or, for a lot, by its code or its purchase's receipt number.
 */
export function readOlder(
  db: Database,
  caller: Caller,
  subject: string,
  since: string,
): Promise<PackedTable[]> {
  const { orgId, actor } = caller;
  const id = input.id.safeParse(subject).data;
  const part = { section_ids: actor.section_ids ?? [], since };
  return readOrg(db, orgId, async (tx) => {
    const theirLots = await tx
      .selectFrom('lots')
      .select('id')
      .where('org_id', '=', orgId)
      .where(id ? 'producer_id' : 'code', '=', id ?? subject.toUpperCase())
      .execute();
    const receipts = await tx
      .selectFrom('purchases')
      .select('lot_id as id')
      .where('org_id', '=', orgId)
      .where('receipt_no', '=', subject.toUpperCase())
      .execute();
    const ids = [...[...theirLots, ...receipts].map((lot) => lot.id), ...(id ? [id] : [])];

    const tables: PackedTable[] = [];
    for (const source of readableBy(actor.roles).filter(({ record }) => ages(record))) {
      const { record } = source;
      const isAbout = ['id', ...SUBJECTS.filter((name) => record.indexes?.includes(name))].map(
        (name) => sql`${sql.ref(name)} = any(${ids}::uuid[])`,
      );
      const found = await packRows(
        tx,
        source,
        sql`${sql.table(record.name)} stored where org_id = ${orgId}
        and (${sql.join(isAbout, sql` or `)}) and ${isHomedIn(caller, part)} and not ${isCurrentIn(record, part)}
        limit ${MOST_ROWS + 1}`,
      );
      if (found && found.table.count > MOST_ROWS) refuse('too_large');
      if (found) tables.push(found.table);
    }
    return tables;
  });
}
