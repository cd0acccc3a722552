import { z } from 'zod';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { MANAGER_ROLES } from '../engine/roles.ts';
import { lots } from '../ledger/records.ts';
import { compareKeys } from '../values/order.ts';
import { msg } from '../values/text.ts';
import { diligenceFactsSchema } from './facts.ts';
import { NO_ANSWERS, type DiligenceAnswers } from './gaps.ts';
import {
  CONCLUSIONS,
  judgementsInput,
  legalityInput,
  riskAssessments,
  type RiskAssessment,
} from './records.ts';

const MANAGERS = { roles: MANAGER_ROLES, module: 'eudr', writes: [riskAssessments] } as const;

/** The conclusion that was signed last, also if it was withdrawn since: an earlier one does not come back by that. */
export const lastSigned = <Each extends Pick<RiskAssessment, 'signed_at'>>(
  ofLot: readonly Each[],
): Each | undefined =>
  ofLot
    .filter(({ signed_at }) => signed_at)
    .sort((a, b) => compareKeys(a.signed_at ?? '', b.signed_at ?? ''))
    .at(-1);

/** The answers that are being worked on. A review starts from what was last signed. */
export function answersAmong(ofLot: readonly RiskAssessment[]): DiligenceAnswers {
  const { legality, judgements } =
    ofLot.find(({ state }) => state === 'draft') ?? lastSigned(ofLot) ?? NO_ANSWERS;
  return { legality, judgements };
}

function draftOf(context: Context, lot_id: string): RiskAssessment {
  context.need(lots, lot_id, 'lot_id');
  const ofLot = context.where(riskAssessments, 'lot_id', lot_id);
  return (
    ofLot.find(({ state }) => state === 'draft') ??
    context.insert(riskAssessments, { lot_id, ...answersAmong(ofLot) })
  );
}

const readAssessments = ({ lot_id }: { lot_id: string }, view: View): unknown => [
  view.get(lots, lot_id),
  view.where(riskAssessments, 'lot_id', lot_id),
];

export const answerDiligence = defineCommand({
  ...MANAGERS,
  type: 'risk_assessment.answer',
  label: msg('Due diligence noted'),
  summary: "Sets the given answers in a lot's draft assessment, and leaves the others as they are.",
  schema: z.strictObject({
    lot_id: input.id,
    legality: legalityInput.optional(),
    judgements: judgementsInput.optional(),
  }),
  reads: readAssessments,
  decide({ lot_id, legality, judgements = {} }, context) {
    for (const [criterion, { done_on }] of Object.entries(judgements))
      if (done_on && done_on > context.today)
        refuse('date_in_future', { field: `judgements.${criterion}.done_on` });
    const draft = draftOf(context, lot_id);
    context.update(riskAssessments, draft.id, {
      legality: { ...draft.legality, ...legality },
      judgements: { ...draft.judgements, ...judgements },
    });
  },
});

export const signatureInput = z.strictObject({
  conclusion: z.enum(CONCLUSIONS),
  signer_name: input.name,
  signer_function: input.name,
  seen: z.string().max(100).describe('The `digest` of the report that the signer read.'),
});

/** Sent by the server alone, which reads the facts across organizations and has checked the gaps. */
export const signAssessment = defineCommand({
  ...MANAGERS,
  type: 'risk_assessment.sign',
  summary: "Signs a lot's assessment, with its facts as they are now.",
  schema: signatureInput.omit({ seen: true }).extend({
    lot_id: input.id,
    signer_id: input.id,
    legality: legalityInput,
    judgements: judgementsInput,
    facts: diligenceFactsSchema,
    fingerprint: z.record(z.string(), z.string()),
  }),
  reads: readAssessments,
  decide({ lot_id, ...signed }, context) {
    const { id } = draftOf(context, lot_id);
    context.update(riskAssessments, id, {
      ...signed,
      state: 'signed',
      signed_at: context.now,
      signed_on: context.today,
    });
  },
});

export const withdrawAssessment = defineCommand({
  ...MANAGERS,
  type: 'risk_assessment.withdraw',
  label: msg('Conclusion withdrawn'),
  summary: 'Takes a signed conclusion back. It stays on record, and the lot needs a new one.',
  schema: z.strictObject({ id: input.id, reason: input.note }),
  reads: ({ id }, view) => void view.get(riskAssessments, id),
  decide({ id, reason }, context) {
    if (context.need(riskAssessments, id, 'id').state === 'draft') refuse('assessment_not_signed');
    context.update(riskAssessments, id, { state: 'withdrawn', reason });
  },
});
