import { z } from 'zod';
import { dayIn, middayOf } from '../calendar.ts';
import { bookPurchase, claimsUnderQuota, readTerms } from '../payments/terms.ts';
import { claimsOf, lowerClaims, type Claimed } from '../certification/claims.ts';
import { claimsUnderCertificates } from '../certification/cover.ts';
import { openException, type ExceptionSubject } from '../certification/exceptions.ts';
import { certificates, standings } from '../certification/records.ts';
import { overallStatus } from '../certification/standings.ts';
import { defineCommand, type Context } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { needLive } from '../commands/references.ts';
import { customInput, readCustomFields, settleCustom } from '../custom-fields/values.ts';
import { commodities, facilities } from '../organizations/records.ts';
import { FIELD_ROLES } from '../organizations/roles.ts';
import { plots } from '../plots/records.ts';
import { producers } from '../producers/records.ts';
import { quantityOf, toGrams } from '../quantity.ts';
import { refuse } from '../refusals.ts';
import { createLot, lotCodeInput } from './ledger.ts';
import { lots, purchases, recalls } from './records.ts';

/**
 * A device that knew of a suspension is refused. One that did not has already paid, so the purchase
 * stands, with the lower of what the device saw and what holds on arrival.
 */
function earnedClaims(context: Context, producerId: string, subject: ExceptionSubject): Claimed {
  const history = context.where(standings, 'producer_id', producerId);
  const known = history.filter((standing) => context.knew(standing));
  if (overallStatus(known) === 'suspended') refuse('producer_suspended', { field: 'producer_id' });

  const seen = claimsOf(known, dayIn(context.org.time_zone, context.actedAt));
  const earned = lowerClaims(seen, claimsOf(history, context.today));
  const hasLost =
    earned.certified_share < seen.certified_share ||
    Object.keys(seen.claims).some((id) => !earned.claims[id]);
  if (overallStatus(history) === 'suspended') openException(context, 'bought_while_suspended', subject);
  else if (hasLost) openException(context, 'claim_lowered', subject);
  return earned;
}

/** Recalls of this harvest that were issued while the purchase was still on its device or on paper. They hold its lot too. */
function recallsMissed(
  context: Context,
  { producer_id, plot_id, date }: { producer_id: string; plot_id?: string | null; date?: string | null },
): string[] {
  const isOfPlot = (recalled: string | null): boolean =>
    plot_id ? recalled === plot_id : context.get(plots, recalled)?.producer_id === producer_id;
  const isBackdatedPast = (instant: string): boolean =>
    Boolean(
      date &&
      date < dayIn(context.org.time_zone, context.actedAt) &&
      date <= dayIn(context.org.time_zone, instant),
    );
  return context
    .all(recalls)
    .filter(
      (recall) =>
        (!context.knew(recall) || isBackdatedPast(recall.created_at)) &&
        (recall.producer_id === producer_id || isOfPlot(recall.plot_id)),
    )
    .map(({ id }) => id);
}

/** A purchase entered after its day claims only what the producer held from the start of that day to its end. */
function claimsOnPastDay(
  context: Context,
  producerId: string,
  day: string,
  subject: ExceptionSubject,
): Claimed {
  const history = context.where(standings, 'producer_id', producerId);
  const byEvening = history.filter(({ decided_on }) => decided_on <= day);
  const byMorning = byEvening.filter(({ decided_on }) => decided_on < day);
  if (overallStatus(byEvening) === 'suspended' && overallStatus(history) !== 'suspended')
    openException(context, 'bought_while_suspended', subject);
  return lowerClaims(claimsOf(byMorning, day), claimsOf(byEvening, day));
}

export const recordPurchase = defineCommand({
  type: 'purchase.record',
  summary: 'Buys a harvest from a producer, which creates its lot.',
  schema: z.strictObject({
    id: input.id,
    lot_id: input.id,
    lot_code: lotCodeInput.nullish(),
    facility_id: input.id,
    producer_id: input.id,
    plot_id: input.id.nullish(),
    commodity_id: input.id,
    gross_kg: input.kg,
    net_kg: input.kg,
    price_per_kg: input.money,
    currency: input.currency,
    grade: input.code.nullish(),
    paid: z.boolean().optional(),
    date: input.day.nullish().describe('The day of a purchase that is entered later.'),
    receipt_no: input.code
      .toUpperCase()
      .nullish()
      .describe('From a paper receipt. No two purchases share one.'),
    custom: customInput,
  }),
  roles: FIELD_ROLES,
  module: 'traceability',
  personal: ['custom'],
  makes: ({ id, lot_id }) => [id, lot_id],
  withCodes: (data, newLotCode) => ({ ...data, lot_code: data.lot_code ?? newLotCode() }),
  reads(data, view) {
    view.get(purchases, data.id);
    view.where(purchases, 'receipt_no', data.receipt_no);
    view.get(lots, data.lot_id);
    view.where(lots, 'code', data.lot_code);
    view.get(facilities, data.facility_id);
    view.get(commodities, data.commodity_id);
    view.get(producers, data.producer_id);
    view.get(plots, data.plot_id);
    readCustomFields(view);
    view.all(recalls);
    view.all(certificates);
    readTerms(view, data.producer_id);
    view.where(standings, 'producer_id', data.producer_id);
  },
  decide(data, context) {
    const { id, lot_id, facility_id, producer_id, plot_id, commodity_id, grade } = data;
    context.workAt(facility_id);
    if (data.net_kg > data.gross_kg) refuse('net_exceeds_gross', { field: 'net_kg' });

    const actedOn = dayIn(context.org.time_zone, context.actedAt);
    const date = data.date ?? actedOn;
    if (date > context.today) refuse('date_in_future', { field: 'date' });
    if (
      data.receipt_no &&
      context.where(purchases, 'receipt_no', data.receipt_no).some((other) => !other.deleted_at)
    )
      refuse('receipt_taken', { field: 'receipt_no', code: data.receipt_no });

    const subject = { producer_id, purchase_id: id, lot_id };
    needLive(context, facilities, facility_id, 'facility_id', subject);
    needLive(context, producers, producer_id, 'producer_id', subject);
    const commodity = needLive(context, commodities, commodity_id, 'commodity_id', subject);
    const plot = plot_id ? needLive(context, plots, plot_id, 'plot_id', subject) : undefined;
    if (plot && plot.producer_id !== producer_id) {
      if (context.knew(plot)) refuse('plot_of_other_producer', { field: 'plot_id' });
      openException(context, 'plot_reassigned', subject);
    }

    const earned = earnedClaims(context, producer_id, subject);
    const onItsDay =
      date < actedOn ? lowerClaims(earned, claimsOnPastDay(context, producer_id, date, subject)) : earned;
    const net_g = toGrams(data.net_kg);
    const deal = { ...data, date, net_g };
    const claimed = claimsUnderQuota(
      context,
      deal,
      claimsUnderCertificates(context, onItsDay, date, subject),
      subject,
    );
    const qty_g = quantityOf(commodity, net_g);
    if (qty_g === 0) refuse('field_not_positive', { field: 'net_kg' });
    const at = date < actedOn ? middayOf(context.org.time_zone, date) : context.actedAt;
    createLot(context, {
      id: lot_id,
      code: data.lot_code,
      commodity_id,
      facility_id,
      producer_id,
      grade,
      qty_g,
      made_by: 'purchase',
      made_at: at,
      hold_ids: recallsMissed(context, data),
      ...claimed,
    });
    context.insert(purchases, {
      ...data,
      ...claimed,
      ...bookPurchase(context, deal, subject),
      custom: settleCustom(context, 'purchases', data.custom),
      gross_g: toGrams(data.gross_kg),
      net_g,
      at,
      date,
      actor_id: context.actor.user_id,
    });
  },
});
