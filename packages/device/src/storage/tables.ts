import type { Details, RefusalCode } from '@trace/domain/engine/refusals';
import type { Tables as RecordTables } from '@trace/domain/modules';
import type { Generated, Kysely, Selectable } from 'kysely';

export type SyncState = 'synced' | 'pending' | 'conflict';

/** What a device adds to each record. `search` is its searchable columns, folded. */
export interface LocalColumns {
  sync_state: SyncState;
  search: string | null;
}

export type EntryState =
  /** Not answered yet. */
  | 'queued'
  /** Accepted, and its rows not pulled yet. */
  | 'applied'
  /** Accepted and pulled. Kept for a while, in case the server goes back to a backup. */
  | 'settled'
  /** Was settled, and must be sent again because the server has gone back to a backup. */
  | 'resend'
  | 'waiting'
  | 'held'
  | 'refused'
  | 'conflict'
  /** Discarded while it was waiting or held, which the server has yet to hear. */
  | 'withdrawn';

interface OutboxTable {
  position: Generated<number>;
  id: string;
  type: string;
  schema_version: number;
  data: Record<string, unknown>;
  acted_at: string;
  seen: string;
  state: EntryState;
  code: RefusalCode | null;
  details: Details | null;
  answered_at: string | null;
  /** The server's word on when it accepted the change, and with which rights. */
  receipt: string | null;
}
export type Entry = Selectable<OutboxTable>;

export type Tables = { [Name in keyof RecordTables]: RecordTables[Name] & LocalColumns } & {
  outbox: OutboxTable;
  /** The server's version of each row that unsent work has changed, as JSON; null where that work made the row. */
  confirmed: { record: string; id: string; row: string | null };
  /** The pages of a pull that is not complete yet, as JSON. */
  pages: { position: Generated<number>; page: string };
  /** Rows from before the device's window, which a screen has fetched. */
  borrowed: { record: string; id: string; borrowed_at: string };
  /** The producers of rows that have left the device, kept while a change in the outbox names those rows. */
  former_rows: { id: string; producer_id: string };
  settings: { name: string; value: string };
  drafts: { name: string; data: Record<string, unknown> };
  /** A photo is `taken` until a saved change names it. `jpeg` is in base64. */
  photos: {
    key: string;
    state: 'taken' | 'pending' | 'uploaded';
    taken_at: string;
    sent_at: string | null;
    jpeg: string;
  };
};

/** A user's own copy of their organization's records, with their unsent work laid over it. */
export type LocalDb = Kysely<Tables>;
