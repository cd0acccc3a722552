import type { ServerManifest } from '../http/manifest.ts';
import type { PhotoStore } from '../photos/store.ts';
import type { Committer } from '../sync/batch.ts';
import { finishErasures } from './erasure.ts';
import { producerRoutes } from './routes.ts';

export const privacyManifest: ServerManifest<Committer & { photos: PhotoStore }> = {
  routes: [producerRoutes],
  jobs: [{ name: 'erasures', everyMinutes: 5, run: finishErasures }],
};
