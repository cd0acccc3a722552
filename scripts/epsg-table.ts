// Writes the PROJ definitions of the EPSG dataset, by code. The package's own index is 8 MB, too much for an app.
// Run it after updating `epsg-index`.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from './tools.ts';

interface System {
  code: string;
  kind: string;
  proj4: string | null;
}

/** Without a shift to WGS84 in the definition itself, plots would land hundreds of metres off. */
const isTiedToWgs84 = (definition: string): boolean =>
  /\+(towgs84=|datum=(WGS84|NAD83)|ellps=(GRS80|WGS84))/.test(definition) && !/\+nadgrids=/.test(definition);

const systems = Object.values(
  createRequire(import.meta.url)('epsg-index/all.json') as Record<string, System>,
);
const definitions = systems.flatMap(({ code, kind, proj4 }) =>
  /PROJCRS|GEOG/.test(kind) && proj4 && isTiedToWgs84(proj4)
    ? [[code, proj4.replace(/ \+(no_defs|type=crs)/g, '')]]
    : [],
);
writeFileSync(
  join(ROOT, 'packages/formats/src/plots/epsg.json'),
  `${JSON.stringify(Object.fromEntries(definitions), null, 2)}\n`,
);
