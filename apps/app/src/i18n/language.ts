import { languageAmong, type Catalogue, type Language } from '@trace/domain/locales/languages';
import { getLocales } from 'expo-localization';
import { useEffect } from 'react';
import { createStore } from '~/platform/store';
import { vault } from '~/platform/vault';
import { loadCatalogue } from './catalogue';

export interface Reader {
  language: Language;
  /** For numbers and dates. */
  locale: string;
  catalogue: Catalogue;
}

const VAULT_KEY = 'language';
const deviceTags = getLocales().map(({ languageTag }) => languageTag);

/** The device's own variety of a language wins: Mexico and Spain write decimals differently. */
const localeOf = (language: Language): string =>
  deviceTags.find((tag) => tag.split('-')[0] === language) ?? language;

const ENGLISH: Reader = { language: 'en', locale: localeOf('en'), catalogue: {} };

export const readerOf = async (language: Language): Promise<Reader> => ({
  language,
  locale: localeOf(language),
  catalogue: await loadCatalogue(language),
});

const current = createStore<Reader | undefined>(undefined);

export const reader = (): Reader => current.get() ?? ENGLISH;

function show(next: Reader): void {
  if (typeof document !== 'undefined') document.documentElement.lang = next.language;
  current.set(next);
}

export async function chooseLanguage(language: Language): Promise<void> {
  const next = await readerOf(language);
  vault.write(VAULT_KEY, language);
  show(next);
}

/**
 * Renders the caller again when the language changes. Undefined until one is loaded; if that fails the app
 * opens in English, rather than not at all.
 */
export function useLanguage(): Language | undefined {
  useEffect(() => {
    if (current.get()) return;
    const language = languageAmong(vault.read(VAULT_KEY), ...deviceTags);
    if (language === 'en') show(ENGLISH);
    else void readerOf(language).then(show, () => show(ENGLISH));
  }, []);
  return current.use()?.language;
}
