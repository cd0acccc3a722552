import { refuse } from '@trace/domain/engine/refusals';
import { MAX_CHOICES, type Table, type Words } from '@trace/domain/forms/definition';
import { decodeText, isZip, unlessDamaged, unzip } from '../files/bytes.ts';
import { checkSize } from '../files/limits.ts';
import { readOtherTabs } from '../sheets/other-workbooks.ts';
import { readCsv, readSpreadsheet } from '../sheets/spreadsheet.ts';
import { isWorkbook, readTabs, type Tab } from '../sheets/workbook.ts';

const HEADER_WITHIN = 30;

/** Other spellings of a column, from older forms and from SurveyCTO. */
const ALIASES = new Map(
  Object.entries({
    relevance: 'relevant',
    readonly: 'read_only',
    caption: 'label',
    value: 'name',
    calculate: 'calculation',
    constraintmsg: 'constraint_message',
    requiredmsg: 'required_message',
    count: 'repeat_count',
    title: 'form_title',
  }),
);

interface Header {
  /** As it is written, which is how a choice filter names it. */
  written: string;
  key: string;
  language: string;
}

function headerOf(written: string): Header {
  const [first = '', ...rest] = written
    .replace(/^(media|bind|body|control)\s*::?\s*(jr:)?/i, '')
    .split(/\s*::?\s*/);
  const key = first.toLowerCase().replace(/\s+/g, '_');
  return { written, key: ALIASES.get(key) ?? key, language: rest.join(':') };
}

/** Labels may carry Markdown and HTML. They are shown as plain text. */
export const withoutMarkup = (text: string): string =>
  text
    .replace(/<(br|\/p|\/li|\/h\d)\s*\/?>/gi, '\n')
    .replace(
      /<\/?(span|font|b|i|u|p|a|div|em|strong|h\d|sup|sub|ul|ol|li|big|small|center)(\s[^<>]*)?>/gi,
      '',
    )
    .replace(/^#{1,6}(?=\s|\p{Lu})[ \t]*/gmu, '')
    .replace(/\*\*|(?<!\w)__(?=[^_\s])|(?<=[^_\s])__(?!\w)/g, '')
    .replace(/(^|\s)([*_])([^\s*_][^*_\n]{0,500})\2(?=$|[\s.,:;?!])/g, '$1$3')
    .replace(/&(nbsp|amp|lt|gt);/g, (_, name: 'amp') => ({ nbsp: ' ', amp: '&', lt: '<', gt: '>' })[name])
    .trim();

/** One row of a form's sheet. */
export class FormRow {
  readonly line: number;
  readonly cells: (Header & { text: string })[];

  constructor(line: number, cells: FormRow['cells']) {
    [this.line, this.cells] = [line, cells];
  }

  get(key: string): string {
    return this.cells.find((cell) => cell.key === key)?.text ?? '';
  }

  /** The default language's text stands under no language, so that the others fall back to it. */
  words(key: string, defaultLanguage: string | undefined): Words | undefined {
    const texts = this.cells
      .filter((cell) => cell.key === key)
      .sort((a, b) => a.language.length - b.language.length)
      .map(({ language, text }) => [language === defaultLanguage ? '' : language, withoutMarkup(text)]);
    return texts.length > 0 ? (Object.fromEntries(texts) as Words) : undefined;
  }
}

export interface FormSheet {
  headers: Header[];
  rows: FormRow[];
}

/** The sheet of that name, from the row that has the header `needed`. */
export function sheetIn(
  tabs: readonly Tab[],
  name: string,
  needed: readonly string[],
): FormSheet | undefined {
  const grid = tabs.find((tab) => tab.name.trim().toLowerCase() === name)?.grid ?? [];
  const start = grid
    .slice(0, HEADER_WITHIN)
    .findIndex((cells) => cells.some((cell) => needed.includes(headerOf(String(cell)).key)));
  const headers = grid[start]?.map((cell) => headerOf(String(cell)));
  if (!headers) return undefined;
  const rows = grid.slice(start + 1).map(
    (cells, index) =>
      new FormRow(
        start + index + 2,
        headers.flatMap((header, column) =>
          header.key && (cells[column] ?? '') !== '' ? { ...header, text: String(cells[column]) } : [],
        ),
      ),
  );
  return { headers, rows: rows.filter(({ cells }) => cells.length > 0) };
}

/** A workbook's sheets. A CSV file is taken as the sheet `survey`. */
export const readFormTabs = (bytes: Uint8Array, fileName: string): Promise<Tab[]> =>
  unlessDamaged(fileName, async () => {
    checkSize(bytes.length);
    const other = await readOtherTabs(bytes);
    if (other) return other;
    if (isZip(bytes)) {
      const archive = unzip(bytes);
      return isWorkbook(archive) ? readTabs(archive) : refuse('file_not_text');
    }
    const { headers, rows } = readCsv(decodeText(bytes), []);
    const grid: Tab['grid'] = [headers];
    for (const { line, cells } of rows) grid[line - 1] = cells;
    return [
      {
        name: 'survey',
        grid: Array.from(grid, (cells: Tab['grid'][number] | undefined) => cells ?? []),
        isHidden: false,
      },
    ];
  });

/** A list to attach to a form. */
export async function readFormList(bytes: Uint8Array, fileName: string): Promise<Table> {
  const { headers, rows } = await readSpreadsheet(bytes, fileName, []);
  if (rows.length > MAX_CHOICES) refuse('file_too_many_rows', { maximum: MAX_CHOICES });
  return {
    columns: headers,
    rows: rows.map(({ cells }) => headers.map((_, column) => String(cells[column] ?? ''))),
  };
}
