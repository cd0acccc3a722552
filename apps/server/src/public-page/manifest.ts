import type { ServerManifest } from '../http/manifest.ts';
import { publicPageRoutes, type PublicPageNeeds } from './routes.ts';

export const publicPageManifest: ServerManifest<PublicPageNeeds> = { routes: [publicPageRoutes] };
