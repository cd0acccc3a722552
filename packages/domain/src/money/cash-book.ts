import Big from 'big.js';
import { z } from 'zod';
import { reportAmount } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { users } from '../base/organizations/records.ts';
import { defineCommand, isSectioned, type Context } from '../engine/command.ts';
import type { Follower } from '../engine/follower.ts';
import { coded, input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { FIELD_ROLES, hasAnyRole } from '../engine/roles.ts';
import { compareKeys } from '../values/order.ts';
import { msg } from '../values/text.ts';
import { exactly, needPayable, signatureOf, total } from './account.ts';
import { expectedCash } from './cash-boxes.ts';
import { CASH_KINDS, cashEntries, payments, type CashEntry, type Payment } from './records.ts';

/** Keeps a count's exception true to the difference that it found. */
function reportDifference(context: Context, count: CashEntry, difference: string): void {
  const { id: entry_id, agent_id, currency } = count;
  const details = { difference, currency, agent_id, entry_id };
  const open = context
    .where(exceptions, 'kind', 'cash_difference')
    .find((each) => each.state === 'open' && each.details.entry_id === entry_id);
  reportAmount(context, open, { kind: 'cash_difference', details }, { amount: difference, isNews: true });
}

const cashInput = input.decimal.refine((amount) => Number(amount) >= 0, coded('field_not_positive'));

export const recordCash = defineCommand({
  type: 'cash.record',
  writes: [cashEntries],
  label: msg('Cash book'),
  summary: "Records an agent's float or top-up, cash handed back, or a count of the cash box.",
  schema: z.strictObject({
    id: input.id,
    agent_id: input.id,
    kind: z.enum(CASH_KINDS),
    amount: cashInput,
    currency: input.currency,
  }),
  roles: ['admin', ...FIELD_ROLES],
  module: 'payments',
  makes: ({ id }) => [id],
  reads: ({ id, agent_id }, view) => [view.get(cashEntries, id), view.get(users, agent_id)],
  decide({ amount: given, ...entry }, context) {
    const { agent_id, kind, currency } = entry;
    // An agent counts their own box. Only a manager puts cash in or takes it out.
    const isOwnCount = kind === 'count' && agent_id === context.actor.user_id;
    if (!isOwnCount && !hasAnyRole(context.actor.roles, ['admin', 'ims_manager'])) refuse('role_not_allowed');
    if (isSectioned(context.actor) && agent_id !== context.actor.user_id) refuse('needs_all_sections');
    context.need(users, agent_id, 'agent_id');

    const amount = new Big(needPayable(given, currency));
    const expected = expectedCash(context, agent_id, currency);
    const change = exactly(
      { top_up: amount, hand_back: amount.neg(), count: amount.minus(expected) }[kind],
      currency,
    );
    const stored = context.insert(cashEntries, {
      ...entry,
      amount: change,
      counted: kind === 'count' ? exactly(amount, currency) : null,
      ...signatureOf(context),
    });
    if (kind === 'count') reportDifference(context, stored, change);
  },
});

/** An entry's change to the book, and the amount that was handed over or counted, with its corrections. */
export function standingOf(entry: CashEntry, book: readonly CashEntry[]): { change: Big; stated: Big } {
  const rows = [entry, ...book.filter(({ corrects_id }) => corrects_id === entry.id)];
  const change = total(rows.map(({ amount }) => amount));
  return {
    change,
    stated: entry.kind === 'count' ? total(rows.map(({ counted }) => counted ?? 0)) : change.abs(),
  };
}

function amend(context: Context, amended: CashEntry, change: Big, counted: Big | null): void {
  const { id: corrects_id, agent_id, currency, kind } = amended;
  const amounts = { amount: exactly(change, currency), counted: counted && exactly(counted, currency) };
  context.insert(cashEntries, { agent_id, currency, kind, corrects_id, ...amounts, ...signatureOf(context) });
  const book = context.where(cashEntries, 'agent_id', agent_id);
  if (kind === 'count')
    reportDifference(context, amended, exactly(standingOf(amended, book).change, currency));
}

/**
 * When the cash book changes before a count, the amount that was counted stays true. So that count's
 * difference is adjusted instead.
 */
function keepNextCount(
  context: Context,
  moved: Pick<Payment, 'agent_id' | 'currency' | 'at'>,
  change: Big,
): void {
  const [next] = context
    .where(cashEntries, 'agent_id', moved.agent_id)
    .filter(
      ({ kind, corrects_id, currency, at }) =>
        kind === 'count' && !corrects_id && currency === moved.currency && at > moved.at,
    )
    .sort((a, b) => compareKeys(a.at, b.at) || compareKeys(a.id, b.id));
  if (next) amend(context, next, change.neg(), null);
}

/**
 * Adjusts the next cash count when a payout is reversed. It does not if the payout is only being booked again
 * with its corrected purchase.
 */
export const followPayouts: Follower = {
  follow(written, context) {
    const added = written
      .of(payments)
      .flatMap(({ before, after }) => (before || !after.agent_id ? [] : [after]));
    if (added.some(({ reverses_id }) => !reverses_id)) return;
    for (const { reverses_id, amount } of added)
      keepNextCount(context, context.need(payments, reverses_id as string), new Big(amount).neg());
  },
};

export const correctCash = defineCommand({
  type: 'cash.correct',
  writes: [cashEntries],
  label: msg('Cash book corrected'),
  summary:
    'Puts the amount of a top-up, a hand-back or a count right. One of the first two that never happened gets 0.',
  schema: z.strictObject({ entry_id: input.id, amount: cashInput, reason: input.note }),
  roles: ['admin', 'ims_manager'],
  module: 'payments',
  reads: ({ entry_id }, view) =>
    void view.where(cashEntries, 'agent_id', view.get(cashEntries, entry_id)?.agent_id),
  decide({ entry_id, amount }, context) {
    const entry = context.need(cashEntries, entry_id, 'entry_id');
    if (entry.corrects_id) refuse('already_reversed');
    const { agent_id, currency } = entry;
    const book = context
      .where(cashEntries, 'agent_id', agent_id)
      .filter((each) => each.currency === currency);
    const more = new Big(needPayable(amount, currency)).minus(standingOf(entry, book).stated);
    if (more.eq(0)) refuse('nothing_corrected');

    const change = entry.kind === 'hand_back' ? more.neg() : more;
    amend(context, entry, change, entry.kind === 'count' ? more : null);

    keepNextCount(context, entry, change);
  },
});
