import { expand } from '@trace/domain/compact';
import { heldAt } from '@trace/domain/engine/cursor';
import type { Pull } from '@trace/domain/engine/protocol';
import { sum } from '@trace/domain/values/quantity';
import type { Link } from '../link/link.ts';
import { rebase } from '../outbox/rebase.ts';
import { resumeIndexes, suspendIndexes } from '../storage/indexes.ts';
import { letGo } from '../storage/leaving.ts';
import { clearReplica, putPulled } from '../storage/replica.ts';
import { readSettings, writeSettings, type Settings } from '../storage/settings.ts';
import type { LocalDb } from '../storage/tables.ts';
import { adopt, reachedBackTo } from './older.ts';

async function storePage(db: LocalDb, { owner }: Link, page: Pull): Promise<void> {
  if (page.reset) await clearReplica(db);
  await letGo(db, page.gone ?? {});
  const hasBorrowed = await db.selectFrom('borrowed').select('id').limit(1).executeTakeFirst();
  for (const table of page.tables) {
    await putPulled(db, owner.orgId, table);
    if (hasBorrowed) await adopt(db, table);
  }
}

/**
 * Stores the pages that were set aside. It takes one at a time, so that a long pull needs no more memory than
 * a short one.
 */
async function storeSetAside(db: LocalDb, link: Link): Promise<void> {
  for (const { position } of await db.selectFrom('pages').select('position').orderBy('position').execute()) {
    const { page } = await db
      .deleteFrom('pages')
      .where('position', '=', position)
      .returning('page')
      .executeTakeFirstOrThrow();
    await storePage(db, link, expand(JSON.parse(page) as Pull));
  }
}

const cursorOf = ({ cursor }: Pull, lacks: string[]): Partial<Settings> => ({ cursor, lacks: lacks.join() });

/** Kept on disk with its cursor, so that a cut pull resumes after it. */
function setAside(link: Link, page: Pull, lacks: string[]): Promise<void> {
  return link.db.transaction().execute(async (db) => {
    if (page.reset) await db.deleteFrom('pages').execute();
    await db
      .insertInto('pages')
      .values({ page: JSON.stringify(page) })
      .execute();
    await writeSettings(db, cursorOf(page, lacks));
  });
}

function apply(link: Link, page: Pull, lacks: string[]): Promise<unknown> {
  const { cursor, more, reset } = page;
  return link.write(
    (db) =>
      rebase(db, link.owner, async () => {
        if (reset) await db.deleteFrom('pages').execute();
        if (reset && more) await suspendIndexes(db);
        await storeSetAside(db, link);
        await storePage(db, link, expand(page));
        if (!more || !isFilling(cursor)) await resumeIndexes(db);
        await writeSettings(db, { ...cursorOf(page, lacks), seen: cursor });
        if (more) return;
        await db.updateTable('outbox').set({ state: 'settled' }).where('state', '=', 'applied').execute();
        await writeSettings(db, { pushed: undefined });
      }),
    { isPartial: more },
  );
}

const isFilling = (cursor: string | undefined): boolean => !cursor || Boolean(heldAt(cursor)?.isFilling);

/**
 * Brings the replica up to date, or reports that the server has gone back to a backup.
 *
 * A device's very first pull shows each page as it comes. Later pulls set their pages aside and store them
 * all at once. That is because an accepted change is replayed on the replica until its rows have been pulled:
 * if only some of those rows were stored, the change would count twice. The first pull has no such risk,
 * since it ends at a step from before anything that this device could send.
 */
export async function pull(link: Link, onRows: (count: number) => void): Promise<'done' | 'restored'> {
  const { down } = link.network;
  const settings = await readSettings(link.db);
  const from = await reachedBackTo(link);
  let { cursor, seen } = settings;
  let lacks = settings.lacks ? settings.lacks.split(',') : [];
  const unsettled = await link.db
    .selectFrom('outbox')
    .select('id')
    .where('state', '=', 'applied')
    .limit(1)
    .execute();

  function fetchPage(): Promise<Pull> {
    const { bytes } = down;
    const wanted = {
      since: cursor,
      from,
      lacks: lacks.join(),
      follows: settings.pushed,
      sent_at: link.clock.now(),
    };
    const query = new URLSearchParams(
      Object.entries(wanted).filter((entry): entry is [string, string] => Boolean(entry[1])),
    );
    const path = `/sync?compact=true&recent=true&bytes=${bytes}&${query.toString()}`;
    return down.time(
      bytes,
      () => link.api.get<Pull>(path),
      ({ more }) => more,
    );
  }

  for (let next = fetchPage(); ;) {
    const page = await next;
    if (page.reset === 'restored') return 'restored';
    if (!cursor) page.reset = 'roles';
    if (page.cursor === seen && !page.filled && !page.reset && unsettled.length === 0) return 'done';
    const isShown =
      !page.more || (isFilling(seen) && (page.reset ? unsettled.length === 0 : cursor === seen));
    cursor = page.cursor;
    lacks = lacks.filter((path) => !page.filled?.includes(path));
    // The next page travels while this one is written. If it fails, that shows when it is awaited.
    if (page.more) (next = fetchPage()).catch(() => undefined);
    await (isShown ? apply(link, page, lacks) : setAside(link, page, lacks));
    if (isShown) seen = cursor;
    link.network.progress += 1;
    onRows(sum(page.tables, ({ count }) => count));
    if (!page.more) return 'done';
  }
}
