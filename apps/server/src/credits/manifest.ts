import type { Database } from '../database/database.ts';
import type { ServerManifest } from '../http/manifest.ts';
import { creditRoutes } from './routes.ts';

export const creditsManifest: ServerManifest<{ db: Database }> = { routes: [creditRoutes] };
