import type { View } from '../engine/command.ts';
import { MOST_ROWS_AT_ONCE } from '../engine/workspace.ts';
import { compareKeys } from '../values/order.ts';
import { lotEvents, lots, shipments, type Lot } from './records.ts';
import { upstreamOrder, type TraceNode } from './trace.ts';

const START = 'start';
/** A walk that may stop early reads this many lots ahead at a time. */
const LOTS_READ_AHEAD = 120;

/** The lots that some of a lot went straight into, each with the books of its holder. */
export function lotsNextTo(holder: View, id: string): Map<string, View> {
  const events = holder.where(lotEvents, 'lot_id', id);
  const made = events.flatMap(({ kind, linked_lot_ids }) =>
    kind === 'transform_in' || kind === 'split' ? linked_lot_ids : [],
  );
  const next = new Map(made.map((child) => [child, holder]));
  for (const sent of events.some(({ to_org_id }) => to_org_id) ? holder.where(shipments, 'lot_id', id) : []) {
    if (sent.state !== 'sent' && sent.state !== 'received') continue;
    const buyer = holder.otherOrganization(sent.partner_org_id);
    const received = buyer?.get(shipments, sent.id)?.received_lot_id;
    if (buyer && received) next.set(received, buyer);
  }
  return next;
}

export interface Stretch {
  /** Each after those that went into it. */
  lots: Lot[];
  /** The walker's own lots at which the walk stopped, and from which it must go on. */
  rest: string[];
  /** Whether its lots, with their sources, are more rows than one change should read. */
  isLong: boolean;
}

function walk(view: View, lotIds: readonly string[], mostRows: number): Stretch {
  const found = new Map<string, Lot>();
  const next = new Map<string, TraceNode<string>>();
  const [begun, rest, readIds, readLists] = [[] as string[], new Set<string>(), new Set<string>(), new Set()];
  let rows = 0;

  /** Without this, each blend of a silo that is topped up all season would cost another round of loading. */
  function readAhead(holder: View, lotId: string, most?: number): void {
    if (readIds.has(lotId)) return;
    // Lots that were asked about together share one list.
    const ahead = holder.lotsAhead(lotId, most);
    if (readLists.has(ahead)) return;
    readLists.add(ahead);
    for (const id of ahead) {
      readIds.add(id);
      holder.get(lots, id);
      holder.where(lotEvents, 'lot_id', id);
    }
  }

  for (const first of lotIds) {
    const holders = new Map([[first, view]]);
    for (const [id, holder] of holders) {
      if (next.has(id)) continue;
      // The walk may stop only at the organization's own lots. A rework stores the lots at which it stopped,
      // and must not store another organization's ids.
      const mayStop = mostRows < Infinity && holder.orgId === view.orgId;
      if (mayStop && rows > mostRows) {
        rest.add(id);
        continue;
      }
      if (id === first) begun.push(id);
      if (mayStop) readAhead(holder, id, LOTS_READ_AHEAD);
      else if (id === first) readAhead(holder, id);
      const lot = holder.get(lots, id);
      if (lot) found.set(id, lot);
      rows += lot?.sources.length ?? 0;
      const children = lotsNextTo(holder, id);
      for (const [child, itsHolder] of children) {
        if (itsHolder !== holder) readAhead(itsHolder, child);
        holders.set(child, itsHolder);
      }
      next.set(id, { parents: [...children.keys()], weights: [] });
    }
  }
  next.set(START, { parents: begun, weights: [] });
  const inOrder = upstreamOrder(next, START).flatMap((id) => found.get(id) ?? []);
  return { lots: inOrder, rest: [...rest], isLong: rows > mostRows };
}

/**
 * Follows goods forwards, on the server through every organization that got any. Each row's `org_id` says whose
 * it is. A device gets as far as its own gate. Gives the lots that the walk began at and all that contain any
 * of them, each after those that went into it.
 */
export const walkDownstream = (view: View, lotIds: readonly string[]): Lot[] =>
  walk(view, lotIds, Infinity).lots;

/**
 * Like `walkDownstream`, but only as far as one change should go. It begins at the oldest lot, so that many walks down
 * one silo catch up with each other and become one.
 */
export function walkStretch(view: View, lotIds: readonly string[]): Stretch {
  const madeAt = new Map(lotIds.map((id) => [id, view.get(lots, id)?.made_at ?? '']));
  const oldestFirst = [...madeAt].sort(([, a], [, b]) => compareKeys(a, b)).map(([id]) => id);
  return walk(view, oldestFirst, MOST_ROWS_AT_ONCE);
}
