import { z } from 'zod';
import { msg } from '../../values/text.ts';
import type { PlotGeometry, Position, Ring } from './geometry.ts';

const position = z.array(z.number()).min(2).max(4);
const rings = z.array(z.array(position));

/** GeoJSON as it comes: rings may be open or stutter, and positions may carry an altitude. */
export const looseGeometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
]);
export type LooseGeometry = z.output<typeof looseGeometry>;

const NOTES = {
  altitude: msg('Altitude was dropped.'),
  repeated: msg('A repeated point was dropped.'),
  unclosed: msg('The boundary was closed.'),
};

const isSame = (a: Position | undefined, b: Position | undefined): boolean =>
  a?.[0] === b?.[0] && a?.[1] === b?.[1];

/** Puts right what can have only one meaning, and says what it did. */
export function tidyGeometry(loose: LooseGeometry): { geometry: PlotGeometry; notes: string[] } {
  const notes = new Set<string>();

  function flat(point: number[]): Position {
    if (point.length > 2) notes.add(NOTES.altitude);
    return point.slice(0, 2) as Position;
  }

  function tidyRing(points: number[][]): Ring {
    const ring = points
      .map(flat)
      .filter((point, index, all) => index === 0 || !isSame(point, all[index - 1]));
    if (ring.length < points.length) notes.add(NOTES.repeated);
    if (ring[0] && !isSame(ring[0], ring.at(-1))) {
      notes.add(NOTES.unclosed);
      ring.push(ring[0]);
    }
    return ring;
  }

  function tidy(): PlotGeometry {
    if (loose.type === 'Point') return { type: 'Point', coordinates: flat(loose.coordinates) };
    if (loose.type === 'Polygon') return { type: 'Polygon', coordinates: loose.coordinates.map(tidyRing) };
    return { type: 'MultiPolygon', coordinates: loose.coordinates.map((part) => part.map(tidyRing)) };
  }

  return { geometry: tidy(), notes: [...notes] };
}
