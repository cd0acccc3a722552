import type { ClaimModel } from '@trace/domain/claims/custody';
import { LEAST_SHOWN_SHARE } from '@trace/domain/values/quantity';
import { msg } from '@trace/domain/values/text';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import type { Reader } from '../frame.ts';
import { icon } from '../icons.ts';
import type { PublicStory } from '../public-story.ts';
import { sayGoods, sayList, sayShare, shortened } from '../words.ts';

const MOST_STANDARDS = 4;

/** What a claim says, and the model of custody that it rests on, in a shopper's words. */
const MODELS: Record<ClaimModel, Record<'claim' | 'name' | 'meaning', string>> = {
  segregated: {
    claim: msg('{{share}} of {{goods}} is certified under {{standard}}.'),
    name: msg('Kept apart'),
    meaning: msg('From the farm on, it was never mixed with crops that are not certified.'),
  },
  share: {
    claim: msg('Purchases certified under {{standard}} cover {{share}} of {{goods}}.'),
    name: msg('Mass balance'),
    meaning: msg(
      'That much was bought from certified growers. On the way, it may have been mixed with other harvests.',
    ),
  },
  credits: {
    claim: msg('Purchases certified under {{standard}} match {{share}} of {{goods}}.'),
    name: msg('Mass-balance credits'),
    meaning: msg(
      'As much was bought from certified growers, and is counted for this lot alone. That harvest may be in other products, and what is in this one may come from other farms.',
    ),
  },
};

const card = ({ t }: Reader, share: number, sentence: string, rest?: unknown): VNode =>
  html`<section class="claim">
    <h2>${t('Certified part')}</h2>
    <div>
      ${share > 0 && html`<i class="seal" style=${`--share:${(share * 100).toFixed(1)}%`}>${icon('check')}</i>`}
      <p class=${share > 0 ? 'figure' : undefined}>${sentence}</p>
    </div>
    ${rest}
  </section>`;

/** The page makes one claim, the strongest. Whatever else the records hold is a tap away, with what it means. */
export function claimSection(reader: Reader, story: PublicStory): VNode | false {
  const { t } = reader;
  const { certifiedShare, supplierCertifiedShare, standards } = story;
  if (!story.isSettled) return card(reader, 0, t('This is being checked again. Come back in a few minutes.'));
  if (certifiedShare === null) return false;
  // A share of 0% in good standing would read as a charge against growers who never sought a certificate.
  if (certifiedShare === 0 && standards.length === 0) return card(reader, 0, t('This lot is not certified.'));

  const goods = sayGoods(reader, story.relevant);
  const inGoodStanding = { goods, share: sayShare(reader, certifiedShare) };
  const declared =
    supplierCertifiedShare > 0 &&
    html`<small
      >${t('For {{share}} of {{goods}}, this rests on a certificate that a supplier showed.', { goods, share: sayShare(reader, supplierCertifiedShare) })}</small
    >`;
  // Standards under which the same may be said share one sentence.
  const [strongest, ...weaker] = Map.groupBy(
    standards
      .toSorted(
        (a, b) =>
          b.claimable - a.claimable ||
          Number(b.custody === 'segregated') - Number(a.custody === 'segregated'),
      )
      .slice(0, MOST_STANDARDS),
    ({ model, claimable }) => model + sayShare(reader, claimable),
  )
    .values()
    .map((alike) => {
      const { claimable, model: kind } = alike[0] as PublicStory['standards'][number];
      const model = MODELS[kind];
      const standard = sayList(
        reader,
        alike.map(({ name }) => shortened(name, 80)),
      );
      return {
        model,
        claimable,
        physical: Math.min(...alike.map(({ physical }) => physical)),
        sentence: t(model.claim, { goods, standard, share: sayShare(reader, claimable) }),
      };
    });
  if (!strongest)
    return card(
      reader,
      certifiedShare,
      t('{{share}} of {{goods}} comes from growers in good standing.', inGoodStanding),
      [
        html`<small
          >${t('That was their status with their own group when it was bought. The lot is not certified under any standard.')}</small
        >`,
        declared,
      ],
    );

  const inFact =
    strongest.model === MODELS.credits
      ? strongest.physical > 0 &&
        t('In this lot itself, {{share}} of {{goods}} comes from such certified growers.', {
          goods,
          share: sayShare(reader, strongest.physical),
        })
      : certifiedShare - strongest.claimable >= LEAST_SHOWN_SHARE &&
        t(
          'In all, {{share}} of {{goods}} comes from growers in good standing. That also counts harvests that this certification does not cover.',
          inGoodStanding,
        );
  const more = [
    ...weaker.map(({ model, sentence }) => `${sentence} (${t(model.name)})`),
    weaker.length > 0 &&
      t('The same harvest may count under several standards, so these shares do not add up.'),
    inFact,
  ].filter(Boolean);
  return card(reader, strongest.claimable, strongest.sentence, [
    html`<p class="model"><b>${t(strongest.model.name)}</b> ${t(strongest.model.meaning)}</p>`,
    declared,
    more.length > 0 &&
      html`<details>
        <summary>${t('What else the records show')}</summary>
        ${more.map((line) => html`<small>${line}</small>`)}
      </details>`,
  ]);
}
