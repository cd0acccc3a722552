import type { ServerManifest } from '../http/manifest.ts';
import { recordRoutes } from './routes.ts';

export const recordsManifest: ServerManifest = { routes: [recordRoutes] };
