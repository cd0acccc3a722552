import type { IngredientKind, Relevant } from '@trace/domain/ledger/ingredient';
import { isWhole } from '@trace/domain/standings/verification';
import { LEAST_SHOWN_SHARE, shownShare } from '@trace/domain/values/quantity';
import { msg } from '@trace/domain/values/text';
import type { Reader } from './frame.ts';
import type { Span } from './journey.ts';

export const sayShare = ({ language }: Reader, share: number): string =>
  shownShare(Math.max(LEAST_SHOWN_SHARE, Math.min(share, 1))).toLocaleString(language, {
    style: 'percent',
    maximumFractionDigits: 1,
  });

export const sayList = ({ language }: Reader, items: readonly string[]): string =>
  new Intl.ListFormat(language).format(items);

export const sayCountry = ({ language }: Reader, code: string): string =>
  new Intl.DisplayNames(language, { type: 'region' }).of(code) ?? code;

const MOST_COUNTRIES = 3;

export function sayCountries(reader: Reader, codes: readonly string[]): string {
  const { t } = reader;
  if (codes.length > MOST_COUNTRIES) return t('{{number}} countries', { number: String(codes.length) });
  return sayList(
    reader,
    codes.map((code) => sayCountry(reader, code)),
  );
}

/** Takes a day or an instant. */
export const sayDay = ({ language }: Reader, day: string): string =>
  new Date(day).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' });

export function saySpan({ language }: Reader, [first, last]: Span): string {
  const day = /^\d{4}-\d\d$/.test(first) ? undefined : 'numeric';
  const format = new Intl.DateTimeFormat(language, { day, month: 'short', year: 'numeric', timeZone: 'UTC' });
  return format.formatRange(new Date(first), new Date(last));
}

/** Each is a whole phrase, since the word for "its" depends on the noun in French. */
const GOODS: Partial<Record<NonNullable<IngredientKind>, string>> = {
  cocoa: msg('its cocoa'),
  coffee: msg('its coffee'),
  palm: msg('its palm oil'),
  rubber: msg('its rubber'),
  soy: msg('its soy'),
  wood: msg('its wood'),
};

/** What the page's shares are of: the cocoa in chocolate, and not its sugar. */
export const sayGoods = ({ t }: Reader, { ingredient, ingredient_share }: Relevant): string =>
  t(
    (ingredient && GOODS[ingredient]) ??
      (isWhole(ingredient_share) ? msg('its content') : msg('its farm produce')),
  );

/** What people typed may be long, and the page must stay light. */
export function shortened(text: string, most: number): string {
  const signs = Array.from(text);
  return signs.length > most
    ? `${signs
        .slice(0, most - 1)
        .join('')
        .trimEnd()}…`
    : text;
}
