import type { ServerManifest } from '../http/manifest.ts';
import type { Committer } from '../sync/batch.ts';
import type { RowKeeper } from '../sync/journal-lines.ts';
import type { ForestNeeds } from './datasets.ts';
import { diligenceRoutes } from './diligence-routes.ts';
import { epcisRoutes } from './epcis-routes.ts';
import { plotRoutes } from './plot-routes.ts';
import { spreadLists } from './regulation-lists.ts';
import { eudrRoutes } from './routes.ts';
import { screenDuePlots } from './screenings.ts';
import { attendToNewPlots } from './shape-flaws.ts';

export const eudrManifest: ServerManifest<ForestNeeds & Committer & RowKeeper & { publicUrl: string }> = {
  routes: [eudrRoutes, diligenceRoutes, plotRoutes, epcisRoutes],
  jobs: [
    { name: 'new plots', everyMinutes: 0.25, run: attendToNewPlots },
    { name: 'screening', everyMinutes: 5, run: screenDuePlots },
    { name: 'regulation lists', everyMinutes: 5, run: spreadLists },
  ],
};
