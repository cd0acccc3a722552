import type { Origin } from '@trace/domain/ledger/origins';
import { isWhole } from '@trace/domain/standings/verification';
import { sum } from '@trace/domain/values/quantity';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import type { Reader } from '../frame.ts';
import { originMap } from '../maps/origin-map.ts';
import type { PublicStory } from '../public-story.ts';
import { sayCountry, sayGoods, sayShare, shortened } from '../words.ts';

/** Keeps the page short for a blend from very many places. */
const MOST_REGIONS = 8;

const isUnknown = ({ country, supplier_declared }: Origin): boolean => !country && !supplier_declared;

/** A supplier's word is no trace, so only a lot that was followed from its farms is called traced. */
export function sayHowTraced(reader: Reader, { regions, relevant }: PublicStory): string {
  const { t } = reader;
  const traced = regions.filter(({ country, supplier_declared }) => country && !supplier_declared);
  if (traced.length === 0) return t('Origin not traced');
  if (traced.length < regions.length) return t('Partly traced to its origin');
  return isWhole(relevant.ingredient_share)
    ? t('Traced to its origin')
    : t('The origin of {{goods}} is traced', { goods: sayGoods(reader, relevant) });
}

export function originsSection(reader: Reader, { regions, marks, relevant }: PublicStory): VNode {
  const { t } = reader;
  const goods = sayGoods(reader, relevant);
  const known = regions.filter((origin) => !isUnknown(origin));
  const shown = known.length > MOST_REGIONS ? known.slice(0, MOST_REGIONS - 1) : known;

  function row(place: string, detail: string, origins: readonly Origin[]): VNode | false {
    const share = sum(origins, (origin) => origin.share);
    return (
      origins.length > 0 &&
      html`<li
        class=${origins.some(isUnknown) ? 'unknown' : undefined}
        style=${`--share:${(share * 100).toFixed(1)}%`}
      >
        <span>${place}<small>${detail}</small></span
        ><b>${sayShare(reader, share)}</b>
      </li>`
    );
  }
  function rowOf(origin: Origin): VNode | false {
    const country = origin.country ? sayCountry(reader, origin.country) : t('Several countries');
    if (origin.supplier_declared) return row(country, ` (${t('supplier-declared')})`, [origin]);
    return origin.region
      ? row(shortened(origin.region, 60), `, ${country}`, [origin])
      : row(country, '', [origin]);
  }

  return html`<section>
    <h2>${t('Where {{goods}} comes from', { goods })}</h2>
    ${originMap(
      known.flatMap(({ country }) => country ?? []),
      marks,
      t('Map of where it was grown'),
    )}
    <ul class="regions">
      ${shown.map(rowOf)}${row(t('Other regions'), '', known.slice(shown.length))}${row(t('Unknown origin'), '', regions.filter(isUnknown))}
    </ul>
    ${!isWhole(relevant.ingredient_share) && html`<small>${t('This page is about {{goods}}, which is {{share}} of what went into it. It says nothing of the other ingredients.', { goods, share: sayShare(reader, relevant.ingredient_share) })}</small>`}
  </section>`;
}
