import { defineManifest } from '../engine/manifest.ts';
import { certificateCommands, followRenewals } from './certificates.ts';
import { certificates, requirements, standards } from './records.ts';
import { reorderRequirements, requirementCommands } from './requirements.ts';
import {
  applyStandard,
  createStandard,
  discardStandard,
  publishStandard,
  retireStandard,
  updateStandard,
} from './standards.ts';

export const standardsManifest = defineManifest({
  records: [standards, requirements, certificates],
  commands: [
    createStandard,
    updateStandard,
    discardStandard,
    publishStandard,
    retireStandard,
    applyStandard,
    ...Object.values(requirementCommands),
    reorderRequirements,
    ...Object.values(certificateCommands),
  ],
  followers: [followRenewals],
});
