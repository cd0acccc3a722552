import type { ServerManifest } from '../http/manifest.ts';
import type { Committer } from '../sync/batch.ts';
import { flagUnmatchedReceipts } from './unmatched-receipts.ts';

export const exchangeManifest: ServerManifest<Committer> = {
  jobs: [{ name: 'unmatched receipts', everyMinutes: 60, run: flagUnmatchedReceipts }],
};
