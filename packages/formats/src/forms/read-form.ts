import { compileForm, flawAt, REFERENCE } from '@trace/domain/forms/compile';
import {
  definitionSchema,
  EXPRESSIONS,
  holdsItems,
  MAX_ITEMS,
  type Choice,
  type Definition,
  type Item,
} from '@trace/domain/forms/definition';
import { FormError, type Flaw } from '@trace/domain/forms/flaws';
import { msg } from '@trace/domain/values/text';
import { isYes, readItem, typeKey, type Reading } from './read-item.ts';
import { readFormTabs, sheetIn, type FormRow, type FormSheet } from './tabs.ts';

export interface ReadForm {
  name: string;
  definition: Definition;
  /** What is wrong with the file itself. `compileForm` finds what is wrong with the definition. */
  problems: Flaw[];
  /** What is left out or done differently, without stopping the form. */
  notes: Flaw[];
}

const NOT_FOR_FILTERS = ['list_name', 'name', 'label', 'image', 'audio', 'video'];

function readLists(
  rows: readonly FormRow[],
  defaultLanguage: string | undefined,
  { problems, notes }: ReadForm,
): Map<string, Choice[]> {
  const lists = new Map<string, Choice[]>();
  for (const row of rows) {
    const [list, name] = [row.get('list_name'), row.get('name')];
    if (!list) continue;
    if (!name) {
      if (row.get('label'))
        problems.push({ sentence: msg('This choice has no name.'), row: row.line, name: 'choices' });
      continue;
    }
    const columns = row.cells
      .filter(({ key, written }) => !NOT_FOR_FILTERS.includes(key) || written === 'value')
      .map(({ written, text }) => [written, text] as const);
    if (!lists.has(list)) lists.set(list, []);
    lists.get(list)?.push({
      name,
      label: row.words('label', defaultLanguage) ?? { '': name },
      columns: columns.length > 0 ? Object.fromEntries(columns) : undefined,
    });
  }
  const pictured = rows.find((row) => row.get('image') || row.get('audio') || row.get('video'));
  if (pictured)
    notes.push({
      sentence: msg('Choices are shown without their pictures, sounds and videos.'),
      row: pictured.line,
      name: 'choices',
    });
  return lists;
}

function readItems(
  { rows }: FormSheet,
  reading: Omit<Reading, 'note'>,
  { problems, notes }: ReadForm,
): Item[] {
  const [items, open] = [[] as Item[], [] as Item[]];
  for (const row of rows.filter((each) => !isYes(each.get('disabled')))) {
    const place = { row: row.line, name: row.get('name').slice(0, 60) || undefined };
    const ended = /^end_(group|repeat)$/.exec(typeKey(row))?.[1];
    if (ended) {
      if (open.pop()?.type !== ended)
        problems.push({ ...place, sentence: msg('This ends a group or repeat that is not open.') });
    } else if (!row.get('type')) {
      if (place.name) problems.push({ ...place, sentence: msg('This row has a name but no type.') });
    } else {
      const said = new Set<string>();
      const note: Reading['note'] = (sentence, values) =>
        void (said.has(sentence) || (said.add(sentence), notes.push({ ...place, sentence, values })));
      try {
        items.push(...readItem(row, open.length, { ...reading, note }));
      } catch (error) {
        if (!(error instanceof FormError)) throw error;
        problems.push({ ...error.flaw, ...place });
        // It keeps its name, or each row that names it would be a problem too.
        const type =
          (['group', 'repeat'] as const).find((kind) => typeKey(row) === `begin_${kind}`) ?? 'hidden';
        items.push({ type, name: place.name ?? `row_${row.line}`, depth: open.length, row: row.line });
      }
      if (holdsItems(items.at(-1) as Item)) open.push(items.at(-1) as Item);
    }
  }
  for (const item of open)
    problems.push(flawAt(item, { sentence: msg('This group or repeat is never ended.') }));
  return items;
}

/** ODK lets two groups each have a question of one name, as long as no expression names it. Here a name is a column. */
function tellApart(items: Item[], notes: Flaw[]): void {
  const texts = items.flatMap((item) => EXPRESSIONS.map((column) => item[column] ?? '')).join(' ');
  const referenced = new Set([...texts.matchAll(REFERENCE)].map(([, name]) => name));
  const [groupsByName, around] = [new Map<string, (Item | undefined)[]>(), [] as Item[]];
  for (const item of items) {
    const { name, type, depth = 0 } = item;
    around[depth] = item;
    if (type === 'group' || type === 'note' || referenced.has(name)) continue;
    const [groups, group] = [groupsByName.get(name) ?? [], around[depth - 1]];
    if (groups.includes(group)) continue;
    groupsByName.set(name, [...groups, group]);
    if (groups.length === 0) continue;
    item.name = `${name}_${item.row}`;
    notes.push({
      row: item.row,
      name,
      sentence: msg('Another group has a question of this name, so this one is kept as {{kept}}.'),
      values: { kept: item.name },
    });
  }
}

function noteUnknownInLabels(definition: Definition, notes: Flaw[]): void {
  const { named } = compileForm(definition);
  for (const item of definition.items) {
    const texts = [item.label, item.hint].flatMap((words) => Object.values(words ?? {})).join(' ');
    const question = [...texts.matchAll(REFERENCE)].find(([, name = '']) => !named.has(name))?.[1];
    if (question)
      notes.push(
        flawAt(item, {
          column: 'label',
          sentence: msg('No question is named {{question}}.'),
          values: { question },
        }),
      );
  }
}

/** Reads an XLSForm as it is. It throws only for a file that is no spreadsheet. */
export async function readXlsForm(bytes: Uint8Array, fileName: string): Promise<ReadForm> {
  const tabs = await readFormTabs(bytes, fileName);
  const survey = sheetIn(
    tabs.length === 1 ? tabs.map((tab) => ({ ...tab, name: 'survey' })) : tabs,
    'survey',
    ['type'],
  );
  const [settings] = sheetIn(tabs, 'settings', ['form_title', 'form_id', 'default_language'])?.rows ?? [];
  const choices = ['choices', 'external_choices'].flatMap(
    (name) => sheetIn(tabs, name, ['list_name'])?.rows ?? [],
  );
  const name = (settings?.get('form_title') || fileName.replace(/\.\w+$/, '')).slice(0, 200);
  const read: ReadForm = { name, definition: { items: [] }, problems: [], notes: [] };
  if (!survey)
    return {
      ...read,
      problems: [
        {
          sentence: msg('This is no XLSForm: it needs a sheet named survey, with the columns type and name.'),
        },
      ],
    };

  const labelled = survey.rows.flatMap(({ cells }) =>
    cells.filter(({ key }) => key === 'label').map(({ language }) => language),
  );
  const wanted = settings?.get('default_language').toLowerCase();
  const spoken = [...new Set(labelled)];
  const first =
    spoken.find((language) => language.toLowerCase() === wanted) ?? (spoken.includes('') ? '' : spoken[0]);
  const languages = [
    first || (spoken.length > 1 && settings?.get('default_language')) || '',
    ...spoken.filter((language) => language && language !== first),
  ];

  const lists = readLists(choices, first, read);
  const items = readItems(survey, { lists, defaultLanguage: first }, read);
  tellApart(items, read.notes);
  if (items.length === 0) read.problems.push({ sentence: msg('The form has no questions.') });
  if (sheetIn(tabs, 'entities', ['list_name', 'dataset']))
    read.notes.push({
      name: 'entities',
      sentence: msg('Entities are not supported. Choose what the form is about instead.'),
    });

  // Through JSON, which leaves out what is undefined.
  const definition = JSON.parse(
    JSON.stringify({ languages, items, lists: Object.fromEntries(lists) }),
  ) as Definition;
  const issue = definitionSchema.safeParse(definition).error?.issues[0];
  if (issue) {
    const row = issue.path[0] === 'items' ? items[Number(issue.path[1])]?.row : undefined;
    const sentence = msg(
      'This is too long. A form has at most {{most}} rows, a name 200 characters and a text 10,000.',
    );
    return { ...read, problems: [{ row, sentence, values: { most: String(MAX_ITEMS) } }] };
  }
  noteUnknownInLabels(definition, read.notes);
  return { ...read, definition };
}
