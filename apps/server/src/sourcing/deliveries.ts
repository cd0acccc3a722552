import type { Commodity } from '@trace/domain/base/organizations/records';
import type { Claimed } from '@trace/domain/ledger/claimed';
import type { Lot } from '@trace/domain/ledger/records';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { json, ownRows, readOrg, type Database } from '../database/database.ts';
import type { ForestNeeds } from '../eudr/datasets.ts';
import { HELD_CLAIM } from '../ledger/held-claim.ts';
import { ownStampOf, readStamps, type Stamps } from './stamps.ts';
import { summarize, type DeliverySummary } from './summary.ts';

/** One of a buyer's lots that came from a supplier. */
export interface Delivery
  extends
    Claimed,
    Pick<Lot, 'id' | 'code' | 'made_by' | 'ingredient' | 'ingredient_share'>,
    Pick<Commodity, 'eudr_scope'> {
  date: string;
  kg: number;
  commodity: string;
  supplier_id: string;
  summary: DeliverySummary | null;
  stamps: Stamps | null;
  own_stamp: string;
  is_pending: boolean;
}

/**
 * How much a request works out on the spot, counted in the purchases behind the deliveries. A small buyer
 * stays below it, and so never sees an old figure.
 */
const AFFORDABLE_SIZE = 3000;
/**
 * A new delivery's size is guessed from its weight: the least that any delivery counts as, and the usual
 * weight of one purchase.
 */
const LEAST_SIZE = 40;
const PURCHASE_KG = 100;
const SLICE_MS = 3000;

/** The buyers whose last request left deliveries to be worked out. */
const waiting = new WeakMap<Database, Set<string>>();

async function readAll(db: Database, orgId: string): Promise<[Delivery[], Stamps]> {
  // The stamps are read first, so that a change during the work marks the result as outdated.
  const stamps = await readStamps(db, orgId);
  const { rows } = await readOrg(db, orgId, (tx) =>
    sql<{ packed: string | null }>`
      select json_agg(delivery)::text as packed from (
        select lots.id, code, made_by, ingredient, ingredient_share, ${HELD_CLAIM}, eudr_scope, commodities.name as commodity,
          (made_at at time zone (select time_zone from organizations))::date as date, qty_g * coalesce(density, 1) / 1000 as kg,
          coalesce(merged_into, supplier_id) as supplier_id, summary, stamps, ${ownStampOf(orgId)} as own_stamp
        from ${ownRows(orgId, 'lots')}
          join ${ownRows(orgId, 'suppliers')} on suppliers.id = supplier_id
          join ${ownRows(orgId, 'commodities')} on commodities.id = commodity_id
          left join ${ownRows(orgId, 'delivery_summaries')} on lot_id = lots.id
        where supplier_id is not null and state <> 'reversed' order by made_at desc, code) delivery`.execute(
      tx,
    ),
  );
  const deliveries = JSON.parse(rows[0]?.packed ?? '[]') as Delivery[];
  for (const delivery of deliveries) {
    const isOutdated = ([key, stamp]: [string, string]): boolean =>
      stamp !== (key === 'own' ? delivery.own_stamp : stamps[key]);
    delivery.is_pending = !delivery.stamps || Object.entries(delivery.stamps).some(isOutdated);
  }
  return [deliveries, stamps];
}

async function refresh(services: ForestNeeds, orgId: string, delivery: Delivery, all: Stamps): Promise<void> {
  const [summary, orgIds] = await summarize(services, orgId, delivery.id);
  const stamps = { own: delivery.own_stamp, ...Object.fromEntries(orgIds.map((id) => [id, all[id] ?? ''])) };
  await sql`insert into delivery_summaries values (${orgId}, ${delivery.id}, ${json(stamps)}, ${json(summary)})
    on conflict (org_id, lot_id) do update set stamps = excluded.stamps, summary = excluded.summary`.execute(
    services.db,
  );
  Object.assign(delivery, { summary, is_pending: false });
}

/** Newest first. What is too much to work out now is left to `catchUpSourcing`, and marked as pending. */
export async function readDeliveries(services: ForestNeeds, orgId: string): Promise<Delivery[]> {
  const [deliveries, stamps] = await readAll(services.db, orgId);
  const due = deliveries.filter(({ is_pending }) => is_pending);
  const cost = sum(due, ({ summary, kg }) => LEAST_SIZE + (summary?.size ?? Math.min(kg / PURCHASE_KG, 250)));
  if (cost <= AFFORDABLE_SIZE) for (const delivery of due) await refresh(services, orgId, delivery, stamps);
  else waiting.set(services.db, (waiting.get(services.db) ?? new Set<string>()).add(orgId));
  return deliveries;
}

/** Works for a few seconds for the buyer that has waited longest, so that neither others nor a shutdown wait long. */
export async function catchUpSourcing(services: ForestNeeds): Promise<void> {
  const buyers = waiting.get(services.db);
  const [orgId] = buyers ?? [];
  if (!buyers || !orgId) return;
  buyers.delete(orgId);
  const [deliveries, stamps] = await readAll(services.db, orgId);
  const until = performance.now() + SLICE_MS;
  // Those that have no figures at all come first.
  for (const delivery of deliveries
    .filter(({ is_pending }) => is_pending)
    .sort((a, b) => Number(Boolean(a.summary)) - Number(Boolean(b.summary)))) {
    if (performance.now() > until) return void buyers.add(orgId);
    await refresh(services, orgId, delivery, stamps);
  }
}
