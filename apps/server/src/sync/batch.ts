import { setImmediate } from 'node:timers/promises';
import { boundedTime } from '@trace/domain/engine/clock';
import { isSealed } from '@trace/domain/engine/command';
import { APPLIED, isOpen, type Outcome } from '@trace/domain/engine/protocol';
import { statusOf, type Problem } from '@trace/domain/engine/refusals';
import { decide, prefetch, type Decision, type Intent } from '@trace/domain/engine/run';
import { Workspace } from '@trace/domain/engine/workspace';
import { FOLLOWERS, isIntent } from '@trace/domain/modules';
import type { Logger } from 'pino';
import { sqlStateOf, UNIQUE_VIOLATION, type Database } from '../database/database.ts';
import type { Rights } from '../database/tables.ts';
import { fewAtOnce } from '../http/few-at-once.ts';
import {
  findEntries,
  outcomeOf,
  writeEntries,
  type Arrival,
  type Entry,
  type Verdict,
  type Written,
} from './audit-log.ts';
import { Blockers } from './blockers.ts';
import type { ChangeJournal } from './change-journal.ts';
import type { ServerClock } from './clock.ts';
import { FeedStorage, NeedsLocks } from './feed-storage.ts';
import { lineOf, type Journalled } from './journal-lines.ts';
import { queueWebhooks } from './outbox.ts';
import { Overtakers } from './overtakers.ts';
import { RecentWrites } from './recent-writes.ts';

export interface Sender {
  orgId: string;
  deviceId: string;
  actor: Rights;
}

export interface Submission {
  arrival: Arrival;
  actor: Rights;
  /**
   * The command with its data or, if those could not be read, the problem for which the change is refused.
   */
  intent: Intent | Problem;
  /** The ids that it would create, as far as they can be read. */
  makes: string[];
  /** For a replay: its place in the batch that it first came in. */
  turn?: number;
}

export interface BatchResult {
  outcomes: Outcome[];
  /** When each change first arrived. */
  arrivals: string[];
  announced: Decision['announced'];
  /** The type of each change that this batch applied, and so not of one that was only sent again. */
  applied: string[];
}

/** What a transaction has written. */
export interface Commit {
  orgId: string;
  /** The type of each change that it applied. */
  applied: readonly string[];
  /** The tables that it wrote to, in any organization. */
  tables: readonly string[];
}

/** What one batch needs. A restore gives it the time of the original, and may keep it out of the journal. */
export type BatchNeeds = Omit<Committer, 'clock' | 'changeJournal'> & {
  clock: Pick<ServerClock, 'now'>;
  changeJournal?: ChangeJournal;
};

/** All that it takes to apply changes. */
export interface Committer {
  db: Database;
  log: Logger;
  clock: ServerClock;
  changeJournal: ChangeJournal;
  recentWrites: RecentWrites;
  /** Never awaited, and never a reason to fail: the changes are committed. */
  onCommit(commit: Commit): void;
}

/** Deciding waits for nothing, so a long batch stops this often to let other requests be served. */
const CHANGES_PER_BREATH = 50;

function verdictOf({ arrival, actor, makes }: Submission, { problem, touched }: Decision): Verdict {
  if (!problem) {
    const own = new Set(touched.filter(({ orgId }) => orgId === arrival.org_id).map(({ id }) => id));
    return {
      status: APPLIED,
      code: null,
      details: null,
      makes: null,
      touched: [...own],
      awaits: null,
      actor: null,
    };
  }
  const status = statusOf(problem.code);
  const open = isOpen(status) ? { awaits: problem.details.id ?? null, actor } : { awaits: null, actor: null };
  return { status, ...problem, makes, touched: null, ...open };
}

async function decideAll(
  { log, changeJournal }: BatchNeeds,
  workspace: Workspace,
  storage: FeedStorage,
  submissions: readonly Submission[],
): Promise<BatchResult> {
  const logged = await findEntries(
    storage.tx,
    storage.orgId,
    submissions.map(({ arrival }) => arrival.id),
  );
  const isSettled = (entry: Entry | undefined): entry is Entry =>
    entry !== undefined && !isOpen(entry.status);
  const undecided = submissions.filter(({ arrival }) => !isSettled(logged.get(arrival.id)));
  await prefetch(workspace, undecided.map(({ intent }) => intent).filter(isIntent));
  await storage.enter(storage.orgId);
  const overtakers = await Overtakers.of(storage, undecided);

  const { now } = storage;
  const blockers = new Blockers(storage);
  const written = new Map<string, Written>();
  const journalled: Journalled[] = [];
  const unsealed: Decision['touched'][] = [];
  const result: BatchResult = { outcomes: [], arrivals: [], announced: [], applied: [] };

  for (const [index, submission] of submissions.entries()) {
    if (index % CHANGES_PER_BREATH === CHANGES_PER_BREATH - 1) await setImmediate();
    const { arrival, actor, intent, turn = index } = submission;
    const { id } = arrival;
    const earlier = logged.get(id);
    const statusBefore = earlier?.status;
    result.arrivals.push((earlier ?? arrival).received_at);
    if (earlier && earlier.digest !== arrival.digest) {
      result.outcomes.push(
        outcomeOf({ id, status: statusOf('change_id_reused'), code: 'change_id_reused', details: {} }),
      );
      continue;
    }
    // A change that another user sends again is not decided again. With that user's rights it could be
    // refused for good, or get past a manager.
    if (earlier && earlier.user_id !== arrival.user_id) {
      result.outcomes.push(outcomeOf(earlier));
      continue;
    }
    if (isSettled(earlier)) {
      result.outcomes.push(outcomeOf(earlier));
      continue;
    }

    const occasion = {
      changeId: id,
      actor,
      deviceId: arrival.device_id,
      now,
      actedAt: boundedTime(arrival.acted_at, arrival.seen_step ?? undefined, arrival.received_at),
      turn,
      isReplay: submission.turn !== undefined,
      seenStep: arrival.seen_step ?? undefined,
    };
    const decision: Decision = isIntent(intent)
      ? await (actor.is_resent
          ? overtakers.decide(workspace, occasion, intent, arrival)
          : decide(workspace, occasion, intent))
      : { problem: intent, touched: [], announced: [] };
    if (decision.crash) log.error({ err: decision.crash, type: arrival.type }, 'A command crashed');
    if (decision.problem && (await blockers.holds(arrival, decision.problem))) {
      decision.problem = { code: 'held', details: { id: decision.problem.details.id } };
    }

    const entry = { ...arrival, ...verdictOf(submission, decision) };
    if (!decision.problem) result.applied.push(arrival.type);
    if (isIntent(intent) && !isSealed(intent.command)) unsealed.push(decision.touched);
    blockers.note(entry);
    logged.set(id, entry);
    written.set(id, { entry, intent: isIntent(intent) ? intent : undefined, wasOpen: earlier !== undefined });
    // A change is journalled only when its status changes, since a device asks about a waiting one at every
    // sync.
    if (statusBefore !== entry.status) journalled.push({ entry, actor, intent, turn });
    result.outcomes.push(outcomeOf(entry));
    for (const announcement of decision.announced) result.announced.push(announcement);
  }

  // Written while the feeds are locked and before the commit, so the journal has each commit, in their order.
  const [writes, time] = [workspace.writes(), Date.parse(now)];
  const batch = { kind: 'batch', org_id: storage.orgId, now: time, feeds: storage.movesOf(writes) } as const;
  const noted = journalled.length > 0 ? changeJournal?.add(time, lineOf(batch, journalled)) : undefined;
  try {
    await storage.save(workspace);
    await queueWebhooks(storage, writes, unsealed, now);
    await writeEntries(storage.tx, [...written.values()]);
  } finally {
    await noted;
  }
  return result;
}

/**
 * At most two batches of an organization use a connection: one holds the feed's lock, and the next waits for
 * it. More would only wait too, on connections that the organization's readers need.
 */
const asWriterOf = fewAtOnce(2);

/** One transaction. Which other organizations it must lock shows only while reading, so it may start again. */
async function commit(
  services: BatchNeeds,
  orgId: string,
  submissions: readonly Submission[],
): Promise<BatchResult> {
  const locks = new Set([orgId]);
  for (;;) {
    let workspace = undefined as Workspace | undefined;
    try {
      const result = await asWriterOf(orgId, () =>
        services.db.transaction().execute(async (tx) => {
          const storage = new FeedStorage(tx, orgId, [...locks]);
          workspace = new Workspace(storage, FOLLOWERS);
          await storage.lock(services.clock);
          return decideAll(services, workspace, storage, submissions);
        }),
      );
      const writes = workspace?.writes() ?? [];
      services.recentWrites.note(writes);
      services.onCommit({
        orgId,
        applied: result.applied,
        tables: writes.map(({ record }) => record.name),
      });
      return result;
    } catch (error) {
      if (!(error instanceof NeedsLocks)) throw error;
      for (const reached of workspace?.orgIds ?? []) locks.add(reached);
    }
  }
}

/** Bad data, a broken constraint or a value past a limit: sending it again cannot help. Other errors pass. */
const isCausedByData = (error: unknown): boolean => /^(22|23|54)...$/.test(sqlStateOf(error));

function problemOf(error: unknown): Problem {
  const constraint = sqlStateOf(error) === UNIQUE_VIOLATION && (error as { constraint?: string }).constraint;
  if (constraint === 'lot_id_is_unique') return { code: 'id_taken', details: { field: 'lot_id' } };
  if (constraint === 'org_code_is_unique') return { code: 'org_code_taken', details: { field: 'code' } };
  return { code: 'could_not_apply', details: {} };
}

/** Applies changes in order, exactly once each. One that the database rejects is found by halving, and refused alone. */
export async function applyBatch(
  services: BatchNeeds,
  orgId: string,
  submissions: readonly Submission[],
): Promise<BatchResult> {
  try {
    return await commit(services, orgId, submissions);
  } catch (error) {
    if (!isCausedByData(error)) throw error;
    if (submissions.length > 1) {
      const half = Math.floor(submissions.length / 2);
      const first = await applyBatch(services, orgId, submissions.slice(0, half));
      const second = await applyBatch(services, orgId, submissions.slice(half));
      return {
        outcomes: [...first.outcomes, ...second.outcomes],
        arrivals: [...first.arrivals, ...second.arrivals],
        announced: [...first.announced, ...second.announced],
        applied: [],
      };
    }
    const problem = problemOf(error);
    if (problem.code === 'could_not_apply')
      services.log.error(
        { sqlState: sqlStateOf(error), type: submissions[0]?.arrival.type },
        'The database rejected a change',
      );
    return commit(
      services,
      orgId,
      submissions.map((submission) => ({ ...submission, intent: problem })),
    );
  }
}
