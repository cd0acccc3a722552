import { z } from 'zod';
import { standards } from '../certification/records.ts';
import { defineCommand, type Books, type Context, type View } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { needPartner } from '../organizations/partners.ts';
import { commodities, DISCLOSURES, facilities, organizations, partners } from '../organizations/records.ts';
import { LOT_ROLES } from '../organizations/roles.ts';
import { post, readLot, readNewLot } from './ledger.ts';
import { notify } from './recall.ts';
import { recalls, shipments, type Lot } from './records.ts';
import { portion, takePortion, withPartCode, type Portion } from './send.ts';

const MAX_LOTS_PER_DELIVERY = 2000;

const termsSchema = z.strictObject({
  to_org_id: input.id.nullish(),
  to_facility: input.id.nullish(),
  disclose: z.enum(DISCLOSURES).nullish(),
  buyer: input.name.nullish().describe('The name of a buyer outside the platform.'),
  reference: input.code.nullish().describe('A waybill, vehicle or container number.'),
});
type Terms = z.output<typeof termsSchema>;

function readDispatch(view: View, portions: readonly Portion[], { to_org_id, to_facility }: Terms): void {
  for (const { lot_id, new_lot_id, new_lot_code } of portions) {
    readLot(view, lot_id);
    readNewLot(view, new_lot_id, new_lot_code);
  }
  if (view.where(partners, 'partner_org_id', to_org_id).length === 0) return;
  view.all(standards);
  const buyer = view.abroad(to_org_id);
  buyer?.get(organizations, to_org_id);
  buyer?.get(facilities, to_facility);
  buyer?.all(standards);
}

/** Lets a buyer name the claims of its goods. It does not make the buyer apply those standards. */
export function introduceStandards(seller: View, buyer: Books, claims: Lot['claims']): void {
  const known = new Set(buyer.all(standards).map(({ id }) => id));
  for (const standard of seller.all(standards)) {
    if (claims[standard.family_id] && standard.state !== 'draft' && !known.has(standard.id))
      buyer.insert(standards, { ...standard, applied: false });
  }
}

function dispatch(context: Context, part: Portion, terms: Terms, delivery_id: string): void {
  const { to_org_id, to_facility, reference } = terms;
  const lot = takePortion(context, part);
  const {
    remaining_g: qty_g,
    facility_id: from_facility,
    grade,
    certified_share,
    claims,
    bags,
    moisture,
    hold_ids,
  } = lot;
  const sent = { qty_g, bags, moisture, delivery_id, reference };
  post(
    context,
    lot.id,
    { ...sent, kind: 'dispatch', from_facility, to_org_id, drawn_g: qty_g, note: terms.buyer },
    { state: 'dispatched' },
  );
  if (!to_org_id) return;

  const { default_disclose } = needPartner(context, to_org_id, 'to_org_id');
  const { name: commodity_name, unit, density } = context.need(commodities, lot.commodity_id);
  const shipment = {
    ...sent,
    lot_id: lot.id,
    lot_code: lot.code,
    commodity_name,
    unit,
    density,
    grade,
    certified_share,
    claims,
    hold_ids,
    to_facility,
    disclose: terms.disclose ?? default_disclose,
    at: context.actedAt,
  };
  const { id } = context.insert(shipments, { ...shipment, direction: 'out', partner_org_id: to_org_id });

  const buyer = context.abroad(to_org_id);
  if (!buyer) return;
  if (to_facility) buyer.need(facilities, to_facility, 'to_facility');
  buyer.insert(shipments, { ...shipment, id, direction: 'in', partner_org_id: context.orgId });
  introduceStandards(context, buyer, claims);
  for (const recallId of hold_ids) notify(buyer, context.need(recalls, recallId));
  buyer.announce(lot.id);
  buyer.announce(lot.code);
}

export const dispatchLot = defineCommand({
  type: 'lot.dispatch',
  summary:
    'Sends a lot out of the organization: to a partner, who can then receive it, or to any other buyer.',
  schema: portion.extend(termsSchema.shape),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ new_lot_id }) => [new_lot_id],
  withCodes: withPartCode,
  reads: (data, view) => readDispatch(view, [data], data),
  decide: (data, context) => dispatch(context, data, data, context.changeId),
});

export const dispatchDelivery = defineCommand({
  type: 'delivery.dispatch',
  summary:
    'Dispatches many lots, or parts of them, to one buyer under one delivery note: all of them or none.',
  schema: termsSchema.extend({ id: input.id, lots: z.array(portion).min(1).max(MAX_LOTS_PER_DELIVERY) }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ lots }) => lots.map(({ new_lot_id }) => new_lot_id),
  withCodes: (data, newLotCode) => ({
    ...data,
    lots: data.lots.map((part) => withPartCode(part, newLotCode)),
  }),
  reads: (data, view) => readDispatch(view, data.lots, data),
  decide(data, context) {
    for (const part of data.lots) dispatch(context, part, data, data.id);
  },
});
