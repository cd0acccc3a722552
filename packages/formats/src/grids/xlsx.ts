// The well-kept XLSX libraries hold a whole workbook in memory, gigabytes for a million rows, or stream one sheet
// only and not on phones. This writes several as it goes.
import { refuse } from '@trace/domain/engine/refusals';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { slicesOf } from '../files/stored.ts';
import { joined, type Grid, type Value, type Writer } from './grid.ts';
import { cellOf } from './values.ts';
import { textXml } from './xml.ts';

export const CELL_LIMIT = 32_767;
const SHEET_ROWS = 1_048_576;
const NAME_LIMIT = 31;
/** More would need zip64, which not every spreadsheet program reads. */
const MAX_XML_BYTES = 4e9;
const DAY_MS = 86_400_000;
const SERIAL_OF_1970 = 25_569;
/** A workbook reads `_x0041_` as "A", unless the first underscore is itself spelt that way. */
const LIKE_AN_ESCAPE = /_(?=x[\da-f]{4}_)/gi;

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** Places in the `cellXfs` below. */
const STYLE = { header: ' s="1"', day: ' s="2"', moment: ' s="3"' };
const STYLES = `<styleSheet ${MAIN}>
<numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/><numFmt numFmtId="165" formatCode="yyyy-mm-dd hh:mm"/></numFmts>
<fonts count="2"><font><sz val="12"/><name val="Calibri"/></font><font><b/><sz val="12"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4"><xf numFmtId="0" fontId="0" xfId="0"/><xf numFmtId="0" fontId="1" xfId="0" applyFont="1"/>
<xf numFmtId="164" fontId="0" xfId="0" applyNumberFormat="1"/><xf numFmtId="165" fontId="0" xfId="0" applyNumberFormat="1"/></cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const lettersOf = (column: number): string =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));

/** Text cells are typed as text, so they are never formulas and keep their leading zeros. */
function cellXml(given: Value, place: string, style: string): string {
  if (given instanceof Date) {
    const days = given.getTime() / DAY_MS;
    return `<c r="${place}"${days % 1 === 0 ? STYLE.day : STYLE.moment}><v>${days + SERIAL_OF_1970}</v></c>`;
  }
  const value = cellOf(given);
  if (typeof value === 'number') return Number.isFinite(value) ? `<c r="${place}"><v>${value}</v></c>` : '';
  if (!value) return '';
  if (value.length > CELL_LIMIT) refuse('too_long_for_xlsx');
  const space = value.trim() === value ? '' : ' xml:space="preserve"';
  return `<c r="${place}"${style} t="inlineStr"><is><t${space}>${textXml(value.replace(LIKE_AN_ESCAPE, '_x005F_'))}</t></is></c>`;
}

const rowXml = (row: readonly Value[], line: number, style = ''): string =>
  `<row r="${line}">${row.map((value, column) => cellXml(value, lettersOf(column) + line, style)).join('')}</row>`;

/** The header stays in view, and the first rows give the columns their widths. */
function sheetStart(grid: Grid): string {
  const [[headers = []], samples] = [grid, grid.slice(0, 101)];
  const columns = headers.map((_, column) => {
    const longest = Math.max(...samples.map((row) => String(cellOf(row[column]) ?? '').length));
    return `<col min="${column + 1}" max="${column + 1}" width="${Math.min(50, 3 + longest)}" customWidth="1"/>`;
  });
  return `${XML}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
${columns.length > 0 ? `<cols>${columns.join('')}</cols>` : ''}<sheetData>${rowXml(headers, 1, STYLE.header)}`;
}

function sheetName(tab: string, part: number): string {
  const suffix = part > 1 ? ` ${part}` : '';
  const name = tab.replace(/[[\]/\\:*?]/g, ' ').slice(0, NAME_LIMIT - suffix.length);
  return (name.replace(/^'+|'+$/g, '') || 'Sheet') + suffix;
}

/** The files that make sheets of these names a workbook, by path. */
function workbookParts(names: readonly string[]): Record<string, string> {
  const sheets = names.map((_, index) => ['worksheet', `worksheets/sheet${index + 1}.xml`]);
  const parts = [...sheets, ['styles', 'styles.xml']];
  const relations = (targets: string[][]): string =>
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
      .map(
        ([type, path], index) =>
          `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
      )
      .join('')}</Relationships>`;
  const types = [...parts, ['sheet.main', 'workbook.xml']].map(
    ([type, path]) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  const listed = names.map(
    (name, index) => `<sheet name="${textXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
    '_rels/.rels': relations([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relations(parts),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${listed.join('')}</sheets></workbook>`,
    'xl/styles.xml': STYLES,
  };
}

interface OpenSheet {
  file: ZipDeflate;
  part: number;
  lines: number;
}

/**
 * A page has rows for each tab. A tab that is full goes on in another sheet, under the same headers. Later sheets wait
 * in memory until the first ends, unless `isInTurn` promises that a new tab ends those before it.
 */
export function xlsxWriter({ isInTurn = false } = {}): Writer<Record<string, Grid>> {
  const [ready, names, open] = [[] as Uint8Array[], [] as string[], new Map<string, OpenSheet>()];
  let size = 0;
  const zip = new Zip();
  // Sheets that waited behind another come out a moment after it ends.
  const zipped = new Promise<void>((resolve) => {
    zip.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      ready.push(chunk);
      if (isLast) resolve();
    };
  });

  function addFile(path: string): ZipDeflate {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    return file;
  }
  function write(file: ZipDeflate, xml: string, isLast = false): void {
    const bytes = strToU8(xml);
    if ((size += bytes.length) > MAX_XML_BYTES) refuse('too_large_for_xlsx');
    file.push(bytes, isLast);
  }
  const close = ({ file }: OpenSheet): void => write(file, '</sheetData></worksheet>', true);
  function start(tab: string, grid: Grid, part: number): OpenSheet {
    names.push(sheetName(tab, part));
    const sheet = { file: addFile(`xl/worksheets/sheet${names.length}.xml`), part, lines: 1 };
    write(sheet.file, sheetStart(grid));
    open.set(tab, sheet);
    return sheet;
  }
  function addRows(tab: string, grid: Grid): void {
    if (isInTurn && !open.has(tab)) {
      open.forEach(close);
      open.clear();
    }
    let sheet = open.get(tab) ?? start(tab, grid, 1);
    for (const rows of slicesOf(grid.slice(1))) {
      while (rows.length > 0) {
        if (sheet.lines === SHEET_ROWS) {
          close(sheet);
          sheet = start(tab, grid, sheet.part + 1);
        }
        const { file, lines } = sheet;
        const fitting = rows.splice(0, SHEET_ROWS - lines);
        write(file, fitting.map((row, index) => rowXml(row, lines + index + 1)).join(''));
        sheet.lines += fitting.length;
      }
    }
  }

  return {
    add(tabs) {
      for (const [tab, grid] of Object.entries(tabs)) addRows(tab, grid);
      return joined(ready.splice(0));
    },
    async end() {
      for (const sheet of open.values()) close(sheet);
      for (const [path, xml] of Object.entries(workbookParts(names))) write(addFile(path), XML + xml, true);
      zip.end();
      await zipped;
      return joined(ready.splice(0));
    },
  };
}

export async function writeXlsx(tabs: Record<string, Grid>): Promise<Uint8Array> {
  const writer = xlsxWriter();
  return joined([writer.add(tabs), await writer.end()]);
}
