import Big from 'big.js';
import type { View } from '../engine/command.ts';
import { storeVerdict, type Follower } from '../engine/follower.ts';
import { decimalsOf } from '../values/money.ts';
import { compareKeys } from '../values/order.ts';
import { exactly, markPaid, postEntry } from './account.ts';
import { accounts, loans, payments, type Account, type Loan, type Payment } from './records.ts';

type Terms = Pick<Loan, 'currency' | 'date' | 'repay_percent' | 'created_at' | 'deleted_at'>;

/** The rule of the latest loan holds for all of a producer's loans. A delivery from before any repays nothing. */
export function repayPercentOn(
  all: readonly Terms[],
  { currency, date }: Pick<Loan, 'currency' | 'date'>,
): number {
  const [latest] = all
    .filter((loan) => !loan.deleted_at && loan.currency === currency && loan.date <= date)
    .sort(
      (a, b) =>
        compareKeys(b.date, a.date) ||
        compareKeys(b.created_at, a.created_at) ||
        a.repay_percent - b.repay_percent,
    );
  return latest?.repay_percent ?? 0;
}

/** What the rule takes of a delivery: rounded down, and never more than is left of the loans. */
export function repaymentDue(cost: Big, percent: number, left: string, currency: string): string {
  const part = cost.times(percent).div(100).round(decimalsOf(currency), Big.roundDown);
  return exactly(part.lt(left) ? part : left, currency);
}

export const accountOf = (view: View, producerId: string, currency: string): Account | undefined =>
  view.where(accounts, 'producer_id', producerId).find((account) => account.currency === currency);

/**
 * Keeps what is left of each producer's loans. Whatever was withheld beyond them, as by two phones that had not
 * heard of each other or for a handout that is taken back, is owed to the producer again.
 */
export const followLoans: Follower = {
  follow(written, context) {
    const moved = new Map<string, Big>();
    function note(row: Loan | Payment | undefined, sign: number): void {
      if (!row || row.deleted_at || ('repays_loan' in row && !row.repays_loan)) return;
      const key = `${row.producer_id} ${row.currency}`;
      moved.set(key, new Big(row.amount).times(sign).plus(moved.get(key) ?? 0));
    }
    for (const { before, after } of written.of(loans)) {
      note(before, -1);
      note(after, 1);
    }
    for (const { before, after } of written.of(payments)) {
      note(before, 1);
      note(after, -1);
    }

    for (const [key, change] of moved) {
      const [producer_id, currency] = key.split(' ') as [string, string];
      const account =
        accountOf(context, producer_id, currency) ??
        context.insert(accounts, { producer_id, currency, owed: exactly(0, currency) });
      const left = change.plus(account.loan);
      storeVerdict(context, accounts, account, { loan: exactly(left.gt(0) ? left : 0, currency) });
      if (left.gte(0)) continue;
      postEntry(context, {
        producer_id,
        currency,
        kind: 'deduction',
        repays_loan: true,
        amount: exactly(left, currency),
      });
      markPaid(context, producer_id, currency);
    }
  },
};
