import type { Database } from '../database/database.ts';
import type { Routes } from './routes.ts';

/** A job looks for what is due and is safe to run twice, so it catches up after downtime and needs no leader. */
export interface Job<Needs> {
  name: string;
  everyMinutes: number;
  run: (services: Needs) => Promise<unknown>;
}

/** All that a feature adds to the server, with the services that this needs. */
export interface ServerManifest<Needs = { db: Database }> {
  routes?: readonly Routes<Needs>[];
  jobs?: readonly Job<Needs>[];
}
