import { judgeClaims, type Claim } from '@trace/domain/claims/custody';
import { byRegion, type Origin } from '@trace/domain/ledger/origins';
import type { VerifiedStep } from '@trace/domain/standings/verification';
import { orgOfPhoto } from '@trace/domain/values/photo-key';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { readVerification } from '../audits/verification.ts';
import { areClaimsSettled } from '../claims/settled.ts';
import { enterOrg, readOrg, type Database } from '../database/database.ts';
import { firstLotsOf } from '../ledger/disclosure.ts';
import { originsOf } from '../ledger/origins.ts';
import { readRegionMarks } from '../ledger/region-marks.ts';
import { readUpstream } from '../ledger/trace.ts';

/** All that the public may know of a lot. The page is given nothing else, so it can show nothing else. */
export interface PublicStory {
  code: string;
  name: string;
  product?: { brand: string; gtin: string | null; picture: string | null };
  /** The step that made the lot was undone, so its label stands for no goods. */
  isVoid: boolean;
  /** False while its claims may be out of date. It then states none. */
  isSettled: boolean;
  regions: Origin[];
  /** Roughly where the regions lie, as longitude and latitude. */
  marks: [number, number][];
  /** From the farm on. The farm is left out whenever the certified share is. */
  steps: VerifiedStep[];
  /** Null while it would tell one producer's standing to whoever finds the label. */
  certifiedShare: number | null;
  /** The share whose claim rests on a certificate that an outside supplier showed. */
  supplierCertifiedShare: number;
  standards: Claim[];
  /** When it was recalled. A recall's own words could name a person, so they stay with the businesses. */
  recalledAt?: string;
}

const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Whether a brand has made this photo public, by putting it on a product page. */
export async function isProductPicture(db: Database, key: string): Promise<boolean> {
  const orgId = orgOfPhoto(key);
  const product = await readOrg(db, orgId, (tx) =>
    tx
      .selectFrom('products')
      .select('id')
      .where('org_id', '=', orgId)
      .where('photo_key', '=', key)
      .where('deleted_at', 'is', null)
      .executeTakeFirst(),
  );
  return product !== undefined;
}

export function readPublicStory(
  db: Database,
  lotId: string,
): Promise<{ holder: string; story: PublicStory } | undefined> {
  return readOrg(db, NOBODY, async (tx) => {
    const orgId = (await sql<{ org_id: string | null }>`select lot_holder(${lotId}) as org_id`.execute(tx))
      .rows[0]?.org_id;
    if (!orgId) return undefined;
    await enterOrg(tx, orgId);
    const lot = await tx
      .selectFrom('lots')
      .innerJoin('organizations', 'organizations.org_id', 'lots.org_id')
      .innerJoin('commodities', (join) =>
        join
          .onRef('commodities.org_id', '=', 'lots.org_id')
          .onRef('commodities.id', '=', 'lots.commodity_id'),
      )
      .select([
        'lots.code',
        'lots.state',
        'lots.certified_share',
        'lots.claims',
        'lots.hold_ids',
        'lots.commodity_id',
      ])
      .select(['commodities.name as commodity', 'organizations.name as brand'])
      .where('lots.org_id', '=', orgId)
      .where('lots.id', '=', lotId)
      .executeTakeFirstOrThrow();
    const product = await tx
      .selectFrom('products')
      .selectAll()
      .where('org_id', '=', orgId)
      .where('commodity_id', '=', lot.commodity_id)
      .where('deleted_at', 'is', null)
      .executeTakeFirst();
    const recall = await tx
      .selectFrom('recalls')
      .select('at')
      .where('org_id', '=', orgId)
      .where(sql<boolean>`id = any(${lot.hold_ids}::uuid[])`)
      .orderBy('at')
      .executeTakeFirst();
    const known = await tx
      .selectFrom('standards')
      .selectAll()
      .where('org_id', '=', orgId)
      .where('state', '<>', 'draft')
      .orderBy('created_at')
      .execute();

    const upstream = await readUpstream(tx, lotId);
    const firstLots = firstLotsOf(upstream);
    const producers = new Set(firstLots.flatMap(({ origin }) => origin?.producer_id ?? []));
    const hasLeftItsBuyer =
      lot.state === 'dispatched' || [...upstream.graph.values()].some(({ disclose }) => disclose);
    const isSettled = await areClaimsSettled(tx, orgId);
    const showsShares = isSettled && (producers.size !== 1 || hasLeftItsBuyer);
    const claimable = judgeClaims(lot.claims, known).filter((claim) => claim.claimable > 0);
    const story = {
      code: lot.code,
      isVoid: lot.state === 'reversed',
      isSettled,
      name: product?.name ?? lot.commodity,
      product: product && {
        brand: lot.brand,
        gtin: product.gtin,
        picture: product.photo_key && `/t/pictures/${product.photo_key}`,
      },
      regions: byRegion(originsOf(firstLots)),
      marks: (await readRegionMarks(tx, orgId, firstLots)).map(({ position }) => position),
      steps: await readVerification(tx, orgId, upstream, showsShares ? firstLots : undefined),
      certifiedShare: showsShares ? lot.certified_share : null,
      supplierCertifiedShare: sum(firstLots, ({ declared, shares }) =>
        declared?.supplier_certified ? shares.region : 0,
      ),
      standards: showsShares ? claimable : [],
      recalledAt: recall?.at,
    };
    return { holder: orgId, story };
  });
}
