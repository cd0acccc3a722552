import { msg } from '../../values/text.ts';
import { fail } from '../flaws.ts';

const MAX_DEPTH = 200;
const MAX_TOKENS = 3000;

/** `name` is a child's, or one of `.`, `..` and `*`. */
export interface Step {
  name: string;
  predicates: Expression[];
}

export type Expression =
  | { kind: 'literal'; value: string | number }
  | { kind: 'reference'; name: string }
  | { kind: 'root' }
  | { kind: 'negate'; operand: Expression }
  /** Operators of one rank, from the left. As a list, a sum of 500 answers is no deeper than a sum of two. */
  | { kind: 'chain'; first: Expression; rest: { operator: string; operand: Expression }[] }
  | { kind: 'call'; name: string; args: Expression[] }
  | { kind: 'path'; from?: Expression; steps: Step[] };

/** Loosest first. */
const RANKS = [['or'], ['and'], ['=', '!='], ['<', '<=', '>', '>='], ['+', '-'], ['*', 'div', 'mod']];

const WORD = String.raw`[A-Za-z_\u00c0-\uffff][\w.\u00c0-\uffff-]*`;
const OPERAND = new RegExp(
  String.raw`\$\{[^{}]*\}|'[^']*'|"[^"]*"|(?:\d+\.?\d*|\.\d+)(?:[eE][+-]?\d+)?|\.\.?|@?${WORD}(?::${WORD})?|[-*/()]`,
  'y',
);
/** After an operand, `or` is an operator even with no space behind it, as in `. < 9 or.=99`. */
const OPERATOR = /and|or|div|mod|[!<>]=|[-+*=<>/,()[\]]/y;
const ENDS_OPERAND = /^[)\]]$/;

function tokensOf(text: string): string[] {
  const tokens: string[] = [];
  let isAfterOperand = false;
  for (let at = 0; at < text.length;) {
    if (/\s/.test(text.charAt(at))) {
      at++;
      continue;
    }
    const pattern: RegExp = isAfterOperand ? OPERATOR : OPERAND;
    pattern.lastIndex = at;
    const token: string = pattern.exec(text)?.[0] ?? unexpected(text.slice(at, at + 20));
    if (tokens.push(token) > MAX_TOKENS) tooComplex();
    isAfterOperand = ENDS_OPERAND.test(token) || (!isAfterOperand && !/^[-/(]$/.test(token));
    at += token.length;
  }
  return tokens;
}

const tooComplex = (): never => fail(msg('The expression is too long or too deeply nested. Split it up.'));

const unexpected = (text: string | undefined): never =>
  text === undefined
    ? fail(msg('The expression ends too soon. Look for a missing bracket or value.'))
    : fail(msg('The expression cannot be read at “{{text}}”.'), { text });

/** The part of XPath 1.0 that forms use: no axes but child and parent, and no unions. */
export function parse(text: string): Expression {
  const tokens = tokensOf(text);
  let [at, depth] = [0, 0];
  const take = (token: string): boolean => tokens[at] === token && Boolean(++at);
  const expect = (token: string): unknown => take(token) || unexpected(tokens[at]);

  function nested(read: () => Expression): Expression {
    if (++depth > MAX_DEPTH) tooComplex();
    const expression = read();
    depth--;
    return expression;
  }
  const whole = (): Expression => nested(() => chain(0));

  function chain(rank: number): Expression {
    const operators = RANKS[rank];
    if (!operators) return unary();
    const [first, rest] = [chain(rank + 1), [] as { operator: string; operand: Expression }[]];
    while (operators.includes(tokens[at] ?? ''))
      rest.push({ operator: tokens[at++] as string, operand: chain(rank + 1) });
    return rest.length > 0 ? { kind: 'chain', first, rest } : first;
  }
  const unary = (): Expression => (take('-') ? { kind: 'negate', operand: nested(unary) } : path());

  function predicates(): Expression[] {
    const found = [];
    while (take('[')) {
      found.push(whole());
      expect(']');
    }
    return found;
  }
  function step(): Step {
    const name = tokens[at++];
    if (!name || !/^(\.\.?$|[*@A-Za-z_\u00c0-\uffff])/.test(name)) return unexpected(name);
    return { name, predicates: predicates() };
  }
  function path(): Expression {
    const isAbsolute = take('/');
    const from: Expression | undefined = isAbsolute ? { kind: 'root' } : primary();
    const steps = [from && !isAbsolute ? { name: '.', predicates: predicates() } : step()];
    while (take('/')) steps.push(step());
    const isBare = from && !isAbsolute && steps.length === 1 && steps[0]?.predicates.length === 0;
    return isBare ? from : { kind: 'path', from, steps };
  }
  function primary(): Expression | undefined {
    const token = tokens[at] ?? unexpected(undefined);
    if (take('(')) {
      const inner = whole();
      expect(')');
      return inner;
    }
    const isCall = /^[A-Za-z]/.test(token) && tokens[at + 1] === '(';
    if (!isCall && !/^(['"$]|\.?\d)/.test(token)) return undefined;
    at++;
    if (isCall) return { kind: 'call', name: token, args: args() };
    if (token.startsWith('$')) return { kind: 'reference', name: token.slice(2, -1).trim() };
    return { kind: 'literal', value: /^['"]/.test(token) ? token.slice(1, -1) : Number(token) };
  }
  function args(): Expression[] {
    expect('(');
    if (take(')')) return [];
    const found = [whole()];
    while (take(',')) found.push(whole());
    expect(')');
    return found;
  }

  const expression = whole();
  return at < tokens.length ? unexpected(tokens[at]) : expression;
}

function partsOf(expression: Expression): Expression[] {
  switch (expression.kind) {
    case 'negate':
      return [expression.operand];
    case 'chain':
      return [expression.first, ...expression.rest.map(({ operand }) => operand)];
    case 'call':
      return expression.args;
    case 'path':
      return [expression.from ?? [], ...expression.steps.map(({ predicates }) => predicates)].flat();
    default:
      return [];
  }
}

/** An expression and all that it is made of. */
export function everyPart(expression: Expression, found: Expression[] = []): Expression[] {
  found.push(expression);
  for (const part of partsOf(expression)) everyPart(part, found);
  return found;
}
