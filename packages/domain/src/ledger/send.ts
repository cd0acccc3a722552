import { z } from 'zod';
import { facilities } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { lotCodeInput, needFree, post, readLot, readNewLot, split } from './ledger.ts';
import { lotEvents, type Lot } from './records.ts';

/** Names a lot, or a part of it, which is then split off under the new id and code. */
export const portion = z.strictObject({
  lot_id: input.id,
  from_facility: input.id
    .nullish()
    .describe('Where the sender believes the lot to be. Refused if it is elsewhere.'),
  qty: input.kg.nullish().describe('Only this much, split off as a new lot. The whole lot by default.'),
  new_lot_id: input.id.nullish(),
  new_lot_code: lotCodeInput.nullish(),
});
export type Portion = z.output<typeof portion>;

export const withPartCode = <Data extends Portion>(data: Data, newLotCode: () => string): Data =>
  data.qty ? { ...data, new_lot_code: data.new_lot_code ?? newLotCode() } : data;

export function takePortion(
  context: Context,
  { lot_id, from_facility, qty, new_lot_id, new_lot_code }: Portion,
): Lot {
  const lot = needFree(context, lot_id, 'lot_id', from_facility);
  // A part with an id of its own may already have a label, so it is split off even if it is all that is left.
  const isWhole = !qty || (toGrams(qty) === lot.remaining_g && !new_lot_id);
  return isWhole ? lot : split(context, lot, toGrams(qty), { id: new_lot_id, code: new_lot_code });
}

/** `namedId` is the lot as the change names it, which for a part is not the one that leaves. */
export function sendTo(context: Context, lot: Lot, to_facility: string, namedId = lot.id): void {
  needLive(context, facilities, to_facility, 'to_facility', { lot_id: lot.id });
  if (to_facility === lot.facility_id) refuse('same_facility', { id: namedId, field: 'to_facility' });
  const event = {
    kind: 'transfer',
    from_facility: lot.facility_id,
    to_facility,
    qty_g: lot.remaining_g,
  } as const;
  post(context, lot.id, event, { state: 'in_transit', to_facility });
  context.announce(lot.id);
  context.announce(lot.code);
}

export const transferLot = defineCommand({
  type: 'lot.transfer',
  writes: [lotEvents],
  label: msg('Transfer'),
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
    sendTo(context, takePortion(context, data), data.to_facility, data.lot_id);
  },
});
