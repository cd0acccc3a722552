import type { ServerManifest } from '../http/manifest.ts';
import type { RowKeeper } from '../sync/journal-lines.ts';
import type { ForestNeeds } from './datasets.ts';
import { epcisRoutes } from './epcis-routes.ts';
import { plotRoutes } from './plot-routes.ts';
import { eudrRoutes } from './routes.ts';
import { screenDuePlots } from './screenings.ts';

export const eudrManifest: ServerManifest<ForestNeeds & RowKeeper & { publicUrl: string }> = {
  routes: [eudrRoutes, plotRoutes, epcisRoutes],
  jobs: [{ name: 'screening', everyMinutes: 5, run: screenDuePlots }],
};
