import { z } from 'zod';
import { needPartner } from '../base/organizations/partners.ts';
import { commodities, DISCLOSURES, facilities, partners } from '../base/organizations/records.ts';
import { claimAsShipped, passOnRecall } from '../claims/settle-lots.ts';
import { soldAs, soldAsInput } from '../claims/sold-as.ts';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { storeVerdict } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { organizations } from '../engine/organization.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { relevantIn } from '../ledger/ingredient.ts';
import { post, readLot, readNewLot } from '../ledger/ledger.ts';
import { packedAs } from '../ledger/pieces.ts';
import { lotEvents, recalls, reworks, shipments } from '../ledger/records.ts';
import { awaitSettledClaims } from '../ledger/reworks.ts';
import { portion, takePortion, withPartCode, type Portion } from '../ledger/send.ts';
import { standards } from '../standards/records.ts';
import { introduceStandards } from '../standards/standards.ts';
import { msg } from '../values/text.ts';
import { buyerOf } from './buyers.ts';
import { checkContractFits } from './contracts/follow.ts';
import { readShipping, shippingColumnsOf, shippingInput } from './deliveries.ts';
import { outsideShipments, shipOutside } from './outside-shipments.ts';

const MAX_LOTS_PER_DELIVERY = 2000;

const termsSchema = z.strictObject({
  to_org_id: input.id.nullish(),
  to_facility: input.id.nullish(),
  disclose: z.enum(DISCLOSURES).nullish(),
  ...shippingInput.shape,
});
type Terms = z.output<typeof termsSchema>;

const saleSchema = portion.extend({
  sold_as: soldAsInput
    .nullish()
    .describe(
      'Draws on the mass-balance credits of the site. By default the goods pass on their own share, as far as the credits go.',
    ),
});
type Sale = z.output<typeof saleSchema>;

function readDispatch(view: View, portions: readonly Portion[], terms: Terms): void {
  const { to_org_id, to_facility } = terms;
  readShipping(view, terms);
  for (const { lot_id, new_lot_id, new_lot_code } of portions) {
    readLot(view, lot_id);
    readNewLot(view, new_lot_id, new_lot_code);
  }
  view.where(reworks, 'state', 'open');
  if (view.where(partners, 'partner_org_id', to_org_id).length === 0) return;
  view.all(standards);
  const buyer = view.otherOrganization(to_org_id);
  buyer?.get(organizations, to_org_id);
  buyer?.get(facilities, to_facility);
  buyer?.all(standards);
}

function dispatch(context: Context, part: Sale, terms: Terms, delivery_id: string): void {
  const { to_org_id, to_facility, reference } = terms;
  const lot = takePortion(context, part);
  const { remaining_g: qty_g, facility_id: from_facility, grade, bags, moisture, hold_ids } = lot;
  if (to_org_id && terms.buyer_id) refuse('buyer_is_partner', { field: 'buyer_id' });
  const outsider = to_org_id ? undefined : buyerOf(context, terms);
  if (terms.contract_id)
    checkContractFits(context, terms.contract_id, { to_org_id, buyer_id: outsider?.id }, lot);
  const sent = { qty_g, bags, moisture, delivery_id, reference };
  post(
    context,
    lot.id,
    {
      ...sent,
      kind: 'dispatch',
      from_facility,
      to_org_id,
      drawn_g: qty_g,
      sold_as: part.sold_as && soldAs(context, part.sold_as, qty_g),
      note: outsider?.name ?? terms.buyer,
    },
    { state: 'dispatched' },
  );
  if (!to_org_id) return shipOutside(context, lot, { ...shippingColumnsOf(terms), buyer_id: outsider?.id });

  const partner = needPartner(context, to_org_id, 'to_org_id');
  storeVerdict(context, partners, partner, { is_buyer: true });
  const commodity = context.need(commodities, lot.commodity_id);
  const { name: commodity_name, unit, density, hs_code } = commodity;
  const shipment = {
    ...shippingColumnsOf(terms),
    ...sent,
    lot_id: lot.id,
    lot_code: lot.code,
    ...packedAs(lot),
    commodity_name,
    hs_code,
    ...relevantIn(lot, commodity),
    unit,
    density,
    grade,
    ...claimAsShipped(lot),
    hold_ids,
    to_facility,
    disclose: terms.disclose ?? partner.default_disclose,
    at: context.actedAt,
  };
  const { id } = context.insert(shipments, { ...shipment, direction: 'out', partner_org_id: to_org_id });

  const buyer = context.otherOrganization(to_org_id);
  if (!buyer) return;
  if (to_facility) buyer.need(facilities, to_facility, 'to_facility');
  buyer.insert(shipments, { ...shipment, id, direction: 'in', partner_org_id: context.orgId });
  introduceStandards(context, buyer, lot.claims);
  for (const recallId of hold_ids) passOnRecall(buyer, context.need(recalls, recallId));
  buyer.announce(lot.id);
  buyer.announce(lot.code);
}

/** A dispatch states a claim to its buyer, so it waits for any rework. Its device shows the goods as gone meanwhile. */
const onceClaimsAreSettled = <Data>(
  act: (data: Data, context: Context) => void,
): Record<'decide' | 'meanwhile', typeof act> => ({
  decide(data, context) {
    // First, so that a dispatch that can never apply is refused and does not wait.
    act(data, context);
    awaitSettledClaims(context);
  },
  meanwhile: act,
});

export const dispatchLot = defineCommand({
  type: 'lot.dispatch',
  writes: [lotEvents, outsideShipments],
  label: msg('Dispatch'),
  summary:
    'Sends a lot out of the organization: to a partner, who can then receive it, or to any other buyer.',
  schema: saleSchema.extend(termsSchema.shape),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ new_lot_id }) => [new_lot_id],
  withCodes: withPartCode,
  reads: (data, view) => readDispatch(view, [data], data),
  ...onceClaimsAreSettled((data: Sale & Terms, context) => dispatch(context, data, data, context.changeId)),
});

export const dispatchDelivery = defineCommand({
  type: 'delivery.dispatch',
  writes: [lotEvents, outsideShipments],
  label: msg('Dispatch'),
  summary:
    'Dispatches many lots, or parts of them, to one buyer under one delivery note: all of them or none.',
  schema: termsSchema.extend({ id: input.id, lots: z.array(saleSchema).min(1).max(MAX_LOTS_PER_DELIVERY) }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ lots }) => lots.map(({ new_lot_id }) => new_lot_id),
  withCodes: (data, newLotCode) => ({
    ...data,
    lots: data.lots.map((part) => withPartCode(part, newLotCode)),
  }),
  reads: (data, view) => readDispatch(view, data.lots, data),
  ...onceClaimsAreSettled((data: Terms & { id: string; lots: Sale[] }, context) => {
    for (const part of data.lots) dispatch(context, part, data, data.id);
  }),
});
