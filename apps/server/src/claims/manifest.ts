import type { ServerManifest } from '../http/manifest.ts';
import type { Reworker } from './reworker.ts';

export const claimsManifest: ServerManifest<{ reworker: Reworker }> = {
  jobs: [{ name: 'reworks', everyMinutes: 1, run: async ({ reworker }) => reworker.nudge() }],
};
