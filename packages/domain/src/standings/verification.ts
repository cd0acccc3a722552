import { z } from 'zod';
import type { Assessment } from '../audits/records.ts';
import { FACILITY_KINDS } from '../base/organizations/records.ts';
import { isGood } from '../farms/producers/status.ts';
import type { Certificate } from '../standards/records.ts';
import { covers, isOfGroup, VALID_MONTHS } from '../standards/validity.ts';
import { monthsAfter } from '../values/calendar.ts';
import { compareNames } from '../values/order.ts';
import { sum } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import type { Standing } from './records.ts';
import { blocksPurchases, currentStandings, dayOfEntry, hasLapsed, isWithheld } from './standings.ts';

/** Who vouches for a step of the chain, the strongest first. */
export const VERIFIERS = ['independent', 'internal', 'self_declared'] as const;
export type Verifier = (typeof VERIFIERS)[number];

export const VERIFIER_WORDS: Record<Verifier, string> = {
  independent: msg('Independently certified'),
  internal: msg('Checked internally'),
  self_declared: msg('Self-declared'),
};

export const verifiedStepSchema = z.object({
  step: z.enum(['farm', ...FACILITY_KINDS]),
  verified: z
    .array(
      z.object({
        level: z.enum(VERIFIERS),
        share: z
          .number()
          .describe("Of the lot's mass for farms, and otherwise of the sites of that kind that it passed."),
        by: z.array(z.string()).describe('The certification bodies.'),
      }),
    )
    .describe('The strongest first. Empty if nobody vouches for the step.'),
});
export type VerifiedStep = z.output<typeof verifiedStepSchema>;

export interface Vouching {
  level: Verifier;
  by: string[];
}

export interface SiteFile {
  history: readonly Standing[];
  certificates: readonly Certificate[];
  /** Those that its organization answered about it, or about all its sites. */
  assessments: readonly Assessment[];
}

function vouchingOn({ history, certificates, assessments }: SiteFile, day: string): Vouching | undefined {
  const known = history.filter((entry) => dayOfEntry(entry) <= day);
  const current = currentStandings(known);
  const suspended = current.filter(({ status }) => status === 'suspended');
  if (suspended.some(blocksPurchases)) return undefined;
  const valid = certificates.filter(
    (held) =>
      !held.mistake &&
      covers(held, day) &&
      !isWithheld(known, held.standard_id) &&
      !suspended.some(({ standard_id }) => standard_id === held.standard_id),
  );
  if (valid.length > 0) return { level: 'independent', by: valid.map(({ body }) => body) };
  // A status that a manager set with no visit behind it is the organization's own word.
  const good = current.filter((standing) => isGood(standing.status) && !hasLapsed(standing, day));
  const wasVisited = ({ standard_id }: Standing): boolean =>
    known.some(
      (entry) =>
        entry.standard_id === standard_id && entry.kind === 'visit' && entry.set_aside !== 'retracted',
    );
  if (good.some(wasVisited)) return { level: 'internal', by: [] };
  const isDeclared = assessments.some(
    ({ state, answered_on, critical_failures }) =>
      (state === 'answered' || state === 'accepted') &&
      critical_failures === 0 &&
      answered_on !== null &&
      answered_on <= day &&
      day <= monthsAfter(answered_on, VALID_MONTHS),
  );
  return good.length > 0 || isDeclared ? { level: 'self_declared', by: [] } : undefined;
}

/** What held on each of the days on which goods were at a site. The weakest day counts. */
export function vouchingForSite(file: SiteFile, days: readonly string[]): Vouching | undefined {
  const found = days.map((day) => vouchingOn(file, day));
  if (found.includes(undefined)) return undefined;
  const level = VERIFIERS.findLast((each) => found.some((vouching) => vouching?.level === each));
  return (
    level && { level, by: level === 'independent' ? found.flatMap((vouching) => vouching?.by ?? []) : [] }
  );
}

/**
 * Who vouches for a harvest: the certification bodies whose certificates covered its day or, without any, the
 * organization itself.
 */
export function vouchingForHarvest(
  families: readonly string[],
  held: readonly Certificate[],
  day: string,
): Vouching {
  const valid = held.filter(
    (each) => isOfGroup(each) && families.includes(each.standard_id) && covers(each, day),
  );
  return valid.length > 0
    ? { level: 'independent', by: valid.map(({ body }) => body) }
    : { level: 'internal', by: [] };
}

export const addUpVouchings = (parts: readonly (Vouching & { share: number })[]): VerifiedStep['verified'] =>
  VERIFIERS.flatMap((level) => {
    const own = parts.filter((part) => part.level === level);
    const share = Math.min(
      1,
      sum(own, (part) => part.share),
    );
    return share > 0
      ? { level, share, by: [...new Set(own.flatMap(({ by }) => by))].sort(compareNames) }
      : [];
  });

/** Whether a share is the whole, allowing for the rounding of floating-point sums. */
export const isWhole = (share: number): boolean => share > 1 - 1e-9;
