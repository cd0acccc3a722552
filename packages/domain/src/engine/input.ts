import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { z } from 'zod';
import { isExpected, type Expected } from './expected.ts';
import { refuse, type Problem, type RefusalCode } from './refusals.ts';
import { ROLES } from './roles.ts';

/** A trillion grams: far above any ship's cargo, and sums of many stay exact in a double. */
const MAX_KG = 1_000_000_000;

/** Makes a zod check report one of the catalogue's codes. */
export const coded = (code: RefusalCode): { params: { code: RefusalCode } } => ({ params: { code } });

/** Makes a zod check report `field_invalid`, with how to write the value. */
export const expecting = (expected: Expected): { error: Expected } => ({ error: expected });

// Postgres stores neither NUL nor half a surrogate pair.
// oxlint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\p{Surrogate}]/u;

/** Kept as it was given, with its spaces, and possibly empty. */
const verbatim = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), expecting('plain_text'));

const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), expecting('plain_text'));

const kg = z
  .number()
  .max(MAX_KG)
  .refine(
    (value) => Math.round(value * 1000) / 1000 === Number(value.toPrecision(15)),
    coded('field_too_precise'),
  );

const decimal = z.string().regex(/^-?\d{1,15}(\.\d{1,6})?$/, expecting('amount'));

/** The building blocks of command schemas, with the product's limits. */
export const input = {
  id: z.guid({ abort: true }).toLowerCase(),
  text,
  verbatim,
  name: text(200),
  code: text(60),
  note: text(4000),
  kg: kg.positive(),
  kgOrZero: kg.min(0),
  decimal,
  money: decimal.refine((value) => Number(value) > 0, coded('field_not_positive')),
  moneyOrZero: decimal.refine((value) => Number(value) >= 0, coded('field_not_positive')),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, expecting('currency'))
    .refine((code) => Object.hasOwn(currencies, code), coded('currency_unknown')),
  country: z
    .string()
    .toUpperCase()
    .refine((code) => Object.hasOwn(countries, code), expecting('country')),
  email: z.string().trim().toLowerCase().max(254).pipe(z.email()),
  day: z.iso.date().refine((day) => day >= '1900', expecting('day')),
  year: z.int().min(1900).max(2200),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
};

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZoneInput = z.string().max(60).refine(isTimeZone, expecting('time_zone'));
export const rolesInput = z.array(z.enum(ROLES)).min(1).max(ROLES.length);
export const photoKeysInput = z.array(input.name).max(20);

/** By zod's names for types and formats. */
const EXPECTED_BY_NAME: Record<string, Expected> = {
  string: 'text',
  boolean: 'yes_no',
  array: 'list',
  tuple: 'list',
  object: 'object',
  record: 'object',
  guid: 'id',
  date: 'day',
  datetime: 'instant',
  email: 'email',
  url: 'web_address',
};

function howToWrite(issue: z.core.$ZodIssue): { expected: Expected; choices?: string } {
  if (isExpected(issue.message)) return { expected: issue.message };
  if (issue.code === 'invalid_value')
    return { expected: 'choice', choices: issue.values.map(String).join(', ') };
  const name =
    issue.code === 'invalid_type' ? issue.expected : issue.code === 'invalid_format' ? issue.format : '';
  return { expected: EXPECTED_BY_NAME[name] ?? 'documented' };
}

function problemOf(issue: z.core.$ZodIssue): Problem {
  const field = issue.path.join('.');
  const blame = (code: RefusalCode, details = {}): Problem => ({ code, details: { field, ...details } });
  if (issue.code !== 'custom' && (issue.input === undefined || issue.input === null))
    return blame('field_required');
  switch (issue.code) {
    case 'custom':
      return issue.params?.code
        ? blame(issue.params.code as RefusalCode)
        : blame('field_invalid', howToWrite(issue));
    case 'unrecognized_keys':
      return blame('field_unknown', { field: [...issue.path, issue.keys[0]?.slice(0, 60)].join('.') });
    case 'invalid_type':
      if (issue.expected === 'int') return blame('field_not_whole');
      return issue.expected === 'number'
        ? blame('field_not_a_number')
        : blame('field_invalid', howToWrite(issue));
    case 'too_small':
      if (issue.origin !== 'number') return blame('field_required');
      return issue.inclusive
        ? blame('field_too_small', { minimum: Number(issue.minimum) })
        : blame('field_not_positive');
    case 'too_big': {
      const details = { maximum: Number(issue.maximum) };
      if (issue.origin === 'string') return blame('field_too_long', details);
      return blame(issue.origin === 'array' ? 'field_too_many' : 'field_too_large', details);
    }
    default:
      return blame('field_invalid', howToWrite(issue));
  }
}

export type Checked<Data> =
  { data: Data; problems?: undefined } | { data?: undefined; problems: [Problem, ...Problem[]] };

/** The one check of input, for forms, imports and the server. `abortEarly` spares listing millions of problems. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  { abortEarly = false } = {},
): Checked<z.output<Schema>> {
  const context = { reportInput: true, abortEarly };
  const result = schema.safeParse(value, context);
  if (result.success) return { data: result.data };
  return { problems: result.error.issues.map(problemOf) as [Problem, ...Problem[]] };
}

/** For a route that takes what a command would, so that its refusal too names the field. */
export function needChecked<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const { data, problems } = check(schema, value, { abortEarly: true });
  return problems ? refuse(problems[0].code, problems[0].details) : data;
}
