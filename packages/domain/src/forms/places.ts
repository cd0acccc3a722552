import geographiclib from 'geographiclib-geodesic';
import type { Position } from '../farms/plots/geometry.ts';
import { isNumeral } from './xpath/values.ts';

/** ODK writes a point as latitude, longitude, altitude and accuracy, and joins points with semicolons. */
export function positionsIn(text: string): Position[] | undefined {
  const points = text
    .split(';')
    .map((point) => point.trim().split(/\s+/))
    .filter(([first]) => first);
  const isPoint = (parts: string[]): boolean =>
    parts.length <= 4 &&
    parts.every(isNumeral) &&
    Math.abs(Number(parts[0])) <= 90 &&
    Math.abs(Number(parts[1])) <= 180;
  return points.every(isPoint) ? points.map(([lat, lng]) => [Number(lng), Number(lat)]) : undefined;
}

export const pointText = ([lng, lat]: Position, accuracy_m = 0): string =>
  `${Number(lat.toFixed(6))} ${Number(lng.toFixed(6))} 0 ${Math.round(accuracy_m)}`;

export function lengthM(positions: readonly Position[]): number {
  const line = geographiclib.Geodesic.WGS84.Polygon(true);
  for (const [lng, lat] of positions) line.AddPoint(lat, lng);
  return line.Compute(false, true).perimeter;
}
