import { msg } from '../values/text.ts';
import { ALWAYS, type Definition, type Item, type ItemType } from './definition.ts';
import type { SubjectKind } from './records.ts';

type Line = [type: ItemType, name: string, label: string, more?: Partial<Item>];

export interface Starter {
  name: string;
  about: SubjectKind;
  lines: Line[];
}

const required = ALWAYS;
const inner = { depth: 2 };
const yesNo = { list: 'yes_no', required };
const count = { required, constraint: '. >= 0' };
const percent = { required, constraint: '. >= 0 and . <= 100' };
const score = { required, constraint: '. >= 6 and . <= 10' };
const inCut = (name: string): Partial<Item> => ({ calculation: `round(100 * \${${name}} div \${beans}, 1)` });

const LISTS: Record<string, Record<string, string>> = {
  yes_no: { yes: msg('Yes'), no: msg('No') },
  gender: { female: msg('Female'), male: msg('Male'), other: msg('Other') },
  tenure: { owned: msg('Owned'), rented: msg('Rented'), shared: msg('Sharecropped') },
  practices: {
    pruning: msg('Pruning'),
    weeding: msg('Weeding'),
    compost: msg('Compost or manure'),
    fertilizer: msg('Mineral fertilizer'),
    spraying: msg('Spraying'),
  },
  water: { tap: msg('Tap'), borehole: msg('Borehole or covered well'), surface: msg('River or open well') },
  safety: {
    first_aid: msg('First aid kit'),
    extinguisher: msg('Fire extinguisher'),
    exits: msg('Clear exits'),
    water: msg('Drinking water'),
    toilets: msg('Toilets'),
  },
};

/** Examples to start from. They are no standard's own questions. */
export const STARTERS = {
  farm: {
    name: msg('Farm visit (example)'),
    about: 'plot',
    lines: [
      ['group', 'land', msg('The land'), { privacy: 'open' }],
      [
        'decimal',
        'area_ha',
        msg('How many hectares are planted?'),
        { required, prefill: 'plot.area_ha', constraint: '. > 0' },
      ],
      [
        'select_one',
        'tenure',
        msg('How is the land held?'),
        { list: 'tenure', required, privacy: 'personal' },
      ],
      ['integer', 'shade_trees', msg('How many shade trees stand on it?'), count],
      [
        'calculate',
        'shade_per_ha',
        msg('Shade trees per hectare'),
        { calculation: 'round(${shade_trees} div ${area_ha}, 1)' },
      ],
      ['geopoint', 'entrance', msg('Where is the way in?'), { privacy: 'personal' }],
      ['group', 'work', msg('The last twelve months'), { privacy: 'open' }],
      ['select_multiple', 'practices', msg('What was done on the plot?'), { list: 'practices' }],
      [
        'date',
        'last_sprayed',
        msg('When was it last sprayed?'),
        { required, relevant: "selected(${practices}, 'spraying')", constraint: '. <= today()' },
      ],
      ['decimal', 'harvest_kg', msg('How many kilograms were harvested?'), count],
      ['image', 'photo', msg('A photo of the crop'), { privacy: 'personal' }],
    ],
  },
  site: {
    name: msg('Labour and safety (example)'),
    about: 'site',
    lines: [
      ['group', 'workers', msg('The workers'), { privacy: 'open' }],
      ['integer', 'permanent', msg('How many permanent workers are there?'), count],
      ['integer', 'seasonal', msg('How many seasonal workers are there?'), count],
      [
        'integer',
        'contracted',
        msg('How many of them all have a written contract?'),
        { required, constraint: '. >= 0 and . <= ${permanent} + ${seasonal}' },
      ],
      ['integer', 'youngest', msg('How old is the youngest worker?'), { ...count, privacy: 'confidential' }],
      [
        'decimal',
        'lowest_wage',
        msg('What is the lowest wage for a day?'),
        { ...count, privacy: 'commercial' },
      ],
      ['group', 'safety', msg('Safety'), { privacy: 'open' }],
      ['select_multiple', 'provided', msg('Which of these did you see?'), { list: 'safety' }],
      ['select_one', 'had_accident', msg('Was anyone hurt at work in the last twelve months?'), yesNo],
      [
        'repeat',
        'accidents',
        msg('Accident'),
        { relevant: "${had_accident} = 'yes'", privacy: 'confidential' },
      ],
      ['text', 'happened', msg('What happened?'), { ...inner, required, appearance: 'multiline' }],
      ['integer', 'days_lost', msg('How many working days were lost?'), { ...inner, ...count }],
      ['signature', 'signed', msg('Signature of whoever runs the site'), { privacy: 'personal' }],
    ],
  },
  household: {
    name: msg('Household (example)'),
    about: 'producer',
    lines: [
      ['group', 'people', msg('Who lives here')],
      [
        'integer',
        'size',
        msg('How many people live in the household?'),
        { required, prefill: 'producer.household_size', constraint: '. >= 1 and . <= 40' },
      ],
      ['repeat', 'members', msg('Member of the household'), { repeat_count: '${size}' }],
      ['text', 'first_name', msg('First name'), { ...inner, privacy: 'confidential' }],
      ['select_one', 'gender', msg('Gender'), { ...inner, list: 'gender', required }],
      ['integer', 'age', msg('Age in years'), { ...inner, required, constraint: '. >= 0 and . <= 120' }],
      [
        'select_one',
        'in_school',
        msg('Goes to school?'),
        { ...inner, ...yesNo, relevant: '${age} >= 5 and ${age} < 18', privacy: 'confidential' },
      ],
      [
        'calculate',
        'children',
        msg('Children in the household'),
        { calculation: 'count(${members}[age < 18])' },
      ],
      ['group', 'living', msg('Making a living')],
      ['select_one', 'water', msg('Where does drinking water come from?'), { list: 'water', required }],
      [
        'integer',
        'lean_months',
        msg('In how many of the last twelve months was food short?'),
        { required, constraint: '. >= 0 and . <= 12' },
      ],
      ['select_one', 'other_income', msg('Is there income from outside the farm?'), yesNo],
      ['signature', 'signed', msg('Signature of whoever answered')],
    ],
  },
  moisture: {
    name: msg('Moisture and defects (example)'),
    about: 'lot',
    lines: [
      ['group', 'sample', msg('The sample'), { privacy: 'open' }],
      ['decimal', 'moisture', msg('Moisture (%)'), percent],
      ['decimal', 'foreign_matter', msg('Foreign matter (%)'), percent],
      ['decimal', 'defects', msg('Defects (%)'), percent],
    ],
  },
  cut_test: {
    name: msg('Cocoa cut test (example)'),
    about: 'lot',
    lines: [
      ['group', 'sample', msg('The sample'), { privacy: 'open' }],
      ['decimal', 'moisture', msg('Moisture (%)'), percent],
      ['integer', 'beans', msg('Beans cut'), { required, default: '300', constraint: '. > 0' }],
      ['integer', 'mouldy', msg('Mouldy beans'), count],
      ['integer', 'slaty', msg('Slaty beans'), count],
      [
        'integer',
        'damaged',
        msg('Insect-damaged, germinated or flat beans'),
        { required, constraint: '. >= 0 and . + ${mouldy} + ${slaty} <= ${beans}' },
      ],
      ['calculate', 'mouldy_percent', msg('Mouldy (%)'), inCut('mouldy')],
      ['calculate', 'slaty_percent', msg('Slaty (%)'), inCut('slaty')],
      ['calculate', 'damaged_percent', msg('Other defects (%)'), inCut('damaged')],
    ],
  },
  cupping: {
    name: msg('Coffee cupping (example)'),
    about: 'lot',
    lines: [
      ['group', 'sample', msg('The sample'), { privacy: 'open' }],
      ['decimal', 'moisture', msg('Moisture (%)'), percent],
      ['decimal', 'aroma', msg('Aroma, from 6 to 10'), score],
      ['decimal', 'flavour', msg('Flavour, from 6 to 10'), score],
      ['decimal', 'acidity', msg('Acidity, from 6 to 10'), score],
      ['decimal', 'body', msg('Body, from 6 to 10'), score],
      ['decimal', 'points', msg('Total score, out of 100'), percent],
      ['text', 'notes', msg('Tasting notes')],
    ],
  },
} satisfies Record<string, Starter>;

/** In the language that `t` speaks. */
export function starterDefinition(
  { lines }: Starter,
  t = (sentence: string): string => sentence,
): Definition {
  const items = lines.map(([type, name, label, more]): Item => ({
    type,
    name,
    label: { '': t(label) },
    depth: type === 'group' ? 0 : 1,
    ...more,
  }));
  const lists = Object.entries(LISTS)
    .filter(([list]) => items.some((item) => item.list === list))
    .map(
      ([list, choices]) =>
        [list, Object.entries(choices).map(([name, label]) => ({ name, label: { '': t(label) } }))] as const,
    );
  return { items, lists: Object.fromEntries(lists) };
}
