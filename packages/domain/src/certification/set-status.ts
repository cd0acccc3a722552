import { z } from 'zod';
import { monthsAfter } from '../calendar.ts';
import { defineCommand } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { producers } from '../producers/records.ts';
import { refuse } from '../refusals.ts';
import { standards, standings, STATUSES } from './records.ts';
import { currentStandings, overallStatus, VALID_MONTHS } from './standings.ts';

export const setStatus = defineCommand({
  type: 'producer.set_status',
  summary: "A manager's decision on a producer, under one standard or under all of theirs.",
  schema: z.strictObject({
    producer_id: input.id,
    status: z.enum(STATUSES),
    reason: input.note,
    standard_id: input.id.nullish(),
  }),
  roles: ['ims_manager'],
  personal: ['reason'],
  reads({ producer_id, standard_id }, view) {
    view.get(producers, producer_id);
    view.get(standards, standard_id);
    view.where(standings, 'producer_id', producer_id);
  },
  decide({ producer_id, status, reason, standard_id }, context) {
    if (context.need(producers, producer_id, 'producer_id').deleted_at)
      refuse('archived', { field: 'producer_id' });
    if (status === 'certified') refuse('certified_needs_inspection', { field: 'status' });

    const history = context.where(standings, 'producer_id', producer_id);
    const held = currentStandings(history).map((standing) => standing.standard_id);
    const named = standard_id ? [context.need(standards, standard_id, 'standard_id').family_id] : held;
    for (const family of named.length > 0 ? named : [null]) {
      history.push(
        context.insert(standings, {
          producer_id,
          standard_id: family,
          position: history.length + 1,
          status,
          reason,
          decided_on: context.today,
          valid_until: monthsAfter(context.today, VALID_MONTHS),
          actor_id: context.actor.user_id,
        }),
      );
    }
    context.update(producers, producer_id, { status: overallStatus(history) });
  },
});
