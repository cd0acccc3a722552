import type { Catalogue } from '../locales/languages.ts';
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

export const statusOf = (code: RefusalCode): number => CATALOGUE[code].status;

export const isRefusalCode = (code: string): code is RefusalCode => Object.hasOwn(CATALOGUE, code);

/** The sentence for programs, English by default. A form shows a field's problem beside it; here the field is named. */
export function explain({ code, details }: Problem, translations: Catalogue = {}): string {
  const { message } = CATALOGUE[code];
  const sentence = (translations[message] ?? message).replace(/\{\{(\w+)\}\}/g, (_, name: string) =>
    String(details[name] ?? ''),
  );
  const needsField =
    code.startsWith('field_') || code === 'not_found' || code === 'archived' || code === 'id_taken';
  return needsField && details.field ? `${details.field}: ${sentence}` : sentence;
}
