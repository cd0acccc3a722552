import type { ForestNeeds } from '../eudr/datasets.ts';
import type { ServerManifest } from '../http/manifest.ts';
import { catchUpSourcing } from './deliveries.ts';
import { forestRoutes } from './forest-routes.ts';
import { sourcingRoutes } from './routes.ts';

export const sourcingManifest: ServerManifest<ForestNeeds> = {
  routes: [sourcingRoutes, forestRoutes],
  jobs: [{ name: 'sourcing figures', everyMinutes: 1 / 60, run: catchUpSourcing }],
};
