const INT8 = 20;
const DATE = 1082;
const TIMESTAMPTZ = 1184;

/** Makes both databases return values as rows hold them. Grams and steps stay far below 2^53. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [DATE]: String,
  [TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
};
