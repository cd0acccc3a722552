import type { Lists } from '../lists.ts';
import { FUNCTIONS } from './functions.ts';
import type { Expression, Step } from './parse.ts';
import {
  ARITHMETIC,
  COMPARISONS,
  isNodes,
  numberOf,
  spread,
  textOf,
  truthOf,
  type Value,
  type XNode,
} from './values.ts';

/** The question that an expression belongs to, and through it the rest of the form. */
export interface Host extends XNode {
  readonly lists: Lists;
  document(): XNode;
  /**
   * The fields that `${name}` stands for. Within a repeat that is the one of this turn or of `near`, unless
   * `turns` picks a turn by the repeat's name.
   */
  lookUp(name: string, near: XNode, turns?: ReadonlyMap<string, number>): readonly XNode[];
  /** The position of the nearest repeat. */
  turn(): number;
  /** The answer that it has so far. */
  stored(): string;
  now(): string;
  random(): number;
  matches(text: string, pattern: string): boolean;
  choiceLabel(question: string, choice: string): string;
  itext(id: string): string;
  /** Throws once the form has used up its allowance of work. */
  spend(steps: number): void;
}

export interface Scope {
  host: Host;
  node: XNode;
  position: number;
  size: number;
}

/** The question that an argument names, as `${name}`, as a path, or as either in quotes. */
export function questionIn(arg: Expression | undefined): string {
  if (arg?.kind === 'reference') return arg.name;
  if (arg?.kind === 'path') return arg.steps.at(-1)?.name ?? '';
  return arg?.kind === 'literal'
    ? (String(arg.value)
        .split(/[\s/${}]/)
        .findLast(Boolean) ?? '')
    : '';
}

type Special = [number, number, (args: (Expression | undefined)[], scope: Scope) => Value];

/** Functions that leave some argument alone, or need its name. */
const SPECIALS = new Map<string, Special>(
  Object.entries({
    if: [3, 3, ([test, yes, no], scope) => evaluate(truthOf(evaluate(test, scope)) ? yes : no, scope)],
    once: [1, 1, ([first], scope) => scope.host.stored() || evaluate(first, scope)],
    'jr:choice-name': [
      2,
      2,
      ([choice, question], scope) =>
        scope.host.choiceLabel(questionIn(question), textOf(evaluate(choice, scope))),
    ],
    'indexed-repeat': [
      3,
      7,
      ([question, ...rest], scope) => {
        const turns = new Map<string, number>();
        for (let at = 0; at < rest.length; at += 2)
          turns.set(questionIn(rest[at]), Math.trunc(numberOf(evaluate(rest[at + 1], scope))));
        return scope.host.lookUp(questionIn(question), scope.node, turns);
      },
    ],
  } satisfies Record<string, Special>),
);

/** The fewest and the most arguments of a function, if there is one of that name. */
export function arityOf(name: string): [number, number] | undefined {
  const found = SPECIALS.get(name) ?? FUNCTIONS.get(name);
  return found && [found[0], found[1]];
}

/** Those that pass a predicate. A number picks by position. */
export const passing = <Node extends XNode>(nodes: readonly Node[], test: Expression, host: Host): Node[] =>
  nodes.filter((node, index) => {
    const result = evaluate(test, { host, node, position: index + 1, size: nodes.length });
    return typeof result === 'number' ? result === index + 1 : truthOf(result);
  });

function walk(from: readonly XNode[], { name, predicates }: Step, host: Host): readonly XNode[] {
  const kept = (nodes: readonly XNode[]): readonly XNode[] => {
    host.spend(nodes.length);
    return predicates.reduce((left, test) => passing(left, test, host), nodes);
  };
  if (name === '.') return kept(from);
  if (name === '..') return kept([...new Set(from.flatMap(({ parent }) => parent ?? []))]);
  return from.length === 1
    ? kept((from[0] as XNode).children(name))
    : from.flatMap((node) => kept(node.children(name)));
}

/** A question that is not relevant is blank, so `${it} != 'yes'` holds. Of several, any one may pass. */
function compare(operator: string, left: Value, right: Value, host: Host): boolean {
  const test = COMPARISONS[operator] as (left: Value, right: Value) => boolean;
  const isSeveral = (value: Value): boolean => isNodes(value) && value.length > 1;
  if (!isSeveral(left) && !isSeveral(right)) return test(left, right);
  const [lefts = [], rights = []] = [left, right].map((value) =>
    isSeveral(value) ? spread([value]) : [value],
  );
  host.spend(lefts.length * rights.length);
  return lefts.some((a) => rights.some((b) => test(a, b)));
}

function operate(left: Value, operator: string, operand: Expression, scope: Scope): Value {
  if (operator === 'or') return truthOf(left) || truthOf(evaluate(operand, scope));
  if (operator === 'and') return truthOf(left) && truthOf(evaluate(operand, scope));
  const [right, calculate] = [evaluate(operand, scope), ARITHMETIC[operator]];
  return calculate ? calculate(numberOf(left), numberOf(right)) : compare(operator, left, right, scope.host);
}

export function evaluate(expression: Expression | undefined, scope: Scope): Value {
  const { host, node } = scope;
  host.spend(1);
  switch (expression?.kind) {
    case undefined:
      return '';
    case 'literal':
      return expression.value;
    case 'reference':
      return host.lookUp(expression.name, node);
    case 'root':
      return [host.document()];
    case 'negate':
      return -numberOf(evaluate(expression.operand, scope));
    case 'chain': {
      let value = evaluate(expression.first, scope);
      for (const { operator, operand } of expression.rest) value = operate(value, operator, operand, scope);
      return value;
    }
    case 'call': {
      const { name, args } = expression;
      const special = SPECIALS.get(name);
      if (special) return special[2](args, scope);
      const result =
        FUNCTIONS.get(name)?.[2](
          args.map((arg) => evaluate(arg, scope)),
          scope,
        ) ?? '';
      if (typeof result === 'string') host.spend(result.length >> 4);
      return result;
    }
    case 'path': {
      const from = expression.from ? evaluate(expression.from, scope) : [node];
      return expression.steps.reduce((nodes, step) => walk(nodes, step, host), isNodes(from) ? from : []);
    }
  }
}
