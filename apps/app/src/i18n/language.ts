import { languageAmong, type Catalogue, type Language } from '@trace/domain/locales/languages';
import { getLocales } from 'expo-localization';
import { useEffect, useSyncExternalStore } from 'react';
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

let current: Reader | undefined;
const listeners = new Set<() => void>();

export const reader = (): Reader => current ?? ENGLISH;

function show(next: Reader): void {
  current = next;
  if (typeof document !== 'undefined') document.documentElement.lang = next.language;
  for (const listener of listeners) listener();
}

export async function chooseLanguage(language: Language): Promise<void> {
  const next = await readerOf(language);
  vault.write(VAULT_KEY, language);
  show(next);
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/**
 * Renders the caller again when the language changes. Undefined until one is loaded; if that fails the app
 * opens in English, rather than not at all.
 */
export function useLanguage(): Language | undefined {
  useEffect(() => {
    if (current) return;
    const language = languageAmong(vault.read(VAULT_KEY), ...deviceTags);
    if (language === 'en') show(ENGLISH);
    else void readerOf(language).then(show, () => show(ENGLISH));
  }, []);
  return useSyncExternalStore(subscribe, () => current?.language);
}
