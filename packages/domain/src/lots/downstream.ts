import type { Books, View } from '../commands/command.ts';
import { lotEvents, lots, shipments, type Lot, type Shipment } from './records.ts';
import { upstreamOrder, type TraceNode } from './trace.ts';

export interface Downstream {
  /** The lots that the walk began at, and all that contain any of them, each after those that went into it. */
  lots: Lot[];
  /** Both sides' rows of every shipment of those lots that is under way or received. */
  shipments: Shipment[];
}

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
 * it is. A device gets as far as its own gate.
 */
export function walkDownstream(view: View, lotIds: readonly string[]): Downstream {
  const holders = new Map(lotIds.map((id) => [id, view]));
  const found = new Map<string, Lot>();
  const next = new Map<string, TraceNode<string>>([[START, { parents: [...holders.keys()], weights: [] }]]);
  const shipped: Shipment[] = [];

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
      shipped.push(sent, ...(theirs ? [theirs] : []));
      if (!buyer || !theirs?.received_lot_id) continue;
      readAhead(buyer, theirs.received_lot_id, readLists);
      children.push(theirs.received_lot_id);
      holders.set(theirs.received_lot_id, buyer);
    }
    next.set(id, { parents: children, weights: [] });
  }
  return { lots: upstreamOrder(next, START).flatMap((id) => found.get(id) ?? []), shipments: shipped };
}

/** The books in which a row that the walk found is kept. */
export const booksOf = (own: Books, { org_id }: { org_id: string }): Books => own.abroad(org_id) ?? own;
