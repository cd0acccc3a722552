import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { checkSize } from '@trace/formats/files/limits';
import type { Choices } from '@trace/formats/imports/importer';
import { readProducers } from '@trace/formats/imports/read-producers';
import { explainInFile } from '@trace/formats/imports/run';
import { tryAlone } from '@trace/formats/imports/stand-in';
import { readPaymentResults } from '@trace/formats/payments/payment-run';
import { readPlots, type PlotOptions } from '@trace/formats/plots/read-plots';
import type { CheckedRow } from '@trace/formats/sheets/row-reader';
import type { Opening, Unread } from '@trace/formats/sheets/sheet';

type Reader = (
  bytes: Uint8Array,
  name: string,
  options: Choices & PlotOptions & Opening,
) => Promise<CheckedRow[]>;

/** A row's values as its command would get them, without the ids that only an organization could give. */
const asTried =
  (kind: 'purchases' | 'checklist'): Reader =>
  async (...file) =>
    (await tryAlone(kind, ...file)).map(({ line, place, problems, notes, changes, producer_code }) => {
      const values = Object.entries(changes[0]?.data ?? {}).filter(
        ([key]) => !/(^|_)id$|^paid_earlier$|^of_archived$|^custom$/.test(key),
      );
      return {
        line,
        place,
        ...(producer_code && { producer_code }),
        ...Object.fromEntries(values),
        problems,
        notes,
      };
    });

const READERS = {
  plots: readPlots,
  producers: readProducers,
  purchases: asTried('purchases'),
  checklist: asTried('checklist'),
  payments: (bytes, name, options) => readPaymentResults(bytes, name, options.currency, options),
} satisfies Record<string, Reader>;
/** Without line numbers, a file gives the same answer however it is laid out. */
const UNPRINTED = new Set(['line', 'place', 'hasOwnRef', 'localUnit']);

/** What an import would make of a file. */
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
  console.log(
    `${remarks.join('')}${rows.length} ${kind === 'checklist' ? 'requirements' : kind}, ${refused} with problems.`,
  );
}
