import Big from 'big.js';
import { decimalsOf } from './money.ts';

/** A unit that people count in, and its size in the unit that is stored: kilograms or hectares. */
export interface Sized {
  symbol: string;
  size: number;
}

/** Turns the figure that someone types into the one that is stored, and back. */
export interface Scale {
  stored(figure: Big.BigSource): Big;
  shown(stored: Big.BigSource): Big;
}

const MOST_DECIMALS = 12;

/**
 * Storing rounds, so 37 libras are kept as 16.783 kg, which is 37.0002 libras. What is shown is the shortest figure
 * that is stored as the same value. That is the one that was typed, and typing it again changes nothing.
 */
function scaleOf(stored: Scale['stored'], undo: (value: Big) => Big): Scale {
  return {
    stored,
    shown(value) {
      const exact = undo(new Big(value));
      for (let decimals = 0; decimals < MOST_DECIMALS; decimals++)
        if (stored(exact.round(decimals)).eq(value)) return exact.round(decimals);
      return exact.round(MOST_DECIMALS);
    },
  };
}

const amountScale = (size: number, decimals: number): Scale =>
  scaleOf(
    (figure) => new Big(figure).times(size).round(decimals),
    (value) => value.div(size),
  );

/** Between a unit of so many kilograms, and kilograms to the gram. */
export const weightScale = (unit_kg: number): Scale => amountScale(unit_kg, 3);

/** Between a unit of so many hectares, and hectares. */
export const areaScale = (unit_ha: number): Scale => amountScale(unit_ha, 8);

/** Between a price per unit, and one per kilogram to the six decimals that prices have. */
export const priceScale = (unit_kg: number): Scale =>
  scaleOf(
    (figure) => new Big(figure).div(unit_kg).round(6),
    (value) => value.times(unit_kg),
  );

interface Sale {
  net_g: number;
  price_per_kg: string;
  currency: string;
  unit_kg?: number | null;
}

/** For a sale in a local unit: its weight times its price as the receipt prints them, so that anyone can check it. */
export function localAmountOf({ net_g, price_per_kg, currency, unit_kg }: Sale): string | null {
  if (!unit_kg) return null;
  return weightScale(unit_kg)
    .shown(new Big(net_g).div(1000))
    .times(priceScale(unit_kg).shown(price_per_kg))
    .toFixed(decimalsOf(currency), Big.roundHalfUp);
}
