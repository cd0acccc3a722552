import type { Details, Problem, RefusalCode } from '@trace/domain/engine/refusals';
import type { Difference } from '@trace/domain/imports/records';
import { dateOrderOf, dayWith, type DateOrder } from './days.ts';
import { coordinateOf, decimalMarkOf, numberWith, type DecimalMark } from './numbers.ts';
import { plain, type Cell, type Columns, type Sheet, type SheetRow } from './sheet.ts';

/** The user's answers to what a file leaves open. */
export interface Spelling {
  decimal?: DecimalMark;
  dates?: DateOrder;
}

export interface CheckedRow {
  line: number;
  place?: string;
  /** What the row changes of a stored record. */
  differences?: Difference[];
  /** The local unit of area that it uses, such as the manzana. */
  localUnit?: string;
  /** With any, the row is not imported. */
  problems: Problem[];
  notes: string[];
}

/** Looks a value up by any of its spellings, which are separated by commas. */
export function vocabulary<Value extends string>(words: Record<Value, string>): Map<string, Value> {
  return new Map(
    (Object.entries(words) as [Value, string][]).flatMap(([value, spellings]) =>
      [value, ...spellings.split(',')].map((word) => [plain(word), value] as const),
    ),
  );
}

const YES_NO = vocabulary({ yes: 'y,true,1,x,oui,o,vrai,si,verdadero', no: 'n,false,0,non,faux,falso' });
const BLANK = /^(-+|–|—|n\/a|#n\/a|null)$/i;
const SPREADSHEET_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|#+)$/;
const SHORTENED = /^\d[.,]\d+E\+\d+$/i;
/** Before the digits or after them, such as "12 kg", "GH₵ 40" and "1800 F/kg". */
const UNIT = /^[\p{L}\p{Sc}][\p{L}\p{Sc} ]*(?=-?\d)|(?<=\d)\s*[\p{L}\p{Sc}][\p{L}\p{Sc}²2./ ]*$/u;

/** Full-width digits and letters become plain ones. Normalizing all of it would turn "5º" into "5o", which is west. */
const narrow = (text: string): string => text.replace(/[\uff01-\uff5e]+/g, (wide) => wide.normalize('NFKC'));

/** Reads one row's cells by field. What cannot be read is `undefined`, and leaves a problem on the row. */
export class RowReader {
  readonly #sheet: Sheet;
  readonly #columns: Columns;
  readonly #spelling: Spelling;
  readonly #habits = new Map<string, unknown>();
  #cells: Cell[] = [];
  row: CheckedRow = { line: 0, problems: [], notes: [] };

  constructor(sheet: Sheet, columns: Columns, spelling: Spelling) {
    this.#sheet = sheet;
    this.#columns = columns;
    this.#spelling = spelling;
  }

  start({ line, place, cells, notes = [] }: SheetRow): CheckedRow {
    this.#cells = cells;
    this.row = {
      line,
      ...(place && { place }),
      problems: [],
      notes: [...(this.#sheet.notes ?? []), ...notes],
    };
    if (cells.slice(this.#sheet.headers.length).some((cell) => cell !== '')) this.blame('', 'row_too_long');
    return this.row;
  }

  has(key: string): boolean {
    return this.#columns[key] !== undefined;
  }

  header(key: string): string {
    return this.#sheet.headers[this.#columns[key] ?? -1] ?? '';
  }

  /** Only a field's first problem is kept: the later ones follow from it. */
  blame(key: string, code: RefusalCode, details: Details = {}): undefined {
    if (this.row.problems.some((problem) => problem.details.field === key)) return;
    const value = String(this.#cell(key) ?? '').slice(0, 60);
    this.row.problems.push({ code, details: { value, ...details, field: key, column: this.header(key) } });
  }

  text(key: string): string | undefined {
    const text = this.#cell(key)?.toString();
    return text && SPREADSHEET_ERROR.test(text) ? this.blame(key, 'cell_not_understood') : text;
  }

  /** Text that names a record, and so must be exactly what its owner sees. */
  code(key: string): string | undefined {
    const text = this.text(key)?.replace(/^="(.*)"$/, '$1');
    return SHORTENED.test(text ?? '') ? this.blame(key, 'cell_code_is_number') : text;
  }

  /** Whether the file itself marks the cell as a number. */
  isNumber(key: string): boolean {
    return typeof this.#cell(key) === 'number';
  }

  /** Text that is read for its meaning and not kept as typed. */
  figures(key: string): string | undefined {
    const text = this.text(key);
    return text && narrow(text);
  }

  /** What stands beside the digits, such as "kg". */
  unit(key: string): string | undefined {
    return UNIT.exec(this.figures(key) ?? '')?.[0].trim();
  }

  /**
   * With `hasUnit`, a unit beside the digits is skipped, and the caller must check it with `unit`. With
   * `isWhole`, a separator groups thousands unless the user or the column says otherwise.
   */
  number(key: string, hasUnit = false, isWhole = false): number | undefined {
    const cell = this.#cell(key);
    if (typeof cell !== 'string') return cell;
    const text = hasUnit ? narrow(cell).replace(UNIT, '') : narrow(cell);
    const [point, comma] = [numberWith('.', text), numberWith(',', text)];
    if (point === undefined || comma === undefined || point === comma)
      return point ?? comma ?? this.blame(key, 'cell_not_number');
    const mark =
      this.#spelling.decimal ??
      this.#habit(`decimal ${key}`, () =>
        decimalMarkOf(this.#texts(key).map((each) => each.replace(UNIT, ''))),
      ) ??
      (isWhole ? (text.includes('.') ? ',' : '.') : undefined) ??
      this.#habit('decimal', () =>
        decimalMarkOf(
          Object.keys(this.#columns)
            .filter((each) => !/code|ref|receipt/.test(each))
            .flatMap((each) => this.#texts(each)),
        ),
      ) ??
      (text.includes('.') ? this.#sheet.decimal : undefined);
    if (!mark) return this.blame(key, 'cell_number_ambiguous');
    return mark === '.' ? point : comma;
  }

  /** A whole number, in which a separator can only group thousands. */
  count(key: string): number | undefined {
    const text = this.figures(key) ?? '';
    return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && typeof this.#cell(key) === 'string'
      ? Number(text.replace(/\D/, ''))
      : this.number(key);
  }

  coordinate(key: string): number | undefined {
    const cell = this.#cell(key);
    return typeof cell === 'string'
      ? (coordinateOf(narrow(cell)) ?? this.blame(key, 'cell_not_number'))
      : cell;
  }

  day(key: string): string | undefined {
    const text = this.figures(key);
    if (!text) return undefined;
    const [dmy, mdy] = [dayWith('dmy', text), dayWith('mdy', text)];
    if (dmy === mdy) return dmy ?? this.blame(key, 'cell_not_date');
    const order = this.#spelling.dates ?? this.#habit(`dates ${key}`, () => dateOrderOf(this.#texts(key)));
    if (order) return (order === 'dmy' ? dmy : mdy) ?? this.blame(key, 'cell_not_date');
    return dmy && mdy ? this.blame(key, 'cell_date_ambiguous') : (dmy ?? mdy);
  }

  /** A year, or the year of a date. */
  year(key: string): number | undefined {
    const text = this.figures(key) ?? '';
    const day = dayWith('dmy', text) ?? dayWith('mdy', text);
    const isBareNumber = /^\d{5}$/.test(text) && !/date|fecha/i.test(this.header(key));
    if (!day || isBareNumber) return this.count(key);
    const year = Number(day.slice(0, 4));
    // Births and plantings lie behind, so that settles the century of a year of two digits.
    return year > new Date().getFullYear() && !/\d{4}/.test(text) ? year - 100 : year;
  }

  oneOf<Value>(key: string, words: ReadonlyMap<string, Value>): Value | undefined {
    const text = this.figures(key);
    return text ? (words.get(plain(text)) ?? this.blame(key, 'cell_not_understood')) : undefined;
  }

  /** `words` are further ways to say either, which only this field has. */
  yesNo(key: string, words?: ReadonlyMap<string, 'yes' | 'no'>): boolean | undefined {
    const answer = words?.get(plain(this.figures(key) ?? '')) ?? this.oneOf(key, YES_NO);
    return answer && answer === 'yes';
  }

  /** What is read from each row, in order. */
  eachRow<Value>(valueOf: () => Value): Value[] {
    return this.#sheet.rows.map((row) => (this.start(row), valueOf()));
  }

  /** Whether any row has this word in the field's column. */
  columnHas(key: string, word: RegExp): boolean {
    return this.#habit(`${key} ${word.source}`, () => this.#texts(key).some((text) => word.test(text)));
  }

  #cell(key: string): Cell | undefined {
    const cell = this.#cells[this.#columns[key] ?? -1];
    return cell === '' || (typeof cell === 'string' && BLANK.test(cell)) ? undefined : cell;
  }

  #texts(key: string): string[] {
    const column = this.#columns[key] ?? -1;
    return this.#sheet.rows
      .map(({ cells }) => cells[column])
      .filter((cell) => typeof cell === 'string')
      .map(narrow);
  }

  #habit<Habit>(name: string, find: () => Habit): Habit {
    if (!this.#habits.has(name)) this.#habits.set(name, find());
    return this.#habits.get(name) as Habit;
  }
}
