import { z } from 'zod';
import { defineCommand } from '../engine/command.ts';
import type { Follower } from '../engine/follower.ts';
import { coded, input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { needFree, readLot, readNewLot, split } from '../ledger/ledger.ts';
import { casesIn } from '../ledger/pieces.ts';
import { lotEvents, lots, type LotEventKind } from '../ledger/records.ts';
import { isSscc } from '../values/gs1.ts';
import { toKg } from '../values/quantity.ts';
import { msg } from '../values/text.ts';

export const MAX_PALLETS = 200;

const ssccInput = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .refine(isSscc, coded('sscc_invalid'));

/** A pallet is a lot whose code is its SSCC, so it is moved, sold, scanned and recalled as any lot is. */
export const buildPallets = defineCommand({
  type: 'lot.palletize',
  label: msg('Pallets built'),
  summary: 'Stacks full cases of a packed lot on pallets. Each becomes a lot, with its SSCC as its code.',
  schema: z.strictObject({
    lot_id: input.id,
    pallets: z
      .array(
        z.strictObject({
          new_lot_id: input.id,
          sscc: classed(ssccInput, 'open'),
          cases: z.int().min(1).max(10_000),
        }),
      )
      .min(1)
      .max(MAX_PALLETS),
  }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ pallets }) => pallets.map(({ new_lot_id }) => new_lot_id),
  reads({ lot_id, pallets }, view) {
    readLot(view, lot_id);
    for (const { new_lot_id, sscc } of pallets) readNewLot(view, new_lot_id, sscc);
  },
  decide({ lot_id, pallets }, context) {
    const { pack, code } = needFree(context, lot_id, 'lot_id');
    if (!pack?.per_case) return refuse('not_in_cases', { code });
    const case_g = pack.per_case * pack.piece_g;
    for (const [index, { new_lot_id, sscc, cases }] of pallets.entries()) {
      const lot = context.need(lots, lot_id);
      const left = casesIn(pack, lot.remaining_g).cases;
      if (cases > left) refuse('too_few_cases', { field: `pallets.${index}.cases`, code, left });
      const pallet = split(context, lot, cases * case_g, { id: new_lot_id, code: sscc });
      context.update(lots, pallet.id, { pack: { ...pack, sscc } });
    }
  },
});

const COUNTED = new Set<LotEventKind>(['split', 'write_off']);

/** Half a bar is never sold or lost. A process may open packs, so it takes any quantity. */
export const guardPieces: Follower = {
  follow(written, context) {
    for (const { before, after: event } of written.of(lotEvents)) {
      const lot = !before && COUNTED.has(event.kind) ? context.get(lots, event.lot_id) : undefined;
      if (!lot?.pack || event.qty_g % lot.pack.piece_g === 0) continue;
      // What a process left of an opened pack may go, so that whole pieces remain.
      if (lot.remaining_g % lot.pack.piece_g !== 0)
        refuse('not_whole_pieces', { field: 'qty', code: lot.code, kg: toKg(lot.pack.piece_g) });
    }
  },
};
