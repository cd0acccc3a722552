import { z } from 'zod';
import { defineCommand, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { refuse } from '../engine/refusals.ts';
import { STATUSES, type Status } from '../farms/producers/status.ts';
import { inspections, type Inspection } from '../inspections/records.ts';
import { checkManagesSite, subjectOf } from '../inspections/subjects.ts';
import { standards } from '../standards/records.ts';
import { msg } from '../values/text.ts';
import { decideStanding, readFile } from './decisions.ts';

export const mayBeApprovedAs = (
  { critical_failures }: Pick<Inspection, 'critical_failures'>,
  status: Status,
): boolean => critical_failures === 0 || status === 'suspended' || status === 'in_conversion';

function review(
  context: Context,
  id: string,
  verdict: Partial<Pick<Inspection, 'state' | 'status' | 'review_note'>>,
): Inspection {
  const stored = context.need(inspections, id, 'inspection_id');
  checkManagesSite(context, stored);
  if (stored.state !== 'submitted') refuse('already_reviewed');
  return context.update(inspections, id, { ...verdict, reviewer_id: context.actor.user_id });
}

export const approveInspection = defineCommand({
  type: 'inspection.approve',
  writes: [inspections],
  label: msg('Inspection approved'),
  summary:
    "Accepts an inspection, which sets the producer's or site's standing under its standard from the day of the visit.",
  schema: z.strictObject({
    inspection_id: input.id,
    status: z.enum(STATUSES),
    note: classed(input.note.nullish(), 'personal'),
  }),
  roles: ['ims_manager'],
  module: 'certification',
  reads: ({ inspection_id }, view) => readFile(view, view.get(inspections, inspection_id)),
  decide({ inspection_id, status, note }, context) {
    const inspection = review(context, inspection_id, { state: 'approved', status, review_note: note });
    if (!mayBeApprovedAs(inspection, status)) refuse('critical_failure', { field: 'status' });
    decideStanding(context, context.need(standards, inspection.standard_id), {
      ...subjectOf(inspection),
      status,
      inspection,
      reason: note,
    });
  },
});

export const rejectInspection = defineCommand({
  type: 'inspection.reject',
  label: msg('Inspection rejected'),
  summary: "Sets an inspection aside. The producer's standing stays as it was.",
  schema: z.strictObject({ inspection_id: input.id, reason: classed(input.note, 'personal') }),
  roles: ['ims_manager'],
  module: 'certification',
  reads: ({ inspection_id }, view) => void view.get(inspections, inspection_id),
  decide: ({ inspection_id, reason }, context) =>
    void review(context, inspection_id, { state: 'rejected', review_note: reason }),
});
