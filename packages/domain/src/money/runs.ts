import Big from 'big.js';
import { z } from 'zod';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { storeVerdict, type Follower } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import type { Role } from '../engine/roles.ts';
import { producers } from '../farms/producers/records.ts';
import { msg } from '../values/text.ts';
import { needPayable, signatureOf, total } from './account.ts';
import { enterPayment, readAccount } from './entries.ts';
import { accounts, paymentRuns, payments, runLines, type RunLine } from './records.ts';

const PAYERS: readonly Role[] = ['admin', 'ims_manager'];
const MAX_LINES = 100_000;

/** Names a run in its file. The letters keep a spreadsheet from taking it for a number. */
export const runCode = (runId: string): string => `RUN-${runId.slice(-6).toUpperCase()}`;

/** What a provider has been asked to pay, and has not yet reported on. */
export const inOpenRuns = (lines: readonly RunLine[], currency: string): Big =>
  total(
    lines.filter((line) => line.state === 'open' && line.currency === currency).map(({ amount }) => amount),
  );

function readPayee(view: View, producerId: string): void {
  view.get(producers, producerId);
  for (const record of [accounts, runLines]) view.where(record, 'producer_id', producerId);
}

export const openRun = defineCommand({
  type: 'payment_run.open',
  label: msg('Payment run'),
  summary:
    'Sets amounts that are owed aside for a provider to pay. No other run takes them until it has reported.',
  schema: z.strictObject({
    id: input.id,
    lines: z
      .array(z.strictObject({ producer_id: input.id, amount: input.money, currency: input.currency }))
      .min(1)
      .max(MAX_LINES),
  }),
  roles: PAYERS,
  module: 'payments',
  makes: ({ id }) => [id],
  reads({ id, lines }, view) {
    view.get(paymentRuns, id);
    for (const { producer_id } of lines) readPayee(view, producer_id);
  },
  decide({ id: run_id, lines }, context) {
    const line_count = lines.length;
    context.insert(paymentRuns, { id: run_id, line_count, open_count: line_count, ...signatureOf(context) });
    for (const { producer_id, currency, ...given } of lines) {
      context.need(producers, producer_id, 'lines');
      const amount = needPayable(given.amount, currency);
      const account = context
        .where(accounts, 'producer_id', producer_id)
        .find((each) => each.currency === currency);
      const waiting = inOpenRuns(context.where(runLines, 'producer_id', producer_id), currency);
      if (waiting.plus(amount).gt(account?.owed ?? 0)) refuse('run_exceeds_owed');
      context.insert(runLines, { run_id, producer_id, amount, currency });
    }
  },
});

export const payFromRun = defineCommand({
  type: 'payment_run.pay',
  writes: [payments],
  label: msg('Payment of a run'),
  summary: 'Records that the provider paid one line of a run. That holds also for a line that was given up.',
  schema: z.strictObject({
    id: input.id,
    line_id: input.id,
    amount: input.money.nullish().describe("The line's own by default."),
    reference: input.name,
  }),
  roles: PAYERS,
  module: 'payments',
  makes: ({ id }) => [id],
  reads({ id, line_id }, view) {
    const line = view.get(runLines, line_id);
    view.get(payments, id);
    view.get(paymentRuns, line?.run_id);
    view.where(runLines, 'producer_id', line?.producer_id);
    readAccount(view, line?.producer_id);
  },
  decide({ id, line_id, amount, reference }, context) {
    const { producer_id, currency, ...line } = context.need(runLines, line_id, 'line_id');
    const paid = { amount: amount ?? line.amount, currency, reference };
    // The person's other lines in this run may have the same reference. A merge can leave them two lines, and
    // some providers give a whole run one reference.
    const sharing = context
      .where(runLines, 'producer_id', producer_id)
      .filter((other) => other.run_id === line.run_id && other.id !== line_id)
      .map(({ payment_id }) => payment_id);
    enterPayment(context, { id, producer_id, kind: 'payment', method: 'mobile_money', ...paid }, sharing);
    context.update(runLines, line_id, { state: 'paid', payment_id: id });
  },
});

function giveUp(context: Context, line: RunLine): void {
  if (line.state === 'open') context.update(runLines, line.id, { state: 'unpaid' });
}

export const releaseRun = defineCommand({
  type: 'payment_run.release',
  label: msg('Payments given up'),
  summary:
    'Notes that the provider will not pay these lines of a run, or any that are open. They can go in another.',
  schema: z.strictObject({
    run_id: input.id,
    line_ids: z.array(input.id).min(1).max(MAX_LINES).nullish(),
    reason: input.note.nullish(),
  }),
  roles: PAYERS,
  module: 'payments',
  reads: ({ run_id }, view) => void [view.get(paymentRuns, run_id), view.where(runLines, 'run_id', run_id)],
  decide({ run_id, line_ids }, context) {
    context.need(paymentRuns, run_id, 'run_id');
    const named = line_ids?.map((id) => context.need(runLines, id, 'line_ids'));
    if (named?.some((line) => line.run_id !== run_id)) refuseValue('line_ids', 'other_record');
    for (const line of named ?? context.where(runLines, 'run_id', run_id)) giveUp(context, line);
  },
});

/**
 * A line whose payment is reversed is unpaid again. So is an open one of an erased producer, whom no file of results
 * can name any more. A run is open while any of its lines is.
 */
export const followRuns: Follower = {
  follow(written, context) {
    for (const { before, after: entry } of written.of(payments)) {
      if (before || !entry.reverses_id || entry.method !== 'mobile_money') continue;
      for (const line of context.where(runLines, 'producer_id', entry.producer_id))
        if (line.payment_id === entry.reverses_id)
          context.update(runLines, line.id, { state: 'unpaid', payment_id: null });
    }
    for (const { after: producer } of written.of(producers))
      if (!producer.consent)
        for (const line of context.where(runLines, 'producer_id', producer.id)) giveUp(context, line);
    for (const { before, after: line } of written.of(runLines))
      if (!before && !context.need(producers, line.producer_id).consent) giveUp(context, line);
    const ended = new Map<string, number>();
    for (const { before, after } of written.of(runLines))
      if ((before?.state ?? 'open') === 'open' && after.state !== 'open')
        ended.set(after.run_id, (ended.get(after.run_id) ?? 0) + 1);
    for (const [id, count] of ended) {
      const run = context.need(paymentRuns, id);
      const open_count = run.open_count - count;
      storeVerdict(context, paymentRuns, run, { open_count, state: open_count > 0 ? 'open' : 'closed' });
    }
  },
};
