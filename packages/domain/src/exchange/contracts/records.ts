import { z } from 'zod';
import { column, commercial, open, optional, withDefault } from '../../engine/column.ts';
import { input } from '../../engine/input.ts';
import { defineRecord, type Row } from '../../engine/record-type.ts';
import { msg } from '../../values/text.ts';

const DIRECTIONS = ['out', 'in'] as const;
const CONTRACT_STATES = ['proposed', 'agreed', 'declined'] as const;

const grams = (apiName: string): ReturnType<typeof withDefault<number>> =>
  withDefault(column.grams(apiName), 0);

const columns = {
  reference: open(column.text, msg('Contract number'), input.code),
  direction: open(
    column.oneOf(DIRECTIONS),
    msg('Direction'),
    z.enum(DIRECTIONS).describe('`out` for a sale, `in` for a purchase.'),
  ),
  partner_org_id: open(optional(column.id), msg('Partner'), input.id.nullish()),
  buyer_id: open(optional(column.id), msg('Buyer'), input.id.nullish()),
  /** One's own name for the goods. On a partner's contract it is given with the answer. */
  commodity_id: open(optional(column.id), msg('Commodity'), input.id),
  commodity_name: open(column.text),
  qty_g: open(column.grams('kg'), msg('Quantity'), input.kg),
  currency: commercial(column.text, msg('Currency'), input.currency),
  price_per_kg: commercial(column.decimal, msg('Price per kg'), input.money),
  premium_per_kg: commercial(optional(column.decimal), msg('Premium'), input.money.nullish()),
  /** A standard's `family_id`: the claim that the goods must carry. */
  standard_id: open(optional(column.id), msg('Standard'), input.id.nullish()),
  starts: open(column.day, msg('First day'), input.day),
  ends: open(column.day, msg('Last day'), input.day),
  /** Whether this side wrote it, and so may change it. The other side answers. */
  is_ours: open(withDefault(column.boolean, true)),
  state: open(column.oneOf(CONTRACT_STATES)),
  /** Counts the changes of its terms, so that an answer is to the terms that were read. */
  revision: open(withDefault(column.integer, 1)),
  /** By the buyer's scale, where a partner has weighed it. */
  delivered_g: open(grams('delivered_kg')),
  on_way_g: open(grams('on_way_kg')),
  left_g: open(grams('left_kg')),
};

/** Those who load and unload see what is left to deliver, and no price. */
const UNPRICED = (Object.keys(columns) as (keyof typeof columns)[]).filter(
  (name) => columns[name].privacy === 'open',
);

/** With a partner, each side holds a row under the same id. */
export const contracts = defineRecord({
  name: 'contracts',
  columns,
  readers: ['ims_manager'],
  partialReaders: { field_officer: UNPRICED, facility_operator: UNPRICED },
  module: 'traceability',
  searchable: ['reference'],
  listedBy: 'ends',
});
export type Contract = Row<typeof contracts>;

/** What both sides agree on. */
export const TERMS = [
  'reference',
  'commodity_name',
  'qty_g',
  'currency',
  'price_per_kg',
  'premium_per_kg',
  'standard_id',
  'starts',
  'ends',
] as const;
