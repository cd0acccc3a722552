import { stepSeenAt } from '@trace/domain/engine/cursor';
import type { LocalDb } from './tables.ts';

/** An admin has ended the session, or the server has not been reached for longer than the organization allows. */
export type Lock = 'revoked' | 'silent';

export interface Settings {
  device_id: string;
  /** Where the next pull starts. Without one it starts afresh, and replaces the replica. */
  cursor?: string;
  /** The last cursor whose rows are in the replica. */
  seen?: string;
  /** Where the feed stood after the last push, until the rows of that push have been pulled. */
  pushed?: string;
  /** The columns, as `table.column` and separated by commas, that an upgrade added and no pull has filled. */
  lacks?: string;
  /** The day that the window was widened to, and when. */
  reach_back_to?: string;
  reach_back_at?: string;
  prefix?: string;
  lot_serial?: string;
  public_url?: string;
  /** The addresses of the map's backgrounds, as JSON. */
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
  /** When the server was last restored, as far as this device has sent its photos again for that. */
  restored_at?: string;
  /** Why the device may not be used until it has synced. */
  lock?: Lock;
  /** Set while the file may still hold the bytes of what was erased. */
  needs_scrub?: string;
  indexes_suspended?: string;
}

/** A setting that was cleared is stored empty, and reads as one that was never set. */
export async function readSettings(db: LocalDb): Promise<Settings> {
  const rows = await db.selectFrom('settings').selectAll().where('value', '<>', '').execute();
  return Object.fromEntries(rows.map(({ name, value }) => [name, value])) as unknown as Settings;
}

export async function writeSettings(db: LocalDb, settings: Partial<Settings>): Promise<void> {
  const rows = Object.entries(settings).map(([name, value]) => ({ name, value: value ?? '' }));
  await db.insertInto('settings').orReplace().values(rows).execute();
}

/** The server's time at the last change that this device has pulled. */
export async function lastHeardAt(db: LocalDb): Promise<string | undefined> {
  const seen = await db.selectFrom('settings').select('value').where('name', '=', 'seen').executeTakeFirst();
  return seen?.value ? new Date(stepSeenAt(seen.value)).toISOString() : undefined;
}
