import type { SentChange } from '../network.ts';
import type { Server } from '../server.ts';

/** An applied change, with what the server had noted of its arrival. Times are in milliseconds. */
export interface Deed extends SentChange {
  device_id: string;
  /** Each feed's step once it had applied. */
  steps: Record<string, number>;
  now: number;
  /** By the device's clock, kept between what the device had seen and the arrival. */
  acted: number;
  seen: number | null;
  /** The sender's, as it first arrived. */
  roles: string[];
}

const EVERY_ROLE = ['admin', 'ims_manager'];

/** All that was applied, in that order, the server's own changes included. */
export async function readDeeds(server: Server, sent: Map<string, SentChange>): Promise<Deed[]> {
  const rows = await server.query(`
    select id, type, org_id, user_id, device_id, acted_at, received_at, seen_step, data, steps, verdicts.status
    from verdicts join changes using (id) order by n`);
  const [rolesOfUser, rolesOfChange] = [new Map<string, string[]>(), new Map<string, string[]>()];
  return rows.flatMap(({ acted_at, received_at, seen_step: seen, status, ...row }) => {
    if (!rolesOfChange.has(row.id)) rolesOfChange.set(row.id, rolesOfUser.get(row.user_id) ?? EVERY_ROLE);
    if (status !== 200) return [];
    const data = sent.get(row.id)?.data ?? JSON.parse(row.data);
    if (row.type.startsWith('user.') && data.roles) rolesOfUser.set(data.id, data.roles);
    const acted = Math.min(Math.max(Date.parse(acted_at), seen ?? 0), Date.parse(received_at));
    return [{ ...row, data, seen, acted, now: row.steps[row.org_id], roles: rolesOfChange.get(row.id)! }];
  });
}

/** Whether the sender of a deed had heard of an earlier one, which wrote to the sender's organization. */
export const hadHeardOf = (deed: Deed, earlier: Deed) =>
  deed.seen === null || earlier.device_id === deed.device_id || earlier.steps[deed.org_id] <= deed.seen;
