/** A strip or tile of a raster, row after row. */
export interface Block {
  /** How many pixels it has. */
  length: number;
  /** How much memory it takes. */
  bytes: number;
  /** Each value that a pixel has, at least once. */
  values: Uint8Array;
  /** The pixels from one place up to but not including another. */
  read(from: number, to: number): Uint8Array;
}

export const plainBlock = (pixels: Uint8Array): Block => ({
  length: pixels.length,
  bytes: pixels.length,
  values: pixels,
  read: (from, to) => pixels.subarray(from, to),
});
