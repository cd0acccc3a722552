import { z } from 'zod';
import { defineCommand } from '../../engine/command.ts';
import { storeVerdict } from '../../engine/follower.ts';
import { input } from '../../engine/input.ts';
import { refuse } from '../../engine/refusals.ts';
import { MANAGER_ROLES } from '../../engine/roles.ts';
import { msg } from '../../values/text.ts';
import { survivorOf } from './merged.ts';
import { producers } from './records.ts';

export const tellApart = defineCommand({
  type: 'producer.tell_apart',
  label: msg('Not the same person'),
  summary:
    'Notes that two records which look alike are two people, so that they are not listed as duplicates.',
  schema: z.strictObject({
    producer_id: input.id,
    other_id: input.id,
    apart: z.boolean().optional().describe('False takes the note back.'),
  }),
  roles: MANAGER_ROLES,
  reads: ({ producer_id, other_id }, view) => [
    view.get(producers, producer_id),
    view.get(producers, other_id),
  ],
  decide({ producer_id, other_id, apart = true }, context) {
    const one = context.need(producers, producer_id, 'producer_id');
    const other = context.need(producers, survivorOf(context, other_id), 'other_id');
    if (one.id === other.id) refuse('producer_merged', { field: 'other_id' });
    for (const [record, { id }] of [
      [one, other],
      [other, one],
    ] as const) {
      const rest = record.distinct_from.filter((each) => survivorOf(context, each) !== id);
      storeVerdict(context, producers, record, { distinct_from: apart ? [...rest, id] : rest });
    }
  },
});
