import { z } from 'zod';
import { defineCommand, type Books, type View } from '../commands/command.ts';
import { coded, input } from '../commands/input.ts';
import { plots } from '../plots/records.ts';
import { refuse } from '../refusals.ts';
import { booksOf, walkDownstream } from './downstream.ts';
import { post, readLot } from './ledger.ts';
import { lots, purchases, recalls, shipments, type Recall } from './records.ts';
import { MAX_INPUTS } from './transform.ts';

const recallSchema = z
  .strictObject({
    id: input.id,
    lot_id: input.id.nullish(),
    producer_id: input.id.nullish(),
    plot_id: input.id.nullish(),
    reason: input.note.describe('Stays within the organization.'),
    notice: input.note.describe('Goes to every organization that holds any of the goods.'),
  })
  .refine(
    ({ lot_id, producer_id, plot_id }) => [lot_id, producer_id, plot_id].filter(Boolean).length === 1,
    coded('recall_needs_one_source'),
  );

/** A purchase that names no plot may have come from any of its producer's, so a recall of one of them includes it. */
function firstLots(view: View, { lot_id, producer_id, plot_id }: z.output<typeof recallSchema>): string[] {
  if (lot_id) return [lot_id];
  const unplaced = view
    .where(purchases, 'producer_id', view.get(plots, plot_id)?.producer_id)
    .filter((bought) => !bought.plot_id);
  return [
    ...view.where(purchases, 'producer_id', producer_id),
    ...view.where(purchases, 'plot_id', plot_id),
    ...unplaced,
  ].map((bought) => bought.lot_id);
}

/** The notice alone: not who issued it, why, or who else got it. */
export function notify(holder: Books, { id, notice, at }: Pick<Recall, 'id' | 'notice' | 'at'>): void {
  if (!holder.get(recalls, id)) holder.insert(recalls, { id, notice, at, direction: 'in' });
}

export const issueRecall = defineCommand({
  type: 'recall.issue',
  summary:
    'Puts on hold all that came from a lot, a producer or a plot, and tells each organization that got any.',
  schema: recallSchema,
  roles: ['ims_manager'],
  module: 'traceability',
  makes: ({ id }) => [id],
  reads: (data, view) => void walkDownstream(view, firstLots(view, data)),
  decide(data, context) {
    if (data.lot_id) context.need(lots, data.lot_id, 'lot_id');
    const downstream = walkDownstream(context, firstLots(context, data));
    const affected = downstream.lots.filter(({ state }) => state !== 'reversed');
    if (affected.length === 0) refuse('nothing_to_recall');
    const underWay = downstream.shipments.filter(({ state }) => state === 'sent');
    const holders = new Set([...affected, ...underWay].map(({ org_id }) => org_id));
    holders.delete(context.orgId);

    const reached = context.side === 'server' ? holders.size : null;
    const recall = context.insert(recalls, { ...data, direction: 'out', at: context.actedAt, reached });
    for (const org_id of holders) notify(booksOf(context, { org_id }), recall);
    for (const lot of affected)
      booksOf(context, lot).update(lots, lot.id, {
        recall_ids: [...lot.recall_ids, recall.id],
        hold_ids: [...lot.hold_ids, recall.id],
      });
    for (const shipment of underWay)
      booksOf(context, shipment).update(shipments, shipment.id, {
        hold_ids: [...shipment.hold_ids, recall.id],
      });
  },
});

export const releaseLots = defineCommand({
  type: 'recall.release',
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
