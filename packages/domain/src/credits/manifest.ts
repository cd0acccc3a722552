import { defineManifest } from '../engine/manifest.ts';
import { correctSale, openCredits, setCreditRules } from './commands.ts';
import { followCredits } from './follow.ts';
import { creditBooks, creditEntries } from './records.ts';

export const creditsManifest = defineManifest({
  records: [creditBooks, creditEntries],
  commands: [openCredits, correctSale, setCreditRules],
  followers: [followCredits],
});
