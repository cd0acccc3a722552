import { z } from 'zod';
import { defineCommand, type Context } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { producers } from '../producers/records.ts';
import { refuse } from '../refusals.ts';
import { followFindings } from './decisions.ts';
import { findings, inspections, SEVERITIES, shares, type Finding } from './records.ts';
import { auditedBooks } from './shares.ts';
import { needFamily } from './standards.ts';

export const recordFinding = defineCommand({
  type: 'finding.record',
  summary: "An auditor's finding. While a major one is open, the producer's harvests earn no claim.",
  schema: z.strictObject({
    id: input.id,
    audited_org_id: input.id.nullish().describe('Found from the producer by default.'),
    producer_id: input.id,
    inspection_id: input.id.nullish(),
    standard_id: input.id.nullish(),
    severity: z.enum(SEVERITIES),
    text: input.note,
  }),
  roles: ['auditor'],
  module: 'certification',
  personal: ['text'],
  makes: ({ id }) => [id],
  reads: (_, view) => void view.all(shares),
  decide(data, context) {
    if (context.side === 'device') return;
    const { producer_id, inspection_id, standard_id } = data;
    const audited =
      auditedBooks(context, data.audited_org_id).find((books) => books.get(producers, producer_id)) ??
      refuse('no_live_share');
    if (!audited.need(producers, producer_id).consent) refuse('consent_withdrawn', { field: 'producer_id' });
    if (inspection_id && audited.get(inspections, inspection_id)?.producer_id !== producer_id)
      refuse('not_found', { field: 'inspection_id' });
    const finding = {
      ...data,
      standard_id: standard_id && needFamily(audited, standard_id).family_id,
      auditor_org_id: context.orgId,
      auditor_name: context.org.name,
      audited_org_id: audited.orgId,
      date: context.today,
    };
    for (const books of [context, audited]) books.insert(findings, finding);
    followFindings(audited, producer_id, context.now);
  },
});

function needFinding(context: Context, id: string, side: 'auditor_org_id' | 'audited_org_id'): Finding {
  const finding = context.need(findings, id, 'id');
  return finding[side] === context.orgId ? finding : refuse('role_not_allowed');
}

export const answerFinding = defineCommand({
  type: 'finding.answer',
  summary: "The audited organization's answer to a finding.",
  schema: z.strictObject({ id: input.id, response: input.note }),
  roles: ['ims_manager'],
  personal: ['response'],
  reads: ({ id }, view) => void view.get(findings, id),
  decide({ id, response }, context) {
    const { auditor_org_id } = needFinding(context, id, 'audited_org_id');
    for (const books of [context, context.abroad(auditor_org_id)]) books?.update(findings, id, { response });
  },
});

export const closeFinding = defineCommand({
  type: 'finding.close',
  summary:
    'Closes a finding. It needs no live Share, so that an ended audit leaves no producer withheld for good.',
  schema: z.strictObject({ id: input.id }),
  roles: ['auditor'],
  reads: ({ id }, view) => void view.get(findings, id),
  decide({ id }, context) {
    const { audited_org_id, producer_id, state } = needFinding(context, id, 'auditor_org_id');
    if (state === 'closed') return;
    const audited = context.abroad(audited_org_id);
    for (const books of [context, audited])
      books?.update(findings, id, { state: 'closed', closed_on: context.today });
    if (audited) followFindings(audited, producer_id, context.now);
  },
});
