/** Quantities are whole grams (millilitres for a liquid) everywhere but at the edges, so sums are exact. */
export const toGrams = (kg: number): number => Math.round(kg * 1000);
export const toKg = (grams: number): number => grams / 1000;

export const UNITS = ['kg', 't', 'l'] as const;
export type Unit = (typeof UNITS)[number];

interface Measure {
  unit: Unit;
  /** Kilograms per litre. */
  density: number | null;
}

const densityOf = (measure: Measure): number => (measure.unit === 'l' ? (measure.density ?? 1) : 1);

export const massOf = (measure: Measure, qty_g: number): number => Math.round(qty_g * densityOf(measure));

/** Rounds down, so that converting never creates mass. The nudge absorbs floating-point error. */
export const quantityOf = (measure: Measure, mass_g: number): number =>
  Math.floor(mass_g / densityOf(measure) + 1e-6);

export function sum<Item>(items: Iterable<Item>, amount: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += amount(item);
  return total;
}

export const LEAST_SHOWN_SHARE = 0.001;

/** For a percentage with one decimal. 99.96% must never read as the whole, nor 0.04% as nothing. */
export const shownShare = (share: number): number =>
  share > 1e-9 && share < 1 - 1e-9
    ? Math.min(Math.max(share, LEAST_SHOWN_SHARE), 1 - LEAST_SHOWN_SHARE)
    : share;
