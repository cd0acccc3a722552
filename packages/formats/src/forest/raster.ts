import type { Bounds } from '@trace/domain/farms/plots/geometry';
import { getDecoder, type GeoTIFF } from 'geotiff';
import { LRUCache } from 'lru-cache';
import { plainBlock, type Block } from './block.ts';
import { lzwBlock, LzwDecoder } from './lzw.ts';

/** A north-up grid of bytes in WGS84 degrees, read a block at a time. */
export interface Raster extends Bounds {
  name: string;
  width: number;
  height: number;
  /** The value that marks a pixel without data. Never 0, which in these datasets is a finding. */
  noData?: number;
  /** The pixels of a row, from one column up to but not including another. */
  readRow(row: number, from: number, to: number): Promise<Uint8Array>;
  /** Decodes every block in turn. Those at the edges may be padded. */
  blocks(): AsyncGenerator<Block>;
}

/** Part of a raster cannot be decoded. The rest of it may be sound. */
export class DamagedBlock extends Error {}

const [LZW, GEOGRAPHIC, WGS84, PIXEL_IS_POINT] = [5, 2, 4326, 2];

/** Shared by all rasters. Plots are read from north to south, so a row of blocks across a whole tile is enough. */
const cache = new LRUCache<string, Block>({
  max: 512,
  maxSize: 64 * 2 ** 20,
  sizeCalculation: ({ bytes }) => bytes,
});
let opened = 0;

export async function openRaster(tiff: GeoTIFF, name: string): Promise<Raster> {
  const image = await tiff.getImage();
  const [keys, tags, id] = [image.getGeoKeys(), image.getFileDirectory(), ++opened];
  if (keys?.GTModelTypeGeoKey !== GEOGRAPHIC || keys.GeographicTypeGeoKey !== WGS84)
    throw new Error(`${name} is not in EPSG:4326. Convert it with gdalwarp -t_srs EPSG:4326.`);
  if (image.getSamplesPerPixel() !== 1 || image.getBitsPerSample() > 8)
    throw new Error(`${name} is not one band of 8 bits. Convert it with gdal_translate -b 1 -ot Byte.`);
  const [[x = 0, y = 0], [stepX = 0, stepY = 0]] = [image.getOrigin(), image.getResolution()];
  if (!tags.hasTag('ModelPixelScale') || stepX <= 0 || stepY >= 0)
    throw new Error(`${name} does not have north at the top. Convert it with gdalwarp.`);

  const [width, height] = [image.getWidth(), image.getHeight()];
  const [tileWidth, tileHeight] = [image.getTileWidth(), image.getTileHeight()];
  const layout = {
    tileWidth,
    tileHeight,
    planarConfiguration: 1,
    bitsPerSample: [image.getBitsPerSample()],
    predictor: (await tags.loadValue('Predictor')) ?? 1,
  };
  const compression = tags.getValue('Compression') ?? 1;
  const decoder = compression === LZW ? new LzwDecoder(layout) : await getDecoder(compression, layout);
  // Otherwise each block's place would be read from the file singly.
  for (const tag of ['StripOffsets', 'StripByteCounts', 'TileOffsets', 'TileByteCounts'] as const)
    await tags.loadValue(tag);

  const isPlainLzw = compression === LZW && layout.predictor === 1 && image.getBitsPerSample() === 8;

  async function fetchBlock(across: number, down: number): Promise<Block> {
    let indexed: Block | undefined;
    async function index(packed: ArrayBufferLike): Promise<ArrayBufferLike> {
      indexed = lzwBlock(packed, tileWidth * tileHeight);
      return packed;
    }
    // The library itself fills a block that a sparse file leaves out, and then calls no decoder.
    const chosen = isPlainLzw ? ({ decode: index } as typeof decoder) : decoder;
    const { data } = await image.getTileOrStrip(across, down, 0, chosen);
    return indexed ?? plainBlock(new Uint8Array(data));
  }

  async function decode(across: number, down: number): Promise<Block> {
    const block = await fetchBlock(across, down).catch(() => undefined);
    if (!block || block.length < tileWidth * Math.min(tileHeight, height - down * tileHeight))
      throw new DamagedBlock(
        `${name} is damaged or cut off at row ${down * tileHeight + 1} of ${height}. Fetch it again.`,
      );
    return block;
  }

  async function readRow(row: number, from: number, to: number): Promise<Uint8Array> {
    const [pixels, down] = [new Uint8Array(to - from), Math.floor(row / tileHeight)];
    for (let column = from; column < to;) {
      const across = Math.floor(column / tileWidth);
      const key = `${id} ${across} ${down}`;
      let block = cache.get(key);
      if (!block) cache.set(key, (block = await decode(across, down)));
      const count = Math.min(to, (across + 1) * tileWidth) - column;
      const start = (row % tileHeight) * tileWidth + (column % tileWidth);
      pixels.set(block.read(start, start + count), column - from);
      column += count;
    }
    return pixels;
  }
  async function* blocks(): AsyncGenerator<Block> {
    for (let down = 0; down * tileHeight < height; down++)
      for (let across = 0; across * tileWidth < width; across++) yield await decode(across, down);
  }
  // A download that broke off shows in the last block.
  await readRow(height - 1, width - 1, width);

  const half = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  const [west, north] = [x - half * stepX, y - half * stepY];
  const [east, south] = [west + width * stepX, north + height * stepY];
  return {
    name,
    width,
    height,
    west,
    north,
    east,
    south,
    noData: image.getGDALNoData() || undefined,
    readRow,
    blocks,
  };
}
