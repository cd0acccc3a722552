import { defineManifest } from '../engine/manifest.ts';
import { plotCommands } from './plots/commands.ts';
import { plots } from './plots/records.ts';
import { producerCommands } from './producers/commands.ts';
import { followMerges } from './producers/merged.ts';
import { producers } from './producers/records.ts';
import { followSections, moveMembers } from './producers/sections.ts';
import { tellApart } from './producers/tell-apart.ts';

export const farmsManifest = defineManifest({
  records: [producers, plots],
  commands: [...Object.values(producerCommands), tellApart, moveMembers, ...Object.values(plotCommands)],
  followers: [followMerges, followSections],
});
