import { z } from 'zod';
import { openException } from '../base/exceptions/open.ts';
import type { Exception } from '../base/exceptions/records.ts';
import { commodities, facilities } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { holdsOf } from '../ledger/claimed.ts';
import { blend, partOf } from '../ledger/ingredient.ts';
import {
  createLot,
  lotCodeInput,
  massIn,
  MAX_INPUTS,
  measuresInput,
  needFree,
  post,
  readLot,
  readNewLot,
} from '../ledger/ledger.ts';
import { lots, processTypes, type Draw, type LotEvent, type ProcessType } from '../ledger/records.ts';
import { massOf, sum, toGrams, toKg } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { withoutVoided } from './voided-inputs.ts';

const MAX_OUTPUTS = 500;
/** Each output lists every input, so the product of the two is what costs. */
const MAX_LINKS = 250_000;

export const inputsSchema = z
  .array(z.strictObject({ lot_id: input.id, qty: input.kg }))
  .min(1)
  .max(MAX_INPUTS);

export const outputsSchema = z
  .array(
    z.strictObject({
      lot_id: input.id,
      lot_code: lotCodeInput.nullish(),
      commodity_id: input.id,
      qty: input.kg,
      grade: input.code.nullish(),
      by_product: z
        .boolean()
        .nullish()
        .describe('Such as husks. It is a lot too, but does not count in the yield.'),
      ...measuresInput,
    }),
  )
  .min(1)
  .max(MAX_OUTPUTS);
type Outputs = z.output<typeof outputsSchema>;

export const outputIds = ({ outputs }: { outputs: Outputs }): string[] => outputs.map(({ lot_id }) => lot_id);

export const withOutputCodes = <Data extends { outputs: Outputs }>(
  data: Data,
  newLotCode: () => string,
): Data => ({
  ...data,
  outputs: data.outputs.map((output) => ({ ...output, lot_code: output.lot_code ?? newLotCode() })),
});

export function readOutputs(view: View, outputs: Outputs): void {
  for (const output of outputs) {
    readNewLot(view, output.lot_id, output.lot_code);
    view.get(commodities, output.commodity_id);
  }
}

export function checkLinks(inputs: readonly unknown[], outputs: Outputs): void {
  if (inputs.length * outputs.length > MAX_LINKS)
    refuse('field_too_many', { field: 'outputs', maximum: Math.floor(MAX_LINKS / inputs.length) });
}

/** Takes the quantities out of the stock of a facility. */
export function drawInputs(
  context: Context,
  facility_id: string,
  inputs: z.output<typeof inputsSchema>,
  event: Pick<LotEvent, 'kind' | 'linked_lot_ids'> & { note?: string },
): Draw[] {
  const used = new Set<string>();
  return inputs.map(({ lot_id, qty }, index) => {
    const field = `inputs.${index}.qty`;
    if (used.has(lot_id)) refuse('lot_listed_twice', { field, code: context.get(lots, lot_id)?.code });
    used.add(lot_id);
    needFree(context, lot_id, field, facility_id);
    const qty_g = toGrams(qty);
    post(context, lot_id, { ...event, from_facility: facility_id, qty_g, drawn_g: qty_g }, {}, field);
    return { lot_id, qty_g };
  });
}

/** Compared in whole grams, so that a yield exactly on a limit is inside it. */
export const isExpectedYield = (
  { min_yield, max_yield }: ProcessType,
  input_g: number,
  output_g: number,
): boolean =>
  output_g >= Math.floor((input_g * min_yield) / 100) && output_g <= Math.ceil((input_g * max_yield) / 100);

/** What an exception about a yield says of its kind of process. */
export const rangeOf = ({ id, name, min_yield, max_yield }: ProcessType): Exception['details'] => ({
  process_type_id: id,
  process: name,
  min_yield,
  max_yield,
});

/** Makes lots of what was drawn, and gives the mass of those that are not by-products. */
export function makeOutputs(
  context: Context,
  facility_id: string,
  draws: readonly Draw[],
  outputs: Outputs,
  type?: ProcessType,
): number {
  const parts = draws.map(({ lot_id, qty_g }) => {
    const lot = context.need(lots, lot_id);
    return { ...partOf(context, lot, massIn(context, lot, qty_g)), hold_ids: lot.hold_ids };
  });
  const masses = outputs.map(({ commodity_id, lot_id, qty }, index) =>
    massOf(
      needLive(context, commodities, commodity_id, `outputs.${index}.commodity_id`, { lot_id }),
      toGrams(qty),
    ),
  );
  const input_g = sum(parts, (part) => part.mass_g);
  // Litres are rounded to grams lot by lot, so the mass of a load can differ from that of its parts by half a gram each.
  const rounding_g = draws.filter(({ lot_id }) => context.need(lots, lot_id).unit === 'l').length / 2;
  if (sum(masses, Number) > input_g + rounding_g) refuse('yield_too_high', { field: 'outputs.0.qty' });

  const inherited = {
    sources: parts.map(({ lot_id, mass_g }) => ({ lot_id, mass_g })),
    hold_ids: holdsOf(parts),
  };
  const linked_lot_ids = draws.map(({ lot_id }) => lot_id);
  for (const { lot_id, lot_code, qty, by_product, ...goods } of outputs) {
    const qty_g = toGrams(qty);
    createLot(context, {
      ...goods,
      ...inherited,
      ...blend(parts, context.need(commodities, goods.commodity_id)),
      id: lot_id,
      code: lot_code,
      facility_id,
      qty_g,
      by_product: by_product ?? false,
      made_by: 'transform',
    });
    post(context, lot_id, {
      kind: 'transform_out',
      to_facility: facility_id,
      qty_g,
      linked_lot_ids,
      note: type?.name,
    });
  }

  const output_g = sum(
    masses.filter((_, index) => !outputs[index]?.by_product),
    Number,
  );
  if (type && !isExpectedYield(type, input_g, output_g)) {
    const details = {
      ...rangeOf(type),
      input_g,
      output_g,
      yield: Math.round((output_g / input_g) * 1000) / 10,
    };
    openException(context, 'yield_out_of_range', { lot_id: outputs[0]?.lot_id }, details);
  }
  return output_g;
}

/** The outputs, each cut by the same part if together they weigh more than truly went in. */
function cutToFit(context: Context, draws: readonly Draw[], outputs: Outputs): Outputs {
  const input_g = sum(draws, ({ lot_id, qty_g }) => massIn(context, context.need(lots, lot_id), qty_g));
  const output_g = sum(outputs, ({ commodity_id, qty }) =>
    massOf(context.need(commodities, commodity_id), toGrams(qty)),
  );
  if (output_g <= input_g) return outputs;
  return outputs.map((output) => ({
    ...output,
    qty: toKg(Math.max(1, Math.floor((toGrams(output.qty) * input_g) / output_g))),
  }));
}

export const transformLots = defineCommand({
  type: 'lot.transform',
  writes: [lots],
  label: msg('Blend or process'),
  summary: 'Makes new lots from quantities of lots in stock: drying, processing or blending.',
  schema: z.strictObject({
    facility_id: input.id,
    process_type_id: input.id
      .nullish()
      .describe('A named process. A yield outside its range opens an exception.'),
    inputs: inputsSchema,
    outputs: outputsSchema,
  }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: outputIds,
  withCodes: withOutputCodes,
  reads({ facility_id, process_type_id, inputs, outputs }, view) {
    view.get(facilities, facility_id);
    view.get(processTypes, process_type_id);
    for (const { lot_id } of inputs) readLot(view, lot_id);
    readOutputs(view, outputs);
  },
  decide({ facility_id, process_type_id, inputs, outputs }, context) {
    context.workAt(facility_id);
    checkLinks(inputs, outputs);
    needLive(context, facilities, facility_id, 'facility_id');
    const type = process_type_id
      ? needLive(context, processTypes, process_type_id, 'process_type_id')
      : undefined;
    const event = { kind: 'transform_in', linked_lot_ids: outputIds({ outputs }), note: type?.name } as const;
    const draws = drawInputs(context, facility_id, withoutVoided(context, inputs, outputs[0]?.lot_id), event);
    makeOutputs(
      context,
      facility_id,
      draws,
      draws.length < inputs.length ? cutToFit(context, draws, outputs) : outputs,
      type,
    );
  },
});
