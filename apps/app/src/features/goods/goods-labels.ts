import { caseBarcodes, palletBarcodes } from '@trace/domain/goods/labels';
import { lotUrl } from '@trace/domain/ledger/label';
import { weightOf } from '@trace/domain/ledger/weight';
import { sayElements, type Element } from '@trace/domain/values/gs1';
import { toString as drawQr } from 'qrcode';
import type { LotRow } from '~/features/ledger/lot-rows';
import { sayBatch, sayCases, sayPieces } from '~/features/ledger/pieces';
import { html, printHtml, type Html } from '~/features/printing/html';
import { formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { drawBarcode } from './barcode';

/** The least that GS1 allows for goods that are scanned in a warehouse, in millimetres. */
const [MODULE_MM, BAR_MM] = [0.495, 31.75];

export interface GoodsLabel {
  title: string;
  lines: (string | false | null)[];
  qr: string;
  barcodes: Element[][];
}

export const caseLabel = (publicUrl: string, lot: LotRow, claim: string | null): GoodsLabel => ({
  title: lot.commodity ?? '',
  lines: [
    lot.pack &&
      `${sayPieces(lot.pack.per_case ?? 1)} × ${formatQuantity(lot.pack.piece_g, lot.unit === 'l' ? 'l' : 'kg')}`,
    sayBatch(lot),
    claim,
  ],
  qr: lotUrl(publicUrl, lot),
  barcodes: caseBarcodes(lot),
});

export const palletLabel = (publicUrl: string, lot: LotRow, claim: string | null): GoodsLabel => ({
  title: lot.commodity ?? '',
  lines: [`SSCC ${lot.pack?.sscc}`, lot.pack && sayCases(lot.pack, weightOf(lot)), sayBatch(lot), claim],
  qr: lotUrl(publicUrl, lot),
  barcodes: palletBarcodes(lot, weightOf(lot)),
});

const STYLE = html`<style>
  .label {
    box-sizing: border-box;
    width: fit-content;
    min-width: 148mm;
    padding: 4mm;
    border: 0.2mm dashed gray;
    break-inside: avoid;
    font-size: 12pt;
  }
  .label header {
    display: flex;
    justify-content: space-between;
  }
  .label header svg {
    flex: none;
    width: 32mm;
  }
  .label b {
    font-size: 16pt;
  }
  .label figure {
    margin: 3mm 0 0;
    text-align: center;
  }
</style>`;

function barcodeFigure(elements: readonly Element[]): Html {
  const { path, modules } = drawBarcode(elements);
  return html`<figure>
    <svg
      width="${modules * MODULE_MM}mm"
      height="${BAR_MM}mm"
      viewBox="0 0 ${modules} 1"
      preserveAspectRatio="none"
    >
      <path d="${path}" />
    </svg>
    <figcaption>${sayElements(elements)}</figcaption>
  </figure>`;
}

async function drawLabel({ title, lines, qr, barcodes }: GoodsLabel): Promise<Html> {
  const code = { markup: await drawQr(qr, { type: 'svg' }) };
  return html`<div class="label">
    <header>
      <div><b>${title}</b>${lines.map((line) => line && html`<div>${line}</div>`)}</div>
      ${code}
    </header>
    ${barcodes.map(barcodeFigure)}
  </div>`;
}

export const printGoodsLabels = async (labels: readonly GoodsLabel[]): Promise<void> =>
  printHtml(t('Lot labels'), html`${STYLE}${await Promise.all(labels.map(drawLabel))}`);
