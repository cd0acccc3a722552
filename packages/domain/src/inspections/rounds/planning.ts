import type { User } from '../../base/organizations/records.ts';
import { compareKeys } from '../../values/order.ts';
import type { Subject } from '../subjects.ts';
import { mayVisit } from './commands.ts';
import { RISKS, type Risk } from './records.ts';

/** Below this score, the last visit is a reason to go again. */
const LOW_SCORE = 70;

/** What is known of a producer or site under a round's standards. */
export interface TrackRecord {
  last_score: number | null;
  /** Null if there has been no visit. */
  last_critical_failures: number | null;
  overdue_actions: number;
  over_estimates: number;
  has_lapsed: boolean;
}

const IS_AT_RISK: Record<Risk, (known: TrackRecord) => boolean> = {
  critical_failure: ({ last_critical_failures }) => Boolean(last_critical_failures),
  overdue_action: ({ overdue_actions }) => overdue_actions > 0,
  over_estimate: ({ over_estimates }) => over_estimates > 0,
  lapsed: ({ has_lapsed }) => has_lapsed,
  low_score: ({ last_score }) => last_score !== null && last_score < LOW_SCORE,
  never_inspected: ({ last_critical_failures }) => last_critical_failures === null,
};

export const gravestRisk = (known: TrackRecord): Risk | null =>
  RISKS.find((risk) => IS_AT_RISK[risk](known)) ?? null;

export interface Candidate extends Subject {
  section_id: string | null;
  village: string | null;
  risk: Risk | null;
}

/**
 * Shares visits evenly among the inspectors who may make them. Each takes a run of neighbours, so that few villages
 * are split. Whoever no inspector may visit is left out.
 */
export function dealOut<Visit extends Candidate>(
  candidates: readonly Visit[],
  inspectors: readonly User[],
): (Visit & { inspector_id: string })[] {
  const groups = new Map<string, { able: string[]; members: Visit[] }>();
  for (const candidate of candidates) {
    const able = inspectors
      .filter((user) => mayVisit(user, candidate.section_id, Boolean(candidate.facility_id)))
      .map(({ id }) => id);
    const group = groups.get(able.join()) ?? { able, members: [] };
    group.members.push(candidate);
    if (able.length > 0) groups.set(able.join(), group);
  }
  const loads = new Map<string, number>();
  const loadOf = (id: string): number => loads.get(id) ?? 0;
  // Producers whom few inspectors can visit are dealt out first. The others then fill up the lighter loads.
  return [...groups.values()]
    .sort((a, b) => a.able.length - b.able.length)
    .flatMap(({ able, members }) => {
      const turns = members
        .map(() => {
          const lightest = able.reduce((best, id) => (loadOf(id) < loadOf(best) ? id : best));
          loads.set(lightest, loadOf(lightest) + 1);
          return lightest;
        })
        .sort(compareKeys);
      return members
        .sort((a, b) => compareKeys(`${a.section_id} ${a.village}`, `${b.section_id} ${b.village}`))
        .map((member, index) => ({ ...member, inspector_id: turns[index] as string }));
    });
}
