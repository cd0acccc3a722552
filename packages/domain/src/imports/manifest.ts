import { defineManifest } from '../engine/manifest.ts';
import { noteImportRows, startImport } from './commands.ts';
import { followErasedPlots } from './follow.ts';
import { importRows, imports } from './records.ts';
import { setPurchasePaid } from './set-paid.ts';

export const importsManifest = defineManifest({
  records: [imports, importRows],
  commands: [startImport, noteImportRows, setPurchasePaid],
  followers: [followErasedPlots],
});
