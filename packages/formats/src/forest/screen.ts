import {
  between,
  extentOf,
  footprintOf,
  hectaresInside,
  hectaresOf,
  meet,
  signedArea,
  within,
  type Footprint,
} from '@trace/domain/eudr/footprint';
import type { Screening } from '@trace/domain/eudr/reports';
import {
  besideLongitude,
  boundsOf,
  type Bounds,
  type PlotGeometry,
} from '@trace/domain/farms/plots/geometry';
import { sum } from '@trace/domain/values/quantity';
import { DamagedBlock, type Raster } from './raster.ts';

export interface ProtectedAreas {
  name: string;
  areas: { name: string; ground: Footprint; extent: Bounds }[];
}

/** The rasters of one kind are tiles, which do not overlap. */
export interface ForestData {
  loss: Raster[];
  /** With any, loss counts only where they show forest. */
  forest: Raster[];
  protected: ProtectedAreas[];
}

function checkLossYear(name: string, year: number, thisYear: number): void {
  if (2000 + year > thisYear)
    throw new Error(`${name} is not a loss-year raster: it holds the value ${year}.`);
}

/** Reads a raster whole, and throws if any part is damaged or, as loss years, makes no sense. */
export async function checkRaster(raster: Raster, kind: 'loss' | 'forest'): Promise<void> {
  const [{ name, noData }, thisYear] = [raster, new Date().getFullYear()];
  for await (const block of raster.blocks()) {
    if (kind === 'loss') checkLossYear(name, highestOf(block.values, noData), thisYear);
  }
}

function highestOf(pixels: Uint8Array, noData = 0): number {
  let highest = 0;
  for (let index = 0; index < pixels.length; index++) {
    const value = pixels[index] as number;
    if (value > highest && value !== noData) highest = value;
  }
  return highest;
}

export type Finding = Omit<Screening, 'screened_on' | 'overruled' | 'by_owners_data'>;

export interface ScreenedShape {
  geometry: PlotGeometry;
  area_ha: number;
}

/** Loss years count from 2000, and the regulation's cut-off is the end of 2020. */
const CUT_OFF = 20;
/** A hundredth of a square metre: what arithmetic leaves of a boundary that runs along a pixel's edge. */
const NOISE_HA = 1e-6;
const rounded = (ha: number): number => (ha > NOISE_HA ? Math.max(0.0001, Number(ha.toFixed(4))) : 0);

/** The tiles under an extent, moved by whole turns where it runs past the antimeridian. */
function tilesUnder(rasters: Raster[], extent: Bounds): Raster[] {
  return rasters.flatMap((raster) => {
    const middle = (raster.west + raster.east) / 2;
    const turns = besideLongitude(middle, extent.west) - middle;
    const tile = turns ? { ...raster, west: raster.west + turns, east: raster.east + turns } : raster;
    return meet(tile, extent) ? [tile] : [];
  });
}

/** The exact pieces of the ground that lie on the pixels wanted, one for each run of them in a row. */
async function piecesOn(
  tiles: Raster[],
  ground: Footprint,
  isWanted: (value: number, tile: Raster) => boolean,
): Promise<Footprint[]> {
  const [pieces, extent] = [[] as Footprint[], extentOf(ground)];
  for (const tile of tiles) {
    const [stepX, stepY] = [(tile.east - tile.west) / tile.width, (tile.north - tile.south) / tile.height];
    const from = Math.max(0, Math.floor((extent.west - tile.west) / stepX));
    const to = Math.min(tile.width, Math.ceil((extent.east - tile.west) / stepX));
    const top = Math.max(0, Math.floor((tile.north - extent.north) / stepY));
    const bottom = Math.min(tile.height, Math.ceil((tile.north - extent.south) / stepY));
    for (let row = top; row < bottom && from < to; row++) {
      const pixels = await tile.readRow(row, from, to);
      let band: Footprint | undefined;
      for (let end = 0; end < pixels.length; end++) {
        const start = end;
        while (end < pixels.length && isWanted(pixels[end] as number, tile)) end++;
        if (end === start) continue;
        band ??= between(ground, 1, tile.north - (row + 1) * stepY, tile.north - row * stepY);
        const piece = between(band, 0, tile.west + (from + start) * stepX, tile.west + (from + end) * stepX);
        if (piece.length > 0) pieces.push(piece);
      }
    }
  }
  return pieces;
}

async function isCovered(tiles: Raster[], ground: Footprint): Promise<boolean> {
  const coveredShare = sum(tiles, (tile) => sum(within(ground, tile), signedArea)) / sum(ground, signedArea);
  if (!(coveredShare > 1 - 1e-7)) return false;
  const gappy = tiles.filter(({ noData }) => noData !== undefined);
  const gaps = await piecesOn(gappy, ground, (value, { noData }) => value === noData);
  return sum(gaps, hectaresOf) <= NOISE_HA;
}

/** The hectares lost, and whether the rasters have data for all of the ground. */
async function measureLoss(
  { loss, forest }: Pick<ForestData, 'loss' | 'forest'>,
  isMasked: boolean,
  ground: Footprint,
  thisYear: number,
): Promise<{ lostHa: number; isKnown: boolean }> {
  const lost = await piecesOn(loss, ground, (year, { noData, name }) => {
    if (year <= CUT_OFF || year === noData) return false;
    checkLossYear(name, year, thisYear);
    return true;
  });
  let lostHa = 0;
  for (const piece of lost) {
    const counted = isMasked
      ? await piecesOn(forest, piece, (value, { noData }) => value !== 0 && value !== noData)
      : [piece];
    lostHa += sum(counted, hectaresOf);
  }
  const isKnown = (await isCovered(loss, ground)) && (!isMasked || (await isCovered(forest, ground)));
  return { lostHa, isKnown };
}

async function screenPlot(data: ForestData, ground: Footprint, thisYear: number): Promise<Finding> {
  const extent = extentOf(ground);
  const [loss, forest] = [tilesUnder(data.loss, extent), tilesUnder(data.forest, extent)];
  const isMasked = data.forest.length > 0;
  const { lostHa, isKnown } = await measureLoss({ loss, forest }, isMasked, ground, thisYear).catch(
    (error: unknown) => {
      // Damage under one plot must not keep the others from being screened.
      if (error instanceof DamagedBlock) return { lostHa: 0, isKnown: false };
      throw error;
    },
  );

  const [reserve] = data.protected
    .flatMap(({ areas }) => areas.filter((area) => meet(area.extent, extent)))
    .map(({ name, ground: area }) => ({ name, ha: rounded(hectaresInside(ground, area)) }))
    .filter(({ ha }) => ha > 0)
    .sort((a, b) => b.ha - a.ha);
  const loss_ha = rounded(lostHa);
  const found = loss_ha > 0 ? 'loss' : 'clear';
  return {
    result: isKnown ? found : 'not_screened',
    loss_ha,
    protected_ha: reserve?.ha ?? 0,
    protected_area: reserve?.name ?? null,
    datasets: [...new Set([...loss, ...forest, ...data.protected].map(({ name }) => name))],
  };
}

/** One finding for each plot, in the order given. */
export async function screenPlots(data: ForestData, plots: readonly ScreenedShape[]): Promise<Finding[]> {
  const findings: Finding[] = [];
  const thisYear = new Date().getUTCFullYear();
  const southward = plots
    .map((plot, index) => ({ plot, index, north: boundsOf(plot.geometry).north }))
    .sort((a, b) => b.north - a.north);
  for (const { plot, index } of southward)
    findings[index] = await screenPlot(data, footprintOf(plot.geometry, plot.area_ha), thisYear);
  return findings;
}
