import type { ServerManifest } from '../http/manifest.ts';
import type { Committer } from '../sync/batch.ts';
import { flagEndedCertificates, passOnRetirements } from './jobs.ts';
import { catalogueRoutes } from './routes.ts';

export const standardsManifest: ServerManifest<Committer> = {
  routes: [catalogueRoutes],
  jobs: [
    { name: 'ended certificates', everyMinutes: 60, run: flagEndedCertificates },
    { name: 'retired standards', everyMinutes: 15, run: passOnRetirements },
  ],
};
