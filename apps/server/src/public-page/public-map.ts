import { createRequire } from 'node:module';
import { geoBounds, geoEquirectangular, geoPath, type ExtendedFeature, type GeoContext } from 'd3-geo';
import { html } from 'htm/preact';
import isoCountries from 'i18n-iso-countries';
import type { VNode } from 'preact';
import { feature } from 'topojson-client';

type Atlas = Parameters<typeof feature>[0];
const atlas = createRequire(import.meta.url)('world-atlas/countries-110m.json') as Atlas;
const { features: COUNTRIES } = feature(atlas, 'countries') as unknown as { features: ExtendedFeature[] };

const [WIDTH, HEIGHT] = [560, 300];
const MARGIN_DEGREES = 2.5;
/** Corners closer than this are left out, so that even the whole world stays light. */
const LEAST_STEP = 6;

/** A small drawing of the countries of origin, with a dot for each region. It needs no tiles and no script. */
export function originMap(
  countryCodes: readonly string[],
  marks: readonly [number, number][],
  label: string,
): VNode | false {
  const ids = new Set(countryCodes.map((code) => isoCountries.alpha2ToNumeric(code)));
  const origins = COUNTRIES.filter(({ id }) => id !== undefined && ids.has(String(id)));
  const corners = [...origins.flatMap((country) => geoBounds(country)), ...marks];
  if (corners.length === 0) return false;
  const coordinates = corners.flatMap(([lng, lat]) =>
    [-MARGIN_DEGREES, MARGIN_DEGREES].map((margin) => [
      Math.max(-180, Math.min(180, lng + margin)),
      lat + margin,
    ]),
  );
  const projection = geoEquirectangular()
    .fitSize([WIDTH, HEIGHT], { type: 'MultiPoint', coordinates })
    .clipExtent([
      [-2, -2],
      [WIDTH + 2, HEIGHT + 2],
    ]);

  function outline(features: ExtendedFeature[]): string {
    let [path, ring] = ['', [] as [number, number][]];
    const context: GeoContext = {
      beginPath: () => undefined,
      arc: () => undefined,
      moveTo: (x, y) => void (ring = [[Math.round(x), Math.round(y)]]),
      lineTo(x, y) {
        const [lastX, lastY] = ring.at(-1) as [number, number];
        if (Math.hypot(x - lastX, y - lastY) >= LEAST_STEP) ring.push([Math.round(x), Math.round(y)]);
      },
      closePath: () => void (path += ring.length > 2 ? `M${ring.join(' ')}Z` : ''),
    };
    geoPath(projection, context)({ type: 'FeatureCollection', features });
    return path;
  }

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label=${label}>
    <path d=${outline(COUNTRIES.filter((country) => !origins.includes(country)))} />
    <path class="origin" d=${outline(origins)} />
    ${marks.map((mark) => {
      const [x, y] = projection(mark) ?? [0, 0];
      return html`<circle cx=${Math.round(x)} cy=${Math.round(y)} r="7" />`;
    })}
  </svg>`;
}
