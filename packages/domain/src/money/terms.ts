import Big from 'big.js';
import type { Context, View } from '../engine/command.ts';
import { refuse } from '../engine/refusals.ts';
import type { Purchase } from '../ledger/records.ts';
import { accountOf, addToOwed, costOf, exactly, insertEntry, needPayable, type Priced } from './account.ts';
import { repaymentDue, repayPercentOn } from './loans.ts';
import { accounts, loans, prices, type Payment } from './records.ts';

type Deal = Priced &
  Pick<Purchase, 'id' | 'producer_id' | 'date'> & {
    paid?: boolean;
    paid_earlier?: boolean;
    repayment?: string | null;
  };

export function readTerms(view: View, producerId: string): void {
  view.all(prices);
  if (view.where(accounts, 'producer_id', producerId).some(({ loan }) => Number(loan) > 0))
    view.where(loans, 'producer_id', producerId);
}

/** What the scale withheld, if it says so. Otherwise the loan's rule applies, unless the whole was paid in cash. */
function repaymentOf(context: Context, deal: Deal): Big {
  const { producer_id, currency, repayment } = deal;
  if (repayment) {
    if (costOf(deal).lt(repayment))
      refuse('field_too_large', { field: 'repayment', maximum: costOf(deal).toNumber() });
    return new Big(needPayable(repayment, currency, 'repayment'));
  }
  const left = deal.paid ? '0' : (accountOf(context, producer_id, currency)?.loan ?? '0');
  if (Number(left) === 0) return new Big(0);
  const percent = repayPercentOn(context.where(loans, 'producer_id', producer_id), deal);
  return new Big(repaymentDue(costOf(deal), percent, left, currency));
}

/**
 * Works a repayment out again for a purchase whose worth, day or seller was put right. The old one is to be
 * reversed, so the loan that it went to counts as that much larger.
 */
export function repaymentAfterCorrection(context: Context, old: Payment, deal: Deal): string {
  const { producer_id, currency } = deal;
  const isSameLoan = old.producer_id === producer_id && old.currency === currency;
  const left = new Big(accountOf(context, producer_id, currency)?.loan ?? 0).plus(
    isSameLoan ? old.amount : 0,
  );
  const percent = repayPercentOn(context.where(loans, 'producer_id', producer_id), deal);
  return repaymentDue(costOf(deal), percent, left.toFixed(), currency);
}

/** Puts a new purchase on the producer's account. It is paid if that was done on the spot, or an advance covers it. */
export function bookPurchase(context: Context, deal: Deal): Pick<Purchase, 'paid' | 'paid_on'> {
  const { id: purchase_id, producer_id, currency, date } = deal;
  const [entry, repaid] = [{ producer_id, purchase_id, currency, date }, repaymentOf(context, deal)];
  const rest = costOf(deal).minus(repaid);
  if (deal.paid)
    insertEntry(context, {
      ...entry,
      kind: 'payment',
      method: 'cash',
      amount: exactly(rest, currency),
      ...(deal.paid_earlier && { agent_id: null }),
    });
  if (repaid.gt(0))
    insertEntry(context, {
      ...entry,
      kind: 'deduction',
      repays_loan: true,
      amount: exactly(repaid, currency),
    });

  const paid = deal.paid || addToOwed(context, producer_id, currency, rest).lte(0) || rest.eq(0);
  return { paid, paid_on: paid ? date : null };
}
