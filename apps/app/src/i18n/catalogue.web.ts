import type { Catalogue, Language } from '@trace/domain/locales/languages';

/** The first page waits only for its own language. The service worker keeps the others for offline use. */
export async function loadCatalogue(language: Language): Promise<Catalogue> {
  if (language === 'fr') return (await import('@trace/domain/locales/fr.json')).default;
  if (language === 'es') return (await import('@trace/domain/locales/es.json')).default;
  return {};
}
