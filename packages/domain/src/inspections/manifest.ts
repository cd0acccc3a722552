import { defineManifest } from '../engine/manifest.ts';
import {
  addCorrectiveAction,
  cancelCorrectiveAction,
  closeCorrectiveAction,
  editCorrectiveAction,
} from './corrective-actions.ts';
import { submitInspection } from './inspections.ts';
import { correctiveActions, inspections } from './records.ts';

export const inspectionsManifest = defineManifest({
  records: [inspections, correctiveActions],
  commands: [
    submitInspection,
    addCorrectiveAction,
    cancelCorrectiveAction,
    closeCorrectiveAction,
    editCorrectiveAction,
  ],
});
