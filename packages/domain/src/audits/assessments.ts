import { z } from 'zod';
import { needPartner } from '../base/organizations/partners.ts';
import { facilities } from '../base/organizations/records.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import type { Fields } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { MANAGER_ROLES } from '../engine/roles.ts';
import { answerInput, settleAnswers, tally } from '../inspections/answers.ts';
import { standards, type Requirement } from '../standards/records.ts';
import { MAX_REQUIREMENTS } from '../standards/requirements.ts';
import { checklistOf, copyChecklist, needApplied } from '../standards/standards.ts';
import { msg } from '../values/text.ts';
import { assessments, type Assessment } from './records.ts';

const MANAGERS = { roles: MANAGER_ROLES, module: 'certification', writes: [assessments] } as const;

export const requestAssessment = defineCommand({
  ...MANAGERS,
  type: 'assessment.request',
  label: msg('Self-assessment requested'),
  summary:
    "Asks a partner to assess itself against one of the caller's standards. The partner gets a copy to answer.",
  schema: z.strictObject({
    id: input.id,
    supplier_org_id: input.id,
    standard_id: input.id,
    due: input.day,
    note: input.note.nullish(),
  }),
  makes: ({ id }) => [id],
  reads({ id, standard_id }, view) {
    view.get(assessments, id);
    view.get(standards, standard_id);
    checklistOf(view, standard_id);
  },
  decide(data, context) {
    const partner = needPartner(context, data.supplier_org_id, 'supplier_org_id');
    const standard = needApplied(context, data.standard_id);
    if (standard.state === 'retired' && context.knew(standard))
      refuse('standard_not_published', { field: 'standard_id' });
    const supplier = context.otherOrganization(data.supplier_org_id);
    if (supplier && !supplier.get(standards, standard.id))
      supplier.insert(standards, { ...standard, applied: false });
    if (supplier) copyChecklist(context, supplier, standard.id);
    const parties = {
      buyer_org_id: context.orgId,
      buyer_name: context.org.name,
      supplier_name: supplier?.org.name ?? partner.name ?? '',
    };
    for (const books of [context, supplier]) books?.insert(assessments, { ...data, ...parties });
  },
});

function needAssessment(context: Context, id: string, side: 'buyer_org_id' | 'supplier_org_id'): Assessment {
  const assessment = context.need(assessments, id, 'id');
  return assessment[side] === context.orgId ? assessment : refuse('role_not_allowed');
}

function updateBoth(
  context: Context,
  { id, buyer_org_id, supplier_org_id }: Assessment,
  patch: Partial<Fields<typeof assessments>>,
): void {
  const other = context.otherOrganization(buyer_org_id === context.orgId ? supplier_org_id : buyer_org_id);
  for (const books of [context, other]) books?.update(assessments, id, patch);
}

/**
 * A checklist for a self-assessment. Photos never leave their organization, so a comment is required in place
 * of any evidence.
 */
export const asSelfAssessed = (checklist: readonly Requirement[]): Requirement[] =>
  checklist.map((requirement) => ({ ...requirement, evidence: requirement.evidence && 'comment' }));

export const answerAssessment = defineCommand({
  ...MANAGERS,
  type: 'assessment.answer',
  label: msg('Self-assessment answered'),
  summary: "The supplier's answers. Until the buyer accepts them, they can be sent again.",
  schema: z.strictObject({
    id: input.id,
    site_id: input.id.nullish().describe('One of its facilities. All of them by default.'),
    answers: z.array(answerInput.omit({ photo_keys: true, erased: true })).max(MAX_REQUIREMENTS),
  }),
  reads({ id, site_id }, view) {
    checklistOf(view, view.get(assessments, id)?.standard_id);
    view.get(facilities, site_id);
  },
  decide({ id, site_id = null, answers: given }, context) {
    const assessment = needAssessment(context, id, 'supplier_org_id');
    if (assessment.state === 'accepted' || assessment.state === 'withdrawn') refuse('assessment_ended');
    const checklist = asSelfAssessed(checklistOf(context, assessment.standard_id));
    const answers = settleAnswers(checklist, given, context.actedOn);
    const { score, critical_failures } = tally(checklist, answers);
    const site_name = site_id && context.need(facilities, site_id, 'site_id').name;
    updateBoth(context, assessment, {
      state: 'answered',
      answered_on: context.actedOn,
      site_id,
      site_name,
      answers,
      score,
      critical_failures,
    });
  },
});

export const reviewAssessment = defineCommand({
  ...MANAGERS,
  type: 'assessment.review',
  label: msg('Self-assessment reviewed'),
  summary:
    'The buyer accepts the answers, sends them back, or withdraws the request. A later review replaces it.',
  schema: z.strictObject({
    id: input.id,
    state: z.enum(['accepted', 'returned', 'withdrawn']),
    note: input.note.nullish(),
  }),
  reads: ({ id }, view) => void view.get(assessments, id),
  decide({ id, state, note = null }, context) {
    const assessment = needAssessment(context, id, 'buyer_org_id');
    if (state !== 'withdrawn' && !assessment.answered_on) refuse('assessment_unanswered');
    // The buyer cannot accept answers that came in after their device last synced, since they have not read
    // them.
    if (state === 'accepted' && !context.knew(assessment)) refuse('assessment_changed');
    updateBoth(context, assessment, { state, note });
  },
});
