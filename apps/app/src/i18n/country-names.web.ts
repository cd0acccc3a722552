import type { Language } from '@trace/domain/locales/languages';

const names: Partial<Record<Language, Intl.DisplayNames>> = {};

export const countryNameIn = (language: Language, code: string): string | undefined =>
  (names[language] ??= new Intl.DisplayNames(language, { type: 'region' })).of(code);
