import type { LocalDb } from './tables.ts';

export interface Settings {
  device_id: string;
  /** Where the next pull starts. Without one it starts afresh, and replaces the replica. */
  cursor?: string;
  /** The last cursor whose rows are in the replica. */
  seen?: string;
  prefix?: string;
  lot_serial?: string;
  public_url?: string;
  /** As JSON. */
  map_styles?: string;
  /** `off` while the device syncs only when asked. */
  auto_sync?: string;
  last_sync_at?: string;
  /** What the user chose last time in each form, as JSON. */
  remembered?: string;
  /** The erased producers of whom nothing is left here, as JSON. */
  forgotten?: string;
  /** The last answers of the organization's own dashboard, as JSON. */
  last_figures?: string;
  /** The tables and columns that the replica was last shaped for. */
  replica_shape?: string;
  indexes_suspended?: string;
}

export async function readSettings(db: LocalDb): Promise<Settings> {
  const rows = await db.selectFrom('settings').selectAll().execute();
  return Object.fromEntries(rows.map(({ name, value }) => [name, value])) as unknown as Settings;
}

export async function writeSettings(db: LocalDb, settings: Partial<Settings>): Promise<void> {
  const rows = Object.entries(settings).map(([name, value]) => ({ name, value: value ?? '' }));
  await db.insertInto('settings').orReplace().values(rows).execute();
}
