const [QUOTE, COMMA, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  34, 44, 92, 91, 93, 123, 125,
];

/** The deepest real input, a multi-part plot in a push, nests 9 levels. */
export const MAX_NESTING = 32;

export interface JsonExtent {
  isTooDeep: boolean;
  /** About how many values there are, and how many the longest list or object has. */
  values: number;
  longest: number;
}

/**
 * Measures JSON without parsing it. A value can take two bytes as text and fifty once parsed, so a limit
 * on bytes alone does not limit memory.
 */
export function extentOfJson(text: string): JsonExtent {
  const outer: number[] = [];
  let [values, length, longest] = [0, 0, 0];
  for (let at = 0; at < text.length && outer.length <= MAX_NESTING; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) {
      while (++at < text.length && text.charCodeAt(at) !== QUOTE) if (text.charCodeAt(at) === BACKSLASH) at++;
    } else if (code === COMMA) length += 1;
    else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      outer.push(length);
      length = 1;
    } else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
      values += length;
      longest = Math.max(longest, length);
      length = outer.pop() ?? 0;
    }
  }
  const unclosed = outer.reduce((total, each) => total + each, length);
  return { isTooDeep: outer.length > MAX_NESTING, values: values + unclosed, longest };
}
