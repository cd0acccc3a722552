import type { Catalogue } from '../locales/languages.ts';
import { HOW_TO_WRITE, isExpected, type Expected } from './expected.ts';
import { CATALOGUE } from './refusal-catalogue.ts';

export type RefusalCode = keyof typeof CATALOGUE;

/** `field` is the input to blame, as a dotted path. `id` is the record that the change waits for or lacks. */
export type Details = { field?: string; id?: string } & Record<string, string | number | undefined>;

export interface Problem {
  code: RefusalCode;
  details: Details;
}

export class Refusal extends Error implements Problem {
  readonly code: RefusalCode;
  readonly details: Details;

  constructor(code: RefusalCode, details: Details = {}) {
    super(explain({ code, details }));
    this.code = code;
    this.details = details;
  }
}

export function refuse(code: RefusalCode, details?: Details): never {
  throw new Refusal(code, details);
}

export function refuseValue(field: string, expected: Expected, choices?: readonly string[]): never {
  return refuse('field_invalid', { field, expected, ...(choices && { choices: choices.join(', ') }) });
}

export const statusOf = (code: RefusalCode): number => CATALOGUE[code].status;

export const isRefusalCode = (code: string): code is RefusalCode => Object.hasOwn(CATALOGUE, code);

/** In English, with its placeholders. */
export const sentenceOf = ({ code, details }: Problem): string =>
  code === 'field_invalid' && isExpected(details.expected)
    ? HOW_TO_WRITE[details.expected]
    : CATALOGUE[code].message;

/** The field to blame, where the sentence makes no sense without it. */
export const fieldToName = ({ code, details }: Problem): string | undefined =>
  code.startsWith('field_') || code === 'not_found' || code === 'archived' || code === 'id_taken'
    ? details.field
    : undefined;

/** The sentence for programs, English by default. A form shows a field's problem beside it; here the field is named. */
export function explain(problem: Problem, translations: Catalogue = {}): string {
  const message = sentenceOf(problem);
  const sentence = (translations[message] ?? message).replace(/\{\{(\w+)\}\}/g, (_, name: string) =>
    String(problem.details[name] ?? ''),
  );
  const field = fieldToName(problem);
  return field ? `${field}: ${sentence}` : sentence;
}
