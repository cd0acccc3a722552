import type { Config } from '../config.ts';
import type { ServerManifest } from '../http/manifest.ts';
import type { Committer } from '../sync/batch.ts';
import { refreshFlags } from './flags.ts';
import type { Monitor } from './monitor.ts';
import { monitoringRoutes } from './routes.ts';

export const monitoringManifest: ServerManifest<Committer & { config: Config; monitor: Monitor }> = {
  routes: [monitoringRoutes],
  jobs: [{ name: 'feature flags', everyMinutes: 10, run: refreshFlags }],
};
