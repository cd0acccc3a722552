import type { ServerManifest } from '../http/manifest.ts';
import type { Committer } from '../sync/batch.ts';
import { markOverdueActions } from './jobs.ts';

export const inspectionsManifest: ServerManifest<Committer> = {
  jobs: [{ name: 'overdue actions', everyMinutes: 15, run: markOverdueActions }],
};
