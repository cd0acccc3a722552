// Hansen's tiles unpack to 1.6 GB, and a plot needs a few bytes of each row that it lies on. A library's decoder
// unpacks whole rows, which makes screening many times slower. Here a block is only indexed: each LZW code stands for
// a string of pixels, and a string is spelt out when one of its pixels is asked for.
import { BaseDecoder } from 'geotiff';
import type { Block } from './block.ts';

const CLEAR = 256;
const END = 257;
const FIRST_FREE = 258;
const TABLE_SIZE = 4096;
/** The bits of a code. */
const NARROWEST = 9;
const WIDEST = 12;

/** For each code in the table: the length of its string, and its first pixel. */
const tableLengths = new Int32Array(TABLE_SIZE).fill(1);
const tableFirsts = Uint8Array.from({ length: TABLE_SIZE }, (_, code) => code);

/** The strings of a block, in their order. */
interface Strings {
  count: number;
  /** Where in the block each one ends. */
  ends: Int32Array;
  firsts: Uint8Array;
  /** A string of several pixels is an earlier one, its stem, and then the first pixel of the string after that stem. */
  stems: Int32Array;
}

function listStrings(packed: Uint8Array, size: number): Strings {
  const most = Math.min(size, Math.ceil((packed.length * 8) / NARROWEST));
  const room = new ArrayBuffer(most * 9);
  const ends = new Int32Array(room, 0, most);
  const stems = new Int32Array(room, most * 4, most);
  const firsts = new Uint8Array(room, most * 8, most);
  const view = new DataView(packed.buffer, packed.byteOffset, packed.length);
  let count = 0;
  let countAtClear = 0;
  let written = 0;
  let bit = 0;
  let width = NARROWEST;
  let free = FIRST_FREE;
  while (written < size) {
    if (bit + width > packed.length * 8) throw new Error('A block is cut off.');
    const at = bit >>> 3;
    const word = at + 4 <= packed.length ? view.getInt32(at) : lastWord(packed, at);
    const code = (word << (bit & 7)) >>> (32 - width);
    bit += width;
    if (code === END) break;
    if (code === CLEAR) {
      countAtClear = count;
      width = NARROWEST;
      free = FIRST_FREE;
      continue;
    }
    if (code >= free) throw new Error('A block is damaged.');
    const length = tableLengths[code] as number;
    const first = tableFirsts[code] as number;
    written += length;
    ends[count] = written;
    firsts[count] = first;
    stems[count++] = countAtClear + code - FIRST_FREE;
    if (free === TABLE_SIZE) continue;
    // The next code may be this very entry. Its last pixel is not known yet, but only its length and first one are kept.
    tableLengths[free] = length + 1;
    tableFirsts[free++] = first;
    if (free === 1 << width && width < WIDEST) width += 1;
  }
  if (written > size) throw new Error('A block is damaged.');
  return { count, ends, firsts, stems };
}

/** The block's last bytes, padded to four. */
const lastWord = (packed: Uint8Array, at: number): number =>
  ((packed[at] ?? 0) << 24) | ((packed[at + 1] ?? 0) << 16) | ((packed[at + 2] ?? 0) << 8);

function spell({ count, ends, firsts, stems }: Strings, start: number, end: number): Uint8Array {
  const pixels = new Uint8Array(end - start);
  let string = 0;
  for (let after = count; string < after;) {
    const middle = (string + after) >>> 1;
    if ((ends[middle] as number) > start) after = middle;
    else string = middle + 1;
  }
  for (let from = (ends[string - 1] ?? 0) - start; from < pixels.length && string < count; string++) {
    const to = (ends[string] as number) - start;
    // From its last pixel backwards, since each stem is one pixel shorter.
    for (let at = to - 1, stem = string; at > from && at >= 0; at--) {
      stem = stems[stem] as number;
      if (at < pixels.length) pixels[at] = firsts[stem + 1] as number;
    }
    if (from >= 0) pixels[from] = firsts[string] as number;
    from = to;
  }
  return pixels;
}

/** Throws if the block is damaged, or has more than `size` pixels. */
export function lzwBlock(packed: ArrayBufferLike, size: number): Block {
  const strings = listStrings(new Uint8Array(packed), size);
  return {
    length: strings.ends[strings.count - 1] ?? 0,
    bytes: strings.ends.buffer.byteLength,
    values: strings.firsts.subarray(0, strings.count),
    read: (from, to) => spell(strings, from, to),
  };
}

/** Unpacks a whole block, for a raster whose bytes are differences or hold several pixels each. */
export class LzwDecoder extends BaseDecoder {
  override decodeBlock(packed: ArrayBufferLike): ArrayBufferLike {
    const block = lzwBlock(packed, this.parameters.tileWidth * this.parameters.tileHeight);
    return block.read(0, block.length).buffer;
  }
}
