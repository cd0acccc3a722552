import { expect, type Locator } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const wasm = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** Reads a code off the screen, as another phone's camera would. It looks again while a dialog is still fading in. */
export async function scan(code: Locator) {
  let text = '';
  await expect
    .poll(async () => (text = (await readBarcodes(await code.screenshot()))[0]?.text ?? ''))
    .not.toBe('');
  return text;
}
