// Two thirds of a pull are ids and a fifth is boundaries, and a general compressor does badly on both.
import type { PackedTable } from './engine/packing.ts';
import type { Pull } from './engine/protocol.ts';
import { allColumns } from './engine/record-type.ts';
import type { PlotGeometry, Position } from './farms/plots/geometry.ts';
import { recordNamed } from './modules.ts';

const ID_DIGITS = 32;
/** About a centimetre. A boundary that is any finer travels as it is. */
const STEPS_PER_DEGREE = 1e7;

const toSteps = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE);

/** A polygon as its rings, each the steps from corner to corner. */
function compactShape(shape: PlotGeometry | null): unknown {
  if (shape?.type !== 'Polygon') return shape;
  const isExact = (degrees: number): boolean => toSteps(degrees) / STEPS_PER_DEGREE === degrees;
  if (!shape.coordinates.every((ring) => ring.every((corner) => corner.every(isExact)))) return shape;
  return shape.coordinates.map((ring) =>
    ring
      .slice(0, -1)
      .flat()
      .map((degrees, index, all) => toSteps(degrees) - toSteps(all[index - 2] ?? 0)),
  );
}

function expandShape(shape: unknown): unknown {
  if (!Array.isArray(shape)) return shape;
  const coordinates = (shape as number[][]).map((steps) => {
    const ring: Position[] = [];
    for (let index = 0, lng = 0, lat = 0; index < steps.length; index += 2) {
      lng += steps[index] as number;
      lat += steps[index + 1] as number;
      ring.push([lng / STEPS_PER_DEGREE, lat / STEPS_PER_DEGREE]);
    }
    return [...ring, ring[0]];
  });
  return { type: 'Polygon', coordinates };
}

function recode(
  table: PackedTable,
  recodeId: (id: unknown) => unknown,
  recodeShape: (shape: never) => unknown,
): PackedTable {
  const columns = Object.entries(table.columns).map(([name, values]) => {
    if (table.numbered?.includes(name)) return [name, values.map(recodeId)];
    return [name, name === 'geometry' ? (values as never[]).map(recodeShape) : values];
  });
  return { ...table, columns: Object.fromEntries(columns) };
}

function idColumnsOf({ name, columns }: PackedTable): string[] {
  const record = recordNamed(name);
  const declared = record ? allColumns(record) : {};
  return Object.keys(columns).filter((column) => declared[column]?.kind === 'id');
}

/** Each id of the page is spelt once, in `ids`. A column has 0 for the next of these, or the number of an earlier one. */
export function compact(page: Pull): Pull {
  const numbers = new Map<unknown, number>();
  function numberOf(id: unknown): number | null {
    if (id === null) return null;
    const known = numbers.get(id);
    if (!known) numbers.set(id, numbers.size + 1);
    return known ?? 0;
  }
  const tables = page.tables.map((table) =>
    recode({ ...table, numbered: idColumnsOf(table) }, numberOf, compactShape),
  );
  if (tables.length === 0) return page;
  return { ...page, tables, ids: [...numbers.keys()].join('').replaceAll('-', '') };
}

export function expand({ ids: digits, ...page }: Pull): Pull {
  if (digits === undefined) return page;
  const ids: string[] = [];
  function idOf(number: unknown): unknown {
    if (number !== 0) return number && ids[(number as number) - 1];
    const hex = digits?.slice(ids.length * ID_DIGITS, (ids.length + 1) * ID_DIGITS) as string;
    ids.push(
      `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`,
    );
    return ids.at(-1);
  }
  return { ...page, tables: page.tables.map((table) => recode(table, idOf, expandShape)) };
}
