import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { APPLIED, isOpen } from '@trace/domain/engine/protocol';
import { stepRework } from '@trace/domain/ledger/reworks';
import { idsMadeBy, readIntent } from '@trace/domain/modules';
import { sql } from 'kysely';
import { finishUpgrade } from '../claims/reworker.ts';
import { json, type Database } from '../database/database.ts';
import type { Rights } from '../database/tables.ts';
import { applyBatch, type BatchNeeds, type Committer, type Submission } from '../sync/batch.ts';
import { hoursIn, linesOf, parseLine, type BatchLine, type ChangeLine } from '../sync/change-journal.ts';
import { logHandedIn } from '../sync/hand-ins.ts';
import { SERVER_COMMANDS } from '../sync/server-commands.ts';
import { contentOf } from './sealing.ts';

interface Journals {
  folders: readonly string[];
  /** The file of the secret key, for an off-site copy. */
  key?: string;
  /** Where each organization's feed stood in the backup. */
  heads: ReadonlyMap<string, number>;
}

export interface Replayed {
  changes: number;
  warnings: string[];
}

const GIVEN_UP = new Set<string | undefined>(['withdrawn', 'hand_in_rejected']);

export const headsOf = async (db: Database): Promise<Map<string, number>> =>
  new Map((await db.selectFrom('feeds').selectAll().execute()).map(({ org_id, step }) => [org_id, step]));

/** The lines that the backup may lack, each with a number that is the same on every reading. */
async function* linesIn({ folders, key, heads }: Journals): AsyncGenerator<[number, ChangeLine]> {
  const files = [];
  for (const folder of folders) for (const name of await hoursIn(folder)) files.push({ folder, name });
  let number = 0;
  for (const { folder, name } of files.toSorted((a, b) =>
    a.name.slice(0, 13).localeCompare(b.name.slice(0, 13)),
  )) {
    for (const { bytes } of linesOf(await buffer(await contentOf(join(folder, name), key)))) {
      const line = parseLine(bytes);
      const moves = line?.kind === 'batch' ? Object.entries(line.feeds) : [];
      if (line && !moves.some(([orgId, [from]]) => from < (heads.get(orgId) ?? 0))) yield [number++, line];
    }
  }
}

/**
 * For each organization, the step that its feed was put back to. The store may have been written to since, so
 * this is the step before the first one that the journal has and the store lacks.
 */
export async function partingPoint(
  db: Database,
  journals: Omit<Journals, 'heads'>,
): Promise<Map<string, number>> {
  const moves = new Map<string, [number, number][]>();
  for await (const [, line] of linesIn({ ...journals, heads: new Map() }))
    for (const [orgId, move] of line.kind === 'batch' ? Object.entries(line.feeds) : [])
      if (move[1] > move[0])
        moves
          .set(orgId, moves.get(orgId) ?? [])
          .get(orgId)
          ?.push(move);
  const heads = await headsOf(db);
  for (const [orgId, own] of moves) {
    const { rows } = await sql<{ head: number }>`
      select least(min((move ->> 0)::bigint), ${heads.get(orgId) ?? 0}) as head from jsonb_array_elements(${json(own)}) move
      where not exists (select from feed_steps where org_id = ${orgId} and step = (move ->> 1)::bigint)`.execute(
      db,
    );
    heads.set(orgId, rows[0]?.head ?? 0);
  }
  return heads;
}

/** What later lines say of earlier ones. */
interface Hindsight {
  /**
   * The numbers of the lines whose transaction failed. Such a line is known by the next line for the same
   * feed, which starts at the same step.
   */
  failed: Set<number>;
  /**
   * For each refused change, the number of the last line that has it. If a later line has it again, the
   * earlier refusal was never committed.
   */
  lastLines: Map<string, number>;
  standIns: Map<string, unknown>;
}

async function readAhead(journals: Journals): Promise<Hindsight> {
  const found: Hindsight = { failed: new Set(), lastLines: new Map(), standIns: new Map() };
  const lastMoves = new Map<string, { from: number; number: number }>();
  for await (const [number, line] of linesIn(journals)) {
    if (line.kind === 'stand_ins')
      for (const { id, data } of line.changes) if (data) found.standIns.set(line.org_id + id, data);
    if (line.kind !== 'batch') continue;
    for (const [orgId, [from, to]] of Object.entries(line.feeds)) {
      const last = lastMoves.get(orgId);
      if (last?.from === from) found.failed.add(last.number);
      if (to > from) lastMoves.set(orgId, { from, number });
    }
    for (const { id, refusal } of line.changes)
      if (refusal || found.lastLines.has(line.org_id + id)) found.lastLines.set(line.org_id + id, number);
  }
  return found;
}

function submissionsIn(
  { org_id, actors, changes }: BatchLine,
  number: number,
  hindsight: Hindsight,
): Submission[] {
  return changes.flatMap(({ data: written, actor: place, turn, refusal, ...rest }): Submission | [] => {
    const [arrival, actor] = [{ ...rest, org_id }, actors[place] as Rights];
    if (refusal) {
      const { makes, ...intent } = refusal;
      const isFinal = (hindsight.lastLines.get(org_id + arrival.id) ?? number) === number;
      return isFinal ? { arrival, actor, intent, makes, turn } : [];
    }
    const standIn = hindsight.standIns.get(org_id + arrival.id);
    const change = {
      type: arrival.type,
      schema_version: arrival.schema_version ?? undefined,
      data: standIn ?? written,
    };
    const command = arrival.user_id === null && SERVER_COMMANDS.get(arrival.type);
    const intent = command ? { command, data: change.data } : readIntent(change);
    return {
      arrival,
      actor: standIn ? { ...actor, is_resent: true } : actor,
      intent,
      makes: idsMadeBy(change),
      turn,
    };
  });
}

/**
 * Decides again each change that came after the backup: in the same order, at the same time, with the same rights.
 * The steps get new tokens all the same, so devices notice the restore and check that nothing of theirs is missing.
 */
export async function replayChanges(services: Committer, journals: Journals): Promise<Replayed> {
  const hindsight = await readAhead(journals);
  const [heads, reached] = [new Map(journals.heads), await headsOf(services.db)];
  // The replayed changes are journalled only if this store has no journal yet. It will need them for its next
  // restore.
  const changeJournal =
    (await hoursIn(services.changeJournal.folder)).length > 0 ? undefined : services.changeJournal;
  const [gaps, refused] = [new Set<string>(), new Set<string>()];
  let [changes, isUpgraded] = [0, false];

  for await (const [number, line] of linesIn(journals)) {
    if (line.kind === 'stand_ins' || hindsight.failed.has(number)) continue;
    if (line.kind === 'rows') {
      const table = sql.table(line.table);
      await sql`insert into ${table} select * from jsonb_populate_recordset(null::${table}, ${json(line.rows)})
        on conflict do nothing`.execute(services.db);
      await changeJournal?.add(Date.now(), line);
      continue;
    }
    const needs: BatchNeeds = {
      ...services,
      changeJournal,
      clock: { now: () => line.now },
      onCommit: ({ applied }) => void (changes += applied.length),
    };
    const submissions = submissionsIn(line, number, hindsight);
    if (line.kind === 'hand_in') {
      await logHandedIn(needs, line.org_id, submissions);
      continue;
    }
    for (const [orgId, [from, to]] of Object.entries(line.feeds)) {
      const head = heads.get(orgId) ?? 0;
      if (from > Math.max(head, reached.get(orgId) ?? 0))
        gaps.add(new Date(line.now).toISOString().slice(0, 16));
      heads.set(orgId, Math.max(head, to));
    }
    const [from = 0, to = 0] = line.feeds[line.org_id] ?? [];
    // A backup from before an upgrade first replays the upgrade's own steps from the journal. Any that are
    // missing are taken here, before the first ordinary change.
    if (!isUpgraded && from < to && line.changes[0]?.type !== stepRework.type) {
      await finishUpgrade({ ...needs, clock: { now: () => from } });
      isUpgraded = true;
    }
    // If the store has already gone past this batch, the batch comes out of order. It is then treated like
    // changes that a device sends again.
    if (from < to && to < (reached.get(line.org_id) ?? 0))
      for (const submission of submissions) submission.actor = { ...submission.actor, is_resent: true };
    const { outcomes } = await applyBatch(needs, line.org_id, submissions);
    // The server's own jobs do again whatever is still due.
    const owed = new Set(
      line.changes.filter(({ user_id, refusal }) => user_id && !refusal).map(({ id }) => id),
    );
    for (const { id, status, code } of outcomes)
      if (owed.has(id) && status !== APPLIED && !isOpen(status) && !GIVEN_UP.has(code)) refused.add(id);
  }

  await finishUpgrade(services);

  const warnings = [];
  if (gaps.size > 0)
    warnings.push(
      `The journal lacks changes from before ${[...gaps].at(-1)} UTC. Devices will send their work again, but imports and API calls of that time must be repeated.`,
    );
  if (refused.size > 0)
    warnings.push(`${refused.size} changes in the journal were refused this time. The audit log says why.`);
  return { changes, warnings };
}
