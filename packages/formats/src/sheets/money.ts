import { CFA_FRANCS, decimalsOf } from '@trace/domain/values/money';
import type { RowReader } from './row-reader.ts';

const CODE = /^[A-Z]{3}$/;
const CFA = /^(F|F?CFA|FRS?|FRANCS?(CFA)?)$/;
const IN_HEADER = /\(([A-Z]{3}|F ?CFA|[A-Z]{0,2}\p{Sc})(\/[^)]+)?\)/u;
const PER_KG = /(\/|\b(per|par|por) )\s*(kg|kilo)$/i;

const tidy = (name: string): string => name.replace(PER_KG, '').replace(/[\s.]/g, '');

/** The CFA is two currencies and "$" many, so such a name only confirms a currency that is known otherwise. */
function means(name: string, currency: string): boolean {
  if (name === currency) return true;
  if (CFA.test(name)) return CFA_FRANCS.includes(currency);
  const zero = (0).toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' });
  return name === tidy(zero.replace(/\d/g, '')).toUpperCase();
}

const isCode = (name: string): boolean => CODE.test(name) && !CFA.test(name);

export interface Currencies {
  /** For rows that name none. */
  chosen?: string;
  /** The organization's own, which tells what a sign stands for. */
  home?: string;
}

/**
 * A row's amount and its currency. That may stand in its own column, beside the figure or in brackets in the
 * header, and all of them must agree.
 */
export function readMoney(
  read: RowReader,
  key: 'amount' | 'price_per_kg',
  { chosen, home }: Currencies,
): { amount?: number; currency?: string } {
  const inHeader = IN_HEADER.exec(read.header(key))?.[1];
  const [column, beside] = [read.figures('currency')?.toUpperCase(), read.unit(key)];
  const names = [column, beside, inHeader].map((name = '') => tidy(name)).filter(Boolean);
  // Beside the figure only capitals make a code, or "12 mil" would be in a currency of that name.
  const currency = names.find(isCode) ?? chosen?.toUpperCase() ?? (names.length > 0 ? home : undefined);
  const isKnown = currency !== undefined && isCode(currency);
  const stranger = names.find((name) => !isKnown || !means(name.toUpperCase(), currency));
  if (stranger) return { amount: read.blame(key, 'cell_currency_unclear', { value: stranger }), currency };
  const isWhole = isKnown && key === 'amount' && decimalsOf(currency) === 0;
  return { amount: read.number(key, true, isWhole), currency };
}
