import {
  ALWAYS,
  ITEM_TYPES,
  PRIVACY_CLASSES,
  quoted,
  wordsIn,
  type Choice,
  type Item,
  type ItemType,
} from '@trace/domain/forms/definition';
import { fail } from '@trace/domain/forms/flaws';
import { PREFILLS } from '@trace/domain/forms/known';
import { fileKey } from '@trace/domain/forms/lists';
import { isNumeral } from '@trace/domain/forms/xpath/values';
import { msg } from '@trace/domain/values/text';
import type { FormRow } from './tabs.ts';

/** What reading one row needs of the form around it. */
export interface Reading {
  lists: Map<string, Choice[]>;
  defaultLanguage: string | undefined;
  note: (sentence: string, values?: Record<string, string>) => void;
}

const TYPES = new Map<string, ItemType>([
  ...ITEM_TYPES.filter((type) => type !== 'group' && type !== 'repeat').map((type) => [type, type] as const),
  ...(Object.entries({
    begin_group: 'group',
    begin_repeat: 'repeat',
    string: 'text',
    int: 'integer',
    date_time: 'datetime',
    photo: 'image',
    picture: 'image',
    gps: 'geopoint',
    location: 'geopoint',
    trigger: 'acknowledge',
    start_time: 'start',
    end_time: 'end',
    imei: 'deviceid',
    device_id: 'deviceid',
    calculate_here: 'calculate',
    barcode: 'text',
    range: 'decimal',
  }) as [string, ItemType][]),
]);

/** The form runs without these, and expressions read them as blank. */
const LEFT_OUT =
  /^(audio|video|file|(background|start)_(audio|geopoint)|(\w+_)?audit|subscriber_?id|sim_?serial|phone_?number|email|caseid|comments|enumerator|speed_violations_\w+|sensor_\w+|(csv|xml)_external)$/;

const SELECT =
  /^(select[ _]?(?:one|1)|select[ _](?:multiple|all[ _]that[ _]apply)|rank)(?:[ _](from[ _]file|external))?(?: from)?(?: (\S+))?( or[ _](?:specify[ _])?other)?$/i;

export const isYes = (text: string): boolean => /^(yes|true|true\(\)|1)$/i.test(text);

/** Word processors curl quotes and put in spaces that do not break. */
const straight = (text: string): string =>
  text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u00a0\u202f]/g, ' ');

function expressionIn(row: FormRow, column: string, { note }: Reading): string | undefined {
  const text = straight(row.get(column)).replace(/\$\{last-saved#[^}]*\}/g, () => {
    note(msg('Answers of the last form that was saved are not carried over. They are read as blank.'));
    return "''";
  });
  if (/(^|[^\w-])index\s*\(/.test(text))
    note(msg('index() is SurveyCTO’s own. It is read as the position in the repeat.'));
  if (/(^|[^\w-])duration\s*\(/.test(text))
    note(msg('duration() is SurveyCTO’s own and is not supported. It stays blank.'));
  return text || undefined;
}

function conditionIn(row: FormRow, column: string, reading: Reading): string | undefined {
  if (isYes(row.get(column))) return ALWAYS;
  return /^(no|false)$/i.test(row.get(column)) ? 'false()' : expressionIn(row, column, reading);
}

/** A default is an expression if it has a reference, a call or a sum in it, and otherwise stands for itself. */
function defaultIn(row: FormRow, reading: Reading): string | undefined {
  const text = row.get('default');
  if (/\$\{|^[a-z][\w:-]*\s?\(.*\)|^[\d.]+ (\+|-|\*|div|mod) [\d.]/.test(text))
    return expressionIn(row, 'default', reading);
  return text ? quoted(text) : undefined;
}

const parameterIn = (row: FormRow, name: string): string | undefined =>
  new RegExp(`\\b${name}\\s*=\\s*([^\\s,;]+)`, 'i').exec(row.get('parameters'))?.[1];

const SEARCH_TESTS = new Map([
  ['contains', 'contains'],
  ['startswith', 'starts-with'],
  ['endswith', 'ends-with'],
]);

/** `search()` takes choices from an attached list. The one choice whose name is no number names the list's columns. */
function searched(item: Item, call: string, { lists }: Reading): Partial<Item> {
  const args = (call.match(/(?:'[^']*'|"[^"]*"|\([^()]*\)|[^,])+/g) ?? []).map((arg) => arg.trim());
  const [file = '', mode, columns = '', , column] = args.map((arg) => arg.replace(/^['"]|['"]$/g, ''));
  const choices = lists.get(item.list ?? '') ?? [];
  const pattern = choices.find(({ name }) => !isNumeral(name));
  if (!pattern) return {};
  const test = SEARCH_TESTS.get(mode ?? '');
  const matches = columns
    .split(',')
    .map((name) => (test ? `${test}(${name}, ${args[3]})` : `${name} = ${args[3]}`));
  const tests = [columns && matches.join(' or '), column && `${column} = ${args[5]}`].filter(Boolean);
  const list = `${item.list} besides ${fileKey(file)}`;
  lists.set(
    list,
    choices.filter(({ name }) => isNumeral(name)),
  );
  return {
    list,
    source: { file: fileKey(file), value: pattern.name, label: wordsIn(pattern.label) || pattern.name },
    choice_filter: tests.map((each) => `(${each})`).join(' and ') || undefined,
  };
}

function selectItems(
  item: Item,
  row: FormRow,
  [, kind = '', from, list = '', other]: RegExpExecArray,
  reading: Reading,
): Item[] {
  const select: Item = { ...item, type: /one|1/i.test(kind) ? 'select_one' : 'select_multiple', list };
  if (/rank/i.test(kind))
    reading.note(msg('A ranking is asked as several choices, kept in the order in which they are tapped.'));
  if (isYes(parameterIn(row, 'randomize') ?? ''))
    reading.note(msg('The choices are shown in their own order, not at random.'));
  if (list.startsWith('${') || /\.(xml|geojson)$/i.test(list))
    fail(msg('Choices from {{list}} are not supported. Use a CSV list.'), { list });
  if (/file/i.test(from ?? '') || /\.csv$/i.test(list)) {
    const source = {
      file: fileKey(list),
      value: parameterIn(row, 'value') ?? 'name',
      label: parameterIn(row, 'label') ?? 'label',
    };
    return [{ ...select, list: undefined, source }];
  }
  const search = /search\s*\((.*)\)/s.exec(straight(row.get('appearance')))?.[1];
  if (search) return [{ ...select, ...searched(select, search, reading) }];
  const choices = reading.lists.get(list);
  if (!other || !choices) return [select];
  if (!choices.some(({ name }) => name === 'other')) choices.push({ name: 'other', label: { '': 'Other' } });
  const { name, depth, privacy } = item;
  return [
    { ...select, choice_filter: select.choice_filter && `(${select.choice_filter}) or name = 'other'` },
    {
      type: 'text',
      name: `${name}_other`,
      depth,
      privacy,
      row: item.row,
      label: { '': 'Specify other.' },
      relevant: `selected(\${${name}}, 'other')`,
    },
  ];
}

function rangeOf(item: Item, row: FormRow): Item {
  const [start = 1, end = 10, step = 1] = ['start', 'end', 'step'].map((name) =>
    parameterIn(row, name) ? Number(parameterIn(row, name)) : undefined,
  );
  const [least, most] = [Math.min(start, end), Math.max(start, end)];
  const steps = `(. - ${start}) div ${step}`;
  return {
    ...item,
    type: [start, end, step].every(Number.isInteger) ? 'integer' : 'decimal',
    hint: item.hint ?? { '': `${least}–${most}` },
    constraint: [
      `. >= ${least} and . <= ${most} and ${steps} = round(${steps})`,
      item.constraint && `(${item.constraint})`,
    ]
      .filter(Boolean)
      .join(' and '),
  };
}

function ownColumns(row: FormRow): Pick<Item, 'privacy' | 'prefill'> {
  const [written, prefill] = [row.get('privacy').toLowerCase(), row.get('prefill') || undefined];
  const privacy = PRIVACY_CLASSES.find((name) => name === written);
  if (written && !privacy) fail(msg('The privacy class is open, commercial, personal or confidential.'));
  if (prefill && !Object.hasOwn(PREFILLS, prefill) && !prefill.startsWith('producer.custom.'))
    fail(msg('Nothing is known as {{prefill}}, so it cannot be filled in.'), { prefill });
  return { privacy, prefill };
}

export const typeKey = (row: FormRow): string =>
  row
    .get('type')
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

/** The item that a row of the survey stands for, with the text question that `or_other` adds. */
export function readItem(row: FormRow, depth: number, reading: Reading): Item[] {
  const [written, key, appearance] = [
    row.get('type').replace(/\s+/g, ' '),
    typeKey(row),
    row.get('appearance'),
  ];
  const type = TYPES.get(key);
  const item: Item = {
    type: type ?? 'hidden',
    name:
      row.get('name') || (type === 'note' || type === 'group' || LEFT_OUT.test(key) ? `row_${row.line}` : ''),
    depth,
    row: row.line,
    appearance: appearance.match(/\b(minimal|multiline|numbers)\b/g)?.join(' '),
    default: defaultIn(row, reading),
    ...ownColumns(row),
  };
  for (const column of ['label', 'hint', 'constraint_message', 'required_message'] as const)
    item[column] = row.words(column, reading.defaultLanguage);
  for (const column of ['relevant', 'required', 'read_only', 'constraint'] as const)
    item[column] = conditionIn(row, column, reading);
  for (const column of ['calculation', 'trigger', 'choice_filter', 'repeat_count'] as const)
    item[column] = expressionIn(row, column, reading);

  if (['image', 'audio', 'video', 'big-image'].some((column) => row.get(column)))
    reading.note(msg('Its picture, sound or video is not shown.'));
  if (/\bex:/.test(appearance) || key === 'barcode')
    reading.note(msg('The answer is typed here, not taken from a scanner or another app.'));
  if (type === 'calculate' && !item.calculation && !item.default && !item.prefill && !item.trigger)
    reading.note(msg('It has no calculation, so it stays blank.'));

  const select = SELECT.exec(written);
  if (select) return selectItems(item, row, select, reading);
  if (!type && !LEFT_OUT.test(key))
    fail(msg('The type “{{type}}” is not supported.'), { type: written.slice(0, 60) });
  if (!type)
    reading.note(msg('The type “{{type}}” is not supported, so the row is left out.'), { type: written });
  if (type === 'image' && /\b(signature|draw)\b/.test(appearance)) return [{ ...item, type: 'signature' }];
  // A row that is calculated and has nothing to show is never asked, whatever its type.
  if (type && item.calculation && !item.label && !item.hint) {
    const cast = new Map([
      ['integer', 'int'],
      ['date', 'date'],
    ]).get(type);
    return [
      { ...item, type: 'calculate', calculation: cast ? `${cast}(${item.calculation})` : item.calculation },
    ];
  }
  return [key === 'range' ? rangeOf(item, row) : item];
}
