import { NIL } from 'uuid';
import type { Context, View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { refuse } from '../engine/refusals.ts';
import { holdersOf } from '../farms/producers/commands.ts';
import { survivorOf } from '../farms/producers/merged.ts';
import { producers, type Producer } from '../farms/producers/records.ts';
import { searchKey, searchWords } from '../values/text.ts';

/** Stands as `producer_id` where only the seller's code is known. */
export const BY_CODE = NIL;

/** How a seller is named by an officer whose device does not hold them, since they are of another section. */
export const guestInput = {
  seller_code: classed(input.code, 'personal')
    .nullish()
    .describe('A member code, which finds the producer if `producer_id` is the nil UUID.'),
  seller_name: input.name
    .nullish()
    .describe('As the seller gave it. With a code, it must agree with the register.'),
};

interface Named {
  producer_id: string;
  seller_code?: string | null;
  seller_name?: string | null;
}

export const readSeller = (view: View, { producer_id, seller_code }: Named): Producer | undefined =>
  producer_id === BY_CODE
    ? holdersOf(view, seller_code ?? undefined).map(({ id }) => view.get(producers, survivorOf(view, id)))[0]
    : view.get(producers, producer_id);

/** Shorter words, such as "de" or an initial, are shared by too many people to tell anything. */
const TELLING_LENGTH = 3;

/**
 * Whether the name given at the scale has a word in common with the producer's. This catches a mistyped code,
 * which may be another member's and would pay them.
 */
function agreesWith({ name }: Producer, given: string): boolean {
  const words = searchWords(name.replaceAll('-', ' '));
  const telling = searchWords(given.replaceAll('-', ' ')).filter((word) => word.length >= TELLING_LENGTH);
  return telling.some((word) => words.includes(word)) || searchKey(name) === searchKey(given);
}

/** Undefined for a guest on a device that does not hold them. The server then finds them, and decides their claim. */
export function sellerOf(context: Context, named: Named): Producer | undefined {
  const { producer_id, seller_code, seller_name } = named;
  const seller = readSeller(context, named);
  if (producer_id === BY_CODE && !seller_code) refuse('field_required', { field: 'seller_code' });
  if (!seller && context.mayLack(producers))
    return seller_name ? undefined : refuse('field_required', { field: 'seller_name' });
  if (producer_id !== BY_CODE) return context.need(producers, producer_id, 'producer_id');
  // An unknown code and a wrong name get the same refusal, so that it does not reveal which codes exist. The
  // name may also be that of a merged record, as on an old card.
  const records = seller ? [seller, ...holdersOf(context, seller_code ?? undefined)] : [];
  if (!records.some((record) => agreesWith(record, seller_name ?? '')))
    refuse('seller_unknown', { field: 'seller_code' });
  return seller;
}
