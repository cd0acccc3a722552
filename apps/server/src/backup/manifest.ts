import type { ServerManifest } from '../http/manifest.ts';
import { backUpNightly } from './automatic.ts';
import { healthRoutes, type Watched } from './routes.ts';

export const backupManifest: ServerManifest<Watched> = {
  routes: [healthRoutes],
  jobs: [{ name: 'backup', everyMinutes: 30, run: backUpNightly }],
};
