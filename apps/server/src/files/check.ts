import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { checkSize } from '@trace/formats/files/limits';
import { readProducers } from '@trace/formats/imports/read-producers';
import { explainInFile } from '@trace/formats/imports/run';
import { readPlots, type PlotOptions } from '@trace/formats/plots/read-plots';
import type { CheckedRow } from '@trace/formats/sheets/row-reader';
import type { Unread } from '@trace/formats/sheets/sheet';

const READERS = { plots: readPlots, producers: readProducers };
/** Without line numbers, a file gives the same answer however it is laid out. */
const UNPRINTED = new Set(['line', 'place', 'hasOwnRef']);

/** `check plots` and `check producers`: what an import would make of a file. */
export async function checkFile(
  kind: keyof typeof READERS,
  path: string,
  { json, ...options }: PlotOptions & { json?: true; sheet?: string; unitHa?: number },
): Promise<void> {
  checkSize((await stat(path)).size);
  const unread: string[] = [];
  const onUnread = ({ sheets, columns }: Unread): void =>
    void unread.push(
      ...sheets.map((name) => `the sheet ${name}`),
      ...columns.map((name) => `the column ${name}`),
    );
  const read: CheckedRow[] = await READERS[kind](await readFile(path), basename(path), {
    ...options,
    unit_ha: options.unitHa,
    onUnread,
  });
  const rows = read.map((row) => ({ ...row, problems: row.problems.map(explainInFile) }));
  if (json) {
    console.log(
      JSON.stringify({ [kind]: rows, ...(unread.length > 0 && { unread }) }, (key, value: unknown) =>
        UNPRINTED.has(key) ? undefined : (value ?? null),
      ),
    );
    return;
  }
  const remarks = rows.flatMap(({ line, place, problems, notes }) =>
    [...problems, ...notes].map((text) => `Row ${place ?? line}: ${text}\n`),
  );
  if (unread.length > 0) remarks.push(`Not read: ${unread.join(', ')}.\n`);
  const refused = rows.filter(({ problems }) => problems.length > 0).length;
  console.log(`${remarks.join('')}${rows.length} ${kind}, ${refused} with problems.`);
}
