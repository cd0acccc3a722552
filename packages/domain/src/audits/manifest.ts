import { defineManifest } from '../engine/manifest.ts';
import { answerAssessment, requestAssessment, reviewAssessment } from './assessments.ts';
import { answerFinding, closeFinding, recordFinding } from './findings.ts';
import { assessments, findings, samples, grants } from './records.ts';
import { drawSample } from './samples.ts';
import { giveGrant, revokeGrant } from './grants.ts';

export const auditsManifest = defineManifest({
  records: [grants, findings, samples, assessments],
  commands: [
    giveGrant,
    revokeGrant,
    drawSample,
    recordFinding,
    answerFinding,
    closeFinding,
    requestAssessment,
    answerAssessment,
    reviewAssessment,
  ],
});
