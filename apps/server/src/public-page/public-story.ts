import { relevantIn, type Relevant } from '@trace/domain/ledger/ingredient';
import { byRegion, type Origin } from '@trace/domain/ledger/origins';
import { orgOfPhoto } from '@trace/domain/values/photo-key';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { readVouchings } from '../audits/verification.ts';
import { areClaimsSettled } from '../claims/settled.ts';
import { enterOrg, readOrg, type Database } from '../database/database.ts';
import { firstLotsOf } from '../ledger/disclosure.ts';
import { originsOf } from '../ledger/origins.ts';
import { readRegionMarks } from '../ledger/region-marks.ts';
import { readUpstream } from '../ledger/trace.ts';
import { asTravelled } from '../ledger/travelled.ts';
import { readImpact, type Impact } from './impact.ts';
import { journeyOf, type Journey } from './journey.ts';
import { readPublicClaim, type PublicClaim } from './public-claim.ts';
import { readStays } from './stays.ts';

/** All that the public may know of a lot. The page is given nothing else, so it can show nothing else. */
export interface PublicStory {
  code: string;
  name: string;
  /** Without a product page, nothing says whose lot it is. */
  product?: {
    brand: string;
    colour: string | null;
    logo: string | null;
    gtin: string | null;
    picture: string | null;
  };
  batch: string | null;
  bestBefore: string | null;
  /** The ingredient that the lot's origins and claims are shares of, such as the cocoa in chocolate. */
  relevant: Relevant;
  /** The step that made the lot was undone, so its label stands for no goods. */
  isVoid: boolean;
  /** False while its claims may be out of date. It then states none. */
  isSettled: boolean;
  regions: Origin[];
  /** Roughly where the regions lie, as longitude and latitude. */
  marks: [number, number][];
  journey: Journey;
  impact: Impact;
  /** Null if the figure would reveal one producer's standing to whoever finds the label. */
  certifiedShare: number | null;
  /** The share whose claim rests on a certificate that an outside supplier showed. */
  supplierCertifiedShare: number;
  standards: PublicClaim['standards'];
  /** When it was recalled. A recall's own words could name a person, so they stay with the businesses. */
  recalledAt?: string;
}

const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Whether a brand has made this photo public, as its logo or by putting it on a product page. */
export async function isProductPicture(db: Database, key: string): Promise<boolean> {
  const orgId = orgOfPhoto(key);
  const { rows } = await readOrg(db, orgId, (tx) =>
    sql`select from (select org_id, photo_key, deleted_at from products union all select org_id, photo_key, deleted_at from brands) shown
      where org_id = ${orgId} and photo_key = ${key} and deleted_at is null`.execute(tx),
  );
  return rows.length > 0;
}

const pictureAt = (key: string | null | undefined): string | null => (key ? `/t/pictures/${key}` : null);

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
      .select(['lots.id', 'lots.pack', 'lots.held_claim', 'lots.physical_claim'])
      .select(['lots.batch', 'lots.best_before', 'lots.made_by', 'lots.ingredient', 'lots.ingredient_share'])
      .select(['commodities.name as commodity', 'commodities.eudr_scope', 'organizations.name as holder'])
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
    const brand =
      product &&
      (await tx
        .selectFrom('brands')
        .selectAll()
        .where('org_id', '=', orgId)
        .where('deleted_at', 'is', null)
        .executeTakeFirst());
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
    const claim = showsShares ? await readPublicClaim(tx, orgId, lot, known) : undefined;
    const travelled = asTravelled(upstream);
    const stays = await readStays(tx, orgId, travelled);
    const { farms, sites } = await readVouchings(tx, orgId, travelled, showsShares ? firstLots : undefined);
    const story = {
      code: lot.code,
      isVoid: lot.state === 'reversed',
      isSettled,
      name: product?.name ?? lot.commodity,
      product: product && {
        brand: brand?.name ?? lot.holder,
        colour: brand?.colour ?? null,
        logo: pictureAt(brand?.photo_key),
        gtin: product.gtin,
        picture: pictureAt(product.photo_key),
      },
      batch: lot.batch,
      bestBefore: lot.best_before,
      relevant: relevantIn(lot, lot),
      regions: byRegion(originsOf(firstLots)),
      marks: (await readRegionMarks(tx, orgId, firstLots)).map(({ position }) => position),
      journey: journeyOf(travelled, stays, { farms: showsShares ? farms : undefined, sites }),
      impact: await readImpact(tx, orgId, firstLots, stays),
      certifiedShare: claim?.certifiedShare ?? null,
      supplierCertifiedShare: sum(firstLots, ({ declared, shares }) =>
        declared?.supplier_certified ? shares.region : 0,
      ),
      standards: claim?.standards ?? [],
      recalledAt: recall?.at,
    };
    return { holder: orgId, story };
  });
}
