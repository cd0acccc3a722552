import type { Share, ShareScope } from '@trace/domain/audits/records';
import { opens } from '@trace/domain/audits/shares';
import { refuse } from '@trace/domain/engine/refusals';
import { inOrg, readOrg, type Database } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { journalRows, type RowKeeper } from '../sync/journal-lines.ts';

const READERS = { audit: 'auditor', standard_stats: 'standard_setter' } as const;

/** One for each organization that is open to the caller at this moment. */
export const liveShares = async (
  db: Database,
  { orgId, actor }: Caller,
  scope: keyof typeof READERS,
): Promise<Share[]> => (actor.roles.includes(READERS[scope]) ? sharesOpenTo(db, orgId, scope) : []);

export async function sharesOpenTo(db: Database, orgId: string, scope: ShareScope): Promise<Share[]> {
  const held = await readOrg(db, orgId, (tx) => tx.selectFrom('shares').selectAll().execute());
  const now = new Date().toISOString();
  return [
    ...new Map(
      held.filter((share) => opens(share, orgId, scope, now)).map((share) => [share.from_org_id, share]),
    ).values(),
  ];
}

export async function noteRead(
  services: RowKeeper,
  caller: Caller,
  share: Share,
  subject: string,
  record_id?: string,
): Promise<void> {
  const { db } = services;
  const user = await readOrg(db, caller.orgId, (tx) =>
    tx.selectFrom('users').select('name').where('id', '=', caller.actor.user_id).executeTakeFirst(),
  );
  const read = {
    org_id: share.from_org_id,
    body: share.to_name ?? '',
    reader: user?.name,
    subject,
    record_id,
  };
  const key = await inOrg(db, share.from_org_id, (tx) =>
    tx.insertInto('evidence_reads').values(read).returning(['org_id', 'id']).executeTakeFirstOrThrow(),
  );
  await journalRows(services, 'evidence_reads', key);
}

/** The gate before another organization's evidence: it needs a live Share, and the reading is logged. */
export async function openEvidence(
  services: RowKeeper,
  caller: Caller,
  orgId: string,
  subject: string,
  recordId?: string,
): Promise<void> {
  const share = (await liveShares(services.db, caller, 'audit')).find(
    ({ from_org_id }) => from_org_id === orgId,
  );
  await noteRead(services, caller, share ?? refuse('no_such_record'), subject, recordId);
}
