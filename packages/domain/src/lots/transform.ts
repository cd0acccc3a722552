import { z } from 'zod';
import { blendClaims } from '../certification/claims.ts';
import { defineCommand } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { needLive } from '../commands/references.ts';
import { commodities, facilities } from '../organizations/records.ts';
import { LOT_ROLES } from '../organizations/roles.ts';
import { massOf, sum, toGrams } from '../quantity.ts';
import { refuse } from '../refusals.ts';
import { createLot, lotCodeInput, massIn, needInStock, post, readLot, readNewLot } from './ledger.ts';

const MAX_INPUTS = 50_000;
const MAX_OUTPUTS = 500;
/** Each output lists every input, so the product of the two is what costs. */
const MAX_LINKS = 250_000;

export const transformLots = defineCommand({
  type: 'lot.transform',
  summary: 'Makes new lots from quantities of lots in stock: drying, processing or blending.',
  schema: z.strictObject({
    facility_id: input.id,
    inputs: z
      .array(z.strictObject({ lot_id: input.id, qty: input.kg }))
      .min(1)
      .max(MAX_INPUTS),
    outputs: z
      .array(
        z.strictObject({
          lot_id: input.id,
          lot_code: lotCodeInput.nullish(),
          commodity_id: input.id,
          qty: input.kg,
          grade: input.code.nullish(),
        }),
      )
      .min(1)
      .max(MAX_OUTPUTS),
  }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ outputs }) => outputs.map((output) => output.lot_id),
  withCodes: (data, newLotCode) => ({
    ...data,
    outputs: data.outputs.map((output) => ({ ...output, lot_code: output.lot_code ?? newLotCode() })),
  }),
  reads({ facility_id, inputs, outputs }, view) {
    view.get(facilities, facility_id);
    for (const { lot_id } of inputs) readLot(view, lot_id);
    for (const output of outputs) {
      readNewLot(view, output.lot_id, output.lot_code);
      view.get(commodities, output.commodity_id);
    }
  },
  decide({ facility_id, inputs, outputs }, context) {
    context.workAt(facility_id);
    if (inputs.length * outputs.length > MAX_LINKS) {
      refuse('field_too_many', { field: 'outputs', maximum: Math.floor(MAX_LINKS / inputs.length) });
    }
    needLive(context, facilities, facility_id, 'facility_id');
    const outputIds = outputs.map((output) => output.lot_id);

    const used = new Set<string>();
    const parts = inputs.map(({ lot_id, qty }, index) => {
      const field = `inputs.${index}.qty`;
      if (used.has(lot_id)) refuse('lot_listed_twice', { field, code: readLot(context, lot_id)?.code });
      used.add(lot_id);
      const lot = needInStock(context, lot_id, field, facility_id);
      const qty_g = toGrams(qty);
      post(
        context,
        lot_id,
        {
          kind: 'transform_in',
          from_facility: facility_id,
          qty_g,
          drawn_g: qty_g,
          linked_lot_ids: outputIds,
        },
        {},
        field,
      );
      return {
        lot_id,
        mass_g: massIn(context, lot, qty_g),
        certified_share: lot.certified_share,
        claims: lot.claims,
      };
    });

    const output_g = sum(outputs.entries(), ([index, { commodity_id, lot_id, qty }]) =>
      massOf(
        needLive(context, commodities, commodity_id, `outputs.${index}.commodity_id`, { lot_id }),
        toGrams(qty),
      ),
    );
    if (output_g > sum(parts, (part) => part.mass_g)) refuse('yield_too_high', { field: 'outputs.0.qty' });

    const claimed = blendClaims(parts);
    const sources = parts.map(({ lot_id, mass_g }) => ({ lot_id, mass_g }));
    for (const { lot_id, lot_code, commodity_id, qty, grade } of outputs) {
      const qty_g = toGrams(qty);
      createLot(context, {
        id: lot_id,
        code: lot_code,
        commodity_id,
        facility_id,
        grade,
        qty_g,
        made_by: 'transform',
        sources,
        ...claimed,
      });
      post(context, lot_id, {
        kind: 'transform_out',
        to_facility: facility_id,
        qty_g,
        linked_lot_ids: [...used],
      });
    }
  },
});
