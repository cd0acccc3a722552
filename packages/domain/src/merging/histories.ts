import { knownAt } from '../claims/window.ts';
import type { Context } from '../engine/command.ts';
import { purchases } from '../ledger/records.ts';
import { appendEntry } from '../standings/decisions.ts';
import { standings, type Standing } from '../standings/records.ts';
import { blocksPurchases, currentStandings } from '../standings/standings.ts';
import { compareKeys } from '../values/order.ts';

const suspensionsIn = (history: readonly Standing[]): Standing[] =>
  currentStandings(history).filter(({ status }) => status === 'suspended');

/** Makes one status history of two, in the order in which their entries arrived. Purchases count entries, so they follow. */
export function joinHistories(context: Context, from: string, into: string, reason: string): void {
  const historyOf = (id: string): Standing[] =>
    context.where(standings, 'producer_id', id).sort((a, b) => a.position - b.position);
  const [kept, twins] = [historyOf(into), historyOf(from)];
  const joined = [...kept, ...twins]
    .sort((a, b) => compareKeys(a.created_at, b.created_at))
    .map(({ id }, index) => context.update(standings, id, { producer_id: into, position: index + 1 }));
  for (const id of [twins.length > 0 ? into : undefined, kept.length > 0 ? from : undefined]) {
    for (const purchase of context.where(purchases, 'producer_id', id))
      context.update(purchases, purchase.id, knownAt(purchase, joined));
  }

  // Whoever gave the one record a good status did not know of the other's suspension, and has not lifted it.
  if (kept.length === 0 || twins.length === 0) return;
  const { today, actor } = context;
  const suspensions = [kept, twins].flatMap(suspensionsIn);
  for (const standard_id of new Set(suspensions.map((entry) => entry.standard_id))) {
    const days = { decided_on: today, counts_from: today, valid_until: today };
    appendEntry(context, {
      producer_id: into,
      standard_id,
      status: 'suspended',
      own_claim_only: !suspensions.some(
        (entry) => entry.standard_id === standard_id && blocksPurchases(entry),
      ),
      reason,
      actor_id: actor.user_id,
      ...days,
    });
  }
}
