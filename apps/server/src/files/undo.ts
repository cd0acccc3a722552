import { WorkspaceView } from '@trace/domain/engine/books';
import { refuse, type Problem } from '@trace/domain/engine/refusals';
import { hasAnyRole } from '@trace/domain/engine/roles';
import { decide, prefetch } from '@trace/domain/engine/run';
import { Workspace } from '@trace/domain/engine/workspace';
import { noteUndo, undoerRoles } from '@trace/domain/imports/commands';
import type { Import, ImportRow } from '@trace/domain/imports/records';
import { undoOf, type RowUndo } from '@trace/domain/imports/undo';
import { FOLLOWERS, isIntent, readIntent } from '@trace/domain/modules';
import { pagesOf, readRows, type Read } from '@trace/formats/files/stored';
import { v7 as newId } from 'uuid';
import { readOrg } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { FeedStorage } from '../sync/feed-storage.ts';
import { runAsServer } from '../sync/push.ts';
import { readLatest, type FileNeeds } from './reading.ts';
import { apply, inTurn } from './run-task.ts';

/** Few enough that others get their turn between two pages. */
const PAGE_ROWS = 200;
/** The rest are listed by `/api/import_rows`, once it is done. */
export const MOST_KEPT_LISTED = 1000;

export interface UndoAccount {
  removed: number;
  set_back: number;
  kept: number;
  rows: (Pick<ImportRow, 'line' | 'place' | 'title'> & Problem)[];
}

/**
 * Reads an import's own records with an admin's rights, since an undo needs columns that the caller's roles
 * may not read.
 */
export const booksOf =
  (services: FileNeeds, caller: Caller): Read =>
  async (query) =>
    JSON.parse(
      await readLatest(services, { ...caller, actor: { ...caller.actor, roles: ['admin'] } }, query),
    ) as { id: string }[];

export async function findImport(read: Read, id: string): Promise<Import> {
  const [found] = await readRows(read, { table: 'imports', among: { id: [id] } });
  return found ?? refuse('no_such_record');
}

/** Works out each row's undo and tries it on the records without saving, so that no row is taken back by halves. */
function planUndo(
  { db }: FileNeeds,
  { orgId, actor }: Caller,
  { kind }: Import,
  rows: ImportRow[],
): Promise<RowUndo[]> {
  return readOrg(db, orgId, async (tx) => {
    const workspace = new Workspace(new FeedStorage(tx, orgId), FOLLOWERS);
    const view = new WorkspaceView(workspace, orgId);
    const plan = (): RowUndo[] => rows.map((row) => undoOf(view, kind, row));
    let undos = plan();
    for (; workspace.hasMisses; undos = plan()) await workspace.loadMisses();

    const intents = undos.map(({ changes }) => changes.map(readIntent));
    await prefetch(workspace, intents.flat().filter(isIntent));
    const now = new Date().toISOString();
    for (const [index, own] of intents.entries()) {
      for (const intent of own) {
        const occasion = { changeId: newId(), actor, deviceId: 'import', now, actedAt: now };
        const problem = isIntent(intent) ? (await decide(workspace, occasion, intent)).problem : intent;
        if (!problem) continue;
        undos[index] = { changes: [], kept: problem };
        break;
      }
    }
    return undos;
  });
}

async function carryOut(services: FileNeeds, caller: Caller, undos: RowUndo[]): Promise<void> {
  const sent = undos.flatMap((undo) => undo.changes.map((change) => ({ undo, change })));
  const problems = await apply(
    services,
    caller,
    sent.map(({ change }) => change),
  );
  for (const [index, { undo }] of sent.entries()) undo.kept ??= problems[index];
}

/** Takes back all of an import that no later work rests on. Run again, it tries what it had to keep. */
export function undoImport(
  services: FileNeeds,
  caller: Caller,
  id: string,
  isDry: boolean,
): Promise<UndoAccount> {
  return inTurn(caller, async () => {
    const read = booksOf(services, caller);
    const found = await findImport(read, id);
    if (!hasAnyRole(caller.actor.roles, undoerRoles(found.kind))) refuse('role_not_allowed');
    const signed = { import_id: id, actor_id: caller.actor.user_id };
    const account: UndoAccount = { removed: 0, set_back: 0, kept: 0, rows: [] };
    const next = pagesOf(read, { table: 'import_rows', among: { import_id: [id] } }, PAGE_ROWS);
    for (let page = await next(); page; page = await next()) {
      const rows = page.filter(({ effect, undo }) => effect !== 'refused' && undo !== 'undone');
      if (rows.length === 0) continue;
      const undos = await planUndo(services, caller, found, rows);
      if (!isDry) {
        await carryOut(services, caller, undos);
        const outcomes = rows.map((row, index) => ({ id: row.id, kept_because: undos[index]?.kept }));
        await runAsServer(services, caller.orgId, noteUndo, { ...signed, rows: outcomes });
      }
      for (const [index, { line, place, title, effect }] of rows.entries()) {
        const kept = undos[index]?.kept;
        if (!kept) account[effect === 'added' ? 'removed' : 'set_back'] += 1;
        else if (account.kept++ < MOST_KEPT_LISTED) account.rows.push({ line, place, title, ...kept });
      }
    }
    if (!isDry)
      await runAsServer(services, caller.orgId, noteUndo, { ...signed, rows: [], kept: account.kept });
    return account;
  });
}
