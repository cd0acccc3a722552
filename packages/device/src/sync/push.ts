import {
  APPLIED,
  CONFLICT,
  HELD,
  MAX_CHANGES_PER_PUSH,
  WAITING,
  type Outcome,
  type Pushed,
} from '@trace/domain/engine/protocol';
import { Refusal, statusOf } from '@trace/domain/engine/refusals';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import type { Link } from '../link/link.ts';
import { keptSince, sentAt } from '../link/retention.ts';
import { rebase } from '../outbox/rebase.ts';
import { listOf } from '../storage/replica.ts';
import { readSettings, writeSettings } from '../storage/settings.ts';
import type { Entry as StoredEntry, EntryState } from '../storage/tables.ts';

const TO_SEND: EntryState[] = ['queued', 'applied', 'resend', 'waiting', 'held'];
/** What the server takes in one transaction without keeping others waiting. A larger change travels alone. */
const MOST_TEXT = 1_000_000;
/** A change's id, type and time, beside its data. */
const ENVELOPE = 160;
/** A day's purchases shrink to a fifth on the wire. */
const SHRINKAGE = 5;

/** A restore has taken changes that were accepted, and whose rows had not been pulled. */
class Restored extends Error {}

/** With the server's time, if it was the server that answered. */
type Answer = Outcome & { now?: string; mark?: string };

type Entry = Omit<StoredEntry, 'code' | 'details' | 'answered_at'> & { bytes: number };

const textOf = ({ bytes, seen }: Entry): number => bytes + seen.length + ENVELOPE;

const markOf = (answers: readonly Answer[]): string | undefined =>
  answers.filter(({ status }) => status === APPLIED).at(-1)?.mark;

const STATE_AFTER: Record<number, EntryState> = {
  [APPLIED]: 'applied',
  [WAITING]: 'waiting',
  [HELD]: 'held',
  [CONFLICT]: 'conflict',
};

function stateAfter(entry: Entry, { status, code }: Outcome): EntryState {
  // A change that was sent again is settled at once. The replica still has its rows, so it must not be
  // replayed over them.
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
async function send(link: Link, entries: Entry[], follows: string | undefined): Promise<Answer[]> {
  try {
    const { results, now, mark, restored } = await link.network.up.time(
      sum(entries, textOf) / SHRINKAGE,
      () => link.api.post<Pushed>('/sync', { ...bodyOf(link, entries), follows }),
    );
    if (restored) throw new Restored();
    link.network.progress += 1;
    return results.map((outcome) => ({ ...outcome, now, mark }));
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
    const first = await send(link, entries.slice(0, half), follows);
    return [...first, ...(await send(link, entries.slice(half), markOf(first) ?? follows))];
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
  const pushed = markOf(outcomes);
  if (answers.length === 0 && !pushed) return;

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
    if (pushed) await writeSettings(db, { pushed });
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

function readDue({ db, network }: Link, after: number, states = TO_SEND): Promise<Entry[]> {
  return (
    db
      .selectFrom('outbox')
      .select(['position', 'id', 'type', 'schema_version', 'data', 'acted_at', 'seen', 'state', 'receipt'])
      .select(sql<number>`length(data)`.as('bytes'))
      .where('state', 'in', states)
      .where('position', '>', after)
      // Waiting and held changes that were asked about in this round are skipped, since the server keeps
      // them. Asking again after each cut could keep the rest from ever being sent.
      .where(sql<boolean>`not (state in ('waiting', 'held') and position <= ${network.askedUpTo})`)
      .orderBy('position')
      .limit(MAX_CHANGES_PER_PUSH)
      .execute()
  );
}

/** The first entries that fit into one request, going by what the link has lately carried. */
function fitting({ network }: Link, due: Entry[]): Entry[] {
  const most = Math.min(MOST_TEXT, network.up.bytes * SHRINKAGE);
  let text = 0;
  return due.filter((entry, index) => (text += textOf(entry)) <= most || index === 0);
}

export const nextBatch = async (link: Link): Promise<Entry[]> => fitting(link, await readDue(link, 0));

/** While a batch travels, the last one's answers are stored and the next is read. */
async function sendQueue(link: Link): Promise<void> {
  let follows = (await readSettings(link.db)).pushed || undefined;
  // Without a mark from the last push, accepted changes are sent again too. Only that shows whether the
  // server still has them.
  const states = follows ? TO_SEND.filter((state) => state !== 'applied') : TO_SEND;
  let due = await readDue(link, 0, states);
  let answered: [Entry[], Answer[]] = [[], []];
  while (due.length > 0) {
    const entries = fitting(link, due);
    const { position } = entries.at(-1) as Entry;
    const sending = send(link, entries, follows);
    const reading = record(link, ...answered).then(() => readDue(link, position, states));
    // Both are awaited before either's failure is thrown, so that neither goes on after the round has ended.
    await Promise.allSettled([sending, reading]);
    due = await reading;
    link.network.askedUpTo = Math.max(link.network.askedUpTo, answered[0].at(-1)?.position ?? 0);
    answered = [entries, await sending];
    follows = markOf(answered[1]) ?? follows;
    // What was queued while the last batch travelled goes in this round too.
    if (due.length === 0) due = await readDue(link, position, states);
  }
  await record(link, ...answered);
  link.network.askedUpTo = Math.max(link.network.askedUpTo, answered[0].at(-1)?.position ?? 0);
}

/** Sends the queue, oldest first, or reports that the server has gone back to a backup. */
export async function push(link: Link): Promise<'done' | 'restored'> {
  await pushWithdrawals(link);
  try {
    await sendQueue(link);
    return 'done';
  } catch (error) {
    if (error instanceof Restored) return 'restored';
    throw error;
  }
}
