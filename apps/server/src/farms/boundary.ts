import { sql } from 'kysely';

/** Of the row named `plot`. An erased one is archived, has none, and lies at 0°, 0°. */
export const HAS_BOUNDARY = sql`(plot.deleted_at is null or plot.geometry -> 'coordinates' <> '[]')`;
