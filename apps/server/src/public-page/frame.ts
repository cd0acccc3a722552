import { readFileSync } from 'node:fs';
import { translatorOf, type Translator } from '@trace/domain/locales/catalogues';
import { LANGUAGE_NAMES, type Language } from '@trace/domain/locales/languages';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import { renderToStaticMarkup } from 'preact-render-to-string';

export interface Reader {
  language: Language;
  t: Translator;
}

export const readerOf = (language: Language): Reader => ({ language, t: translatorOf(language) });

const STYLE = readFileSync(new URL('./public-page.css', import.meta.url), 'utf8').replace(/\s+/g, ' ');

export const languages = ({ t, language }: Reader, query = ''): VNode =>
  html`<nav aria-label=${t('Language')}>
    ${Object.entries(LANGUAGE_NAMES).map(
      ([code, name]) =>
        html`<a href=${`?lang=${code}${query}`} lang=${code} aria-current=${code === language}>${name}</a>`,
    )}
  </nav>`;

interface Page {
  lead?: string;
  title: string;
  lines: string[];
  sections: unknown[];
  footer?: unknown[];
}

export function page(
  language: Language,
  { lead = 'Commodity Trace', title, lines, sections, footer }: Page,
): string {
  return `<!doctype html>${renderToStaticMarkup(
    html`<html lang=${language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="/icon.svg" />
        <title>${title} · ${lines[0]}</title>
        <style dangerouslySetInnerHTML=${{ __html: STYLE }}></style>
      </head>
      <body>
        <header>
          <p class="lead">${lead}</p>
          <h1>${title}</h1>
          ${lines.map((line) => html`<p>${line}</p>`)}
        </header>
        <main>${sections}</main>
        <footer>${footer}</footer>
      </body>
    </html>`,
  )}`;
}
