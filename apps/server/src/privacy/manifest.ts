import type { Config } from '../config.ts';
import type { ServerManifest } from '../http/manifest.ts';
import type { PhotoKeeper } from '../photos/sweep.ts';
import { finishErasures } from './erasure.ts';
import { producerRoutes } from './routes.ts';
import { scrubAtNight } from './scrub.ts';

export const privacyManifest: ServerManifest<PhotoKeeper & { config: Config }> = {
  routes: [producerRoutes],
  jobs: [
    { name: 'erasures', everyMinutes: 5, run: finishErasures },
    { name: 'erased bytes', everyMinutes: 30, run: scrubAtNight },
  ],
};
