import { z } from 'zod';
import { commodities } from '../base/organizations/records.ts';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { intakeLot } from '../exchange/intake.ts';
import { lotCodeInput } from '../ledger/ledger.ts';
import { lots, type Lot } from '../ledger/records.ts';
import { idFromName } from '../values/ids.ts';
import { toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';

export const MAX_CONSIGNMENTS = 500;

/** Goods that a partner's EPCIS document hands over. */
export interface Consignment {
  epc: string;
  /** The same whenever a document tells of this very handover. */
  key: string;
  /** Where the document gives a measure. */
  qty: number | null;
  unit: 'kg' | 'l' | null;
  pieces: number | null;
  country?: string | null;
  batch?: string | null;
  best_before?: string | null;
}

const lineSchema = z.strictObject({
  lot_id: input.id,
  lot_code: lotCodeInput.nullish(),
  commodity_id: input.id,
  qty: input.kg,
  unit: z.enum(['kg', 'l']).nullish().describe("Of `qty`. It must be the commodity's."),
  epc: classed(input.text(500), 'open'),
  key: classed(input.text(600).describe('Names the handover, so that it is taken in only once.'), 'open'),
  country: input.country.nullish(),
  batch: input.code.toUpperCase().nullish(),
  best_before: input.day.nullish(),
  pieces: z.int().min(1).nullish().describe('For finished goods. They share `qty` equally.'),
});

export const handoverId = (key: string): string => idFromName(`handover ${key}`);

function packOf({ pieces, qty }: z.output<typeof lineSchema>, field: string): Lot['pack'] {
  if (!pieces) return null;
  if (toGrams(qty) % pieces !== 0) refuse('pieces_uneven', { field, pieces });
  return { piece_g: toGrams(qty) / pieces, per_case: null, gtin: null, case_gtin: null };
}

export const intakeConsignments = defineCommand({
  type: 'lot.intake_epcis',
  writes: [lots],
  label: msg('Intake'),
  summary:
    "Takes in the goods of a partner's EPCIS document. Their country is supplier-declared, and they have no claim.",
  schema: z.strictObject({
    facility_id: input.id,
    supplier: input.name,
    consignments: z.array(lineSchema).min(1).max(MAX_CONSIGNMENTS),
  }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ consignments }) => consignments.map(({ lot_id }) => lot_id),
  withCodes: (data, newLotCode) => ({
    ...data,
    consignments: data.consignments.map((line) => ({ ...line, lot_code: line.lot_code ?? newLotCode() })),
  }),
  reads({ consignments, ...terms }, view) {
    for (const line of consignments) {
      intakeLot.reads({ ...terms, ...line }, view);
      view.where(lots, 'handover_id', handoverId(line.key));
    }
  },
  decide({ consignments, ...terms }, context) {
    consignments.forEach((line, index) => {
      const { lot_id, lot_code, commodity_id, qty, epc, country, batch, best_before } = line;
      const [field, handover_id] = [`consignments.${index}.qty`, handoverId(line.key)];
      const earlier = context
        .where(lots, 'handover_id', handover_id)
        .find(({ state }) => state !== 'reversed');
      if (earlier) refuse('already_received', { field, code: earlier.code });
      if (line.unit && (line.unit === 'l') !== (context.need(commodities, commodity_id, field).unit === 'l'))
        refuse('measure_differs', { field, unit: line.unit });
      intakeLot.decide({ ...terms, lot_id, lot_code, commodity_id, qty }, context);
      context.update(lots, lot_id, {
        handover_id,
        epc,
        declared_country: country,
        batch,
        best_before,
        pack: packOf(line, field),
      });
    });
  },
});
