import geographiclib from 'geographiclib-geodesic';
import type { Position } from './geometry.ts';
import { geometryProblem } from './validity.ts';

/** Where a GPS puts the user, and within how many metres. */
export interface Fix {
  position: Position;
  accuracy_m: number;
}

export const DEFAULT_ACCURACY_M = 10;
/** A GPS wanders while its holder stands still, and points closer than this would knot the boundary. */
const STEP_M = 5;

export const metresBetween = ([lng1, lat1]: Position, [lng2, lat2]: Position): number =>
  geographiclib.Geodesic.WGS84.Inverse(lat1, lng1, lat2, lng2).s12 ?? 0;

export const isAccurate = (fix: Fix, limit_m: number): boolean => fix.accuracy_m <= limit_m;

/** Whether a fix becomes the next corner of a walked boundary. */
export function extendsWalk(corners: readonly Position[], fix: Fix, limit_m: number): boolean {
  const ends = corners.length > 0 ? ([corners[0], corners.at(-1)] as Position[]) : [];
  return isAccurate(fix, limit_m) && ends.every((end) => metresBetween(end, fix.position) >= STEP_M);
}

/** A walk that has not been this far from its start has not set out yet. */
const SET_OUT_M = 20;
/** How far past its start, or beside it, a walk can stray and still be closed there. */
const OVERSHOOT_M = 30;

export const isNearStart = ([start]: readonly Position[], position: Position): boolean =>
  Boolean(start && metresBetween(start, position) <= OVERSHOOT_M);

const problemOf = (corners: readonly Position[]): string | undefined =>
  geometryProblem({ type: 'Polygon', coordinates: [[...corners, corners[0] as Position]] })?.code;

/**
 * The finished boundary, if this fix ends the walk: it is back at the start, or has gone past it and would cross
 * the first stretch. What was walked past the start is left out. Being near is not enough, as a strip of land
 * brings its far side near the start too.
 */
export function closedWalk(corners: readonly Position[], fix: Fix, limit_m: number): Position[] | undefined {
  const [start] = corners;
  if (!start || !isAccurate(fix, limit_m)) return undefined;
  const away = metresBetween(start, fix.position);
  if (away > OVERSHOOT_M) return undefined;
  const distances = corners.map((corner) => metresBetween(start, corner));
  const lastFar = distances.findLastIndex((metres) => metres > SET_OUT_M);
  if (lastFar < 0) return undefined;

  // The way back came nearest to the start at this corner.
  const nearest = distances.indexOf(Math.min(...distances.slice(lastFar)), lastFar);
  const isBack = away < STEP_M;
  const isPast =
    away > (distances[nearest] as number) && problemOf([...corners, fix.position]) === 'boundary_crosses';
  if (!isBack && !isPast) return undefined;
  // Where the fixes fell on both sides of the start, the nearest can itself be past it.
  return [nearest + 1, nearest]
    .map((length) => corners.slice(0, length))
    .find((ring) => ring.length > lastFar && !problemOf(ring));
}
