import RBush, { type BBox } from 'rbush';
import { centreOf, partsOf, type Bounds, type PlotGeometry, type Position } from '../farms/plots/geometry.ts';
import { overlapHa } from '../farms/plots/overlap.ts';
import { meet, metresPerDegree } from './footprint.ts';

export interface CheckedPlot extends Bounds {
  id: string;
  geometry: PlotGeometry;
  area_ha: number;
}

export interface ShapeFlaw {
  kind: 'overlap' | 'duplicate' | 'spike' | 'outside_country';
  plot_id: string;
  other_plot_id?: string;
  ha?: number;
}

/** Neighbours who each walked their common border differ by about this much. */
const LEAST_OVERLAP_HA = 0.01;
const DUPLICATE_SHARE = 0.9;
/** About 5 m. */
const SAME_POINT_DEGREES = 0.000_045;
const SPIKE = { degrees: 10, metres: 15 };

/** A stray GPS fix: the boundary runs far out and comes straight back. */
function hasSpike(plot: CheckedPlot): boolean {
  const [x, y] = metresPerDegree(centreOf(plot)[1]);
  return partsOf(plot.geometry)
    .flat()
    .some((ring) =>
      ring.slice(1).some((tip, index) => {
        const leg = ([lng, lat]: Position): Position => [(lng - tip[0]) * x, (lat - tip[1]) * y];
        const [out, back] = [leg(ring[index] as Position), leg((ring[index + 2] ?? ring[1]) as Position)];
        const [outM, backM] = [Math.hypot(...out), Math.hypot(...back)];
        const cosine = (out[0] * back[0] + out[1] * back[1]) / (outM * backM);
        return Math.min(outM, backM) > SPIKE.metres && cosine > Math.cos((SPIKE.degrees * Math.PI) / 180);
      }),
    );
}

function clashOf(one: CheckedPlot, other: CheckedPlot): Pick<ShapeFlaw, 'kind' | 'ha'> | undefined {
  if (one.geometry.type === 'Point' && other.geometry.type === 'Point')
    return Math.hypot(one.west - other.west, one.south - other.south) < SAME_POINT_DEGREES
      ? { kind: 'duplicate' }
      : undefined;
  const ha = meet(one, other) ? overlapHa(one.geometry, other.geometry) : 0;
  if (ha >= DUPLICATE_SHARE * Math.max(one.area_ha, other.area_ha)) return { kind: 'duplicate', ha };
  return ha >= LEAST_OVERLAP_HA ? { kind: 'overlap', ha } : undefined;
}

/** Each pair is named once, and a plot that was entered many times once for each copy. */
export function findShapeFlaws(plots: readonly CheckedPlot[]): ShapeFlaw[] {
  const flaws = plots.filter(hasSpike).map(({ id }): ShapeFlaw => ({ kind: 'spike', plot_id: id }));
  const seen = new RBush<BBox & { plot: CheckedPlot }>();
  for (const plot of [...plots].sort((a, b) => a.west - b.west)) {
    const box = {
      minX: plot.west - SAME_POINT_DEGREES,
      minY: plot.south - SAME_POINT_DEGREES,
      maxX: plot.east,
      maxY: plot.north,
    };
    const isCopy = seen.search(box).some(({ plot: other }) => {
      const clash = clashOf(plot, other);
      if (clash) flaws.push({ ...clash, plot_id: plot.id, other_plot_id: other.id });
      return clash?.kind === 'duplicate';
    });
    if (!isCopy) seen.insert({ ...box, plot });
  }
  return flaws;
}
