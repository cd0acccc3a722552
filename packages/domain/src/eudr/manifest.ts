import { defineManifest } from '../engine/manifest.ts';
import { declareSupplierPlots, overruleScreening, statementCommands } from './commands.ts';
import { guardMistakes } from './mistakes.ts';
import { overrules } from './records.ts';

export const eudrManifest = defineManifest({
  records: [overrules],
  commands: [declareSupplierPlots, overruleScreening, ...Object.values(statementCommands)],
  followers: [guardMistakes],
});
