import type { Clock } from '../outbox/enqueue.ts';
import type { Owner } from '../outbox/local-batch.ts';
import type { LocalDb } from '../storage/tables.ts';
import type { Pace } from './pace.ts';
import type { ServerApi } from './server-api.ts';

export interface Written {
  /** A page of a pull, with more to come. */
  isPartial?: boolean;
}

export interface Network {
  up: Pace;
  down: Pace;
  /** How many requests have got through. A sync that was cut after making progress is tried again at once. */
  progress: number;
  /** The last position in the outbox that was answered in a round that has not finished. */
  askedUpTo: number;
}

/** What one round of sync works with. */
export interface Link {
  db: LocalDb;
  api: ServerApi;
  owner: Owner;
  clock: Clock;
  deviceId: string;
  /** What this run of the app has learnt of the network. */
  network: Network;
  /** A transaction, after which screens are told to read again. */
  write<Result>(work: (db: LocalDb) => Promise<Result>, written?: Written): Promise<Result>;
}
