import { z } from 'zod';
import { defineCommand, type Context } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { needLive } from '../commands/references.ts';
import { needPartner } from '../organizations/partners.ts';
import { commodities, DISCLOSURES, facilities, organizations, partners } from '../organizations/records.ts';
import { LOT_ROLES } from '../organizations/roles.ts';
import { toGrams } from '../quantity.ts';
import { refuse } from '../refusals.ts';
import { lotCodeInput, needInStock, post, readLot, readNewLot, split } from './ledger.ts';
import { shipments, type Lot } from './records.ts';

/** Names a lot, or a part of it, which is then split off under the new id and code. */
const portion = z.strictObject({
  lot_id: input.id,
  from_facility: input.id
    .nullish()
    .describe('Where the sender believes the lot to be. Refused if it is elsewhere.'),
  qty: input.kg.nullish().describe('Only this much, split off as a new lot. The whole lot by default.'),
  new_lot_id: input.id.nullish(),
  new_lot_code: lotCodeInput.nullish(),
});
type Portion = z.output<typeof portion>;

const withPartCode = <Data extends Portion>(data: Data, newLotCode: () => string): Data =>
  data.qty ? { ...data, new_lot_code: data.new_lot_code ?? newLotCode() } : data;

function takePortion(
  context: Context,
  { lot_id, from_facility, qty, new_lot_id, new_lot_code }: Portion,
): Lot {
  const lot = needInStock(context, lot_id, 'lot_id', from_facility);
  // A part with an id of its own may already have a label, so it is split off even if it is all that is left.
  const isWhole = !qty || (toGrams(qty) === lot.remaining_g && !new_lot_id);
  return isWhole ? lot : split(context, lot, toGrams(qty), { id: new_lot_id, code: new_lot_code });
}

export const transferLot = defineCommand({
  type: 'lot.transfer',
  summary: "Sends a lot to another of the organization's facilities.",
  schema: portion.extend({ to_facility: input.id }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ new_lot_id }) => [new_lot_id],
  withCodes: withPartCode,
  reads(data, view) {
    readLot(view, data.lot_id);
    readNewLot(view, data.new_lot_id, data.new_lot_code);
    view.get(facilities, data.to_facility);
  },
  decide(data, context) {
    const { to_facility } = data;
    const lot = takePortion(context, data);
    needLive(context, facilities, to_facility, 'to_facility', { lot_id: lot.id });
    if (to_facility === lot.facility_id) refuse('same_facility', { id: data.lot_id, field: 'to_facility' });
    const event = {
      kind: 'transfer',
      from_facility: lot.facility_id,
      to_facility,
      qty_g: lot.remaining_g,
    } as const;
    post(context, lot.id, event, { state: 'in_transit', to_facility });
    context.announce(lot.id);
    context.announce(lot.code);
  },
});

export const dispatchLot = defineCommand({
  type: 'lot.dispatch',
  summary:
    'Sends a lot out of the organization: to a partner, who can then receive it, or to any other buyer.',
  schema: portion.extend({
    to_org_id: input.id.nullish(),
    to_facility: input.id.nullish(),
    disclose: z.enum(DISCLOSURES).nullish(),
    buyer: input.name.nullish().describe('The name of a buyer outside the platform.'),
  }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ new_lot_id }) => [new_lot_id],
  withCodes: withPartCode,
  reads(data, view) {
    readLot(view, data.lot_id);
    readNewLot(view, data.new_lot_id, data.new_lot_code);
    if (view.where(partners, 'partner_org_id', data.to_org_id).length === 0) return;
    view.abroad(data.to_org_id)?.get(organizations, data.to_org_id);
    view.abroad(data.to_org_id)?.get(facilities, data.to_facility);
  },
  decide(data, context) {
    const { to_org_id, to_facility } = data;
    const lot = takePortion(context, data);
    const qty_g = lot.remaining_g;
    const event = {
      kind: 'dispatch',
      from_facility: lot.facility_id,
      to_org_id,
      qty_g,
      drawn_g: qty_g,
      note: data.buyer,
    } as const;
    post(context, lot.id, event, { state: 'dispatched' });
    if (!to_org_id) return;

    const partner = needPartner(context, to_org_id, 'to_org_id');
    const { name: commodity_name, unit, density } = context.need(commodities, lot.commodity_id);
    const { grade, certified_share, claims } = lot;
    const goods = {
      lot_id: lot.id,
      lot_code: lot.code,
      commodity_name,
      unit,
      density,
      qty_g,
      grade,
      certified_share,
      claims,
    };
    const terms = { to_facility, disclose: data.disclose ?? partner.default_disclose, at: context.actedAt };
    const { id } = context.insert(shipments, {
      ...goods,
      ...terms,
      direction: 'out',
      partner_org_id: to_org_id,
    });

    const buyer = context.abroad(to_org_id);
    if (!buyer) return;
    if (to_facility) buyer.need(facilities, to_facility, 'to_facility');
    buyer.insert(shipments, { ...goods, ...terms, id, direction: 'in', partner_org_id: context.orgId });
    buyer.announce(lot.id);
    buyer.announce(lot.code);
  },
});
