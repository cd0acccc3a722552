import { z } from 'zod';
import { facilities } from '../base/organizations/records.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { survivorOf } from '../farms/producers/merged.ts';
import { producers } from '../farms/producers/records.ts';
import { inspections } from '../inspections/records.ts';
import { checkOneSubject, idOfSubject, subjectInputs, subjectOf } from '../inspections/subjects.ts';
import { needFamily } from '../standards/standards.ts';
import { msg } from '../values/text.ts';
import { findings, SEVERITIES, grants, type Finding } from './records.ts';
import { auditedBooks } from './grants.ts';

const findingSchema = z.strictObject({
  id: input.id,
  audited_org_id: input.id.nullish().describe('Found from the producer or site by default.'),
  ...subjectInputs,
  inspection_id: input.id.nullish(),
  standard_id: input.id.nullish(),
  severity: z.enum(SEVERITIES),
  text: input.note,
});

/** A device holds none of the audited records, so it takes the auditor's word until the server has checked it. */
function showUntilSynced(
  { audited_org_id, ...finding }: z.output<typeof findingSchema>,
  context: Context,
): void {
  const auditor = { auditor_org_id: context.orgId, auditor_name: context.org.name };
  if (audited_org_id)
    context.insert(findings, { ...finding, ...auditor, audited_org_id, date: context.today });
}

export const recordFinding = defineCommand({
  type: 'finding.record',
  writes: [findings],
  label: msg('Audit finding'),
  summary: "An auditor's finding. While a major one is open, the producer's harvests earn no claim.",
  schema: findingSchema,
  roles: ['auditor'],
  module: 'certification',
  makes: ({ id }) => [id],
  reads: (_, view) => void view.all(grants),
  decide(data, context) {
    if (context.side === 'device') return showUntilSynced(data, context);
    const { inspection_id, standard_id } = data;
    checkOneSubject(data);
    const audited =
      auditedBooks(context, data.audited_org_id).find(
        (books) => books.get(producers, data.producer_id) ?? books.get(facilities, data.facility_id),
      ) ?? refuse('no_live_share');
    const subject = subjectOf({
      ...data,
      producer_id: data.producer_id && survivorOf(audited, data.producer_id),
    });
    if (audited.get(producers, subject.producer_id)?.consent === false)
      refuse('consent_withdrawn', { field: 'producer_id' });
    if (inspection_id && idOfSubject(audited.get(inspections, inspection_id) ?? {}) !== idOfSubject(subject))
      refuse('not_found', { field: 'inspection_id' });
    const finding = {
      ...data,
      ...subject,
      standard_id: standard_id && needFamily(audited, standard_id).family_id,
      subject_label:
        audited.get(producers, subject.producer_id)?.code ??
        audited.get(facilities, subject.facility_id)?.name,
      auditor_org_id: context.orgId,
      auditor_name: context.org.name,
      audited_org_id: audited.orgId,
      date: context.today,
    };
    for (const books of [context, audited]) books.insert(findings, finding);
  },
});

function needFinding(context: Context, id: string, side: 'auditor_org_id' | 'audited_org_id'): Finding {
  const finding = context.need(findings, id, 'id');
  return finding[side] === context.orgId ? finding : refuse('role_not_allowed');
}

export const answerFinding = defineCommand({
  type: 'finding.answer',
  writes: [findings],
  label: msg('Finding answered'),
  summary: "The audited organization's answer to a finding.",
  schema: z.strictObject({ id: input.id, response: input.note }),
  roles: ['ims_manager'],
  reads: ({ id }, view) => void view.get(findings, id),
  decide({ id, response }, context) {
    const { auditor_org_id } = needFinding(context, id, 'audited_org_id');
    for (const books of [context, context.otherOrganization(auditor_org_id)])
      books?.update(findings, id, { response });
  },
});

export const closeFinding = defineCommand({
  type: 'finding.close',
  label: msg('Finding closed'),
  summary:
    'Closes a finding. It needs no live access grant, so that an ended audit leaves no producer withheld for good.',
  schema: z.strictObject({ id: input.id }),
  roles: ['auditor'],
  reads: ({ id }, view) => void view.get(findings, id),
  decide({ id }, context) {
    const { audited_org_id, state } = needFinding(context, id, 'auditor_org_id');
    if (state === 'closed') return;
    const audited = context.otherOrganization(audited_org_id);
    for (const books of [context, audited])
      books?.update(findings, id, { state: 'closed', closed_on: context.today });
  },
});
