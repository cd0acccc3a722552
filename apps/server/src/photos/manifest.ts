import type { Config } from '../config.ts';
import type { ServerManifest } from '../http/manifest.ts';
import { sweepParts } from './parts.ts';
import { photoRoutes } from './routes.ts';
import { sweepUnusedPhotos, type PhotoKeeper } from './sweep.ts';

export const photosManifest: ServerManifest<PhotoKeeper & { config: Config; dataDir: string }> = {
  routes: [photoRoutes],
  jobs: [
    { name: 'unused photos', everyMinutes: 24 * 60, run: sweepUnusedPhotos },
    { name: 'unfinished uploads', everyMinutes: 6 * 60, run: sweepParts },
  ],
};
