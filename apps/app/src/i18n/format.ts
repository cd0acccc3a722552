import { readDecimal } from '@trace/domain/values/decimal';
import { priceScale, weightScale, type Sized } from '@trace/domain/values/local-unit';
import { currencySign, decimalsOf } from '@trace/domain/values/money';
import { shownShare, toKg, type Unit } from '@trace/domain/values/quantity';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { countryNameIn } from './country-names';
import { reader } from './language';

// A table formats thousands of cells, and building a formatter costs far more than using one.
function kept<Options, Format>(
  build: (locale: string, options: Options) => Format,
): (options: Options, locale?: string) => Format {
  const formats = new Map<string, Format>();
  return (options, locale = reader().locale) => {
    const key = locale + JSON.stringify(options);
    if (!formats.has(key)) formats.set(key, build(locale, options));
    return formats.get(key) as Format;
  };
}

const numberFormat = kept(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);
const dateFormat = kept(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);

const number = (value: number, options: Intl.NumberFormatOptions, locale?: string): string =>
  numberFormat(options, locale).format(value);

export const formatNumber = (value: number, maximumFractionDigits = 3, locale?: string): string =>
  number(value, { maximumFractionDigits }, locale);

/** For a number whose meaning only its owner knows. One that may be a year takes no thousands separator. */
export const formatNumberOrYear = (value: number, maximumFractionDigits = 6): string =>
  /^(19|20)\d\d$/.test(String(value)) ? String(value) : formatNumber(value, maximumFractionDigits);

/** For a field: no grouping, so that it reads back the same. */
export const formatEntry = (value: number | string): string => String(value).replace('.', decimalSign());

const decimalSign = (): string => formatNumber(1.5).charAt(1);

/** Reads back whatever `formatNumber` prints. `isSmall` is for a figure that never reaches a thousand. */
export const readEntry = (text: string, isSmall = false): string | undefined =>
  readDecimal(text, { decimal: decimalSign(), group: isSmall ? null : formatNumber(10_000).charAt(2) });

/** What a quantity is given in: a standard unit, or one of the organization's own. */
export type ShownUnit = Unit | Sized;

/** A commodity, a lot or a purchase. */
export interface Measured {
  unit?: Unit;
  unit_symbol?: string | null;
  unit_kg?: number | null;
}

export const shownUnit = ({ unit = 'kg', unit_symbol, unit_kg }: Measured = {}): ShownUnit =>
  unit_symbol && unit_kg ? { symbol: unit_symbol, size: unit_kg } : unit;

export function formatQuantity(grams: number, unit: ShownUnit = 'kg', locale?: string): string {
  if (typeof unit === 'object')
    return `${formatNumber(weightScale(unit.size).shown(toKg(grams)).toNumber(), 9, locale)}\u00a0${unit.symbol}`;
  return unit === 't'
    ? `${formatNumber(toKg(grams) / 1000, 6, locale)}\u00a0t`
    : `${formatNumber(toKg(grams), 3, locale)}\u00a0${unit}`;
}

/** Fields take kilograms also for a commodity that is shown in tonnes. */
export const entryUnit = (unit: Unit | undefined): 'kg' | 'l' => (unit === 'l' ? 'l' : 'kg');

/** In a local unit, followed by the kilograms that it comes to. */
export const formatBothWays = (grams: number, unit: ShownUnit, locale?: string): string =>
  formatQuantity(grams, unit, locale) +
  (typeof unit === 'object' ? ` (${formatQuantity(grams, 'kg', locale)})` : '');

/** The price of one unit, given that of a kilogram. */
export const priceIn = (unit: ShownUnit, price_per_kg: string): string =>
  typeof unit === 'object' ? priceScale(unit.size).shown(price_per_kg).toFixed() : price_per_kg;

export const symbolOf = (unit: ShownUnit): string =>
  typeof unit === 'object' ? unit.symbol : entryUnit(unit);

export const formatArea = (hectares: number, unit: Sized | undefined): string =>
  unit
    ? `${number(hectares / unit.size, { minimumFractionDigits: 2, maximumFractionDigits: 2 })}\u00a0${unit.symbol}`
    : formatHectares(hectares);

export const formatHectares = (hectares: number): string =>
  `${number(hectares, { minimumFractionDigits: 2, maximumFractionDigits: 2 })}\u00a0ha`;

/** Never rounds up to the whole or down to nothing: both would be claims. */
export function formatShare(share: number): string {
  return (
    (share > 1e-9 && share < 0.0005 ? '<' : '') +
    number(shownShare(share), { style: 'percent', maximumFractionDigits: 1 })
  );
}

export const formatMoney = (amount: string, currency: string, locale?: string): string =>
  `${number(Number(amount), { minimumFractionDigits: decimalsOf(currency), maximumFractionDigits: 6 }, locale)}\u00a0${currencySign(currency)}`;

/** Takes a day or an instant. */
export const formatDay = (iso: string, locale?: string): string =>
  dateFormat({ day: 'numeric', month: 'short', year: 'numeric' }, locale).format(parseISO(iso));

export const formatShortDay = (iso: string): string =>
  dateFormat({ day: 'numeric', month: 'short' }).format(parseISO(iso));

/** With its year, unless that is the year of `now`. */
export function formatMoment(instant: string, now: Date | string = new Date()): string {
  const moment = parseISO(instant);
  const year = isSameYear(moment, now) ? undefined : 'numeric';
  return dateFormat({ year, day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' }).format(
    moment,
  );
}

/** Takes yyyy-mm. */
export const formatMonth = (month: string): string =>
  dateFormat({ month: 'short', year: 'numeric' }).format(parseISO(month));

/** A refused change may hold anything as its country, and `Intl` throws at what is no code. */
export const countryName = (code: string): string =>
  (/^[A-Z]{2}$/.test(code) && countryNameIn(reader().language, code)) || code;

/** Joins the parts that are there into one line of detail. */
export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Rounded down, so that it never promises more than an estimate leaves. */
export function wholeKg(grams: number, unit: ShownUnit = 'kg'): string {
  if (typeof unit !== 'object') return formatQuantity(Math.floor(grams / 1000) * 1000);
  // One gram is added, since a stored weight may have been rounded down by that much.
  return `${formatNumber(Math.floor((grams + 1) / unit.size / 100) / 10, 1)}\u00a0${unit.symbol}`;
}
