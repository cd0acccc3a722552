import { daysOf } from './dates.ts';

/** A question, a group, one turn of a repeat, or a row or cell of a list. */
export interface XNode {
  readonly parent?: XNode;
  /** Among its namesakes, from 1. */
  readonly position: number;
  /** `*` gives all. What is not relevant is left out. */
  children(name: string): readonly XNode[];
  text(): string;
  /** Its text, as the number or truth that it is by its type. */
  scalar(): Scalar;
}

export type Scalar = string | number | boolean;
export type Value = Scalar | readonly XNode[];

export const isNodes = (value: Value | undefined): value is readonly XNode[] => typeof value === 'object';

/** In plain digits, as XPath has no exponents. */
function numberText(value: number): string {
  const [digits = '', exponent] = String(Math.abs(value)).split('e');
  if (!exponent) return String(value);
  const [bare, power] = [digits.replace('.', ''), Number(exponent)];
  return `${value < 0 ? '-' : ''}${power < 0 ? `0.${'0'.repeat(-power - 1)}${bare}` : bare.padEnd(power + 1, '0')}`;
}

export function textOf(value: Value | undefined = ''): string {
  if (isNodes(value)) return value[0]?.text() ?? '';
  return typeof value === 'number' ? numberText(value) : String(value);
}

const scalarOf = (value: Value): Scalar => (isNodes(value) ? (value[0]?.scalar() ?? '') : value);

export const isNumeral = (text: string): boolean => /^-?(\d+(\.\d*)?|\.\d+)$/.test(text);

/** A date counts as its days. */
export function numberOf(value: Value | undefined = ''): number {
  const scalar = scalarOf(value);
  if (typeof scalar !== 'string') return Number(scalar);
  const text = scalar.trim();
  if (!text) return NaN;
  return isNumeral(text) ? Number(text) : daysOf(text);
}

/** As in ODK Collect, one question counts as its answer: blank and zero are false. */
export const truthOf = (value: Value | undefined = ''): boolean =>
  isNodes(value) && value.length > 1 ? true : Boolean(scalarOf(value));

/** Splits each set of nodes into single nodes, and leaves other values as they are. */
export const spread = (values: readonly Value[]): Value[] =>
  values.flatMap((value): Value[] => (isNodes(value) ? value.map((node) => [node]) : [value]));

export const chosenIn = (value: Value | undefined): string[] => textOf(value).split(/\s+/).filter(Boolean);

function areEqual(left: Value, right: Value): boolean {
  if (typeof left === 'boolean' || typeof right === 'boolean') return truthOf(left) === truthOf(right);
  if (typeof scalarOf(left) !== 'number' && typeof scalarOf(right) !== 'number')
    return textOf(left) === textOf(right);
  const [a, b] = [numberOf(left), numberOf(right)];
  // Collect's tolerance, by which shares of 0.1 and 0.2 add up to 0.3.
  return a === b || Math.abs(a - b) < 1e-12;
}

export const COMPARISONS: Record<string, (left: Value, right: Value) => boolean> = {
  '=': areEqual,
  '!=': (left, right) => !areEqual(left, right),
  '<': (left, right) => numberOf(left) < numberOf(right),
  '<=': (left, right) => numberOf(left) <= numberOf(right),
  '>': (left, right) => numberOf(left) > numberOf(right),
  '>=': (left, right) => numberOf(left) >= numberOf(right),
};

export const ARITHMETIC: Record<string, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  div: (left, right) => left / right,
  mod: (left, right) => left % right,
};
