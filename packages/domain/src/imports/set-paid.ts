import type Big from 'big.js';
import { z } from 'zod';
import { bookedWith, needPurchase } from '../buying/corrections.ts';
import { oldestFirst } from '../claims/quota.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { purchases, type Purchase } from '../ledger/records.ts';
import { costOf, exactly, markPaid, postEntry, total } from '../money/account.ts';
import { readAccount, reverseEntry } from '../money/entries.ts';
import { payments, type Payment } from '../money/records.ts';
import { msg } from '../values/text.ts';
import { IMPORT_REASON } from './kinds.ts';

/**
 * What is still unpaid of a purchase: its cost, less its part of the account's other payments, which go to
 * the oldest purchases first. An amount that a file only stated as paid covers no other purchase, since the
 * same file may be about to correct it.
 */
function outstandingOn(context: Context, purchase: Purchase): Big {
  const { producer_id, currency } = purchase;
  const entries = context
    .where(payments, 'producer_id', producer_id)
    .filter((entry) => entry.currency === currency && entry.kind !== 'premium');
  const paidWith = (id: string | null): Payment[] => entries.filter(({ purchase_id }) => purchase_id === id);
  const amountOf = (some: Payment[]): Big => total(some.map(({ amount }) => amount));
  const taken = context
    .where(purchases, 'producer_id', producer_id)
    .filter((each) => each.currency === currency && !each.deleted_at && each.id !== purchase.id)
    .map((each) => {
      const own = paidWith(each.id);
      const due = costOf(each).minus(amountOf(own));
      const counts = due.gt(0) ? oldestFirst(each, purchase) < 0 : own.some(({ agent_id }) => agent_id);
      return counts ? due : 0;
    });
  const spare = amountOf(paidWith(null)).minus(total(taken));
  return costOf(purchase)
    .minus(amountOf(paidWith(purchase.id)))
    .minus(spare.gt(0) ? spare : 0);
}

export const setPurchasePaid = defineCommand({
  type: 'purchase.set_paid',
  label: msg('Purchase marked as paid or owed'),
  summary:
    "States that a purchase was paid in full, out of nobody's cash box. It replaces an earlier such statement.",
  schema: z.strictObject({
    id: input.id.describe('For the payment.'),
    purchase_id: input.id,
    paid: z.boolean().describe('False takes the statement back.'),
  }),
  roles: FIELD_ROLES,
  module: 'traceability',
  makes: ({ id }) => [id],
  reads: ({ id, purchase_id }, view) => [
    view.get(payments, id),
    readAccount(view, view.get(purchases, purchase_id)?.producer_id),
  ],
  decide({ id, purchase_id, paid }, context) {
    const purchase = needPurchase(context, purchase_id);
    const { producer_id, currency, date } = purchase;
    context.workAt(purchase.facility_id);
    const stated = bookedWith(context, purchase).filter(({ repays_loan }) => !repays_loan);
    if (stated.some(({ agent_id }) => agent_id))
      return paid === purchase.paid ? undefined : refuse('paid_at_scale');
    if (stated.length > 0 && !context.actor.roles.includes('ims_manager')) refuse('role_not_allowed');
    for (const entry of stated) reverseEntry(context, entry, IMPORT_REASON);
    const due = outstandingOn(context, purchase);
    const entry = { id, producer_id, purchase_id, amount: exactly(due, currency), currency, date };
    if (paid && due.gt(0)) postEntry(context, { ...entry, kind: 'payment', method: 'cash', agent_id: null });
    markPaid(context, producer_id, currency);
  },
});
