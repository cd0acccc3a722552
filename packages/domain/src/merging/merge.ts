import Big from 'big.js';
import { z } from 'zod';
import { findings } from '../audits/records.ts';
import { isSameCrop } from '../base/crops/forms.ts';
import { closeException } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { estimates } from '../claims/records.ts';
import { defineCommand, type Books, type Command, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import type { RecordType } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { MANAGER_ROLES } from '../engine/roles.ts';
import { producers, type Producer } from '../farms/producers/records.ts';
import { lots, purchases, recalls } from '../ledger/records.ts';
import { addToOwed, markPaid } from '../money/account.ts';
import { accounts } from '../money/records.ts';
import { tallyOf } from '../projects/attendance.ts';
import { activities, attendances, participants } from '../projects/records.ts';
import { noteFindings } from '../standings/follow.ts';
import { standings } from '../standings/records.ts';
import { compareKeys } from '../values/order.ts';
import { msg } from '../values/text.ts';
import { joinHistories } from './histories.ts';
import { dropDoubledPlots } from './plots.ts';

/** The records whose rows must be joined with the kept producer's, and cannot simply be handed over. */
const JOINED: readonly RecordType[] = [accounts, estimates, standings, exceptions];

function moveRows(books: Books, record: RecordType, from: string, into: string): void {
  for (const { id } of books.where(record, 'producer_id', from))
    books.update(record, id, { producer_id: into });
}

function joinAccounts(context: Context, from: string, into: string): void {
  for (const { currency, owed } of context.where(accounts, 'producer_id', from)) {
    addToOwed(context, from, currency, new Big(owed).neg());
    addToOwed(context, into, currency, new Big(owed));
  }
}

/** One farm has one harvest, so where both records have an estimate the kept one's holds. */
function joinEstimates(context: Context, from: string, into: string): void {
  const kept = context.where(estimates, 'producer_id', into);
  for (const { id, commodity_id, season } of context.where(estimates, 'producer_id', from)) {
    if (!kept.some((each) => isSameCrop(context, each.commodity_id, commodity_id) && each.season === season))
      context.update(estimates, id, { producer_id: into });
  }
}

/**
 * Moves the exceptions to the kept producer. One about an overpayment stays with the emptied account, and
 * closes. If the joined account is overpaid, it gets a new one.
 */
function joinExceptions(context: Context, from: string, into: string): void {
  for (const { id, kind } of context.where(exceptions, 'producer_id', from))
    if (kind !== 'overpaid') context.update(exceptions, id, { producer_id: into });
  for (const exception of context.where(exceptions, 'producer_id', into))
    if (exception.kind === 'producer_code_clash') closeException(context, exception);
}

/** The person counts once in each project and at each activity. */
function countOnce(context: Context, producerId: string): void {
  const joined = new Set<string>();
  for (const { id, project_id, deleted_at } of context
    .where(participants, 'producer_id', producerId)
    .sort(byId)) {
    if (deleted_at) continue;
    if (joined.has(project_id)) context.update(participants, id, { deleted_at: context.now });
    joined.add(project_id);
  }
  for (const { activity_id } of context.where(attendances, 'producer_id', producerId)) {
    const activity = context.need(activities, activity_id);
    const actual = tallyOf(context, activity) ?? activity.actual;
    if (actual !== activity.actual) context.update(activities, activity_id, { actual });
  }
}

const byId = (a: { id: string }, b: { id: string }): number => compareKeys(a.id, b.id);

/** What only the second record says of the person. */
function gapsFilled(kept: Producer, twin: Producer): Partial<Producer> {
  const gaps = Object.entries(producers.columns)
    .filter(
      ([name, declared]) => 'input' in declared && declared.input && kept[name as keyof Producer] === null,
    )
    .map(([name]) => [name, twin[name as keyof Producer]]);
  const distinct_from = [...new Set([...kept.distinct_from, ...twin.distinct_from])].filter(
    (id) => id !== kept.id && id !== twin.id,
  );
  return {
    ...Object.fromEntries(gaps),
    custom: { ...twin.custom, ...kept.custom },
    wanted_code: null,
    distinct_from,
  };
}

const schema = z.strictObject({
  from_id: input.id.describe('The second record, which is archived.'),
  into_id: input.id.describe('The record that is kept.'),
  reason: classed(input.note, 'personal'),
});

/** Defines the merge, given the record types of every module that holds rows on a producer. */
export const defineMerge = (holdings: readonly RecordType[]): Command<typeof schema> =>
  defineCommand({
    type: 'producer.merge',
    label: msg('Producers merged'),
    summary: "Joins one person's two records, with plots, purchases, account and history. This is final.",
    schema,
    roles: MANAGER_ROLES,
    reads({ from_id, into_id }, view) {
      for (const id of [from_id, into_id]) {
        view.get(producers, id);
        for (const record of holdings) view.where(record, 'producer_id', id);
      }
    },
    decide({ from_id: from, into_id: into, reason }, context) {
      const [twin, kept] = [
        context.need(producers, from, 'from_id'),
        context.need(producers, into, 'into_id'),
      ];
      if (twin.merged_into) refuse('producer_merged', { field: 'from_id' });
      if (from === into) refuse('merge_with_self', { field: 'into_id' });
      if (!twin.consent || !kept.consent) refuse('consent_withdrawn');
      if (kept.deleted_at) refuse('archived', { field: 'into_id' });

      context.update(producers, into, gapsFilled(kept, twin));
      const deleted_at = twin.deleted_at ?? context.now;
      context.update(producers, from, {
        merged_into: into,
        merge_reason: reason,
        wanted_code: null,
        deleted_at,
      });
      for (const { id } of context.where(producers, 'merged_into', from))
        context.update(producers, id, { merged_into: into });

      joinHistories(context, from, into, reason);
      dropDoubledPlots(context, from, into, reason);
      joinAccounts(context, from, into);
      joinEstimates(context, from, into);
      joinExceptions(context, from, into);
      for (const orgId of new Set(
        context.where(findings, 'producer_id', from).map((row) => row.auditor_org_id),
      )) {
        const auditor = context.otherOrganization(orgId);
        if (auditor) moveRows(auditor, findings, from, into);
      }
      for (const record of holdings) if (!JOINED.includes(record)) moveRows(context, record, from, into);
      for (const { id, plot_producer_id } of context.all(recalls))
        if (plot_producer_id === from) context.update(recalls, id, { plot_producer_id: into });

      if (context.side === 'server') noteFindings(context, { producer_id: into }, context.now);
      countOnce(context, into);
      for (const { currency } of context.where(accounts, 'producer_id', into))
        markPaid(context, into, currency);
      for (const id of [from, into]) context.revisit(producers, id);
      for (const { lot_id } of context.where(purchases, 'producer_id', into)) context.revisit(lots, lot_id);
    },
  });
