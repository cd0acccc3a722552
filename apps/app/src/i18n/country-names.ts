import type { Language } from '@trace/domain/locales/languages';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';

/** Hermes has no `Intl.DisplayNames`. Where a country has several names, the first is the usual one. */
export function foreignCountryName(code: string, language: Exclude<Language, 'en'>): string | undefined {
  const names: Record<string, string | string[]> = { fr, es }[language].countries;
  return [names[code]].flat()[0];
}
