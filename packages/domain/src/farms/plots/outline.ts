import type { Position, Ring } from './geometry.ts';

/** Comparing each side with each other one is quick only while there are few. */
const MOST_CORNERS = 200;
/** In square degrees: far above what rounding can add to a turn, and far below the turns of any real boundary. */
const LEAST_TURN = 1e-16;

const turn = (from: Position, to: Position, point: Position): number =>
  (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);

/** Whether the side that starts at corner `other` lies wholly to the left or right of the one at `side`. */
function liesBeside(ring: Ring, side: number, other: number): boolean {
  const [from, to] = [ring[side] as Position, ring[side + 1] as Position];
  const [near, far] = [turn(from, to, ring[other] as Position), turn(from, to, ring[other + 1] as Position)];
  return Math.min(near, far) > LEAST_TURN || Math.max(near, far) < -LEAST_TURN;
}

/**
 * True only of a closed ring that surely neither crosses nor touches itself. Most boundaries are such, and this
 * spares them the far slower check that finds where a fault lies. False says nothing.
 */
export function isPlainOutline(ring: Ring): boolean {
  const sides = ring.length - 1;
  if (sides > MOST_CORNERS) return false;
  for (let side = 0; side < sides; side++) {
    // The first side and the last are neighbours.
    for (let other = side + 2; other < (side === 0 ? sides - 1 : sides); other++)
      if (!liesBeside(ring, side, other) && !liesBeside(ring, other, side)) return false;
  }
  return true;
}
