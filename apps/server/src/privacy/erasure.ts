import { personalFields } from '@trace/domain/engine/personal-fields';
import { commandOfType, COMMANDS, HOLDINGS, withdrawConsent } from '@trace/domain/modules';
import { anonymous } from '@trace/domain/privacy/anonymous';
import { erasePerson } from '@trace/domain/privacy/erasure';
import { orgOfPhoto, photoKeysIn } from '@trace/domain/values/photo-key';
import { sql, type RawBuilder } from 'kysely';
import { json } from '../database/database.ts';
import { eachAlone } from '../http/each-alone.ts';
import { deletePhotos, type PhotoKeeper } from '../photos/sweep.ts';
import { runAsServer } from '../sync/push.ts';
import { eraseMentions } from './mentions.ts';

/** The id of a producer or a person, and of each row that is held on them. */
export const subjectsOf = (orgId: unknown, producerId: unknown): RawBuilder<string> =>
  sql`array(select ${producerId}::uuid union all select id from cases where org_id = ${orgId} and person_id = ${producerId} ${sql.join(
    HOLDINGS.map(
      (record) =>
        sql`union all select id from ${sql.table(record.name)} where org_id = ${orgId} and producer_id = ${producerId}`,
    ),
    sql` `,
  )})`;

/** For each command, the fields of its logged data that an erasure takes out. */
const tellingFields = (): object[] =>
  COMMANDS.map((command) => {
    const fields = personalFields(command).telling;
    return { type: command.type, fields, patterns: fields.map((field) => `%"${field}":%`) };
  });

const UUIDS = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

interface Erasure {
  org_id: string;
  id: string;
  owner_org_id: string;
  code_digest: string | null;
  subjects: string[];
}

async function finish(
  services: PhotoKeeper,
  { org_id, id, owner_org_id, code_digest, subjects }: Erasure,
): Promise<void> {
  const { db } = services;
  const personal = await db
    .selectFrom('change_personal')
    .select(['change_id', 'data'])
    .where('org_id', '=', org_id)
    // A plot or a purchase may have been recorded under someone else, or under a code alone.
    .where(
      sql<boolean>`(subject_id = any(${subjects}::uuid[]) or change_id in (select id from changes
      where org_id = ${org_id} and type in ('plot.create', 'plot.update', 'purchase.record') and data::jsonb ->> 'id' = any(${subjects}::text[])))`,
    )
    .execute();
  // The erasure is run once more, since work from a device that had not heard of it may have written rows
  // since.
  const isPerson = await db
    .selectFrom('people')
    .select('id')
    .where('org_id', '=', org_id)
    .where('id', '=', id)
    .executeTakeFirst();
  if (isPerson) await runAsServer(services, org_id, erasePerson, { person_id: id });
  else await runAsServer(services, owner_org_id, withdrawConsent, { producer_id: id });
  // The log names every photo that a row has ever had.
  const keys = personal.flatMap(({ data }) => photoKeysIn(data)).filter((key) => orgOfPhoto(key) === org_id);
  await deletePhotos(services, keys);
  const withoutMentions = await eraseMentions(services, org_id, id);
  if (code_digest) await services.journal.add([{ kind: 'code_erased', org_id, id, code_digest }]);
  const theirs = new Set(subjects);
  await services.changeJournal.revise(org_id, ({ type, data }) => {
    const command = commandOfType(type);
    const isAboutThem = JSON.stringify(data)
      .match(UUIDS)
      ?.some((named) => theirs.has(named));
    return command && isAboutThem
      ? anonymous(command, data as Record<string, unknown>, theirs)
      : withoutMentions(data as object);
  });
  const mentionsThem = sql`data ~ ${subjects.join('|')}`;
  // Few log entries have a field that could describe a person. Testing for one first spares the slow search
  // for ids in all the rest.
  await sql`update changes set data = (data::jsonb - telling.fields)::text, details = details - 'code'
    from jsonb_to_recordset(${json(tellingFields())}) as telling (type text, fields text[], patterns text[])
    where org_id = ${org_id} and changes.type = telling.type
      and case when details ? 'code' or data like any(patterns) then ${mentionsThem} end`.execute(db);
  // A decision on many producers at once has one reason, and no single subject, so it is found by searching
  // its data. `offset 0` keeps Postgres from running that search on other rows.
  await sql`delete from change_personal
    where org_id = ${org_id} and (change_id = any(${personal.map((row) => row.change_id)}::uuid[])
      or case when subject_id is null then exists (
        select from changes where org_id = ${org_id} and id = change_id and ${mentionsThem} offset 0) end)`.execute(
    db,
  );
}

/**
 * Does what a command cannot: deletes photos, and rewrites the journal and the audit log. The log's personal fields go last, and
 * while any is left the erasure counts as unfinished, so a crash or late work is caught by the next run.
 */
export async function finishErasures(services: PhotoKeeper, ownerId?: string): Promise<void> {
  const { rows } = await sql<Erasure>`
    select org_id, id, owner_org_id, code_digest, to_jsonb(held.ids) as subjects
    from erasures erased, lateral (select ${subjectsOf(sql`erased.org_id`, sql`erased.id`)} as ids offset 0) held
    where ${ownerId ? sql`owner_org_id = ${ownerId}` : sql`true`}
      and exists (select from change_personal where org_id = erased.org_id and subject_id = any(held.ids))`.execute(
    services.db,
  );
  // If someone asked for this erasure, they must hear of a failure. The job only logs one, and goes on to the
  // next erasure.
  if (ownerId) for (const erasure of rows) await finish(services, erasure);
  else await eachAlone(services.log, rows, (erasure) => finish(services, erasure));
}
