import type { MapStyles } from '@trace/domain/engine/protocol';
import type { Config } from '../config.ts';

/** The backgrounds that devices may show. Without any, a map has country outlines and a grid. */
export function mapStyles({ MAPTILER_KEY: key, MAP_STYLE_URL: own, MAP_DOWNLOADS }: Config): MapStyles {
  const mapTiler = (id: string): string | undefined =>
    key && `https://api.maptiler.com/maps/${id}/style.json?key=${encodeURIComponent(key)}`;
  const streets = own ?? mapTiler('streets-v4');
  return {
    satellite: mapTiler('hybrid-v4'),
    streets,
    downloads: streets && MAP_DOWNLOADS === 'true' ? true : undefined,
  };
}

export function mapOrigins(config: Config): string[] {
  const { satellite, streets } = mapStyles(config);
  return [...new Set([satellite, streets].flatMap((url) => (url ? new URL(url).origin : [])))];
}
