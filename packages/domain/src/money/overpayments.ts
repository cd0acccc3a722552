import Big from 'big.js';
import { reportAmount } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import type { Context } from '../engine/command.ts';
import type { Follower } from '../engine/follower.ts';
import { producers } from '../farms/producers/records.ts';
import { exactly } from './account.ts';
import { accounts, payments, type Account } from './records.ts';

const keyOf = ({ producer_id, currency }: Pick<Account, 'producer_id' | 'currency'>): string =>
  `${producer_id} ${currency}`;

function report(context: Context, { producer_id, currency, overpaid }: Account, hasGrown: boolean): void {
  const details = { amount: overpaid, currency };
  const open = context
    .where(exceptions, 'producer_id', producer_id)
    .find((each) => each.kind === 'overpaid' && each.state === 'open' && each.details.currency === currency);
  reportAmount(
    context,
    open,
    { kind: 'overpaid', producer_id, details },
    { amount: overpaid, isNews: hasGrown },
  );
}

/**
 * A producer comes to owe money in two ways: by an advance or a deduction, which is meant, or by being paid more than
 * was due. This keeps the second part, whichever command caused it, until later sales or a reversal have made it good.
 */
export const followOverpayments: Follower = {
  follow(written, context) {
    const lent = new Map<string, Big>();
    for (const { before, after: entry } of written.of(payments))
      if (!before && (entry.kind === 'advance' || entry.kind === 'deduction'))
        lent.set(keyOf(entry), new Big(entry.amount).plus(lent.get(keyOf(entry)) ?? 0));
    // A merge moves the second record's advances to the kept one. They are no overpayment there either.
    const keptFor = new Map(written.of(producers).map(({ after }) => [after.id, after.merged_into]));
    for (const { before } of written.of(accounts)) {
      const producer_id = before && keptFor.get(before.producer_id);
      if (producer_id && Number(before.owed) < 0)
        lent.set(keyOf({ ...before, producer_id }), new Big(before.owed).neg().minus(before.overpaid));
    }

    for (const { before, after: account } of written.of(accounts)) {
      const debt = new Big(account.owed).neg();
      const carried = debt
        .plus(before?.owed ?? 0)
        .minus(lent.get(keyOf(account)) ?? 0)
        .plus(account.overpaid);
      const overpaid = debt.lte(0) || carried.lte(0) ? new Big(0) : carried.lt(debt) ? carried : debt;
      if (overpaid.eq(account.overpaid)) continue;
      const now = context.update(accounts, account.id, { overpaid: exactly(overpaid, account.currency) });
      report(context, now, overpaid.gt(account.overpaid));
    }
  },
};
