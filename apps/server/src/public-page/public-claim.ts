import {
  claimModelOf,
  judgeClaims,
  type Claim,
  type ClaimedStandard,
  type ClaimModel,
} from '@trace/domain/claims/custody';
import { physicalClaimOf, type Claimed, type Credited } from '@trace/domain/ledger/claimed';
import type { Lot } from '@trace/domain/ledger/records';
import { sql } from 'kysely';
import { unseenOrg, type OrgTransaction } from '../database/database.ts';

export interface PublicClaim {
  /** What really came from producers in good standing, as far as the goods were sold as such. */
  certifiedShare: number;
  /** `physical` is the share under that standard that is really in the goods, which credits do not raise. */
  standards: (Claim & { model: ClaimModel; physical: number })[];
}

/** The claims with which parts of a lot were sold, where those were not their own. */
async function readSoldParts(tx: OrgTransaction, orgId: string, lotId: string): Promise<Claimed[]> {
  const { rows } = await sql<Claimed>`
    with recursive parts (id) as (
      select ${lotId}::uuid
      union
      select part::uuid from parts, lateral (
        select jsonb_array_elements_text(linked_lot_ids) as part from lot_events
        where org_id = ${unseenOrg(orgId)} and lot_id = parts.id and kind = 'split' offset 0) split
    )
    select distinct sold.* from parts, lateral (
      select certified_share, claims from lots
      where org_id = ${unseenOrg(orgId)} and id = parts.id and held_claim is not null offset 0) sold`.execute(
    tx,
  );
  return rows;
}

/**
 * All pieces of a run bear its label, however they are sold later. So its page claims no more than the least that any
 * of them was sold as, or credits that went to other goods would be claimed twice.
 */
export async function readPublicClaim(
  tx: OrgTransaction,
  orgId: string,
  lot: Credited & Pick<Lot, 'id' | 'pack'>,
  known: readonly ClaimedStandard[],
): Promise<PublicClaim> {
  const all = [lot, ...(lot.pack ? await readSoldParts(tx, orgId, lot.id) : [])];
  const least = (shareOf: (goods: Claimed) => number | undefined): number =>
    Math.min(...all.map((goods) => shareOf(goods) ?? 0));
  const claims = Object.fromEntries(
    Object.keys(lot.claims).map((family) => [family, least((goods) => goods.claims[family])]),
  );
  return {
    certifiedShare: Math.min(
      physicalClaimOf(lot).certified_share,
      least((goods) => goods.certified_share),
    ),
    standards: judgeClaims(claims, known)
      .filter(({ claimable }) => claimable > 0)
      .map((claim) => ({
        ...claim,
        model: claimModelOf(lot, claim),
        physical: physicalClaimOf(lot).claims[claim.family_id] ?? 0,
      })),
  };
}
