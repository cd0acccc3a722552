import { writeFileSync } from 'node:fs';

export function lzw(pixels: Uint8Array) {
  const [out, table] = [[] as number[], new Map<number, number>()];
  let [bits, held, width, free] = [0, 0, 9, 258];
  function put(code: number) {
    bits = (bits << width) | code;
    for (held += width; held >= 8; held -= 8) out.push((bits >>> (held - 8)) & 255);
  }
  function grow() {
    if (++free === 1 << width) width += 1;
  }
  put(256);
  let prefix = pixels[0];
  for (const byte of pixels.subarray(1)) {
    const known = table.get(prefix * 256 + byte);
    if (known !== undefined) {
      prefix = known;
      continue;
    }
    put(prefix);
    table.set(prefix * 256 + byte, free);
    grow();
    prefix = byte;
    if (free < 4094) continue;
    put(256);
    table.clear();
    [width, free] = [9, 258];
  }
  put(prefix);
  grow();
  put(257);
  return Buffer.from([...out, (bits << (8 - held)) & 255]);
}

interface Tile {
  west: number;
  north: number;
  size: number;
  step?: number;
  epsg?: number;
  /** The same array may be given for many rows, and is then packed once. */
  row: (index: number) => Uint8Array;
}

/** A square GeoTIFF laid out as Hansen's are: one LZW strip for each row. 255 marks a pixel without data. */
export function writeRaster(path: string, { west, north, size, step = 0.00025, epsg = 4326, row }: Tile) {
  const packed = new Map<Uint8Array, Buffer>();
  const strips = Array.from({ length: size }, (_, index) => {
    const pixels = row(index);
    if (!packed.has(pixels)) packed.set(pixels, lzw(pixels));
    return packed.get(pixels)!;
  });
  let end = 8;
  const offsets = strips.map(({ length }) => (end += length) - length);
  const [short, long, double] = [Uint16Array, Uint32Array, Float64Array];
  const tags = [
    [256, 4, long.of(size)],
    [257, 4, long.of(size)],
    [258, 3, short.of(8)],
    [259, 3, short.of(5)],
    [262, 3, short.of(1)],
    [273, 4, long.from(offsets)],
    [277, 3, short.of(1)],
    [278, 3, short.of(1)],
    [279, 4, long.from(strips, ({ length }) => length)],
    [33550, 12, double.of(step, step, 0)],
    [33922, 12, double.of(0, 0, 0, west, north, 0)],
    [34735, 3, short.of(1, 1, 0, 2, 1024, 0, 1, 2, 2048, 0, 1, epsg)],
    [42113, 2, new TextEncoder().encode('255\0')],
  ] as const;
  const directory = Buffer.alloc(6 + 12 * tags.length);
  const values: Buffer[] = [];
  let next = end + directory.length;
  directory.writeUInt16LE(tags.length);
  tags.forEach(([tag, type, array], index) => {
    const [at, bytes] = [2 + 12 * index, Buffer.from(array.buffer)];
    directory.writeUInt16LE(tag, at);
    directory.writeUInt16LE(type, at + 2);
    directory.writeUInt32LE(array.length, at + 4);
    if (bytes.length <= 4) return void bytes.copy(directory, at + 8);
    directory.writeUInt32LE(next, at + 8);
    values.push(bytes);
    next += bytes.length;
  });
  const header = Buffer.from('II*\0....');
  header.writeUInt32LE(end, 4);
  writeFileSync(path, Buffer.concat([header, ...strips, directory, ...values]));
  return path;
}

export const box = (west: number, south: number, side = 0.001) => ({
  type: 'Polygon' as const,
  coordinates: [
    [
      [west, south],
      [west + side, south],
      [west + side, south + side],
      [west, south + side],
      [west, south],
    ] as [number, number][],
  ],
});

/** From -6° to -5.95° and 6.05° down to 6°. Its north-west corner, 0.002° square, was lost in `year`. */
export const writeLossYears = (path: string, year = 22) =>
  writeRaster(path, {
    west: -6,
    north: 6.05,
    size: 200,
    row: (y) => new Uint8Array(200).fill(year, 0, y < 8 ? 8 : 0),
  });

export const CLEARED = box(-5.9995, 6.0485);

export const STANDING = box(-5.98, 6.02);

export function writePlots(path: string, shapes: Record<string, object>) {
  const features = Object.entries(shapes).map(([name, geometry]) => ({
    type: 'Feature',
    properties: { name, Area: 1 },
    geometry,
  }));
  writeFileSync(path, JSON.stringify({ type: 'FeatureCollection', features }));
  return path;
}
