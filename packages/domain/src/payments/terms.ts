import type { Claimed } from '../certification/claims.ts';
import { openException, type ExceptionSubject } from '../certification/exceptions.ts';
import type { Context, View } from '../commands/command.ts';
import { purchases, type Purchase } from '../lots/records.ts';
import { plots } from '../plots/records.ts';
import { seasons } from '../seasons/records.ts';
import { isModuleOn } from '../organizations/records.ts';
import { toKg } from '../quantity.ts';
import { addToOwed, costOf, exactly, insertEntry } from './account.ts';
import { isBelowFloor, priceFor } from './prices.ts';
import { quotaOf, withinQuota, type Harvest } from './quota.ts';
import { accounts, estimates, harvestRules, prices } from './records.ts';

type Deal = Harvest &
  Pick<Purchase, 'id' | 'net_g' | 'price_per_kg' | 'currency'> & { grade?: string | null; paid?: boolean };

export function readTerms(view: View, producerId: string): void {
  view.all(prices);
  view.all(seasons);
  view.where(accounts, 'producer_id', producerId);
  const hasYields = view.all(harvestRules).some((rule) => rule.yield_kg_per_ha);
  if (hasYields) view.where(plots, 'producer_id', producerId);
  if (view.where(estimates, 'producer_id', producerId).length > 0 || hasYields)
    view.where(purchases, 'producer_id', producerId);
}

/** What is over the estimate is bought, but earns no claim. The server counts every device's purchases. */
export function claimsUnderQuota(
  context: Context,
  deal: Deal,
  earned: Claimed,
  subject: ExceptionSubject,
): ReturnType<typeof withinQuota> {
  const quota = isModuleOn(context.org, 'payments') ? quotaOf(context, deal) : undefined;
  const over_g = quota ? Math.max(0, deal.net_g - quota.remaining_g) : 0;
  if (quota && over_g > 0)
    openException(context, 'over_estimate', subject, {
      over: toKg(over_g),
      estimate: toKg(quota.estimate_g),
    });
  return withinQuota(earned, deal.net_g, over_g);
}

/** Puts a new purchase on the producer's account. It is paid if that was done on the spot, or an advance covers it. */
export function bookPurchase(
  context: Context,
  deal: Deal,
  subject: ExceptionSubject,
): Pick<Purchase, 'paid' | 'paid_on'> {
  const { id: purchase_id, producer_id, currency, date } = deal;
  const listed = priceFor(context.all(prices), deal);
  if (isBelowFloor(listed, deal))
    openException(context, 'price_below_floor', subject, {
      price: deal.price_per_kg,
      floor: String(listed?.floor_per_kg),
      currency,
    });

  if (deal.paid)
    insertEntry(context, {
      producer_id,
      purchase_id,
      kind: 'payment',
      method: 'cash',
      amount: exactly(costOf(deal), currency),
      currency,
      date,
    });
  const paid = deal.paid || addToOwed(context, producer_id, currency, costOf(deal)).lte(0);
  return { paid, paid_on: paid ? date : null };
}
