// A device holds this season and the last. What is older it reads from the server, and keeps for a day.
import { heldAt } from '@trace/domain/engine/cursor';
import type { PackedTable } from '@trace/domain/engine/packing';
import type { Pull } from '@trace/domain/engine/protocol';
import { recordNamed } from '@trace/domain/modules';
import { sql } from 'kysely';
import type { Link } from '../link/link.ts';
import { DAY_MS } from '../link/retention.ts';
import { rebase } from '../outbox/rebase.ts';
import { letGo } from '../storage/leaving.ts';
import { listOf, putPulled } from '../storage/replica.ts';
import { readSettings, writeSettings } from '../storage/settings.ts';
import type { LocalDb } from '../storage/tables.ts';

const dayAgo = ({ clock }: Link): string => new Date(Date.parse(clock.now()) - DAY_MS).toISOString();

/** Fetches the older rows about one producer, lot, visit or payment run. A lot may also be named by its code. */
export async function borrow(link: Link, subject: string): Promise<void> {
  const { since } = heldAt((await readSettings(link.db)).seen ?? '') ?? {};
  if (!since) return;
  const query = new URLSearchParams({ subject, since });
  const { tables } = await link.api.get<Pick<Pull, 'tables'>>(`/sync/older?${query.toString()}`);
  if (tables.length === 0) return;
  await link.write((db) =>
    rebase(db, link.owner, async () => {
      for (const table of tables) {
        if (!recordNamed(table.name)) continue;
        // A row that a pull brought is kept up by pulls, and an answer from another moment must not overwrite it.
        await sql`insert or replace into borrowed select ${table.name}, value, ${link.clock.now()}
          from json_each(${table.columns.id}) where value not in (select id from ${sql.table(table.name)})`.execute(
          db,
        );
        await putPulled(db, link.owner.orgId, table, 'ignore');
      }
    }),
  );
}

/** A borrowed row that a pull has brought since is the device's own. */
export async function adopt(db: LocalDb, { name, columns }: PackedTable): Promise<void> {
  await sql`delete from borrowed where record = ${name} and id in ${listOf(columns.id as string[])}`.execute(
    db,
  );
}

export async function returnBorrowed(link: Link): Promise<void> {
  const due = await link.db
    .selectFrom('borrowed')
    .selectAll()
    .where('borrowed_at', '<', dayAgo(link))
    .execute();
  if (due.length === 0) return;
  const gone: Record<string, string[]> = {};
  for (const { record, id } of due) (gone[record] ??= []).push(id);
  await link.write((db) =>
    rebase(db, link.owner, async () => {
      await letGo(db, gone);
      await db.deleteFrom('borrowed').where('borrowed_at', '<', dayAgo(link)).execute();
    }),
  );
}

/** Has the next pulls bring everything from a day on, for a list or a report. */
export async function reachBack(link: Link, day: string): Promise<void> {
  const [earliest] = [day, (await reachedBackTo(link)) ?? day].sort();
  await writeSettings(link.db, { reach_back_to: earliest, reach_back_at: link.clock.now() });
}

export async function reachedBackTo(link: Link): Promise<string | undefined> {
  const { reach_back_to, reach_back_at = '' } = await readSettings(link.db);
  return reach_back_at > dayAgo(link) ? reach_back_to : undefined;
}
