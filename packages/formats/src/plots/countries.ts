import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import spanish from 'i18n-iso-countries/langs/es.json' with { type: 'json' };
import french from 'i18n-iso-countries/langs/fr.json' with { type: 'json' };
import atlas from 'world-atlas/countries-110m.json' with { type: 'json' };
import { besideLongitude, type Position } from '@trace/domain/farms/plots/geometry';
import { geoBounds } from 'd3-geo';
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

/** Outside the country as given, and inside it the other way round. */
export function looksSwapped([lng, lat]: Position, country: string): boolean {
  const box = boxOf(country);
  if (!box) return false;
  const [[west, south], [east, north]] = box;
  const halfWidth = ((east - west + 360) % 360) / 2;
  const middle = west + halfWidth;
  const holds = (x: number, y: number): boolean =>
    Math.abs(besideLongitude(x, middle) - middle) < halfWidth + MARGIN_DEGREES &&
    y > south - MARGIN_DEGREES &&
    y < north + MARGIN_DEGREES;
  return !holds(lng, lat) && holds(lat, lng);
}
