import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal, refuse } from '@trace/domain/engine/refusals';
import { unzipSync } from 'fflate';
import { checkSize } from './limits.ts';

/** Control characters, and what the accents of old Mac and DOS files turn into. */
// oxlint-disable-next-line no-control-regex
const GARBLED = /[\u0000\u0080-\u009f]|[a-z][Ž‚‡ˆ]/;

/** Unicode, or what Excel saves in western Europe, Africa and the Americas. */
export function decodeText(bytes: Uint8Array): string {
  const unicode = legacyHookDecode(bytes, 'utf-8');
  const text = unicode.includes('\ufffd') ? legacyHookDecode(bytes, 'windows-1252') : unicode;
  // The second pattern is UTF-8 read as Windows text: a file that mixes the two.
  if (GARBLED.test(text) || (text !== unicode && /Ã[\u00a0-\u00bf]|\ufffd/.test(text)))
    refuse('file_not_text');
  return text;
}

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 9) < 9;

export type Archive = Record<string, Uint8Array>;

export function unzip(bytes: Uint8Array): Archive {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      checkSize((total += originalSize));
      return !/(^|\/)(__MACOSX\/|\._)|\/$/.test(name);
    },
  });
}

/** Turns whatever a parser throws at a damaged file into a refusal that names the file. */
export async function unlessDamaged<Result>(name: string, read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return refuse('file_damaged', { name, cause: String((error as Error).message).slice(0, 120) });
  }
}
