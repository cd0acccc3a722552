import { addTo } from '@trace/domain/engine/table-cache';
import { sql } from 'kysely';
import { staleVerdicts } from '../claims/recompute.ts';
import { inSnapshot, type Database } from '../database/database.ts';

/** Each query finds the lots or producers that break one rule, by their codes. They are written apart from `decide`. */
const CHECKS: Record<string, string> = {
  'remaining is not the quantity less what was drawn': `
    select code from lots left join (select org_id, lot_id as id, sum(drawn_g) as drawn_g from lot_events group by 1, 2) drawn using (org_id, id)
    where remaining_g <> qty_g - coalesce(drawn_g, 0)`,
  'the state does not fit the stock': `
    select code from lots where (remaining_g = 0) <> (state in ('consumed', 'dispatched', 'reversed'))`,
  'a purchase and its lot differ in mass': `
    select lots.code from purchases join lots on (lots.org_id, lots.id) = (purchases.org_id, purchases.lot_id)
    join commodities on (commodities.org_id, commodities.id) = (lots.org_id, lots.commodity_id)
    where abs(qty_g * coalesce(density, 1) - net_g) > 5
      and purchases.id not in (select purchase_id from purchase_corrections where was ->> 'net_kg' is not null)`,
  'more came out than went in': `
    select min(code) as code from lots join commodities on (commodities.org_id, commodities.id) = (lots.org_id, lots.commodity_id)
    where sources <> '[]' group by lots.org_id, lots.id, qty_g, density, sources
    having qty_g * coalesce(density, 1) > 1 + (select sum(coalesce(source ->> 'booked_g', source ->> 'mass_g')::bigint) from jsonb_array_elements(sources) source)`,
  'an account is not its purchases and premiums less what was paid': `
    select code from producers join (
      select org_id, producer_id as id from (
        select org_id, producer_id, currency, owed * -1 as amount from accounts
        union all select org_id, producer_id, currency, case kind when 'premium' then amount else -amount end from payments
        union all select org_id, producer_id, currency, round(coalesce(local_amount, price_per_kg * net_g * 0.001), coalesce(
          (select scale(owed) from accounts where (org_id, producer_id, currency) = (bought.org_id, bought.producer_id, bought.currency)),
          (select scale(amount) from payments where (org_id, producer_id, currency) = (bought.org_id, bought.producer_id, bought.currency) limit 1), 0))
        from purchases bought where deleted_at is null) entries
      group by org_id, producer_id, currency having sum(amount) <> 0) uneven using (org_id, id)`,
  'a contract is not filled by what its shipments weigh': `
    select contracts.reference as code from contracts left join (
      select org_id, contract_id as id, sum(round(qty_g * coalesce(density, 1))) as shipped_g, count(*) as lots from (
        select org_id, contract_id, least(qty_g, received_g) as qty_g, density from shipments where state in ('sent', 'received')
        union all select org_id, contract_id, qty_g, density from outside_shipments where state = 'sent') standing
      group by 1, 2) shipped using (org_id, id)
    where abs(delivered_g + on_way_g - coalesce(shipped_g, 0)) > coalesce(lots, 0) / 2
      or left_g <> greatest(0, qty_g - delivered_g - on_way_g)`,
  'the trace does not match the sources': `
    select code from lots left join trace_nodes on lot_id = id
    where key is null or jsonb_array_length(sources) <> coalesce(cardinality(array_remove(parents, null)), 0)`,
};

const MOST_NAMED = 20;

export interface Verdict {
  lots: number;
  faults: { rule: string; records: string[] }[];
}

/** Rechecks every organization's ledgers, and works out every verdict again, on one snapshot. */
export function verify(db: Database): Promise<Verdict> {
  return inSnapshot(db, async (tx) => {
    const faults: Verdict['faults'] = [];
    for (const [rule, query] of Object.entries(CHECKS)) {
      const { rows } = await sql
        .raw<{ code: string }>(`select code from (${query}) broken limit ${MOST_NAMED}`)
        .execute(tx);
      if (rows.length > 0) faults.push({ rule, records: rows.map(({ code }) => code) });
    }
    const { lots } = await tx
      .selectFrom('lots')
      .select(({ fn }) => fn.countAll<number>().as('lots'))
      .executeTakeFirstOrThrow();
    const stale = new Map<string, Set<string>>();
    for (const { id } of await tx.selectFrom('organizations').select('id').execute())
      for await (const { table, name } of staleVerdicts(tx, id))
        if ((stale.get(table)?.size ?? 0) < MOST_NAMED) addTo(stale, table, name);
    for (const [table, names] of stale)
      faults.push({ rule: `a verdict in ${table} is not what the facts give`, records: [...names] });
    return { lots, faults };
  });
}
