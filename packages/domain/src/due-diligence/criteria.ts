import type { Rating } from '../engine/regulation.ts';
import type { Translator } from '../locales/catalogues.ts';
import { msg } from '../values/text.ts';
import type { DiligenceFacts } from './facts.ts';

/** The laws of the country of production that the goods must have kept, under Article 2(40). */
export const LEGALITY_LABELS = {
  land: msg('Rights to use the land'),
  environment: msg('Protection of the environment'),
  third_parties: msg('Rights of third parties'),
  labour: msg('Labour rights'),
  human_rights: msg('Human rights'),
  consent: msg('Free, prior and informed consent'),
  tax: msg('Tax, anti-corruption, trade and customs'),
};
export type LegalityArea = keyof typeof LEGALITY_LABELS;
export const LEGALITY_AREAS = Object.keys(LEGALITY_LABELS) as LegalityArea[];

/** The criteria of Article 10(2), in its order from (a) to (n). */
export const CRITERION_LABELS = {
  rating: msg('The country’s risk rating'),
  forests: msg('Forests in the area of production'),
  indigenous_peoples: msg('Indigenous peoples in the area'),
  consultation: msg('Consultation with them in good faith'),
  land_claims: msg('Their claims to the land'),
  deforestation: msg('How common deforestation is there'),
  reliability: msg('How reliable the information is'),
  governance: msg('Corruption, enforcement, rights, conflict and sanctions'),
  complexity: msg('How complex the chain is'),
  mixing: msg('Circumvention, or mixing with unknown origins'),
  expert_groups: msg('Conclusions of the Commission’s expert groups'),
  concerns: msg('Substantiated concerns and past breaches'),
  other_signs: msg('Any other sign of risk'),
  certification: msg('Certification'),
};
export type Criterion = keyof typeof CRITERION_LABELS;
export const CRITERIA = Object.keys(CRITERION_LABELS) as Criterion[];

export const RISK_LEVELS = ['negligible', 'concern'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export const RISK_LEVEL_LABELS: Record<RiskLevel, string> = {
  negligible: msg('Negligible'),
  concern: msg('Concern'),
};

export const RATING_LABELS: Record<Rating, string> = {
  low: msg('Low risk'),
  standard: msg('Standard risk'),
  high: msg('High risk'),
};

/** Cooperative, exporter, importer, maker: more sales than these make a chain hard to see through. */
const USUAL_SALES = 3;

const riskIf = (isConcern: boolean): RiskLevel => (isConcern ? 'concern' : 'negligible');

/** What the records say of each criterion that they bear on. A person judges the rest. */
export function suggestedRisks(facts: DiligenceFacts): Partial<Record<Criterion, RiskLevel>> {
  return {
    rating: riskIf(facts.countries.some(({ rating }) => rating === 'high')),
    forests: riskIf(!facts.is_clear),
    deforestation: riskIf(!facts.is_clear || facts.overruled_plots > 0),
    reliability: riskIf(facts.declared_share + facts.overruled_plots + facts.self_screened_plots > 0),
    complexity: riskIf(facts.sales > USUAL_SALES),
    mixing: riskIf(!facts.is_located),
    ...(facts.is_recalled && { concerns: 'concern' }),
    ...(facts.certified_share === 1 && { certification: 'negligible' }),
  };
}

/** Article 13: goods from low-risk countries alone need only a look at the chain, unless something speaks against them. */
export function criteriaFor(facts: DiligenceFacts): Criterion[] {
  const isLow = facts.countries.length > 0 && facts.countries.every(({ rating }) => rating === 'low');
  return isLow && facts.is_clear && !facts.is_recalled ? ['complexity', 'mixing'] : CRITERIA;
}

interface Wording {
  t: Translator;
  percent: (share: number) => string;
  countryName: (code: string) => string;
}

/** The figures behind the suggestions, for the screen and the dossier. */
export function findingsOf(
  facts: DiligenceFacts,
  { t, percent, countryName }: Wording,
): Partial<Record<Criterion, string>> {
  const screened = facts.is_clear
    ? t('Every plot is clear of forest loss after 2020.')
    : t('Not every plot is known to be clear of forest loss.');
  const overruled = t('Plots that a manager decided against the data: {{count}}.', {
    count: String(facts.overruled_plots),
  });
  return {
    rating: facts.countries
      .map(({ country, rating }) => `${countryName(country)}: ${t(RATING_LABELS[rating])}`)
      .join(', '),
    forests: screened,
    deforestation: `${screened} ${overruled}`,
    reliability: [
      t('{{share}} rests on plot files from outside this server.', { share: percent(facts.declared_share) }),
      overruled,
      t('Plots screened only against a supplier’s own forest data: {{count}}.', {
        count: String(facts.self_screened_plots),
      }),
    ].join(' '),
    complexity: t('Sales on the longest way here: {{count}}.', { count: String(facts.sales) }),
    mixing: facts.is_located ? t('All of it is traced to plots.') : t('Some of it is not traced to plots.'),
    concerns: facts.is_recalled ? t('The goods are under a recall.') : undefined,
    certification: t('{{share}} certified', { share: percent(facts.certified_share) }),
  };
}
