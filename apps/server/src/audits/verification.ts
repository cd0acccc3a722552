import type { Assessment } from '@trace/domain/audits/records';
import type { FacilityKind } from '@trace/domain/base/organizations/records';
import type { Claimed } from '@trace/domain/ledger/claimed';
import type { Certificate } from '@trace/domain/standards/records';
import type { Standing } from '@trace/domain/standings/records';
import {
  addUpVouchings,
  vouchingForHarvest,
  vouchingForSite,
  type VerifiedStep,
  type Vouching,
} from '@trace/domain/standings/verification';
import { sql, type RawBuilder } from 'kysely';
import { enterOrg, unseenOrg, type OrgTransaction } from '../database/database.ts';
import type { FirstLot } from '../ledger/disclosure.ts';
import { HELD_CLAIM } from '../ledger/held-claim.ts';
import { chainOf, type Upstream, type UpstreamNode } from '../ledger/trace.ts';
import { asTravelled } from '../ledger/travelled.ts';

type Part = Vouching & { share: number };

interface Papers {
  certificates: Certificate[];
  history: Standing[];
  assessments: Assessment[];
}

const readPapers = async (tx: OrgTransaction, orgId: string): Promise<Papers> => ({
  certificates: await tx.selectFrom('certificates').selectAll().where('org_id', '=', orgId).execute(),
  history: await tx
    .selectFrom('standings')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('facility_id', 'is not', null)
    .execute(),
  assessments: await tx
    .selectFrom('assessments')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('supplier_org_id', '=', orgId)
    .execute(),
});

export const localDay = (orgId: string, instant: string): RawBuilder<string> =>
  sql`(${sql.ref(instant)} at time zone (select time_zone from organizations where org_id = ${orgId}))::date`;

async function readHarvests(
  tx: OrgTransaction,
  orgId: string,
  bought: FirstLot[],
  { certificates }: Papers,
): Promise<Part[]> {
  const { rows } = await sql<Pick<Claimed, 'claims'> & { day: string; share: number }>`
    select claims, ${localDay(orgId, 'made_at')} as day, sum(share * certified_share) as share
    from unnest(${bought.map(({ lotId }) => lotId)}::uuid[], ${bought.map(({ shares }) => shares.region)}::float8[]) as wanted (id, share),
      lateral (select ${HELD_CLAIM}, made_at from lots where org_id = ${unseenOrg(orgId)} and id = wanted.id offset 0) lot
    where certified_share > 0 group by 1, 2`.execute(tx);
  return rows.map(({ claims, day, share }) => ({
    ...vouchingForHarvest(Object.keys(claims), certificates, day),
    share,
  }));
}

/** The days on which each site made or received one of the lots. */
async function readDaysAtSites(
  tx: OrgTransaction,
  orgId: string,
  nodes: UpstreamNode[],
): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ site: string; days: string[] }>`
    select site, json_agg(distinct ${localDay(orgId, 'at')}) as days
    from unnest(${nodes.map(({ lotId }) => lotId)}::uuid[], ${nodes.map(({ siteIds }) => siteIds[0])}::uuid[]) as wanted (id, first_site),
      lateral (
        select first_site as site, made_at as at from lots where org_id = ${unseenOrg(orgId)} and id = wanted.id
        union all
        select to_facility, at from lot_events where org_id = ${unseenOrg(orgId)} and lot_id = wanted.id and kind = 'receive' offset 0) stay
    group by 1`.execute(tx);
  return new Map(rows.map(({ site, days }) => [site, days]));
}

export interface VouchedSite {
  id: string;
  kind: FacilityKind | undefined;
  vouching: Vouching | undefined;
}

/** Who vouches for the farms and for each site behind a lot, as things stood when the goods were there. */
export async function readVouchings(
  tx: OrgTransaction,
  holderId: string,
  upstream: Upstream,
  firstLots?: FirstLot[],
): Promise<{ farms: VerifiedStep['verified']; sites: VouchedSite[] }> {
  const farms: Part[] = (firstLots ?? []).flatMap(({ declared, shares }) =>
    declared?.supplier_certified ? { level: 'self_declared', by: [], share: shares.region } : [],
  );
  const sites: VouchedSite[] = [];
  for (const [orgId, nodes] of Map.groupBy(upstream.graph.values(), (node) => node.orgId)) {
    await enterOrg(tx, orgId);
    const papers = await readPapers(tx, orgId);
    const bought = firstLots?.filter((lot) => lot.orgId === orgId && lot.origin) ?? [];
    if (bought.length > 0) farms.push(...(await readHarvests(tx, orgId, bought, papers)));

    const hasAny =
      papers.history.length + papers.assessments.length > 0 ||
      papers.certificates.some(({ facility_id }) => facility_id);
    const days = hasAny ? await readDaysAtSites(tx, orgId, nodes) : undefined;
    for (const [id, kind] of new Map(
      nodes.flatMap(({ siteIds, stops }) => siteIds.map((id, index) => [id, stops[index]] as const)),
    )) {
      const file = {
        history: papers.history.filter(({ facility_id }) => facility_id === id),
        certificates: papers.certificates.filter(({ facility_id }) => facility_id === id),
        assessments: papers.assessments.filter(({ site_id }) => (site_id ?? id) === id),
      };
      sites.push({ id, kind, vouching: vouchingForSite(file, days?.get(id) ?? []) });
    }
  }
  await enterOrg(tx, holderId);
  return { farms: addUpVouchings(farms), sites };
}

export const verifiedAt = (sites: readonly VouchedSite[]): VerifiedStep['verified'] =>
  addUpVouchings(sites.flatMap(({ vouching }) => (vouching ? { ...vouching, share: 1 / sites.length } : [])));

/**
 * Who vouches for each kind of step behind a lot. It names certification bodies, and no site or organization.
 * Without `firstLots`, the farms are left out.
 */
export async function readVerification(
  tx: OrgTransaction,
  holderId: string,
  upstream: Upstream,
  firstLots?: FirstLot[],
): Promise<VerifiedStep[]> {
  const travelled = asTravelled(upstream);
  const { farms, sites } = await readVouchings(tx, holderId, travelled, firstLots);
  return [
    ...(firstLots ? [{ step: 'farm' as const, verified: farms }] : []),
    ...chainOf(travelled).map((step) => ({
      step,
      verified: verifiedAt(sites.filter(({ kind }) => kind === step)),
    })),
  ];
}
