import type { Slot } from './compile.ts';
import type { Choice } from './definition.ts';
import type { Field } from './field.ts';
import type { ListRow } from './lists.ts';
import { passing } from './xpath/evaluate.ts';

/** A filter that calls one of these functions depends on more than the answers that it names. */
const UNNAMED = [
  'current',
  'index',
  'indexed-repeat',
  'random',
  'today',
  'now',
  'once',
  'jr:choice-name',
  'jr:itext',
];
const MAX_KEPT = 100;

/** A filter over thousands of villages runs again only when the district changes. */
const kept = new WeakMap<Slot, Map<string, readonly Choice[]>>();

function filtered(field: Field): readonly Choice[] {
  const [{ list = '', source }, { lists }, filter] = [field.item, field, field.slot.formulas.choice_filter];
  const passed = (rows: readonly ListRow[]): readonly ListRow[] =>
    filter ? passing(rows, filter.expression, field) : rows;
  const listed = lists.choices(list);
  if (!source) return passed(lists.choiceRows(list)).map(({ position }) => listed[position - 1] as Choice);
  const byName = new Map<string, Choice>();
  for (const row of passed(lists.fileRows(source.file))) {
    const name = row.read(source.value);
    if (name && !byName.has(name)) byName.set(name, lists.choiceOf(row, source));
  }
  return [...byName.values(), ...listed];
}

/** The same array for as long as they stay the same, so that a screen need not draw them again. */
export function offeredChoices(field: Field): readonly Choice[] {
  const filter = field.slot.formulas.choice_filter;
  if (UNNAMED.some((name) => filter?.calls.has(name))) return filtered(field);
  const inputs = JSON.stringify(
    filter?.references.map((name) => field.lookUp(name, field).map((it) => it.text())) ?? [],
  );
  const known = kept.get(field.slot) ?? new Map<string, readonly Choice[]>();
  kept.set(field.slot, known);
  if (known.size > MAX_KEPT) known.clear();
  if (!known.has(inputs)) known.set(inputs, filtered(field));
  return known.get(inputs) as readonly Choice[];
}
