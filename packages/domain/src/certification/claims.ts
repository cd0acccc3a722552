import { z } from 'zod';
import type { Certificate, Standing } from './records.ts';
import { currentStandings, earnsClaim, overallStatus } from './standings.ts';

/** A share from 0 to 1 for each standard, by the id of its first version. A missing one is 0. */
export const claimsSchema = z.record(z.string(), z.number());

export interface Claimed {
  /** The share under any standing, the organization's own rules included. */
  certified_share: number;
  claims: Record<string, number>;
}

export const NO_CLAIM: Claimed = { certified_share: 0, claims: {} };

/** What a harvest bought today may claim, given the producer's standings. */
export function claimsOf(history: readonly Standing[], today: string): Claimed {
  if (overallStatus(history) === 'suspended') return NO_CLAIM;
  const earning = currentStandings(history).filter((standing) => earnsClaim(standing, today));
  return {
    certified_share: earning.length > 0 ? 1 : 0,
    claims: Object.fromEntries(earning.flatMap(({ standard_id }) => (standard_id ? [[standard_id, 1]] : []))),
  };
}

type Validity = Pick<Certificate, 'standard_id' | 'valid_from' | 'valid_until' | 'deleted_at'>;

/** For each standard that had a certificate and has none on the day, the last that ended. */
export function endedCertificates<Held extends Validity>(all: readonly Held[], day: string): Held[] {
  const latest = new Map<string, Held>();
  for (const held of all.filter(({ deleted_at, valid_from }) => !deleted_at && valid_from <= day))
    if (held.valid_until > (latest.get(held.standard_id)?.valid_until ?? ''))
      latest.set(held.standard_id, held);
  return [...latest.values()].filter(({ valid_until }) => valid_until < day);
}

/** The standards under which a producer's harvest of that day lacks nothing but the group's certificate. */
export function uncoveredStandards(
  history: readonly Standing[],
  held: readonly Validity[],
  day: string,
): string[] {
  const { claims } = claimsOf(history, day);
  return endedCertificates(held, day)
    .map(({ standard_id }) => standard_id)
    .filter((standard) => claims[standard]);
}

/** Leaves out each standard whose certificate had ended on one of the days. One that never had a certificate needs none. */
export function coveredClaims(earned: Claimed, held: readonly Validity[], days: readonly string[]): Claimed {
  const ended = days.flatMap((day) => endedCertificates(held, day)).map(({ standard_id }) => standard_id);
  const all = Object.entries(earned.claims);
  const covered = all.filter(([standard]) => !ended.includes(standard));
  if (covered.length === all.length) return earned;
  return covered.length > 0 ? { ...earned, claims: Object.fromEntries(covered) } : NO_CLAIM;
}

export function lowerClaims(first: Claimed, second: Claimed): Claimed {
  const shared = Object.entries(first.claims)
    .map(([standard, share]) => [standard, Math.min(share, second.claims[standard] ?? 0)] as const)
    .filter(([, share]) => share > 0);
  return {
    certified_share: Math.min(first.certified_share, second.certified_share),
    claims: Object.fromEntries(shared),
  };
}

/** The average of the parts' shares by mass. It is exactly 1 when every part's is, as segregation needs. */
export function blendClaims(parts: readonly (Claimed & { mass_g: number })[]): Claimed {
  let total_g = 0;
  let certified_g = 0;
  const claimed_g = new Map<string, number>();
  for (const { mass_g, certified_share, claims } of parts) {
    total_g += mass_g;
    certified_g += mass_g * certified_share;
    for (const [standard, share] of Object.entries(claims)) {
      claimed_g.set(standard, (claimed_g.get(standard) ?? 0) + mass_g * share);
    }
  }
  if (total_g === 0) return NO_CLAIM;
  return {
    certified_share: certified_g / total_g,
    claims: Object.fromEntries([...claimed_g].map(([standard, grams]) => [standard, grams / total_g])),
  };
}
