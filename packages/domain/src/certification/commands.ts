import type { Command } from '../commands/command.ts';
import { certificateCommands, setManyStandings } from './certificates.ts';
import { addCorrectiveAction, closeCorrectiveAction } from './corrective-actions.ts';
import { resolveException } from './resolve-exception.ts';
import { answerFinding, closeFinding, recordFinding } from './findings.ts';
import { approveInspection, rejectInspection, submitInspection } from './inspections.ts';
import { reorderRequirements, requirementCommands } from './requirements.ts';
import { drawSample } from './samples.ts';
import { setStatus } from './set-status.ts';
import { grantShare, revokeShare } from './shares.ts';
import {
  applyStandard,
  createStandard,
  discardStandard,
  publishStandard,
  retireStandard,
  updateStandard,
} from './standards.ts';

export const CERTIFICATION_COMMANDS: readonly Command[] = [
  createStandard,
  updateStandard,
  discardStandard,
  publishStandard,
  retireStandard,
  applyStandard,
  ...Object.values(requirementCommands),
  reorderRequirements,
  submitInspection,
  approveInspection,
  rejectInspection,
  addCorrectiveAction,
  closeCorrectiveAction,
  setStatus,
  ...Object.values(certificateCommands),
  setManyStandings,
  resolveException,
  grantShare,
  revokeShare,
  drawSample,
  recordFinding,
  answerFinding,
  closeFinding,
];
