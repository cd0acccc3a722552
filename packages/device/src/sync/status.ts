import { heldAt, stepSeenAt } from '@trace/domain/engine/cursor';
import type { Held } from '@trace/domain/engine/part';
import { Refusal } from '@trace/domain/engine/refusals';
import { Unreachable } from '../link/server-api.ts';
import { readSettings, type Lock } from '../storage/settings.ts';
import type { EntryState, LocalDb } from '../storage/tables.ts';

/** Why the last sync did not finish. None of these costs the user any work. */
export type SyncFailure = 'offline' | 'signed_out' | 'server' | 'storage';

export interface StoredStatus {
  /** Changes that the server has not answered yet. */
  pending: number;
  /** Changes that wait for another one. */
  waiting: number;
  /** Refusals and conflicts, which need the user. */
  problems: number;
  /** Photos that saved changes name, and the server does not have yet. */
  pendingPhotos: number;
  /** Off, the device syncs only when asked. */
  isAutoSync: boolean;
  lastSyncAt?: string;
  /** The server's time at the last change that this device has pulled. Its own clock cannot rightly be earlier. */
  heardAt?: string;
  /** The address that labels point to. */
  publicUrl?: string;
  /** What the device holds, unless that is everything. */
  held?: Held;
  /** While it is set, the device takes no work and the app shows no record. */
  lock?: Lock;
}

export interface SyncStatus extends StoredStatus {
  isSyncing: boolean;
  /** Rows received so far in the running sync. */
  pulledRows: number;
  failure?: SyncFailure;
}

/** What only this device has: changes and photos. */
export const unsentIn = ({ pending, pendingPhotos }: StoredStatus): number => pending + pendingPhotos;

export const isRevocation = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'signed_out' && error.details.cause === 'revoked';

export function failureOf(error: unknown): SyncFailure {
  if (error instanceof Unreachable) return 'offline';
  if (error instanceof Refusal) return error.code === 'signed_out' ? 'signed_out' : 'server';
  return 'storage';
}

export async function readStoredStatus(db: LocalDb): Promise<StoredStatus> {
  const counted = await db
    .selectFrom('outbox')
    .select(({ fn }) => ['state', fn.countAll<number>().as('count')])
    .where('state', 'in', ['queued', 'resend', 'withdrawn', 'waiting', 'held', 'refused', 'conflict'])
    .groupBy('state')
    .execute();
  const total = (...states: EntryState[]): number =>
    counted.reduce((sum, { state, count }) => sum + (states.includes(state) ? count : 0), 0);
  const { last_sync_at, public_url, auto_sync, seen, lock } = await readSettings(db);
  const photos = await db
    .selectFrom('photos')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('state', '=', 'pending')
    .executeTakeFirstOrThrow();
  return {
    pendingPhotos: photos.count,
    held: heldAt(seen ?? ''),
    isAutoSync: auto_sync !== 'off',
    heardAt: seen && new Date(stepSeenAt(seen)).toISOString(),
    pending: total('queued', 'resend', 'withdrawn'),
    waiting: total('waiting', 'held'),
    problems: total('refused', 'conflict'),
    lastSyncAt: last_sync_at,
    publicUrl: public_url,
    lock: lock || undefined,
  };
}
