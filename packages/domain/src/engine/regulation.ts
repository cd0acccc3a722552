import { z } from 'zod';
import { compareKeys } from '../values/order.ts';
import { msg } from '../values/text.ts';
import { input } from './input.ts';

/** The commodities of the EU's deforestation regulation. */
export const CROPS = ['cocoa', 'coffee', 'palm', 'rubber', 'soy', 'cattle', 'wood'] as const;
export type Crop = (typeof CROPS)[number];

export const CROP_LABELS: Record<Crop, string> = {
  cocoa: msg('Cocoa'),
  coffee: msg('Coffee'),
  palm: msg('Oil palm'),
  rubber: msg('Rubber'),
  soy: msg('Soy'),
  cattle: msg('Cattle'),
  wood: msg('Wood'),
};

export const RATINGS = ['low', 'standard', 'high'] as const;
export type Rating = (typeof RATINGS)[number];

const coveredCodeSchema = z.strictObject({
  code: z.string().regex(/^(\d\d){1,5}$/),
  crop: z.enum(CROPS),
  from: input.day,
  until: input.day.optional(),
  /** Goods of many ingredients, such as chocolate. Due diligence is owed only for the one that they are listed under. */
  composite: z.boolean().optional(),
});
type CoveredCode = z.output<typeof coveredCodeSchema>;

/** What the law says from a given day on. An entry of the operator's replaces the built-in one for its code. */
export const regulationListsSchema = z.strictObject({
  codes: z.array(coveredCodeSchema).max(500).default([]),
  ratings: z
    .array(z.strictObject({ country: input.country, rating: z.enum(RATINGS), from: input.day }))
    .max(1000)
    .default([]),
});
export type RegulationLists = z.output<typeof regulationListsSchema>;

const APPLIES_FROM = '2026-12-30';
const WIDENED_FROM = '2027-12-30';
const RATED_FROM = '2025-05-22';

const codes = (crop: Crop, listed: string, more: Partial<CoveredCode> = {}): CoveredCode[] =>
  listed.split(' ').map((code) => ({ code, crop, from: APPLIES_FROM, ...more }));

const rated = (rating: Rating, listed: string): RegulationLists['ratings'] =>
  listed.split(' ').map((country) => ({ country, rating, from: RATED_FROM }));

/** Annex I as amended by Regulation 2026/2102, and the benchmark of Regulation 2025/1093. */
const BUILT_IN: RegulationLists = {
  codes: [
    ...codes('cocoa', '1801 1802 1803 1804 1805'),
    ...codes('cocoa', '1806', { composite: true }),
    ...codes('coffee', '0901'),
    ...codes('coffee', '21011100', { from: WIDENED_FROM }),
    ...codes('palm', '120710 1511 151321 151329 230660 290545 291570 291590 382311 382312 382319 382370'),
    ...codes('palm', '151620 151800 152000', { from: WIDENED_FROM }),
    ...codes('palm', '3401', { from: WIDENED_FROM, composite: true }),
    ...codes('rubber', '4001 4005 4006 4007 4008'),
    ...codes('rubber', '4011 40129030 4013 4015 4017', { composite: true }),
    ...codes('soy', '12019000 120810 1507 2304'),
    // Whole headings and chapters, so that no part of them is taken as exempt by mistake.
    ...codes('cattle', '0102 0201 0202 0206 160250 4101 4104 4107'),
    ...codes('wood', '44 47 48 9401 9403 940610'),
  ],
  ratings: [
    ...rated('high', 'BY KP MM RU'),
    ...rated('low', 'BI CA CN CR DO GA GH IN KE LA PG PH RW TG TH UA US UY VN'),
    ...rated('low', 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'),
  ],
};

/** A code that is shorter than the listed one may stand for those goods, so it counts as listed too. */
function entryFor(hsCode: string, updates: RegulationLists | null): CoveredCode | undefined {
  return [...[...(updates?.codes ?? [])].reverse(), ...BUILT_IN.codes].find(
    ({ code }) => hsCode.startsWith(code) || code.startsWith(hsCode),
  );
}

/** The crop that goods fall under, or `exempt`. Null stands for goods without a code, which may be anything. */
export type EudrScope = Crop | 'exempt' | null;

/** Goods that the list covers on any day are never exempt: what is mixed today may be sold next year. */
export function scopeOf(
  hsCode: string | null,
  updates: RegulationLists | null,
): { eudr_scope: EudrScope; is_composite: boolean } {
  const entry = hsCode ? entryFor(hsCode, updates) : undefined;
  return { eudr_scope: hsCode ? (entry?.crop ?? 'exempt') : null, is_composite: entry?.composite ?? false };
}

/** Whether placing these goods on the market on that day falls under the regulation. */
export function isCoveredOn(hsCode: string | null, day: string, updates: RegulationLists | null): boolean {
  const entry = hsCode ? entryFor(hsCode, updates) : undefined;
  return !hsCode || Boolean(entry && entry.from <= day && day <= (entry.until ?? day));
}

/** A country that is not listed is of standard risk. */
export function ratingOn(country: string, day: string, updates: RegulationLists | null): Rating {
  const known = [...BUILT_IN.ratings, ...(updates?.ratings ?? [])].filter(
    (entry) => entry.country === country && entry.from <= day,
  );
  return known.sort((a, b) => compareKeys(a.from, b.from)).at(-1)?.rating ?? 'standard';
}
