import { followCauses } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import type { Books, Context, View } from '../engine/command.ts';
import { storeVerdict } from '../engine/follower.ts';
import type { CommonRow } from '../engine/record-type.ts';
import { NO_CLAIM, type Claimed } from '../ledger/claimed.ts';
import { purchases, recalls, type Purchase } from '../ledger/records.ts';
import { certificates } from '../standards/records.ts';
import { standings } from '../standings/records.ts';
import { assessPurchase, CLAIM_EXCEPTIONS, type ClaimFacts } from './assess.ts';
import { noteClaimChange } from './claim-changes.ts';
import { excessOf, hasQuotas, mayHaveLimit, quotaRecordsOf, type Excess } from './quota.ts';
import { settleBoughtLot } from './settle-lots.ts';

export const claimFactsOf = (view: View, producerId: string): ClaimFacts => ({
  history: view.where(standings, 'producer_id', producerId),
  certificates: view.all(certificates),
});

const excessIn = (books: Books, producerId: string): Map<string, Excess> =>
  hasQuotas(books.org) ? excessOf(quotaRecordsOf(books, producerId)) : new Map();

/** What judging a new purchase from the producer reads. */
export function readHarvestFacts(view: View, producerId: string | undefined): void {
  if (!producerId) return;
  claimFactsOf(view, producerId);
  view.all(recalls);
  const records = quotaRecordsOf(view, producerId);
  if (records.rules.some((rule) => rule.yield_kg_per_ha)) records.plots();
  if (mayHaveLimit(records)) records.purchases();
}

/** What judging all of a producer's purchases reads. */
export function readHarvests(view: View, producerId: string | undefined): void {
  readHarvestFacts(view, producerId);
  for (const { id } of view.where(purchases, 'producer_id', producerId))
    view.where(exceptions, 'purchase_id', id);
}

/** Stores a purchase's verdict and exceptions. Gives the purchase, which is the same object if nothing changed. */
function settle(
  books: Books,
  changeId: string,
  purchase: Purchase,
  excess: Excess | undefined,
  isNew = false,
): Purchase {
  const { id: purchase_id, producer_id, lot_id } = purchase;
  const { verdict, causes } = assessPurchase(purchase, claimFactsOf(books, producer_id), excess);
  const stored = isNew
    ? []
    : books
        .where(exceptions, 'purchase_id', purchase_id)
        .filter(({ kind }) => CLAIM_EXCEPTIONS.includes(kind));
  followCauses(books, changeId, { purchase_id, producer_id, lot_id }, stored, causes);
  return storeVerdict(books, purchases, purchase, verdict);
}

/** Judges a producer's purchases again, and gives the lots of those that changed. */
export function settleHarvests(books: Books, changeId: string, producerId: string): string[] {
  const excess = excessIn(books, producerId);
  claimFactsOf(books, producerId);
  return books
    .where(purchases, 'producer_id', producerId)
    .filter((purchase) => settle(books, changeId, purchase, excess.get(purchase.id)) !== purchase)
    .map(({ lot_id }) => lot_id);
}

/** The claims that a new purchase's device worked out, from what it had heard of. */
function claimsShown(context: Context, purchase: Purchase): Claimed {
  if (purchase.seller_name) return NO_CLAIM;
  const heard = <Each extends CommonRow>(rows: readonly Each[]): Each[] =>
    rows.filter((row) => context.heardOf(row));
  const [facts, quota] = [
    claimFactsOf(context, purchase.producer_id),
    quotaRecordsOf(context, purchase.producer_id),
  ];
  const known = {
    ...quota,
    estimates: heard(quota.estimates),
    purchases: () =>
      heard(context.where(purchases, 'producer_id', purchase.producer_id)).filter(
        ({ deleted_at }) => !deleted_at,
      ),
  };
  return assessPurchase(
    { ...purchase, arrived_on: purchase.entry === 'live' ? null : context.actedOn },
    { history: heard(facts.history), certificates: heard(facts.certificates) },
    purchase.over_g > 0 ? excessOf(known).get(purchase.id) : undefined,
  ).verdict;
}

/** Judges a new purchase, and gives the lots of the later ones that it pushes over the estimate. */
export function settleNewPurchase(context: Context, bought: Purchase): string[] {
  const excess = excessIn(context, bought.producer_id);
  const purchase = settle(context, context.changeId, bought, excess.get(bought.id), true);
  const lot = settleBoughtLot(context, purchase);
  if (context.seenStep !== undefined)
    noteClaimChange(context, lot, claimsShown(context, purchase), context.now);
  return [...excess].flatMap(([id, found]) => {
    const other = context.need(purchases, id);
    const isPushed = other.over_g !== found.over_g || other.counted_ha !== found.counted_ha;
    return isPushed ? [settle(context, context.changeId, other, found).lot_id] : [];
  });
}
