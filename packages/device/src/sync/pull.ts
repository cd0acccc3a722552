import { expand } from '@trace/domain/compact';
import type { Pull } from '@trace/domain/engine/protocol';
import type { Link } from '../link/link.ts';
import { rebase } from '../outbox/rebase.ts';
import { resumeIndexes, suspendIndexes } from '../storage/indexes.ts';
import { clearReplica, putPulled } from '../storage/replica.ts';
import { readSettings, writeSettings } from '../storage/settings.ts';

async function applyPages(link: Link, pages: Pull[], isFresh: boolean): Promise<void> {
  const { cursor, more } = pages.at(-1) as Pull;
  await link.write(
    (db) =>
      rebase(db, link.owner, async () => {
        if (isFresh) await clearReplica(db);
        if (isFresh && more) await suspendIndexes(db);
        for (const page of pages)
          for (const table of page.tables) await putPulled(db, link.owner.orgId, table);
        if (!more) await resumeIndexes(db);
        await writeSettings(db, { cursor, seen: cursor });
        if (!more)
          await db.updateTable('outbox').set({ state: 'settled' }).where('state', '=', 'applied').execute();
      }),
    { isPartial: more },
  );
}

/** Brings the replica up to date, or reports that the server has gone back to a backup. */
export async function pull(link: Link, onRows: (count: number) => void): Promise<'done' | 'restored'> {
  let { cursor } = await readSettings(link.db);
  const fetchPage = (): Promise<Pull> =>
    link.api
      .get<Pull>(`/sync?compact=true&sent_at=${link.clock.now()}${cursor ? `&since=${cursor}` : ''}`)
      .then(expand);
  // An accepted change is replayed until its rows have come. Over half of them it would count twice, so
  // then the pages are applied together. Otherwise each is kept as it comes, and a cut pull resumes.
  const mustBeWhole = Boolean(
    await link.db
      .selectFrom('outbox')
      .select('id')
      .where('state', '=', 'applied')
      .limit(1)
      .executeTakeFirst(),
  );
  let isFresh = !cursor;
  let pages: Pull[] = [];

  for (let next = fetchPage(); ;) {
    const page = await next;
    if (page.reset === 'restored') return 'restored';
    if (page.reset) [isFresh, pages] = [true, []];
    if (page.cursor === cursor && !mustBeWhole) return 'done';

    cursor = page.cursor;
    // The next page travels while this one is written. If it fails, that shows when it is awaited.
    if (page.more) (next = fetchPage()).catch(() => undefined);
    pages.push(page);
    if (!page.more || !mustBeWhole) {
      await applyPages(link, pages, isFresh);
      [isFresh, pages] = [false, []];
    }
    onRows(page.tables.reduce((count, table) => count + table.count, 0));
    if (!page.more) return 'done';
  }
}
