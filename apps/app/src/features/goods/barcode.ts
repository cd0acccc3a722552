import { joinElements, type Element } from '@trace/domain/values/gs1';
import JsBarcode from 'jsbarcode';

/** How JsBarcode spells the function character that GS1-128 ends a value with. */
const FNC1 = '\u00cf';
/** GS1 asks for ten blank modules on each side. */
const QUIET = 10;

/** A GS1-128 barcode as an SVG path, one unit high, and its width in modules. */
export function drawBarcode(elements: readonly Element[]): { path: string; modules: number } {
  const drawn: { encodings?: { data: string }[] } = {};
  JsBarcode(drawn, joinElements(elements, FNC1), { format: 'CODE128', ean128: true });
  const bits = drawn.encodings?.[0]?.data ?? '';
  const path = [...bits.matchAll(/1+/g)]
    .map(({ index, 0: bar }) => `M${QUIET + index} 0h${bar.length}v1h-${bar.length}z`)
    .join('');
  return { path, modules: bits.length + 2 * QUIET };
}
