import { extentOf, footprintOf } from '@trace/domain/eudr/footprint';
import { screeningBlocker } from '@trace/domain/eudr/reports';
import { boundsOf, centreOf } from '@trace/domain/farms/plots/geometry';
import { geoEquirectangular, geoPath } from 'd3-geo';
import { COUNTRIES } from '../farms/countries.ts';
import { INK } from './dossier-pages.ts';
import type { SourcePlot } from './provenance.ts';

const GROUND = { sea: '#E6EEF4', land: '#F7F5EF', border: '#A9B0B8' };
const MARGIN_DEGREES = 2;
const GRID = { columns: 5, rows: 5, cell: 38, padding: 4 };

interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

const inkOf = ({ screening }: SourcePlot): string => (screeningBlocker(screening) ? INK.bad : INK.good);

function drawOverview(
  pdf: PDFKit.PDFDocument,
  plots: SourcePlot[],
  { left, top, width, height }: Frame,
): void {
  const centres = plots.map(({ geometry }) => centreOf(boundsOf(geometry)));
  const { west, south, east, north } = extentOf([centres]);
  const corners: [[number, number], [number, number]] = [
    [left, top],
    [left + width, top + height],
  ];
  const coordinates = [
    [Math.max(-180, west - MARGIN_DEGREES), south - MARGIN_DEGREES],
    [Math.min(180, east + MARGIN_DEGREES), north + MARGIN_DEGREES],
  ];
  const projection = geoEquirectangular()
    .fitExtent(corners, { type: 'MultiPoint', coordinates })
    .clipExtent(corners);
  pdf.rect(left, top, width, height).fill(GROUND.sea);
  const land = geoPath(projection).digits(1)({ type: 'FeatureCollection', features: COUNTRIES });
  if (land) pdf.path(land).lineWidth(0.5).fillAndStroke(GROUND.land, GROUND.border);
  const drawn = new Set<string>();
  plots.forEach((plot, index) => {
    const [x = 0, y = 0] = projection(centres[index] as [number, number])?.map(Math.round) ?? [];
    const dot = `${x} ${y} ${inkOf(plot)}`;
    if (!drawn.has(dot)) pdf.circle(x, y, 2).fill(inkOf(plot));
    drawn.add(dot);
  });
}

function drawBoundary(pdf: PDFKit.PDFDocument, plot: SourcePlot, left: number, top: number): void {
  const ground = footprintOf(plot.geometry, plot.area_ha);
  const { west, south, east, north } = extentOf(ground);
  const scale = (GRID.cell - 2 * GRID.padding) / Math.max(east - west, north - south);
  const [x, y] = [left + GRID.cell / 2, top + GRID.cell / 2];
  for (const ring of ground)
    pdf.polygon(
      ...ring.map(([lng, lat]) => [
        x + (lng - (west + east) / 2) * scale,
        y - (lat - (south + north) / 2) * scale,
      ]),
    );
  pdf.lineWidth(0.8).fillOpacity(0.15).fillAndStroke(inkOf(plot), inkOf(plot), 'even-odd').fillOpacity(1);
}

/** Plots that are not clear are drawn on top of the overview, and first among the boundaries. */
export function drawMap(pdf: PDFKit.PDFDocument, plots: SourcePlot[], frame: Frame): void {
  const clearFirst = plots.toSorted((a, b) => Number(inkOf(a) === INK.bad) - Number(inkOf(b) === INK.bad));
  const gridLeft = frame.left + frame.width - GRID.columns * GRID.cell;
  drawOverview(pdf, clearFirst, { ...frame, width: gridLeft - frame.left - 12 });
  clearFirst
    .slice(-GRID.columns * GRID.rows)
    .reverse()
    .forEach((plot, index) =>
      drawBoundary(
        pdf,
        plot,
        gridLeft + (index % GRID.columns) * GRID.cell,
        frame.top + Math.floor(index / GRID.columns) * GRID.cell,
      ),
    );
}
