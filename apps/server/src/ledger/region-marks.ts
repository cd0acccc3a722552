import type { RegionMark } from '@trace/domain/ledger/chain';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { enterOrg, type OrgTransaction } from '../database/database.ts';
import { HAS_BOUNDARY } from '../farms/boundary.ts';
import { onGrid } from '../farms/grid.ts';
import type { FirstLot } from './disclosure.ts';

const MOST_MARKS = 24;
const SAMPLED_PRODUCERS = 50;

/**
 * Roughly where the largest regions of origin lie. It reads other organizations, and then switches the
 * transaction back to `orgId`.
 */
export async function readRegionMarks(
  tx: OrgTransaction,
  orgId: string,
  firstLots: readonly FirstLot[],
): Promise<RegionMark[]> {
  const grown = firstLots.filter(({ origin }) => origin?.region);
  const regions = [...Map.groupBy(grown, ({ origin }) => `${origin?.country} ${origin?.region}`).values()]
    .map((lots) => ({ lots, share: sum(lots, ({ shares }) => shares.region) }))
    .sort((a, b) => b.share - a.share);
  const marks: RegionMark[] = [];
  for (const { lots, share } of regions.slice(0, MOST_MARKS)) {
    const { orgId: ownerId, origin } = lots[0] as FirstLot;
    const producerIds = lots.slice(0, SAMPLED_PRODUCERS).map((lot) => lot.origin?.producer_id);
    await enterOrg(tx, ownerId);
    const { rows } = await sql<{ lng: number | null; lat: number }>`
      select avg(west) as lng, avg(south) as lat from plots plot
      where org_id = ${ownerId} and producer_id = any(${producerIds}::uuid[]) and not mistake and ${HAS_BOUNDARY}`.execute(
      tx,
    );
    for (const { lng, lat } of rows)
      if (lng !== null)
        marks.push({ region: origin?.region ?? '', share, position: [onGrid(lng), onGrid(lat)] });
  }
  await enterOrg(tx, orgId);
  return marks;
}
