import type { ServerManifest } from '../http/manifest.ts';
import type { Committer } from '../sync/batch.ts';
import { grievanceRoutes } from './grievances.ts';
import { fairWorkRoutes } from './routes.ts';

export const fairWorkManifest: ServerManifest<Committer> = { routes: [fairWorkRoutes, grievanceRoutes] };
