import { matches } from '@trace/device/search';
import type { LocalDb, Tables } from '@trace/device/storage/tables';

import type { Inspection } from '@trace/domain/inspections/records';
import type { Subject } from '@trace/domain/inspections/subjects';
import type { Standard } from '@trace/domain/standards/records';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { withFilters } from '~/data/with-filters';

export type InspectionRow = Pick<
  Inspection,
  'id' | 'date' | 'state' | 'score' | 'critical_failures' | 'distance_m'
> & {
  subject: string;
  standard: string;
};

// The subject's name and code need a query that has joined both `producers` and `facilities`.
export const subjectName = sql<string>`coalesce(producers.name, facilities.name, '')`;

export const matchesSubject = (typed: string | undefined): RawBuilder<boolean> =>
  sql`(${matches(typed, 'producers.search')} or ${matches(typed, 'facilities.search')})`;

export const subjectHref = ({
  producer_id,
  facility_id,
}: Pick<Inspection, 'producer_id' | 'facility_id'>): string =>
  facility_id ? `/sites/${facility_id}` : `/producers/${producer_id}`;

/** The runner, on the latest version of each of these standards. With none, it asks. */
export const inspectHref = (
  { producer_id, facility_id }: Subject,
  families: readonly string[],
  latestFirst: readonly Standard[] = [],
): string =>
  withFilters('/inspections/new', {
    producer: producer_id,
    site: facility_id,
    standard: families
      .flatMap(
        (id) =>
          latestFirst.find(
            ({ family_id, applied, state }) => family_id === id && applied && state === 'published',
          )?.id ?? [],
      )
      .join(),
  });

/** Without the answers, which a list does not need. */
export const selectInspections = (
  db: LocalDb,
): SelectQueryBuilder<Tables, 'inspections' | 'producers' | 'facilities' | 'standards', InspectionRow> =>
  db
    .selectFrom('inspections')
    .leftJoin('producers', 'producers.id', 'producer_id')
    .leftJoin('facilities', 'facilities.id', 'facility_id')
    .innerJoin('standards', 'standards.id', 'standard_id')
    .select([
      'inspections.id',
      'date',
      'inspections.state',
      'score',
      'critical_failures',
      'distance_m',
      subjectName.as('subject'),
      'standards.name as standard',
    ]) as ReturnType<typeof selectInspections>;
