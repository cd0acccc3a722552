import { defineManifest } from '../engine/manifest.ts';
import { answerDiligence, withdrawAssessment } from './assessments.ts';
import { filings, riskAssessments, statementChecks } from './records.ts';

export const dueDiligenceManifest = defineManifest({
  records: [riskAssessments, filings, statementChecks],
  commands: [answerDiligence, withdrawAssessment],
});
