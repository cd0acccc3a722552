import { personalFields } from '@trace/domain/engine/personal-fields';
import { areaHa } from '@trace/domain/farms/plots/area';
import type { PlotGeometry } from '@trace/domain/farms/plots/geometry';
import { tidyGeometry } from '@trace/domain/farms/plots/tidy';
import { aliasOf } from '@trace/domain/farms/producers/alias';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import type { Answer } from '@trace/domain/inspections/records';
import { commandOfType, HOLDINGS, isIntent, readIntent } from '@trace/domain/modules';
import { GONE } from '@trace/domain/privacy/erasure';
import { photoKeysIn } from '@trace/domain/values/photo-key';
import { sql, type RawBuilder } from 'kysely';
import type { Link } from '../link/link.ts';
import { listOf } from '../storage/replica.ts';
import { readSettings, writeSettings } from '../storage/settings.ts';
import type { Entry, EntryState, LocalDb } from '../storage/tables.ts';

const ANSWERED = new Set<EntryState>(['settled', 'refused', 'conflict']);

/** Metres in a degree of longitude and of latitude, on the equator. */
const DEGREE_M = [111_319.49, 110_574.28] as const;

/** A boundary of the same area, at sea off the Gulf of Guinea. A purchase's quota rests on the area alone. */
function nowhere(geometry: PlotGeometry): PlotGeometry {
  if (geometry.type === 'Point') return { type: 'Point', coordinates: [0.5, 0.5] };
  const side_m = Math.sqrt(areaHa(geometry) * 10_000);
  const [east, north] = [0.5 + side_m / DEGREE_M[0], 0.5 + side_m / DEGREE_M[1]];
  return {
    type: 'Polygon',
    coordinates: [
      [
        [0.5, 0.5],
        [east, 0.5],
        [east, north],
        [0.5, north],
        [0.5, 0.5],
      ],
    ],
  };
}

/** What is left of a change without the person. It can still be resent after a restore, so that no figure is lost. */
function anonymous({ type, data }: Entry): Entry['data'] {
  const command = commandOfType(type);
  const telling = command ? personalFields(command).telling : [];
  const rest = Object.fromEntries(Object.entries(data).filter(([key]) => !telling.includes(key)));
  if (type === producerCommands.create.type) [rest.name, rest.code] = Array(2).fill(aliasOf(String(data.id)));
  // A status or a ruling still decides claims, and cannot be sent without its reason.
  for (const key of ['reason', 'resolution', 'evidence']) if (data[key]) rest[key] = GONE;
  if (data.geometry) rest.geometry = nowhere(tidyGeometry(data.geometry as PlotGeometry).geometry);
  if (Array.isArray(data.answers))
    rest.answers = (data.answers as Answer[]).map(({ requirement_id, value }) => ({ requirement_id, value }));
  return rest;
}

/** Returns false while some change about the producer has yet to be answered. */
async function forget(db: LocalDb, producerId: string): Promise<boolean> {
  const subjects = [
    sql`select ${producerId} as id`,
    ...HOLDINGS.map(
      (record) => sql`select id from ${sql.table(record.name)} where producer_id = ${producerId}`,
    ),
  ];
  const { rows } = await sql<{ id: string }>`${sql.join(subjects, sql` union all `)}`.execute(db);
  const mentions = (text: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`exists (select 1 from json_each(${rows.map(({ id }) => id)}) subject where instr(${text}, subject.value))`;

  const inDraft = mentions(sql`drafts.name || drafts.data`);
  const drafts = await db.deleteFrom('drafts').where(inDraft).returning('data').execute();
  const entries = await db
    .selectFrom('outbox')
    .selectAll()
    .where(mentions(sql`outbox.data`))
    .execute();
  await db
    .deleteFrom('photos')
    .where('key', 'in', listOf(photoKeysIn(JSON.stringify([drafts, entries]))))
    .execute();
  for (const entry of entries.filter(({ state }) => ANSWERED.has(state))) {
    const data = anonymous(entry);
    if (isIntent(readIntent({ ...entry, data })))
      await db.updateTable('outbox').set({ data }).where('id', '=', entry.id).execute();
    else await db.deleteFrom('outbox').where('id', '=', entry.id).execute();
  }
  return entries.every(({ state }) => ANSWERED.has(state));
}

/** The pull has blanked the records of erased producers. This clears them from the queue, drafts and photos. */
export async function forgetErased(link: Link): Promise<void> {
  const forgotten = JSON.parse((await readSettings(link.db)).forgotten ?? '[]') as string[];
  const due = await link.db
    .selectFrom('erasures')
    .select('id')
    .where('id', 'not in', listOf(forgotten))
    .execute();
  if (due.length === 0) return;
  await link.write(async (db) => {
    for (const { id } of due) if (await forget(db, id)) forgotten.push(id);
    // The dashboard's stored figures place producers on a map.
    await writeSettings(db, {
      forgotten: JSON.stringify(forgotten),
      last_figures: undefined,
      needs_scrub: 'yes',
    });
  });
}
