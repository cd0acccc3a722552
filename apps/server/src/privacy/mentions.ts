import type { AnyRow } from '@trace/domain/engine/record-type';
import { RECORDS } from '@trace/domain/modules';
import {
  finderOf,
  mapNotes,
  mapTexts,
  notesOf,
  patternOf,
  struck,
  type Mention,
} from '@trace/domain/privacy/mentions';
import type { SentNote } from '@trace/domain/privacy/records';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';
import { strikeMentions } from '../sync/server-commands.ts';

const IDENTIFIERS = ['name', 'mobile_money', 'national_id'];

const LOGS = [
  ['changes', 'id'],
  ['change_personal', 'change_id'],
] as const;

/**
 * Patterns for the names and numbers that the log has had for a producer. One that another member also has is
 * left out, since a mention may be of that member.
 */
async function patternsOf(db: Database, orgId: string, producerId: string): Promise<string[]> {
  const { rows } = await sql<{ field: string; value: string }>`
    select distinct key as field, value from change_personal, jsonb_each_text(data::jsonb)
    where org_id = ${orgId} and subject_id = ${producerId} and key = any(${IDENTIFIERS}::text[]) and value is not null`.execute(
    db,
  );
  const patterns = [];
  for (const { field, value } of rows) {
    const pattern = patternOf(value);
    if (!pattern) continue;
    const sharing = sql`select from producers where org_id = ${orgId} and ${sql.ref(field)} ~ ${`^(${pattern})$`} limit 1`;
    if ((await sharing.execute(db)).rows.length === 0) patterns.push(pattern);
  }
  return patterns;
}

/**
 * Removes a producer's names and numbers from the notes on other records, and from the log. It returns a
 * function that does the same to a change's data.
 */
export async function eraseMentions(
  services: Committer,
  orgId: string,
  producerId: string,
): Promise<(data: object) => object> {
  const { db } = services;
  const patterns = await patternsOf(db, orgId, producerId);
  if (patterns.length === 0) return (data) => data;
  const [find, anywhere] = [finderOf(patterns), patterns.join('|')];

  const mentions: Mention[] = [];
  for (const record of RECORDS) {
    for (const column of notesOf(record)) {
      const { rows } = await sql<AnyRow>`select id, ${sql.ref(column)} from ${sql.table(record.name)}
        where org_id = ${orgId} and ${sql.ref(column)}::text ~ ${anywhere}`.execute(db);
      for (const { id, [column]: value } of rows)
        mapTexts(value, (text, key) => {
          const ranges = find(text);
          if (ranges.length > 0)
            mentions.push({ record: record.name, id, column, key, length: text.length, ranges });
          return text;
        });
    }
  }

  const logged = [];
  const sent_notes: SentNote[] = [];
  for (const [table, idColumn] of LOGS) {
    const { rows } = await sql<{ id: string; data: string }>`
      select ${sql.ref(idColumn)} as id, data from ${sql.table(table)} where org_id = ${orgId} and data ~ ${anywhere}`.execute(
      db,
    );
    for (const { id, data } of rows) {
      const without = mapNotes(JSON.parse(data) as object, (text, field, key) => {
        const ranges = find(text);
        if (ranges.length > 0) sent_notes.push({ change_id: id, field, key });
        return struck(text, ranges);
      });
      logged.push(sql`update ${sql.table(table)} set data = ${JSON.stringify(without)}
        where org_id = ${orgId} and ${sql.ref(idColumn)} = ${id}`);
    }
  }
  // The log is rewritten last, so that after a crash the next run finds the same notes.
  if (mentions.length + sent_notes.length > 0)
    await runAsServer(services, orgId, strikeMentions, { mentions, erasure_id: producerId, sent_notes });
  for (const update of logged) await update.execute(db);
  return (data) => mapNotes(data, (text) => struck(text, find(text)));
}
