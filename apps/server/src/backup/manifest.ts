import type { ServerManifest } from '../http/manifest.ts';
import { backUpNightly, type Backed } from './automatic.ts';

export const backupManifest: ServerManifest<Backed> = {
  jobs: [{ name: 'backup', everyMinutes: 30, run: backUpNightly }],
};
