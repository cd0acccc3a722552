import { z } from 'zod';
import type { Books } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import type { SoldAs } from '../ledger/claimed.ts';
import { standards } from '../standards/records.ts';
import { toGrams, toKg } from '../values/quantity.ts';

export const soldAsInput = z.strictObject({
  standard_id: input.id.describe("A mass-balance standard's id or `family_id`."),
  qty: input.kgOrZero.describe(
    'How much of the goods is sold as certified. With 0 they go with no such claim, and the credits stay.',
  ),
});
export type SoldAsInput = z.output<typeof soldAsInput>;

/** Checks what goods of this quantity are to be sold as. Whether the credits are there is for the accounts to say. */
export function soldAs(books: Books, { standard_id, qty }: SoldAsInput, goods_g: number): SoldAs {
  const field = 'sold_as.standard_id';
  const { family_id, custody } =
    books
      .all(standards)
      .find((held) => held.state !== 'draft' && [held.id, held.family_id].includes(standard_id)) ??
    refuse('not_found', { field, id: standard_id });
  if (custody !== 'mass_balance') refuse('not_mass_balance', { field });
  if (toGrams(qty) > goods_g) refuse('sold_as_too_much', { field: 'sold_as.qty', most: toKg(goods_g) });
  return { standard_id: family_id, qty_g: toGrams(qty) };
}
