import { z } from 'zod';
import { coded, input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { needLive } from '../commands/references.ts';
import { commodities } from '../organizations/records.ts';
import { orgOfPhoto, photoKeySchema } from '../photos/key.ts';
import { sum } from '../quantity.ts';
import { refuse } from '../refusals.ts';
import { products } from './records.ts';

/** GS1's rule: weighted 1, 3, 1… from the right, the digits add up to a multiple of 10. */
const isGtin = (digits: string): boolean =>
  /^(\d{8}|\d{12,14})$/.test(digits) &&
  sum(digits.split('').reverse().entries(), ([place, digit]) => Number(digit) * (place % 2 ? 3 : 1)) % 10 ===
    0;

const gtin = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine(isGtin, coded('gtin_invalid'));

export const productCommands = plainCommands({
  noun: 'product',
  record: products,
  roles: ['admin'],
  module: 'traceability',
  fields: z.object({
    commodity_id: input.id,
    name: input.name,
    gtin: gtin.nullish(),
    photo_key: photoKeySchema.nullish(),
  }),
  settle(fields, context) {
    needLive(context, commodities, fields.commodity_id, 'commodity_id');
    if (
      context
        .where(products, 'commodity_id', fields.commodity_id)
        .some(({ id, deleted_at }) => id !== fields.id && !deleted_at)
    )
      refuse('product_exists', { field: 'commodity_id' });
    // The public page shows it to anyone.
    if (fields.photo_key && orgOfPhoto(fields.photo_key) !== context.orgId)
      refuse('field_invalid', { field: 'photo_key' });
    return fields;
  },
});
