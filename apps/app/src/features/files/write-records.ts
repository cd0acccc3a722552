import { listOf } from '@trace/device/storage/replica';
import type { LocalDb } from '@trace/device/storage/tables';
import type { Format } from '@trace/formats/exports/kinds';
import { sql } from 'kysely';
import { loadFormats } from './load-formats';

export type ExportedRecords = 'producers' | 'plots' | 'purchases';

/** The column by which each kind names a row of a large table. Other tables are read whole. */
const REFERENCES: Record<ExportedRecords, Record<string, string>> = {
  producers: { producers: 'id' },
  plots: { plots: 'id', producers: 'producer_id' },
  purchases: { purchases: 'id', producers: 'producer_id', plots: 'plot_id', lots: 'lot_id' },
};

/** Whole records, which can be imported again. With no ids, the headers alone. */
export async function writeRecords(
  db: LocalDb,
  kind: ExportedRecords,
  format: Format,
  ids: string[],
): Promise<Uint8Array> {
  const formats = await loadFormats();
  const held = await formats.loadHeld(formats.IMPORTERS[kind].tables, (table) => {
    const column = REFERENCES[kind][table];
    const isNamed = (by: string): ReturnType<typeof sql<boolean>> =>
      sql<boolean>`id in (select ${sql.ref(by)} from ${sql.table(kind)} where id in ${listOf(ids)})`;
    const all = db.selectFrom(table).selectAll();
    return (column ? all.where(isNamed(column)) : all).execute();
  });
  return formats.writeRecords(kind, format, held, ids);
}
