import type { Clock } from '../outbox/enqueue.ts';
import type { Owner } from '../outbox/local-batch.ts';
import type { LocalDb } from '../storage/tables.ts';
import type { ServerApi } from './server-api.ts';

export interface Written {
  /** A page of a pull, with more to come. */
  isPartial?: boolean;
}

/** What one round of sync works with. */
export interface Link {
  db: LocalDb;
  api: ServerApi;
  owner: Owner;
  clock: Clock;
  deviceId: string;
  /** A transaction, after which screens are told to read again. */
  write<Result>(work: (db: LocalDb) => Promise<Result>, written?: Written): Promise<Result>;
}
