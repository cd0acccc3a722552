import { z } from 'zod';
import { DISCLOSURES } from '../base/organizations/records.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import type { Fields } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { lots, shipments, type Shipment } from '../ledger/records.ts';
import { msg } from '../values/text.ts';

/** Gives the partner's row, where this side can reach it. */
export function updateBothSides(
  context: Context,
  { id, partner_org_id }: Shipment,
  patch: Partial<Fields<typeof shipments>>,
): Shipment | undefined {
  context.update(shipments, id, patch);
  return context.otherOrganization(partner_org_id)?.update(shipments, id, patch);
}

function needShipment(context: Context, id: string, direction: Shipment['direction']): Shipment {
  const shipment = context.need(shipments, id, 'id');
  if (shipment.direction !== direction) refuse('not_found', { field: 'id' });
  if (shipment.state === 'refused' || shipment.state === 'cancelled')
    refuse('shipment_closed', { code: shipment.lot_code });
  return shipment;
}

export const refuseShipment = defineCommand({
  type: 'shipment.refuse',
  label: msg('Shipment refused'),
  summary:
    'Refuses an incoming shipment. The seller reads the reason, and takes the lot back when it returns.',
  schema: z.strictObject({ id: input.id, reason: input.note }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ id }, view) =>
    void view.otherOrganization(view.get(shipments, id)?.partner_org_id)?.get(shipments, id),
  decide({ id, reason }, context) {
    const shipment = needShipment(context, id, 'in');
    if (shipment.state === 'received') refuse('already_received', { code: shipment.lot_code });
    if (shipment.to_facility) context.workAt(shipment.to_facility);
    updateBothSides(context, shipment, { state: 'refused', reason });
  },
});

export const raiseDisclosure = defineCommand({
  type: 'shipment.disclose',
  label: msg('Disclosure raised'),
  summary: "Lets the buyer of one's own shipment see more of its origin.",
  schema: z.strictObject({ id: input.id, disclose: z.enum(DISCLOSURES) }),
  roles: ['admin', ...LOT_ROLES],
  module: 'traceability',
  reads: ({ id }, view) =>
    void view.otherOrganization(view.get(shipments, id)?.partner_org_id)?.get(shipments, id),
  decide({ id, disclose }, context) {
    const shipment = needShipment(context, id, 'out');
    context.workAt(context.need(lots, shipment.lot_id).facility_id);
    if (DISCLOSURES.indexOf(disclose) < DISCLOSURES.indexOf(shipment.disclose))
      refuse('disclosure_not_raised', { field: 'disclose' });
    const theirs = updateBothSides(context, shipment, { disclose });
    const buyer = context.otherOrganization(shipment.partner_org_id);
    const received = buyer?.get(lots, theirs?.received_lot_id);
    if (received)
      buyer?.update(lots, received.id, {
        sources: received.sources.map(({ lot_id, mass_g }) => ({ lot_id, mass_g, disclose })),
      });
  },
});
