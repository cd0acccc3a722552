import { z } from 'zod';
import { claimsOf, type Claimed } from '../certification/claims.ts';
import { claimsUnderCertificates } from '../certification/cover.ts';
import { openException } from '../certification/exceptions.ts';
import { exceptions, standings } from '../certification/records.ts';
import { defineCommand, type Context } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { booksOf, walkDownstream } from '../lots/downstream.ts';
import { lots, purchases, type Purchase } from '../lots/records.ts';
import { setPurchaseClaims } from '../lots/rework-claims.ts';
import { plots } from '../plots/records.ts';
import { producers } from '../producers/records.ts';
import { toGrams, toKg } from '../quantity.ts';
import { present } from '../records/present.ts';
import { refuse } from '../refusals.ts';
import { addToOwed, costOf, markPaid, oldestFirst, postEntry, signatureOf } from './account.ts';
import { isReversed, reverseEntry } from './entries.ts';
import { quotaOf } from './quota.ts';
import { payments, purchaseCorrections } from './records.ts';
import { reweigh } from './reweigh.ts';

function claimsOfNewSeller(context: Context, { id, lot_id, producer_id, date }: Purchase): Claimed {
  const history = context
    .where(standings, 'producer_id', producer_id)
    .filter(({ decided_on }) => decided_on <= date);
  return claimsUnderCertificates(context, claimsOf(history, date), date, {
    producer_id,
    purchase_id: id,
    lot_id,
  });
}

/** Counts a producer's season again, oldest purchase first. Returns how much of each is over the estimate. */
function excessIn(context: Context, harvest: Purchase): [Purchase, number][] {
  const quota = quotaOf(context, harvest);
  let remaining_g = quota?.limit_g ?? 0;
  return (quota?.deliveries ?? []).sort(oldestFirst).map((purchase) => {
    const over_g = purchase.excess_accepted ? 0 : Math.max(0, purchase.net_g - remaining_g);
    remaining_g = Math.max(0, remaining_g - purchase.net_g);
    return [purchase, over_g];
  });
}

function reworkSeasons(context: Context, was: Purchase, now: Purchase): void {
  const earned =
    now.producer_id === was.producer_id ? (was.full_claim ?? was) : claimsOfNewSeller(context, now);
  const counted = [[now, 0] as const, ...excessIn(context, now), ...excessIn(context, was)];
  for (const [purchase, over_g] of new Map(counted.map((entry) => [entry[0].id, entry])).values()) {
    const isCorrected = purchase.id === now.id;
    if (isCorrected || over_g !== purchase.over_g)
      setPurchaseClaims(context, [
        { purchase, earned: isCorrected ? earned : (purchase.full_claim ?? purchase), over_g },
      ]);
    const subject = { producer_id: purchase.producer_id, purchase_id: purchase.id, lot_id: purchase.lot_id };
    if (over_g > purchase.over_g)
      openException(context, 'over_estimate', subject, {
        over: toKg(over_g),
        estimate: toKg(quotaOf(context, purchase)?.estimate_g ?? 0),
      });
  }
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
  for (const lot of walkDownstream(context, [lotId]).lots) {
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

function noteCorrection(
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
    if (
      plot_id &&
      (plot_id !== was.plot_id || producer_id !== was.producer_id) &&
      context.need(plots, plot_id, 'plot_id').producer_id !== producer_id
    ) {
      refuse('plot_of_other_producer', { field: 'plot_id' });
    }
    const weights = {
      gross_g: gross_kg ? toGrams(gross_kg) : was.gross_g,
      net_g: net_kg ? toGrams(net_kg) : was.net_g,
    };
    if (weights.net_g > weights.gross_g) refuse('net_exceeds_gross', { field: 'net_kg' });

    const now = context.update(purchases, purchase_id, { ...named, ...weights, producer_id, plot_id });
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
    reworkSeasons(context, was, now);
    tellBuyers(context, now.lot_id);
  },
});

export const acceptExcess = defineCommand({
  type: 'purchase.accept_excess',
  summary: 'Accepts that a harvest really was above its estimate, which gives the purchase its whole claim.',
  schema: z.strictObject({ purchase_id: input.id, reason: input.note }),
  roles: ['ims_manager'],
  module: 'payments',
  reads: ({ purchase_id }, view) => view.get(purchases, purchase_id),
  decide({ purchase_id, reason }, context) {
    const was = context.need(purchases, purchase_id, 'purchase_id');
    setPurchaseClaims(context, [
      { purchase: was, earned: was.full_claim ?? refuse('nothing_corrected'), over_g: 0 },
    ]);
    noteCorrection(
      context,
      was,
      context.update(purchases, purchase_id, { excess_accepted: true }),
      ['over_kg'],
      reason,
    );
    for (const exception of context.where(exceptions, 'producer_id', was.producer_id)) {
      if (exception.purchase_id === purchase_id && exception.kind === 'over_estimate')
        context.update(exceptions, exception.id, { state: 'resolved', resolution: reason });
    }
  },
});
