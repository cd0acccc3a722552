import { Unreachable } from '@trace/device/link/server-api';
import { fieldToName, Refusal, sentenceOf, type Problem } from '@trace/domain/engine/refusals';
import { languageAmong, translate } from '@trace/domain/locales/languages';
import { currencySign } from '@trace/domain/values/money';
import { formatNumber } from './format';
import { reader, readerOf, type Reader } from './language';

export { msg } from '@trace/domain/values/text';

export type Values = Record<string, string | number | null | undefined>;

function say({ catalogue, locale }: Reader, sentence: string, values: Values = {}): string {
  const written = Object.entries(values).map(
    ([name, value]) => [name, typeof value === 'number' ? formatNumber(value, 6, locale) : value] as const,
  );
  return translate(catalogue, sentence, Object.fromEntries(written));
}

/** Translates a literal, or a sentence that was marked with `msg`. Numbers are written the reader's way. */
export const t = (sentence: string, values?: Values): string => say(reader(), sentence, values);

export interface Translator {
  t: typeof t;
  /** For the functions in `format.ts`. */
  locale: string;
}

/** For what is read by someone other than the user, such as a producer's receipt. Without a language it is the user's. */
export async function translatorFor(language: string | null): Promise<Translator> {
  const other = language ? await readerOf(languageAmong(language, reader().language)) : reader();
  return { t: (sentence, values) => say(other, sentence, values), locale: other.locale };
}

const isSingular = (count: number): boolean => (reader().language === 'fr' ? count < 2 : count === 1);

/** Picks the sentence that fits `count`, which both can use as `{{count}}`. */
export const plural = (count: number, one: string, other: string, values: Values = {}): string =>
  t(isSingular(count) ? one : other, { count, ...values });

export function sayProblem({ code, details }: Problem): string {
  // A bound such as the year 1900 is not a quantity, and takes no thousands separator.
  const bounds = { minimum: details.minimum?.toString(), maximum: details.maximum?.toString() };
  const currency = currencySign(details.currency?.toString());
  return t(sentenceOf({ code, details }), { ...details, ...bounds, currency });
}

/** For a problem that is not shown beside its field. Without a `label`, the field goes by its name in the data. */
export function sayProblemWithField(problem: Problem, label?: string): string {
  const field = fieldToName(problem);
  return field
    ? t('{{field}}: {{problem}}', {
        field: label ? t(label) : field.replaceAll('_', ' '),
        problem: sayProblem(problem),
      })
    : sayProblem(problem);
}

/** Any failure as a sentence with a next step. Raw errors never reach a person. */
export function sayError(error: unknown): string {
  if (error instanceof Refusal) return sayProblemWithField(error);
  if (error instanceof Unreachable)
    return t('This needs a connection to the server. Try again when you are online.');
  return t(
    'That did not work, and nothing was changed. Check that this device has free space, then try again.',
  );
}
