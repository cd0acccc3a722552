import type { ChainStop, ChainUpstream } from '@trace/domain/ledger/chain';
import { UNKNOWN_ORIGIN } from '@trace/domain/ledger/origins';
import { byIngredient, upstreamOrder } from '@trace/domain/ledger/trace';
import { sum } from '@trace/domain/values/quantity';
import type { OrgTransaction } from '../database/database.ts';
import { firstLotsOf, readDisclosedPlots } from './disclosure.ts';
import { originsOf } from './origins.ts';
import { readRegionMarks } from './region-marks.ts';
import { readUpstream, type Upstream, type UpstreamNode } from './trace.ts';

/**
 * One path back from the caller's lot: the stop that it has reached, and how much the sellers along it
 * disclose.
 */
interface Way {
  stop: ChainStop;
  /** How many sales lie between that stop and the caller. */
  sales: number;
  isNamed: boolean;
  share: number;
}

/** Folds the lots behind one into a stop for each business, so that none of another's lots is told apart. */
function foldChain(
  { root, graph: whole }: Upstream,
  partnerNames: Map<string, string | null>,
): Pick<ChainUpstream, 'stops' | 'links'> {
  const graph = byIngredient(whole);
  const stops = new Map<string, ChainStop>();
  const links = new Map<string, ChainUpstream['links'][number] & { sales: number }>();
  function stopFor(identity: unknown, shown: Omit<ChainStop, 'id'>): ChainStop {
    const key = JSON.stringify([identity, shown]);
    if (!stops.has(key)) stops.set(key, { ...shown, id: String(stops.size) });
    return stops.get(key) as ChainStop;
  }
  function link({ stop, sales }: Way, to: ChainStop, share: number): void {
    const key = `${stop.id} ${to.id}`;
    links.set(key, { from: stop.id, to: to.id, sales, share: share + (links.get(key)?.share ?? 0) });
  }
  const ways = new Map<number, Way[]>([
    [root, [{ stop: stopFor(0, { kind: 'own' }), sales: 0, isNamed: true, share: 1 }]],
  ]);
  function extend(key: number, way: Way): void {
    const known = ways.get(key) ?? [];
    const same = known.find(({ stop, isNamed }) => stop === way.stop && isNamed === way.isNamed);
    if (same) same.share += way.share;
    else ways.set(key, [...known, way]);
  }

  for (const key of upstreamOrder(graph, root)) {
    const { parents, weights, disclose, origin, declared } = graph.get(key) as UpstreamNode;
    const total = sum(weights, Number);
    for (const way of ways.get(key) ?? []) {
      if (parents.length === 0) {
        const { country, region, supplier_declared } = origin ?? declared ?? UNKNOWN_ORIGIN;
        const named = way.isNamed ? origin : undefined;
        link(
          way,
          stopFor(named?.producer_id, {
            kind: 'origin',
            country,
            region,
            supplier_declared,
            name: named?.producer_name,
          }),
          way.share,
        );
      }
      parents.forEach((parent, index) => {
        const share = (way.share * (weights[index] as number)) / total;
        if (!disclose) return extend(parent, { ...way, share });
        const { orgId, country, stops: kinds } = graph.get(parent) as UpstreamNode;
        const stop =
          way.sales === 0
            ? stopFor(orgId, { kind: 'partner', country, name: partnerNames.get(orgId) ?? undefined })
            : stopFor(way.sales, { kind: 'beyond', country, facility_kind: kinds.at(-1) });
        link(way, stop, share);
        extend(parent, {
          stop,
          share,
          sales: way.sales + 1,
          isNamed: way.isNamed && disclose === 'producers',
        });
      });
    }
  }
  return {
    stops: [...stops.values()],
    links: [...links.values()]
      .sort((a, b) => a.sales - b.sales)
      .map(({ from, to, share }) => ({ from, to, share })),
  };
}

/** All that an organization may know of what lies behind one of its lots. */
export async function readChain(tx: OrgTransaction, orgId: string, lotId: string): Promise<ChainUpstream> {
  const upstream = await readUpstream(tx, lotId);
  const firstLots = firstLotsOf(upstream);
  const partners = await tx
    .selectFrom('partners')
    .select(['partner_org_id', 'name'])
    .where('org_id', '=', orgId)
    .execute();
  const plots = await readDisclosedPlots(tx, orgId, firstLots);
  return {
    origins: originsOf(firstLots),
    ...foldChain(upstream, new Map(partners.map(({ partner_org_id, name }) => [partner_org_id, name]))),
    regions: await readRegionMarks(tx, orgId, firstLots),
    plots: plots.map(({ id, geometry, area_ha, lots }) => ({
      id,
      geometry,
      area_ha,
      producer_name: lots.find(({ shares }) => shares.producers > 0)?.origin?.producer_name,
      supplier_declared: lots[0]?.declared?.supplier_declared,
    })),
  };
}
