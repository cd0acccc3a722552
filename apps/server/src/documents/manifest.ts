import type { Database } from '../database/database.ts';
import type { ServerManifest } from '../http/manifest.ts';
import type { PhotoStore } from '../photos/store.ts';
import { documentRoutes } from './routes.ts';

export const documentsManifest: ServerManifest<{ db: Database; photos: PhotoStore }> = {
  routes: [documentRoutes],
};
