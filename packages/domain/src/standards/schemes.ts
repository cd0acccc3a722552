import { idFromName } from '../values/ids.ts';
import type { Custody } from './records.ts';

/** Certification schemes that many organizations hold, each under a checklist of its own. */
export const SCHEME_NAMES = {
  fairtrade: 'Fairtrade',
  rainforest_alliance: 'Rainforest Alliance',
  eu_organic: 'EU Organic',
  usda_organic: 'USDA Organic',
  jas_organic: 'JAS Organic',
  fair_trade_usa: 'Fair Trade USA',
  fair_for_life: 'Fair for Life',
  ars_1000: 'ARS 1000',
  four_c: '4C',
  cafe_practices: 'C.A.F.E. Practices',
  bird_friendly: 'Bird Friendly',
  demeter: 'Demeter',
  rspo: 'RSPO',
  bonsucro: 'Bonsucro',
} as const;

export type Scheme = keyof typeof SCHEME_NAMES;
export const SCHEMES = Object.keys(SCHEME_NAMES) as [Scheme, ...Scheme[]];

/**
 * Whoever names a scheme keeps standings and claims under this id, so their goods blend into one claim.
 * Goods that were kept apart and goods that were mixed are different claims under any scheme.
 */
export const familyOfScheme = (scheme: Scheme, custody: Custody): string =>
  idFromName(`scheme ${scheme} ${custody}`);

/** A scheme's claim goes by the scheme's name, whatever each holder calls its checklist. */
export const claimName = ({ name, scheme }: { name: string; scheme?: Scheme | null }): string =>
  scheme ? SCHEME_NAMES[scheme] : name;
