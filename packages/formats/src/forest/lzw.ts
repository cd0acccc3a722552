import { BaseDecoder } from 'geotiff';

const [CLEAR, END, FIRST_FREE, TABLE_SIZE] = [256, 257, 258, 4096];
const [starts, lengths] = [new Uint32Array(TABLE_SIZE), new Uint32Array(TABLE_SIZE)];

/**
 * Hansen's tiles are 1.6 GB of LZW. The library's decoder builds an array for each code, and with it the
 * screening benchmark misses its goal (see docs/speed.md). This one copies each string from where it last stood.
 */
export class LzwDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBufferLike): ArrayBufferLike {
    const packed = new Uint8Array(buffer);
    const pixels = new Uint8Array(this.parameters.tileWidth * this.parameters.tileHeight);
    let [read, written, bits, held, width, free, lastLength] = [0, 0, 0, 0, 9, FIRST_FREE, 0];
    while (written < pixels.length) {
      for (; held < width && read < packed.length; held += 8) bits = (bits << 8) | (packed[read++] as number);
      if (held < width) throw new Error('A block is cut off.');
      held -= width;
      const code = (bits >>> held) & ((1 << width) - 1);
      if (code === END) return pixels.buffer.slice(0, written);
      if (code === CLEAR) {
        [width, free, lastLength] = [9, FIRST_FREE, 0];
        continue;
      }
      if (lastLength > 0 && free < TABLE_SIZE) {
        starts[free] = written - lastLength;
        lengths[free++] = lastLength + 1;
        if (free === (1 << width) - 1 && width < 12) width += 1;
      }
      if (code >= free) throw new Error('A block is damaged.');
      if (code < CLEAR) {
        pixels[written] = code;
        lastLength = 1;
      } else {
        const start = starts[code] as number;
        lastLength = lengths[code] as number;
        // The last byte goes apart: in a string's first use it is the one that the copy has just written.
        pixels.copyWithin(written, start, start + lastLength - 1);
        pixels[written + lastLength - 1] = pixels[start + lastLength - 1] as number;
      }
      written += lastLength;
    }
    if (written > pixels.length) throw new Error('A block is damaged.');
    return pixels.buffer;
  }
}
