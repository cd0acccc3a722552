import { z } from 'zod';
import { RATINGS } from '../engine/regulation.ts';
import { INGREDIENTS } from '../ledger/ingredient.ts';
import { daysAfter, monthsAfter } from '../values/calendar.ts';
import { msg } from '../values/text.ts';

/** What the records say of a lot, as its due diligence needs it. */
export const diligenceFactsSchema = z.object({
  commodity: z.string(),
  hs_code: z.string().nullable(),
  ingredient: z.enum(INGREDIENTS).nullable(),
  kg: z.number(),
  countries: z.array(z.object({ country: z.string(), rating: z.enum(RATINGS), share: z.number() })),
  suppliers: z.array(z.string()).describe('The direct ones.'),
  produced_from: z.iso.date().nullable(),
  produced_until: z.iso.date().nullable(),
  plots: z.int(),
  is_located: z.boolean(),
  is_clear: z.boolean(),
  is_recalled: z.boolean(),
  overruled_plots: z.int(),
  self_screened_plots: z
    .int()
    .describe('Screened only against forest data that their own organization added.'),
  declared_share: z.number(),
  certified_share: z.number(),
  sales: z.int(),
});
export type DiligenceFacts = z.output<typeof diligenceFactsSchema>;

/** Why a signed conclusion no longer holds. All but the first name a part of its facts that has changed. */
export const LAPSE_LABELS = {
  age: msg('It is more than a year old.'),
  product: msg('The product’s HS code has changed.'),
  origins: msg('The goods’ origins have changed.'),
  plots: msg('A plot was added, removed or redrawn.'),
  screening: msg('A plot’s screening has changed.'),
  ratings: msg('A country’s rating has changed.'),
  claims: msg('The goods’ certification has changed.'),
  recall: msg('A recall has begun or ended.'),
  evidence: msg('A document that it cites has changed, ended or gone.'),
};
export type Lapse = keyof typeof LAPSE_LABELS;

/** A digest of each part of the facts. */
export type Fingerprint = Record<Exclude<Lapse, 'age'>, string>;

const VALID_MONTHS = 12;

export const lastDayOf = (signed_on: string): string => daysAfter(monthsAfter(signed_on, VALID_MONTHS), -1);

export function lapsesOf(
  signed: { signed_on: string; fingerprint: Partial<Fingerprint> },
  now: Fingerprint,
  today: string,
): Lapse[] {
  const changed = (Object.keys(now) as (keyof Fingerprint)[]).filter(
    (part) => signed.fingerprint[part] !== now[part],
  );
  return today > lastDayOf(signed.signed_on) ? ['age', ...changed] : changed;
}
