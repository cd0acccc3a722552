import type { LocalDb } from '@trace/device/storage/tables';
import { searchWords } from '@trace/domain/values/text';
import { sql } from 'kysely';
import type { Option } from '~/ui/choice';

const MOST_OPTIONS = 50;

/** Each gives `value`, `label`, `detail`, the `search` to match, and whether it `is_offered` for a new choice. */
const named = (table: string, label = 'name', detail = 'null'): string =>
  `select id as value, ${label} as label, ${detail} as detail, coalesce(search, lower(${label})) as search, deleted_at is null as is_offered from ${table}`;

const FACILITIES = named('facilities');
const USERS = named('users');
const PRODUCERS = named('producers', 'name', 'code');
const LOTS = `select lots.id as value, code as label, commodities.name as detail, lots.search, state <> 'reversed' as is_offered
  from lots join commodities on commodities.id = commodity_id
  union all select lot_id, lot_code, commodity_name, search, 1 from shipments where direction = 'in' and state = 'sent'`;
const PARTNERS = `select partner_org_id as value, name as label, null as detail, lower(name) as search, deleted_at is null as is_offered from partners`;

/** Where the records that a field can name are listed. */
export const SOURCES: Record<string, string> = {
  activity_id: named('activities', 'title'),
  agent_id: USERS,
  assignee_id: USERS,
  area_unit_id: named('local_units'),
  buyer_id: named('buyers'),
  commodity_id: named('commodities'),
  contract_id: named('contracts', 'reference', 'commodity_name'),
  form_of: named('commodities'),
  local_unit_id: named('local_units'),
  facility_id: FACILITIES,
  facility_ids: FACILITIES,
  family_id: named('forms'),
  from_facility: FACILITIES,
  from_id: PRODUCERS,
  inspector_id: USERS,
  into_id: PRODUCERS,
  lot_id: LOTS,
  lot_ids: LOTS,
  org_id: PARTNERS,
  other_id: PRODUCERS,
  owner_id: USERS,
  partner_org_id: PARTNERS,
  person_id: named('people'),
  plot_id: `select plots.id as value, name || coalesce(' · ' || ref, '') as label, round(area_ha, 2) || ' ha' as detail,
    producers.search || ' ' || coalesce(plots.search, '') as search, plots.deleted_at is null as is_offered
    from plots join producers on producers.id = producer_id`,
  process_type_id: named('process_types'),
  producer_ids: PRODUCERS,
  project_id: named('projects'),
  recipe_id: named('recipes', '(select name from commodities where id = commodity_id)'),
  requirement_id: named(
    'requirements',
    `code || ' ' || text`,
    `(select name || ', v' || edition from standards where id = standard_id)`,
  ),
  resource_id: named('resources', 'name', 'month'),
  round_id: named('rounds'),
  site_id: FACILITIES,
  standard_ids: named('standards').replace('id as value', 'family_id as value'),
  supplier_org_id: PARTNERS,
  section_id: named('sections'),
  section_ids: named('sections'),
  standard_id: named('standards', `name || ', v' || edition`),
  to_facility: FACILITIES,
  to_org_id: PARTNERS,
  supply_id: named('supplies'),
  supplier_id: named('suppliers'),
  'supplier from_id': named('suppliers'),
  'supplier into_id': named('suppliers'),
  shipment_id: named('shipments', 'lot_code', 'commodity_name'),
  user_id: USERS,
};

export async function findOptions(db: LocalDb, source: string, typed: string): Promise<Option[]> {
  const conditions = [sql`is_offered`, ...searchWords(typed).map((word) => sql`instr(search, ${word})`)];
  const { rows } = await sql<Option>`select value, label, detail from (${sql.raw(source)})
    where ${sql.join(conditions, sql` and `)} order by search limit ${MOST_OPTIONS}`.execute(db);
  return rows;
}

export async function readChosen(db: LocalDb, source: string, id: string): Promise<string | null> {
  const { rows } = await sql<Option>`select label from (${sql.raw(source)}) where value = ${id}`.execute(db);
  return rows[0]?.label ?? null;
}
