import type { Context, View } from '../engine/command.ts';
import type { Purchase } from '../ledger/records.ts';
import { addToOwed, costOf, exactly, insertEntry } from './account.ts';
import { accounts, prices } from './records.ts';

type Deal = Pick<Purchase, 'id' | 'producer_id' | 'date' | 'net_g' | 'price_per_kg' | 'currency'> & {
  paid?: boolean;
  paid_earlier?: boolean;
};

export function readTerms(view: View, producerId: string): void {
  view.all(prices);
  view.where(accounts, 'producer_id', producerId);
}

/** Puts a new purchase on the producer's account. It is paid if that was done on the spot, or an advance covers it. */
export function bookPurchase(context: Context, deal: Deal): Pick<Purchase, 'paid' | 'paid_on'> {
  const { id: purchase_id, producer_id, currency, date } = deal;

  if (deal.paid)
    insertEntry(context, {
      producer_id,
      purchase_id,
      kind: 'payment',
      method: 'cash',
      amount: exactly(costOf(deal), currency),
      currency,
      date,
      ...(deal.paid_earlier && { agent_id: null }),
    });
  const paid = deal.paid || addToOwed(context, producer_id, currency, costOf(deal)).lte(0);
  return { paid, paid_on: paid ? date : null };
}
