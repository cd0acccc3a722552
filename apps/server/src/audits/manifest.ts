import type { ServerManifest } from '../http/manifest.ts';
import type { RowKeeper } from '../sync/journal-lines.ts';
import { auditRoutes } from './routes.ts';

export const auditsManifest: ServerManifest<RowKeeper> = { routes: [auditRoutes] };
