import OverlayOp from 'jsts/org/locationtech/jts/operation/overlay/OverlayOp.js';
import { areaHa } from './area.ts';
import { partsBeside, type PlotGeometry } from './geometry.ts';
import { partsIn, shapeOf } from './topology.ts';

/** The hectares that two valid plots have in common. */
export function overlapHa(one: PlotGeometry, other: PlotGeometry): number {
  if (one.type === 'Point' || other.type === 'Point') return 0;
  const shared = OverlayOp.intersection(shapeOf(partsBeside(one)), shapeOf(partsBeside(other, one)));
  return areaHa({ type: 'MultiPolygon', coordinates: partsIn(shared) });
}
