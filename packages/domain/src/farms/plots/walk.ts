import geographiclib from 'geographiclib-geodesic';
import type { Position } from './geometry.ts';

/** Where a GPS puts the user, and within how many metres. */
export interface Fix {
  position: Position;
  accuracy_m: number;
}

export const DEFAULT_ACCURACY_M = 10;
/** A GPS wanders while its holder stands still, and points closer than this would knot the boundary. */
const STEP_M = 5;

const metresBetween = ([lng1, lat1]: Position, [lng2, lat2]: Position): number =>
  geographiclib.Geodesic.WGS84.Inverse(lat1, lng1, lat2, lng2).s12 ?? 0;

export const isAccurate = (fix: Fix, limit_m: number): boolean => fix.accuracy_m <= limit_m;

/** Whether a fix becomes the next corner of a walked boundary. Back at the start, the boundary closes by itself. */
export function extendsWalk(corners: readonly Position[], fix: Fix, limit_m: number): boolean {
  const ends = corners.length > 0 ? ([corners[0], corners.at(-1)] as Position[]) : [];
  return isAccurate(fix, limit_m) && ends.every((end) => metresBetween(end, fix.position) >= STEP_M);
}
