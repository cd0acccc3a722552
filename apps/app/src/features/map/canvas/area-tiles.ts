import type { Position } from '@trace/domain/farms/plots/geometry';

/** What MapLibre knows of a source of tiles. */
export interface TileSource {
  tiles?: string[];
  minzoom: number;
  maxzoom: number;
  tileSize: number;
  scheme?: string;
}

/** The nearest that the map comes by itself. Nearer than that, it enlarges these tiles. */
const DEEPEST_ZOOM = 17;
/** Around a plot's centre: the plot itself, and the way to it. */
const MARGIN_M = 250;
const EQUATOR_M = 40_075_017;

/** The addresses that MapLibre would ask for around these places, from afar to near, without repeats. */
export function tileUrls(source: TileSource, places: readonly Position[], pixelRatio: number): string[] {
  const { tiles = [], minzoom, maxzoom, tileSize, scheme } = source;
  const deepest = Math.min(maxzoom, DEEPEST_ZOOM + Math.round(Math.log2(512 / tileSize)));
  const urls: string[] = [];
  for (let z = minzoom; z <= deepest; z++) {
    const across = 2 ** z;
    const seen = new Set<number>();
    for (const [lng, lat] of places) {
      const radians = (lat * Math.PI) / 180;
      const east = (lng + 180) / 360;
      const south = (1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2;
      const margin = MARGIN_M / (EQUATOR_M * Math.cos(radians));
      for (let column = Math.floor((east - margin) * across); column <= (east + margin) * across; column++)
        for (let y = Math.floor((south - margin) * across); y <= (south + margin) * across; y++) {
          const x = (column + across) % across;
          if (seen.has(x * across + y)) continue;
          seen.add(x * across + y);
          urls.push(
            (tiles[(x + y) % tiles.length] as string)
              .replaceAll('{z}', String(z))
              .replaceAll('{x}', String(x))
              .replaceAll('{y}', String(scheme === 'tms' ? across - y - 1 : y))
              .replaceAll('{ratio}', pixelRatio > 1 ? '@2x' : ''),
          );
        }
    }
  }
  return urls;
}
