import { z } from 'zod';
import { column, open, optional, withDefault } from '../engine/column.ts';
import { coded, input } from '../engine/input.ts';
import { sum } from '../values/quantity.ts';
import { msg } from '../values/text.ts';

/** ISO 6346 counts letters from 10, and leaves out the multiples of 11. */
const CONTAINER_SIGNS = '0123456789A_BCDEFGHIJK_LMNOPQRSTU_VWXYZ';

const isContainerNumber = (number: string): boolean =>
  /^[A-Z]{3}[UJZ]\d{7}$/.test(number) &&
  (sum(
    number.slice(0, 10).split('').entries(),
    ([place, sign]) => CONTAINER_SIGNS.indexOf(sign) * 2 ** place,
  ) %
    11) %
    10 ===
    Number(number[10]);

const containerInput = z
  .string()
  .max(60)
  .overwrite((typed) => typed.toUpperCase().replace(/[\s./-]/g, ''))
  .refine(isContainerNumber, coded('container_invalid'));

export const sealsInput = z.array(input.code.toUpperCase()).max(50);

/** What carries a delivery, and its papers. */
export const transportInput = {
  vehicle: input.code.toUpperCase().nullish(),
  container: containerInput.nullish().describe('An ISO 6346 number, with its check digit.'),
  seals: sealsInput.nullish(),
  bill_of_lading: input.code.nullish(),
};

const qualityResultSchema = z.object({
  form: z.string(),
  date: z.iso.date(),
  /** A figure is a number, so that each reader sees it written their own way. */
  answers: z.array(z.object({ question: z.string(), answer: z.union([z.string(), z.number()]) })),
});
export type QualityResult = z.output<typeof qualityResultSchema>;

const sealList = column.json(z.array(z.string()));

/** What all lots of one delivery have in common, whether they go to a partner or not, and the results that go with each. */
export const shippingColumns = {
  contract_id: open(optional(column.id), msg('Contract')),
  vehicle: open(optional(column.text), msg('Vehicle')),
  container: open(optional(column.text), msg('Container')),
  seals: open(withDefault(sealList, []), msg('Seals')),
  bill_of_lading: open(optional(column.text), msg('Bill of lading')),
  share_quality: open(withDefault(column.boolean, false), msg('Send the quality results')),
  /** Follows from the forms filled in about the lot, while they are shared. */
  quality: open(withDefault(column.json(z.array(qualityResultSchema)), [])),
};

/** What the buyer saw on opening the delivery. Without numbers, those were not compared. */
export const sealCheckColumns = {
  seals_found: open(optional(sealList), msg('Seals found')),
  seal_broken: open(withDefault(column.boolean, false), msg('A seal was broken or missing')),
};
