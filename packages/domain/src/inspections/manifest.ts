import { defineManifest } from '../engine/manifest.ts';
import {
  addCorrectiveAction,
  cancelCorrectiveAction,
  closeCorrectiveAction,
  editCorrectiveAction,
} from './corrective-actions.ts';
import { followDistances } from './distance.ts';
import { submitInspection } from './inspections.ts';
import { correctiveActions, inspections } from './records.ts';
import { assignVisits, dropVisits, roundCommands } from './rounds/commands.ts';
import { followRounds } from './rounds/follow.ts';
import { plannedVisits, rounds } from './rounds/records.ts';

export const inspectionsManifest = defineManifest({
  records: [inspections, correctiveActions, rounds, plannedVisits],
  commands: [
    submitInspection,
    addCorrectiveAction,
    cancelCorrectiveAction,
    closeCorrectiveAction,
    editCorrectiveAction,
    ...Object.values(roundCommands),
    assignVisits,
    dropVisits,
  ],
  followers: [followDistances, followRounds],
});
