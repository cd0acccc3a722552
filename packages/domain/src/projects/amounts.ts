import Big from 'big.js';
import { z } from 'zod';
import { input } from '../engine/input.ts';

/** Money may also come as a decimal string, as it does everywhere else. */
export const amountInput = z
  .union([z.number(), input.decimal.transform(Number)])
  .pipe(z.number().min(0).max(1e12));

/** Adds in decimal, so that 0.1 and 0.2 make 0.3. */
export const total = (amounts: readonly number[]): number =>
  amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toNumber();

/** Equal parts that add up to the whole exactly. The first ones take what is left over. */
export function spread(whole: number, parts: number, decimals: number): number[] {
  const step = new Big(10).pow(-decimals);
  const part = new Big(whole).div(parts).round(decimals, Big.roundDown);
  let left = new Big(whole).minus(part.times(parts));
  return Array.from({ length: parts }, () => {
    const extra = left.lt(step) ? left : step;
    left = left.minus(extra);
    return part.plus(extra).toNumber();
  });
}
