import { refuse } from '@trace/domain/refusals';
import { z } from 'zod';
import { checkShape, type PlotRow } from './plot-row.ts';

const feature = z.object({
  type: z.literal('Feature'),
  id: z.union([z.string(), z.number()]).nullish(),
  geometry: z.unknown(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
type Feature = z.output<typeof feature>;

const crs = z.object({ properties: z.object({ name: z.string() }) }).nullish();

const document = z.union([
  z.object({ type: z.literal('FeatureCollection'), features: z.array(feature), crs }),
  feature.transform((only) => ({ features: [only], crs: undefined })),
  z
    .looseObject({ type: z.string(), coordinates: z.array(z.unknown()) })
    .transform((geometry) => ({ features: [{ type: 'Feature', geometry } as Feature], crs: undefined })),
]);

/** In order of preference, compared in lower case and without separators. */
const REF_KEYS = ['plotid', 'ref', 'userid', 'externalid', 'id', 'productionplace', 'name'];
const AREA_KEYS = ['areaha', 'area'];

function valueUnder(properties: Record<string, string>, keys: string[]): string | undefined {
  const byPlainKey = new Map(
    Object.entries(properties).map(([key, value]) => [key.toLowerCase().replace(/[\s_-]/g, ''), value]),
  );
  return keys.map((key) => byPlainKey.get(key)).find(Boolean);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return refuse('not_geojson');
  }
}

export function readGeoJsonPlots(bytes: Uint8Array): PlotRow[] {
  const { features, crs: declared } = document.safeParse(parseJson(bytes)).data ?? refuse('not_geojson');
  const system = declared?.properties.name;
  if (system && !/(CRS84|\b4326)$/.test(system)) refuse('crs_not_wgs84', { crs: system.slice(0, 80) });

  return features.map(({ id, geometry, properties: given }, index) => {
    const properties = Object.fromEntries(
      Object.entries(given ?? {}).flatMap(([key, value]) =>
        typeof value === 'string' || typeof value === 'number' ? [[key, String(value).trim()]] : [],
      ),
    );
    const declaredHa = Number(valueUnder(properties, AREA_KEYS));
    const ref = valueUnder(properties, REF_KEYS) ?? String(id ?? index + 1);
    return { ref, properties, ...checkShape(geometry, declaredHa > 0 ? declaredHa : undefined) };
  });
}
