import { readableColumns } from '@trace/domain/engine/clearance';
import { FIELD_ROLES, hasAnyRole } from '@trace/domain/engine/roles';
import { producers } from '@trace/domain/farms/producers/records';
import { orgOfPhoto } from '@trace/domain/values/photo-key';
import { liveShares, noteRead } from '../audits/evidence.ts';
import { readOrg } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import type { RowKeeper } from '../sync/journal-lines.ts';

/**
 * One ground for reading a photo. `ownerId` is the organization that took it. A record can name any key, so a
 * rule must look only at that organization's records.
 */
type ReadRule = (asked: RowKeeper & { caller: Caller; key: string; ownerId: string }) => Promise<boolean>;

const fieldStaff: ReadRule = async ({ caller, ownerId }) =>
  caller.orgId === ownerId && hasAnyRole(caller.actor.roles, ['admin', ...FIELD_ROLES]);

const readerOfProducers: ReadRule = async ({ db, caller, key, ownerId }) =>
  caller.orgId === ownerId &&
  readableColumns(producers, caller.actor.roles).includes('photo_key') &&
  Boolean(
    await readOrg(db, ownerId, (tx) =>
      tx
        .selectFrom('producers')
        .select('id')
        .where('org_id', '=', ownerId)
        .where('photo_key', '=', key)
        .executeTakeFirst(),
    ),
  );

const auditorUnderShare: ReadRule = async ({ db, changeJournal, caller, ownerId }) => {
  const share = (await liveShares(db, caller, 'audit')).find(({ from_org_id }) => from_org_id === ownerId);
  if (share) await noteRead({ db, changeJournal }, caller, share, 'photos');
  return Boolean(share);
};

const READ_RULES: readonly ReadRule[] = [fieldStaff, readerOfProducers, auditorUnderShare];

export async function mayReadPhoto(
  { db, changeJournal }: RowKeeper,
  caller: Caller,
  key: string,
): Promise<boolean> {
  for (const allows of READ_RULES)
    if (await allows({ db, changeJournal, caller, key, ownerId: orgOfPhoto(key) })) return true;
  return false;
}
