import { readFileSync } from 'node:fs';
import type { Origin } from '@trace/domain/lots/origins';
import { sum } from '@trace/domain/quantity';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import { renderToStaticMarkup } from 'preact-render-to-string';
import { originMap } from './public-map.ts';
import type { PublicStory } from './public-story.ts';
import { LANGUAGE_NAMES, type Reader } from './public-words.ts';

const STYLE = readFileSync(new URL('./public-page.css', import.meta.url), 'utf8').replace(/\s+/g, ' ');

/** Keeps the page light for a blend from very many places. */
const MOST_REGIONS = 24;

/** 99.96% must never read as the whole. */
const percent = ({ language }: Reader, share: number): string =>
  (share < 1 - 1e-9 ? Math.min(share, 0.999) : 1).toLocaleString(language, {
    style: 'percent',
    maximumFractionDigits: 1,
  });

const bar = (share: number, isGrey = false): VNode =>
  html`<div class=${isGrey ? 'bar unknown' : 'bar'}>
    <i style=${`width:${(share * 100).toFixed(1)}%`}></i>
  </div>`;

const isUnknown = ({ country, supplier_declared }: Origin): boolean => !country && !supplier_declared;

/** A supplier's word is no trace, so only a lot that was followed from its farms is called traced. */
function howTraced({ regions }: PublicStory): 'traced' | 'partlyTraced' | 'untraced' {
  const traced = regions.filter(({ country, supplier_declared }) => country && !supplier_declared);
  if (traced.length === 0) return 'untraced';
  return traced.length === regions.length ? 'traced' : 'partlyTraced';
}

const recallNotice = ({ t, language }: Reader, at: string): VNode =>
  html`<section class="recall" role="alert">
    <h2>${t('recalled')}</h2>
    <p>
      ${t('recalledText', { date: new Date(at).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' }) })}
    </p>
  </section>`;

function origins(reader: Reader, { regions, marks }: PublicStory): VNode {
  const { t, language } = reader;
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  function placeOf({ country, region, supplier_declared }: Origin): string {
    const place = country && [region, countryNames.of(country)].filter(Boolean).join(', ');
    return supplier_declared
      ? `${place ?? t('severalCountries')} (${t('supplierDeclared')})`
      : (place ?? t('unknownOrigin'));
  }
  const rows = regions
    .slice(0, MOST_REGIONS)
    .map((origin) => [placeOf(origin), origin.share, isUnknown(origin)] as const);
  if (regions.length > MOST_REGIONS)
    rows.push([t('otherRegions'), sum(regions.slice(MOST_REGIONS), (origin) => origin.share), false]);
  return html`<section>
    <h2>${t('grown')}</h2>
    ${originMap(
      regions.flatMap(({ country }) => country ?? []),
      marks,
      t('map'),
    )}
    <ul class="regions">
      ${rows.map(
        ([place, share, isGrey]) =>
          html`<li>
            <div class="row"><span>${place}</span><b>${percent(reader, share)}</b></div>
            ${bar(share, isGrey)}
          </li>`,
      )}
    </ul>
  </section>`;
}

const certified = (
  reader: Reader,
  share: number,
  { standards, supplierCertifiedShare }: PublicStory,
): VNode =>
  html`<section>
    <h2>${reader.t('certified')}</h2>
    <p class="figure">${percent(reader, share)}</p>
    ${bar(share)}
    <small style="margin-top:10px">${reader.t('certifiedText')}</small>
    ${
      supplierCertifiedShare > 0 &&
      html`<small
        >${reader.t('supplierCertified', { share: percent(reader, supplierCertifiedShare) })}</small
      >`
    }
    ${standards.map(
      (standard) =>
        html`<div class="standard">
          <div class="row"><b>${standard.name}</b><b>${percent(reader, standard.share)}</b></div>
          <small>${reader.t(standard.custody === 'mass_balance' ? 'massBalance' : 'segregated')}</small>
        </div>`,
    )}
  </section>`;

/** A share of 0% in good standing would read as a charge against growers who never sought a certificate. */
const uncertified = ({ t }: Reader): VNode =>
  html`<section>
    <h2>${t('certified')}</h2>
    <p>${t('uncertified')}</p>
  </section>`;

const languages = ({ t, language }: Reader): VNode =>
  html`<nav aria-label=${t('language')}>
    ${Object.entries(LANGUAGE_NAMES).map(
      ([code, name]) =>
        html`<a href=${`?lang=${code}`} lang=${code} aria-current=${code === language}>${name}</a>`,
    )}
  </nav>`;

const journey = ({ t }: Reader, chain: PublicStory['chain']): VNode =>
  html`<section>
    <h2>${t('journey')}</h2>
    <ol class="chain">
      ${chain.map((kind) => html`<li><b>${t(kind)}</b><small>${t(`${kind}Text`)}</small></li>`)}
    </ol>
  </section>`;

interface Page {
  lead?: string;
  title: string;
  lines: string[];
  sections: unknown[];
  footer?: unknown[];
}

function page(
  { language }: Reader,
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

export function publicPage(reader: Reader, story: PublicStory): string {
  const { name, code, product, recalledAt, certifiedShare } = story;
  const lines = [product?.brand, reader.t('lot', { code }), product?.gtin && `GTIN ${product.gtin}`];
  return page(reader, {
    lead: reader.t(howTraced(story)),
    title: name,
    lines: lines.flatMap((line) => line || []),
    sections: [
      recalledAt && recallNotice(reader, recalledAt),
      product?.picture && html`<section><img class="picture" src=${product.picture} alt=${name} /></section>`,
      origins(reader, story),
      certifiedShare !== null &&
        (certifiedShare > 0 ? certified(reader, certifiedShare, story) : uncertified(reader)),
      journey(reader, story.chain),
    ],
    footer: [reader.t('footer'), languages(reader)],
  });
}

export const scanAgainPage = (reader: Reader): string =>
  page(reader, {
    title: reader.t('scan'),
    lines: [reader.t('scanLead')],
    sections: [html`<section>${reader.t('scanText')}</section>`],
  });

export const unknownLotPage = (reader: Reader): string =>
  page(reader, {
    title: reader.t('missing'),
    lines: [reader.t('missingLot')],
    sections: [html`<section>${reader.t('missingText')}</section>`],
    footer: [languages(reader)],
  });
