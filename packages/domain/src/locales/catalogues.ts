import es from './es.json' with { type: 'json' };
import fr from './fr.json' with { type: 'json' };
import { translate, type Catalogue, type Language } from './languages.ts';

export const CATALOGUES: Record<Language, Catalogue> = { en: {}, fr, es };

export type Translator = (sentence: string, values?: Record<string, string>) => string;

export const translatorOf =
  (language: Language): Translator =>
  (sentence, values) =>
    translate(CATALOGUES[language], sentence, values);
