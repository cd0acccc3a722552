import { z } from 'zod';
import { lotsRecalledBy } from '../claims/follow.ts';
import { defineCommand, isSectioned } from '../engine/command.ts';
import type { Follower } from '../engine/follower.ts';
import { coded, input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { plots } from '../farms/plots/records.ts';
import { MAX_INPUTS, post, readLot } from '../ledger/ledger.ts';
import { lots, recalls } from '../ledger/records.ts';
import { msg } from '../values/text.ts';

const recallSchema = z
  .strictObject({
    id: input.id,
    lot_id: input.id.nullish(),
    producer_id: input.id.nullish(),
    plot_id: input.id.nullish(),
    batch: input.code.toUpperCase().nullish(),
    commodity_id: input.id.nullish().describe('With `batch`: the finished good. Any by default.'),
    reason: input.note.describe('Stays within the organization.'),
    notice: input.note.describe('Goes to every organization that holds any of the goods.'),
  })
  .refine(
    ({ lot_id, producer_id, plot_id, batch }) =>
      [lot_id, producer_id, plot_id, batch].filter(Boolean).length === 1,
    coded('recall_needs_one_source'),
  );

export const issueRecall = defineCommand({
  type: 'recall.issue',
  writes: [recalls],
  label: msg('Recall'),
  summary:
    'Puts on hold all that came from a lot, a batch, a producer or a plot, and tells each organization that got any.',
  schema: recallSchema,
  roles: ['ims_manager'],
  module: 'traceability',
  makes: ({ id }) => [id],
  reads: ({ plot_id }, view) => [view.get(plots, plot_id), view.all(recalls)],
  decide(data, context) {
    if (data.lot_id && context.need(lots, data.lot_id, 'lot_id').state === 'reversed')
      refuse('nothing_to_recall');
    const plot = context.get(plots, data.plot_id);
    const recall = context.insert(recalls, {
      ...data,
      plot_producer_id: plot?.producer_id,
      plot_commodity_id: plot?.commodity_id,
      direction: 'out',
      at: context.actedAt,
    });
    if (lotsRecalledBy(context, recall).length === 0) refuse('nothing_to_recall');
  },
});

/** Counts the other organizations that a new recall has reached. Only the server knows. */
export const countReached: Follower = {
  follow(written, context) {
    const added = written.of(recalls).filter(({ before }) => !before);
    const issued = added.find(({ after }) => after.direction === 'out');
    if (issued && context.side === 'server')
      context.update(recalls, issued.after.id, { reached: added.length - 1 });
  },
};

export const noteBuyersTold = defineCommand({
  type: 'recall.note_buyers_told',
  label: msg('Buyers told of a recall'),
  summary: 'Says that the buyers outside the platform have been told of a recall.',
  schema: z.strictObject({ recall_id: input.id }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ recall_id }, view) => void view.get(recalls, recall_id),
  decide({ recall_id }, context) {
    // This is said of the sales of every facility, so a user who is limited to some cannot say it.
    if (context.actor.facility_ids.length > 0) refuse('facility_not_allowed');
    if (isSectioned(context.actor)) refuse('needs_all_sections');
    context.need(recalls, recall_id, 'recall_id');
    context.update(recalls, recall_id, { buyers_told_at: context.actedAt });
  },
});

export const releaseLots = defineCommand({
  type: 'recall.release',
  label: msg('Hold released'),
  summary: "Releases one's own lots from the hold of a recall.",
  schema: z.strictObject({
    recall_id: input.id,
    lot_ids: z.array(input.id).min(1).max(MAX_INPUTS),
    reason: input.note,
  }),
  roles: ['ims_manager'],
  module: 'traceability',
  reads({ lot_ids }, view) {
    for (const id of lot_ids) readLot(view, id);
  },
  decide({ recall_id, lot_ids, reason }, context) {
    for (const id of lot_ids) {
      const { hold_ids, code, state, remaining_g, facility_id } = context.need(lots, id, 'lot_ids');
      if (!hold_ids.includes(recall_id)) refuse('lot_not_on_hold', { code });
      context.workAt(facility_id);
      post(
        context,
        id,
        { kind: 'release', qty_g: remaining_g, note: reason },
        { state, hold_ids: hold_ids.filter((held) => held !== recall_id) },
      );
    }
  },
});
