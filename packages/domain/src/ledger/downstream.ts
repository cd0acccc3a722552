import type { View } from '../engine/command.ts';
import { lotEvents, lots, shipments, type Lot } from './records.ts';
import { upstreamOrder, type TraceNode } from './trace.ts';

const START = 'start';

/** Without this, each blend of a silo that is topped up all season would cost another round of loading. */
function readAhead(view: View, lotId: string, done: Set<unknown>): void {
  // Lots that were asked about together share one list.
  const ahead = view.lotsAhead(lotId);
  if (done.has(ahead)) return;
  done.add(ahead);
  for (const id of ahead) {
    view.get(lots, id);
    view.where(lotEvents, 'lot_id', id);
  }
}

/**
 * Follows goods forwards, on the server through every organization that got any. Each row's `org_id` says whose
 * it is. A device gets as far as its own gate. Gives the lots that the walk began at and all that contain any
 * of them, each after those that went into it.
 */
export function walkDownstream(view: View, lotIds: readonly string[]): Lot[] {
  const holders = new Map(lotIds.map((id) => [id, view]));
  const found = new Map<string, Lot>();
  const next = new Map<string, TraceNode<string>>([[START, { parents: [...holders.keys()], weights: [] }]]);

  const readLists = new Set();
  for (const id of lotIds) readAhead(view, id, readLists);
  for (const [id, holder] of holders) {
    const lot = holder.get(lots, id);
    if (lot) found.set(id, lot);
    const events = holder.where(lotEvents, 'lot_id', id);
    const children = events.flatMap(({ kind, linked_lot_ids }) =>
      kind === 'transform_in' || kind === 'split' ? linked_lot_ids : [],
    );
    for (const child of children) holders.set(child, holder);

    for (const sent of events.some(({ to_org_id }) => to_org_id)
      ? holder.where(shipments, 'lot_id', id)
      : []) {
      if (sent.state !== 'sent' && sent.state !== 'received') continue;
      const buyer = holder.abroad(sent.partner_org_id);
      const theirs = buyer?.get(shipments, sent.id);

      if (!buyer || !theirs?.received_lot_id) continue;
      readAhead(buyer, theirs.received_lot_id, readLists);
      children.push(theirs.received_lot_id);
      holders.set(theirs.received_lot_id, buyer);
    }
    next.set(id, { parents: children, weights: [] });
  }
  return upstreamOrder(next, START).flatMap((id) => found.get(id) ?? []);
}
