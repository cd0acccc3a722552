import type { Privacy } from '../engine/column.ts';
import { msg } from '../values/text.ts';
import {
  EXPRESSIONS,
  holdsItems,
  isSelect,
  MAX_NESTING,
  NAME,
  own,
  type Definition,
  type ExpressionColumn,
  type Item,
} from './definition.ts';
import { fail, FormError, type Flaw } from './flaws.ts';
import { fileKey, Lists } from './lists.ts';
import { arityOf, questionIn } from './xpath/evaluate.ts';
import { everyPart, parse, type Expression } from './xpath/parse.ts';
import { compilePattern } from './xpath/pattern.ts';

export interface Formula {
  expression: Expression;
  /** The questions that it names. */
  references: string[];
  calls: ReadonlySet<string>;
}

/** An item in its place in the form, with its expressions parsed. */
export interface Slot {
  item: Item;
  parent?: Slot;
  children: Slot[];
  /** The slots from the top down to this one. */
  lineage: Slot[];
  privacy: Privacy;
  formulas: Partial<Record<ExpressionColumn, Formula>>;
  /** A repeat whose count rests on its own answers, as with a last question that asks whether there is another. */
  countsItself?: boolean;
}

export interface Form {
  definition: Definition;
  root: Slot;
  /** In the order of the form. */
  slots: Slot[];
  /** Where a group has the name of a question, the question. */
  named: ReadonlyMap<string, Slot>;
  lists: Lists;
  /** With any, the form must not be run. */
  problems: Flaw[];
  /** The attached lists that it needs and lacks. Each is one of the problems. */
  missingFiles: string[];
}

export const flawAt = ({ row, name }: Item, flaw: Flaw): Flaw => ({ ...flaw, row, name });

/** The `${name}` in a label. */
export const REFERENCE = /\$\{\s*([^{}\s]+)\s*\}/g;

function arrange(form: Form, named: Map<string, Slot>): void {
  let last = form.root;
  for (const item of form.definition.items) {
    const complain = (sentence: string): unknown =>
      form.problems.push(flawAt(item, { sentence, values: { most: String(MAX_NESTING) } }));
    const depth = Math.min(item.depth ?? 0, MAX_NESTING);
    const parent = last.lineage.slice(0, depth).findLast((slot) => holdsItems(slot.item)) ?? form.root;
    last = { item, parent, children: [], lineage: [], privacy: item.privacy ?? parent.privacy, formulas: {} };
    last.lineage = [...parent.lineage, last];
    parent.children.push(last);
    form.slots.push(last);

    if ((item.depth ?? 0) > MAX_NESTING) complain(msg('Groups and repeats may lie at most {{most}} deep.'));
    if (!NAME.test(item.name))
      complain(msg('A name starts with a letter, and has only letters, digits, _ and -.'));
    const isKept = ({ type }: Item): boolean => type !== 'group' && type !== 'note';
    const namesake = named.get(item.name)?.item;
    if (namesake && isKept(namesake) && isKept(item))
      complain(msg('Another question has this name. Rename one of them.'));
    else if (!namesake || isKept(item)) named.set(item.name, last);
  }
}

function needFile(form: Form, item: Item, name: string): void {
  const file = fileKey(name);
  if (own(form.definition.files, file) || form.missingFiles.includes(file)) return;
  form.missingFiles.push(file);
  form.problems.push(
    flawAt(item, {
      sentence: msg('The list {{file}}.csv is missing. Attach it to the form.'),
      values: { file },
    }),
  );
}

function needName({ named }: Form, name: string): void {
  if (!named.has(name)) fail(msg('No question is named {{question}}.'), { question: name });
}

function checkCall(form: Form, item: Item, name: string, args: Expression[]): void {
  const [least, most] =
    arityOf(name) ?? fail(msg('The function {{call}}() is not supported.'), { call: name });
  if (args.length < least || args.length > most || (name === 'indexed-repeat' && args.length % 2 === 0))
    fail(msg('{{call}}() has the wrong number of arguments.'), { call: name });
  const [first, second] = args.map((arg) => (arg.kind === 'literal' ? String(arg.value) : undefined));
  if (name === 'regex' && second !== undefined) compilePattern(second);
  if (name === 'jr:choice-name') needName(form, questionIn(args[1]));
  if (first && (name === 'pulldata' || (name === 'instance' && !own(form.definition.lists, first))))
    needFile(form, item, first);
}

function formulaOf(form: Form, item: Item, text: string): Formula {
  const expression = parse(text);
  const [references, calls] = [new Set<string>(), new Set<string>()];
  for (const part of everyPart(expression)) {
    if (part.kind === 'root') calls.add('current');
    if (part.kind === 'reference') {
      needName(form, part.name);
      references.add(part.name);
    }
    if (part.kind === 'call') {
      checkCall(form, item, part.name, part.args);
      calls.add(part.name);
    }
  }
  return { expression, references: [...references], calls };
}

function checkChoices(form: Form, item: Item): void {
  const [{ source, list = '' }, choices] = [item, form.lists.choices(item.list)];
  if (source) {
    needFile(form, item, source.file);
    const columns = own(form.definition.files, fileKey(source.file))?.columns;
    if (columns && !columns.includes(source.value))
      fail(msg('The list {{file}}.csv has no column named {{wanted}}.'), {
        file: source.file,
        wanted: source.value,
      });
  } else if (choices.length === 0 && !form.problems.some(({ values }) => values?.list === list))
    fail(msg('There are no choices in the list {{list}}.'), { list });
  const spaced = item.type === 'select_multiple' && choices.find(({ name }) => /\s/.test(name));
  if (spaced)
    fail(msg('Where several can be chosen, a choice’s name has no spaces: {{choice}}.'), {
      choice: spaced.name,
    });
}

/** What must be known before a slot's value is: what its conditions and calculation name, and its group. */
function prerequisites({ named }: Form, slot: Slot): Slot[] {
  const { relevant, calculation, repeat_count } = slot.formulas;
  const names = [relevant, calculation, slot.countsItself ? undefined : repeat_count].flatMap((formula) =>
    // An expression with `indexed-repeat` is not counted. It may rightly name its own question in another
    // turn, as a running total does.
    formula && !formula.calls.has('indexed-repeat') ? formula.references : [],
  );
  const isLoopAllowed = (other: Slot): boolean =>
    (other === slot &&
      (!calculation?.references.includes(slot.item.name) || slot.item.type !== 'calculate')) ||
    (other.item.type === 'repeat' && slot.lineage.includes(other)) ||
    (other.lineage.includes(slot) && other !== slot);
  return [
    ...names.flatMap((name) => named.get(name) ?? []).filter((other) => !isLoopAllowed(other)),
    ...(slot.parent ? [slot.parent] : []),
  ];
}

function countsItself({ named }: Form, repeat: Slot): boolean {
  const names = new Set(repeat.formulas.repeat_count?.references);
  for (const name of names) {
    const slot = named.get(name);
    if (slot?.lineage.includes(repeat)) return true;
    for (const other of slot?.formulas.calculation?.references ?? []) names.add(other);
  }
  return false;
}

const MAX_CHAIN = 100;

function checkOrder(form: Form): void {
  const [done, trail] = [new Set<Slot>(), [] as Slot[]];
  function visit(slot: Slot): void {
    if (done.has(slot)) return;
    if (trail.includes(slot)) {
      const names = trail
        .slice(trail.indexOf(slot))
        .map(({ item }) => item.name)
        .join(', ');
      form.problems.push(
        flawAt(slot.item, {
          sentence: msg('These depend on each other in a circle: {{names}}.'),
          values: { names },
        }),
      );
    } else if (trail.length > MAX_CHAIN) {
      form.problems.push(
        flawAt(slot.item, {
          sentence: msg('Too many calculations wait for later rows. Move those rows up.'),
        }),
      );
    } else {
      trail.push(slot);
      prerequisites(form, slot).forEach(visit);
      trail.pop();
    }
    done.add(slot);
  }
  form.slots.forEach(visit);
}

/** The prefills that are personal. They may not fill an open answer, where an erasure would miss them. */
const PERSONAL_PREFILL = /^(producer\.(?!region)|plot\.(ref|boundary))/;

const compiled = new WeakMap<Definition, Form>();

/** Parses and checks a definition, once for each object. */
export function compileForm(definition: Definition): Form {
  const known = compiled.get(definition);
  if (known) return known;
  const root: Slot = {
    item: { type: 'group', name: 'data' },
    children: [],
    lineage: [],
    privacy: 'personal',
    formulas: {},
  };
  const named = new Map<string, Slot>();
  const form: Form = {
    definition,
    root,
    slots: [],
    named,
    lists: new Lists(definition),
    problems: [],
    missingFiles: [],
  };
  arrange(form, named);
  for (const { item, formulas, privacy } of form.slots) {
    const attempt = (column: string | undefined, check: () => unknown): void => {
      try {
        check();
      } catch (error) {
        if (!(error instanceof FormError)) throw error;
        form.problems.push(flawAt(item, { ...error.flaw, column }));
      }
    };
    for (const column of EXPRESSIONS) {
      const text = item[column]?.trim();
      if (text) attempt(column, () => (formulas[column] = formulaOf(form, item, text)));
    }
    if (PERSONAL_PREFILL.test(item.prefill ?? '') && (privacy === 'open' || privacy === 'commercial'))
      form.problems.push(
        flawAt(item, {
          sentence: msg('It starts from personal data, so it must be personal or confidential.'),
        }),
      );
    if (isSelect(item)) attempt(undefined, () => checkChoices(form, item));
  }
  for (const slot of form.slots) if (countsItself(form, slot)) slot.countsItself = true;
  checkOrder(form);
  compiled.set(definition, form);
  return form;
}
