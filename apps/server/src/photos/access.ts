import { readableColumns } from '@trace/domain/engine/clearance';
import { isAboutPerson, type DeclaredColumn } from '@trace/domain/engine/column';
import { isSectioned } from '@trace/domain/engine/command';
import { FIELD_ROLES, hasAnyRole } from '@trace/domain/engine/roles';
import { producers } from '@trace/domain/farms/producers/records';
import { RECORDS } from '@trace/domain/modules';
import { expenses } from '@trace/domain/projects/records';
import { orgOfPhoto } from '@trace/domain/values/photo-key';
import { sql } from 'kysely';
import { liveGrants, noteRead } from '../audits/evidence.ts';
import { ownRows, type Database } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import type { RowKeeper } from '../sync/journal-lines.ts';
import { readAs } from '../sync/parts.ts';

/**
 * One rule by which a photo may be read. `ownerId` is the organization that took the photo. Any record can
 * name any key, so a rule must look only at the owner's records.
 */
type ReadRule = (asked: RowKeeper & { caller: Caller; key: string; ownerId: string }) => Promise<boolean>;

const PICTURED = RECORDS.flatMap((record) =>
  Object.entries<DeclaredColumn>(record.columns)
    .filter(
      ([name, declared]) =>
        declared.isPhoto || (declared.kind === 'json' && isAboutPerson(declared) && name !== 'geometry'),
    )
    .map(([name]) => ({ table: record.name, name })),
);

async function isInOwnSections(db: Database, caller: Caller, key: string): Promise<boolean> {
  const naming = PICTURED.map(
    ({ table, name }) =>
      sql`exists (select from ${ownRows(caller.orgId, table)} where strpos(${sql.ref(name)}::text, ${key}) > 0)`,
  );
  return (
    (await readAs(db, caller, (tx) => sql`select where ${sql.join(naming, sql` or `)}`.execute(tx))).rows
      .length > 0
  );
}

const fieldStaff: ReadRule = async ({ db, caller, key, ownerId }) =>
  caller.orgId === ownerId &&
  hasAnyRole(caller.actor.roles, ['admin', ...FIELD_ROLES]) &&
  (!isSectioned(caller.actor) || isInOwnSections(db, caller, key));

/** Whoever reads the `photo_key` of a record's row reads that photo. */
const readerOf =
  (record: typeof producers | typeof expenses): ReadRule =>
  async ({ db, caller, key, ownerId }) =>
    caller.orgId === ownerId &&
    readableColumns(record, caller.actor.roles).includes('photo_key') &&
    Boolean(
      await readAs(db, caller, (tx) =>
        tx
          .selectFrom(record.name)
          .select('id')
          .where('org_id', '=', ownerId)
          .where('photo_key', '=', key)
          .executeTakeFirst(),
      ),
    );

const auditorUnderGrant: ReadRule = async ({ db, changeJournal, caller, ownerId }) => {
  const grant = (await liveGrants(db, caller, 'audit')).find(({ from_org_id }) => from_org_id === ownerId);
  if (grant) await noteRead({ db, changeJournal }, caller, grant, 'photos');
  return Boolean(grant);
};

const READ_RULES: readonly ReadRule[] = [
  fieldStaff,
  readerOf(producers),
  readerOf(expenses),
  auditorUnderGrant,
];

export async function mayReadPhoto(
  { db, changeJournal }: RowKeeper,
  caller: Caller,
  key: string,
): Promise<boolean> {
  for (const allows of READ_RULES)
    if (await allows({ db, changeJournal, caller, key, ownerId: orgOfPhoto(key) })) return true;
  return false;
}
