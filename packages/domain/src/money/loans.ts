import Big from 'big.js';
import type { View } from '../engine/command.ts';
import { storeVerdict, type Follower } from '../engine/follower.ts';
import { decimalsOf } from '../values/money.ts';
import { compareKeys } from '../values/order.ts';
import { accountOf, exactly, markPaid, postEntry, total } from './account.ts';
import { isReversed, reverseEntry } from './entries.ts';
import { accounts, loans, payments, type Loan, type Payment } from './records.ts';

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

const replacesRemoved = (view: View, { producer_id, name }: Loan): boolean =>
  view.where(loans, 'producer_id', producer_id).some((each) => each.deleted_at && each.name === name);

/**
 * The refunds of amounts that were withheld beyond the loans, as long as nothing has been paid to the
 * producer since.
 */
function unpaidRefunds(view: View, producerId: string, currency: string): Payment[] {
  const entries = view
    .where(payments, 'producer_id', producerId)
    .filter((each) => each.currency === currency);
  const standing = entries.filter(
    (each) => !each.purchase_id && !each.reverses_id && !isReversed(entries, each.id),
  );
  const payouts = standing.filter(({ kind }) => kind === 'payment' || kind === 'advance');
  return standing
    .filter(({ repays_loan, amount }) => repays_loan && Number(amount) < 0)
    .filter((refund) => payouts.every(({ created_at }) => created_at < refund.created_at))
    .sort((a, b) => compareKeys(a.id, b.id));
}

/**
 * Keeps what is left of each producer's loans. More may be withheld than the loans, as when two phones have
 * not heard of each other or a handout is taken back. The excess is then owed to the producer again. If the
 * loan later turns out larger, because one of those purchases is voided or the handout is entered again, the
 * excess goes back to the loan.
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

    const restored = new Set(
      [
        ...written
          .of(payments)
          .filter(({ before, after }) => !before && after.repays_loan && after.reverses_id),
        ...written.of(loans).filter(({ before, after }) => !before && replacesRemoved(context, after)),
      ].map(({ after }) => `${after.producer_id} ${after.currency}`),
    );

    for (const [key, change] of moved) {
      const [producer_id, currency] = key.split(' ') as [string, string];
      const account =
        accountOf(context, producer_id, currency) ??
        context.insert(accounts, { producer_id, currency, owed: exactly(0, currency) });
      const refunds = restored.has(key) && change.gt(0) ? unpaidRefunds(context, producer_id, currency) : [];
      for (const refund of refunds) reverseEntry(context, refund, null);
      const left = total([change, account.loan, ...refunds.map(({ amount }) => amount)]);
      storeVerdict(context, accounts, account, { loan: exactly(left.gt(0) ? left : 0, currency) });
      if (left.lt(0)) {
        const amount = exactly(left, currency);
        postEntry(context, { producer_id, currency, kind: 'deduction', repays_loan: true, amount });
      }
      if (left.lt(0) || refunds.length > 0) markPaid(context, producer_id, currency);
    }
  },
};
