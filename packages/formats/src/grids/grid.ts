import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { cellOf } from './values.ts';

/** A date's UTC fields are the day and time to show, since a spreadsheet has no time zones. */
export type Value = string | number | boolean | Date | null | undefined;
/** A header and its rows. */
export type Grid = Value[][];

/** Takes one page or more, each under the same headers, and gives the file's bytes as they become ready. */
export interface Writer<Page> {
  add(page: Page): Uint8Array;
  end(): Uint8Array | Promise<Uint8Array>;
}

const FORMULA = /^'*[=+\-@\t\r]/;

export function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  chunks.reduce((offset, chunk) => (bytes.set(chunk, offset), offset + chunk.length), 0);
  return bytes;
}

/** With the byte order mark that Excel needs, and an apostrophe before text that it would run as a formula. */
export function csvWriter(): Writer<Grid> {
  let isStarted = false;
  return {
    add(grid) {
      const rows = (isStarted ? grid.slice(1) : grid).map((row) => row.map(cellOf));
      const mark = isStarted ? '' : '\ufeff';
      isStarted = true;
      return strToU8(
        rows.length > 0 ? `${mark}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : mark,
      );
    },
    end: () => new Uint8Array(),
  };
}

export const writeCsv = (grid: Grid): Uint8Array => csvWriter().add(grid);
