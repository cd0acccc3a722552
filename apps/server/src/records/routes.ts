import { evidenceColumns, readableColumns } from '@trace/domain/engine/clearance';
import { input } from '@trace/domain/engine/input';
import { present, presentedSchema } from '@trace/domain/engine/present';
import type { AnyRow, RecordType } from '@trace/domain/engine/record-type';
import { refuse } from '@trace/domain/engine/refusals';
import { ROLES } from '@trace/domain/engine/roles';
import { lotAliases, lots } from '@trace/domain/ledger/records';
import { RECORDS } from '@trace/domain/modules';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { liveGrants, noteRead, openEvidence } from '../audits/evidence.ts';
import { readOrg, type Database, type OrgTransaction } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { pageLimit, pageOf } from '../http/paging.ts';
import { idParams, recordId, type App, type Routes } from '../http/routes.ts';
import type { RowKeeper } from '../sync/journal-lines.ts';
import { narrowedTo, readAs, sectionFilter, type Reader } from '../sync/parts.ts';
import { headOf } from '../sync/pull.ts';
import { afterCursor, changedSince, cursorAt, dateColumnOf, inPeriod, periodFilters } from './filters.ts';

/** Whose rows are read, and which of their columns. */
interface RowAccess {
  /** Set for the caller's own organization, where their sections count. */
  reader?: Reader;
  orgId: string;
  columns: string[];
}

const readIn = <Result>(
  db: Database,
  { reader, orgId }: RowAccess,
  read: (tx: OrgTransaction) => Promise<Result>,
): Promise<Result> => (reader ? readAs(db, reader, read) : readOrg(db, orgId, read));

async function selectRows(
  tx: OrgTransaction,
  { orgId, columns: names }: RowAccess,
  record: RecordType,
  conditions: RawBuilder<unknown>[],
  limit: number,
  order = sql`id`,
): Promise<AnyRow[]> {
  const columns = ['org_id', 'step', ...names].map((name) => sql.ref(name));
  const query = sql<AnyRow>`
    select ${sql.join(columns)} from ${sql.table(record.name)}
    where ${sql.join([sql`org_id = ${orgId}`, ...conditions], sql` and `)} order by ${order} limit ${limit}`;
  return (await query.execute(tx)).rows;
}

const selectOne = async (
  db: Database,
  access: RowAccess,
  record: RecordType,
  id: string,
): Promise<AnyRow | undefined> =>
  (await readIn(db, access, (tx) => selectRows(tx, access, record, [sql`id = ${id}`], 1)))[0];

const ownAccess = (reader: Caller, record: RecordType): RowAccess => ({
  reader,
  orgId: reader.orgId,
  columns: readableColumns(record, reader.actor.roles),
});

async function listAccess(
  services: RowKeeper,
  caller: Caller,
  record: RecordType,
  orgId = caller.orgId,
): Promise<RowAccess> {
  const isOwn = orgId === caller.orgId;
  const access = isOwn ? ownAccess(caller, record) : { orgId, columns: evidenceColumns(record) };
  if (access.columns.length === 0) refuse(isOwn ? 'role_not_allowed' : 'no_such_record');
  if (!isOwn) await openEvidence(services, caller, orgId, record.name);
  return access;
}

/** The caller's own record or, for an auditor, that of an organization whose Share is live. */
async function findRow(services: RowKeeper, caller: Caller, record: RecordType, id: string): Promise<AnyRow> {
  const { db } = services;
  const find = async (access: RowAccess): Promise<AnyRow | undefined> =>
    access.columns.length > 0 ? selectOne(db, access, record, id) : undefined;
  const own = await find(ownAccess(caller, record));
  if (own) return own;
  // A lot is also found by the id that the receiving device gave it.
  const alias =
    record === lots &&
    (await selectOne(db, { orgId: caller.orgId, columns: ['id', 'lot_id'] }, lotAliases, id));
  if (alias) return findRow(services, caller, record, alias.lot_id as string);
  for (const grant of await liveGrants(db, caller, 'audit')) {
    const row = await find({ orgId: grant.from_org_id, columns: evidenceColumns(record) });
    if (!row) continue;
    await noteRead(services, caller, grant, record.name, id);
    return row;
  }
  return refuse('no_such_record');
}

function addRecordRoutes(app: App, services: RowKeeper, record: RecordType): void {
  const { db } = services;
  const isEvidence = evidenceColumns(record).length > 0;
  const config = {
    module: record.module,
    admitsSections: true,
    access: ROLES.filter(
      (role) => readableColumns(record, [role]).length > 0 || (role === 'auditor' && isEvidence),
    ),
  };
  // An auditor's rows lack what a grant withholds.
  const { shape } = presentedSchema(record);
  const withheld = Object.keys(record.columns).filter(
    (name) => isEvidence && !evidenceColumns(record).includes(name),
  );
  const item = z.object({
    ...shape,
    ...Object.fromEntries(withheld.map((name) => [name, z.optional(shape[name])])),
  });
  const filters = (record.indexes ?? []).map(
    (name) => [name, (record.columns[name]?.kind === 'id' ? input.id : input.name).optional()] as const,
  );
  const querystring = z.object({
    ...Object.fromEntries(filters),
    org_id: input.id.optional().describe('For an auditor: the organization whose evidence to list.'),
    ids: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(input.id).max(100))
      .optional()
      .describe('Only these, separated by commas.'),
    section: sectionFilter,
    ...periodFilters(record),
    changed_since: changedSince,
    limit: pageLimit,
    after: z
      .union([input.id, z.literal('')])
      .optional()
      .describe("The previous page's `next`."),
    archived: z.stringbool().default(false).describe('Lists the archived records instead.'),
  });

  app.get(
    `/api/${record.name}`,
    {
      config,
      schema: {
        summary: `List ${record.name}`,
        querystring,
        response: {
          200: z.object({
            items: z.array(item),
            next: z.string().nullable(),
            cursor: z.string().optional().describe('With `changed_since`: the one to give next time.'),
            more: z.boolean().optional().describe('With `changed_since`: whether to ask again at once.'),
          }),
        },
      },
    },
    async ({
      caller,
      query: { limit, after, archived, org_id, ids, section, from, until, changed_since, ...wanted },
    }) => {
      const access = await listAccess(services, narrowedTo(caller, section), record, org_id);
      const conditions = inPeriod(record, access.orgId, from, until);
      if (conditions.length > 0 && !access.columns.includes(dateColumnOf(record))) refuse('role_not_allowed');
      if (changed_since === undefined) conditions.push(sql`(deleted_at is not null) = ${archived}`);
      else if (after) refuse('field_unknown', { field: 'after' });
      if (ids) conditions.push(sql`id = any(${ids}::uuid[])`);
      if (after) conditions.push(sql`id > ${after}`);
      for (const [name, value] of Object.entries(wanted)) {
        if (!access.columns.includes(name)) refuse('role_not_allowed');
        conditions.push(sql`${sql.ref(name)} = ${value}`);
      }
      const { items, ...paging } = await readIn(db, access, async (tx) => {
        if (changed_since === undefined)
          return pageOf(await selectRows(tx, access, record, conditions, limit + 1), limit, (row) => row.id);
        conditions.push(await afterCursor(tx, access.orgId, changed_since));
        const rows = await selectRows(tx, access, record, conditions, limit + 1, sql`step, id`);
        const more = rows.length > limit;
        return {
          items: rows.slice(0, limit),
          next: null,
          more,
          cursor: cursorAt(await headOf(tx, access.orgId), more ? rows[limit - 1] : undefined),
        };
      });
      return { items: items.map((row) => present(record, row)), ...paging };
    },
  );

  app.get(
    `/api/${record.name}/:id`,
    {
      config,
      schema: {
        summary: `One of ${record.name}, also when archived`,
        params: idParams,
        response: { 200: item },
      },
    },
    async ({ caller, params }) => present(record, await findRow(services, caller, record, recordId(params))),
  );
}

export const recordRoutes: Routes<RowKeeper> = (app, services) => {
  for (const record of RECORDS) addRecordRoutes(app, services, record);
};
