import type { View } from '../engine/command.ts';
import { creditRulesOf } from '../standards/credit-rules.ts';
import { standards, type Standard } from '../standards/records.ts';
import { compareKeys } from '../values/order.ts';

/** By family, the mass-balance version whose rules hold now: the last that is applied or, with none, the last that is known. */
export function rulingVersions(held: readonly Standard[]): Map<string, Standard> {
  const replaced = new Set(held.flatMap(({ state, previous_id }) => (state === 'draft' ? [] : previous_id)));
  const balanced = held
    .filter(({ custody, state }) => custody === 'mass_balance' && state !== 'draft')
    .sort(
      (a, b) =>
        Number(a.applied) - Number(b.applied) ||
        Number(replaced.has(b.id)) - Number(replaced.has(a.id)) ||
        compareKeys(a.created_at, b.created_at) ||
        compareKeys(a.id, b.id),
    );
  return new Map(balanced.map((standard) => [standard.family_id, standard]));
}

export const matchesOrigins = (view: View): boolean =>
  view
    .all(standards)
    .some(
      (standard) =>
        standard.custody === 'mass_balance' &&
        standard.state !== 'draft' &&
        creditRulesOf(standard).matches_origin,
    );
