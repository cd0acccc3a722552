import { z } from 'zod';
import { openException } from '../base/exceptions/open.ts';
import { commodities, facilities, partners, type Commodity } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { coded, input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { scopeOf } from '../engine/regulation.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { NO_CLAIM } from '../ledger/claimed.ts';
import { blend } from '../ledger/ingredient.ts';
import {
  createLot,
  isInStock,
  lotCodeInput,
  measuresInput,
  post,
  readLot,
  readNewLot,
} from '../ledger/ledger.ts';
import { packedAs } from '../ledger/pieces.ts';
import { lotAliases, lots, shipments, type Lot, type Shipment } from '../ledger/records.ts';
import { massOf, quantityOf, toGrams } from '../values/quantity.ts';
import { fold, msg } from '../values/text.ts';
import { noteSealsAtGate, sealCheckInput } from './seals.ts';

const receiptSchema = z
  .strictObject({
    lot_id: input.id.nullish(),
    lot_code: lotCodeInput.nullish(),
    facility_id: input.id,
    qty: input.kg.nullish().describe('The weight on the scale. The weight sent, by default.'),
    new_lot_id: input.id
      .nullish()
      .describe(
        "The id of one's own lot for a partner's goods. An own lot keeps its id, and later commands may name it by this one too.",
      ),
    new_lot_code: lotCodeInput.nullish(),
    ...measuresInput,
    ...sealCheckInput.shape,
    commodity_id: input.id
      .nullish()
      .describe("For a partner's lot: one's own name for the goods. Matched by name by default."),
  })
  .refine((receipt) => receipt.lot_id ?? receipt.lot_code, {
    ...coded('field_required'),
    path: ['lot_code'],
  });
type Receipt = z.output<typeof receiptSchema>;

const ownLot = (view: View, { lot_id, lot_code }: Receipt): Lot | undefined =>
  lot_id ? view.get(lots, lot_id) : view.where(lots, 'code', lot_code)[0];

function incomingShipment(view: View, { lot_id, lot_code }: Receipt): Shipment | undefined {
  const named = lot_id
    ? view.where(shipments, 'lot_id', lot_id)
    : view.where(shipments, 'lot_code', lot_code);
  const incoming = named.filter((shipment) => shipment.direction === 'in');
  // A refused or cancelled shipment is not matched. Its goods may have been sent again, so the scan waits
  // like that of an unknown lot.
  return incoming.find(({ state }) => state === 'sent') ?? incoming.find(({ state }) => state === 'received');
}

/** Books the weight on the scale. A loss is written off; a gain is noted, but adds no quantity. */
function weighIn(
  context: Context,
  lot: Lot,
  { facility_id, qty, bags, moisture }: Receipt,
  from_facility: string | null,
): Lot {
  const weighed_g = qty ? toGrams(qty) : lot.remaining_g;
  const arrived = { state: 'received', facility_id, to_facility: null } as const;
  const received = post(
    context,
    lot.id,
    { kind: 'receive', from_facility, to_facility: facility_id, qty_g: weighed_g, bags, moisture },
    arrived,
  );
  const lost_g = lot.remaining_g - weighed_g;
  context.announce(lot.id);
  if (lost_g <= 0) return received;
  return post(context, lot.id, {
    kind: 'write_off',
    from_facility: facility_id,
    qty_g: lost_g,
    drawn_g: lost_g,
  });
}

function receiveOwn(context: Context, lot: Lot, receipt: Receipt): void {
  weighIn(context, lot, receipt, lot.facility_id);
  // The scanning device did not know the lot, and has been working with the goods under an id of its own.
  const { new_lot_id: id, new_lot_code: code } = receipt;
  if (!id || id === lot.id) return;
  if (context.get(lots, id)) refuse('id_taken', { field: 'new_lot_id' });
  context.insert(lotAliases, { id, code, lot_id: lot.id });
}

function ownCommodity(context: Context, shipment: Shipment, { commodity_id }: Receipt): Commodity {
  if (commodity_id) return needLive(context, commodities, commodity_id, 'commodity_id');
  const { commodity_name: name, unit, density, hs_code } = shipment;
  const sameName = context.all(commodities).find((own) => !own.deleted_at && fold(own.name) === fold(name));
  return (
    sameName ??
    context.insert(commodities, {
      name,
      unit,
      density,
      hs_code,
      ...scopeOf(hs_code, context.org.regulation_lists),
    })
  );
}

export const inSellersMeasure = (shipment: Shipment, commodity: Commodity, weighed_g: number): number =>
  commodity.density === shipment.density ? weighed_g : quantityOf(shipment, massOf(commodity, weighed_g));

function receiveShipment(context: Context, shipment: Shipment, receipt: Receipt): void {
  if (shipment.state !== 'sent') refuse('already_received', { field: 'lot_code', code: shipment.lot_code });
  if (shipment.to_facility && shipment.to_facility !== receipt.facility_id)
    refuse('wrong_facility', { field: 'lot_code' });

  const commodity = ownCommodity(context, shipment, receipt);
  const mass_g = Math.max(1, massOf(shipment, shipment.qty_g));
  const isSameMeasure = commodity.density === shipment.density;
  const lot = createLot(context, {
    id: receipt.new_lot_id ?? undefined,
    code: receipt.new_lot_code,
    commodity_id: commodity.id,
    facility_id: receipt.facility_id,
    qty_g: isSameMeasure ? shipment.qty_g : quantityOf(commodity, mass_g),
    grade: shipment.grade,
    bags: shipment.bags,
    moisture: shipment.moisture,
    ...packedAs(shipment),
    // Pieces are counted by their content, which another measure would round.
    ...(!isSameMeasure && { pack: null }),
    hold_ids: shipment.hold_ids,
    ...blend([{ ...shipment, mass_g }], commodity),
    made_by: 'receipt',
    supplier: context.where(partners, 'partner_org_id', shipment.partner_org_id)[0]?.name,
    sources: [{ lot_id: shipment.lot_id, mass_g, disclose: shipment.disclose }],
  });
  weighIn(context, lot, receipt, null);

  const received_g = inSellersMeasure(shipment, commodity, receipt.qty ? toGrams(receipt.qty) : lot.qty_g);
  context.update(shipments, shipment.id, { state: 'received', received_g, received_lot_id: lot.id });
  context
    .otherOrganization(shipment.partner_org_id)
    ?.update(shipments, shipment.id, { state: 'received', received_g });
  noteSealsAtGate(context, shipment, receipt);
}

export const receiveLot = defineCommand({
  type: 'lot.receive',
  writes: [lots, shipments],
  label: msg('Lot received'),
  summary:
    'Takes in a lot that was transferred or dispatched to this facility. It waits if the sender has not synced.',
  schema: receiptSchema,
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ new_lot_id }) => [new_lot_id],
  withCodes: (data, newLotCode) =>
    data.new_lot_id ? { ...data, new_lot_code: data.new_lot_code ?? newLotCode() } : data,
  reads(receipt, view) {
    view.get(facilities, receipt.facility_id);
    view.all(commodities);
    view.get(lotAliases, receipt.new_lot_id);
    readLot(view, receipt.lot_id ?? ownLot(view, receipt)?.id);
    readNewLot(view, receipt.new_lot_id, receipt.new_lot_code);
    const shipment = incomingShipment(view, receipt);
    view.where(partners, 'partner_org_id', shipment?.partner_org_id);
    view.otherOrganization(shipment?.partner_org_id)?.get(shipments, shipment?.id);
  },
  decide(receipt, context) {
    context.workAt(receipt.facility_id);
    needLive(context, facilities, receipt.facility_id, 'facility_id');
    const lot = ownLot(context, receipt);
    const shipment = lot ? undefined : incomingShipment(context, receipt);
    if (shipment) return receiveShipment(context, shipment, receipt);

    // A lot of another organization gets the same answer as an unknown one, so that a scan reveals nothing.
    const details = { id: receipt.lot_id ?? receipt.lot_code ?? undefined, field: 'lot_code' };
    if (!lot) refuse('awaits_transfer', details);
    if (lot.state === 'in_transit') {
      if (lot.to_facility !== receipt.facility_id) refuse('wrong_facility', { field: 'lot_code' });
      return receiveOwn(context, lot, receipt);
    }
    if (!isInStock(lot)) refuse('lot_closed', { field: 'lot_code', code: lot.code });
    if (lot.facility_id === receipt.facility_id)
      refuse('already_received', { field: 'lot_code', code: lot.code });
    refuse('awaits_transfer', { ...details, id: lot.id });
  },
  meanwhile(receipt, context) {
    const lot = ownLot(context, receipt);
    if (lot) return receiveOwn(context, lot, receipt);
    const { new_lot_id: id, new_lot_code: code, commodity_id, facility_id, qty } = receipt;
    if (!id || !commodity_id || !qty) return;
    createLot(context, {
      id,
      code,
      commodity_id,
      facility_id,
      qty_g: toGrams(qty),
      state: 'received',
      made_by: 'receipt',
      ...NO_CLAIM,
    });
  },
});

export const RECEIPT_PATIENCE_DAYS = 30;

/** Sent by the server alone. The receipt goes on waiting, but a manager now hears of it. */
export const flagUnmatchedReceipt = defineCommand({
  type: 'lot.flag_unmatched_receipt',
  summary: 'Opens an exception for a receipt whose transfer has not arrived.',
  schema: z.strictObject({ receipt_id: input.id, scanned: input.code }),
  roles: ['admin'],
  reads: () => undefined,
  decide: (details, context) => openException(context, 'receipt_unmatched', {}, details),
});
