import { defineManifest } from '../engine/manifest.ts';
import { answerAssessment, requestAssessment, reviewAssessment } from './assessments.ts';
import { answerFinding, closeFinding, recordFinding } from './findings.ts';
import { assessments, findings, samples, shares } from './records.ts';
import { drawSample } from './samples.ts';
import { grantShare, revokeShare } from './shares.ts';

export const auditsManifest = defineManifest({
  records: [shares, findings, samples, assessments],
  commands: [
    grantShare,
    revokeShare,
    drawSample,
    recordFinding,
    answerFinding,
    closeFinding,
    requestAssessment,
    answerAssessment,
    reviewAssessment,
  ],
});
