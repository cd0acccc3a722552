import { countries, type TCountryCode } from 'countries-list';
import { languageAmong, type Language } from './languages.ts';

/** The first of a country's official languages that the product speaks, and otherwise English. */
export const languageOfCountry = (code: string): Language =>
  languageAmong(...(countries[code as TCountryCode]?.languages ?? []));
