import { ringAreaM2 } from '../../farms/plots/area.ts';
import type { Position } from '../../farms/plots/geometry.ts';
import { sum } from '../../values/quantity.ts';
import { lengthM, positionsIn } from '../places.ts';
import { dayText, daysOf, formatDays, momentText, shareOfDay } from './dates.ts';
import type { Scope } from './evaluate.ts';
import { chosenIn, isNodes, numberOf, spread, textOf, truthOf, type Value } from './values.ts';

export const MAX_TEXT_LENGTH = 100_000;

/** The fewest and the most arguments, and what it does with them. */
type Definition = [number, number, (args: Value[], scope: Scope) => Value];

const ofNumbers = (count: number, apply: (...numbers: number[]) => number): Definition => [
  count,
  count,
  (args) => apply(...args.map((arg) => numberOf(arg))),
];
const ofTexts = (count: number, apply: (...texts: string[]) => Value): Definition => [
  count,
  count,
  (args) => apply(...args.map((arg) => textOf(arg))),
];
/** Without an argument, it is about the question itself. */
const ofOne = (apply: (value: Value) => Value): Definition => [
  0,
  1,
  ([arg], { node }) => apply(arg ?? [node]),
];

function joined(values: Value[], separator: string): string {
  let text = '';
  for (const [index, value] of spread(values).entries()) {
    text += (index > 0 ? separator : '') + textOf(value);
    // A chain of calculations that each double a text would fill the memory.
    if (text.length > MAX_TEXT_LENGTH) return text.slice(0, MAX_TEXT_LENGTH);
  }
  return text;
}

const answered = (values: Value[]): Value[] => spread(values).filter((value) => textOf(value) !== '');

const extreme = (pick: (a: number, b: number) => number): Definition => [
  1,
  Infinity,
  (args) => {
    // As in ODK, one blank among them makes the result blank.
    const numbers = spread(args).map((value) => numberOf(value));
    return numbers.length > 0 ? numbers.reduce((a, b) => pick(a, b)) : NaN;
  },
];

/** Moves the decimal point in the text, since 1.005 × 100 is not 100.5 in binary. */
function shifted(value: number, places: number): number {
  const [digits, exponent = 0] = String(value).split('e');
  return Number.isFinite(value) ? Number(`${digits}e${Number(exponent) + places}`) : value;
}

function substring(text: string, start: number, length: number): string {
  const [from, to] = [Math.round(start), Math.round(start) + Math.round(length)];
  return to > from ? text.slice(Math.max(from - 1, 0), Math.max(to - 1, 0)) : '';
}

function isWithin([least, most]: Value[], count: number): boolean {
  const [low, high] = [numberOf(least), numberOf(most)];
  return (low < 0 || count >= low) && (high < 0 || count <= high);
}

const positionsOf = (args: Value[]): Position[] => positionsIn(joined(args, ';')) ?? [];
const closed = (ring: Position[]): Position[] => [...ring, ...ring.slice(0, 1)];
const formatDate: Definition = [2, 2, ([date, pattern]) => formatDays(numberOf(date), textOf(pattern))];

const MATH = [
  'abs',
  'ceil',
  'floor',
  'sqrt',
  'exp',
  'log',
  'log10',
  'sin',
  'cos',
  'tan',
  'asin',
  'acos',
  'atan',
] as const;

/** Those that work out all of their arguments first. The others are in `evaluate.ts`. */
export const FUNCTIONS = new Map<string, Definition>(
  Object.entries({
    ...Object.fromEntries(MATH.map((name) => [name === 'ceil' ? 'ceiling' : name, ofNumbers(1, Math[name])])),
    int: ofNumbers(1, Math.trunc),
    pow: ofNumbers(2, Math.pow),
    atan2: ofNumbers(2, Math.atan2),
    exp10: ofNumbers(1, (power) => 10 ** power),
    pi: ofNumbers(0, () => Math.PI),
    round: [
      1,
      2,
      ([value, digits = 0]) => {
        const places = Math.trunc(numberOf(digits));
        return shifted(Math.round(shifted(numberOf(value), places)), -places);
      },
    ],
    number: ofOne(numberOf),
    sum: [1, 1, (args) => sum(answered(args), (value) => numberOf(value))],
    min: extreme(Math.min),
    max: extreme(Math.max),
    count: [1, 1, (args) => spread(args).length],
    'count-non-empty': [1, 1, (args) => answered(args).length],

    true: [0, 0, () => true],
    false: [0, 0, () => false],
    not: [1, 1, ([value]) => !truthOf(value)],
    boolean: [1, 1, ([value]) => truthOf(value)],
    'boolean-from-string': ofTexts(1, (text) => text === '1' || text.toLowerCase() === 'true'),
    checklist: [
      2,
      Infinity,
      (args) =>
        isWithin(
          args,
          sum(spread(args.slice(2)), (v) => Number(numberOf(v) > 0 || textOf(v) === 'yes')),
        ),
    ],

    string: ofOne(textOf),
    'string-length': ofOne((value) => textOf(value).length),
    'normalize-space': ofOne((value) => chosenIn(value).join(' ')),
    concat: [0, Infinity, (args) => joined(args, '')],
    join: [1, Infinity, ([separator, ...values]) => joined(values, textOf(separator))],
    coalesce: [2, Infinity, (args) => args.find((arg) => !Number.isNaN(arg) && textOf(arg) !== '') ?? ''],
    contains: ofTexts(2, (text, part) => text.includes(part)),
    'starts-with': ofTexts(2, (text, part) => text.startsWith(part)),
    'ends-with': ofTexts(2, (text, part) => text.endsWith(part)),
    'substring-before': ofTexts(2, (text, part) => text.slice(0, Math.max(text.indexOf(part), 0))),
    'substring-after': ofTexts(2, (text, part) =>
      text.includes(part) ? text.slice(text.indexOf(part) + part.length) : '',
    ),
    substring: [
      2,
      3,
      ([text, start, length = Infinity]) => substring(textOf(text), numberOf(start), numberOf(length)),
    ],
    substr: [2, 3, ([text, start, end = Infinity]) => textOf(text).slice(numberOf(start), numberOf(end))],
    translate: ofTexts(3, (text, from, to) =>
      text.replace(/./gs, (it) => (from.includes(it) ? to.charAt(from.indexOf(it)) : it)),
    ),
    regex: [2, 2, ([text, pattern], { host }) => host.matches(textOf(text), textOf(pattern))],

    selected: [
      2,
      2,
      ([all, one]) => ` ${textOf(all)} `.includes(` ${textOf(one).trim()} `) && textOf(all) !== '',
    ],
    'selected-at': [2, 2, ([all, index]) => chosenIn(all)[Math.trunc(numberOf(index))] ?? ''],
    'count-selected': [1, 1, ([all]) => chosenIn(all).length],

    today: [0, 0, (_, { host }) => host.now().slice(0, 10)],
    now: [0, 0, (_, { host }) => host.now()],
    date: [1, 1, ([value]) => dayText(numberOf(value))],
    'date-time': [
      1,
      1,
      ([value]) => (Number.isNaN(daysOf(textOf(value))) ? momentText(numberOf(value)) : textOf(value)),
    ],
    'decimal-date-time': ofNumbers(1, (days) => days),
    'decimal-time': ofTexts(1, (time) => shareOfDay(time.replace(/^.*T/, ''))),
    'format-date': formatDate,
    'format-date-time': formatDate,

    area: [1, 1, (args) => ringAreaM2(closed(positionsOf(args)))],
    distance: [1, Infinity, (args) => lengthM(positionsOf(args))],

    current: [0, 0, (_, { host }) => [host]],
    position: [0, 1, ([nodes], { position }) => (isNodes(nodes) ? (nodes[0]?.position ?? NaN) : position)],
    last: [0, 0, (_, { size }) => size],
    index: [0, 0, (_, { host }) => host.turn()],
    duration: [0, 0, () => ''],
    random: [0, 0, (_, { host }) => host.random()],
    uuid: [
      0,
      1,
      ([length], { host }) => {
        const shape =
          length === undefined
            ? 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'
            : 'x'.repeat(Math.min(Math.max(numberOf(length) || 0, 0), 200));
        return shape.replace(/x/g, () => Math.floor(host.random() * 16).toString(16));
      },
    ],
    instance: [1, 1, ([name], { host }) => host.lists.instance(textOf(name))],
    pulldata: [
      4,
      4,
      (args, { host }) =>
        host.lists.pull(...(args.map((arg) => textOf(arg)) as [string, string, string, string])),
    ],
    'jr:itext': [1, 1, ([id], { host }) => host.itext(textOf(id))],
  } satisfies Record<string, Definition>),
);
