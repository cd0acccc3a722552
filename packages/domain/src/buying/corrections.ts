import { z } from 'zod';
import { customInput } from '../base/custom-fields/records.ts';
import { settleCustom } from '../base/custom-fields/values.ts';
import { closeException } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { commodities, facilities } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { readHarvests } from '../claims/settle-purchases.ts';
import { knownAt } from '../claims/window.ts';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { present } from '../engine/present.ts';
import { refuse } from '../engine/refusals.ts';
import { plots } from '../farms/plots/records.ts';
import { producers } from '../farms/producers/records.ts';
import { walkStretch } from '../ledger/downstream.ts';
import { post } from '../ledger/ledger.ts';
import { lots, purchases, recalls, reworks, type Purchase } from '../ledger/records.ts';
import { addToOwed, costOf, exactly, markPaid, postEntry, signatureOf } from '../money/account.ts';
import { isReversed, readAccount, reverseEntry } from '../money/entries.ts';
import { payments, type Payment } from '../money/records.ts';
import { repaymentAfterCorrection } from '../money/terms.ts';
import { standings } from '../standings/records.ts';
import { dayIn, middayOf } from '../values/calendar.ts';
import { isSameValue } from '../values/equality.ts';
import { localAmountOf } from '../values/local-unit.ts';
import { compareKeys } from '../values/order.ts';
import { toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { needFreeReceipt, plotMisfit } from './purchase.ts';
import { purchaseCorrections } from './records.ts';
import { reweigh, spreadOf } from './reweigh.ts';
import { tellBuyers } from './tell-buyers.ts';

/**
 * The facts of a purchase that goes to another producer. What was known of the first one, and what a manager
 * accepted of their harvest, no longer applies.
 */
const factsOfNewSeller = (context: Context, was: Purchase, producerId: string): Partial<Purchase> => ({
  ...knownAt(was, context.where(standings, 'producer_id', producerId)),
  ...NOTHING_ACCEPTED,
});

const NOTHING_ACCEPTED = { accepted_g: 0, excess_accepted: false, counted_ha: null };

/** The manager vouches for the new day, as for a paper receipt that they enter. */
function factsOfNewDay(context: Context, was: Purchase, date: string): Partial<Purchase> {
  if (date > context.today) refuse('date_in_future', { field: 'date' });
  const [{ time_zone }, arrived_on] = [context.org, was.arrived_on ?? was.date];
  return {
    entry: 'office',
    at: middayOf(time_zone, date),
    arrived_on: arrived_on > date ? arrived_on : null,
    after_recall_ids: was.after_recall_ids.filter(
      (id) => dayIn(time_zone, context.need(recalls, id).created_at) < date,
    ),
  };
}

/** The cash that was paid with a purchase and the repayment that was withheld from it, unless taken back. */
export function bookedWith(context: Context, { id, producer_id }: Purchase): Payment[] {
  const entries = context.where(payments, 'producer_id', producer_id);
  return entries
    .filter((entry) => entry.purchase_id === id && !entry.reverses_id && !isReversed(entries, entry.id))
    .sort((a, b) => compareKeys(a.id, b.id));
}

/** Cash paid on the spot went to whoever really stood at the scale, on the real day and in the real currency. */
function rebook(context: Context, was: Purchase, now: Purchase, reason: string): void {
  addToOwed(context, was.producer_id, was.currency, costOf(was).neg());
  addToOwed(context, now.producer_id, now.currency, costOf(now));
  const { producer_id, currency, date } = now;
  const isMoved = was.producer_id !== producer_id || was.currency !== currency || was.date !== date;
  for (const entry of isMoved || !costOf(was).eq(costOf(now)) ? bookedWith(context, was) : []) {
    const { kind, method, agent_id, repays_loan } = entry;
    const cash = was.currency === currency ? entry.amount : exactly(costOf(now), currency);
    // Cash has changed hands, so its amount stays. A repayment is a part of the purchase's worth, so it is
    // worked out again.
    const amount = repays_loan ? repaymentAfterCorrection(context, entry, now) : cash;
    if (!isMoved && amount === entry.amount) continue;
    reverseEntry(context, entry, reason);
    if (repays_loan && Number(amount) === 0) continue;
    postEntry(context, {
      producer_id,
      purchase_id: now.id,
      kind,
      amount,
      currency,
      method,
      agent_id,
      repays_loan,
      date,
    });
  }
  markPaid(context, was.producer_id, was.currency);
  markPaid(context, producer_id, currency);
}

/** The purchase's lot and the parts that were split off it are the same goods. What was made from them is not. */
function renameGoods(context: Context, { lot_id, commodity_id, grade }: Purchase): void {
  const { unit } = context.need(commodities, commodity_id);
  const same = new Set<string | undefined>();
  for (const lot of spreadOf(context, lot_id).unblended.values()) {
    if (lot.id !== lot_id && !(lot.made_by === 'split' && same.has(lot.sources[0]?.lot_id))) continue;
    same.add(lot.id);
    context.update(lots, lot.id, { commodity_id, unit, grade });
  }
}

/**
 * Moves a lot to the purchase's corrected facility, if it is still where it was bought. Goods that have gone
 * on stay where they are.
 */
function moveGoods(context: Context, { lot_id, facility_id }: Purchase): void {
  const { state, facility_id: from_facility, remaining_g } = context.need(lots, lot_id);
  if (state !== 'created') return;
  const event = { kind: 'correction', from_facility, to_facility: facility_id, qty_g: remaining_g } as const;
  post(context, lot_id, event, { facility_id });
}

/** Gives a purchase, and refuses if it is missing or voided. */
export function needPurchase(context: Context, id: string): Purchase {
  const purchase = context.need(purchases, id, 'purchase_id');
  return purchase.deleted_at ? refuse('purchase_voided') : purchase;
}

/** All that correcting or voiding a purchase reads. An import does so to hundreds at once. */
export function readSpread(view: View, purchaseId: string): void {
  const { lot_id, producer_id } = view.get(purchases, purchaseId) ?? {};
  walkStretch(view, lot_id ? [lot_id] : []);
  view.where(reworks, 'state', 'open');
  view.where(purchases, 'lot_id', lot_id);
  view.where(exceptions, 'producer_id', producer_id);
  readAccount(view, producer_id);
  readHarvests(view, producer_id);
}

export function noteCorrection(
  context: Context,
  was: Purchase,
  now: Purchase,
  fields: string[],
  reason: string,
): void {
  // The values of custom fields are not noted. They may describe the producer, and these notes outlast an
  // erasure.
  const valuesOf = (purchase: Purchase): Record<string, string | null> =>
    Object.fromEntries(
      fields.map((field) => [
        field,
        field === 'custom' ? null : (present(purchases, { ...purchase })[field] as string),
      ]),
    );
  context.insert(purchaseCorrections, {
    purchase_id: now.id,
    producer_id: now.producer_id,
    was: valuesOf(was),
    became: valuesOf(now),
    reason,
    ...signatureOf(context),
  });
}

const correctable = {
  facility_id: input.id.optional(),
  producer_id: input.id.optional(),
  plot_id: input.id.nullish(),
  commodity_id: input.id.optional(),
  grade: input.code.nullish(),
  price_per_kg: input.money.optional(),
  currency: input.currency.optional(),
  gross_kg: input.kg.optional(),
  net_kg: input.kg.optional(),
  date: input.day.optional(),
  receipt_no: input.code.toUpperCase().nullish(),
};

/** The fields whose correction changes what a buyer was told of the goods' origin. */
const OF_ORIGIN = new Set(['producer_id', 'plot_id', 'net_kg', 'commodity_id', 'date']);

export const correctPurchase = defineCommand({
  type: 'purchase.correct',
  writes: [purchases, purchaseCorrections],
  label: msg('Purchase corrected'),
  summary: 'Puts right the given fields of a purchase, and all that followed from them.',
  schema: z.strictObject({ purchase_id: input.id, reason: input.note, ...correctable, custom: customInput }),
  roles: ['ims_manager'],
  module: 'traceability',
  reads: ({ purchase_id }, view) => readSpread(view, purchase_id),
  decide({ purchase_id, reason, gross_kg, net_kg, custom, ...named }, context) {
    const was = needPurchase(context, purchase_id);
    context.workAt(was.facility_id);
    if (named.facility_id && named.facility_id !== was.facility_id)
      context.workAt(needLive(context, facilities, named.facility_id, 'facility_id').id);
    const { id: producer_id } = context.need(producers, named.producer_id ?? was.producer_id, 'producer_id');
    const commodity = context.need(commodities, named.commodity_id ?? was.commodity_id, 'commodity_id');
    if (commodity.density !== context.need(commodities, was.commodity_id).density)
      refuse('measured_otherwise', { field: 'commodity_id' });
    const [isNewSeller, isNewCrop] = [producer_id !== was.producer_id, commodity.id !== was.commodity_id];
    const isNewHarvest = isNewSeller || isNewCrop;
    const plot_id = named.plot_id === undefined && !isNewHarvest ? was.plot_id : (named.plot_id ?? null);
    if (plot_id && (plot_id !== was.plot_id || isNewHarvest)) {
      const misfit = plotMisfit(context.all(commodities), context.need(plots, plot_id, 'plot_id'), {
        producer_id,
        commodity_id: commodity.id,
      });
      if (misfit) refuse(misfit, { field: 'plot_id' });
    }
    if (named.receipt_no !== was.receipt_no) needFreeReceipt(context, named.receipt_no);
    const weights = {
      gross_g: gross_kg ? toGrams(gross_kg) : was.gross_g,
      net_g: net_kg ? toGrams(net_kg) : was.net_g,
    };
    if (weights.net_g > weights.gross_g) refuse('net_exceeds_gross', { field: 'net_kg' });

    const isReweighed = weights.gross_g !== was.gross_g || weights.net_g !== was.net_g;
    const { price_per_kg = was.price_per_kg, currency = was.currency } = named;

    const now = context.update(purchases, purchase_id, {
      ...named,
      ...weights,
      local_amount: localAmountOf({ ...was, ...weights, price_per_kg, currency }),
      // A corrected weight drops the list of bags, which no longer adds up to it.
      ...(isReweighed && { weighing: null }),
      custom: custom && settleCustom(context, 'purchases', custom, was.custom),
      ...(named.date && named.date !== was.date && factsOfNewDay(context, was, named.date)),
      ...(isNewCrop && NOTHING_ACCEPTED),
      ...(isNewSeller && factsOfNewSeller(context, was, producer_id)),
      plot_id,
    });
    const [before, after] = [present(purchases, { ...was }), present(purchases, { ...now })];
    const fields = Object.keys(correctable).filter((field) => before[field] !== after[field]);
    if (!isSameValue(was.custom, now.custom)) fields.push('custom');
    if (fields.length === 0) refuse('nothing_corrected');
    noteCorrection(context, was, now, fields, reason);
    rebook(context, was, now, reason);
    if (now.facility_id !== was.facility_id) moveGoods(context, now);
    if (isNewCrop || now.grade !== was.grade) renameGoods(context, now);

    if (!fields.some((field) => OF_ORIGIN.has(field))) return;
    context.update(lots, now.lot_id, { producer_id, made_at: now.at });
    reweigh(context, now.lot_id, was.net_g, now.net_g);
    if (isNewHarvest || plot_id !== was.plot_id) {
      for (const exception of context.where(exceptions, 'purchase_id', purchase_id))
        if (exception.kind === 'plot_reassigned') closeException(context, exception);
    }
    tellBuyers(context, now.lot_id);
  },
});
