import { byRegion, type Origin } from '@trace/domain/lots/origins';
import type { FacilityKind } from '@trace/domain/organizations/records';
import { sql } from 'kysely';
import { enterOrg, readOrg, type Database } from '../database/database.ts';
import { chainOf, originsOf, readUpstream } from './trace.ts';

/** All that the public may know of a lot. The page is given nothing else, so it can show nothing else. */
export interface PublicStory {
  code: string;
  commodity: string;
  regions: Origin[];
  chain: FacilityKind[];
  /** Null while it would tell one producer's standing to whoever finds the label. */
  certifiedShare: number | null;
}

const NOBODY = '00000000-0000-0000-0000-000000000000';

export function readPublicStory(db: Database, lotId: string): Promise<PublicStory | undefined> {
  return readOrg(db, NOBODY, async (tx) => {
    const orgId = (await sql<{ org_id: string | null }>`select lot_holder(${lotId}) as org_id`.execute(tx))
      .rows[0]?.org_id;
    if (!orgId) return undefined;
    await enterOrg(tx, orgId);
    const lot = await tx
      .selectFrom('lots')
      .innerJoin('commodities', (join) =>
        join
          .onRef('commodities.org_id', '=', 'lots.org_id')
          .onRef('commodities.id', '=', 'lots.commodity_id'),
      )
      .select(['lots.code', 'lots.state', 'lots.certified_share', 'commodities.name as commodity'])
      .where('lots.org_id', '=', orgId)
      .where('lots.id', '=', lotId)
      .executeTakeFirstOrThrow();

    const upstream = await readUpstream(tx, lotId);
    const nodes = [...upstream.graph.values()];
    const producers = new Set(nodes.flatMap(({ origin }) => origin?.producer_id ?? []));
    const hasLeftItsBuyer = lot.state === 'dispatched' || nodes.some(({ disclose }) => disclose);
    return {
      code: lot.code,
      commodity: lot.commodity,
      regions: byRegion(originsOf(upstream)),
      chain: chainOf(upstream),
      certifiedShare: producers.size === 1 && !hasLeftItsBuyer ? null : lot.certified_share,
    };
  });
}
