import type { Origin } from '@trace/domain/ledger/origins';
import { translatorOf } from '@trace/domain/locales/catalogues';
import type { Language } from '@trace/domain/locales/languages';
import { isWhole, VERIFIER_WORDS, type VerifiedStep } from '@trace/domain/standings/verification';
import { sum } from '@trace/domain/values/quantity';
import { msg } from '@trace/domain/values/text';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import { languages, page, readerOf, type Reader } from './frame.ts';
import { originMap } from './public-map.ts';
import type { PublicStory } from './public-story.ts';

/** Keeps the page light for a blend from very many places. */
const MOST_REGIONS = 24;

/** 99.96% must never read as the whole. */
const percent = (language: Language, share: number): string =>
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
function howTraced({ regions }: PublicStory): string {
  const traced = regions.filter(({ country, supplier_declared }) => country && !supplier_declared);
  if (traced.length === 0) return msg('Origin not traced');
  return traced.length === regions.length ? msg('Traced to its origin') : msg('Partly traced to its origin');
}

const recallNotice = ({ t, language }: Reader, at: string): VNode =>
  html`<section class="recall" role="alert">
    <h2>${t('This lot has been recalled')}</h2>
    <p>
      ${t('It was recalled on {{date}}. Do not use it, and take it back to where you bought it.', { date: new Date(at).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' }) })}
    </p>
  </section>`;

function origins({ t, language }: Reader, { regions, marks }: PublicStory): VNode {
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  function placeOf({ country, region, supplier_declared }: Origin): string {
    const place = country && [region, countryNames.of(country)].filter(Boolean).join(', ');
    return supplier_declared
      ? `${place ?? t('Several countries')} (${t('supplier-declared')})`
      : (place ?? t('Unknown origin'));
  }
  const rows = regions
    .slice(0, MOST_REGIONS)
    .map((origin) => [placeOf(origin), origin.share, isUnknown(origin)] as const);
  if (regions.length > MOST_REGIONS)
    rows.push([t('Other regions'), sum(regions.slice(MOST_REGIONS), (origin) => origin.share), false]);
  return html`<section>
    <h2>${t('Where it was grown')}</h2>
    ${originMap(
      regions.flatMap(({ country }) => country ?? []),
      marks,
      t('Map of where it was grown'),
    )}
    <ul class="regions">
      ${rows.map(
        ([place, share, isGrey]) =>
          html`<li>
            <div class="row"><span>${place}</span><b>${percent(language, share)}</b></div>
            ${bar(share, isGrey)}
          </li>`,
      )}
    </ul>
  </section>`;
}

const certified = (
  { t, language }: Reader,
  share: number,
  { standards, supplierCertifiedShare }: PublicStory,
): VNode =>
  html`<section>
    <h2>${t('Certified input')}</h2>
    <p class="figure">${percent(language, share)}</p>
    ${bar(share)}
    <small style="margin-top:10px"
      >${t('of what went into this lot came from producers in good standing when it was bought.')}</small
    >
    ${
      supplierCertifiedShare > 0 &&
      html`<small
        >${t('For {{share}} of the lot, this rests on a supplier-declared certificate.', { share: percent(language, supplierCertifiedShare) })}</small
      >`
    }
    ${standards.map(
      (standard) =>
        html`<div class="standard">
          <div class="row"><b>${standard.name}</b><b>${percent(language, standard.share)}</b></div>
          <small
            >${t(standard.custody === 'mass_balance' ? 'By mass balance: this share was bought as certified, and may have been mixed with other goods.' : 'All of it is certified, and was kept apart from other goods.')}</small
          >
        </div>`,
    )}
  </section>`;

/** A share of 0% in good standing would read as a charge against growers who never sought a certificate. */
const uncertified = ({ t }: Reader): VNode =>
  html`<section>
    <h2>${t('Certified input')}</h2>
    <p>${t('This lot carries no certification claim.')}</p>
  </section>`;

const beingChecked = ({ t }: Reader): VNode =>
  html`<section>
    <h2>${t('Certified input')}</h2>
    <p>${t('This is being checked again. Come back in a few minutes.')}</p>
  </section>`;

const STOPS: Record<VerifiedStep['step'], { name: string; text: string }> = {
  farm: { name: msg('Farm'), text: msg('Grown and harvested') },
  collection_point: { name: msg('Collection point'), text: msg('Weighed and bought near the farm') },
  warehouse: { name: msg('Warehouse'), text: msg('Stored and graded') },
  processing: { name: msg('Processing'), text: msg('Dried, blended or made into a product') },
  retail: { name: msg('Retail'), text: msg('On its way to you') },
};

function checks({ t, language }: Reader, { step, verified }: VerifiedStep): VNode[] {
  if (verified.length === 0) return [html`<span class="check">${t('Not verified')}</span>`];
  return verified.map(({ level, share, by }) => {
    const extent = step === 'farm' ? percent(language, share) : t('at some sites');
    const words = [t(VERIFIER_WORDS[level]), by.join(', '), !isWhole(share) && extent];
    return html`<span class=${`check ${level}`}>${words.filter(Boolean).join(' · ')}</span>`;
  });
}

const journey = (reader: Reader, steps: PublicStory['steps'], { t } = reader): VNode =>
  html`<section>
    <h2>${t('Its journey')}</h2>
    <ol class="chain">
      ${steps.map((each) => html`<li><b>${t(STOPS[each.step].name)}</b><small>${t(STOPS[each.step].text)}</small>${checks(reader, each)}</li>`)}
    </ol>
    <small
      >${t('Independent means an outside body’s certificate, as the business recorded it. Internal means the business’s own checks.')}</small
    >
  </section>`;

export function publicPage(language: Language, story: PublicStory): string {
  const reader = readerOf(language);
  const { t } = reader;
  const { name, code, product, recalledAt, certifiedShare } = story;
  if (story.isVoid)
    return page(language, {
      title: t('This label is void'),
      lines: [t('Lot {{code}}', { code })],
      sections: [
        html`<section>${t('The lot was recorded by mistake and undone. It stands for no goods.')}</section>`,
      ],
      footer: [languages(reader)],
    });
  const lines = [product?.brand, t('Lot {{code}}', { code }), product?.gtin && `GTIN ${product.gtin}`];
  return page(language, {
    lead: t(howTraced(story)),
    title: name,
    lines: lines.flatMap((line) => line || []),
    sections: [
      recalledAt && recallNotice(reader, recalledAt),
      product?.picture && html`<section><img class="picture" src=${product.picture} alt=${name} /></section>`,
      origins(reader, story),
      !story.isSettled && beingChecked(reader),
      certifiedShare !== null &&
        (certifiedShare > 0 ? certified(reader, certifiedShare, story) : uncertified(reader)),
      journey(reader, story.steps),
    ],
    footer: [
      t('To protect the people who grew it, this page names regions and never a person or a farm.'),
      languages(reader),
    ],
  });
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
