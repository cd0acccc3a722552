import { z } from 'zod';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { inspections } from '../inspections/records.ts';
import { checkManagesSite } from '../inspections/subjects.ts';
import { msg } from '../values/text.ts';
import { readFile } from './decisions.ts';
import { standings } from './records.ts';

export const retractStanding = defineCommand({
  type: 'standing.retract',
  label: msg('Decision taken back'),
  summary:
    'Takes back a decision or a review that was a mistake, as if it had never been made. Its visit is reviewed again.',
  schema: z.strictObject({ standing_id: input.id, reason: classed(input.note, 'personal') }),
  roles: ['ims_manager'],
  reads: ({ standing_id }, view) => readFile(view, view.get(standings, standing_id)),
  decide({ standing_id, reason }, context) {
    const { kind, inspection_id, set_aside, ...subject } = context.need(
      standings,
      standing_id,
      'standing_id',
    );
    checkManagesSite(context, subject);
    // A finding cannot be retracted here, since only its auditor closes it.
    if (kind === 'finding') refuseValue('standing_id', 'other_record');
    if (set_aside === 'retracted') refuse('already_reversed');
    context.update(standings, standing_id, { set_aside: 'retracted', retraction: reason });
    // A visit on paper has no answers to review.
    if (inspection_id)
      context.update(inspections, inspection_id, {
        state: kind === 'visit' ? 'submitted' : 'rejected',
        status: null,
      });
  },
});
