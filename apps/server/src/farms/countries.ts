import { createRequire } from 'node:module';
import { geoContains, type ExtendedFeature } from 'd3-geo';
import isoCountries from 'i18n-iso-countries';
import { feature } from 'topojson-client';

const atlas = createRequire(import.meta.url)('world-atlas/countries-50m.json') as Parameters<
  typeof feature
>[0];

export const { features: COUNTRIES } = feature(atlas, 'countries') as unknown as {
  features: ExtendedFeature[];
};

export const outlinesOf = (code: string): ExtendedFeature[] =>
  COUNTRIES.filter(({ id }) => id !== undefined && id === isoCountries.alpha2ToNumeric(code));

/** Outlines are coarse, and put a port in the sea, so a place is also looked for some 20 km around. */
const NUDGES = [0, -0.2, 0.2];

/** The country of a place. Near a border or a coast, the likely one is preferred. */
export function countryAt([lng, lat]: [number, number], likely: string): string | undefined {
  const around = NUDGES.flatMap((east) => NUDGES.map((north): [number, number] => [lng + east, lat + north]));
  if (outlinesOf(likely).some((outline) => around.some((place) => geoContains(outline, place))))
    return likely;
  for (const place of around) {
    const found = COUNTRIES.find((outline) => geoContains(outline, place));
    if (found) return isoCountries.numericToAlpha2(found.id ?? '');
  }
  return undefined;
}
