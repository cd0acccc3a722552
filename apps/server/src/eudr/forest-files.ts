import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { extentOf, footprintOf } from '@trace/domain/eudr/footprint';
import type { Bounds } from '@trace/domain/farms/plots/geometry';
import { readNamedPlots } from '@trace/formats/eudr/named-plots';
import { openRaster, type Raster } from '@trace/formats/forest/raster';
import {
  checkRaster,
  screenPlots,
  type Finding,
  type ForestData,
  type ProtectedAreas,
  type ScreenedShape,
} from '@trace/formats/forest/screen';
import { GeoTIFF } from 'geotiff';
import type { DatasetKind } from '../database/forest-tables.ts';

export interface ForestFile {
  kind: DatasetKind;
  name: string;
  path: string;
}

/**
 * The library may ask for this much past the end of a file. A request for more means that a count in the file
 * is wrong.
 */
const READ_AHEAD = 65_536;

/**
 * A source that reads synchronously. A tile takes 40,000 small reads, and each would wait longer for the
 * thread pool than for the disk.
 */
function sourceOf(descriptor: number): Parameters<typeof GeoTIFF.fromSource>[0] {
  const fileSize = fstatSync(descriptor).size;
  function read({ offset, length }: { offset: number; length: number }): ArrayBuffer {
    if (offset >= fileSize || length > fileSize + READ_AHEAD) throw new Error('The file is cut off.');
    const bytes = new Uint8Array(length);
    readSync(descriptor, bytes, 0, length, offset);
    return bytes.buffer;
  }
  return {
    fileSize,
    fetch: async (slices) => slices.map(read),
    fetchSlice: async (slice) => ({ ...slice, data: read(slice) }),
    close: async () => undefined,
  };
}

async function withRasters<Result>(
  work: (open: (file: Omit<ForestFile, 'kind'>) => Promise<Raster>) => Promise<Result>,
): Promise<Result> {
  const descriptors: number[] = [];
  try {
    return await work(async ({ path, name }) => {
      const descriptor = openSync(path, 'r');
      descriptors.push(descriptor);
      const tiff = await GeoTIFF.fromSource(sourceOf(descriptor))
        .then((opened) => opened.getImage().then(() => opened))
        .catch(() => {
          throw new Error(`${name} is not a GeoTIFF file, or is cut off.`);
        });
      return openRaster(tiff, name).catch((error: Error) => {
        throw error.message.startsWith(name)
          ? error
          : new Error(`${name} is damaged, or not placed on the Earth: ${error.message}`);
      });
    });
  } finally {
    for (const descriptor of descriptors) closeSync(descriptor);
  }
}

/** The extent of a raster that is sound throughout. */
export const checkedExtent = (file: ForestFile & { kind: 'loss' | 'forest' }): Promise<Bounds> =>
  withRasters(async (open) => {
    const raster = await open(file);
    await checkRaster(raster, file.kind);
    return { west: raster.west, south: raster.south, east: raster.east, north: raster.north };
  });

/** Reads any map file. Its points have no extent, and are left out. */
export async function readProtectedAreas(path: string, crs?: string): Promise<ProtectedAreas['areas']> {
  const rows = await readNamedPlots(await readFile(path), basename(path), 'name,name_eng,nom,nombre', {
    crs,
  });
  const areas = rows.flatMap(({ ref, geometry, name = ref, problems }) => {
    if (problems.some(({ code }) => code === 'crs_needed'))
      throw new Error(
        `The coordinates in ${basename(path)} are not degrees. Name their system with --crs, such as EPSG:32630.`,
      );
    if (!geometry || problems.some(({ code }) => code === 'coordinates_out_of_range'))
      throw new Error(`The shape of ${ref} in ${basename(path)} cannot be read.`);
    if (geometry.type === 'Point') return [];
    const ground = footprintOf(geometry, 0);
    return [{ name, ground, extent: extentOf(ground) }];
  });
  if (areas.length === 0) throw new Error(`${basename(path)} holds no areas.`);
  return areas;
}

/** A file of protected areas holds what `readProtectedAreas` gave, as JSON. */
export const screenAgainst = ({
  files,
  plots,
}: {
  files: ForestFile[];
  plots: ScreenedShape[];
}): Promise<Finding[]> =>
  withRasters(async (open) => {
    const data: ForestData = { loss: [], forest: [], protected: [] };
    for (const { kind, name, path } of files) {
      if (kind === 'protected')
        data.protected.push({
          name,
          areas: JSON.parse(await readFile(path, 'utf8')) as ProtectedAreas['areas'],
        });
      else data[kind].push(await open({ name, path }));
    }
    return screenPlots(data, plots);
  });
