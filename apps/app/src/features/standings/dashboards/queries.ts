import { sql } from 'kysely';

export const whatExists = sql<Record<'standard' | 'producer' | 'start', number>>`select
  exists (select 1 from standards where applied) as standard,
  exists (select 1 from producers) as producer,
  exists (select 1 from inspections) or exists (select 1 from standings) as start`;
