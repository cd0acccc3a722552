import { commodities } from '../base/organizations/records.ts';
import { column, open, optional, withDefault } from '../engine/column.ts';
import type { Context } from '../engine/command.ts';
import type { Follower } from '../engine/follower.ts';
import { defineRecord, type NewRow, type Row } from '../engine/record-type.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { lastEventOf } from '../ledger/ledger.ts';
import { lotEvents, lots, type Lot, type LotEvent } from '../ledger/records.ts';
import { shippingColumns } from '../ledger/shipping.ts';
import { UNITS } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { buyerNamed } from './buyers.ts';

/** A dispatch to a buyer outside the platform, who confirms nothing. Its claim is that of its lot. */
export const outsideShipments = defineRecord({
  name: 'outside_shipments',
  columns: {
    /** A program may dispatch without naming one. */
    buyer_id: open(optional(column.id), msg('Buyer')),
    state: open(withDefault(column.oneOf(['sent', 'cancelled']), 'sent')),
    lot_id: open(column.id),
    lot_code: open(column.text),
    commodity_name: open(column.text),
    unit: open(column.oneOf(UNITS)),
    density: open(optional(column.real)),
    qty_g: open(column.grams('qty')),
    at: open(column.instant),
    bags: open(optional(column.integer)),
    moisture: open(optional(column.real)),
    delivery_id: open(optional(column.id)),
    reference: open(optional(column.text)),
    ...shippingColumns,
    /** Why it was cancelled. */
    reason: open(optional(column.text)),
  },
  searchable: ['lot_code'],
  listedBy: 'at',
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['lot_id', 'delivery_id', 'contract_id', 'buyer_id'],
});
export type OutsideShipment = Row<typeof outsideShipments>;

const lastDispatchOf = (context: Context, lot: Lot): LotEvent | undefined =>
  lastEventOf(context.where(lotEvents, 'lot_id', lot.id), 'dispatch');

/** For a lot that has been dispatched. */
export function shipOutside(
  context: Context,
  lot: Lot,
  terms: Partial<NewRow<typeof outsideShipments>>,
): void {
  const { qty_g, at, bags, moisture, delivery_id, reference } = lastDispatchOf(context, lot) as LotEvent;
  const { name: commodity_name, unit, density } = context.need(commodities, lot.commodity_id);
  const sent = { qty_g, at, bags, moisture, delivery_id, reference };
  context.insert(outsideShipments, {
    ...terms,
    ...sent,
    lot_id: lot.id,
    lot_code: lot.code,
    commodity_name,
    unit,
    density,
  });
}

/** The first release noted only a buyer's name on the dispatch. An upgrade makes the records from that. */
export const followEarlierSales: Follower = {
  follow(written, context) {
    for (const id of written.revisited(lots)) {
      const lot = context.get(lots, id);
      if (lot?.state !== 'dispatched' || context.where(outsideShipments, 'lot_id', id).length > 0) continue;
      const dispatch = lastDispatchOf(context, lot);
      if (dispatch && !dispatch.to_org_id)
        shipOutside(context, lot, { buyer_id: dispatch.note ? buyerNamed(context, dispatch.note).id : null });
    }
  },
};
