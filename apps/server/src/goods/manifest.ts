import type { ServerManifest } from '../http/manifest.ts';
import type { Committer } from '../sync/batch.ts';
import { epcisIntakeRoutes } from './routes.ts';

export const goodsManifest: ServerManifest<Committer> = { routes: [epcisIntakeRoutes] };
