import { EVENT_OF_COMMAND } from '../monitoring/monitor.ts';
import type { Services } from '../services.ts';

const CHANGES_MEMBERS = new Set(['organization.found', 'user.create', 'user.update', 'user.archive']);

/** Never awaited, and never a reason to fail: the changes are committed, and a job catches up on members. */
export function tellOutsideServices(
  { monitor, identity }: Services,
  orgId: string,
  applied: readonly string[],
): void {
  for (const type of applied) {
    const event = EVENT_OF_COMMAND[type];
    if (event) monitor.capture(orgId, event);
  }
  if (applied.some((type) => CHANGES_MEMBERS.has(type)))
    identity.hosted?.syncMembers().catch(() => undefined);
}
