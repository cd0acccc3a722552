import { defineManifest } from '../engine/manifest.ts';
import { answerFinding, closeFinding, recordFinding } from './findings.ts';
import { findings, samples, shares } from './records.ts';
import { drawSample } from './samples.ts';
import { grantShare, revokeShare } from './shares.ts';

export const auditsManifest = defineManifest({
  records: [shares, findings, samples],
  commands: [grantShare, revokeShare, drawSample, recordFinding, answerFinding, closeFinding],
});
