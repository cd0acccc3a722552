import BufferOp from 'jsts/org/locationtech/jts/operation/buffer/BufferOp.js';
import OverlayOp from 'jsts/org/locationtech/jts/operation/overlay/OverlayOp.js';
import {
  besideLongitude,
  partsBeside,
  partsOf,
  type PlotGeometry,
  type Position,
  type Ring,
} from '../farms/plots/geometry.ts';
import { partsIn, shapeOf } from '../farms/plots/topology.ts';
import { geometryProblem } from '../farms/plots/validity.ts';
import { sum } from '../values/quantity.ts';
import { extentOf, footprintOf, hectaresOf, signedArea } from './footprint.ts';

const GRID = 1e6;
/** A hole narrower than this, about 30 cm, has no room for a cut at 6 decimals. */
const NARROWEST_HOLE = 3 / GRID;
const MOST_REPAIRS = 12;

const onGrid = (degrees: number): number => Math.round(degrees * GRID) / GRID;

function roundRing(ring: Ring): Ring {
  const rounded: Ring = [];
  for (const position of ring) {
    const [lng, lat, last] = [onGrid(position[0]), onGrid(position[1]), rounded[rounded.length - 1]];
    if (last?.[0] !== lng || last[1] !== lat) rounded.push([lng, lat]);
  }
  return rounded;
}

/** A ring that goes once round its middle, always the same way, cannot cross itself. Most plots do, and it is quick to see. */
function circlesItsMiddle(ring: Ring): boolean {
  const corners = ring.slice(1);
  const [x, y] = [sum(corners, (at) => at[0]) / corners.length, sum(corners, (at) => at[1]) / corners.length];
  const way = Math.sign(signedArea(ring));
  let turns = 0;
  for (const [index, to] of corners.entries()) {
    const from = ring[index] as Position;
    if (way * ((from[0] - x) * (to[1] - y) - (to[0] - x) * (from[1] - y)) < 100 / GRID ** 2) return false;
    if (from[1] < y && to[1] >= y) turns += 1;
  }
  return turns === 1;
}

const isAccepted = (ring: Ring): boolean =>
  circlesItsMiddle(ring) || !geometryProblem({ type: 'Polygon', coordinates: [ring] });

function cutAt(part: Ring[], lng: number): Ring[][] {
  const { west, south, east, north } = extentOf(part);
  return [west - 1, east + 1].flatMap((far) => {
    const side: Ring = [
      [far, south - 1],
      [lng, south - 1],
      [lng, north + 1],
      [far, north + 1],
      [far, south - 1],
    ];
    return partsIn(OverlayOp.intersection(shapeOf([part]), shapeOf([[side]])));
  });
}

function acceptedRings(part: Ring[], repairs = 0): Ring[] {
  const [outer = [], ...holes] = part;
  const { west, east } = extentOf([outer]);
  const hole = holes.map((ring) => extentOf([ring])).find((each) => each.east - each.west > NARROWEST_HOLE);
  const cut =
    [-180, 180].find((edge) => west < edge && edge < east) ?? (hole && onGrid((hole.west + hole.east) / 2));
  if (cut !== undefined) return cutAt(part, cut).flatMap((piece) => acceptedRings(piece, repairs));

  const turns = besideLongitude((west + east) / 2, 0) - (west + east) / 2;
  const ring = roundRing(turns ? outer.map(([lng, lat]) => [lng + turns, lat]) : outer);
  if (isAccepted(ring)) return [ring];
  if (ring.length < 4 || repairs === MOST_REPAIRS) return [];
  // Rounding has made the ring touch or cross itself. Mending that keeps the ground of a loop only if it runs
  // the usual way, so where ground goes missing the plot is halved and each half rounded by itself.
  const mended = partsIn(BufferOp.bufferOp(shapeOf([[ring]]), 0));
  const keptHa = sum(mended, ([edge = []]) => Math.abs(hectaresOf([edge])));
  const pieces =
    keptHa > 0.99 * Math.abs(hectaresOf([outer])) ? mended : cutAt([outer], onGrid((west + east) / 2));
  return pieces.flatMap((piece) => acceptedRings(piece, repairs + 1));
}

/**
 * A plot as the EU takes it: at 6 decimals, and valid after that rounding. One with holes comes as several
 * shapes, since the parts of one may not share an edge. None come if rounding would lose its ground.
 */
export function euShapesOf(geometry: PlotGeometry): PlotGeometry[] {
  if (geometry.type === 'Point')
    return [{ type: 'Point', coordinates: geometry.coordinates.map(onGrid) as Position }];
  const parts = partsOf(geometry);
  const [first = []] = parts[0] ?? [];
  const reference = first[0]?.[0] ?? 0;
  const isInOnePiece = parts.every((part) => part[0]?.every(([lng]) => Math.abs(lng - reference) < 180));
  if (isInOnePiece && parts.every((part) => part.length === 1)) {
    const rings = parts.map(([outer = []]) => roundRing(outer));
    if (rings.length === 1 && isAccepted(rings[0] as Ring)) return [{ type: 'Polygon', coordinates: rings }];
    const whole: PlotGeometry = { type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) };
    if (rings.length > 1 && !geometryProblem(whole)) return [whole];
  }
  const rings = partsBeside(geometry).flatMap((part) => acceptedRings(part));
  const keptHa = sum(rings, (ring) => Math.abs(hectaresOf([ring])));
  if (keptHa < 0.95 * hectaresOf(footprintOf(geometry, 0))) return [];
  return rings.map((ring) => ({ type: 'Polygon', coordinates: [ring] }));
}
