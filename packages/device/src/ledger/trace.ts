import { intakeOrigin, mergeOrigins, type Origin, type Place } from '@trace/domain/ledger/origins';
import type { Lot } from '@trace/domain/ledger/records';
import { byIngredient, downstreamShares, walkUpstream, type TraceNode } from '@trace/domain/ledger/trace';
import { sum } from '@trace/domain/values/quantity';
import { sql, type RawBuilder } from 'kysely';
import type { LocalDb } from '../storage/tables.ts';

export interface TracedLot extends Pick<
  Lot,
  | 'id'
  | 'code'
  | 'made_by'
  | 'state'
  | 'qty_g'
  | 'remaining_g'
  | 'last_g'
  | 'unit'
  | 'sources'
  | 'counted_shares'
  | 'supplier'
  | 'declared_country'
  | 'producer_id'
> {
  facility: string;
  producer_name: string | null;
  region: string | null;
  country: string | null;
  /** For an intake: the countries of its supplier's plots, separated by commas. */
  declared_countries: string | null;
  supplier_certificate_id: string | null;
}

/** A step of the goods from one lot to the next, by its part of the traced lot. */
interface TraceLink {
  from: string;
  to: string;
  share: number;
}

/** A trace as far as the organization's own gate, which is as far as a device can see. */
export interface LocalTrace {
  lots: Map<string, TracedLot>;
  links: TraceLink[];
  /** Upstream, each lot's share of the traced one's relevant ingredient. Downstream, the traced one's share of each lot. */
  shares: Map<string, number>;
}

async function readLots(
  db: LocalDb,
  lotId: string,
  step: RawBuilder<unknown>,
): Promise<Map<string, TracedLot>> {
  // As one text: a container has tens of thousands of lots behind it, and rows come over one value at a time.
  const { rows } = await sql<{ packed: string }>`
    with recursive reached (id) as (select ${lotId} union ${step})
    select json_group_array(json_object(
      'id', lots.id, 'code', lots.code, 'made_by', made_by, 'state', state, 'qty_g', qty_g, 'unit', unit,
      'remaining_g', remaining_g, 'last_g', last_g,
      'sources', json(sources), 'counted_shares', json(counted_shares), 'supplier', supplier, 'declared_country', declared_country, 'producer_id', producer_id, 'facility', facilities.name,
      'producer_name', producers.name, 'region', producers.region, 'country', producers.country,
      'declared_countries', case when made_by = 'intake' then (select group_concat(distinct country) from supplier_plots
        where lot_id = lots.id and deleted_at is null) end,
      'supplier_certificate_id', case when made_by = 'intake' then (select id from supplier_certificates
        where lot_id = lots.id and deleted_at is null) end)) as packed
    from reached cross join lots on lots.id = reached.id
    left join facilities on facilities.id = lots.facility_id
    left join producers on producers.id = lots.producer_id`.execute(db);
  return new Map((JSON.parse(rows[0]?.packed ?? '[]') as TracedLot[]).map((lot) => [lot.id, lot]));
}

function graphOf(lots: Map<string, TracedLot>): Map<string, TraceNode<string>> {
  const graph = new Map<string, TraceNode<string>>();
  for (const { id, sources, counted_shares } of lots.values()) {
    const own = sources.filter((source) => !source.disclose);
    graph.set(id, {
      parents: own.map((source) => source.lot_id),
      weights: own.map((source) => source.mass_g),
      counted:
        Object.keys(counted_shares).length > 0
          ? own.map(({ lot_id, mass_g }) => mass_g * (counted_shares[lot_id] ?? 1))
          : null,
    });
  }
  return graph;
}

export async function traceUpstream(db: LocalDb, lotId: string): Promise<LocalTrace> {
  const lots = await readLots(
    db,
    lotId,
    sql`
    select source.value ->> 'lot_id' from reached cross join lots on lots.id = reached.id, json_each(lots.sources) source
    where source.value ->> 'disclose' is null`,
  );
  const links: TraceLink[] = [];
  const graph = graphOf(lots);
  walkUpstream(graph, lotId, (from, to, share) => links.push({ from, to, share }));
  return {
    lots,
    links: links.filter(({ from }) => lots.has(from)),
    shares: walkUpstream(byIngredient(graph), lotId),
  };
}

const STEP_AHEAD = sql`
  select made.value from reached cross join lot_events event on event.lot_id = reached.id, json_each(event.linked_lot_ids) made
  where event.kind in ('transform_in', 'split')`;

/** The ids that `first` selects, and those of all lots made from them. */
export const selectLotsAhead = (first: RawBuilder<unknown>): RawBuilder<{ id: string }> =>
  sql`with recursive reached (id) as (${first} union ${STEP_AHEAD}) select id from reached`;

export async function lotsAhead(db: LocalDb, lotIds: string[], most = -1): Promise<string[]> {
  const ahead = selectLotsAhead(sql`select value from json_each(${lotIds})`);
  const { rows } = await sql<{ id: string }>`${ahead} limit ${most}`.execute(db);
  return rows.map(({ id }) => id);
}

/** Whether some of a lot went into lots that this device does not hold. */
export async function goesOnElsewhere(db: LocalDb, lotId: string): Promise<boolean> {
  const { rows } = await sql`
    select 1 from (${selectLotsAhead(sql`select ${lotId}`)}) ahead
    where not exists (select 1 from lots where lots.id = ahead.id) limit 1`.execute(db);
  return rows.length > 0;
}

export async function traceDownstream(db: LocalDb, lotId: string): Promise<LocalTrace> {
  const lots = await readLots(db, lotId, STEP_AHEAD);
  for (const { id, state } of lots.values()) if (state === 'reversed' && id !== lotId) lots.delete(id);
  const shares = downstreamShares(graphOf(lots), lotId);
  const whole_g = lots.get(lotId)?.qty_g ?? 1;
  const links = [...shares.keys()].flatMap((id) =>
    (lots.get(id) as TracedLot).sources.flatMap(({ lot_id, mass_g }) => {
      const share = lot_id === lotId ? 1 : shares.get(lot_id);
      return share ? [{ from: lot_id, to: id, share: Math.min(1, (share * mass_g) / whole_g) }] : [];
    }),
  );
  return { lots, links, shares };
}

export const isOrigin = (lot: TracedLot): boolean => lot.made_by !== 'transform' && lot.made_by !== 'split';

function placeOfLot(lot: TracedLot): Place {
  const { country, region, declared_countries: countries } = lot;
  if (lot.made_by !== 'intake') return { country, region };
  const only = countries?.includes(',') ? null : countries;
  return intakeOrigin(countries !== null, only, lot.supplier_certificate_id !== null, lot.declared_country);
}

/** The share of the traced lot that came from lots which this device does not hold. */
export const shareElsewhere = ({ lots, shares }: LocalTrace): number =>
  sum(shares, ([id, share]) => (lots.has(id) ? 0 : share));

/** Goods that came from another business count as of unknown origin here; the server can see past a partner's gate. */
export function localOrigins({ lots, shares }: LocalTrace): Origin[] {
  return mergeOrigins(
    [...lots.values()]
      .filter((lot) => isOrigin(lot) && shares.has(lot.id))
      .map((lot) => ({
        share: shares.get(lot.id) ?? 0,
        ...placeOfLot(lot),
        ...(lot.producer_id && {
          producer_id: lot.producer_id,
          producer_name: lot.producer_name ?? undefined,
        }),
      })),
  );
}
