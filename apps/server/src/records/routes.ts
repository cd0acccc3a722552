import { input } from '@trace/domain/commands/input';
import { ROLES } from '@trace/domain/organizations/roles';
import { present, presentedSchema } from '@trace/domain/records/present';
import { readableColumns, type AnyRow, type RecordType } from '@trace/domain/records/record-type';
import { RECORDS } from '@trace/domain/records/registry';
import { refuse } from '@trace/domain/refusals';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { readOrg, type Database } from '../database/database.ts';
import { pageLimit, pageOf } from '../http/paging.ts';
import { idParams, recordId, type App, type Routes } from '../http/routes.ts';
import type { Caller } from '../sign-in/credentials.ts';

async function selectRows(
  db: Database,
  { orgId, actor }: Caller,
  record: RecordType,
  conditions: RawBuilder<unknown>[],
  limit: number,
): Promise<AnyRow[]> {
  const columns = ['org_id', ...readableColumns(record, actor.roles)].map((name) => sql.ref(name));
  const query = sql<AnyRow>`
    select ${sql.join(columns)} from ${sql.table(record.name)}
    where ${sql.join([sql`org_id = ${orgId}`, ...conditions], sql` and `)} order by id limit ${limit}`;
  return (await readOrg(db, orgId, (tx) => query.execute(tx))).rows;
}

function addRecordRoutes(app: App, db: Database, record: RecordType): void {
  const config = { access: ROLES.filter((role) => readableColumns(record, [role]).length > 0) };
  const item = presentedSchema(record);
  const filters = (record.indexes ?? []).map(
    (name) => [name, (record.columns[name]?.kind === 'id' ? input.id : input.name).optional()] as const,
  );
  const querystring = z.object({
    ...Object.fromEntries(filters),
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
        response: { 200: z.object({ items: z.array(item), next: z.string().nullable() }) },
      },
    },
    async ({ caller, query: { limit, after, archived, ...wanted } }) => {
      const conditions = [sql`(deleted_at is not null) = ${archived}`];
      if (after) conditions.push(sql`id > ${after}`);
      for (const [name, value] of Object.entries(wanted)) {
        if (!readableColumns(record, caller.actor.roles).includes(name)) refuse('role_not_allowed');
        conditions.push(sql`${sql.ref(name)} = ${value}`);
      }
      const { items, next } = pageOf(
        await selectRows(db, caller, record, conditions, limit + 1),
        limit,
        (row) => row.id,
      );
      return { items: items.map((row) => present(record, row)), next };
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
    async ({ caller, params }) => {
      const [row] = await selectRows(db, caller, record, [sql`id = ${recordId(params)}`], 1);
      return present(record, row ?? refuse('no_such_record'));
    },
  );
}

export const recordRoutes: Routes = (app, { db }) => {
  for (const record of RECORDS) addRecordRoutes(app, db, record);
};
