import { upstreamOrder } from '@trace/domain/ledger/trace';
import type { VerifiedStep } from '@trace/domain/standings/verification';
import { compareKeys } from '@trace/domain/values/order';
import { verifiedAt, type VouchedSite } from '../audits/verification.ts';
import { chainOf, type Upstream, type UpstreamNode } from '../ledger/trace.ts';
import type { Stay } from './stays.ts';

/** The first and the last day, as yyyy-mm-dd, or month, as yyyy-mm. */
export type Span = [first: string, last: string];

export interface Stop extends Pick<VerifiedStep, 'step'> {
  countries: string[];
  span?: Span;
  /** Left out for the farms while it would tell one producer's standing. */
  verified?: VerifiedStep['verified'];
}

/** It names no site and no business, and no place finer than a country. */
export interface Journey {
  stops: Stop[];
  countries: { code: string; isOrigin: boolean; span?: Span }[];
  /** The ways by which goods went from one country to another. */
  legs: [from: string, to: string][];
}

/** A journey with more stops than this shows all sites of one kind as one stop. */
const MOST_STOPS = 8;

const distinct = (values: readonly string[]): string[] => [...new Set(values)].sort();

function daysOf(stays: readonly Stay[]): Span | undefined {
  const days = stays.flatMap(({ first, last }) => [first, last]).sort();
  return days[0] ? [days[0], days.at(-1) as string] : undefined;
}

const monthsOf = (stays: readonly Stay[]): Span | undefined =>
  daysOf(stays)?.map((day) => day.slice(0, 7)) as Span | undefined;

const originOf = ({ origin, declared }: UpstreamNode): string | undefined =>
  (origin ?? declared)?.country ?? undefined;

function legsOf({ graph }: Upstream, stays: readonly Stay[]): Journey['legs'] {
  const countries = new Map(stays.map(({ siteId, country }) => [siteId, country]));
  const legs = new Map<string, [string, string]>();
  function join(from: string | undefined, site: string | undefined): void {
    const to = countries.get(site ?? '');
    if (from && to && from !== to) legs.set(from + to, [from, to]);
  }
  for (const node of graph.values()) {
    const { siteIds, parents } = node;
    join(originOf(node), siteIds[0]);
    for (const parent of parents) join(countries.get(graph.get(parent)?.siteIds.at(-1) ?? ''), siteIds[0]);
    siteIds.slice(1).forEach((site, before) => join(countries.get(siteIds[before] as string), site));
  }
  return [...legs.values()];
}

/** For each organization, the largest number of sales between it and the lot. */
function salesAhead({ root, graph }: Upstream): Map<string, number> {
  const ofLots = new Map<number, number>();
  const ofOrgs = new Map<string, number>();
  for (const key of upstreamOrder(graph, root)) {
    const { orgId, parents, disclose } = graph.get(key) as UpstreamNode;
    const sales = ofLots.get(key) ?? 0;
    ofOrgs.set(orgId, Math.max(sales, ofOrgs.get(orgId) ?? 0));
    for (const parent of parents)
      ofLots.set(parent, Math.max(ofLots.get(parent) ?? 0, sales + (disclose ? 1 : 0)));
  }
  return ofOrgs;
}

/** Suppliers who work side by side share their stops, since a list would read as if the goods had gone from one to the next. */
function stopsAt(travelled: Upstream, stays: readonly Stay[], sites: readonly VouchedSite[]): Stop[] {
  const sales = salesAhead(travelled);
  const byTier = Map.groupBy(stays, ({ kind, orgId }) =>
    kind === 'collection_point' ? kind : `${kind} ${sales.get(orgId)}`,
  );
  const groups = byTier.size > MOST_STOPS ? Map.groupBy(stays, ({ kind }) => kind) : byTier;
  const kinds = chainOf(travelled);
  return [...groups.values()]
    .map((group) => ({ group, step: (group[0] as Stay).kind, days: daysOf(group) as Span }))
    .sort((a, b) => compareKeys(a.days[0], b.days[0]) || kinds.indexOf(a.step) - kinds.indexOf(b.step))
    .map(({ group, step, days }) => ({
      step,
      countries: distinct(group.map(({ country }) => country)),
      // The very day of a sale, with its region, could point to the producer.
      span: group.some(({ bought_id }) => bought_id) ? monthsOf(group) : days,
      verified: verifiedAt(sites.filter(({ id }) => group.some(({ siteId }) => siteId === id))),
    }));
}

export function journeyOf(
  travelled: Upstream,
  stays: readonly Stay[],
  { farms, sites }: { farms?: VerifiedStep['verified']; sites: readonly VouchedSite[] },
): Journey {
  const origins = distinct([...travelled.graph.values()].flatMap((node) => originOf(node) ?? []));
  const purchases = stays.filter(({ bought_id }) => bought_id);
  const farm: Stop = { step: 'farm', countries: origins, span: monthsOf(purchases), verified: farms };
  return {
    stops: [...(origins.length > 0 ? [farm] : []), ...stopsAt(travelled, stays, sites)],
    countries: [...new Set([...stays.map(({ country }) => country), ...origins])].map((code) => ({
      code,
      isOrigin: origins.includes(code),
      span: monthsOf(stays.filter(({ country }) => country === code)),
    })),
    legs: legsOf(travelled, stays),
  };
}
