import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import spanish from 'i18n-iso-countries/langs/es.json' with { type: 'json' };
import french from 'i18n-iso-countries/langs/fr.json' with { type: 'json' };
import atlas from 'world-atlas/countries-110m.json' with { type: 'json' };
import { besideLongitude, type Position } from '@trace/domain/farms/plots/geometry';
import { geoBounds, geoContains, type ExtendedFeature, type ExtendedFeatureCollection } from 'd3-geo';
import iso from 'i18n-iso-countries/index.js';
import { feature } from 'topojson-client';
import { plain } from '../sheets/sheet.ts';

/** ISO codes of two letters, by code or name. */
export const COUNTRIES = new Map(
  [english, french, spanish].flatMap(({ countries }) =>
    Object.entries(countries).flatMap(([code, names]) =>
      [code, iso.alpha2ToAlpha3(code) ?? code, names].flat().map((name) => [plain(name), code] as const),
    ),
  ),
);

const MARGIN_DEGREES = 0.5;
const boxes = new Map<string, [Position, Position] | undefined>();

function boxOf(country: string): [Position, Position] | undefined {
  if (!boxes.has(country)) {
    const outline = atlas.objects.countries.geometries.find(({ id }) => id === iso.alpha2ToNumeric(country));
    boxes.set(country, outline && geoBounds(feature(atlas as never, outline as never)));
  }
  return boxes.get(country);
}

function isInBox(
  [lng, lat]: Position,
  [[west, south], [east, north]]: [Position, Position],
  margin: number,
): boolean {
  const halfWidth = ((east - west + 360) % 360) / 2;
  const middle = west + halfWidth;
  return (
    Math.abs(besideLongitude(lng, middle) - middle) < halfWidth + margin &&
    lat > south - margin &&
    lat < north + margin
  );
}

/** Outside the country as given, and inside it the other way round. */
export function looksSwapped([lng, lat]: Position, country: string): boolean {
  const box = boxOf(country);
  return (
    box !== undefined && !isInBox([lng, lat], box, MARGIN_DEGREES) && isInBox([lat, lng], box, MARGIN_DEGREES)
  );
}

/** The outlines lack small islands, so the sea this near a country may be land of its own. */
const OFFSHORE_DEGREES = 1.5;
const STEPS = [0, -MARGIN_DEGREES, MARGIN_DEGREES];
let outlines: ExtendedFeature[] | undefined;

/** Whether any of these is clearly not in the country. The outlines are coarse, so some 50 km past a border pass. */
export function liesOutside(positions: readonly Position[], country: string): boolean {
  const box = boxOf(country);
  if (!box) return false;
  outlines ??= (
    feature(atlas as never, atlas.objects.countries as never) as unknown as ExtendedFeatureCollection
  ).features;
  const all = outlines;
  const own = all.find(({ id }) => id === iso.alpha2ToNumeric(country)) as ExtendedFeature;
  // A boundary's corners are metres apart, so one in each tenth of a degree is enough.
  const places = new Map(
    positions.map((position) => [position.map((degrees) => degrees.toFixed(1)).join(), position]),
  );
  return [...places.values()].some(
    ([lng, lat]) =>
      !STEPS.some((east) => STEPS.some((north) => geoContains(own, [lng + east, lat + north]))) &&
      (!isInBox([lng, lat], box, OFFSHORE_DEGREES) || all.some((other) => geoContains(other, [lng, lat]))),
  );
}
