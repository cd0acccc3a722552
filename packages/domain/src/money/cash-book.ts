import Big from 'big.js';
import { z } from 'zod';
import { openException } from '../base/exceptions/open.ts';
import { users } from '../base/organizations/records.ts';
import { defineCommand } from '../engine/command.ts';
import { coded, input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { FIELD_ROLES, hasAnyRole } from '../engine/roles.ts';
import { msg } from '../values/text.ts';
import { exactly, needPayable, signatureOf, total } from './account.ts';
import { CASH_KINDS, cashEntries, payments } from './records.ts';

export type Money = { amount: string; currency: string };

/** What should be in an agent's cash box. */
export function cashInHand(entries: readonly Money[], payouts: readonly Money[], currency: string): string {
  const sumOf = (rows: readonly Money[]): Big =>
    total(rows.filter((row) => row.currency === currency).map(({ amount }) => amount));
  return exactly(sumOf(entries).minus(sumOf(payouts)), currency);
}

export const recordCash = defineCommand({
  type: 'cash.record',
  writes: [cashEntries],
  label: msg('Cash book'),
  summary: "Records an agent's float or top-up, cash handed back, or a count of the cash box.",
  schema: z.strictObject({
    id: input.id,
    agent_id: input.id,
    kind: z.enum(CASH_KINDS),
    amount: input.decimal.refine((amount) => Number(amount) >= 0, coded('field_not_positive')),
    currency: input.currency,
  }),
  roles: ['admin', ...FIELD_ROLES],
  module: 'payments',
  makes: ({ id }) => [id],
  reads: ({ id, agent_id }, view) => [
    view.get(cashEntries, id),
    view.get(users, agent_id),
    view.where(cashEntries, 'agent_id', agent_id),
    view.where(payments, 'agent_id', agent_id),
  ],
  decide({ amount: given, ...entry }, context) {
    const { agent_id, kind, currency } = entry;
    // An agent counts their own box. Only a manager puts cash in or takes it out.
    const isOwnCount = kind === 'count' && agent_id === context.actor.user_id;
    if (!isOwnCount && !hasAnyRole(context.actor.roles, ['admin', 'ims_manager'])) refuse('role_not_allowed');
    context.need(users, agent_id, 'agent_id');

    const amount = new Big(needPayable(given, currency));
    const expected = cashInHand(
      context.where(cashEntries, 'agent_id', agent_id),
      context.where(payments, 'agent_id', agent_id),
      currency,
    );
    const change = exactly(
      { top_up: amount, hand_back: amount.neg(), count: amount.minus(expected) }[kind],
      currency,
    );
    context.insert(cashEntries, {
      ...entry,
      amount: change,
      counted: kind === 'count' ? exactly(amount, currency) : null,
      ...signatureOf(context),
    });
    if (kind === 'count' && !amount.eq(expected))
      openException(context, 'cash_difference', {}, { difference: change, currency, agent_id });
  },
});
