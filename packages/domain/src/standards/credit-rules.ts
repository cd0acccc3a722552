import { z } from 'zod';
import { hsCodeInput } from '../base/organizations/records.ts';
import { coded } from '../engine/input.ts';
import type { Scheme } from './schemes.ts';

const ratio = z.number().min(0.001).max(1);

/** What a kilogram of credit in one form becomes in the next. Forms are named by the start of their HS codes. */
const conversionSchema = z
  .strictObject({
    from_code: hsCodeInput,
    to_code: hsCodeInput,
    ratio,
    co_code: hsCodeInput
      .nullish()
      .describe('What the same step also gives, as pressing gives powder beside butter.'),
    co_ratio: ratio.nullish(),
  })
  .refine(({ co_code, co_ratio }) => !co_code || co_ratio, { ...coded('field_required'), path: ['co_ratio'] })
  .refine(({ co_code, co_ratio }) => !co_ratio || co_code, { ...coded('field_required'), path: ['co_code'] });
export type Conversion = z.output<typeof conversionSchema>;

export const creditRulesSchema = z.strictObject({
  conversions: z.array(conversionSchema).max(20),
  credit_months: z.int().min(1).max(120).nullish().describe('How long a credit lasts. For ever by default.'),
  matches_origin: z.boolean().nullish().describe('Credits cover only goods from their own country.'),
});
export type CreditRules = z.output<typeof creditRulesSchema>;

/** Beans, liquor, butter and powder. Chocolate needs a kilogram of credit for each kilogram of cocoa in it. */
export const COCOA_CONVERSIONS: Conversion[] = [
  { from_code: '1801', to_code: '1803', ratio: 0.82 },
  { from_code: '1803', to_code: '1804', ratio: 0.5, co_code: '1805', co_ratio: 0.5 },
  ...['1803', '1804', '1805'].map((from_code) => ({ from_code, to_code: '1806', ratio: 1 })),
];

const RULES_OF_SCHEMES: Partial<Record<Scheme, CreditRules>> = {
  fairtrade: { conversions: COCOA_CONVERSIONS, credit_months: 36 },
  rainforest_alliance: { conversions: COCOA_CONVERSIONS, matches_origin: true },
};

export const creditRulesOf = (standard: {
  credit_rules: CreditRules | null;
  scheme: Scheme | null;
}): CreditRules =>
  standard.credit_rules ?? (standard.scheme && RULES_OF_SCHEMES[standard.scheme]) ?? { conversions: [] };
