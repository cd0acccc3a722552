import type { Config } from '../config.ts';
import type { Database } from '../database/database.ts';
import type { ServerManifest } from '../http/manifest.ts';
import { photoRoutes } from './routes.ts';
import type { PhotoStore } from './store.ts';

export const photosManifest: ServerManifest<{ db: Database; config: Config; photos: PhotoStore }> = {
  routes: [photoRoutes],
};
