import { z } from 'zod';
import { defineCommand } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { producers } from '../producers/records.ts';
import { refuse } from '../refusals.ts';
import { decideStanding, readProducerFile } from './decisions.ts';
import { standings, STATUSES } from './records.ts';
import { needFamily } from './standards.ts';
import { currentStandings } from './standings.ts';

export const setStatus = defineCommand({
  type: 'producer.set_status',
  summary: "A manager's decision on a producer, under one standard or under all of theirs.",
  schema: z.strictObject({
    producer_id: input.id,
    status: z.enum(STATUSES),
    reason: input.note,
    standard_id: input.id.nullish(),
    since: input.day
      .nullish()
      .describe('The day of a decision that was made on paper. For "certified", use standing.set_many.'),
  }),
  roles: ['ims_manager'],
  personal: ['reason'],
  reads: ({ producer_id }, view) => readProducerFile(view, producer_id),
  decide({ standard_id, ...decision }, context) {
    if (context.need(producers, decision.producer_id, 'producer_id').deleted_at)
      refuse('archived', { field: 'producer_id' });
    if (decision.since && decision.since > context.today) refuse('date_in_future', { field: 'since' });
    const held = currentStandings(context.where(standings, 'producer_id', decision.producer_id));
    // Only a certificate's own dates let "certified" reach back.
    const since = decision.status === 'certified' ? undefined : decision.since;
    const named = standard_id ? [standard_id] : held.map((standing) => standing.standard_id);
    for (const id of named.length > 0 ? named : [null])
      decideStanding(context, id ? needFamily(context, id) : undefined, { ...decision, since });
  },
});
