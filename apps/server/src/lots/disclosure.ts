import { idFromName } from '@trace/domain/ids';
import { DISCLOSURES, type Disclosure } from '@trace/domain/organizations/records';
import type { Plot } from '@trace/domain/plots/records';
import { originShares, type TraceNode } from '@trace/domain/lots/trace';
import { sql, type RawBuilder } from 'kysely';
import { enterOrg, unseenOrg, type OrgTransaction } from '../database/database.ts';
import { HAS_BOUNDARY } from '../plots/boundary.ts';
import type { Upstream, UpstreamNode } from './trace.ts';

/** Below this, what is left of a share after taking its disclosed part away is rounding. */
export const NEGLIGIBLE = 1e-9;

const rankOf = (level: Disclosure): number => DISCLOSURES.indexOf(level);

/** A lot with nothing behind it: a purchase or, without `origin`, an intake. */
export interface FirstLot extends Pick<UpstreamNode, 'orgId' | 'lotId' | 'origin' | 'declared'> {
  /** For each level, the share of the traced lot that came from here by paths that disclose at least that much. */
  shares: Record<Disclosure, number>;
}

type Disclosing = TraceNode<number> & Pick<UpstreamNode, 'disclose'>;

/** Each origin's key, with its share at each level. A seller who discloses less ends the paths through them. */
export function sharesByDisclosure(
  graph: ReadonlyMap<number, Disclosing>,
  root: number,
): [number, FirstLot['shares']][] {
  const all = originShares(graph, root);
  function sharesAt(level: Disclosure): Map<number, number> {
    const isOpen = ({ disclose }: Disclosing): boolean => !disclose || rankOf(disclose) >= rankOf(level);
    if (graph.values().every(isOpen)) return all;
    return originShares(new Map(graph.entries().filter(([, node]) => isOpen(node))), root);
  }
  const [plots, producers] = [sharesAt('plots'), sharesAt('producers')];
  return [...all].map(([key, region]) => [
    key,
    { region, plots: plots.get(key) ?? 0, producers: producers.get(key) ?? 0 },
  ]);
}

export function firstLotsOf({ root, graph }: Upstream): FirstLot[] {
  return sharesByDisclosure(graph, root).map(([key, shares]) => {
    const { orgId, lotId, origin, declared } = graph.get(key) as UpstreamNode;
    return { orgId, lotId, origin, declared, shares };
  });
}

/** A plot's id is random and never leaves its organization, so two buyers cannot match their pseudonyms. */
export const pseudonymFor = (buyerOrgId: string, plotId: string): string =>
  idFromName(`${buyerOrgId} ${plotId}`);

/**
 * Rows of `plot_id` and `lot_ids`. A purchase that names no plot stands for all its producer's plots of that
 * commodity, and archiving one later does not take it out of goods already bought.
 */
export const plotsOfPurchases = (ownerId: string, lotIds: readonly string[]): RawBuilder<unknown> => sql`
  select plot_id, json_agg(lot_id) as lot_ids from (
    select bought.lot_id, coalesce(bought.plot_id, any_plot.id) as plot_id
    from unnest(${lotIds}::uuid[]) as wanted (id)
    cross join lateral (select * from purchases where org_id = ${unseenOrg(ownerId)} and lot_id = wanted.id offset 0) bought
    left join lateral (
      select id from plots
      where bought.plot_id is null and org_id = ${unseenOrg(ownerId)} and producer_id = bought.producer_id
        and commodity_id = bought.commodity_id and (deleted_at is null or deleted_at > bought.created_at) offset 0
    ) any_plot on true
  ) pairs group by plot_id`;

export interface DisclosedPlot extends Pick<Plot, 'id' | 'geometry' | 'area_ha'> {
  /** The purchases that came from it, or that name no plot of its producer's; or the intake that declared it. */
  lots: FirstLot[];
}

/** The plots that `orgId` may see behind its lot. Those of other organizations come under pseudonyms. */
export async function readDisclosedPlots(
  tx: OrgTransaction,
  orgId: string,
  firstLots: readonly FirstLot[],
): Promise<DisclosedPlot[]> {
  const disclosed = firstLots.filter(({ shares }) => shares.plots > 0);
  const found: DisclosedPlot[] = [];
  for (const [ownerId, lots] of Map.groupBy(disclosed, (lot) => lot.orgId)) {
    await enterOrg(tx, ownerId);
    const byId = new Map(lots.map((lot) => [lot.lotId, lot]));
    const declaredIds = lots.filter(({ declared }) => declared?.supplier_declared).map(({ lotId }) => lotId);
    const { rows } = await sql<Omit<DisclosedPlot, 'lots'> & { lot_ids: string[] }>`
      select id, geometry, area_ha, json_build_array(lot_id) as lot_ids from supplier_plots
      where org_id = ${ownerId} and lot_id = any(${declaredIds}::uuid[]) and deleted_at is null
      union all
      select plot.*, used.lot_ids from (${plotsOfPurchases(ownerId, [...byId.keys()])}) used,
        lateral (
          select id, geometry, area_ha from plots plot where org_id = ${unseenOrg(ownerId)} and id = used.plot_id and ${HAS_BOUNDARY} offset 0) plot`.execute(
      tx,
    );
    for (const { id, lot_ids, ...plot } of rows)
      found.push({
        ...plot,
        id: ownerId === orgId ? id : pseudonymFor(orgId, id),
        lots: lot_ids.flatMap((lotId) => byId.get(lotId) ?? []),
      });
  }
  await enterOrg(tx, orgId);
  return found;
}
