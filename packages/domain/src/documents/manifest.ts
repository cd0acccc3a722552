import { defineManifest } from '../engine/manifest.ts';
import { documentCommands, followPlotOwners } from './commands.ts';
import { documents } from './records.ts';

export const documentsManifest = defineManifest({
  records: [documents],
  commands: Object.values(documentCommands),
  followers: [followPlotOwners],
});
