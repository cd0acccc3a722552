import { msg } from '../../values/text.ts';
import { fail } from '../flaws.ts';

// JavaScript's own matcher backtracks, so `(a+)+$` in a form would hang a phone or the server. This one follows
// every alternative at once (Thompson's construction), and leaves only single characters to RegExp.

const MAX_STATES = 5000;
const MAX_DEPTH = 30;

type Spend = (steps: number) => void;

interface State {
  /** Consumes one character that it matches. */
  character?: RegExp;
  /** Consumes nothing, and lets pass only where it holds. */
  holds?: (text: readonly string[], at: number, spend: Spend) => boolean;
  next: State[];
}

/** A piece of a pattern, which builds its states in front of those that follow it. */
type Piece = (next: State) => State;

const END: State = { next: [] };
const TOKEN =
  /\(\?(?:<?[=!]|:|<\w+>)|\[(?:\\.|[^\]\\])*\]|\\(?:[pP]\{\w+\}|u\w{4}|x\w\w|.)|\{\d+(?:,\d*)?\}\??|[*+?]\??|./gsu;
const COUNTS: Record<string, [number, number]> = { '*': [0, Infinity], '+': [1, Infinity], '?': [0, 1] };

const isWord = (character = ''): boolean => /\w/.test(character);
const ANCHORS = new Map<string, State['holds']>([
  ['^', (_, at) => at === 0],
  ['$', (text, at) => at === text.length],
  ['\\b', (text, at) => isWord(text[at - 1]) !== isWord(text[at])],
  ['\\B', (text, at) => isWord(text[at - 1]) === isWord(text[at])],
]);

function countsOf(token = ''): [number, number] | undefined {
  const [, least, comma, most] = /^\{(\d+)(,?)(\d*)\}/.exec(token) ?? [];
  if (!least) return COUNTS[token.charAt(0)];
  return [Number(least), comma ? Number(most || Infinity) : Number(least)];
}

function run(start: State, text: readonly string[], from: number, toEnd: boolean, spend: Spend): boolean {
  let waiting = [start];
  for (let at = from; waiting.length > 0; at++) {
    const [reached, moved] = [new Set(waiting), [] as State[]];
    for (const state of reached) {
      if (state === END && (!toEnd || at === text.length)) return true;
      if (state.character) {
        if (at < text.length && state.character.test(text[at] as string)) moved.push(...state.next);
      } else if (state.holds?.(text, at, spend) ?? true) for (const next of state.next) reached.add(next);
    }
    spend(reached.size);
    waiting = moved;
  }
  return false;
}

export type Pattern = (text: string, spend: Spend) => boolean;

/** The whole text must match, as in ODK Collect. */
export function compilePattern(source: string): Pattern {
  const refuse = (): never =>
    fail(msg('The pattern {{pattern}} is not valid, is too large, or looks back at earlier text.'), {
      pattern: source.slice(0, 60),
    });
  if (source.length > MAX_STATES) refuse();
  const ignoresCase = /^\^?\(\?i\)/.test(source);
  const tokens = [...((ignoresCase ? source.replace('(?i)', '') : source).match(TOKEN) ?? [])];
  let [at, size] = [0, 0];
  const state = (made: State): State => (++size > MAX_STATES ? refuse() : made);

  function character(token: string): RegExp {
    if (/^(\\[1-9k]|\[$|\\$)/.test(token) || countsOf(token)) refuse();
    // The strict Unicode mode refuses escapes such as `\-`, so only what needs it gets it.
    const flags = `${ignoresCase ? 'i' : ''}${/\\[pP]\{/.test(token) ? 'u' : ''}`;
    try {
      return new RegExp(token, flags);
    } catch {
      return refuse();
    }
  }
  function atom(depth: number): Piece {
    const token = tokens[at++] as string;
    const holds = ANCHORS.get(token);
    if (holds) return (next) => state({ holds, next: [next] });
    if (!token.startsWith('(')) {
      const test = character(token);
      return (next) => state({ character: test, next: [next] });
    }
    const inner = alternatives(depth + 1);
    if (tokens[at++] !== ')' || /^\(\?<[=!]/.test(token)) refuse();
    if (!/^\(\?[=!]/.test(token)) return inner;
    const [ahead, isWanted] = [inner(END), token === '(?='];
    return (next) =>
      state({
        holds: (text, from, spend) => run(ahead, text, from, false, spend) === isWanted,
        next: [next],
      });
  }
  function repeated(piece: Piece): Piece {
    const counts = countsOf(tokens[at]);
    if (!counts) return piece;
    at++;
    const [least, most] = counts;
    if (least > most) refuse();
    return (next) => {
      let first = state({ next: [next] });
      if (most === Infinity) first.next.push(piece(first));
      else for (let turn = least; turn < most; turn++) first = state({ next: [piece(first), next] });
      for (let turn = 0; turn < least; turn++) first = piece(first);
      return first;
    };
  }
  function alternatives(depth: number): Piece {
    if (depth > MAX_DEPTH) refuse();
    const branches: Piece[][] = [[]];
    while (at < tokens.length && tokens[at] !== ')') {
      if (tokens[at] === '|' && ++at) branches.push([]);
      else branches.at(-1)?.push(repeated(atom(depth)));
    }
    return (next) =>
      state({ next: branches.map((pieces) => pieces.reduceRight((rest, piece) => piece(rest), next)) });
  }

  const start = alternatives(0)(END);
  if (at < tokens.length) refuse();
  return (text, spend) => run(start, Array.from(text), 0, true, spend);
}
