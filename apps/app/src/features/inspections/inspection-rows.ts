import type { LocalDb, Tables } from '@trace/device/storage/tables';
import type { Inspection } from '@trace/domain/inspections/records';
import type { SelectQueryBuilder } from 'kysely';

export type InspectionRow = Pick<Inspection, 'id' | 'date' | 'state' | 'score' | 'critical_failures'> & {
  producer: string;
  producer_code: string;
  standard: string;
};

/** Without the answers, which a list does not need. */
export const selectInspections = (
  db: LocalDb,
): SelectQueryBuilder<Tables, 'inspections' | 'producers' | 'standards', InspectionRow> =>
  db
    .selectFrom('inspections')
    .innerJoin('producers', 'producers.id', 'producer_id')
    .innerJoin('standards', 'standards.id', 'standard_id')
    .select([
      'inspections.id',
      'date',
      'inspections.state',
      'score',
      'critical_failures',
      'producers.name as producer',
      'producers.code as producer_code',
      'standards.name as standard',
    ]);
