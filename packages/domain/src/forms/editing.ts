import { fold } from '../values/text.ts';
import { EXPRESSIONS, holdsItems, quoted, type Item, type Words } from './definition.ts';

const depthOf = (item: Item | undefined): number => (item ? (item.depth ?? 0) : -1);

/** The index after an item and all that it holds. */
export function endOf(items: readonly Item[], index: number): number {
  let end = index + 1;
  while (depthOf(items[end]) > depthOf(items[index])) end++;
  return end;
}

export const withoutItem = (items: readonly Item[], index: number): Item[] => [
  ...items.slice(0, index),
  ...items.slice(endOf(items, index)),
];

/** One step up or down with all that it holds. A question steps into and out of groups, and a group steps over them. */
export function movedItem(
  items: readonly Item[],
  index: number,
  isUp: boolean,
): { items: Item[]; index: number } {
  const [block, rest] = [items.slice(index, endOf(items, index)), withoutItem(items, index)];
  const [depth, stepsIn] = [depthOf(block[0]), !holdsItems(block[0] as Item)];
  let [to, level] = [index, depth];
  if (isUp) {
    const above = rest.slice(0, index).findLastIndex((item) => depthOf(item) <= depth);
    if (above < 0) return { items: [...items], index };
    if (depthOf(rest[above]) === depth && stepsIn && holdsItems(rest[above] as Item)) level++;
    else [to, level] = [above, depthOf(rest[above])];
  } else if (depthOf(rest[index]) < depth) level = Math.max(depth - 1, 0);
  else if (stepsIn && holdsItems(rest[index] as Item)) [to, level] = [index + 1, depth + 1];
  else to = endOf(rest, index);
  const moved = block.map((item) => ({ ...item, depth: depthOf(item) + level - depth }));
  return { items: [...rest.slice(0, to), ...moved, ...rest.slice(to)], index: to };
}

/** Expressions and labels that name the item follow it. */
export function renamedItem(items: readonly Item[], index: number, name: string): Item[] {
  const [before, after] = [`\${${items[index]?.name}}`, `\${${name}}`];
  const isShared = items.some((item, at) => at !== index && item.name === items[index]?.name);
  const follow = (text: string): string => (isShared ? text : text.split(before).join(after));
  const inWords = (words: Words | undefined): Words | undefined =>
    words && Object.fromEntries(Object.entries(words).map(([language, text]) => [language, follow(text)]));
  return items.map((item, at) => ({
    ...item,
    ...Object.fromEntries(
      EXPRESSIONS.flatMap((column) => (item[column] ? [[column, follow(item[column])]] : [])),
    ),
    label: inWords(item.label),
    hint: inWords(item.hint),
    name: at === index ? name : item.name,
  }));
}

/** A name made of a label's first words, which none of `taken` is. */
export function nameFrom(label: string, taken: readonly string[], fallback: string): string {
  const words =
    fold(label)
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      ?.slice(0, 4)
      .join('_')
      .slice(0, 32) ?? '';
  const stem = /^[a-z]/.test(words) ? words : [fallback, words].filter(Boolean).join('_');
  let name = stem;
  for (let number = 2; taken.includes(name); number++) name = `${stem}_${number}`;
  return name;
}

export const TESTS = ['=', '!=', '>', '<', 'selected'] as const;

/** A condition on one answer, which the builder shows as three controls in place of its expression. */
export interface Condition {
  name: string;
  test: (typeof TESTS)[number];
  value: string;
}

export function conditionText({ name, test, value }: Condition): string {
  if (test === 'selected') return `selected(\${${name}}, ${quoted(value)})`;
  return `\${${name}} ${test} ${/^-?(0|[1-9]\d*)(\.\d+)?$/.test(value) ? value : quoted(value)}`;
}

export function conditionIn(text = ''): Condition | undefined {
  const [, picked, choice = ''] = /^selected\(\$\{([^}]+)\}, ?'([^']*)'\)$/.exec(text) ?? [];
  if (picked) return { name: picked, test: 'selected', value: choice };
  const [, name, test, word, figure] =
    /^\$\{([^}]+)\} ?(!?=|[<>]) ?(?:'([^']*)'|(-?[\d.]+))$/.exec(text) ?? [];
  return name ? { name, test: test as Condition['test'], value: word ?? figure ?? '' } : undefined;
}
