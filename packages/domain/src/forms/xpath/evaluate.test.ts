import { DOMParser } from '@xmldom/xmldom';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import reference from 'xpath';
import { compileForm } from '../compile.ts';
import { Filling } from '../filling.ts';
import { FormError } from '../flaws.ts';
import { parse } from './parse.ts';
import { compilePattern } from './pattern.ts';

const SETTING = { now: '2027-03-09T23:30:00.000-05:00', seed: 'test' };
const ANSWERS = {
  a: '7',
  b: '-2.5',
  blank: '',
  word: 'cocoa bean',
  plots: [{ ha: '2' }, { ha: '0.5' }, { ha: '4' }],
};
const ITEMS: any[] = [
  ...['a', 'b', 'blank', 'word'].map((name) => ({ type: 'text', name })),
  { type: 'repeat', name: 'plots' },
  { type: 'text', name: 'ha', depth: 1 },
];

function valueOf(calculation: string) {
  const form = compileForm({ items: [...ITEMS, { type: 'calculate', name: 'result', calculation }] });
  expect(form.problems).toEqual([]);
  return new Filling(form, ANSWERS, SETTING).values.result;
}

// Kept to where ODK agrees with XPath 1.0: it differs on dates, on the truth of an answer, on empty node sets, and
// on a repeat's question named within a predicate on that repeat.
const { number, text, truth } = fc.letrec<Record<string, string>>((tie) => {
  const shaped = (shape: string) =>
    fc
      .tuple(
        ...[...shape.matchAll(/[NTB]/g)].map(([kind]) => tie({ N: 'number', T: 'text', B: 'truth' }[kind]!)),
      )
      .map((parts) => parts.reduce((filled, part) => filled.replace(/[NTB]/, () => part), shape));
  const among = (leaves: string[], shapes: string[]) =>
    fc.oneof(
      { maxDepth: 4, depthIdentifier: 'expression' },
      fc.constantFrom(...leaves),
      ...shapes.map(shaped),
    );
  return {
    number: among(
      [
        '0',
        '3',
        '.25',
        '12.5',
        'number(${a})',
        '(${b} * 1)',
        '(${blank} + 0)',
        'sum(${ha})',
        'count(${plots})',
      ],
      [
        'N + N',
        'N - N',
        'N * N',
        '(N) div 4',
        '(N) mod 3',
        '(-(N))',
        '(N)',
        'floor(N)',
        'ceiling(N)',
        'round(N)',
        'string-length(T)',
        'number(B)',
        'N + count(../plots[ha > ${a} - 6])',
        'sum(../plots[position() < 3]/ha) - N',
      ],
    ),
    text: among(
      ["''", "'co'", '" a  b "', '${word}', '${a}', '${blank}', '../plots[2]/ha', '/data/plots[last()]/ha'],
      [
        'concat(T, T)',
        'substring-before(T, T)',
        'substring-after(T, T)',
        'normalize-space(T)',
        "translate(T, 'oc', 'x')",
        'substring(T, 2, 3)',
        'string(B)',
      ],
    ),
    truth: among(
      ['true()', 'false()', '(${ha} = 4)', '(${ha} != 2)'],
      [
        '(N < N)',
        '(N >= N)',
        '(N = N)',
        '(N != N)',
        '(T = T)',
        '(T != T)',
        '(${ha} > N)',
        '(B and B or B)',
        '(B or B and B)',
        'not(B)',
        '(B = B)',
        'boolean(N)',
        'contains(T, T)',
        'starts-with(T, T)',
      ],
    ),
  };
});

test('random expressions come out as they do in another XPath evaluator', async () => {
  const plots = ANSWERS.plots.map(({ ha }) => `<plots><ha>${ha}</ha></plots>`).join('');
  const xml = `<data><a>7</a><b>-2.5</b><blank/><word>cocoa bean</word>${plots}<result/></data>`;
  const node: any = new DOMParser().parseFromString(xml, 'text/xml').documentElement!.lastChild;
  const agrees = (expression: string) => {
    const path = expression.replaceAll('${ha}', '/data/plots/ha').replace(/\$\{(\w+)\}/g, '/data/$1');
    const expected = reference.select1(`string(${path})`, node);
    expect(valueOf(expression)).toBe(expected === 'NaN' ? '' : expected);
  };
  await fc.assert(fc.property(fc.oneof(number, text, truth), agrees), { seed: 24, numRuns: 3000 });
});

test.each([
  ['${a}<9or${a}=99', 'true'],
  ['round (1.005, 2)', '1.01'],
  ['int(-${b} * 3)', '7'],
  ['0.1 + 0.2 = 0.3', 'true'],
  ['1 div 0', ''],
  ['0.00000001 * 2', '0.00000002'],
  ["if(${blank}, 'given', coalesce(${blank}, 'none'))", 'none'],
  ["selected(${word}, 'bean') and not(selected(${word}, 'coco'))", 'true'],
  ['concat(selected-at(${word}, 1), count-selected(${word}), substr(${word}, 0, 2))', 'bean2co'],
  ["join('; ', ${ha})", '2; 0.5; 4'],
  ['max(${ha}) - min(${ha}, 1)', '3.5'],
  ['max(${a}, ${blank})', ''],
  ['indexed-repeat(${ha}, ${plots}, 3)', '4'],
  ['sum(${plots}[${ha} > 1]/ha)', '6'],
  ['today()', '2027-03-09'],
  ["today() - date('2027-02-27')", '10'],
  ["date(today() + 23) > '2027-03-31'", 'true'],
  ["format-date-time(now(), '%a %e %b %y, %H:%M')", 'Tue 9 Mar 27, 23:30'],
  ["decimal-time('18:00:00')", '0.75'],
  ["number('2027-02-30')", ''],
  ["regex(${word}, '[a-z]+')", 'false'],
  ["round(area('0 0 0 0;0 0.001 0 0;0.001 0.001 0 0;0.001 0 0 0;0 0 0 0'))", '12309'],
])('%s is %j, as in ODK', (expression, value) => expect(valueOf(expression)).toBe(value));

test('whatever is typed either runs or is named as a problem', async () => {
  const pieces =
    "${a} ${ha} ${nobody} ${ } ( ) [ ] , . .. / // * - + = != < or div 1 .5 1e9 ' \" 'x' if( sum( regex( uuid( instance( indexed-repeat( jr:choice-name( date( constructor( @ | :: é \\ plots".split(
      ' ',
    );
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fc.constantFrom(...pieces, ' ')).map((all) => all.join('')),
  );
  let ran = 0;
  const isHandled = (calculation: string) => {
    const form = compileForm({ items: [...ITEMS, { type: 'calculate', name: 'result', calculation }] });
    if (form.problems.length > 0) return void expect(form.problems[0].name).toBe('result');
    ran++;
    expect(new Filling(form, ANSWERS, SETTING).values.result).toBeTypeOf('string');
  };
  await fc.assert(fc.property(typed, isHandled), { seed: 24, numRuns: 10_000 });
  expect(ran).toBeGreaterThan(500);
});

test('deep nesting is refused, and a long sum is not', () => {
  expect(() => parse(`${'('.repeat(1000)}1${')'.repeat(1000)}`)).toThrow(FormError);
  expect(() => parse(`${'-'.repeat(1000)}1`)).toThrow(FormError);
  expect(valueOf(Array(1000).fill('${a}').join(' + '))).toBe('7000');
});

test('patterns match what RegExp matches', async () => {
  const { pattern } = fc.letrec<{ pattern: string }>((tie) => ({
    pattern: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom('a', 'b', '.', '\\d', '[^a]', '[a\\-1]', '^', '$', '\\b', ''),
      fc.tuple(tie('pattern'), fc.constantFrom('', '|'), tie('pattern')).map((parts) => parts.join('')),
      fc
        .tuple(tie('pattern'), fc.constantFrom('*', '+', '?', '{2}', '{1,3}', '{2,}', '*?'))
        .map(([inner, times]) => `(${inner})${times}`),
      fc.tuple(fc.constantFrom('=', '!', ':'), tie('pattern')).map(([kind, inner]) => `(?${kind}${inner})`),
    ),
  }));
  const texts = fc.array(fc.string({ unit: fc.constantFrom('a', 'b', '1', '-'), maxLength: 5 }), {
    minLength: 8,
  });
  const agrees = (source: string, all: string[]) =>
    all.every((each) => compilePattern(source)(each, () => {}) === new RegExp(`^(?:${source})$`).test(each));
  await fc.assert(fc.property(pattern, texts, agrees), { seed: 24, numRuns: 2000 });
});

test('a pattern that would backtrack for years takes a few steps a character', () => {
  let steps = 0;
  expect(compilePattern('(a+)+$')(`${'a'.repeat(5000)}!`, (more) => (steps += more))).toBe(false);
  expect(steps).toBeLessThan(20 * 5000);
  for (const source of ['((a{99}){99}){99}', '(a)\\1', '(a', '[a', '*a'])
    expect(() => compilePattern(source)).toThrow(FormError);
});
