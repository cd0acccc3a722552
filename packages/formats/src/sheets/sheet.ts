import { fold } from '@trace/domain/values/text';

/** Text as typed, or a number that the file itself marks as one. An empty cell is ''. */
export type Cell = string | number;

export interface SheetRow {
  /** The row's number as a spreadsheet shows it, or a feature's place in its file. */
  line: number;
  /** Where it is to be found, if `line` only counts the rows, as across the sheets of a workbook. */
  place?: string;
  cells: Cell[];
  notes?: string[];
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
  /** A workbook's sheets that were read, and those with anything in them that were not. */
  tabs?: { read: string[]; unread: string[] };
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

/** ODK and Kobo add columns of their own, and put each question's groups in front of its name. */
function withoutGroups(headers: readonly string[]): readonly string[] {
  const isForm = headers.some((header) => /^(meta[-/]instanceID|_uuid)$/.test(header));
  return isForm ? headers.map((header) => header.replace(/^.*[-/]/, '')) : headers;
}

/** What parts two languages or two wordings in one header. In "Prix/kg" the slash means "per". */
const ALTERNATIVES = /\/(?!\s*(?:kgs?|kilos?|ha|hectares?|acres?)\b)|[|\n]|\s(?:-|–|or|ou)\s/i;

/** `given` may have fields placed already, which then stay. */
export function guessColumns(
  named: readonly string[],
  fields: readonly Field[],
  given: Columns = {},
): Columns {
  const [headers, columns] = [withoutGroups(named), { ...given }];
  const taken = new Set(Object.values(given));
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
  const parts = withoutRemarks.map((header) => header.split(ALTERNATIVES));
  for (const place of [-1, 0])
    assign(
      parts.map((each) => plain(each.at(place) ?? '')),
      byName,
    );
  assign(whole, ({ pattern }, free) => pattern && free.findIndex((header) => pattern.test(header)));
  return columns;
}

export const isFilledIn = ({ rows }: Pick<Sheet, 'rows'>, column: number): boolean =>
  rows.some(({ cells }) => (cells[column] ?? '') !== '');

/** Of two columns for one field, the one with anything in it counts. */
export function columnsOf(sheet: Sheet, fields: readonly Field[]): Columns {
  const filled = sheet.headers.map((header, column) => (isFilledIn(sheet, column) ? header : ''));
  return guessColumns(sheet.headers, fields, guessColumns(filled, fields));
}

export interface Unread {
  sheets: string[];
  columns: string[];
}

/** What a file holds that goes into no field. */
export function unreadIn(sheet: Sheet, columns: Columns): Unread {
  const used = new Set(Object.values(columns));
  return {
    sheets: sheet.tabs?.unread ?? [],
    columns: sheet.headers.flatMap((header, column) =>
      !used.has(column) && isFilledIn(sheet, column) ? header || `#${column + 1}` : [],
    ),
  };
}

export function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return Number.isNaN(value) ? '' : value;
  if (typeof value === 'string') return value.trim().normalize('NFC');
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  return value === null || value === undefined ? '' : JSON.stringify(value);
}

/** For a reader that takes a whole file by itself. */
export interface Opening {
  /** The one sheet of a workbook to read. */
  sheet?: string;
  onUnread?: (unread: Unread) => void;
}
