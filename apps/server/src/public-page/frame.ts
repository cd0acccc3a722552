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

/** A style sheet of this folder, without its comments and spare spaces. */
export const styleOf = (file: string): string =>
  readFileSync(new URL(file, import.meta.url), 'utf8')
    .replace(/\/\*.*?\*\//gs, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([{};,]) ?|(:) /g, '$1$2');

const BASE_STYLE = styleOf('./base.css');
const NOTICE_STYLE = styleOf('./notice.css');

export const languages = ({ t, language }: Reader, query = ''): VNode =>
  html`<nav aria-label=${t('Language')}>
    ${Object.entries(LANGUAGE_NAMES).map(
      ([code, name]) =>
        html`<a href=${`?lang=${code}${query}`} lang=${code} aria-current=${code === language}>${name}</a>`,
    )}
  </nav>`;

export const documentOf = (language: Language, title: string, style: string, body: unknown): string =>
  `<!doctype html>${renderToStaticMarkup(
    html`<html lang=${language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="/icon.svg" />
        <title>${title}</title>
        <style dangerouslySetInnerHTML=${{ __html: BASE_STYLE + style }}></style>
      </head>
      <body>
        ${body}
      </body>
    </html>`,
  )}`;

interface Page {
  lead?: string;
  title: string;
  lines: string[];
  sections: unknown[];
  footer?: unknown[];
}

/** A page in the platform's own look, for a notice or a form. */
export const page = (
  language: Language,
  { lead = 'Commodity Trace', title, lines, sections, footer }: Page,
): string =>
  documentOf(
    language,
    `${title} · ${lines[0]}`,
    NOTICE_STYLE,
    html`<header>
        <p class="lead">${lead}</p>
        <h1>${title}</h1>
        ${lines.map((line) => html`<p>${line}</p>`)}
      </header>
      <main>${sections}</main>
      <footer>${footer}</footer>`,
  );
