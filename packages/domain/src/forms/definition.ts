import { z } from 'zod';

export const MAX_ITEMS = 3000;
/** How deep groups and repeats may lie within each other. */
export const MAX_NESTING = 12;
export const MAX_CHOICES = 50_000;
export const MAX_REPEATS = 500;
export const MAX_WORDS_LENGTH = 10_000;

/** What a person answers. */
export const QUESTION_TYPES = [
  'text',
  'integer',
  'decimal',
  'date',
  'time',
  'datetime',
  'select_one',
  'select_multiple',
  'acknowledge',
  'image',
  'signature',
  'geopoint',
  'geotrace',
  'geoshape',
] as const;
/**
 * The types of item that fill themselves in. `hidden` holds only its default, and lets expressions name a row
 * that is not asked.
 */
export const UNSEEN_TYPES = ['calculate', 'start', 'end', 'today', 'deviceid', 'username', 'hidden'] as const;
export const ITEM_TYPES = [...QUESTION_TYPES, ...UNSEEN_TYPES, 'note', 'group', 'repeat'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];
export type ItemType = (typeof ITEM_TYPES)[number];

export const PRIVACY_CLASSES = ['open', 'commercial', 'personal', 'confidential'] as const;

/** The columns of an item that hold an XPath expression, as ODK writes them. */
export const EXPRESSIONS = [
  'relevant',
  'required',
  'read_only',
  'constraint',
  'calculation',
  'trigger',
  'default',
  'choice_filter',
  'repeat_count',
] as const;
export type ExpressionColumn = (typeof EXPRESSIONS)[number];

export const ALWAYS = 'true()';
export const NAME = /^(?!__proto__$)[\p{L}_][\p{L}\p{M}\p{N}_.-]*$/u;

const short = z.string().max(200);
const long = z.string().max(MAX_WORDS_LENGTH);
const expression = long.optional();

/** A text by the name of its language. That of the form's default language is left empty. */
const words = z.record(short, long);
export type Words = z.output<typeof words>;

const item = z.object({
  type: z.enum(ITEM_TYPES),
  name: short,
  /** How many groups and repeats it lies in. Each holds the deeper items that follow it. */
  depth: z.int().min(0).optional(),
  /** Its row in the XLSForm. */
  row: z.int().optional(),
  label: words.optional(),
  hint: words.optional(),
  constraint_message: words.optional(),
  required_message: words.optional(),
  appearance: short.optional(),
  /** Without one, that of its group, or else personal. */
  privacy: z.enum(PRIVACY_CLASSES).optional(),
  /** What is known of the form's subject, to start from: a key of `Setting.known`. */
  prefill: short.optional(),
  /** Its choices, among the form's `lists`. */
  list: short.optional(),
  /** Its choices from an attached list, and the columns that hold their names and labels. */
  source: z.object({ file: short, value: short, label: short }).optional(),
  relevant: expression,
  required: expression,
  read_only: expression,
  constraint: expression,
  calculation: expression,
  /** With one, the calculation runs only when this answer changes. */
  trigger: expression,
  /** An expression too, so a fixed text is quoted. */
  default: expression,
  choice_filter: expression,
  repeat_count: expression,
});
export type Item = z.output<typeof item>;

const choice = z.object({
  name: short,
  label: words,
  /** What a choice filter can ask about. */
  columns: z.record(short, long).optional(),
});
export type Choice = z.output<typeof choice>;

const table = z.object({ columns: z.array(short), rows: z.array(z.array(long)).max(MAX_CHOICES) });
export type Table = z.output<typeof table>;

export const definitionSchema = z.object({
  /** The first is the default. */
  languages: z.array(short).max(50).optional(),
  items: z.array(item).max(MAX_ITEMS),
  lists: z.record(short, z.array(choice).max(MAX_CHOICES)).optional(),
  /** Attached lists, by file name without its ending. */
  files: z.record(short, table).optional(),
});
export type Definition = z.output<typeof definitionSchema>;

/** By question name, as text. Several choices are joined by spaces, and a repeat is a list. Groups leave no trace. */
export interface Answers {
  [name: string]: string | Answers[];
}

/** Names come from users, and `constructor` is a fine one. */
export const own = <Value>(values: Record<string, Value> | undefined, name: string): Value | undefined =>
  values && Object.hasOwn(values, name) ? values[name] : undefined;

export const isQuestion = ({ type }: Item): boolean => (QUESTION_TYPES as readonly string[]).includes(type);
export const isUnseen = ({ type }: Item): boolean => (UNSEEN_TYPES as readonly string[]).includes(type);
export const isSelect = ({ type }: Item): boolean => type === 'select_one' || type === 'select_multiple';
export const holdsItems = ({ type }: Item): boolean => type === 'group' || type === 'repeat';
export const holdsValue = (it: Item): boolean => isQuestion(it) || isUnseen(it);

export const countQuestions = ({ items }: Definition): number =>
  items.filter((it) => isQuestion(it) && it.read_only !== ALWAYS).length;

/** In the language asked for, or else in the default one, or else in any. */
export const wordsIn = (texts: Words | undefined, language = ''): string =>
  own(texts, language) ||
  own(texts, '') ||
  Object.values(texts ?? {})
    .sort()
    .find(Boolean) ||
  '';

/** As an expression. XPath has no escape for a quote. */
export const quoted = (text: string): string =>
  text.includes("'") ? `concat('${text.replaceAll("'", `', "'", '`)}')` : `'${text}'`;
