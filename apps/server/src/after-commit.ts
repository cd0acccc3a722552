import { reworks } from '@trace/domain/ledger/records';
import { stepRework } from '@trace/domain/ledger/reworks';
import type { Reworker } from './claims/reworker.ts';
import { EVENT_OF_COMMAND, type Monitor } from './monitoring/monitor.ts';
import type { Identity } from './sign-in/identity.ts';
import type { Commit } from './sync/batch.ts';

const CHANGES_MEMBERS = new Set([
  'organization.found',
  'user.create',
  'user.update',
  'user.archive',
  'user.restore',
]);

/** Nothing here is awaited. If any of it fails, a job catches up. */
export function afterCommit(
  { monitor, identity, reworker }: { monitor: Monitor; identity: Identity; reworker: Reworker },
  { orgId, applied, tables }: Commit,
): void {
  if (tables.includes(reworks.name) && !applied.includes(stepRework.type)) reworker.nudge();
  for (const type of applied) {
    const event = EVENT_OF_COMMAND[type];
    if (event) monitor.capture(orgId, event);
  }
  if (applied.some((type) => CHANGES_MEMBERS.has(type)))
    identity.hosted?.syncMembers().catch(() => undefined);
}
