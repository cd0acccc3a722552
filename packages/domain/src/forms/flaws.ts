import { translate } from '../locales/languages.ts';
import { msg } from '../values/text.ts';

/** What is wrong with a form, or worth knowing about it. The sentence is translated where it is shown. */
export interface Flaw {
  sentence: string;
  values?: Record<string, string>;
  row?: number;
  /** The question that it is about. */
  name?: string;
  column?: string;
}

export class FormError extends Error {
  readonly flaw: Flaw;

  constructor(flaw: Flaw) {
    super(translate({}, flaw.sentence, flaw.values));
    this.flaw = flaw;
  }
}

export function fail(sentence: string, values?: Record<string, string>): never {
  throw new FormError({ sentence, values });
}

type Say = (sentence: string, values?: Record<string, string>) => string;

export function sayFlaw(
  { sentence, values, row, name, column }: Flaw,
  t: Say = (text, filled) => translate({}, text, filled),
): string {
  const place = [row && t(msg('Row {{row}}'), { row: String(row) }), name, column].filter(Boolean).join(', ');
  return [place, t(sentence, values)].filter(Boolean).join(': ');
}
