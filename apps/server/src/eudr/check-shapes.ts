import { findShapeFlaws, type CheckedPlot, type ShapeFlaw } from '@trace/domain/eudr/quality';
import { centreOf } from '@trace/domain/farms/plots/geometry';
import { geoContains } from 'd3-geo';
import { outlinesOf } from '../farms/countries.ts';

/**
 * The size of a grid cell, about 5 km. Country outlines are no finer, so a plot counts as inside its country
 * if a neighbouring cell is.
 */
const CELL_DEGREES = 0.05;
const STEPS = [0, -1, 1];

/** With its geometry as JSON, which crosses to a thread far faster than the lists that it holds. */
export type SentPlot = Omit<CheckedPlot, 'geometry'> & { geometry: string; country: string };

export function checkShapes(sent: SentPlot[]): ShapeFlaw[] {
  const plots = sent.map((plot) => ({
    ...plot,
    geometry: JSON.parse(plot.geometry) as CheckedPlot['geometry'],
  }));
  const cells = new Map<string, boolean>();
  function isOutsideCountry(plot: (typeof plots)[number]): boolean {
    const [x = 0, y = 0] = centreOf(plot).map((degrees) => Math.round(degrees / CELL_DEGREES));
    const key = `${plot.country} ${x} ${y}`;
    if (!cells.has(key)) {
      const outlines = outlinesOf(plot.country);
      const isNear = outlines.some((outline) =>
        STEPS.some((dx) =>
          STEPS.some((dy) => geoContains(outline, [(x + dx) * CELL_DEGREES, (y + dy) * CELL_DEGREES])),
        ),
      );
      cells.set(key, outlines.length > 0 && !isNear);
    }
    return cells.get(key) as boolean;
  }
  const outside = plots
    .filter(isOutsideCountry)
    .map(({ id }): ShapeFlaw => ({ kind: 'outside_country', plot_id: id }));
  return [...outside, ...findShapeFlaws(plots)];
}
