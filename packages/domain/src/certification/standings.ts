import type { Standing, Status } from './records.ts';

/** A decision earns a claim for this long, unless the standard says otherwise. */
export const VALID_MONTHS = 12;

const WORST_TO_BEST: readonly Status[] = ['registered', 'in_conversion', 'compliant', 'certified'];

/** The latest entry under each standard. The organization's own rules count only until there is another. */
export function currentStandings(history: readonly Standing[]): Standing[] {
  const latest = new Map<string | null, Standing>();
  for (const entry of history) {
    if (entry.position > (latest.get(entry.standard_id)?.position ?? 0)) latest.set(entry.standard_id, entry);
  }
  if (latest.size > 1) latest.delete(null);
  return [...latest.values()];
}

/** Any suspension suspends the producer; otherwise the best standing counts. */
export function overallStatus(history: readonly Standing[]): Status {
  const held = new Set(currentStandings(history).map((standing) => standing.status));
  if (held.has('suspended')) return 'suspended';
  return WORST_TO_BEST.findLast((status) => held.has(status)) ?? 'registered';
}

export const isGood = (status: Status): boolean => status === 'compliant' || status === 'certified';

/**
 * The day from which a decision counts that was made on paper on `since`. It never reaches back past an entry
 * that gave no claim, such as a suspension.
 */
export const countsFrom = (history: readonly Standing[], family: string | null, since: string): string =>
  history
    .filter(({ standard_id }) => standard_id === null || standard_id === family)
    .filter(({ status, withheld }) => !isGood(status) || withheld)
    .reduce((day, { decided_on }) => (decided_on > day ? decided_on : day), since);

export const earnsClaim = (standing: Standing, today: string): boolean =>
  isGood(standing.status) && !standing.withheld && today <= standing.valid_until;

/** The status stays, but harvests earn no claim. */
export const hasLapsed = (standing: Standing, today: string): boolean =>
  isGood(standing.status) && !earnsClaim(standing, today);
