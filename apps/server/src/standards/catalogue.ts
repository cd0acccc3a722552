import { refuse } from '@trace/domain/engine/refusals';
import type { CatalogueEntry, CataloguePage } from '@trace/domain/standards/catalogue';
import { DETAILS } from '@trace/domain/standards/example-standard';
import { CATALOGUE_ID } from '@trace/domain/standards/standards';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** Reads across organizations, and gives only what standard bodies have published. */
export async function readCatalogue(db: Database, orgId: string, id?: string): Promise<CatalogueEntry[]> {
  const { rows } = await sql<CatalogueEntry>`
    with listed as (select * from standards where org_id = ${CATALOGUE_ID})
    select entry.id, entry.name, edition, custody, credit_rules, compliant_months, scheme, inspects, suspension, family_id, owner.name as owner,
      (select count(*) from requirements
        where org_id = owner.org_id and standard_id = entry.id and deleted_at is null) as requirements,
      (select case when listed.created_at < entry.created_at then id end
        from listed join standards held using (id)
        where held.org_id = ${orgId} and held.applied and (listed.family_id, listed.owner_org_id) = (entry.family_id, entry.owner_org_id)
        order by listed.created_at desc limit 1) as replaces_id
    from listed entry join organizations owner on owner.org_id = entry.owner_org_id
    where state = 'published' and ${id ? sql`entry.id = ${id}` : sql`true`}
    order by first_value(entry.name) over (partition by family_id, owner_org_id order by entry.created_at desc), entry.created_at desc`.execute(
    db,
  );
  return rows;
}

export async function readCataloguePage(db: Database, orgId: string, id: string): Promise<CataloguePage> {
  const [entry = refuse('no_such_record')] = await readCatalogue(db, orgId, id);
  const { rows: checklist } = await sql<CataloguePage['checklist'][number]>`
    select code, text, critical, level, ${sql.join(DETAILS.map((name) => sql.ref(name)))} from requirements
    where org_id = (select owner_org_id from standards where org_id = ${CATALOGUE_ID} and id = ${id})
      and standard_id = ${id} and deleted_at is null
    order by position, code`.execute(db);
  return { ...entry, checklist };
}
