/** With too few purchases to compare with, more than this from one smallholder is worth a second look. */
const LARGE_DELIVERY_KG = 2000;
const ENOUGH_TO_COMPARE = 5;
/** A slipped decimal point is a factor of ten; honest deliveries rarely differ from the median by this much. */
const UNUSUAL_FACTOR = 6;
/** Bags weigh a few percent of their contents. */
const MOST_TARE = 0.25;

export type WeightDoubt = { kind: 'heavy' | 'light'; usual_kg?: number } | { kind: 'tare' };

/** Whether to ask before saving. It is never a refusal: the scale may well be right. */
export function doubtWeight(
  gross_kg: number,
  net_kg: number,
  recent_kg: readonly number[],
): WeightDoubt | undefined {
  if (recent_kg.length >= ENOUGH_TO_COMPARE) {
    const usual_kg = [...recent_kg].sort((a, b) => a - b)[Math.floor(recent_kg.length / 2)] as number;
    if (net_kg > usual_kg * UNUSUAL_FACTOR) return { kind: 'heavy', usual_kg };
    if (net_kg < usual_kg / UNUSUAL_FACTOR) return { kind: 'light', usual_kg };
  } else if (net_kg > LARGE_DELIVERY_KG) {
    return { kind: 'heavy' };
  }
  return gross_kg - net_kg > gross_kg * MOST_TARE ? { kind: 'tare' } : undefined;
}

/** A better grade or a premium adds a part of the price. A slipped digit is a factor of ten. */
const UNUSUAL_PRICE_FACTOR = 1.5;

/** Whether to ask before a price is saved, given the listed one or, without a list, the last one paid. */
export const isUnusualPrice = (price: number, expected: number): boolean =>
  price > expected * UNUSUAL_PRICE_FACTOR || price < expected / UNUSUAL_PRICE_FACTOR;
