export const LANGUAGES = ['en', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each under its own name, so that its readers find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', es: 'Español' };

/** Translations by English sentence. */
export type Catalogue = Record<string, string>;

/** The first of these tags, such as fr-CI, that the product speaks. */
export const languageAmong = (...tags: (string | null | undefined)[]): Language =>
  tags
    .map((tag) => tag?.split('-')[0]?.toLowerCase() ?? '')
    .find((code): code is Language => Object.hasOwn(LANGUAGE_NAMES, code)) ?? 'en';

export const translate = (
  catalogue: Catalogue,
  sentence: string,
  values: Record<string, string | null | undefined> = {},
): string =>
  (Object.hasOwn(catalogue, sentence) ? (catalogue[sentence] as string) : sentence).replace(
    /\{\{(\w+)\}\}/g,
    (_, name: string) => values[name] ?? '',
  );
