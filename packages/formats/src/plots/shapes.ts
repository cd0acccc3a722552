import { looseGeometry, tidyGeometry, type LooseGeometry } from '@trace/domain/farms/plots/tidy';
import { geometryProblem } from '@trace/domain/farms/plots/validity';
import type { Position } from '@trace/domain/farms/plots/geometry';
import { isNearStart } from '@trace/domain/farms/plots/walk';
import { msg } from '@trace/domain/values/text';
import { wktToGeoJSON } from 'betterknown';

export const WKT_START =
  /^(SRID=\d+;\s*)?((MULTI)?(POINT|POLYGON|LINESTRING)|GEOMETRYCOLLECTION)\s*(Z|M|ZM)?\s*\(/i;
const ODK_POINT = /^-?\d+(\.\d+)?([\s,]+-?\d+(\.\d+)?(e-?\d+)?){1,3}$/i;

export const LINE_NOTE = msg('A line was taken as the boundary.');

interface AnyShape {
  type?: string;
  coordinates?: unknown;
  geometries?: AnyShape[];
  /** A line that was recorded in order to go round a plot. */
  isWalk?: boolean;
}

/** ODK and Kobo write "latitude longitude altitude accuracy", with a semicolon after each point. */
function odkShape(text: string): AnyShape | undefined {
  const points = text
    .split(';')
    .map((point) => point.trim())
    .filter(Boolean);
  // A comma between digits is a decimal mark unless the numbers have points.
  if (!points.every((point) => ODK_POINT.test(point) && (point.includes('.') || !point.includes(','))))
    return undefined;
  const ring = points.map((point) =>
    point
      .split(/[\s,]+/)
      .slice(0, 2)
      .map(Number)
      .reverse(),
  );
  return ring.length === 1
    ? { type: 'Point', coordinates: ring[0] }
    : { type: 'Polygon', coordinates: [ring] };
}

function parseShape(text: string): AnyShape | undefined {
  try {
    if (text.startsWith('{')) return JSON.parse(text) as AnyShape;
    if (!WKT_START.test(text)) return odkShape(text);
    return (
      wktToGeoJSON(
        text
          .replace(/^SRID=\d+;\s*/i, '')
          .replace(/\s+/g, ' ')
          .toUpperCase(),
      ) ?? undefined
    );
  } catch {
    return undefined;
  }
}

const depthOf = (value: unknown): number => (Array.isArray(value) ? 1 + depthOf(value[0]) : 0);
const isClosed = (line: number[][]): boolean =>
  String(line[0]?.slice(0, 2)) === String(line.at(-1)?.slice(0, 2));

function asPlot(shape: AnyShape | undefined, notes: string[]): AnyShape | undefined {
  const { type, coordinates, geometries, isWalk } = shape ?? {};
  const depth = depthOf(coordinates);
  if (Array.isArray(geometries)) {
    const members = geometries.map((member) => (member?.geometries ? undefined : asPlot(member, notes)));
    const areas = members.filter((member) => member?.type?.endsWith('Polygon'));
    if (members.length === 1) return members[0];
    if (areas.length < members.length) notes.push(msg('Points and lines beside the boundary were left out.'));
    const parts = areas.flatMap((area) =>
      area?.type === 'Polygon' ? [area.coordinates] : area?.coordinates,
    );
    return parts.length === 1
      ? { type: 'Polygon', coordinates: parts[0] }
      : { type: 'MultiPolygon', coordinates: parts };
  }
  if (type?.endsWith('Polygon') && (depth === 3 || depth === 4)) {
    const nested = depth === 3 ? 'Polygon' : 'MultiPolygon';
    if (nested !== type) notes.push(msg('The kind of shape was corrected to fit its coordinates.'));
    return { type: nested, coordinates };
  }
  if (type?.endsWith('LineString') && (depth === 2 || depth === 3)) {
    const lines = (depth === 2 ? [coordinates] : coordinates) as number[][][];
    const areClosed = lines.every((line) => Array.isArray(line) && isClosed(line));
    if (!areClosed && !isWalk) return undefined;
    notes.push(LINE_NOTE);
    return areClosed && lines.length > 1
      ? { type: 'MultiPolygon', coordinates: lines.map((line) => [line]) }
      : { type: 'Polygon', coordinates: [lines.flat()] };
  }
  if (type === 'MultiPoint' && Array.isArray(coordinates) && coordinates.length === 1)
    return { type: 'Point', coordinates: coordinates[0] };
  return shape;
}

/** A GeoJSON geometry, or its text as WKT, GeoJSON or an ODK shape, as a point or polygons. */
export function looseShape(given: unknown, notes: string[]): LooseGeometry | undefined {
  const shape = typeof given === 'string' ? parseShape(given) : (given as AnyShape | undefined);
  return typeof shape?.type === 'string' ? looseGeometry.safeParse(asPlot(shape, notes)).data : undefined;
}

/** No walk goes on for more fixes than this while it stays near its start. */
const LAST_FIXES = 50;

/** A track that was walked past its start crosses itself. It is closed there. */
export function withoutOvershoot(track: LooseGeometry, notes: string[]): LooseGeometry {
  const { geometry } = tidyGeometry(track);
  if (geometry.type !== 'Polygon' || geometryProblem(geometry)?.code !== 'boundary_crosses') return track;
  const fixes = geometry.coordinates[0]?.slice(0, -1) ?? [];
  for (let count = fixes.length - 1; count > Math.max(2, fixes.length - LAST_FIXES); count--) {
    // What is cut off must all lie near the start, or a figure of eight would lose a loop.
    if (!isNearStart(fixes, fixes[count] as Position)) break;
    const closed = {
      type: 'Polygon' as const,
      coordinates: [[...fixes.slice(0, count), fixes[0] as Position]],
    };
    if (geometryProblem(closed)) continue;
    notes.push(msg('The track went past its start, and was closed there.'));
    return closed;
  }
  return track;
}
