import { CATALOGUE, Refusal, type Problem } from '@trace/domain/refusals';
import { Unreachable } from '@trace/device/server-api';
import { createInstance } from 'i18next';
import { formatNumber } from './format';

export { msg } from '@trace/domain/text';

// The English sentence is the key, so a screen reads as it shows. React does the escaping.
const i18n = createInstance({
  lng: 'en',
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
  resources: {},
  initAsync: false,
});
void i18n.init();

export type Values = Record<string, string | number | null | undefined>;

/** Translates a literal, or a sentence that was marked with `msg`. Numbers are written the reader's way. */
export function t(sentence: string, values: Values = {}): string {
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value, 6) : value,
    ]),
  );
  return i18n.t(sentence, { replace });
}

export type Translate = typeof t;

/** For what is read by someone other than the user, such as a producer's receipt. Without a language it is the user's. */
export async function translatorFor(language: string | null): Promise<Translate> {
  return (sentence, values) => i18n.t(sentence, { replace: values, lng: language ?? undefined });
}

/** Picks the sentence that fits `count`, which both can use as `{{count}}`. */
export const plural = (count: number, one: string, other: string, values: Values = {}): string =>
  t(count === 1 ? one : other, { count, ...values });

export function sayProblem({ code, details }: Problem): string {
  // A bound such as the year 1900 is not a quantity, and takes no thousands separator.
  const bounds = { minimum: details.minimum?.toString(), maximum: details.maximum?.toString() };
  return t(CATALOGUE[code].message, { ...details, ...bounds });
}

/** Any failure as a sentence with a next step. Raw errors never reach a person. */
export function sayError(error: unknown): string {
  if (error instanceof Refusal) return sayProblem(error);
  if (error instanceof Unreachable)
    return t('This needs a connection to the server. Try again when you are online.');
  return t(
    'That did not work, and nothing was changed. Check that this device has free space, then try again.',
  );
}
