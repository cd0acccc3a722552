import type { Context, View } from '../commands/command.ts';
import { walkDownstream } from '../lots/downstream.ts';
import { purchases, type Purchase } from '../lots/records.ts';
import { setPurchaseClaims, type Reclaim } from '../lots/rework-claims.ts';
import { claimsOf, coveredClaims, endedCertificates, NO_CLAIM, type Claimed } from './claims.ts';
import { openException, type ExceptionSubject } from './exceptions.ts';
import { certificates, exceptions, standings, type Exception } from './records.ts';

/**
 * A purchase needs the certificate on its own day and on arrival, since a device's clock earns nothing. Each claim
 * that it loses gets an exception, by which a certificate that is recorded late gives it back.
 */
export function claimsUnderCertificates(
  context: Context,
  earned: Claimed,
  date: string,
  subject: ExceptionSubject,
): Claimed {
  const held = context.all(certificates);
  const ended = [date, context.today].flatMap((day) => endedCertificates(held, day));
  for (const [standard_id, { number }] of new Map(ended.map((last) => [last.standard_id, last])))
    if (earned.claims[standard_id])
      openException(context, 'bought_without_certificate', subject, { standard_id, number });
  // A producer who changed standards meanwhile has a share under neither by name. It may rest on the ended one.
  const mayRestOnEnded =
    Object.keys(earned.claims).length === 0 &&
    context
      .where(standings, 'producer_id', subject.producer_id)
      .some(({ standard_id }) => ended.some((last) => last.standard_id === standard_id));
  return mayRestOnEnded ? NO_CLAIM : coveredClaims(earned, held, [date, context.today]);
}

/** Its claims before any quota. */
const earnedBy = (purchase: Purchase): Claimed => purchase.full_claim ?? purchase;

/** The purchases that still lack a claim for want of a certificate. */
const uncovered = (view: View): { exception: Exception; purchase: Purchase; family: string }[] =>
  view.where(exceptions, 'kind', 'bought_without_certificate').flatMap((exception) => {
    const [purchase, family] = [
      view.get(purchases, exception.purchase_id),
      String(exception.details.standard_id),
    ];
    const isLacking = purchase?.producer_id === exception.producer_id && !earnedBy(purchase).claims[family];
    return isLacking ? [{ exception, purchase, family }] : [];
  });

export function readUncovered(view: View): void {
  view.all(certificates);
  const lotIds = uncovered(view).map(({ purchase }) => {
    view.where(exceptions, 'purchase_id', purchase.id);
    view.where(standings, 'producer_id', purchase.producer_id);
    return purchase.lot_id;
  });
  walkDownstream(view, lotIds);
}

/** After a certificate was recorded: the purchases that it covers get their claim, unless it was lost otherwise since. */
export function coverPurchases(context: Context, number: string): void {
  const reclaims = new Map<string, Reclaim>();
  for (const { exception, purchase, family } of uncovered(context)) {
    const held = claimsOf(context.where(standings, 'producer_id', purchase.producer_id), context.today);
    const isCovered =
      family in coveredClaims(held, context.all(certificates), [purchase.date, context.today]).claims;
    const isWithdrawn = context
      .where(exceptions, 'purchase_id', purchase.id)
      .some(({ details }) => details.remedy === 'withdraw');
    if (!isCovered || isWithdrawn) continue;
    const { claims } = reclaims.get(purchase.id)?.earned ?? earnedBy(purchase);
    reclaims.set(purchase.id, {
      purchase,
      earned: { certified_share: 1, claims: { ...claims, [family]: 1 } },
    });
    context.update(exceptions, exception.id, {
      state: 'resolved',
      resolution: exception.resolution ?? number,
    });
  }
  setPurchaseClaims(context, [...reclaims.values()]);
}
