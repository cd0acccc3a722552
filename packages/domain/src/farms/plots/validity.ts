import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import TopologyValidationError from 'jsts/org/locationtech/jts/operation/valid/TopologyValidationError.js';
import type { Problem } from '../../engine/refusals.ts';
import {
  besideLongitude,
  partsBeside,
  positionsOf,
  type PlotGeometry,
  type Position,
  type Ring,
} from './geometry.ts';
import { isPlainOutline } from './outline.ts';
import { shapeOf } from './topology.ts';

/** A day's walk with a fix every few seconds stays well below this. */
const MAX_POINTS = 20_000;
/** The EU takes one point in place of a boundary only for small plots. */
export const POINT_CUTOFF_HA = 4;
/** About a centimetre: no GPS tells points this close to a line from points on it. */
const LINE_TOLERANCE_DEGREES = 1e-7;

const CROSSINGS = [TopologyValidationError.SELF_INTERSECTION, TopologyValidationError.RING_SELF_INTERSECTION];

function hasThreeCorners(ring: Ring): boolean {
  const corners = new Set<string>();
  return ring.some((corner) => corners.add(String(corner)).size === 3);
}

/** Area cannot tell: a line has some on an ellipsoid, and a bow-tie has none on a plane. */
function isStraight(ring: Ring): boolean {
  const [x0, y0] = ring[0] as Position;
  const reachOf = (corner: Position): number => (corner[0] - x0) ** 2 + (corner[1] - y0) ** 2;
  const farthest = ring.reduce((far, next) => (reachOf(next) > reachOf(far) ? next : far));
  const [dx, dy] = [farthest[0] - x0, farthest[1] - y0];
  const tolerance = LINE_TOLERANCE_DEGREES * Math.hypot(dx, dy);
  return ring.every(([x, y]) => Math.abs((x - x0) * dy - (y - y0) * dx) < tolerance);
}

const problem = (code: Problem['code'], details = {}): Problem => ({
  code,
  details: { field: 'geometry', ...details },
});

/** What is wrong with a tidied geometry, if anything. */
export function geometryProblem(geometry: PlotGeometry): Problem | undefined {
  const positions = positionsOf(geometry);
  if (positions.length > MAX_POINTS) return problem('too_many_points', { maximum: MAX_POINTS });
  if (positions.some(([lng, lat]) => Math.abs(lng) > 180 || Math.abs(lat) > 90))
    return problem('coordinates_out_of_range');
  if (geometry.type === 'Point') return undefined;

  const parts = partsBeside(geometry);
  const rings = parts.flat();
  const isEmpty = parts.length === 0 || parts.some((part) => part.length === 0);
  if (isEmpty || !rings.every(hasThreeCorners)) return problem('too_few_points');
  if (rings.some(isStraight)) return problem('straight_line');
  if (rings.length === 1 && rings.every(isPlainOutline)) return undefined;

  const error = new IsValidOp(shapeOf(parts)).getValidationError();
  if (!error) return undefined;
  const { x, y } = error.getCoordinate();
  const place = { lng: Number(besideLongitude(x, 0).toFixed(6)), lat: Number(y.toFixed(6)) };
  return problem(CROSSINGS.includes(error.getErrorType()) ? 'boundary_crosses' : 'parts_misplaced', place);
}

/**
 * Like `declaredAreaProblem`, but a supplier's point may have exactly the cutoff area. The EU's format allows
 * that, and assumes it where no area is given.
 */
export const suppliedAreaProblem = (area_ha: number | null | undefined): Problem | undefined =>
  area_ha === POINT_CUTOFF_HA ? undefined : declaredAreaProblem(area_ha);

/** A point stands for a plot only with a declared area under the cutoff. */
export function declaredAreaProblem(area_ha: number | null | undefined): Problem | undefined {
  if (!area_ha) return problem('area_required', { field: 'area_ha' });
  if (area_ha >= POINT_CUTOFF_HA)
    return problem('point_too_large', { field: 'area_ha', maximum: POINT_CUTOFF_HA });
  return undefined;
}
