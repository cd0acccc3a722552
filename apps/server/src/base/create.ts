import { randomUUID } from 'node:crypto';
import { foundingInput, foundOrganization } from '@trace/domain/base/organizations/founding';
import { needChecked } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { founderRoles, type Role } from '@trace/domain/engine/roles';
import type { Database } from '../database/database.ts';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';

export interface FirstAdmin {
  org_id: string;
  user_id: string;
  email: string;
  roles: Role[];
}

/**
 * A new organization's time zone. A country with several gets UTC, since the list of its zones does not say
 * where people live.
 */
function timeZoneOf(country: string): string {
  const zones = new Intl.Locale(`und-${country}`).getTimeZones() ?? [];
  return zones.length === 1 ? (zones[0] as string) : 'UTC';
}

export const hasOrganizations = async (db: Database): Promise<boolean> =>
  (await db.selectFrom('organizations').select('id').limit(1).execute()).length > 0;

export async function createOrganization(
  services: Committer,
  given: unknown,
  ids: { org_id: string; user_id: string } = { org_id: randomUUID(), user_id: randomUUID() },
): Promise<FirstAdmin> {
  const data = needChecked(foundingInput, given);
  const holder = await services.db
    .selectFrom('organizations')
    .select('id')
    .where('code', '=', data.code)
    .executeTakeFirst();
  if (holder && holder.id !== ids.org_id) refuse('org_code_taken', { field: 'code' });

  const founding = { ...data, admin_id: ids.user_id, time_zone: data.time_zone ?? timeZoneOf(data.country) };
  await runAsServer(services, ids.org_id, foundOrganization, founding, ids.org_id);
  return { ...ids, email: data.admin_email, roles: founderRoles(data.type) };
}
