import { translatorOf, type Translator } from '@trace/domain/locales/catalogues';
import type { Language } from '@trace/domain/locales/languages';
import { shownShare } from '@trace/domain/values/quantity';

export interface Words {
  t: Translator;
  figure: (value: number, digits?: number) => string;
  kg: (value: number) => string;
  /** Rounded as on the screens. */
  percent: (share: number) => string;
  day: (iso: string) => string;
  countryName: (code: string) => string;
}

export function wordsIn(language: Language): Words {
  const figure: Words['figure'] = (value, digits = 0) =>
    value.toLocaleString(language, { maximumFractionDigits: digits });
  const countries = new Intl.DisplayNames(language, { type: 'region' });
  return {
    t: translatorOf(language),
    figure,
    kg: (value) => `${figure(value, 3)} kg`,
    percent: (share) =>
      shownShare(share).toLocaleString(language, {
        style: 'percent',
        maximumFractionDigits: 1,
      }),
    day: (iso) => new Date(iso).toLocaleDateString(language, { dateStyle: 'medium', timeZone: 'UTC' }),
    countryName: (code) => (/^[A-Z]{2}$/.test(code) && countries.of(code)) || code,
  };
}
