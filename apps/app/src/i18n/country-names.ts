import type { Language } from '@trace/domain/locales/languages';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';

/** Hermes has no `Intl.DisplayNames`. Where a country has several names, the first is the usual one. */
export function countryNameIn(language: Language, code: string): string | undefined {
  const names: Record<string, string | string[]> = { en, fr, es }[language].countries;
  return [names[code]].flat()[0];
}
