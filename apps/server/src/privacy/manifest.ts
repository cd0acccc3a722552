import type { ServerManifest } from '../http/manifest.ts';
import type { PhotoKeeper } from '../photos/sweep.ts';
import { finishErasures } from './erasure.ts';
import { producerRoutes } from './routes.ts';

export const privacyManifest: ServerManifest<PhotoKeeper> = {
  routes: [producerRoutes],
  jobs: [{ name: 'erasures', everyMinutes: 5, run: finishErasures }],
};
