import { findings as findingRecord, samples } from '@trace/domain/audits/records';
import type { AuditDashboard, SampledProducer } from '@trace/domain/audits/reports';
import { present } from '@trace/domain/engine/present';
import { sql } from 'kysely';
import { readScope, type Filters } from '../base/scope.ts';
import { enterOrg, type OrgTransaction } from '../database/database.ts';

/**
 * The transaction must be inside the audited organization, and the caller must have checked the auditor's
 * access.
 */
export async function readAuditDashboard(
  tx: OrgTransaction,
  auditorOrgId: string,
  filters: Filters,
): Promise<AuditDashboard> {
  const { org, choices, starts, inSeason, inRegion } = await readScope(tx, filters);

  await enterOrg(tx, auditorOrgId);
  const drawn = await tx
    .selectFrom('samples')
    .selectAll()
    .where('audited_org_id', '=', org.id)
    // A season is usually audited after it has ended.
    .$if(Boolean(filters.season), (select) =>
      select
        .where(sql<boolean>`coalesce(season = ${filters.season}, date >= ${starts}::date)`)
        .orderBy(sql`season is null`)
        .orderBy(inSeason('date'), 'desc'),
    )
    .orderBy('created_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  await enterOrg(tx, org.id);

  const sampled = await sql<SampledProducer>`
    select p.id, code, name, region, status, place.lng, place.lat from producers p
    left join lateral (select (west + east) / 2 as lng, (south + north) / 2 as lat from plots
      where producer_id = p.id and deleted_at is null order by id limit 1) place on true
    where p.id = any(${drawn?.producer_ids ?? []}::uuid[]) and ${inRegion('p.id')} order by code`.execute(tx);

  const findings = await tx
    .selectFrom('findings')
    .leftJoin('producers', 'producers.id', 'findings.producer_id')
    .leftJoin('facilities', 'facilities.id', 'findings.facility_id')
    .selectAll('findings')
    .select([
      'producers.name as producer_name',
      'producers.code as producer_code',
      'facilities.name as site_name',
    ])
    .where('auditor_org_id', '=', auditorOrgId)
    // An open finding bears on every season. A closed one is shown with the season, visit or audit that it came from.
    .where(
      sql<boolean>`(findings.state = 'open' or ${inSeason('date')}
      or inspection_id in (select id from inspections where ${inSeason('inspections.date')})
      or date >= ${drawn?.date ?? null}::date)`,
    )
    .where(sql<boolean>`(findings.facility_id is not null or ${inRegion('producer_id')})`)
    .orderBy('findings.created_at', 'desc')
    .execute();

  return {
    ...choices,
    name: org.name,
    sample: drawn
      ? (present(samples, { ...drawn, producer_ids: undefined }) as AuditDashboard['sample'])
      : null,
    sampled: sampled.rows,
    findings: findings.map((row) => ({
      ...present(findingRecord, row),
      producer_name: row.producer_name,
      producer_code: row.producer_code,
      site_name: row.site_name,
    })) as AuditDashboard['findings'],
  };
}
