// What people type about a lot that is one producer's alone, or about their recall, may well be about the producer.
import type { Context, View } from '../engine/command.ts';
import { outsideShipments, type OutsideShipment } from '../exchange/outside-shipments.ts';
import { updateBothSides } from '../exchange/shipments.ts';
import { walkDownstream } from '../ledger/downstream.ts';
import {
  lotEvents,
  lots,
  purchases,
  recalls,
  shipments,
  type LotEvent,
  type Recall,
  type Shipment,
} from '../ledger/records.ts';

/** On these the note is a reason that someone typed. On the others it is the name of a buyer or a process. */
const WITH_REASON = new Set<LotEvent['kind']>(['write_off', 'correction', 'reverse', 'cancel', 'release']);

/** The rows that hold such a reason. */
export function lotReasons(
  view: View,
  producerId: string,
): { events: LotEvent[]; sent: Shipment[]; sold: OutsideShipment[]; issued: Recall[] } {
  const own = new Set([
    ...view.where(purchases, 'producer_id', producerId).map(({ lot_id }) => lot_id),
    ...view.where(lots, 'producer_id', producerId).map(({ id }) => id),
  ]);
  const theirs = view
    .all(recalls)
    .filter(
      ({ producer_id, plot_producer_id, lot_id }) =>
        [producer_id, plot_producer_id].includes(producerId) || own.has(lot_id ?? ''),
    );
  const reached = theirs.length > 0 ? walkDownstream(view, [...own]).map(({ id }) => id) : [...own];
  return {
    events: reached
      .flatMap((id) => view.where(lotEvents, 'lot_id', id))
      .filter(
        ({ kind, lot_id, note }) => note && (own.has(lot_id) ? WITH_REASON.has(kind) : kind === 'release'),
      ),
    sent: [...own].flatMap((id) => view.where(shipments, 'lot_id', id)).filter(({ reason }) => reason),
    sold: [...own].flatMap((id) => view.where(outsideShipments, 'lot_id', id)).filter(({ reason }) => reason),
    issued: theirs.filter(({ reason }) => reason),
  };
}

/** An event keeps `blank` for its note, since having one tells an entered write-off from a loss on arrival. */
export function eraseLotReasons(context: Context, producerId: string, blank: string): void {
  const { events, sent, sold, issued } = lotReasons(context, producerId);
  for (const { id, note } of events) if (note !== blank) context.update(lotEvents, id, { note: blank });
  for (const shipment of sent) updateBothSides(context, shipment, { reason: null });
  for (const { id } of sold) context.update(outsideShipments, id, { reason: null });
  for (const { id } of issued) context.update(recalls, id, { reason: null });
}
