import { z } from 'zod';
import { defineCommand, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { lots, shipments } from '../ledger/records.ts';
import { transportInput } from '../ledger/shipping.ts';
import { isSameValue } from '../values/equality.ts';
import { msg } from '../values/text.ts';
import { buyerOf, buyers } from './buyers.ts';
import { checkContractFits } from './contracts/follow.ts';
import { contracts } from './contracts/records.ts';
import { outsideShipments } from './outside-shipments.ts';
import { isSealChecked } from './seals.ts';
import { updateBothSides } from './shipments.ts';

/** What a dispatch says of its delivery, and what can be added or put right after it. */
export const shippingInput = z.strictObject({
  buyer_id: input.id.nullish().describe('A buyer outside the platform.'),
  buyer: classed(
    input.name.nullish().describe('Or their name, which becomes a record if it is new.'),
    'open',
  ),
  contract_id: input.id.nullish(),
  reference: input.code.nullish().describe('A waybill number.'),
  ...transportInput,
  share_quality: z
    .boolean()
    .nullish()
    .describe("Sends the open answers of each lot's forms along, also later ones."),
});
export type Shipping = z.output<typeof shippingInput>;

export function readShipping(view: View, { buyer, buyer_id, contract_id }: Shipping): void {
  if (buyer ?? buyer_id) view.all(buyers);
  view.get(contracts, contract_id);
}

type ShippingColumns = Omit<Shipping, 'buyer' | 'buyer_id' | 'seals' | 'share_quality'> & {
  seals?: string[];
  share_quality?: boolean;
};

/**
 * The columns for what a dispatch or a correction gave. A field that was left out stays undefined, so that a
 * correction keeps its stored value.
 */
export function shippingColumnsOf(given: Shipping): ShippingColumns {
  const { contract_id, reference, vehicle, container, bill_of_lading, seals, share_quality } = given;
  const papers = { contract_id, reference, vehicle, container, bill_of_lading };
  return {
    ...papers,
    seals: seals === null ? [] : seals,
    share_quality: share_quality === null ? false : share_quality,
  };
}

export const correctDelivery = defineCommand({
  type: 'delivery.correct',
  label: msg('Delivery corrected'),
  summary: 'Adds or puts right the given papers, contract or outside buyer of all lots of a delivery.',
  schema: shippingInput.extend({ delivery_id: input.id }),
  writes: [shipments, outsideShipments],
  roles: LOT_ROLES,
  module: 'traceability',
  reads(data, view) {
    readShipping(view, data);
    for (const { id, lot_id, partner_org_id } of view.where(shipments, 'delivery_id', data.delivery_id)) {
      view.get(lots, lot_id);
      view.otherOrganization(partner_org_id)?.get(shipments, id);
    }
    for (const { lot_id } of view.where(outsideShipments, 'delivery_id', data.delivery_id))
      view.get(lots, lot_id);
  },
  decide({ delivery_id, ...given }, context) {
    const toPartner = context
      .where(shipments, 'delivery_id', delivery_id)
      .filter(({ direction }) => direction === 'out');
    const toOthers = context.where(outsideShipments, 'delivery_id', delivery_id);
    if (toPartner.length + toOthers.length === 0)
      refuse('not_found', { field: 'delivery_id', id: delivery_id });
    const [patch, buyer] = [shippingColumnsOf(given), buyerOf(context, given)];
    function needOwn(
      lotId: string,
      contractId: string | null | undefined,
      to: Parameters<typeof checkContractFits>[2],
    ): void {
      const lot = context.need(lots, lotId);
      context.workAt(lot.facility_id);
      if (contractId) checkContractFits(context, contractId, to, lot);
    }

    for (const shipment of toPartner) {
      if (buyer) refuse('buyer_is_partner', { field: 'buyer_id' });
      needOwn(shipment.lot_id, patch.contract_id, { to_org_id: shipment.partner_org_id });
      // Seals cannot be corrected once the buyer has checked them, or a seller could make any seal that was
      // found the right one.
      if (patch.seals && isSealChecked(shipment) && !isSameValue(patch.seals, shipment.seals))
        refuse('seals_checked', { field: 'seals' });
      updateBothSides(context, shipment, patch);
    }
    for (const shipment of toOthers) {
      const buyer_id = buyer?.id ?? shipment.buyer_id;
      // Another buyer's contract cannot stay.
      const contract_id =
        patch.contract_id === undefined && buyer_id !== shipment.buyer_id ? null : patch.contract_id;
      needOwn(shipment.lot_id, contract_id, { buyer_id });
      context.update(outsideShipments, shipment.id, { ...patch, buyer_id, contract_id });
    }
  },
});
