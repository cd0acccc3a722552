import { expect, test } from 'vitest';
import { chaptersOf } from './chapters.ts';
import { answersOf, byClass } from './classes.ts';
import { compileForm } from './compile.ts';
import { movedItem, renamedItem } from './editing.ts';
import { Filling } from './filling.ts';
import { sayFlaw } from './flaws.ts';
import { askedIn, Tally } from './results.ts';
import { STARTERS, starterDefinition } from './starters.ts';

const SETTING = { now: '2027-03-09T08:00:00.000+00:00', seed: 'one' };
const LATER = '2027-03-10T09:00:00.000+00:00';

/** Each row is its depth as spaces, its type and its name, and then its other columns. */
const itemsOf = (rows: [string, object?][]): any[] =>
  rows.map(([head, more]) => {
    const [type, name] = head.trim().split(' ');
    return { type, name, depth: head.search(/\S/), ...more };
  });

function fill(rows: [string, object?][], answers = {}, rest = {}, setting = {}) {
  const form = compileForm({ items: itemsOf(rows), ...rest });
  expect(form.problems).toEqual([]);
  return new Filling(form, answers, { ...SETTING, ...setting });
}
const problemsOf = (rows: [string, object?][]) =>
  compileForm({ items: itemsOf(rows) }).problems.map((flaw) => sayFlaw(flaw));

test('a calculation may name rows below it, and a circle is named', () => {
  const rows: any = [
    ['calculate c', { calculation: '${b} + 1' }],
    ['calculate b', { calculation: '${a} * 2' }],
    ['integer a'],
  ];
  expect(fill(rows, { a: '4' }).values).toEqual({ a: '4', b: '8', c: '9' });
  expect(problemsOf([...rows.slice(0, 2), ['integer a', { relevant: '${c} > 1' }]])).toEqual([
    'c: These depend on each other in a circle: c, b, a.',
  ]);
});

test('a hidden answer counts as blank all the way down, is not saved, and is back with its question', () => {
  const shown = fill(
    [
      ['text hires'],
      ['group labour', { relevant: "${hires} = 'yes'" }],
      [' integer workers', { required: 'true()' }],
      ['text why', { relevant: '${workers} > 5' }],
      ['calculate all', { calculation: 'coalesce(${workers}, 0) + 1' }],
    ],
    { hires: 'yes', workers: '9', why: 'Harvest' },
  );
  const hidden = shown.answer('hires', 'no');
  expect([hidden.values, hidden.isComplete]).toEqual([{ hires: 'no', all: '1' }, true]);
  expect(hidden.answer('hires', 'yes').values).toEqual(shown.values);
  expect(shown.answer('workers', '').faults).toEqual({ missing: ['workers'], invalid: [] });
  expect(shown.answer('workers', '2.5').faults).toEqual({ missing: [], invalid: ['workers'] });
});

test('within nested repeats a name means this turn, and from outside all turns', () => {
  const filling = fill(
    [
      ['integer count'],
      ['repeat plots', { repeat_count: '${count}' }],
      [' decimal ha'],
      [' repeat crops'],
      ['  decimal part', { constraint: '. <= ${ha}' }],
      [' calculate used', { calculation: 'sum(${part})' }],
      [' calculate place', { calculation: 'position(..)' }],
      ['calculate total', { calculation: 'sum(${part})' }],
    ],
    {
      count: '2',
      plots: [
        { ha: '3', crops: [{ part: '1' }, { part: '2' }] },
        { ha: '1' },
        { ha: '9', crops: [{ part: '9' }] },
      ],
    },
  );
  expect(filling.values).toMatchObject({
    total: '3',
    plots: [
      { used: '3', place: '1' },
      { used: '0', place: '2' },
    ],
  });
  const added = filling.addTurn('plots[2]/crops[1]').answer('plots[2]/crops[1]/part', '2');
  expect([added.values.total, added.faulty.map(({ key }) => key)]).toEqual(['5', ['plots[2]/crops[1]/part']]);
  expect(added.removeTurn('plots[1]/crops[1]').values.total).toBe('4');
});

test('a repeat can be counted by its own last question', () => {
  const first = fill([
    ['repeat people', { repeat_count: '${wanted}' }],
    [' integer more'],
    ['calculate wanted', { calculation: 'sum(${more}) + 1' }],
  ]);
  const third = first.answer('people[1]/more', '1').answer('people[2]/more', '1');
  expect(
    [first, third, third.answer('people[2]/more', '0')].map(({ values }) => values.people.length),
  ).toEqual([1, 3, 2]);
});

test('choices are filtered, also from an attached list, and named in the language of the filling', () => {
  const filling = fill(
    [
      ['select_one region', { list: 'regions' }],
      [
        'select_one village',
        { source: { file: 'villages', value: 'id', label: 'title' }, choice_filter: 'region = ${region}' },
      ],
      [
        'calculate named',
        {
          calculation:
            "concat(jr:choice-name(${region}, '${region}'), ' ', pulldata('villages', 'title', 'id', ${village}))",
        },
      ],
    ],
    { region: 'n', village: '2' },
    {
      languages: ['English', 'French'],
      lists: {
        regions: [
          { name: 'n', label: { '': 'North', French: 'Nord' } },
          { name: 's', label: { '': 'South' } },
        ],
      },
      files: {
        villages: {
          columns: ['id', 'title', 'region'],
          rows: [
            ['1', 'Oupoyo', 's'],
            ['2', 'Touadji', 'n'],
          ],
        },
      },
    },
    { language: 'French' },
  );
  expect([filling.values.named, filling.isComplete]).toEqual(['Nord Touadji', true]);
  expect(filling.answer('region', 's').values.named).toBe('South Touadji');
  expect(filling.answer('region', 's').faults.invalid).toEqual(['village']);
});

test('what was drawn or timed stays, also on the server, until an answer that it names changes', () => {
  const first = fill([
    ['text a'],
    ['text b'],
    ['calculate drawn', { calculation: 'once(random())' }],
    ['calculate begun', { calculation: 'today()' }],
    ['calculate timed', { calculation: "if(${a} = '', '', now())" }],
    ['end ended'],
  ]).answer('a', 'x');
  expect(first.answer('b', 'y', LATER).values).toEqual({ ...first.values, b: 'y', ended: LATER });
  expect(first.answer('a', 'z', LATER).values).toMatchObject({
    drawn: first.values.drawn,
    begun: '2027-03-09',
    timed: LATER,
  });
  expect(
    new Filling(first.form, first.values, { now: LATER, seed: 'other', isFinished: true }).values,
  ).toEqual(first.values);
});

test('a question starts from what is known or from its default, and stays blank once it is cleared', () => {
  const filling = fill(
    [
      ['text village', { prefill: 'producer.village', default: "'?'" }],
      ['date day', { default: 'today() - 1' }],
    ],
    {},
    {},
    { known: { 'producer.village': 'Oupoyo' } },
  );
  expect(filling.values).toEqual({ village: 'Oupoyo', day: '2027-03-08' });
  const { values } = filling.answer('day', '');
  expect(new Filling(filling.form, values, { ...SETTING, isFinished: true }).values).toEqual({
    village: 'Oupoyo',
  });
  expect(problemsOf([['text name', { prefill: 'producer.name', privacy: 'open' }]])).toHaveLength(1);
});

test('a form that would take for ever is stopped', () => {
  const endless = fill([
    ['repeat a', { repeat_count: '500' }],
    [' repeat b', { repeat_count: '500' }],
    ['  repeat c', { repeat_count: '500' }],
    ['   text d'],
  ]);
  expect([endless.isComplete, endless.failure?.sentence]).toEqual([
    false,
    expect.stringContaining('too much work'),
  ]);
});

test('answers part by privacy class, fit together again, and add up by question', () => {
  const form = compileForm(starterDefinition(STARTERS.household));
  const answers = { size: '2', members: [{ age: '40' }, { age: '9', in_school: 'no' }] };
  const parts = byClass(form, answers);
  expect([parts.answers_open, parts.answers_confidential]).toEqual([
    {},
    { members: [{}, { in_school: 'no' }] },
  ]);
  expect(answersOf(parts)).toEqual(answers);
  const ages = new Tally(askedIn([form]).find(({ slot }) => slot.item.name === 'age')!);
  for (const each of [answers, { members: [{ age: '11' }] }]) ages.add(each);
  expect(ages.spread).toMatchObject({ least: 9, median: 11, mean: 20, most: 40 });
  expect(ages.spread!.bins.filter(({ count }) => count).map(({ from }) => from)).toEqual([5, 10, 40]);
});

test.each(Object.values(STARTERS))('$name has no problems, and a chapter for each group', (starter) => {
  const form = compileForm(starterDefinition(starter));
  expect([form.problems, chaptersOf(form).length]).toEqual([[], starter.about === 'lot' ? 1 : 2]);
});

test('a question steps into and out of groups, and expressions follow its name', () => {
  const items = itemsOf([['text a'], ['group g'], [' text b', { relevant: "${a} = 'x'" }], ['text c']]);
  const outline = (index: number, isUp: boolean) =>
    movedItem(items, index, isUp)
      .items.map(({ name, depth }) => name + depth)
      .join();
  expect([
    outline(0, false),
    outline(2, false),
    outline(2, true),
    outline(3, true),
    outline(1, true),
    outline(3, false),
  ]).toEqual(['g0,a1,b1,c0', 'a0,g0,b0,c0', 'a0,b0,g0,c0', 'a0,g0,b1,c1', 'g0,b1,a0,c0', 'a0,g0,b1,c0']);
  expect(renamedItem(items, 0, 'z')[2].relevant).toBe("${z} = 'x'");
});

test('the words that lead into a group are on its screen', () => {
  const label = { '': 'Land' };
  const rows: [string][] = [
    ['note intro'],
    ['group land'],
    [' decimal area'],
    ['text name'],
    ['group crops'],
    [' text crop'],
  ];
  const form = compileForm({ items: itemsOf(rows.map(([head]) => [head, { label }])) });
  expect(chaptersOf(form).map(({ slots }) => slots.map(({ item }) => item.name))).toEqual([
    ['intro', 'land'],
    ['name'],
    ['crop'],
  ]);
});
