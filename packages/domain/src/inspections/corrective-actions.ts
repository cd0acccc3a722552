import { z } from 'zod';
import { facilities } from '../base/organizations/records.ts';
import { defineCommand } from '../engine/command.ts';
import { input, photoKeysInput } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { refuse } from '../engine/refusals.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { producers } from '../farms/producers/records.ts';
import { requirements } from '../standards/records.ts';
import { msg } from '../values/text.ts';
import { correctiveActions, inspections } from './records.ts';
import { checkManagesSite, idOfSubject, subjectOf } from './subjects.ts';

export const addCorrectiveAction = defineCommand({
  type: 'corrective_action.add',
  writes: [correctiveActions],
  label: msg('Corrective action'),
  summary: 'Asks a producer or a site to put something right by a date.',
  schema: z.strictObject({
    id: input.id,
    inspection_id: input.id,
    requirement_id: input.id.nullish(),
    text: input.note,
    due: input.day,
  }),
  roles: ['ims_manager'],
  module: 'certification',
  makes: ({ id }) => [id],
  reads({ id, inspection_id, requirement_id }, view) {
    view.get(correctiveActions, id);
    view.get(inspections, inspection_id);
    view.get(requirements, requirement_id);
  },
  decide(data, context) {
    const inspection = context.need(inspections, data.inspection_id, 'inspection_id');
    checkManagesSite(context, inspection);
    const field = 'requirement_id';
    if (
      data.requirement_id &&
      context.get(requirements, data.requirement_id)?.standard_id !== inspection.standard_id
    )
      refuse('not_found', { field });
    context.insert(correctiveActions, { ...data, ...subjectOf(inspection) });
  },
});

export const closeCorrectiveAction = defineCommand({
  type: 'corrective_action.close',
  writes: [correctiveActions],
  label: msg('Corrective action closed'),
  summary: 'Marks a corrective action as done, with the evidence.',
  schema: z.strictObject({ id: input.id, evidence: input.note, photo_keys: photoKeysInput.nullish() }),
  roles: FIELD_ROLES,
  module: 'certification',
  reads: ({ id }, view) => void view.get(correctiveActions, id),
  decide({ id, evidence, photo_keys }, context) {
    const stored = context.need(correctiveActions, id, 'id');
    // Two officers may both have seen it done, and neither's evidence is dropped.
    context.update(correctiveActions, id, {
      state: stored.state === 'cancelled' ? stored.state : 'done',
      evidence: stored.evidence ? `${stored.evidence}\n${evidence}` : evidence,
      photo_keys: [...stored.photo_keys, ...(photo_keys ?? [])],
      closed_on: stored.closed_on ?? context.today,
    });
  },
});

export const editCorrectiveAction = defineCommand({
  type: 'corrective_action.edit',
  writes: [correctiveActions],
  label: msg('Corrective action edited'),
  summary: 'Changes what an open corrective action asks for, or by when.',
  schema: z.strictObject({ id: input.id, text: input.note.optional(), due: input.day.optional() }),
  roles: ['ims_manager'],
  module: 'certification',
  reads: ({ id }, view) => void view.get(correctiveActions, id),
  decide({ id, text, due }, context) {
    const stored = context.need(correctiveActions, id, 'id');
    checkManagesSite(context, stored);
    if (stored.state === 'done' || stored.state === 'cancelled') refuse('action_ended');
    const state = (due ?? stored.due) >= context.today ? 'open' : stored.state;
    context.update(correctiveActions, id, { text, due, state });
  },
});

export const cancelCorrectiveAction = defineCommand({
  type: 'corrective_action.cancel',
  writes: [correctiveActions],
  label: msg('Corrective action cancelled'),
  summary: 'Takes back a corrective action, also one closed by mistake. It then shows nothing put right.',
  schema: z.strictObject({ id: input.id, reason: classed(input.note, 'personal') }),
  roles: ['ims_manager'],
  module: 'certification',
  reads: ({ id }, view) => void view.get(correctiveActions, id),
  decide({ id, reason }, context) {
    const action = context.need(correctiveActions, id, 'id');
    checkManagesSite(context, action);
    if (action.state === 'cancelled') return;
    context.update(correctiveActions, id, { state: 'cancelled', cancel_reason: reason });
    // The standings are judged again, since a decision may have rested on this action having been done.
    context.revisit(action.producer_id ? producers : facilities, idOfSubject(action));
  },
});

/** Sent by the server alone. */
export const markOverdue = defineCommand({
  type: 'corrective_action.mark_overdue',
  summary: 'Marks open actions whose due date has passed.',
  schema: z.strictObject({ ids: z.array(input.id) }),
  roles: ['admin'],
  reads: ({ ids }, view) => ids.forEach((id) => view.get(correctiveActions, id)),
  decide({ ids }, context) {
    for (const id of ids)
      if (context.get(correctiveActions, id)?.state === 'open')
        context.update(correctiveActions, id, { state: 'overdue' });
  },
});
