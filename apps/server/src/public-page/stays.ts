import type { Facility, FacilityKind } from '@trace/domain/base/organizations/records';
import { sql } from 'kysely';
import { localDay } from '../audits/verification.ts';
import { enterOrg, unseenOrg, type OrgTransaction } from '../database/database.ts';
import { countryAt } from '../farms/countries.ts';
import type { Upstream, UpstreamNode } from '../ledger/trace.ts';

/** The days on which some of the goods came to a site, or were made there. */
export interface Stay {
  orgId: string;
  siteId: string;
  kind: FacilityKind;
  /** By the site's position or, without one, its organization's. */
  country: string;
  /** The commodity that was bought from producers at this site, or null if nothing was. */
  bought_id: string | null;
  first: string;
  last: string;
}

/**
 * The stays of a lot's goods, given the trace that `asTravelled` made. It reads other organizations, and then
 * switches the transaction back to `holderId`.
 */
export async function readStays(tx: OrgTransaction, holderId: string, { graph }: Upstream): Promise<Stay[]> {
  const stays: Stay[] = [];
  for (const [orgId, nodes] of Map.groupBy(graph.values(), (node) => node.orgId)) {
    await enterOrg(tx, orgId);
    const moves = nodes.flatMap(({ lotId, siteIds }) =>
      [...new Set(siteIds.slice(1))].map((site) => ({ lotId, site })),
    );
    const { rows } = await sql<Omit<Stay, 'orgId' | 'country'> & Pick<Facility, 'lng' | 'lat'>>`
      select site as "siteId", kind, lng, lat, bought_id, ${localDay(orgId, 'first')} as first, ${localDay(orgId, 'last')} as last
      from (
        select site, case when made_by = 'purchase' then commodity_id end as bought_id, min(made_at) as first, max(made_at) as last
        from unnest(${nodes.map(({ lotId }) => lotId)}::uuid[], ${nodes.map(({ siteIds }) => siteIds[0])}::uuid[]) as made (id, site),
          lateral (select made_by, commodity_id, made_at from lots where org_id = ${unseenOrg(orgId)} and id = made.id offset 0) lot
        group by 1, 2
        union all
        select site, null, min(at), max(at)
        from unnest(${moves.map(({ lotId }) => lotId)}::uuid[], ${moves.map(({ site }) => site)}::uuid[]) as moved (id, site),
          lateral (
            select at from lot_events
            where org_id = ${unseenOrg(orgId)} and lot_id = moved.id and kind = 'receive' and to_facility = site offset 0) arrival
        group by 1
      ) stay join facilities on org_id = ${orgId} and id = site`.execute(tx);
    const home = (nodes[0] as UpstreamNode).country;
    for (const { lng, lat, ...stay } of rows)
      stays.push({
        ...stay,
        orgId,
        country: (lng !== null && lat !== null && countryAt([lng, lat], home)) || home,
      });
  }
  await enterOrg(tx, holderId);
  return stays;
}
