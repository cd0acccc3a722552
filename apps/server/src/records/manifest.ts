import type { ServerManifest } from '../http/manifest.ts';
import type { RowKeeper } from '../sync/journal-lines.ts';
import { recordRoutes } from './routes.ts';

export const recordsManifest: ServerManifest<RowKeeper> = { routes: [recordRoutes] };
