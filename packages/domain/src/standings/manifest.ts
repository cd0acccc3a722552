import { defineManifest } from '../engine/manifest.ts';
import { followStandings } from './follow.ts';
import { standings } from './records.ts';
import { retractStanding } from './retract.ts';
import { approveInspection, rejectInspection } from './review.ts';
import { setManyStandings, setSiteStatus, setStatus } from './set-status.ts';

export const standingsManifest = defineManifest({
  records: [standings],
  commands: [
    approveInspection,
    rejectInspection,
    setStatus,
    setSiteStatus,
    setManyStandings,
    retractStanding,
  ],
  followers: [followStandings],
});
