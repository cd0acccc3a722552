import { z } from 'zod';
import { compareKeys } from '../values/order.ts';
import { sum } from '../values/quantity.ts';

/** A share from 0 to 1 for each standard, by the id of its first version. A missing one is 0. */
export const claimsSchema = z.record(z.string(), z.number());

export interface Claimed {
  /** The share under any standing, the organization's own rules included. */
  certified_share: number;
  claims: Record<string, number>;
}

export const claimedSchema = z.object({ certified_share: z.number(), claims: claimsSchema });

/** Goods that were sold under a mass-balance standard, by its `family_id`, and how much of them. */
export const soldAsSchema = z.object({ standard_id: z.guid(), qty_g: z.number() });
export type SoldAs = z.output<typeof soldAsSchema>;

/** Goods whose claim may rest on credits. See the columns of `lots`. */
export interface Credited extends Claimed {
  held_claim?: Claimed | null;
  physical_claim?: Claimed | null;
}

/** The claim of the goods while their holder had them, whatever they were then sold as. */
export const heldClaimOf = (goods: Credited): Claimed => goods.held_claim ?? claimedBy(goods);

/** What is really in the goods, if credits have given them another claim. */
export const claimBeneathCredits = ({ physical_claim, held_claim }: Credited): Claimed | null =>
  physical_claim ?? held_claim ?? null;

export const physicalClaimOf = (goods: Credited): Claimed => claimBeneathCredits(goods) ?? claimedBy(goods);

export const NO_CLAIM: Claimed = { certified_share: 0, claims: {} };

export const claimedBy = ({ certified_share, claims }: Claimed): Claimed => ({ certified_share, claims });

/** A key that is equal for goods which can be mixed without any of them losing a claim. */
export const claimKey = ({ certified_share, claims }: Claimed): string =>
  JSON.stringify([certified_share, Object.entries(claims).sort(([a], [b]) => compareKeys(a, b))]);

/**
 * The highest share that a blend with any uncertified goods can have. If each blend in a silo halves the
 * uncertified part, after some fifty blends a double would round it to nothing.
 */
const NEARLY_ALL = 1 - 1e-8;

/** The average of the parts' shares by mass. It is 1 when every part's is, and never otherwise, as segregation needs. */
export function blendClaims(parts: readonly (Claimed & { mass_g: number })[]): Claimed {
  if (parts.length <= 1) return claimedBy(parts[0] ?? NO_CLAIM);
  const total_g = sum(parts, ({ mass_g }) => mass_g);
  function average(shareOf: (part: Claimed) => number): number {
    if (parts.every((part) => shareOf(part) === 1)) return 1;
    return Math.min(NEARLY_ALL, sum(parts, (part) => part.mass_g * shareOf(part)) / total_g);
  }
  const families = new Set(parts.flatMap(({ claims }) => Object.keys(claims)));
  return {
    certified_share: average(({ certified_share }) => certified_share),
    claims: Object.fromEntries(
      [...families].map((family) => [family, average(({ claims }) => claims[family] ?? 0)]),
    ),
  };
}

/** The recalls that hold any of the parts, and so whatever is made of them. */
export const holdsOf = (parts: readonly { hold_ids: readonly string[] }[]): string[] =>
  [...new Set(parts.flatMap(({ hold_ids }) => hold_ids))].sort();
