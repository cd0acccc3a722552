import type { Grant, GrantScope } from '@trace/domain/audits/records';
import { opens } from '@trace/domain/audits/grants';
import { refuse } from '@trace/domain/engine/refusals';
import { inOrg, readOrg, type Database } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { journalRows, type RowKeeper } from '../sync/journal-lines.ts';

const READERS = { audit: 'auditor', standard_stats: 'standard_setter' } as const;

/** One for each organization that is open to the caller at this moment. */
export const liveGrants = async (
  db: Database,
  { orgId, actor }: Caller,
  scope: keyof typeof READERS,
): Promise<Grant[]> => (actor.roles.includes(READERS[scope]) ? grantsOpenTo(db, orgId, scope) : []);

export async function grantsOpenTo(db: Database, orgId: string, scope: GrantScope): Promise<Grant[]> {
  const held = await readOrg(db, orgId, (tx) => tx.selectFrom('shares').selectAll().execute());
  const now = new Date().toISOString();
  return [
    ...new Map(
      held.filter((grant) => opens(grant, orgId, scope, now)).map((grant) => [grant.from_org_id, grant]),
    ).values(),
  ];
}

export async function noteRead(
  services: RowKeeper,
  caller: Caller,
  grant: Grant,
  subject: string,
  record_id?: string,
): Promise<void> {
  const { db } = services;
  const user = await readOrg(db, caller.orgId, (tx) =>
    tx.selectFrom('users').select('name').where('id', '=', caller.actor.user_id).executeTakeFirst(),
  );
  const read = {
    org_id: grant.from_org_id,
    body: grant.to_name ?? '',
    reader: user?.name,
    subject,
    record_id,
  };
  const key = await inOrg(db, grant.from_org_id, (tx) =>
    tx.insertInto('evidence_reads').values(read).returning(['org_id', 'id']).executeTakeFirstOrThrow(),
  );
  await journalRows(services, 'evidence_reads', key);
}

/** The gate before another organization's evidence: it needs a live grant, and the reading is logged. */
export async function openEvidence(
  services: RowKeeper,
  caller: Caller,
  orgId: string,
  subject: string,
  recordId?: string,
): Promise<void> {
  const grant = (await liveGrants(services.db, caller, 'audit')).find(
    ({ from_org_id }) => from_org_id === orgId,
  );
  await noteRead(services, caller, grant ?? refuse('no_such_record'), subject, recordId);
}
