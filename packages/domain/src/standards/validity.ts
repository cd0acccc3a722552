import { compareKeys } from '../values/order.ts';
import type { Certificate } from './records.ts';

/** A decision earns a claim for this long, unless the standard says otherwise. */
export const VALID_MONTHS = 12;

type Validity = Pick<
  Certificate,
  'standard_id' | 'facility_id' | 'valid_from' | 'valid_until' | 'deleted_at' | 'mistake'
>;

/** One that is archived before its end covers the days until then. */
export const covers = ({ valid_from, valid_until, deleted_at }: Validity, day: string): boolean =>
  valid_from <= day && day <= valid_until && (!deleted_at || day < deleted_at.slice(0, 10));

/** Only these bear on what the producers' harvests may claim. */
export const isOfGroup = ({ facility_id, mistake }: Validity): boolean => !facility_id && !mistake;

/**
 * The group's certificates under a standard. For the organization's own rules, given as null, a certificate
 * of any standard counts.
 */
const ofStandard = <Held extends Validity>(all: readonly Held[], family: string | null): Held[] =>
  all.filter((held) => isOfGroup(held) && (family === null || held.standard_id === family));

export const hasCertificate = (all: readonly Validity[], family: string | null, day: string): boolean =>
  ofStandard(all, family).some((held) => covers(held, day));

/**
 * A standard needs no certificate until the group has recorded one, and from then on needs one on every day.
 * For a day that lacks it, this gives the last one before that day or, failing that, the first after.
 */
export function missedCertificate<Held extends Validity>(
  all: readonly Held[],
  family: string | null,
  day: string,
): Held | undefined {
  if (hasCertificate(all, family, day)) return undefined;
  const byEnd = ofStandard(all, family).sort((a, b) => compareKeys(a.valid_until, b.valid_until));
  return byEnd.findLast(({ valid_from }) => valid_from <= day) ?? byEnd[0];
}

/** A certificate takes the place of another of the same standard and the same holder, the group or a site. */
export const isSameLine = (a: Partial<Validity>, b: Partial<Validity>): boolean =>
  a.standard_id === b.standard_id && (a.facility_id ?? null) === (b.facility_id ?? null);

/** The certificates that have run out by the day, each the last of its standard and holder, with no other in its place. */
export function endedCertificates<Held extends Validity>(all: readonly Held[], day: string): Held[] {
  const byEnd = all
    .filter(({ mistake, valid_from }) => !mistake && valid_from <= day)
    .sort((a, b) => compareKeys(a.valid_until, b.valid_until));
  return byEnd.filter((held) => {
    const line = byEnd.filter((other) => isSameLine(other, held));
    return held === line.at(-1) && held.valid_until < day && !line.some((other) => covers(other, day));
  });
}
