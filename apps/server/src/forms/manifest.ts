import type { ServerManifest } from '../http/manifest.ts';
import { formRoutes } from './routes.ts';

export const formsManifest: ServerManifest = { routes: [formRoutes] };
