import { readableColumns } from '@trace/domain/engine/clearance';
import { present } from '@trace/domain/engine/present';
import type { AnyRow } from '@trace/domain/engine/record-type';
import { refuse } from '@trace/domain/engine/refusals';
import { producers } from '@trace/domain/farms/producers/records';
import { HOLDINGS } from '@trace/domain/modules';
import { orgOfPhoto, photoKeysIn } from '@trace/domain/values/photo-key';
import { sql } from 'kysely';
import type { Database, OrgTransaction } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import type { PhotoStore } from '../photos/store.ts';
import { readAs } from '../sync/parts.ts';
import { IS_UNSEALED } from '../sync/server-commands.ts';
import { subjectsOf } from './erasure.ts';

async function readHeld(tx: OrgTransaction, { orgId, actor }: Caller, id: string): Promise<object> {
  const producer = await tx
    .selectFrom('producers')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  const held: Record<string, unknown> = {
    producer: present(producers, producer ?? refuse('no_such_record')),
  };
  for (const record of HOLDINGS.filter((each) => !each.isSealed)) {
    const columns = ['org_id', ...readableColumns(record, actor.roles)].map((name) => sql.ref(name));
    const { rows } = await sql<AnyRow>`select ${sql.join(columns)} from ${sql.table(record.name)}
      where org_id = ${orgId} and producer_id = ${id} order by created_at, id`.execute(tx);
    held[record.name] = rows.map((row) => present(record, row));
  }
  const history = await sql`
    select type, acted_at, user_id, personal.data::jsonb as data from change_personal personal
    join changes on changes.org_id = personal.org_id and changes.id = change_id
    where personal.org_id = ${orgId} and subject_id = any(${subjectsOf(orgId, id)}) and personal.data <> '{}'
      and ${IS_UNSEALED} order by position`.execute(tx);
  return { ...held, history: history.rows };
}

export const producerRoutes: Routes<{ db: Database; photos: PhotoStore }> = (app, { db, photos }) => {
  app.get(
    '/api/producers/:id/export',
    {
      config: { access: ['admin', 'ims_manager'], admitsSections: true },
      schema: { summary: 'All that is held on a producer, with earlier values and photos', params: idParams },
    },
    async ({ caller, params }) => {
      const held = await readAs(db, caller, (tx) => readHeld(tx, caller, recordId(params)));
      const pictures: Record<string, string> = {};
      for (const key of new Set(photoKeysIn(JSON.stringify(held)))) {
        const jpeg = orgOfPhoto(key) === caller.orgId && (await photos.read(key));
        if (jpeg) pictures[key] = `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
      }
      return { ...held, photos: pictures };
    },
  );
};
