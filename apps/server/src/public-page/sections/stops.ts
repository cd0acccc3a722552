import { isWhole, VERIFIER_WORDS } from '@trace/domain/standings/verification';
import { msg } from '@trace/domain/values/text';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import type { Reader } from '../frame.ts';
import { icon } from '../icons.ts';
import type { Journey, Stop } from '../journey.ts';
import { sayCountries, saySpan, shortened } from '../words.ts';

const STEP_NAMES: Record<Stop['step'], string> = {
  farm: msg('Farm'),
  collection_point: msg('Collection point'),
  warehouse: msg('Warehouse'),
  processing: msg('Processing'),
  retail: msg('Retail'),
};

const MOST_BODIES = 2;

/**
 * Says who vouches for a stop. Only the strongest verifier is named, with how much it covers. A stop that
 * nobody vouches for gets no mark.
 */
function check({ t }: Reader, { step, verified: [strongest] = [] }: Stop): VNode | undefined {
  if (!strongest) return undefined;
  const { level, share, by } = strongest;
  const bodies = by.slice(0, MOST_BODIES).map((body) => shortened(body, 40));
  const words = [
    t(VERIFIER_WORDS[level]),
    [...bodies, ...(by.length > MOST_BODIES ? ['…'] : [])].join(', '),
    !isWhole(share) && (step === 'farm' ? t('at some farms') : t('at some sites')),
  ];
  return html`<span class=${`check ${level}`}>${words.filter(Boolean).join(' · ')}</span>`;
}

export function stopsSection(reader: Reader, { stops }: Journey): VNode {
  const { t } = reader;
  const isAnyChecked = stops.some(({ verified }) => verified?.length);
  return html`<section>
    <h2>${t('Its journey')}</h2>
    <ol class="stops">
      ${stops.map(
        (stop) =>
          html`<li>
            ${icon(stop.step)}
            <div>
              <b>${t(STEP_NAMES[stop.step])}</b>
              <small
                >${sayCountries(reader, stop.countries)}${stop.span && html`${', '}<span class="dates">${saySpan(reader, stop.span)}</span>`}</small
              >
              ${check(reader, stop)}
            </div>
          </li>`,
      )}
    </ol>
    ${isAnyChecked && html`<small>${t('Independent means an outside body’s certificate, as the business recorded it. Internal means the business’s own checks. A step without a mark has no check on record.')}</small>`}
  </section>`;
}
