import Big from 'big.js';
import { oldestFirst } from '../claims/quota.ts';
import type { Context, View } from '../engine/command.ts';
import type { NewRow } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { purchases, type Purchase } from '../ledger/records.ts';
import { amountFor, decimalsOf } from '../values/money.ts';
import { accounts, payments, type Account, type Payment } from './records.ts';

export const total = (amounts: Iterable<Big.BigSource>): Big =>
  [...amounts].reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));

export const exactly = (amount: Big.BigSource, currency: string): string =>
  new Big(amount).toFixed(decimalsOf(currency));

/** Refuses an amount that the currency cannot pay, instead of rounding it. */
export function needPayable(amount: string, currency: string, field = 'amount'): string {
  const exact = exactly(amount, currency);
  return new Big(exact).eq(amount)
    ? exact
    : refuse('amount_too_precise', { field, currency, decimals: decimalsOf(currency) });
}

export type Priced = Pick<Purchase, 'net_g' | 'price_per_kg' | 'currency' | 'local_amount'>;

export const costOf = ({ net_g, price_per_kg, currency, local_amount }: Priced): Big =>
  new Big(local_amount ?? amountFor(net_g, price_per_kg, currency));

/** What an entry adds to the amount owed to its producer. */
export const effectOf = ({ kind, amount }: Pick<Payment, 'kind' | 'amount'>): Big =>
  kind === 'premium' ? new Big(amount) : new Big(amount).neg();

export const signatureOf = ({
  actedOn,
  actedAt,
  actor,
}: Context): Pick<Payment, 'date' | 'at' | 'actor_id'> => ({
  date: actedOn,
  at: actedAt,
  actor_id: actor.user_id,
});

export const accountOf = (view: View, producerId: string, currency: string): Account | undefined =>
  view.where(accounts, 'producer_id', producerId).find((account) => account.currency === currency);

/** Returns what is owed afterwards. */
export function addToOwed(context: Context, producer_id: string, currency: string, change: Big): Big {
  const account = accountOf(context, producer_id, currency);
  const owed = change.plus(account?.owed ?? 0);
  if (account) context.update(accounts, account.id, { owed: exactly(owed, currency) });
  else context.insert(accounts, { producer_id, currency, owed: exactly(owed, currency) });
  return owed;
}

export type NewEntry = Omit<NewRow<typeof payments>, 'date' | 'at' | 'actor_id'> & { date?: string };

export function insertEntry(context: Context, entry: NewEntry): Payment {
  const signature = signatureOf(context);
  const isPayout = entry.method === 'cash' && (entry.kind === 'payment' || entry.kind === 'advance');
  return context.insert(payments, {
    agent_id: isPayout ? signature.actor_id : null,
    ...entry,
    ...signature,
    date: entry.date ?? signature.date,
  });
}

export function postEntry(context: Context, entry: NewEntry): void {
  addToOwed(context, entry.producer_id, entry.currency, effectOf(insertEntry(context, entry)));
}

/** What a producer was owed before the entries that can be read here. Only a device that lacks past seasons has any. */
function broughtForward(view: View, producerId: string, currency: string): Big {
  const of = <Each extends { currency: string; deleted_at: string | null }>(rows: Each[]): Each[] =>
    rows.filter((row) => row.currency === currency && !row.deleted_at);
  if (!view.mayLack(payments)) return new Big(0);
  return total(of(view.where(accounts, 'producer_id', producerId)).map(({ owed }) => owed))
    .minus(total(of(view.where(purchases, 'producer_id', producerId)).map(costOf)))
    .minus(total(of(view.where(payments, 'producer_id', producerId)).map(effectOf)));
}

/** Money paid with a purchase goes to that purchase. The rest goes to the oldest ones, and only then to premiums. */
export function markPaid(context: Context, producerId: string, currency: string): void {
  const settling = context
    .where(payments, 'producer_id', producerId)
    .filter((entry) => entry.currency === currency && entry.kind !== 'premium');
  const onTheSpot = new Map<string | null, Big>();
  for (const { purchase_id, amount } of settling)
    onTheSpot.set(purchase_id, new Big(amount).plus(onTheSpot.get(purchase_id) ?? 0));
  const bought = context
    .where(purchases, 'producer_id', producerId)
    .filter((purchase) => purchase.currency === currency && !purchase.deleted_at)
    .sort(oldestFirst);
  const dueOn = (purchase: Purchase): Big => costOf(purchase).minus(onTheSpot.get(purchase.id) ?? 0);

  let spare = (onTheSpot.get(null) ?? new Big(0))
    .minus(broughtForward(context, producerId, currency))
    .minus(total(bought.map(dueOn).filter((due) => due.lt(0))));
  for (const purchase of bought) {
    const due = dueOn(purchase);
    if (due.gt(0)) spare = spare.minus(due);
    const paid = due.lte(0) || spare.gte(0);
    if (paid !== purchase.paid)
      context.update(purchases, purchase.id, { paid, paid_on: paid ? signatureOf(context).date : null });
  }
}
