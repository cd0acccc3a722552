import type { ServerManifest } from '../http/manifest.ts';
import { backUpNightly, pruneJournal } from './automatic.ts';
import { healthRoutes, type Watched } from './routes.ts';

export const backupManifest: ServerManifest<Watched> = {
  routes: [healthRoutes],
  jobs: [
    { name: 'backup', everyMinutes: 30, run: backUpNightly },
    { name: 'old journal', everyMinutes: 60, run: pruneJournal },
  ],
};
