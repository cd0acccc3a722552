import type { ServerManifest } from '../http/manifest.ts';
import { directoryRoutes } from './directory.ts';

export const baseManifest: ServerManifest = { routes: [directoryRoutes] };
