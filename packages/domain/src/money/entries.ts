import Big from 'big.js';
import { z } from 'zod';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { producers } from '../farms/producers/records.ts';
import { purchases } from '../ledger/records.ts';
import { msg } from '../values/text.ts';
import { exactly, markPaid, needPayable, postEntry, type NewEntry } from './account.ts';
import { accounts, METHODS, payments, type Payment } from './records.ts';

export function readAccount(view: View, producerId: string | undefined): void {
  view.get(producers, producerId);
  for (const record of [accounts, payments, purchases]) view.where(record, 'producer_id', producerId);
}

export const isReversed = (entries: readonly Payment[], id: string): boolean =>
  entries.some(({ reverses_id }) => reverses_id === id);

/**
 * Enters a payment in a producer's account. `sharing` are the ids of other payments that are allowed to have
 * the same reference.
 */
export function enterPayment(
  context: Context,
  entry: NewEntry,
  sharing: readonly (string | null)[] = [],
): void {
  const { producer_id, currency, reference, kind } = entry;
  // An archived producer can still be owed money.
  context.need(producers, producer_id, 'producer_id');
  if (kind !== 'deduction' && !entry.method) refuse('field_required', { field: 'method' });
  const earlier = context.where(payments, 'producer_id', producer_id);
  if (
    reference &&
    earlier.some(
      (other) =>
        other.reference?.toUpperCase() === reference.toUpperCase() &&
        other.kind === kind &&
        !sharing.includes(other.id) &&
        !isReversed(earlier, other.id),
    )
  ) {
    refuse('reference_taken', { field: 'reference' });
  }
  postEntry(context, { ...entry, amount: needPayable(entry.amount, currency) });
  markPaid(context, producer_id, currency);
}

export const recordPayment = defineCommand({
  type: 'payment.record',
  writes: [payments],
  label: msg('Payment or advance'),
  summary: "Puts a payment, an advance or a deduction on a producer's account.",
  schema: z.strictObject({
    id: input.id,
    producer_id: input.id,
    kind: z.enum(['payment', 'advance', 'deduction']),
    amount: input.money,
    currency: input.currency,
    method: z.enum(METHODS).nullish(),
    reference: input.name
      .nullish()
      .describe('Such as the transaction id. A producer is not paid twice under one.'),
    note: input.note.nullish(),
    repays_loan: z.boolean().optional().describe("For a deduction: it goes to the producer's loans."),
    project_id: input.id.nullish(),
  }),
  roles: FIELD_ROLES,
  module: 'payments',
  makes: ({ id }) => [id],
  reads: ({ id, producer_id }, view) => [view.get(payments, id), readAccount(view, producer_id)],
  decide(entry, context) {
    if (entry.repays_loan && entry.kind !== 'deduction') refuseValue('repays_loan', 'absent');
    enterPayment(context, entry);
  },
});

export function reverseEntry(context: Context, entry: Payment, note: string | null): void {
  const { producer_id, kind, currency, method, purchase_id, premium_id, agent_id, repays_loan, project_id } =
    entry;
  const amount = exactly(new Big(entry.amount).neg(), currency);
  postEntry(context, {
    producer_id,
    kind,
    amount,
    currency,
    method,
    purchase_id,
    premium_id,
    agent_id,
    repays_loan,
    project_id,
    note,
    reverses_id: entry.id,
  });
}

export const reversePayment = defineCommand({
  type: 'payment.reverse',
  label: msg('Reversal'),
  summary: 'Takes an entry back by adding its opposite.',
  schema: z.strictObject({ payment_id: input.id, reason: input.note }),
  roles: ['ims_manager'],
  module: 'payments',
  reads: ({ payment_id }, view) => readAccount(view, view.get(payments, payment_id)?.producer_id),
  decide({ payment_id, reason }, context) {
    const entry = context.need(payments, payment_id, 'payment_id');
    if (
      entry.reverses_id ||
      isReversed(context.where(payments, 'producer_id', entry.producer_id), payment_id)
    )
      refuse('already_reversed');
    reverseEntry(context, entry, reason);
    markPaid(context, entry.producer_id, entry.currency);
  },
});
