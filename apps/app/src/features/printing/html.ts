import escapeHtml from 'escape-html';
import { printPage } from '~/platform/print';

/** Markup that is safe as it is. */
export interface Html {
  readonly markup: string;
}

type Part = Html | string | number | false | null | undefined | readonly Part[];

function markupOf(part: Part): string {
  if (part === false || part === null || part === undefined) return '';
  if (typeof part !== 'object') return escapeHtml(String(part));
  return 'markup' in part ? part.markup : part.map(markupOf).join('');
}

/** A template whose values stay text, unless they are templates themselves. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: strings.map((text, index) => text + markupOf(parts[index])).join(''),
});

/** `body` may bring a `<style>` of its own. */
export function printHtml(title: string, body: Html, isRoll = false): Promise<void> {
  return printPage(
    html`<!doctype html>
      <html>
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width" />
          <title>${title}</title>
          <style>
            @page {
              margin: 10mm;
            }
            body {
              margin: 0;
              color: black;
              font:
                10pt/1.35 system-ui,
                sans-serif;
            }
          </style>
        </head>
        <body>
          ${body}
        </body>
      </html>`.markup,
    isRoll,
  );
}
