import type { Disclosure, FacilityKind } from '@trace/domain/base/organizations/records';
import { refuse } from '@trace/domain/engine/refusals';
import type { PlacesAhead } from '@trace/domain/ledger/chain';
import type { Origin, Place } from '@trace/domain/ledger/origins';
import { downstreamShares, upstreamOrder, type TraceNode } from '@trace/domain/ledger/trace';
import { sql } from 'kysely';
import type { OrgTransaction } from '../database/database.ts';
import { readDeclarations } from './declarations.ts';

type Links = [key: number, parents: number[] | null, weights: number[] | null];

interface PackedUpstream {
  root: number | null;
  nodes:
    | [
        ...Links,
        disclose: Disclosure | null,

        orgId: string,
        stops: string[],
        lotId: string,
        counted: number[] | null,
      ][]
    | null;
  /**
   * Purchases, grouped by their organization and the facilities that they passed. Each list is one text,
   * joined by commas.
   */
  purchases: [orgId: string, stops: string[], keys: string, lotIds: string, producerIds: string][] | null;
  countries: Record<string, string>;
  /** By organization. */
  producers: Record<string, [id: string, name: string, country: string, region: string | null][]> | null;
  facilities: Record<string, FacilityKind>;
}

/** A lot as its holder has it, before anything is withheld. It must not leave the server. */
export interface UpstreamNode extends TraceNode<number> {
  orgId: string;
  lotId: string;
  /** The country of the organization that holds the lot. */
  country: string;
  disclose: Disclosure | null;
  origin?: Omit<Origin, 'share'>;
  /** Where an intake comes from on its supplier's word. An intake has no `origin`. */
  declared?: Place;
  stops: FacilityKind[];
  /** The facility of each stop. */
  siteIds: string[];
}

export interface Upstream {
  root: number;
  graph: Map<number, UpstreamNode>;
}

const NONE: readonly number[] = [];

export async function readUpstream(tx: OrgTransaction, lotId: string): Promise<Upstream> {
  const { rows } = await sql<{ packed: string }>`select trace_upstream(${lotId}) as packed`.execute(tx);
  const { root, nodes, purchases, producers, facilities, countries } = JSON.parse(
    rows[0]?.packed ?? '{}',
  ) as PackedUpstream;
  if (!root) refuse('no_such_record');
  const graph = new Map<number, UpstreamNode>();
  const kindsOf = (orgId: string, stops: string[]): FacilityKind[] =>
    stops.map((stop) => facilities[`${orgId}/${stop}`] as FacilityKind);
  for (const [key, parents, weights, disclose, orgId, stops, nodeLotId, counted] of nodes ?? []) {
    graph.set(key, {
      parents: parents ?? NONE,
      weights: weights ?? NONE,
      counted,
      disclose,
      orgId,
      lotId: nodeLotId,
      country: countries[orgId] as string,
      origin: undefined,
      siteIds: stops,
      stops: kindsOf(orgId, stops),
    });
  }
  for (const [orgId, ways] of Map.groupBy(purchases ?? [], ([id]) => id)) {
    const origins = new Map(
      producers?.[orgId]?.map(([producer_id, producer_name, country, region]) => [
        producer_id,
        { country, region, producer_id, producer_name },
      ]),
    );
    for (const [, siteIds, keys, lotIds, producerIds] of ways) {
      const [ids, sellers, stops] = [lotIds.split(','), producerIds.split(','), kindsOf(orgId, siteIds)];
      keys.split(',').forEach((key, index) =>
        graph.set(Number(key), {
          parents: NONE,
          weights: NONE,
          counted: null,
          disclose: null,
          orgId,
          lotId: ids[index] as string,
          country: countries[orgId] as string,
          origin: origins.get(sellers[index] as string),
          siteIds,
          stops,
        }),
      );
    }
  }
  const intakes = nodes?.filter(([, parents]) => !parents).map(([key]) => key) ?? [];
  for (const [key, declared] of await readDeclarations(tx, intakes))
    (graph.get(key) as UpstreamNode).declared = declared;
  return { root, graph };
}

/** The kinds of facility that the goods passed, from the farm on, each named where it first comes. */
export function chainOf({ root, graph }: Upstream): FacilityKind[] {
  return [
    ...new Set(
      upstreamOrder(graph, root)
        .toReversed()
        .flatMap((key) => graph.get(key)?.stops ?? []),
    ),
  ];
}

/** The caller's other lots that contain this one, how much of each it makes up, and the places where others took it. */
export async function readDownstream(
  tx: OrgTransaction,
  lotId: string,
): Promise<{ lots: { id: string; code: string; share: number }[]; places: PlacesAhead }> {
  const { rows } = await sql<{ packed: string | null }>`select trace_downstream(${lotId}) as packed`.execute(
    tx,
  );
  const nodes = JSON.parse(rows[0]?.packed ?? refuse('no_such_record')) as [
    ...Links,
    ownLotId: string | null,
    ownCode: string | null,
    places: PlacesAhead | null,
  ][];
  const graph = new Map(
    nodes.map(([key, parents, weights, id, code]) => [
      key,
      { parents: parents ?? [], weights: weights ?? [], id, code },
    ]),
  );
  const source = nodes.find(([, , , id]) => id === lotId)?.[0] as number;
  const places = nodes.flatMap((node) => node[5] ?? []);
  return {
    lots: [...downstreamShares(graph, source)].flatMap(([key, share]) => {
      const { id, code } = graph.get(key) ?? {};
      return id && code ? [{ id, code, share }] : [];
    }),
    places: [...new Map(places.map((place) => [place.country + place.facility_kind, place])).values()],
  };
}
