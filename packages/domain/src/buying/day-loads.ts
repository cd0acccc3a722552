import { z } from 'zod';
import { facilities } from '../base/organizations/records.ts';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { claimKey, type Claimed } from '../ledger/claimed.ts';
import {
  lotCodeInput,
  MAX_INPUTS,
  measuresInput,
  needInStock,
  readLot,
  readNewLot,
} from '../ledger/ledger.ts';
import { lots, type Lot } from '../ledger/records.ts';
import { sendTo } from '../ledger/send.ts';
import { drawInputs, makeOutputs } from '../processing/transform.ts';
import { withoutVoided } from '../processing/voided-inputs.ts';
import { sum, toKg } from '../values/quantity.ts';
import { msg } from '../values/text.ts';

const MAX_LOADS = 100;

export interface Loadable extends Claimed, Pick<Lot, 'commodity_id'> {
  /**
   * The standards whose claim the lot would get once a certificate is renewed. Mixing it now would lose a
   * segregated claim for good.
   */
  awaited?: readonly string[];
}

/** One load for each commodity and claim, held or awaited, the most certified first, and another where one is full. Those past the limit wait for the next closing. */
export function planLoads<Bought extends Loadable>(bought: readonly Bought[]): [Bought, ...Bought[]][] {
  const loads: [Bought, ...Bought[]][] = [];
  const filling = new Map<string, Bought[]>();
  for (const lot of bought) {
    const key = lot.commodity_id + claimKey(lot) + (lot.awaited?.join() ?? '');
    const load = filling.get(key);
    if (load && load.length < MAX_INPUTS) load.push(lot);
    else {
      const next: [Bought] = [lot];
      loads.push(next);
      filling.set(key, next);
    }
  }
  return loads.sort(([a], [b]) => b.certified_share - a.certified_share).slice(0, MAX_LOADS);
}

export const closeDay = defineCommand({
  type: 'lot.close_day',
  writes: [lots],
  label: msg('Day closed'),
  summary: 'Gathers whole lots into loads, each with one label, and sends these on.',
  schema: z.strictObject({
    facility_id: input.id,
    to_facility: input.id.nullish().describe('Without it, the loads stay where they are.'),
    loads: z
      .array(
        z.strictObject({
          lot_id: input.id,
          lot_code: lotCodeInput.nullish(),
          lot_ids: z.array(input.id).min(1).max(MAX_INPUTS),
          ...measuresInput,
        }),
      )
      .min(1)
      .max(MAX_LOADS),
  }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ loads }) => loads.map(({ lot_id }) => lot_id),
  withCodes: (data, newLotCode) => ({
    ...data,
    loads: data.loads.map((load) => ({ ...load, lot_code: load.lot_code ?? newLotCode() })),
  }),
  reads({ to_facility, loads }, view) {
    view.get(facilities, to_facility);
    for (const { lot_id, lot_code, lot_ids } of loads) {
      readNewLot(view, lot_id, lot_code);
      for (const id of lot_ids) readLot(view, id);
    }
  },
  decide({ facility_id, to_facility, loads }, context) {
    for (const { lot_ids, ...load } of loads) {
      const real = withoutVoided(
        context,
        lot_ids.map((lot_id) => ({ lot_id })),
        load.lot_id,
      );
      const gathered = real.map(({ lot_id }) => needInStock(context, lot_id, 'loads', facility_id));
      const { commodity_id, grade } = gathered[0] as Lot;
      const stray = gathered.find((lot) => lot.commodity_id !== commodity_id);
      if (stray) refuse('load_of_mixed_goods', { field: 'loads', code: stray.code });

      const inputs = gathered.map((lot) => ({ lot_id: lot.id, qty: toKg(lot.remaining_g) }));
      const draws = drawInputs(context, facility_id, inputs, {
        kind: 'transform_in',
        linked_lot_ids: [load.lot_id],
      });
      const goods = {
        commodity_id,
        qty: toKg(sum(gathered, (lot) => lot.remaining_g)),
        grade: gathered.every((lot) => lot.grade === grade) ? grade : null,
      };
      makeOutputs(context, facility_id, draws, [{ ...load, ...goods }]);
      if (to_facility) sendTo(context, context.need(lots, load.lot_id), to_facility);
    }
  },
});
