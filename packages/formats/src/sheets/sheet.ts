import { fold } from '@trace/domain/values/text';

/** Text as typed, or a number that the file itself marks as one. An empty cell is ''. */
export type Cell = string | number;

export interface SheetRow {
  /** The row's number as a spreadsheet shows it, or a feature's place in its file. */
  line: number;
  cells: Cell[];
  /** A map file's geometry, as it came. */
  shape?: unknown;
}

/** Any file that can be imported, as rows under a header. */
export interface Sheet {
  headers: string[];
  rows: SheetRow[];
  /** A map file, whose rows bring their own shapes. */
  hasShapes?: boolean;
  crs?: string;
  /** What a number such as 1.234 means where nothing else in the file tells. */
  decimal?: '.';
  /** The workbook shows some numbers padded with zeros to this width, which the stored number lacks. */
  paddedTo?: number;
  /** What holds for every row. */
  notes?: string[];
}

export interface Field {
  key: string;
  /** Marked with `msg`, or a name of the organization's own. Exports use it as the header. */
  label: string;
  /** Headers that mean this field, best first, separated by commas. */
  names?: string;
  /** Recognizes a header that is none of the names. */
  pattern?: RegExp;
}

/** The column of each field, by the field's key. */
export type Columns = Record<string, number | undefined>;

const FILLERS = /\b(de|du|des|del|la|le|l|d|of|the|en|in|s)\b(?=.)/g;

/** Without case, accents, punctuation and small words, so that "Année de naissance *" is "anneenaissance". */
export const plain = (text: string): string =>
  fold(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(FILLERS, '')
    .replaceAll(' ', '');

export function guessColumns(headers: readonly string[], fields: readonly Field[]): Columns {
  const columns: Columns = {};
  const taken = new Set<number>();
  function assign(spellings: string[], find: (field: Field, free: string[]) => number | undefined): void {
    for (const field of fields) {
      if (columns[field.key] !== undefined) continue;
      const free = spellings.map((spelling, index) => (taken.has(index) ? '' : spelling));
      const index = find(field, free) ?? -1;
      if (index >= 0) taken.add((columns[field.key] = index));
    }
  }
  const byName = ({ label, names }: Field, free: string[]): number | undefined =>
    [label, ...(names?.split(',') ?? [])]
      .map((name) => free.indexOf(plain(name) || '?'))
      .find((index) => index >= 0);
  const whole = headers.map(plain);
  assign(whole, byName);
  const withoutRemarks = headers.map((header) => header.replace(/\(.*\)|\[.*\]/g, ''));
  assign(withoutRemarks.map(plain), byName);
  // Without the groups that ODK and Kobo put in front. In "Prix/kg" the slash means "per".
  assign(
    withoutRemarks.map((header) =>
      plain(header.replace(/^.*\/(?!\s*(kgs?|kilos?|ha|hectares?|acres?)\b)/i, '')),
    ),
    byName,
  );
  assign(whole, ({ pattern }, free) => pattern && free.findIndex((header) => pattern.test(header)));
  return columns;
}
