import type { ServerManifest } from '../http/manifest.ts';
import { lotRoutes } from './routes.ts';

export const ledgerManifest: ServerManifest = { routes: [lotRoutes] };
