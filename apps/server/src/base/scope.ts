import { periodsOffered, periodWithKey, type Choices } from '@trace/domain/base/seasons/periods';
import { input } from '@trace/domain/engine/input';
import type { Organization } from '@trace/domain/engine/organization';
import { refuse } from '@trace/domain/engine/refusals';
import { dayIn } from '@trace/domain/values/calendar';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { ownRows, type OrgTransaction } from '../database/database.ts';
import { sectionFilter } from '../sync/parts.ts';

export const filtersSchema = z.object({
  season: input.code.optional().describe("A season's id, or a calendar year. All time by default."),
  region: input.name.optional(),
  section: sectionFilter,
});
export type Filters = z.output<typeof filtersSchema>;

/** A dashboard's filters, as one organization's calendar reads them. */
export interface Scope {
  org: Organization;
  today: string;
  starts: string;
  ends: string;
  choices: Choices;
  own: (table: string, alias?: string) => RawBuilder<unknown>;
  inSeason: (column: string) => RawBuilder<boolean>;
  /** Takes a column that holds a producer's id. */
  inRegion: (column: string) => RawBuilder<boolean>;
}

export const tablesOf =
  (orgId: string): Scope['own'] =>
  (table, alias) =>
    ownRows(orgId, table, alias);

export async function readScope(
  tx: OrgTransaction,
  { season, region }: Filters,
  isSectioned = false,
): Promise<Scope> {
  const org = await tx.selectFrom('organizations').selectAll().executeTakeFirstOrThrow();
  const seasons = await tx.selectFrom('seasons').selectAll().execute();
  const own = tablesOf(org.id);
  const { rows: regions } = await sql<{ region: string | null }>`
    select distinct region from ${own('producers')} order by region`.execute(tx);
  const today = dayIn(org.time_zone, new Date().toISOString());
  const { starts, ends } = season
    ? (periodWithKey(seasons, season) ?? refuse('no_such_record'))
    : { starts: '1900-01-01', ends: '2999-12-31' };
  return {
    org,
    today,
    starts,
    ends,
    choices: { seasons: periodsOffered(seasons, today), regions: regions.flatMap((row) => row.region ?? []) },
    own,
    inSeason: (column) =>
      season ? sql`${sql.ref(column)} between ${starts}::date and ${ends}::date` : sql`true`,
    // A section's figures count its own members, and not the guests who sold at its collection points.
    inRegion: (column) =>
      region || isSectioned
        ? sql`${sql.ref(column)} in (select id from ${own('producers')} where ${region ? sql`region = ${region}` : sql`true`})`
        : sql`true`,
  };
}
