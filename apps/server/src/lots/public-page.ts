import { readFileSync } from 'node:fs';
import type { Origin } from '@trace/domain/lots/origins';
import type { FacilityKind } from '@trace/domain/organizations/records';
import { sum } from '@trace/domain/quantity';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import { renderToStaticMarkup } from 'preact-render-to-string';
import type { PublicStory } from './public-story.ts';

const STYLE = readFileSync(new URL('./public-page.css', import.meta.url), 'utf8').replace(/\s+/g, ' ');

/** Keeps the page light for a blend from very many places. */
const MOST_REGIONS = 24;

const STOPS: Record<FacilityKind, [title: string, text: string]> = {
  collection_point: ['Collection point', 'Weighed and bought near the farm'],
  warehouse: ['Warehouse', 'Stored and graded'],
  processing: ['Processing', 'Dried, blended or made into a product'],
  retail: ['Retail', 'On its way to you'],
};

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const percent = new Intl.NumberFormat('en', { style: 'percent', maximumFractionDigits: 1 });
/** 99.96% must never read as wholly certified. */
const claimedPercent = (share: number): string => percent.format(share < 1 ? Math.min(share, 0.999) : 1);

const placeOf = ({ country, region }: Origin): string =>
  country ? [region, countryNames.of(country)].filter(Boolean).join(', ') : 'Unknown origin';

const bar = (share: number): VNode =>
  html`<div class="bar"><i style=${`width:${(share * 100).toFixed(1)}%`}></i></div>`;

function regions(all: Origin[]): VNode {
  const rows = all.slice(0, MOST_REGIONS).map((origin) => [placeOf(origin), origin.share] as const);
  if (all.length > MOST_REGIONS)
    rows.push(['Other regions', sum(all.slice(MOST_REGIONS), (origin) => origin.share)]);
  return html`<section>
    <h2>Where it was grown</h2>
    <ul class="regions">
      ${rows.map(
        ([place, share]) =>
          html`<li>
            <div class="row"><span>${place}</span><b>${percent.format(share)}</b></div>
            ${bar(share)}
          </li>`,
      )}
    </ul>
  </section>`;
}

const certified = (share: number): VNode =>
  html`<section>
    <h2>Certified input</h2>
    <p class="figure">${claimedPercent(share)}</p>
    ${bar(share)}
    <small style="margin-top:10px"
      >of what went into this lot came from producers in good standing when it was bought.</small
    >
  </section>`;

const journey = (chain: FacilityKind[]): VNode =>
  html`<section>
    <h2>Its journey</h2>
    <ol class="chain">
      ${chain.map((kind) => html`<li><b>${STOPS[kind][0]}</b><small>${STOPS[kind][1]}</small></li>`)}
    </ol>
  </section>`;

function page(title: string, subtitle: string, sections: (VNode | false)[]): string {
  return `<!doctype html>${renderToStaticMarkup(
    html`<html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="/icon.svg" />
        <title>${title} · ${subtitle}</title>
        <style dangerouslySetInnerHTML=${{ __html: STYLE }}></style>
      </head>
      <body>
        <header>
          <p class="lead">Traced to its origin</p>
          <h1>${title}</h1>
          <p>${subtitle}</p>
        </header>
        <main>${sections}</main>
        <footer>
          To protect the people who grew it, this page names regions and never a person or a farm.
        </footer>
      </body>
    </html>`,
  )}`;
}

export const publicPage = (story: PublicStory): string =>
  page(story.commodity, `Lot ${story.code}`, [
    regions(story.regions),
    story.certifiedShare !== null && certified(story.certifiedShare),
    journey(story.chain),
  ]);

export const unknownLotPage = (): string =>
  page('Not here yet', 'No lot has this label', [
    html`<section>
      A label printed without a signal gets its page once that device is back online. Try again later.
    </section>`,
  ]);
