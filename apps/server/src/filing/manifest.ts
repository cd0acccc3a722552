import type { ServerManifest } from '../http/manifest.ts';
import type { FilingNeeds } from './accounts.ts';
import { followAllFilings } from './follow.ts';
import { filingRoutes } from './routes.ts';

export const filingManifest: ServerManifest<FilingNeeds> = {
  routes: [filingRoutes],
  jobs: [{ name: 'filed statements', everyMinutes: 30, run: followAllFilings }],
};
