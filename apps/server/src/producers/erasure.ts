import { orgOfPhoto, photoKeysIn } from '@trace/domain/photos/key';
import { HOLDINGS, TELLING_KEYS, withdrawConsent } from '@trace/domain/producers/erasure';
import { sql, type RawBuilder } from 'kysely';
import type { Services } from '../services.ts';
import { runAsServer } from '../sync/push.ts';

/** The id of a producer and of each row that is held on them. */
export const subjectsOf = (orgId: unknown, producerId: unknown): RawBuilder<string> =>
  sql`array(select ${producerId}::uuid ${sql.join(
    HOLDINGS.map(
      ({ record }) =>
        sql`union all select id from ${sql.table(record.name)} where org_id = ${orgId} and producer_id = ${producerId}`,
    ),
    sql` `,
  )})`;

interface Erasure {
  org_id: string;
  id: string;
  owner_org_id: string;
  subjects: string[];
}

async function finish(services: Services, { org_id, id, owner_org_id, subjects }: Erasure): Promise<void> {
  const { db, photos } = services;
  const personal = await db
    .selectFrom('change_personal')
    .select(['change_id', 'data'])
    .where('org_id', '=', org_id)
    .where(sql<boolean>`subject_id = any(${subjects}::uuid[])`)
    .execute();
  // Work from a device that had not heard of the erasure may have written rows since.
  await runAsServer(services, owner_org_id, withdrawConsent, { producer_id: id });
  // The log names every photo that a row has ever had.
  for (const key of personal.flatMap(({ data }) => photoKeysIn(data)))
    if (orgOfPhoto(key) === org_id) await photos.delete(key);
  // Few entries have anything telling, and looking for that first spares the long search for ids in all the rest.
  const isTelling = sql`details ? 'code' or data like any(${TELLING_KEYS.map((key) => `%"${key}":%`)}::text[])`;
  await sql`update changes set data = (data::jsonb - ${TELLING_KEYS}::text[])::text, details = details - 'code'
    where org_id = ${org_id} and case when ${isTelling} then data ~ ${subjects.join('|')} end`.execute(db);
  await sql`delete from change_personal
    where org_id = ${org_id} and change_id = any(${personal.map((row) => row.change_id)}::uuid[])`.execute(
    db,
  );
}

/**
 * Does what a command cannot: deletes photos and rewrites the audit log. The log's personal fields go last, and
 * while any is left the erasure counts as unfinished, so a crash or late work is caught by the next run.
 */
export async function finishErasures(services: Services): Promise<void> {
  const { rows } = await sql<Erasure>`
    select org_id, id, owner_org_id, to_jsonb(held.ids) as subjects
    from erasures erased, lateral (select ${subjectsOf(sql`erased.org_id`, sql`erased.id`)} as ids offset 0) held
    where exists (select from change_personal where org_id = erased.org_id and subject_id = any(held.ids))`.execute(
    services.db,
  );
  for (const erasure of rows) await finish(services, erasure);
}
