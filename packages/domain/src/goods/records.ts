import { z } from 'zod';
import { column, open, optional } from '../engine/column.ts';
import { expecting, input } from '../engine/input.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { gtinInput } from '../exchange/records.ts';
import { photoKeySchema } from '../values/photo-key.ts';
import { msg } from '../values/text.ts';

const MAX_INGREDIENTS = 50;

const ingredient = z.strictObject({ commodity_id: input.id, percent: z.number().positive().max(100) });
export type Ingredient = z.output<typeof ingredient>;

const count = z.int().min(1).max(10_000);

/** What a finished good is made of, and how it is packed. */
export const recipes = defineRecord({
  name: 'recipes',
  columns: {
    commodity_id: open(column.id, msg('Finished good'), input.id),
    /** In percent of the mass that goes in. */
    ingredients: open(
      column.json(z.array(ingredient)),
      msg('Ingredients'),
      z.array(ingredient).min(1).max(MAX_INGREDIENTS),
    ),
    piece_g: open(column.grams('piece_kg'), msg('Content of one piece')),
    per_case: open(optional(column.integer), msg('Pieces in a case'), count.nullish()),
    cases_per_pallet: open(optional(column.integer), msg('Cases on a pallet'), count.nullish()),
    case_gtin: open(optional(column.text), msg('GTIN of a case'), gtinInput.nullish()),
    shelf_months: open(
      optional(column.integer),
      msg('Shelf life in months'),
      z.int().min(1).max(240).nullish(),
    ),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['commodity_id'],
});
export type Recipe = Row<typeof recipes>;

/** How an organization signs its goods, on their public pages and pallets. It has one at most. */
export const brands = defineRecord({
  name: 'brands',
  columns: {
    name: open(column.text, msg('Brand name'), input.name),
    colour: open(
      optional(column.text),
      msg('Colour'),
      z
        .string()
        .trim()
        .toUpperCase()
        .overwrite((typed) => typed.replace(/^#?/, '#'))
        .regex(/^#[0-9A-F]{6}$/, expecting('colour'))
        .nullish(),
    ),
    photo_key: open(optional(column.photo), msg('Logo'), photoKeySchema.nullish()),
    gs1_prefix: open(
      optional(column.text),
      msg('GS1 company prefix'),
      z
        .string()
        .trim()
        .regex(/^\d{4,12}$/, expecting('gs1_prefix'))
        .nullish(),
    ),
  },
  readers: LOT_ROLES,
  module: 'traceability',
});
export type Brand = Row<typeof brands>;
