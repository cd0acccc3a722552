import type { Unit } from '@trace/domain/values/quantity';
import { sql, type RawBuilder } from 'kysely';
import { formatMoney, formatNumber, formatQuantity } from '~/i18n/format';
import type { Measure } from './list-definition';

/** Kilograms and litres stay apart. Tonnes are only a way to show kilograms. */
export const weighed = (label: string, grams: RawBuilder<unknown>, unit?: RawBuilder<unknown>): Measure => ({
  label,
  amount: sql`${grams} / 1000.0`,
  unit: unit ? sql`iif(${unit} = 'l', 'l', 'kg')` : sql`'kg'`,
  say: (kg, symbol) => formatQuantity(Math.round(Number(kg) * 1000), symbol as Unit),
});

export const priced = (
  label: string,
  amount: RawBuilder<unknown>,
  currency: RawBuilder<unknown>,
  exact: Measure['exact'] = (text) => text,
): Measure => ({ label, amount, unit: currency, exact, say: formatMoney });

export const counted = (label: string, amount: RawBuilder<unknown>): Measure => ({
  label,
  amount,
  say: (count) => formatNumber(Number(count)),
});
