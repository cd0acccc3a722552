import { z } from 'zod';
import { column, open, optional } from '../engine/column.ts';
import { msg } from '../values/text.ts';

/** How finished goods were packed. It is fixed then, and goes with them to every later holder. */
const packSchema = z.object({
  /** The net content of one piece. */
  piece_g: z.number(),
  per_case: z.number().nullable(),
  gtin: z.string().nullable(),
  case_gtin: z.string().nullable(),
  /** Set on a pallet. */
  sscc: z.string().optional(),
});
export type Pack = z.output<typeof packSchema>;

export const packedColumns = {
  batch: open(optional(column.text), msg('Batch')),
  best_before: open(optional(column.day), msg('Best before')),
  pack: open(optional(column.json(packSchema))),
};

export interface Packed {
  batch: string | null;
  best_before: string | null;
  pack: Pack | null;
}

export const packedAs = ({ batch, best_before, pack }: Packed): Packed => ({ batch, best_before, pack });

/** For goods that are taken off a lot, and so off its pallet. */
export function packedLike({ batch, best_before, pack }: Packed): Packed {
  const { sscc: _, ...loose } = pack ?? {};
  return { batch, best_before, pack: pack && (loose as Pack) };
}

export const piecesIn = ({ piece_g }: Pack, qty_g: number): number => Math.floor(qty_g / piece_g);

/** The full cases in a quantity, and the pieces left over. */
export function casesIn(pack: Pack, qty_g: number): { cases: number; loose: number } {
  const [pieces, per_case] = [piecesIn(pack, qty_g), pack.per_case ?? Infinity];
  return { cases: Math.floor(pieces / per_case), loose: pieces % per_case };
}
