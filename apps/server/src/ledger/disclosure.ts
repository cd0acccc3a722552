import { DISCLOSURES, type Disclosure } from '@trace/domain/base/organizations/records';
import { wasFarmedAt, type Plot } from '@trace/domain/farms/plots/records';
import { byIngredient, originShares, type TraceNode } from '@trace/domain/ledger/trace';
import { idFromName } from '@trace/domain/values/ids';
import { sql, type RawBuilder } from 'kysely';
import { areOneCrop } from '../base/crops.ts';
import { inJson } from '../database/column-sql.ts';
import { enterOrg, unseenOrg, type OrgTransaction } from '../database/database.ts';
import { HAS_BOUNDARY } from '../farms/boundary.ts';
import type { Upstream, UpstreamNode } from './trace.ts';

/** What is left of a share after its disclosed part is taken away counts as rounding if it is below this. */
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
  whole: ReadonlyMap<number, Disclosing>,
  root: number,
): [number, FirstLot['shares']][] {
  const graph = byIngredient(whole);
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
 * The plots that some purchases may have come from, as rows of `plot_id` and `harvests`. A purchase that
 * names no plot, or a mistaken one, stands for all of its producer's plots of that crop. `lotsGrownOn` then
 * drops those that were archived before it.
 */
export const plotsOfPurchases = (ownerId: string, lotIds: readonly string[]): RawBuilder<unknown> => sql`
  select plot_id, json_object_agg(lot_id, bought_at) as harvests from (
    select bought.lot_id, found.*
    from unnest(${lotIds}::uuid[]) as wanted (id)
    cross join lateral (select * from purchases where org_id = ${unseenOrg(ownerId)} and lot_id = wanted.id offset 0) bought
    cross join lateral (
      select bought.plot_id, null as bought_at where bought.plot_id is not null
      union all
      select id, case when deleted_at is not null then ${inJson('bought.at', 'instant', 'iso')} end from plots
      where org_id = ${unseenOrg(ownerId)} and producer_id = bought.producer_id and ${areOneCrop(ownerId, 'plots.commodity_id', 'bought.commodity_id')}
        and (bought.plot_id is null
          or (id <> bought.plot_id and bought.plot_id = any(array(select id from plots where org_id = ${ownerId} and mistake))))
      offset 0
    ) found
  ) pairs group by plot_id`;

/**
 * The purchases that a plot may have supplied, by lot id. The value is the time of purchase if the plot is
 * archived and the purchase did not name it, and otherwise null.
 */
export type Harvests = Record<string, string | null>;

/** When the row named `plot` was archived, in the form that `lotsGrownOn` takes. */
export const ARCHIVED_AT = inJson('plot.deleted_at', 'instant', 'iso');

/** Archiving a plot does not take it out of goods already bought, and puts it in none bought later. */
export const lotsGrownOn = (plot: Pick<Plot, 'deleted_at' | 'mistake'>, harvests: Harvests): string[] =>
  Object.keys(harvests).filter((lotId) => wasFarmedAt(plot, harvests[lotId] ?? ''));

export interface DisclosedPlot extends Pick<Plot, 'id' | 'geometry' | 'area_ha'> {
  /**
   * The lots that may have come from this plot: purchases that name it, its producer's purchases that name no
   * plot, or the intake that declared it.
   */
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
    const { rows } = await sql<
      Omit<DisclosedPlot, 'lots'> & Pick<Plot, 'deleted_at' | 'mistake'> & { harvests: Harvests }
    >`
      select id, geometry, area_ha, null as deleted_at, false as mistake, json_build_object(lot_id, null) as harvests from supplier_plots
      where org_id = ${ownerId} and lot_id = any(${declaredIds}::uuid[]) and deleted_at is null
      union all
      select plot.*, used.harvests from (${plotsOfPurchases(ownerId, [...byId.keys()])}) used,
        lateral (
          select id, geometry, area_ha, ${ARCHIVED_AT}, mistake from plots plot
          where org_id = ${unseenOrg(ownerId)} and id = used.plot_id and ${HAS_BOUNDARY} offset 0) plot`.execute(
      tx,
    );
    for (const { id, geometry, area_ha, harvests, ...plot } of rows) {
      const grown = lotsGrownOn(plot, harvests).flatMap((lotId) => byId.get(lotId) ?? []);
      if (grown.length > 0)
        found.push({ id: ownerId === orgId ? id : pseudonymFor(orgId, id), geometry, area_ha, lots: grown });
    }
  }
  await enterOrg(tx, orgId);
  return found;
}
