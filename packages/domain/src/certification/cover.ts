import type { Context, View } from '../commands/command.ts';
import { walkDownstream } from '../lots/downstream.ts';
import { purchases } from '../lots/records.ts';
import { setPurchaseClaims } from '../lots/rework-claims.ts';
import { claimsOf, coveredClaims, endedCertificates, type Claimed } from './claims.ts';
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
  return coveredClaims(earned, held, [date, context.today]);
}

const uncovered = (view: View): Exception[] => view.where(exceptions, 'kind', 'bought_without_certificate');

export function readUncovered(view: View): void {
  view.all(certificates);
  const lotIds = uncovered(view).flatMap(({ purchase_id, producer_id, lot_id }) => {
    view.get(purchases, purchase_id);
    view.where(exceptions, 'purchase_id', purchase_id);
    view.where(standings, 'producer_id', producer_id);
    return lot_id ?? [];
  });
  walkDownstream(view, lotIds);
}

/** After a certificate was recorded: the purchases that it covers get their claim, unless it was lost otherwise since. */
export function coverPurchases(context: Context, number: string): void {
  for (const { id, purchase_id, producer_id, details, resolution } of uncovered(context)) {
    const [purchase, family] = [context.get(purchases, purchase_id), String(details.standard_id)];
    if (!purchase || purchase.producer_id !== producer_id) continue;
    const had = purchase.full_claim ?? purchase;
    const held = claimsOf(context.where(standings, 'producer_id', producer_id), context.today);
    const isWithdrawn = context
      .where(exceptions, 'purchase_id', purchase_id)
      .some((other) => other.details.remedy === 'withdraw');
    const isCovered = coveredClaims(held, context.all(certificates), [purchase.date, context.today]).claims[
      family
    ];
    if (had.claims[family] || isWithdrawn || !isCovered) continue;
    setPurchaseClaims(context, purchase, { certified_share: 1, claims: { ...had.claims, [family]: 1 } });
    context.update(exceptions, id, { state: 'resolved', resolution: resolution ?? number });
  }
}
