import Big from 'big.js';

/**
 * The currencies that do not have two decimals, from the Unicode CLDR 48, by which stored amounts were rounded.
 * `Intl` is not asked, since each phone brings a version of its own. A change here would put stored amounts wrong.
 */
const CURRENCIES_BY_DECIMALS = {
  0: `ADP AFN ALL BIF BYR CLP COP DJF ESP GNF HUF IDR IQD IRR ISK ITL JPY KMF KPW KRW LAK LBP LUF MGA MGF MMK MRO
    PKR PYG RWF SLL SOS STD SYP TMM TRL UGX UYI VND VUV XAF XOF XPF YER ZMK ZWD`,
  3: 'BHD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};
const DECIMALS = new Map(
  Object.entries(CURRENCIES_BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(decimals)] as const),
  ),
);

/** The decimals of a currency's smallest unit: 0 for XOF, 2 for EUR, 3 for KWD. */
export const decimalsOf = (currency: string): number => DECIMALS.get(currency) ?? 2;

/** What a weight costs, exactly, with half a minor unit rounded up. */
export const amountFor = (net_g: number, price_per_kg: string, currency: string): string =>
  new Big(price_per_kg).times(net_g).div(1000).toFixed(decimalsOf(currency), Big.roundHalfUp);

export const CFA_FRANCS: readonly string[] = ['XOF', 'XAF'];

/** What people call a currency. Nobody in West or Central Africa says XOF or XAF. Files and the API keep the code. */
export const currencySign = <Code extends string | null | undefined>(currency: Code): Code | string =>
  CFA_FRANCS.includes(currency ?? '') ? 'FCFA' : currency;
