import { z } from 'zod';
import { closeException } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { entriesBy } from '../claims/window.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { booksOf } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { present } from '../engine/present.ts';
import { refuse } from '../engine/refusals.ts';
import { plots } from '../farms/plots/records.ts';
import { producers } from '../farms/producers/records.ts';
import { walkDownstream } from '../ledger/downstream.ts';
import { lots, purchases, type Purchase } from '../ledger/records.ts';
import { addToOwed, costOf, markPaid, postEntry, signatureOf } from '../money/account.ts';
import { isReversed, reverseEntry } from '../money/entries.ts';
import { payments } from '../money/records.ts';
import { standings } from '../standings/records.ts';
import { toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { plotMisfit } from './purchase.ts';
import { purchaseCorrections } from './records.ts';
import { reweigh } from './reweigh.ts';

/** What was known of one producer at the purchase, and what a manager accepted of their harvest, says nothing of another. */
function factsOfNewSeller(context: Context, was: Purchase, producerId: string): Partial<Purchase> {
  const history = context.where(standings, 'producer_id', producerId);
  const standings_arrived = entriesBy(history, was.created_at);
  const cameTogether = history.some(({ created_at }) => created_at === was.created_at);
  return {
    standings_arrived,
    standings_seen: cameTogether ? standings_arrived : entriesBy(history, was.at),
    after_recall_ids: [],
    accepted_g: 0,
    excess_accepted: false,
    counted_ha: null,
  };
}

/** Cash paid on the spot went to whoever really stood at the scale, so it moves with the purchase. */
function rebook(context: Context, was: Purchase, now: Purchase, reason: string): void {
  addToOwed(context, was.producer_id, was.currency, costOf(was).neg());
  addToOwed(context, now.producer_id, now.currency, costOf(now));
  const entries =
    was.producer_id === now.producer_id ? [] : context.where(payments, 'producer_id', was.producer_id);
  for (const entry of entries.filter(
    ({ id, purchase_id, reverses_id }) => purchase_id === was.id && !reverses_id && !isReversed(entries, id),
  )) {
    const { kind, amount, currency, method, agent_id, date } = entry;
    reverseEntry(context, entry, reason);
    postEntry(context, {
      producer_id: now.producer_id,
      purchase_id: now.id,
      kind,
      amount,
      currency,
      method,
      agent_id,
      date,
    });
  }
  for (const producerId of new Set([was.producer_id, now.producer_id]))
    markPaid(context, producerId, now.currency);
}

function tellBuyers(context: Context, lotId: string): void {
  for (const lot of walkDownstream(context, [lotId])) {
    if (lot.made_by === 'receipt' && lot.org_id !== context.orgId) {
      booksOf(context, lot).insert(exceptions, {
        kind: 'origin_corrected',
        change_id: context.changeId,
        lot_id: lot.id,
        details: {},
      });
    }
  }
}

export function noteCorrection(
  context: Context,
  was: Purchase,
  now: Purchase,
  fields: string[],
  reason: string,
): void {
  const valuesOf = (purchase: Purchase): Record<string, string> =>
    Object.fromEntries(fields.map((field) => [field, present(purchases, { ...purchase })[field] as string]));
  context.insert(purchaseCorrections, {
    purchase_id: now.id,
    producer_id: now.producer_id,
    was: valuesOf(was),
    became: valuesOf(now),
    reason,
    ...signatureOf(context),
  });
}

export const correctPurchase = defineCommand({
  type: 'purchase.correct',
  writes: [purchases, purchaseCorrections],
  label: msg('Purchase corrected'),
  summary: "Puts right a purchase's producer, plot, price or weight, and all that followed from it.",
  schema: z.strictObject({
    purchase_id: input.id,
    reason: input.note,
    producer_id: input.id.optional(),
    plot_id: input.id.nullish(),
    price_per_kg: input.money.optional(),
    gross_kg: input.kg.optional(),
    net_kg: input.kg.optional(),
  }),
  roles: ['ims_manager'],
  module: 'traceability',
  reads: ({ purchase_id }, view) =>
    void walkDownstream(view, [view.get(purchases, purchase_id)?.lot_id ?? []].flat()),
  decide({ purchase_id, reason, gross_kg, net_kg, ...named }, context) {
    const was = context.need(purchases, purchase_id, 'purchase_id');
    context.workAt(was.facility_id);
    const { id: producer_id } = context.need(producers, named.producer_id ?? was.producer_id, 'producer_id');
    const plot_id =
      named.plot_id === undefined && producer_id === was.producer_id ? was.plot_id : (named.plot_id ?? null);
    const isNewSeller = producer_id !== was.producer_id;
    if (plot_id && (plot_id !== was.plot_id || isNewSeller)) {
      const misfit = plotMisfit(context.need(plots, plot_id, 'plot_id'), { ...was, producer_id });
      if (misfit) refuse(misfit, { field: 'plot_id' });
    }
    const weights = {
      gross_g: gross_kg ? toGrams(gross_kg) : was.gross_g,
      net_g: net_kg ? toGrams(net_kg) : was.net_g,
    };
    if (weights.net_g > weights.gross_g) refuse('net_exceeds_gross', { field: 'net_kg' });

    const now = context.update(purchases, purchase_id, {
      ...named,
      ...weights,
      ...(isNewSeller && factsOfNewSeller(context, was, producer_id)),
      producer_id,
      plot_id,
    });
    const [before, after] = [present(purchases, { ...was }), present(purchases, { ...now })];
    const fields = ['producer_id', 'plot_id', 'price_per_kg', 'gross_kg', 'net_kg'].filter(
      (field) => before[field] !== after[field],
    );
    if (fields.length === 0) refuse('nothing_corrected');
    noteCorrection(context, was, now, fields, reason);
    rebook(context, was, now, reason);

    if (!fields.some((field) => field !== 'price_per_kg' && field !== 'gross_kg')) return;
    context.update(lots, now.lot_id, { producer_id });
    reweigh(context, now.lot_id, was.net_g, now.net_g, reason);
    if (isNewSeller || plot_id !== was.plot_id) {
      for (const exception of context.where(exceptions, 'purchase_id', purchase_id))
        if (exception.kind === 'plot_reassigned') closeException(context, exception);
    }
    tellBuyers(context, now.lot_id);
  },
});
