import { toString as drawQr } from 'qrcode';
import { t } from '~/i18n/t';
import { confirm } from '~/ui/overlays';
import { html, printHtml, type Html } from './html';

/** About 50 sheets. More would stall a phone, and nobody cuts that many at once. */
const MAX_TAGS = 500;

/** A label or a card: a QR, and a few words beside it. */
export interface Tag {
  qr: string;
  title: string;
  lines: readonly (string | null)[];
}

// The size of a bank card, ten to a sheet of A4.
const STYLE = html`<style>
  .tag {
    display: inline-flex;
    vertical-align: top;
    align-items: center;
    box-sizing: border-box;
    width: 85.6mm;
    min-height: 54mm;
    padding: 2mm 3mm 2mm 0;
    border: 0.2mm dashed gray;
    break-inside: avoid;
    overflow-wrap: anywhere;
  }
  .tag svg {
    flex: none;
    width: 40mm;
    height: 40mm;
  }
  .tag b {
    display: block;
    margin-bottom: 1.5mm;
    font-size: 11pt;
  }
</style>`;

async function drawTag({ qr, title, lines }: Tag): Promise<Html> {
  const code = { markup: await drawQr(qr, { type: 'svg' }) };
  return html`<div class="tag">
    ${code}
    <div><b>${title}</b>${lines.map((line) => html`<div>${line}</div>`)}</div>
  </div>`;
}

/** `read` gets the most rows that it need read. */
export async function printTags(
  title: string,
  read: (limit: number) => Promise<readonly Tag[]>,
): Promise<void> {
  const tags = await read(MAX_TAGS + 1);
  const question = {
    title: t('Print the first {{count}}?', { count: MAX_TAGS }),
    text: t('The list is longer than one print takes. Filter it to print the rest.'),
    yes: t('Print'),
  };
  if (tags.length > MAX_TAGS && !(await confirm(question))) return;
  await printHtml(title, html`${STYLE}${await Promise.all(tags.slice(0, MAX_TAGS).map(drawTag))}`);
}
