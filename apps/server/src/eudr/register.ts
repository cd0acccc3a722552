import type { RegisterLine } from '@trace/domain/due-diligence/reports';
import type { Statement } from '@trace/domain/exchange/records';
import { compareKeys } from '@trace/domain/values/order';
import { toGrams, toKg } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { json, type OrgTransaction } from '../database/database.ts';

/** Goods that were moved in part became a lot of their own, and are under the same statement until they are used too. */
const USED_GRAMS = sql`(
  with recursive family (id) as (
    select lot.id
    union
    select part::uuid from family, lot_events event, jsonb_array_elements_text(linked_lot_ids) part
    where event.org_id = lot.org_id and event.lot_id = family.id and kind = 'split')
  select coalesce(sum(drawn_g), 0) from lot_events
  where org_id = lot.org_id and lot_id in (select id from family) and kind in ('dispatch', 'transform_in', 'process_in', 'cancel', 'reverse'))`;

type Numbers = Pick<
  Statement,
  'id' | 'lot_id' | 'reference_number' | 'verification_number' | 'net_mass_kg' | 'is_suppliers'
>;

/** Every statement on the organization's lots, and `fromPartners`, which are kept in its suppliers' books. */
export async function readRegister(
  tx: OrgTransaction,
  fromPartners: readonly Numbers[],
): Promise<RegisterLine[]> {
  const { rows } = await sql<Omit<RegisterLine, 'left_kg'>>`
    select filed.id, lot_id, code as lot_code, commodities.name as commodity, reference_number, verification_number, is_suppliers,
      coalesce(filed.created_at, lot.made_at) as recorded_at, case when is_suppliers then lot.supplier end as supplier,
      coalesce(net_mass_kg, qty_g * coalesce(density, 1) / 1000) as declared_kg,
      greatest(0, ${USED_GRAMS} * coalesce(density, 1) / 1000) as used_kg
    from (
      select id::text, lot_id, reference_number, verification_number, net_mass_kg, is_suppliers, created_at from statements where deleted_at is null
      union all
      select *, null from jsonb_to_recordset(${json(fromPartners)})
        as given (id text, lot_id uuid, reference_number text, verification_number text, net_mass_kg float8, is_suppliers boolean)
    ) filed
    join lots lot on lot.id = lot_id and state <> 'reversed' join commodities on commodities.id = commodity_id
    order by filed.created_at nulls first, reference_number`.execute(tx);

  // A lot may be under several own statements. Its goods use up one after another, and the last takes any excess.
  const lines = [...Map.groupBy(rows, (row) => (row.is_suppliers ? row.id : row.lot_id)).values()].flatMap(
    (ofLot) => {
      let unspent_g = toGrams(ofLot[0]?.used_kg ?? 0);
      return ofLot.map((row, index) => {
        const declared_g = toGrams(row.declared_kg);
        const used_g = index === ofLot.length - 1 ? unspent_g : Math.min(unspent_g, declared_g);
        unspent_g -= used_g;
        return Object.assign(row, {
          declared_kg: toKg(declared_g),
          used_kg: toKg(used_g),
          left_kg: toKg(declared_g - used_g),
        });
      });
    },
  );
  return lines.sort((a, b) => compareKeys(b.recorded_at, a.recorded_at));
}
