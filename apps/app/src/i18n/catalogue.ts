import { CATALOGUES } from '@trace/domain/locales/catalogues';
import type { Catalogue, Language } from '@trace/domain/locales/languages';

export const loadCatalogue = (language: Language): Promise<Catalogue> =>
  Promise.resolve(CATALOGUES[language]);
