import { vacuumGrownTables } from '../database/upkeep.ts';
import type { ServerManifest } from '../http/manifest.ts';
import { forgetOldCounts } from '../http/shared-rate-limit.ts';
import { syncRoutes, type SyncNeeds } from './routes.ts';

export const syncManifest: ServerManifest<SyncNeeds> = {
  routes: [syncRoutes],
  jobs: [
    {
      name: 'vacuum',
      everyMinutes: 0.5,
      run: async ({ db, config }) => (config.DATABASE_URL ? undefined : vacuumGrownTables(db)),
    },
    { name: 'old request counts', everyMinutes: 60, run: ({ db }) => forgetOldCounts(db) },
  ],
};
