import type { LooseGeometry } from '@trace/domain/farms/plots/tidy';
import { refuse } from '@trace/domain/engine/refusals';
import proj4 from 'proj4';
// From the EPSG dataset (IOGP), by scripts/epsg-table.ts.
import epsg from './epsg.json' with { type: 'json' };

type Move = (position: number[]) => number[];

export function moved(geometry: LooseGeometry, move: Move): LooseGeometry {
  const walk = (nested: unknown[]): unknown[] =>
    typeof nested[0] === 'number' ? move(nested as number[]) : (nested as unknown[][]).map(walk);
  return { type: geometry.type, coordinates: walk(geometry.coordinates) } as LooseGeometry;
}

const [NO_DATUM, WGS84_RADIUS] = [5, 6_378_137];

/** Esri's .prj files name a local datum without saying where it lies, which can be hundreds of metres away. */
const isAdrift = ({ datum_type, a }: { datum_type: number; a: number }): boolean =>
  datum_type === NO_DATUM && a !== WGS84_RADIUS;

function systemOf(crs: string): InstanceType<typeof proj4.Proj> {
  const code = /^(?:[\w:./]*EPSG[\d:./]*[:/])?(\d+)$/i.exec(crs.trim())?.[1];
  try {
    return new proj4.Proj(code ? ((epsg as Record<string, string>)[code] ?? `EPSG:${code}`) : crs);
  } catch {
    return refuse('crs_unknown', { crs: crs.slice(0, 80) });
  }
}

/** From an EPSG code, a URN, a PROJ string or a .prj file. Nothing for WGS84 itself. */
export function toWgs84(crs: string): Move | undefined {
  if (/^[\w:./]*(CRS:?84|WGS ?84|\b4326)$|^GEOGCS\["(GCS_)?WGS[ _](19)?84"/i.test(crs.trim()))
    return undefined;
  const system = systemOf(crs);
  if (isAdrift(system.datum)) refuse('crs_not_tied', { crs: /"(.+?)"/.exec(crs)?.[1] ?? crs.slice(0, 80) });
  const converter = proj4(system, 'EPSG:4326');
  return ([x = 0, y = 0, ...rest]) => [...converter.forward([x, y]), ...rest];
}
