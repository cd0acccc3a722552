import { hash, randomUUID } from 'node:crypto';
import { schemaVersionOf, type Actor, type Command } from '@trace/domain/engine/command';
import { heldAt } from '@trace/domain/engine/cursor';
import { check } from '@trace/domain/engine/input';
import type { Held } from '@trace/domain/engine/part';
import { APPLIED, type Change, type Outcome, type Push } from '@trace/domain/engine/protocol';
import { refuse, type Problem } from '@trace/domain/engine/refusals';
import { ROLES } from '@trace/domain/engine/roles';
import type { Intent } from '@trace/domain/engine/run';
import { commandOfType, idsMadeBy, isIntent, readIntent } from '@trace/domain/modules';
import { isSameValue } from '@trace/domain/values/equality';
import { stringify } from 'safe-stable-stringify';
import type { z } from 'zod';
import { stepSeenAt } from '../../../../packages/domain/src/engine/cursor.ts';
import type { Caller } from '../http/caller.ts';
import { applyBatch, type BatchNeeds, type Committer, type Sender, type Submission } from './batch.ts';
import { wakeOpenChanges } from './open-changes.ts';
import { receiptsOf, type Receipts } from './receipts.ts';
import { SERVER_COMMANDS } from './server-commands.ts';

export const MAX_PUSH_BYTES = 32 * 1024 * 1024;

const lastHolding = new WeakMap<Actor, Actor>();

/**
 * The actor, with what their device held. The changes of a push get the same object where they can, so it is
 * encoded only once for the receipts and the journal.
 */
function holding(actor: Actor, held: Held | undefined): Actor {
  if (!held) return actor;
  if (!isSameValue(lastHolding.get(actor)?.held, held)) lastHolding.set(actor, { ...actor, held });
  return lastHolding.get(actor) as Actor;
}

export function submissionOf(
  { orgId, deviceId, actor }: Sender,
  change: Change,
  intent: Intent | Problem,
  received_at: string,
): Submission {
  const arrival = {
    org_id: orgId,
    id: change.id,
    type: change.type,
    device_id: deviceId,
    user_id: actor.user_id,
    // The log holds the data as upgraded.
    schema_version: isIntent(intent) ? schemaVersionOf(intent.command) : null,
    acted_at: new Date(change.updated_at).toISOString(),
    received_at,
    seen_step: typeof change.seen === 'string' ? stepSeenAt(change.seen) : null,
    digest: hash('sha256', stringify([change.type, change.data]), 'base64url').slice(0, 22),
  };
  return { arrival, actor: holding(actor, heldAt(change.seen ?? '')), intent, makes: idsMadeBy(change) };
}

export async function apply(
  services: BatchNeeds,
  orgId: string,
  submissions: Submission[],
): Promise<Outcome[]> {
  if (submissions.length === 0) return [];
  const { outcomes, announced } = await applyBatch(services, orgId, submissions);
  await wakeOpenChanges(services, announced);
  return outcomes;
}

type Pusher = Pick<Caller, 'orgId' | 'actor'> & Partial<Caller>;

/** An open change remembers its token, since one user's tokens must not withdraw each other's. */
export const senderOf = ({ orgId, actor, isToken, credentialId }: Pusher, deviceId: string): Sender => ({
  orgId,
  deviceId,
  actor: isToken ? { ...actor, token_id: credentialId } : actor,
});

/**
 * Prepares changes for a batch. One that has a receipt keeps the time and the rights of its first arrival.
 */
export function submissionsOf(sender: Sender, changes: readonly Change[], receipts: Receipts): Submission[] {
  const now = new Date().toISOString();
  return changes.map((change) => {
    const submission = submissionOf(sender, change, readIntent(change), now);
    return change.receipt ? receipts.honour(submission, change.receipt) : submission;
  });
}

export async function push(
  services: Committer,
  caller: Pusher,
  { device_id, changes, receipts: wantsReceipts }: Push,
): Promise<Outcome[]> {
  if (services.clock.isDoubted()) refuse('server_clock_wrong');
  if (changes.length === 0) return [];
  const receipts = await receiptsOf(services.db);
  const submissions = submissionsOf(senderOf(caller, device_id), changes, receipts);
  const { outcomes, arrivals, announced } = await applyBatch(services, caller.orgId, submissions);
  await wakeOpenChanges(services, announced);
  if (wantsReceipts)
    for (const [index, outcome] of outcomes.entries())
      if (outcome.status === APPLIED && !changes[index]?.receipt)
        outcome.receipt = receipts.issue(submissions[index] as Submission, arrivals[index] as string);
  return outcomes;
}

export const SERVER: Actor = { user_id: null, roles: ROLES, facility_ids: [] };

/**
 * Runs a command of the server's own, logged like any other, and throws its refusal. With a change id
 * derived from the occasion it runs once, however many servers try.
 */
export async function runAsServer<Schema extends z.ZodType>(
  services: BatchNeeds,
  orgId: string,
  command: Command<Schema>,
  given: z.input<Schema>,
  changeId: string = randomUUID(),
): Promise<void> {
  if (!SERVER_COMMANDS.has(command.type) && !commandOfType(command.type))
    throw new Error(`List ${command.type} in SERVER_COMMANDS, or a restore could not replay it.`);
  const { data, problems } = check(command.schema, given);
  if (problems) refuse(problems[0].code, problems[0].details);
  const now = new Date(services.clock.now()).toISOString();
  const change = { id: changeId, type: command.type, updated_at: now, data };
  const submission = submissionOf(
    { orgId, deviceId: 'server', actor: SERVER },
    change,
    { command, data },
    now,
  );
  const [outcome] = await apply(services, orgId, [submission]);
  if (outcome?.code) refuse(outcome.code, outcome.details);
}
