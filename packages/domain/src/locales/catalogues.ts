import es from './es.json' with { type: 'json' };
import fr from './fr.json' with { type: 'json' };
import type { Catalogue, Language } from './languages.ts';

export const CATALOGUES: Record<Language, Catalogue> = { en: {}, fr, es };
