import { BaseDecoder } from 'geotiff';

const [CLEAR, END, FIRST_FREE, TABLE_SIZE] = [256, 257, 258, 4096];
/** For each code: where its string last stood, its length, and the part of it outside which all bytes are 0. */
const starts = new Int32Array(TABLE_SIZE);
const lengths = new Int32Array(TABLE_SIZE);
const firsts = new Int32Array(TABLE_SIZE);
const ends = new Int32Array(TABLE_SIZE);

/** Gives how many bytes it wrote. `pixels` must be all 0, since zeros are not written. */
function unpack(packed: Uint8Array, pixels: Uint8Array): number {
  let [read, written, bits, held, width, free] = [0, 0, 0, 0, 9, FIRST_FREE];
  // The length of the last string, and the range in it outside which all bytes are 0.
  let [length, first, end] = [0, 0, 0];
  while (written < pixels.length) {
    for (; held < width && read < packed.length; held += 8) bits = (bits << 8) | (packed[read++] as number);
    if (held < width) throw new Error('A block is cut off.');
    held -= width;
    const code = (bits >>> held) & ((1 << width) - 1);
    if (code === END) break;
    if (code === CLEAR) {
      [width, free, length] = [9, FIRST_FREE, 0];
      continue;
    }
    // The new entry is the last string and the first byte of this one, which may be that very entry.
    if (length > 0 && free < TABLE_SIZE) {
      const start = written - length;
      const added = code < CLEAR ? code : pixels[code === free ? start : (starts[code] as number)];
      starts[free] = start;
      lengths[free] = length + 1;
      firsts[free] = end > 0 ? first : length;
      ends[free] = added ? length + 1 : end;
      free += 1;
      if (free === (1 << width) - 1 && width < 12) width += 1;
    }
    if (code >= free) throw new Error('A block is damaged.');
    if (code < CLEAR) {
      pixels[written] = code;
      length = 1;
      first = 0;
      end = code > 0 ? 1 : 0;
    } else {
      const start = starts[code] as number;
      length = lengths[code] as number;
      first = firsts[code] as number;
      end = ends[code] as number;
      // This copies byte by byte on purpose. In a string's first use, its last byte is the one that this same
      // copy has just written.
      for (let at = first; at < end; at++) pixels[written + at] = pixels[start + at] as number;
    }
    written += length;
  }
  if (written > pixels.length) throw new Error('A block is damaged.');
  return written;
}

/**
 * Hansen's tiles are 1.6 GB of LZW, and nearly all of it zeros. The library's decoder builds an array for each code,
 * which makes screening many times slower. This one copies each string from where it last stood, without its outer zeros.
 */
export class LzwDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBufferLike): ArrayBufferLike {
    const pixels = new Uint8Array(this.parameters.tileWidth * this.parameters.tileHeight);
    const written = unpack(new Uint8Array(buffer), pixels);
    return written < pixels.length ? pixels.buffer.slice(0, written) : pixels.buffer;
  }
}
