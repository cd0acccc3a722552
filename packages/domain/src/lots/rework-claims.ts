import { blendClaims, type Claimed } from '../certification/claims.ts';
import { exceptions } from '../certification/records.ts';
import type { Context } from '../commands/command.ts';
import { withinQuota } from '../payments/quota.ts';
import { claimKey } from './day-loads.ts';
import { introduceStandards } from './dispatch.ts';
import { booksOf, walkDownstream } from './downstream.ts';
import { lots, purchases, shipments, type Lot, type Purchase } from './records.ts';

/**
 * Works out again the claims of everything made from purchases whose own claims have just been corrected. Each
 * other organization whose goods changed gets one exception, which says nothing of the cause.
 */
export function reworkClaimsDownstream(context: Context, lotIds: readonly string[]): void {
  const downstream = walkDownstream(context, lotIds);
  const current = new Map<string, Lot>(downstream.lots.map((lot) => [lot.id, lot]));
  const told = new Set([context.orgId]);

  function tell(row: { org_id: string }, lot_id: string | undefined, code: string): void {
    if (told.has(row.org_id)) return;
    told.add(row.org_id);
    booksOf(context, row).insert(exceptions, {
      kind: 'claims_reworked',
      change_id: context.changeId,
      lot_id,
      details: { code },
    });
  }

  for (const lot of downstream.lots.filter(({ made_by }) => made_by !== 'purchase')) {
    const books = booksOf(context, lot);
    const parts = lot.sources.map(({ lot_id, mass_g }) => {
      const { certified_share, claims } = current.get(lot_id) ?? books.need(lots, lot_id);
      return { mass_g, certified_share, claims };
    });
    const { certified_share, claims }: Claimed =
      lot.made_by === 'transform' ? blendClaims(parts) : (parts[0] ?? lot);
    if (claimKey({ certified_share, claims }) === claimKey(lot)) continue;
    current.set(lot.id, books.update(lots, lot.id, { certified_share, claims }));
    tell(lot, lot.id, lot.code);
  }

  for (const shipment of downstream.shipments) {
    const { certified_share, claims } = current.get(shipment.lot_id) ?? shipment;
    if (claimKey({ certified_share, claims }) === claimKey(shipment)) continue;
    const books = booksOf(context, shipment);
    books.update(shipments, shipment.id, { certified_share, claims });
    if (shipment.direction === 'out') continue;
    introduceStandards(context, books, claims);
    tell(shipment, undefined, shipment.lot_code);
  }
}

export interface Reclaim {
  purchase: Purchase;
  earned: Claimed;
  /** How much of it is over its quota, if that changes too. */
  over_g?: number;
}

/** Gives purchases other claims, for the part of each that is within its quota, and all that was made from them follows. */
export function setPurchaseClaims(context: Context, reclaims: readonly Reclaim[]): void {
  for (const { purchase, earned, over_g = purchase.over_g } of reclaims) {
    const claimed = withinQuota(earned, purchase.net_g, over_g);
    context.update(purchases, purchase.id, claimed);
    context.update(lots, purchase.lot_id, {
      certified_share: claimed.certified_share,
      claims: claimed.claims,
    });
  }
  reworkClaimsDownstream(
    context,
    reclaims.map(({ purchase }) => purchase.lot_id),
  );
}
