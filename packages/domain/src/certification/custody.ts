import type { Claimed } from './claims.ts';
import type { Custody } from './records.ts';

/** What is needed of a standard to judge a claim. Any version will do. */
export interface ClaimedStandard {
  family_id: string;
  name: string;
  custody: Custody;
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
    .map(({ family_id, name, custody }) => {
      const share = claims[family_id] ?? 0;
      return {
        family_id,
        name,
        custody,
        share,
        claimable: custody === 'segregated' && share < 1 ? 0 : share,
      };
    })
    .filter(({ share }) => share > 0)
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** The segregated claims that some of the parts have, and that their blend would not. */
export function claimsLostInBlend(
  parts: readonly Pick<Claimed, 'claims'>[],
  standards: readonly ClaimedStandard[],
): ClaimedStandard[] {
  const families = new Map(standards.map((standard) => [standard.family_id, standard]));
  return [...families.values()].filter(({ family_id, custody }) => {
    const whole = parts.filter(({ claims }) => claims[family_id] === 1).length;
    return custody === 'segregated' && whole > 0 && whole < parts.length;
  });
}
