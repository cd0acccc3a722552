import { isValidOn } from '@trace/domain/documents/validity';
import {
  answersAmong,
  lastSigned,
  signAssessment,
  type signatureInput,
} from '@trace/domain/due-diligence/assessments';
import { lapsesOf, type Fingerprint } from '@trace/domain/due-diligence/facts';
import {
  citedIn,
  countGaps,
  gapsOf,
  judgementsWith,
  type DiligenceAnswers,
} from '@trace/domain/due-diligence/gaps';
import type { RiskAssessment } from '@trace/domain/due-diligence/records';
import type { DiligenceReport } from '@trace/domain/due-diligence/reports';
import type { Organization } from '@trace/domain/engine/organization';
import { refuse } from '@trace/domain/engine/refusals';
import { isCoveredOn } from '@trace/domain/engine/regulation';
import { dayIn } from '@trace/domain/values/calendar';
import type { z } from 'zod';
import { readOrg, type Database } from '../database/database.ts';
import { readLotDocuments, withoutKey } from '../documents/travelling.ts';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';
import type { ForestNeeds } from './datasets.ts';
import { digestOf, fingerprintOf, readFacts } from './diligence-facts.ts';
import { readPapers } from './papers.ts';
import { readProvenance, type Provenance } from './provenance.ts';

/** A lot's due diligence as of now, with what its signature and its papers need besides. */
export interface Diligence {
  org: Organization;
  provenance: Provenance;
  report: DiligenceReport;
  /** A digest of the lot's facts, including the documents that the draft cites. */
  fingerprint: Fingerprint;
  signed?: RiskAssessment;
}

export const readDiligence = async (
  services: ForestNeeds,
  orgId: string,
  lotId: string,
): Promise<Diligence> =>
  diligenceOf(services.db, await readProvenance(services, orgId, lotId, { geometry: true, screening: true }));

/** Reads a lot's due diligence. The provenance must have been read with its boundaries and screenings. */
export async function diligenceOf(db: Database, provenance: Provenance): Promise<Diligence> {
  const { orgId, lot } = provenance;
  const { org, assessments } = await readOrg(db, orgId, async (tx) => ({
    org: await tx.selectFrom('organizations').selectAll().executeTakeFirstOrThrow(),
    assessments: await tx.selectFrom('risk_assessments').selectAll().where('lot_id', '=', lot.id).execute(),
  }));
  const today = dayIn(org.time_zone, new Date().toISOString());
  const facts = await readFacts(db, provenance, org, today);
  const documents = await readLotDocuments(db, orgId, provenance.upstream);
  const valid = documents.filter((document) => isValidOn(document, today));

  function fingerprintWith(answers: DiligenceAnswers): Fingerprint {
    const cited = new Set(citedIn(answers));
    return fingerprintOf(
      provenance,
      facts,
      valid.filter(({ id }) => cited.has(id)),
    );
  }

  const answers = answersAmong(assessments);
  const fingerprint = fingerprintWith(answers);
  const last = lastSigned(assessments);
  const signed = last?.state === 'signed' ? last : undefined;
  const lapses = signed?.signed_on
    ? lapsesOf({ ...signed, signed_on: signed.signed_on }, fingerprintWith(signed), today)
    : [];
  const {
    id = '',
    conclusion = null,
    signer_name = null,
    signer_function = null,
    signed_on = null,
  } = signed ?? {};
  const report: DiligenceReport = {
    is_covered: isCoveredOn(facts.hs_code, today, org.regulation_lists),
    facts,
    documents: documents.map(withoutKey),
    answers,
    gaps: gapsOf(answers, facts, new Set(valid.map((document) => document.id))),
    state: lapses.length > 0 ? 'lapsed' : (conclusion ?? 'unsigned'),
    signed: signed && { id, conclusion, signer_name, signer_function, signed_on },
    lapses,
    covered_share: (await readPapers(db, provenance, { statesClaims: false })).covered_share,
    digest: digestOf([fingerprint, answers]),
  };
  return { org, provenance, report, fingerprint, signed };
}

export async function signDiligence(
  services: ForestNeeds & Committer,
  { orgId, actor }: { orgId: string; actor: { user_id: string } },
  lot_id: string,
  { seen, ...signature }: z.output<typeof signatureInput>,
): Promise<void> {
  const { report, fingerprint } = await readDiligence(services, orgId, lot_id);
  const { facts, answers, gaps, digest } = report;
  if (seen !== digest) refuse('diligence_changed');
  if (signature.conclusion === 'negligible' && countGaps(gaps) > 0)
    refuse('diligence_incomplete', { count: countGaps(gaps) });
  await runAsServer(services, orgId, signAssessment, {
    ...signature,
    lot_id,
    signer_id: actor.user_id,
    legality: answers.legality,
    judgements: judgementsWith(answers, facts),
    facts,
    fingerprint,
  });
}
