import { noteHandInDecision, type HandedIn } from '@trace/domain/base/organizations/revocation';
import { isSealed } from '@trace/domain/engine/command';
import { input } from '@trace/domain/engine/input';
import {
  APPLIED,
  MAX_CHANGES_PER_PUSH,
  pushSchema,
  WAITING,
  type Outcome,
  type Push,
} from '@trace/domain/engine/protocol';
import { refuse, statusOf } from '@trace/domain/engine/refusals';
import { MANAGER_ROLES } from '@trace/domain/engine/roles';
import { reportCase } from '@trace/domain/fair-work/cases';
import { isIntent } from '@trace/domain/modules';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { inOrg, readOrg, type OrgTransaction } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import type { Routes } from '../http/routes.ts';
import { findEntries, writeEntries } from './audit-log.ts';
import type { BatchNeeds, Submission } from './batch.ts';
import { checkOwnDevice } from './devices.ts';
import { lineOf } from './journal-lines.ts';
import { JOURNALLED, type JournalLine } from './journal.ts';
import { giveUp, openSubmissions, sentBy } from './open-changes.ts';
import { apply, MAX_PUSH_BYTES, runAsServer, senderOf, submissionsOf } from './push.ts';
import { receiptsOf } from './receipts.ts';
import type { SyncNeeds } from './routes.ts';

/** More than a season's work. It bounds what a stolen phone can leave behind. */
const MAX_UNDECIDED_PER_USER = 50_000;

/** What a stolen phone can put before the case workers. Further reports wait like other changes. */
const MAX_REPORTS_PER_DAY = 50;

const IS_HANDED_IN = sql<boolean>`status = ${sql.lit(WAITING)} and code = 'handed_in'`;

/** An admin's change would run with an admin's rights, so only an admin decides on it. */
const decidableBy = ({ actor }: Caller): RawBuilder<boolean> =>
  actor.roles.includes('admin') ? IS_HANDED_IN : sql`${IS_HANDED_IN} and not actor -> 'roles' ? 'admin'`;

/** Logs the changes as waiting, and decides none. Those that the server knows already stay as they are. */
export async function logHandedIn(
  { db, clock, changeJournal }: BatchNeeds,
  orgId: string,
  submissions: readonly Submission[],
): Promise<void> {
  const fresh = new Map(submissions.map((submission) => [submission.arrival.id, submission]));
  await inOrg(db, orgId, async (tx) => {
    await tx.selectFrom('feeds').select('step').where('org_id', '=', orgId).forUpdate().execute();
    for (const id of (await findEntries(tx, orgId, [...fresh.keys()])).keys()) fresh.delete(id);
    if (fresh.size === 0) return;
    const logged = [...fresh.values()].map(({ arrival, actor, intent, makes }, turn) => {
      const verdict = isIntent(intent)
        ? { status: WAITING, code: 'handed_in' as const, details: {}, actor }
        : { status: statusOf(intent.code), ...intent, actor: null };
      return { entry: { ...arrival, ...verdict, makes, touched: null, awaits: null }, actor, intent, turn };
    });
    await writeEntries(
      tx,
      logged.map(({ entry, intent }) => ({
        entry,
        intent: isIntent(intent) ? intent : undefined,
        wasOpen: false,
      })),
    );
    const now = clock.now();
    await changeJournal?.add(now, lineOf({ kind: 'hand_in', org_id: orgId, now, feeds: {} }, logged));
  });
}

/** A manager must neither learn who reported a concern nor be able to stop it, so a report waits for no decision. */
async function passReports(services: SyncNeeds, { orgId, actor }: Caller): Promise<void> {
  const reports = await readOrg(services.db, orgId, async (tx) => {
    const own = sql`org_id = ${orgId} and user_id = ${actor.user_id} and type = ${reportCase.type}`;
    const { rows } = await sql<{ id: string }>`select id from changes where ${own} and ${IS_HANDED_IN}
      order by position limit greatest(0, ${MAX_REPORTS_PER_DAY} - (
        select count(*) from changes where ${own} and not (${IS_HANDED_IN}) and received_at > now() - interval '1 day'))`.execute(
      tx,
    );
    return openSubmissions(
      tx,
      orgId,
      rows.map(({ id }) => id),
    );
  });
  await apply(services, orgId, reports);
}

async function handIn(services: SyncNeeds, caller: Caller, body: Push): Promise<void> {
  const [{ db, clock, journal }, { orgId, actor }] = [services, caller];
  const sender = senderOf(caller, body.device_id);
  await checkOwnDevice(db, caller, body.device_id);
  await clock.hear(body.sent_at);
  if (clock.isDoubted()) refuse('server_clock_wrong');
  if (body.withdrawn?.length) {
    const ids = await giveUp(db, orgId, body.withdrawn, 'withdrawn', sentBy(sender));
    if (ids.length > 0) await journal.add([{ kind: 'given_up', org_id: orgId, ids, code: 'withdrawn' }]);
  }
  const beyond = sql`select from changes
    where org_id = ${orgId} and user_id = ${actor.user_id} and ${IS_HANDED_IN} offset ${MAX_UNDECIDED_PER_USER} limit 1`;
  if ((await readOrg(db, orgId, (tx) => beyond.execute(tx))).rows.length > 0) refuse('too_many_requests');
  await logHandedIn(services, orgId, submissionsOf(sender, body.changes, await receiptsOf(db)));
  if (body.changes.some(({ type }) => type === reportCase.type)) await passReports(services, caller);
}

async function undecided(tx: OrgTransaction, caller: Caller): Promise<{ items: HandedIn[]; total: number }> {
  const { rows } = await sql<{ id: string; total: number }>`
    select id, count(*) over () as total from changes where org_id = ${caller.orgId} and ${decidableBy(caller)}
    order by position limit ${MAX_CHANGES_PER_PUSH}`.execute(tx);
  const ids = rows.map(({ id }) => id);
  const items = (await openSubmissions(tx, caller.orgId, ids)).map(({ arrival, intent }) => ({
    id: arrival.id,
    type: arrival.type,
    user_id: arrival.user_id as string,
    acted_at: arrival.acted_at,
    data: (isIntent(intent) && !isSealed(intent.command) ? intent.data : {}) as HandedIn['data'],
  }));
  return { items, total: rows[0]?.total ?? 0 };
}

function journalLinesOf({ arrival, actor, intent }: Submission, at: number): JournalLine[] {
  const { org_id: orgId, device_id: deviceId, id, type, acted_at: updated_at } = arrival;
  if (!JOURNALLED.has(type) || !isIntent(intent)) return [];
  return [
    {
      kind: 'change',
      sender: { orgId, deviceId, actor },
      change: { id, type, updated_at, data: intent.data },
      at,
    },
  ];
}

const decision = z.strictObject({
  ids: z.array(input.id).min(1).max(MAX_CHANGES_PER_PUSH),
  accept: z.boolean(),
});

/** An accepted change is decided like any other, as its sender's, and so may still be refused. */
async function decideOn(
  services: SyncNeeds,
  caller: Caller,
  { ids: asked, accept }: z.output<typeof decision>,
): Promise<Outcome[]> {
  const [{ db, journal, clock }, { orgId, actor }] = [services, caller];
  if (clock.isDoubted()) refuse('server_clock_wrong');
  const submissions = await readOrg(db, orgId, async (tx) => {
    const { rows } = await sql<{ id: string }>`select id from changes
      where org_id = ${orgId} and id = any(${asked}::uuid[]) and ${decidableBy(caller)}`.execute(tx);
    const found = rows.map(({ id }) => id);
    return openSubmissions(tx, orgId, found);
  });
  const ids = submissions.map(({ arrival }) => arrival.id);
  if (ids.length === 0) return [];
  await runAsServer(services, orgId, noteHandInDecision, { user_id: actor.user_id, accept, ids });
  if (accept) {
    const outcomes = await apply(services, orgId, submissions);
    const applied = submissions.filter((_, index) => outcomes[index]?.status === APPLIED);
    await journal.add(applied.flatMap((submission) => journalLinesOf(submission, clock.now())));
    const types = applied.map(({ arrival }) => arrival.type);
    await services.beforeAnswering(orgId, types);
    return outcomes;
  }
  const code = 'hand_in_rejected';
  const rejected = await giveUp(db, orgId, ids, code);
  await journal.add([{ kind: 'given_up', org_id: orgId, ids: rejected, code }]);
  return rejected.map((id) => ({ id, status: statusOf(code), code }));
}

export const handInRoutes: Routes<SyncNeeds> = (app, services) => {
  app.post(
    '/sync/hand-in',
    {
      config: { access: 'member', admitsEnded: true, admitsSections: true },
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Leave changes for a manager to decide on. A session that was revoked may still do this.',
        body: pushSchema,
      },
    },
    async ({ caller, body }) => {
      await handIn(services, caller, body);
      return {};
    },
  );

  const config = { access: MANAGER_ROLES };
  app.get(
    '/api/hand-ins',
    { config, schema: { summary: 'The oldest 1,000 changes that were handed in and wait for a decision' } },
    ({ caller }) => readOrg(services.db, caller.orgId, (tx) => undecided(tx, caller)),
  );
  app.post(
    '/api/hand-ins',
    { config, schema: { summary: 'Accept or reject changes that were handed in', body: decision } },
    async ({ caller, body }) => ({ results: await decideOn(services, caller, body) }),
  );
};
