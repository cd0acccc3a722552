import { sayIngredient } from '@trace/domain/ledger/ingredient';
import { translatorOf } from '@trace/domain/locales/catalogues';
import type { Language } from '@trace/domain/locales/languages';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import { documentOf, languages, page, readerOf, styleOf, type Reader } from './frame.ts';
import { journeyMap } from './maps/journey-map.ts';
import { paletteOf } from './palette.ts';
import type { PublicStory } from './public-story.ts';
import { claimSection } from './sections/claim.ts';
import { impactSection } from './sections/impact.ts';
import { originsSection, sayHowTraced } from './sections/origins.ts';
import { stopsSection } from './sections/stops.ts';
import { sayCountries, sayDay } from './words.ts';

const STYLE = styleOf('./product.css');

const recallNotice = (reader: Reader, at: string, { t } = reader): VNode =>
  html`<section class="recall" role="alert">
    <h2>${t('This lot has been recalled')}</h2>
    <p>
      ${t('It was recalled on {{date}}. Do not use it, and take it back to where you bought it.', { date: sayDay(reader, at) })}
    </p>
  </section>`;

function header(reader: Reader, story: PublicStory): VNode {
  const { t } = reader;
  const { name, product, regions, journey } = story;
  const countries = [...new Set(regions.flatMap(({ country }) => country ?? []))];
  // The header names countries only if all of the goods were traced. With any part of unknown or declared
  // origin, that would claim too much.
  const isTraced = regions.every(({ country, supplier_declared }) => country && !supplier_declared);
  const crop = sayIngredient(story.relevant.ingredient, t);
  const places = sayCountries(reader, countries);
  return html`<header>
    <div>
      <p class="brand">
        ${product?.logo && html`<img src=${product.logo} alt="" />`}<span
          >${product?.brand ?? 'Commodity Trace'}</span
        >
      </p>
      ${product?.picture && html`<img class="picture" src=${product.picture} alt="" />`}
      <p class="lead">${sayHowTraced(reader, story)}</p>
      <h1>${name}</h1>
      ${isTraced && html`<p class="from">${crop ? t('{{crop}} from {{places}}', { crop, places }) : places}</p>`}
    </div>
    ${journeyMap(reader, journey)}
  </header>`;
}

function footer(reader: Reader, { code, batch, bestBefore, product }: PublicStory): VNode {
  const { t } = reader;
  const facts = [
    [t('Batch'), batch],
    [t('Best before'), bestBefore && sayDay(reader, bestBefore)],
    [t('Lot'), code],
    ['GTIN', product?.gtin],
  ];
  return html`<footer>
    <dl>
      ${facts.map(
        ([name, value]) =>
          value &&
          html`<div>
            <dt>${name}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
    <p>${t('To protect the people who grew it, this page names regions and never a person or a farm.')}</p>
    ${languages(reader)}
  </footer>`;
}

export function publicPage(language: Language, story: PublicStory): string {
  const reader = readerOf(language);
  const { t } = reader;
  const { name, code, product, recalledAt } = story;
  if (story.isVoid)
    return page(language, {
      title: t('This label is void'),
      lines: [t('Lot {{code}}', { code })],
      sections: [
        html`<section>${t('The lot was recorded by mistake and undone. It stands for no goods.')}</section>`,
      ],
      footer: [languages(reader)],
    });
  const colours = Object.entries(paletteOf(product?.colour)).map(([token, colour]) => `--${token}:${colour}`);
  return documentOf(
    language,
    `${name} · ${product?.brand ?? t('Lot {{code}}', { code })}`,
    `:root{${colours.join(';')}}${STYLE}`,
    [
      recalledAt && recallNotice(reader, recalledAt),
      header(reader, story),
      html`<main>
        ${claimSection(reader, story)}${originsSection(reader, story)}${stopsSection(reader, story.journey)}${impactSection(reader, story.impact)}
      </main>`,
      footer(reader, story),
    ],
  );
}

export function scanAgainPage(language: Language): string {
  const t = translatorOf(language);
  return page(language, {
    title: t('Scan the label'),
    lines: [t('This address is not complete')],
    sections: [
      html`<section>
        ${t('A product number and a lot code alone open no page. Scan the QR code on the label.')}
      </section>`,
    ],
  });
}

export function unknownLotPage(language: Language): string {
  const t = translatorOf(language);
  return page(language, {
    title: t('Not here yet'),
    lines: [t('No lot has this label')],
    sections: [
      html`<section>
        ${t('A label printed without a signal gets its page once that device is back online. Try again later.')}
      </section>`,
    ],
    footer: [languages({ t, language })],
  });
}
