import { defineManifest } from '../engine/manifest.ts';
import { followProcessHolds, followYieldRanges } from './follow.ts';
import { cancelProcess, closeProcess, feedProcess, openProcess, processTypeCommands } from './processes.ts';
import { reverseTransform } from './reverse.ts';
import { transformLots } from './transform.ts';

export const processingManifest = defineManifest({
  records: [],
  commands: [
    transformLots,
    reverseTransform,
    ...Object.values(processTypeCommands),
    openProcess,
    feedProcess,
    closeProcess,
    cancelProcess,
  ],
  followers: [followProcessHolds, followYieldRanges],
});
