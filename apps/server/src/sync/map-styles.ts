import type { MapStyles } from '@trace/domain/engine/protocol';
import type { Config } from '../config.ts';

/** The backgrounds that devices may show. Without any, a map has country outlines and a grid. */
export function mapStyles({ MAPTILER_KEY: key, MAP_STYLE_URL: own }: Config): MapStyles {
  const mapTiler = (id: string): string | undefined =>
    key && `https://api.maptiler.com/maps/${id}/style.json?key=${encodeURIComponent(key)}`;
  return { satellite: mapTiler('hybrid-v4'), streets: own ?? mapTiler('streets-v4') };
}

export const mapOrigins = (config: Config): string[] => [
  ...new Set(Object.values(mapStyles(config)).flatMap((url?: string) => (url ? new URL(url).origin : []))),
];
