import { msg } from '@trace/domain/values/text';
import { checkRowCount } from '../files/limits.ts';
import { grouped } from '../files/stored.ts';
import { coordinateOf } from '../sheets/numbers.ts';
import { plain, type Cell, type Columns, type Sheet, type SheetRow } from '../sheets/sheet.ts';

const ORDER = /^(point|pt|corner|vertex|order|sommet|ordre|punto|vertice|orden)(id|n|no|number|numero)?$/;

/** A survey table gives a boundary as one row for each corner. Those become one row, with a column of its shape. */
export function joinCorners(sheet: Sheet, columns: Columns): Sheet {
  const { ref, lat, lng, producer_code = -1, area_ha = -1 } = columns;
  if (ref === undefined || lat === undefined || lng === undefined || columns.shape !== undefined)
    return sheet;
  const order = sheet.headers.findIndex((header) => ORDER.test(plain(header)));
  const plots = grouped(sheet.rows, ({ line, cells }) =>
    cells[ref] === '' ? String(line) : JSON.stringify([cells[producer_code], cells[ref]]),
  );
  if (plots.size === sheet.rows.length) return sheet;

  function boundaryOf(corners: readonly SheetRow[]): string | undefined {
    // Several points under one name are plots of their own if nothing numbers them and their areas differ.
    const areas = new Set(corners.map(({ cells }) => cells[area_ha] ?? '').filter((area) => area !== ''));
    if (corners.length < 3 || (order < 0 && areas.size > 1)) return undefined;
    const ring = [...corners]
      .sort((a, b) => Number(a.cells[order]) - Number(b.cells[order]) || 0)
      .map(({ cells }) => [lng, lat].map((column) => coordinateOf(String(cells[column as number] ?? ''))));
    return ring.flat().includes(undefined)
      ? undefined
      : JSON.stringify({ type: 'Polygon', coordinates: [[...ring, ring[0]]] });
  }
  const width = sheet.headers.length;
  const rows = [...plots.values()].flatMap((corners) => {
    const [first, shape] = [corners[0] as SheetRow, boundaryOf(corners)];
    if (!shape)
      return corners.map((row) => ({
        ...row,
        cells: [...padded(row.cells, width), '', ...row.cells.slice(width)],
      }));
    return {
      ...first,
      cells: [...padded(first.cells, width), shape],
      notes: [msg('The rows of its corners were joined into one boundary.')],
    };
  });
  return { ...sheet, headers: [...sheet.headers, 'Shape'], rows: rows.sort((a, b) => a.line - b.line) };
}

const padded = (cells: readonly Cell[], width: number): Cell[] =>
  Array.from({ length: width }, (_, column) => cells[column] ?? '');

/** The EU's format lets one feature hold several points. Each is a plot, numbered after the feature's id. */
export function splitPoints(sheet: Sheet, { ref = -1 }: Columns): Sheet {
  const rows = sheet.rows.flatMap((row): SheetRow | SheetRow[] => {
    const { type, coordinates } = (row.shape ?? {}) as { type?: string; coordinates?: unknown };
    if (type !== 'MultiPoint' || !Array.isArray(coordinates) || coordinates.length < 2) return row;
    checkRowCount(coordinates.length);
    return coordinates.map((position: unknown, index) => ({
      line: row.line,
      cells: row.cells.map((cell, column) => (column === ref && cell !== '' ? `${cell}-${index + 1}` : cell)),
      shape: { type: 'Point', coordinates: position },
      notes: [msg('This is one of several points of its feature.')],
    }));
  });
  checkRowCount(rows.length);
  if (rows.length === sheet.rows.length) return sheet;
  return { ...sheet, rows: rows.map((row, index) => ({ ...row, place: String(row.line), line: index + 1 })) };
}
