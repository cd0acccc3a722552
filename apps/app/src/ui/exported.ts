import type { LocalDb } from '@trace/device/storage/tables';
import type { CustomField, CustomValues } from '@trace/domain/base/custom-fields/records';
import { toKg, type Unit } from '@trace/domain/values/quantity';
import type { Value } from '@trace/formats/grids/grid';
import { EXPORTS } from '@trace/formats/grids/kinds';
import { customCell, dayCell } from '@trace/formats/grids/values';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { writeExport } from '~/data/write-export';
import { t } from '~/i18n/t';
import { loadFormats } from '~/platform/load-formats';
import { exportAction, type ExportAction } from './export-dialog';

/** One row of an export, by header. Figures stay numbers and days dates, so that a spreadsheet can work with them. */
export type Cells = Record<string, Value>;

export type ExportedRecords = 'producers' | 'plots' | 'purchases';

/** All rows of a list, or what reads them. */
export type AllRows<Row> = readonly Row[] | (() => Promise<readonly Row[]>);

export function exportRows<Row>(
  title: string,
  rows: AllRows<Row>,
  cells: (row: Row) => Cells,
  since?: string,
): ExportAction {
  return exportAction({
    title,
    since,
    formats: ['xlsx', 'csv'],
    async write(format) {
      const lines = (typeof rows === 'function' ? await rows() : rows).map(cells);
      const headers = Object.keys(lines[0] ?? {});
      const grid = [headers, ...lines.map((line) => headers.map((header) => line[header]))];
      return (await loadFormats()).writeGrid(title, grid, format);
    },
  });
}

export function exportRecords(
  title: string,
  db: LocalDb,
  kind: ExportedRecords,
  read: () => Promise<readonly { id: string }[]>,
  since?: string,
): ExportAction {
  return exportAction({
    title,
    since,
    formats: EXPORTS[kind],
    write: async (format) => writeExport(db, { kind, format, ids: (await read()).map(({ id }) => id) }),
  });
}

/** A day, or the day of an instant on this device's clock, as the screens show it. */
export const dateCell = (iso: string | null | undefined): Value =>
  iso && dayCell(lightFormat(parseISO(iso), 'yyyy-MM-dd'));

export const momentCell = (instant: string): Value =>
  new Date(`${lightFormat(parseISO(instant), "yyyy-MM-dd'T'HH:mm")}Z`);

/** A share in percent. It is rounded down, since 100% would claim that all of the goods are certified. */
export const percentCell = (share: number): number => Math.floor(share * 1e6 + 1e-3) / 1e4;

export const inPercent = (header: string): string => `${header} (%)`;

export const quantityCells = (grams: number, unit: Unit | undefined): Cells => ({
  [t('Quantity')]: toKg(grams),
  [t('Unit')]: unit === 'l' ? 'l' : 'kg',
});

export const moneyCells = (amount: string, currency: string): Cells => ({
  [t('Amount')]: Number(amount),
  [t('Currency')]: currency,
});

export const periodCells = (start: string, end: string): Cells => ({
  [t('Start')]: dateCell(start),
  [t('End')]: dateCell(end),
});

/** A custom field that is named like one of the list's own columns gets its key beside the name. */
export function withCustom(own: Cells, fields: readonly CustomField[], values: CustomValues | null): Cells {
  const cells = { ...own };
  for (const field of fields)
    cells[Object.hasOwn(cells, field.label) ? `${field.label} (${field.key})` : field.label] = customCell(
      field,
      values,
    );
  return cells;
}
