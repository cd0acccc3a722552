import { createRequire } from 'node:module';
import type { ExtendedFeature } from 'd3-geo';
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
