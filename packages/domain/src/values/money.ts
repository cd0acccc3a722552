import Big from 'big.js';

const minorUnits = new Map<string, number>();

/** The decimals of a currency's smallest unit: 0 for XOF, 2 for EUR, 3 for KWD. */
export function decimalsOf(currency: string): number {
  let decimals = minorUnits.get(currency);
  if (decimals === undefined) {
    decimals =
      new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ??
      2;
    minorUnits.set(currency, decimals);
  }
  return decimals;
}

/** What a weight costs, exactly, with half a minor unit rounded up. */
export const amountFor = (net_g: number, price_per_kg: string, currency: string): string =>
  new Big(price_per_kg).times(net_g).div(1000).toFixed(decimalsOf(currency), Big.roundHalfUp);
