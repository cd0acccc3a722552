import { dayFromNow } from '../../support/certification.ts';
import type { SentChange } from '../network.ts';

/** Stands for `certified_share` among the claims, and for an organization's own rules among the standards. */
export const ANY = 'any';

/** The most that each purchase may claim. `exceptions` and `inspections` only tell what an id refers to. */
export function modelOfStandings(applied: SentChange[], exceptions: any[], inspections: any[]) {
  const families = new Map<string, string>();
  const familyOf = (id: string) => families.get(id)!;
  const standings = new Map<string, Map<string, string>>();
  const majorFindings = new Map<string, string>();
  const sellers = new Map<string, string>();
  const earnable = new Map<string, Set<string>>();

  const certificates = new Map<string, any>();
  /** What standings earned each purchase, which a later certificate may cover. */
  const uncovered: { purchaseId: string; orgId: string; family: string }[] = [];
  const withdrawn = new Set<string>();

  /** With a day's margin for the organization's time zone. */
  function hasEnded(orgId: string, family: string) {
    const held = [...certificates.values()].filter(
      ({ org_id, standard_id }) => org_id === orgId && familyOf(standard_id) === family,
    );
    return (
      held.some(({ valid_until }) => valid_until < dayFromNow(-1)) &&
      held.every(({ valid_from, valid_until }) => valid_until < dayFromNow(-1) || valid_from > dayFromNow(1))
    );
  }

  function certify(fields: any, org_id: string) {
    certificates.set(fields.id, { ...certificates.get(fields.id), ...fields, org_id });
    for (const { purchaseId, orgId, family } of uncovered)
      if (!hasEnded(orgId, family) && !withdrawn.has(purchaseId))
        earnable.get(purchaseId)!.add(ANY).add(family);
  }

  function decide(producerId: string, family: string, status: string) {
    const held = standings.get(producerId) ?? new Map<string, string>();
    if (family !== ANY) held.delete(ANY);
    standings.set(producerId, held.set(family, status));
  }

  function earn(orgId: string, purchaseId: string, producerId = sellers.get(purchaseId)!) {
    const held = [...(standings.get(producerId) ?? [])];
    const good = held
      .filter(([, status]) => status === 'compliant' || status === 'certified')
      .map(([family]) => family);
    const isBarred =
      held.some(([, status]) => status === 'suspended') || [...majorFindings.values()].includes(producerId);
    sellers.set(purchaseId, producerId);
    const covered = good.filter((family) => !hasEnded(orgId, family));
    earnable.set(purchaseId, new Set(isBarred || covered.length === 0 ? [] : [ANY, ...covered]));
    if (!isBarred) uncovered.push(...good.map((family) => ({ purchaseId, orgId, family })));
  }

  const RULES: Record<string, (data: any, orgId: string) => unknown> = {
    'certificate.create': certify,
    'certificate.update': certify,
    'certificate.archive': ({ id }) => certificates.delete(id),
    'standard.create': ({ id, previous_id }) => families.set(id, previous_id ? familyOf(previous_id) : id),
    'producer.set_status'({ producer_id, standard_id, status }) {
      const named = standard_id
        ? [familyOf(standard_id)]
        : [...(standings.get(producer_id)?.keys() ?? [ANY])];
      for (const family of named) decide(producer_id, family, status);
    },
    'standing.set_many'({ standard_id, status, producers }) {
      for (const { producer_id } of producers) decide(producer_id, familyOf(standard_id), status);
    },
    'inspection.approve'({ inspection_id, status }) {
      const { producer_id, standard_id } = inspections.find(({ id }) => id === inspection_id);
      decide(producer_id, familyOf(standard_id), status);
    },
    'finding.record': ({ id, producer_id, severity }) =>
      severity === 'major' && majorFindings.set(id, producer_id),
    'finding.close': ({ id }) => majorFindings.delete(id),
    'purchase.record': ({ id, producer_id }, orgId) => earn(orgId, id, producer_id),
    'purchase.correct': ({ purchase_id, producer_id }, orgId) =>
      producer_id && producer_id !== sellers.get(purchase_id) && earn(orgId, purchase_id, producer_id),
    'exception.resolve'({ exception_id, claim }, orgId) {
      const { purchase_id } = exceptions.find(({ id }) => id === exception_id);
      if (claim === 'restore') {
        withdrawn.delete(purchase_id);
        earn(orgId, purchase_id);
      } else if (claim === 'withdraw') {
        withdrawn.add(purchase_id);
        earnable.set(purchase_id, new Set());
      }
    },
  };
  for (const { type, data, org_id } of applied) RULES[type]?.(data, org_id);
  return { earnable, familyOf };
}
