import { defineManifest } from '../engine/manifest.ts';
import { noteRelabelled } from './claim-changes.ts';
import { setEstimate, setHarvestRule } from './estimates.ts';
import { followClaims, followReleases } from './follow.ts';
import { estimates, harvestRules } from './records.ts';
import { followCodes } from './scope.ts';
import { followBlends } from './settle-lots.ts';
import { reportUpgrade } from './upgrade-report.ts';

export const claimsManifest = defineManifest({
  records: [estimates, harvestRules],
  commands: [setEstimate, setHarvestRule, noteRelabelled],
  followers: [followCodes, followClaims, followBlends, followReleases, reportUpgrade],
});
