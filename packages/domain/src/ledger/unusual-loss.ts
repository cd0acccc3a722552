/** Drying and spillage on a journey, and two scales, differ by a few percent at most. */
const MOST_DIFFERENCE = 0.1;
/** Writing off more of a lot than this is rare, and a slipped decimal point is not. */
const MOST_WRITTEN_OFF = 0.5;

/** Whether to ask before a receipt is saved. It is never a refusal: the scale may well be right. */
export const isUnusualArrival = (sent_g: number, weighed_g: number): boolean =>
  Math.abs(weighed_g - sent_g) > sent_g * MOST_DIFFERENCE;

/**
 * Whether to ask before a write-off is saved. One of more than the stock is not asked about, since the rules
 * refuse it.
 */
export const isUnusualWriteOff = (stock_g: number, lost_g: number): boolean =>
  lost_g > stock_g * MOST_WRITTEN_OFF && lost_g <= stock_g;

/** Cherry gives about a sixth of its weight in green coffee. A slipped decimal point leaves a tenth at most. */
const LEAST_YIELD = 0.12;

export const isUnusualYield = (input_g: number, output_g: number): boolean =>
  output_g < input_g * LEAST_YIELD;
