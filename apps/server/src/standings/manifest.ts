import type { ServerManifest } from '../http/manifest.ts';
import { dashboardRoutes } from './routes.ts';

export const standingsManifest: ServerManifest = { routes: [dashboardRoutes] };
