import { z } from 'zod';
import { areOneCrop, type CropForm } from '../base/crops/forms.ts';
import { unitSizeInput, unitSymbolInput } from '../base/crops/units.ts';
import { customInput } from '../base/custom-fields/records.ts';
import { readCustomFields, settleCustom } from '../base/custom-fields/values.ts';
import { openException } from '../base/exceptions/open.ts';
import { commodities, facilities } from '../base/organizations/records.ts';
import { needLive, needLiveOrPast, ofArchivedInput } from '../base/references.ts';
import { ANY_STANDARD, assessHarvest } from '../claims/assess.ts';
import { isOfRecalledFarm } from '../claims/holds.ts';
import { readHarvestFacts } from '../claims/settle-purchases.ts';
import { entryOf, type Timing } from '../claims/window.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse, type RefusalCode } from '../engine/refusals.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { plots, type Plot } from '../farms/plots/records.ts';
import { producers } from '../farms/producers/records.ts';
import { NO_CLAIM } from '../ledger/claimed.ts';
import { createLot, lotCodeInput } from '../ledger/ledger.ts';
import { lots, purchases, recalls, type Purchase, type Recall } from '../ledger/records.ts';
import { weigh, weighingSchema, type Weighing } from '../ledger/weighing.ts';
import { bookPurchase, readTerms } from '../money/terms.ts';
import { standings } from '../standings/records.ts';
import { overallStatus } from '../standings/standings.ts';
import { dayIn, middayOf } from '../values/calendar.ts';
import { localAmountOf } from '../values/local-unit.ts';
import { quantityOf, toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { guestInput, readSeller, sellerOf } from './guests.ts';

/**
 * Records when a purchase was made, and what was known by then. Its claims and holds are judged by these
 * facts from now on.
 */
function witness(
  context: Context,
  deal: Pick<Purchase, 'lot_id' | 'producer_id' | 'plot_id' | 'commodity_id' | 'date'>,
  isSellerHeld: boolean,
): Timing & Pick<Purchase, 'after_recall_ids' | 'turn'> {
  const { date, producer_id } = deal;
  const { today, actedOn, org } = context;
  const history = context.where(standings, 'producer_id', producer_id);
  const heard = history.filter((standing) => context.heardOf(standing));
  const entry = entryOf(date, actedOn, context.actor.roles);
  const timing = {
    date,
    entry,
    at: entry === 'live' ? context.actedAt : middayOf(org.time_zone, date),
    arrived_on: today > date ? today : null,
    standings_seen: Math.max(0, ...heard.map(({ position }) => position)),
    standings_arrived: history.length,
    ruling: null,
  };

  // A device that had not heard of a suspension has already paid, so its purchase stands, without a claim.
  const wasBeforeIt = (): boolean =>
    entry === 'office' &&
    assessHarvest({ history: heard, certificates: [] }, timing).denials[ANY_STANDARD] !== 'suspended';
  if (isSellerHeld && overallStatus(heard) === 'suspended' && !wasBeforeIt())
    refuse('producer_suspended', { field: 'producer_id' });

  const isEarlier = (recall: Recall): boolean =>
    entry === 'live' ? context.heardOf(recall) : dayIn(org.time_zone, recall.created_at) < date;
  const isOfSeller = (recall: Recall): boolean =>
    recall.plot_producer_id === producer_id || isOfRecalledFarm(context, recall, deal);
  const earlier = context.all(recalls).filter((recall) => isOfSeller(recall) && isEarlier(recall));
  return { ...timing, after_recall_ids: earlier.map(({ id }) => id), turn: context.turn ?? 0 };
}

/** Why a harvest cannot have come from the plot, if it cannot. */
export function plotMisfit(
  forms: readonly CropForm[],
  plot: Plot,
  harvest: Pick<Purchase, 'producer_id' | 'commodity_id'>,
): RefusalCode | undefined {
  if (plot.producer_id !== harvest.producer_id) return 'plot_of_other_producer';
  return areOneCrop(forms, plot.commodity_id, harvest.commodity_id) ? undefined : 'plot_of_other_commodity';
}

/** A receipt prints both the bags and the weights, so they must agree. */
function checkWeighing(
  weighing: Weighing,
  stated: { gross_kg: number; net_kg: number; unit_kg?: number | null },
): void {
  const weighed = weigh(weighing, stated.unit_kg);
  for (const field of ['gross_kg', 'net_kg'] as const)
    if (toGrams(stated[field]) !== toGrams(weighed[field]))
      refuse('weighing_disagrees', { field, kg: weighed[field] });
}

/** A voided purchase gives its number up. */
export function needFreeReceipt(context: Context, code: string | null | undefined): void {
  if (code && context.where(purchases, 'receipt_no', code).some((other) => !other.deleted_at))
    refuse('receipt_taken', { field: 'receipt_no', code });
}

export const recordPurchase = defineCommand({
  type: 'purchase.record',
  writes: [purchases],
  label: msg('Purchase'),
  summary: 'Buys a harvest from a producer, which creates its lot.',
  schema: z.strictObject({
    id: input.id,
    lot_id: input.id,
    lot_code: lotCodeInput.nullish(),
    facility_id: input.id,
    producer_id: input.id,
    ...guestInput,
    plot_id: input.id.nullish(),
    commodity_id: input.id,
    gross_kg: input.kg,
    net_kg: input.kg,
    price_per_kg: input.money,
    currency: input.currency,
    unit_symbol: unitSymbolInput
      .nullish()
      .describe('The local unit in which the receipt gives weights and price.'),
    unit_kg: unitSizeInput
      .nullish()
      .describe('Its size. The amount is then the weight times the price in that unit.'),
    weighing: weighingSchema.nullish().describe('It must come to `gross_kg` and `net_kg`.'),
    grade: input.code.nullish(),
    paid: z.boolean().optional(),
    paid_earlier: z
      .boolean()
      .optional()
      .describe("With `paid`: the money did not come out of the sender's cash box."),
    repayment: input.moneyOrZero
      .nullish()
      .describe(
        "What was withheld for the producer's loans. By default their rule, and nothing with `paid`.",
      ),
    date: input.day.nullish().describe('The day of a purchase that is entered later.'),
    receipt_no: input.code
      .toUpperCase()
      .nullish()
      .describe('From a paper receipt. No two purchases share one.'),
    custom: customInput,
    of_archived: ofArchivedInput,
  }),
  roles: FIELD_ROLES,
  module: 'traceability',
  reachesGuests: true,
  makes: ({ id, lot_id }) => [id, lot_id],
  withCodes: (data, newLotCode) => ({ ...data, lot_code: data.lot_code ?? newLotCode() }),
  withDay: (data, day) => ({ ...data, date: data.date ?? day }),
  reads(data, view) {
    view.get(purchases, data.id);
    view.where(purchases, 'receipt_no', data.receipt_no);
    view.get(lots, data.lot_id);
    view.where(lots, 'code', data.lot_code);
    view.get(facilities, data.facility_id);
    view.all(commodities);
    const sellerId = readSeller(view, data)?.id;
    view.get(plots, data.plot_id);
    readCustomFields(view);
    readHarvestFacts(view, sellerId);
    readTerms(view, sellerId ?? data.producer_id);
  },
  decide(given, context) {
    const seller = sellerOf(context, given);
    const isSellerHeld = seller !== undefined && context.holds(seller);
    const data = {
      ...given,
      producer_id: seller?.id ?? given.producer_id,
      seller_name: isSellerHeld ? null : given.seller_name,
    };
    const { id, lot_id, facility_id, producer_id, plot_id, commodity_id, grade } = data;
    context.workAt(facility_id);
    if (data.net_kg > data.gross_kg) refuse('net_exceeds_gross', { field: 'net_kg' });

    if (Boolean(data.unit_kg) !== Boolean(data.unit_symbol))
      refuse('field_required', { field: data.unit_kg ? 'unit_symbol' : 'unit_kg' });
    if (data.weighing) checkWeighing(data.weighing, data);

    const date = data.date ?? context.actedOn;
    if (date > context.today) refuse('date_in_future', { field: 'date' });
    needFreeReceipt(context, data.receipt_no);

    const subject = { producer_id, purchase_id: id, lot_id };
    needLive(context, facilities, facility_id, 'facility_id', subject);
    const need = needLiveOrPast(data.of_archived, date);
    if (seller) need(context, producers, producer_id, 'producer_id', subject);
    const commodity = needLive(context, commodities, commodity_id, 'commodity_id', subject);
    const plot = plot_id ? need(context, plots, plot_id, 'plot_id', subject) : undefined;
    const misfit = plot && plotMisfit(context.all(commodities), plot, data);
    if (misfit) {
      if (context.knew(plot) && context.knew(commodity)) refuse(misfit, { field: 'plot_id' });
      openException(context, 'plot_reassigned', subject);
    }

    const timing = witness(
      context,
      { lot_id, producer_id, plot_id: plot_id ?? null, commodity_id, date },
      isSellerHeld,
    );
    const net_g = toGrams(data.net_kg);
    const local_amount = localAmountOf({ ...data, net_g });
    const qty_g = quantityOf(commodity, net_g);
    if (qty_g === 0) refuse('field_not_positive', { field: 'net_kg' });
    // The lot starts without claims or holds. The followers work those out.
    createLot(context, {
      id: lot_id,
      code: data.lot_code,
      commodity_id,
      facility_id,
      producer_id,
      grade,
      qty_g,
      bags: data.weighing?.bags.length,
      moisture: data.weighing?.moisture,
      made_by: 'purchase',
      made_at: timing.at,
      ...NO_CLAIM,
    });
    context.insert(purchases, {
      ...data,
      ...NO_CLAIM,
      ...timing,
      ...bookPurchase(context, { ...data, date, net_g, local_amount }),
      custom: settleCustom(context, 'purchases', data.custom),
      local_amount,
      gross_g: toGrams(data.gross_kg),
      net_g,
      actor_id: context.actor.user_id,
    });
  },
});
