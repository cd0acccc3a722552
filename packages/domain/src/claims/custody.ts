import { claimBeneathCredits, type Claimed, type Credited } from '../ledger/claimed.ts';
import type { Custody } from '../standards/records.ts';
import { claimName, type Scheme } from '../standards/schemes.ts';
import { compareNames } from '../values/order.ts';
import { sum } from '../values/quantity.ts';

/** What is needed of a standard to judge a claim. Any version will do. */
export interface ClaimedStandard {
  family_id: string;
  name: string;
  custody: Custody;
  scheme?: Scheme | null;
}

export interface Claim extends ClaimedStandard {
  /** How much of the goods came from producers in good standing. */
  share: number;
  /** How much may be sold as certified: the share under mass balance, all or nothing when segregated. */
  claimable: number;
}

/** What may really be claimed, by name. A share under a standard that is not given is left out. */
export function judgeClaims(claims: Claimed['claims'], standards: readonly ClaimedStandard[]): Claim[] {
  const families = new Map(standards.map((standard) => [standard.family_id, standard]));
  return [...families.values()]
    .map((standard) => {
      const { family_id, custody } = standard;
      const share = claims[family_id] ?? 0;
      return {
        family_id,
        name: claimName(standard),
        custody,
        share,
        claimable: custody === 'segregated' && share < 1 ? 0 : share,
      };
    })
    .filter(({ share }) => share > 0)
    .sort((a, b) => compareNames(a.name, b.name));
}

/** The segregated claims that some of the parts have, and that their blend would not. */
export function claimsLostInBlend(
  parts: readonly Pick<Claimed, 'claims'>[],
  standards: readonly ClaimedStandard[],
): ClaimedStandard[] {
  const families = new Map(standards.map((standard) => [standard.family_id, standard]));
  return [...families.values()]
    .filter(({ family_id, custody }) => {
      const whole = parts.filter(({ claims }) => claims[family_id] === 1).length;
      return custody === 'segregated' && whole > 0 && whole < parts.length;
    })
    .map((standard) => ({ ...standard, name: claimName(standard) }));
}

/**
 * How much of some goods may be sold as certified: under one standard or, without `family`, under any. What a
 * segregated standard has lost by mixing is certified under none.
 */
export function claimableShare(goods: Claimed, known: readonly ClaimedStandard[], family?: string): number {
  const judged = judgeClaims(goods.claims, known);
  if (family) return judged.find(({ family_id }) => family_id === family)?.claimable ?? 0;
  const lost = sum(judged, ({ share, claimable }) => share - claimable);
  // A remainder below 1e-9 comes from floating-point rounding, and counts as nothing.
  const rest = goods.certified_share - lost > 1e-9 || lost === 0 ? goods.certified_share - lost : 0;
  return Math.max(rest, ...judged.map(({ claimable }) => claimable));
}

/** `share` is the part of the goods that really came from certified farms. With `credits`, as much was bought, and may be in other goods. */
export type ClaimModel = 'segregated' | 'share' | 'credits';

/** What the claim of a lot or a shipment under a standard rests on. */
export function claimModelOf(
  goods: Credited,
  { family_id, custody }: Pick<ClaimedStandard, 'family_id' | 'custody'>,
): ClaimModel {
  if (custody === 'segregated') return 'segregated';
  const beneath = claimBeneathCredits(goods);
  return beneath && (goods.claims[family_id] ?? 0) - (beneath.claims[family_id] ?? 0) > 1e-9
    ? 'credits'
    : 'share';
}
