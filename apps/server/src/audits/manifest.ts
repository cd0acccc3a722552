import type { ServerManifest } from '../http/manifest.ts';
import { auditRoutes } from './routes.ts';

export const auditsManifest: ServerManifest = { routes: [auditRoutes] };
