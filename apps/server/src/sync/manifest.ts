import { vacuumGrownTables } from '../database/upkeep.ts';
import type { ServerManifest } from '../http/manifest.ts';
import { forgetOldCounts } from '../http/server-rate-limit.ts';
import { handInRoutes } from './hand-ins.ts';
import { syncRoutes, type SyncNeeds } from './routes.ts';

export const syncManifest: ServerManifest<SyncNeeds> = {
  routes: [syncRoutes, handInRoutes],
  jobs: [
    {
      name: 'vacuum',
      everyMinutes: 0.5,
      run: async ({ db, config }) => (config.DATABASE_URL ? undefined : vacuumGrownTables(db)),
    },
    { name: 'clock', everyMinutes: 10, run: ({ clock }) => clock.note() },
    { name: 'old request counts', everyMinutes: 60, run: ({ db }) => forgetOldCounts(db) },
  ],
};
