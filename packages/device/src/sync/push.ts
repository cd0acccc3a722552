import {
  APPLIED,
  CONFLICT,
  HELD,
  MAX_CHANGES_PER_PUSH,
  WAITING,
  type Outcome,
} from '@trace/domain/engine/protocol';
import { Refusal, statusOf } from '@trace/domain/engine/refusals';
import { sql } from 'kysely';
import type { Link } from '../link/link.ts';
import { keptSince, sentAt } from '../link/retention.ts';
import { rebase } from '../outbox/rebase.ts';
import { listOf } from '../storage/replica.ts';
import type { Entry as StoredEntry, EntryState } from '../storage/tables.ts';

/** An accepted change whose rows never came is asked about again: the cursor cannot tell if a restore took it. */
const TO_SEND: EntryState[] = ['queued', 'applied', 'resend', 'waiting', 'held'];
/** Small enough to get through a weak link before the timeout. A larger change travels alone. */
const PUSH_BYTES = 1_000_000;

/** With the server's time, if it was the server that answered. */
type Answer = Outcome & { now?: string };

type Entry = Omit<StoredEntry, 'code' | 'details' | 'answered_at'>;

const STATE_AFTER: Record<number, EntryState> = {
  [APPLIED]: 'applied',
  [WAITING]: 'waiting',
  [HELD]: 'held',
  [CONFLICT]: 'conflict',
};

function stateAfter(entry: Entry, { status, code }: Outcome): EntryState {
  // The replica still has a resent change's rows, so it must not be replayed over them.
  if (status === APPLIED && entry.state === 'resend') return 'settled';
  // An erasure has taken the person out of this change, and the server still has it as it was.
  if (code === 'change_id_reused' && entry.state === 'resend') return 'settled';
  return STATE_AFTER[status] ?? 'refused';
}

/** The body of a push. */
export const bodyOf = ({ deviceId, clock }: Link, entries: Entry[]): object => ({
  device_id: deviceId,
  sent_at: clock.now(),
  receipts: true,
  changes: entries.map(({ id, type, schema_version, data, seen, acted_at, receipt }) => ({
    id,
    type,
    schema_version,
    data,
    seen,
    updated_at: acted_at,
    receipt: receipt ?? undefined,
  })),
});

/** If the server rejects a whole request as malformed or too large, the change at fault is found by halving. */
async function send(link: Link, entries: Entry[]): Promise<Answer[]> {
  try {
    const { results, now } = await link.api.post<{ results: Outcome[]; now?: string }>(
      '/sync',
      bodyOf(link, entries),
    );
    return results.map((outcome) => ({ ...outcome, now }));
  } catch (error) {
    if (!(error instanceof Refusal) || (error.code !== 'bad_request' && error.code !== 'too_large'))
      throw error;
    if (entries.length === 1)
      return entries.map(({ id }) => ({
        id,
        status: statusOf(error.code),
        code: error.code,
        details: error.details,
      }));
    const half = Math.floor(entries.length / 2);
    return [...(await send(link, entries.slice(0, half))), ...(await send(link, entries.slice(half)))];
  }
}

async function record(link: Link, entries: Entry[], outcomes: Answer[]): Promise<void> {
  const now = outcomes[0]?.now;
  const answers = entries
    .map((entry, index) => {
      const outcome = outcomes[index] as Outcome;
      return {
        id: entry.id,
        was: entry.state,
        state: stateAfter(entry, outcome),
        code: outcome.code,
        details: outcome.details,
        receipt: outcome.receipt,
      };
    })
    .filter(({ was, state }) => state !== was);
  if (answers.length === 0) return;

  await link.write(async (db) => {
    // An entry that the user discarded while it was under way keeps its new state.
    const store = (): Promise<unknown> =>
      sql`update outbox set state = value ->> 'state', code = value ->> 'code', details = value ->> 'details', answered_at = ${sentAt(link.clock, now)},
          receipt = coalesce(receipt, value ->> 'receipt')
        from json_each(${answers}) where outbox.id = value ->> 'id' and outbox.state = value ->> 'was'`.execute(
        db,
      );
    const hasLostEffects = answers.some(({ state }) => state === 'refused' || state === 'conflict');
    await (hasLostEffects ? rebase(db, link.owner, store) : store());
    if (now)
      await db
        .deleteFrom('outbox')
        .where('state', '=', 'settled')
        .where('answered_at', '<', keptSince(link.clock, now))
        .execute();
  });
}

export async function pushWithdrawals(link: Link, path = '/sync'): Promise<void> {
  const entries = await link.db
    .selectFrom('outbox')
    .select('id')
    .where('state', '=', 'withdrawn')
    .limit(MAX_CHANGES_PER_PUSH)
    .execute();
  if (entries.length === 0) return;
  const withdrawn = entries.map(({ id }) => id);
  await link.api.post(path, { ...bodyOf(link, []), withdrawn });
  await link.write((db) => db.deleteFrom('outbox').where('id', 'in', listOf(withdrawn)).execute());
}

export async function nextBatch({ db }: Link, after: number): Promise<Entry[]> {
  const due = await db
    .selectFrom('outbox')
    .select(['position', 'id', 'type', 'schema_version', 'data', 'acted_at', 'seen', 'state', 'receipt'])
    .select(sql<number>`length(data)`.as('bytes'))
    .where('state', 'in', TO_SEND)
    .where('position', '>', after)
    .orderBy('position')
    .limit(MAX_CHANGES_PER_PUSH)
    .execute();
  let bytes = 0;
  return due.filter((entry, index) => (bytes += entry.bytes) <= PUSH_BYTES || index === 0);
}

/** Sends the queue, oldest first. While a batch travels, the last one's answers are stored and the next is read. */
export async function push(link: Link): Promise<void> {
  await pushWithdrawals(link);
  let entries = await nextBatch(link, 0);
  let answered: [Entry[], Answer[]] = [[], []];
  while (entries.length > 0) {
    const { position } = entries.at(-1) as Entry;
    const sending = send(link, entries);
    const reading = record(link, ...answered).then(() => nextBatch(link, position));
    // Neither may outlive the round when the other fails.
    await Promise.allSettled([sending, reading]);
    answered = [entries, await sending];
    entries = await reading;
    // What was queued while the last batch travelled goes in this round too.
    if (entries.length === 0) entries = await nextBatch(link, position);
  }
  await record(link, ...answered);
}
