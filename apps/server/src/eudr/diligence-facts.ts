import { hash } from 'node:crypto';
import { claimableShare } from '@trace/domain/claims/custody';
import type { DiligenceFacts, Fingerprint } from '@trace/domain/due-diligence/facts';
import type { Organization } from '@trace/domain/engine/organization';
import { refuse } from '@trace/domain/engine/refusals';
import { ratingOn } from '@trace/domain/engine/regulation';
import { GAPS, screeningBlocker } from '@trace/domain/eudr/reports';
import { byIngredient, upstreamOrder } from '@trace/domain/ledger/trace';
import { compareKeys } from '@trace/domain/values/order';
import { sql } from 'kysely';
import { areClaimsSettled } from '../claims/settled.ts';
import { enterOrg, readOrg, unseenOrg, type Database, type OrgTransaction } from '../database/database.ts';
import type { FoundDocument } from '../documents/travelling.ts';
import type { Upstream, UpstreamNode } from '../ledger/trace.ts';
import { byCountry, originPartsOf } from './origin-parts.ts';
import type { Provenance } from './provenance.ts';
import { disclosedPlots, judge } from './readiness.ts';

/** The largest number of sales on any path from a farm to the lot. An intake counts as one sale. */
function salesBehind({ root, graph }: Upstream): number {
  const sales = new Map<number, number>();
  const counted = byIngredient(graph);
  for (const key of upstreamOrder(counted, root).toReversed()) {
    const { parents, disclose, declared } = counted.get(key) as UpstreamNode;
    const before = parents.reduce((most, parent) => Math.max(most, sales.get(parent) ?? 0), 0);
    sales.set(key, before + Number(Boolean(disclose ?? declared)));
  }
  return sales.get(root) ?? 0;
}

/** When the first and the last of the goods were bought from farms, or taken in from outside. */
async function readDays(tx: OrgTransaction, { firstLots }: Provenance): Promise<string[]> {
  const days: string[] = [];
  for (const [ownerId, lots] of Map.groupBy(firstLots, ({ orgId }) => orgId)) {
    await enterOrg(tx, ownerId);
    const { rows } = await sql<{ first: string; last: string }>`
      select min(made_at)::date as first, max(made_at)::date as last from unnest(${lots.map(({ lotId }) => lotId)}::uuid[]) as wanted (id),
        lateral (select made_at from lots where org_id = ${unseenOrg(ownerId)} and id = wanted.id offset 0) lot`.execute(
      tx,
    );
    days.push(...rows.flatMap(({ first, last }) => [first, last]));
  }
  return days.sort();
}

async function readSupplierNames(tx: OrgTransaction, { orgId, upstream }: Provenance): Promise<string[]> {
  const counted = byIngredient(upstream.graph);
  const gates = upstreamOrder(counted, upstream.root)
    .map((key) => counted.get(key) as UpstreamNode)
    .filter((node) => node.orgId === orgId && (node.disclose ?? node.declared));
  const { rows } = await sql<{ name: string }>`
    select distinct kept.name from lots join suppliers named on named.id = supplier_id
      join suppliers kept on kept.id = coalesce(named.merged_into, named.id)
    where lots.id = any(${gates.map(({ lotId }) => lotId)}::uuid[]) order by 1`.execute(tx);
  return rows.map(({ name }) => name);
}

export function readFacts(
  db: Database,
  provenance: Provenance,
  org: Organization,
  today: string,
): Promise<DiligenceFacts> {
  const { orgId, lot, upstream } = provenance;
  const readiness = judge(provenance);
  return readOrg(db, orgId, async (tx) => {
    if (!(await areClaimsSettled(tx, orgId))) refuse('claims_unsettled');
    const standards = await tx.selectFrom('standards').selectAll().execute();
    const suppliers = await readSupplierNames(tx, provenance);
    const days = await readDays(tx, provenance);
    return {
      commodity: lot.commodity,
      hs_code: lot.hs_code,
      ingredient: lot.ingredient,
      // A statement covers the lot as it came, also what has been processed or sold since.
      kg: lot.first_kg,
      countries: byCountry(originPartsOf(provenance)).flatMap(({ country, share }) =>
        country ? { country, share, rating: ratingOn(country, today, org.regulation_lists) } : [],
      ),
      suppliers,
      produced_from: days[0] ?? null,
      produced_until: days.at(-1) ?? null,
      plots: readiness.plots,
      is_located: !readiness.blockers.some(({ kind }) => GAPS.includes(kind)),
      is_clear: readiness.ready,
      is_recalled: lot.hold_ids.length > 0,
      overruled_plots: readiness.overruled_plots + readiness.mistaken_plots,
      self_screened_plots: disclosedPlots(provenance).filter(({ screening }) => screening.by_owners_data)
        .length,
      declared_share: readiness.supplier_declared_kg / readiness.ingredient_kg,
      certified_share: claimableShare(lot, standards),
      sales: salesBehind(upstream),
    };
  });
}

export const digestOf = (value: unknown): string =>
  hash('sha256', JSON.stringify(value), 'base64url').slice(0, 22);

/** The lot's weight is no part of it, since selling some of the goods changes nothing about their risk. */
export function fingerprintOf(
  provenance: Provenance,
  facts: DiligenceFacts,
  evidence: readonly FoundDocument[],
): Fingerprint {
  const plots = disclosedPlots(provenance).toSorted((a, b) => compareKeys(a.id, b.id));
  const { claims, certified_share } = provenance.lot;
  return {
    product: digestOf([facts.hs_code, facts.ingredient]),
    origins: digestOf(provenance.firstLots.map(({ lotId, origin }) => `${lotId} ${origin?.country}`).sort()),
    plots: digestOf(plots.map(({ id, geometry, area_ha }) => [id, geometry, area_ha])),
    // Newer data that finds the same changes nothing.
    screening: digestOf([
      facts.is_clear,
      facts.overruled_plots,
      plots.filter(({ screening }) => screeningBlocker(screening)).map(({ id }) => id),
    ]),
    ratings: digestOf(facts.countries.map(({ country, rating }) => country + rating).sort()),
    claims: digestOf(
      [['', certified_share] as const, ...Object.entries(claims)]
        .map(([family, share]) => family + share.toFixed(3))
        .sort(),
    ),
    recall: digestOf(provenance.lot.hold_ids.toSorted()),
    evidence: digestOf(evidence.map(({ id, file_key }) => id + file_key).sort()),
  };
}
