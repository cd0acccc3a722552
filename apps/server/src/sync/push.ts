import { hash, randomUUID } from 'node:crypto';
import { schemaVersionOf, type Actor, type Command } from '@trace/domain/engine/command';
import { check } from '@trace/domain/engine/input';
import type { Change, Outcome, Push } from '@trace/domain/engine/protocol';
import { refuse, type Problem } from '@trace/domain/engine/refusals';
import { ROLES } from '@trace/domain/engine/roles';
import type { Intent } from '@trace/domain/engine/run';
import { idsMadeBy, isIntent, readIntent } from '@trace/domain/modules';
import { stringify } from 'safe-stable-stringify';
import type { z } from 'zod';
import { stepSeenAt } from '../../../../packages/domain/src/engine/cursor.ts';
import type { Caller } from '../http/caller.ts';
import { applyBatch, type Committer, type Sender, type Submission } from './batch.ts';
import { wakeOpenChanges } from './open-changes.ts';

export const MAX_PUSH_BYTES = 32 * 1024 * 1024;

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
  return { arrival, actor, intent, makes: idsMadeBy(change) };
}

export async function apply(
  services: Committer,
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

export async function push(
  services: Committer,
  caller: Pusher,
  { device_id, changes }: Push,
): Promise<Outcome[]> {
  if (services.clock.isDoubted()) refuse('server_clock_wrong');
  const [sender, now] = [senderOf(caller, device_id), new Date().toISOString()];
  return apply(
    services,
    caller.orgId,
    changes.map((change) => submissionOf(sender, change, readIntent(change), now)),
  );
}

export const SERVER: Actor = { user_id: null, roles: ROLES, facility_ids: [] };

/**
 * Runs a command of the server's own, logged like any other, and throws its refusal. With a change id
 * derived from the occasion it runs once, however many servers try.
 */
export async function runAsServer<Schema extends z.ZodType>(
  services: Committer,
  orgId: string,
  command: Command<Schema>,
  given: z.input<Schema>,
  changeId: string = randomUUID(),
): Promise<void> {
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
