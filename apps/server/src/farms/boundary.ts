import { sql } from 'kysely';

/**
 * True if the row named `plot` has a boundary. An erased plot has none: it is archived, and lies at 0°, 0°.
 */
export const HAS_BOUNDARY = sql`(plot.deleted_at is null or plot.geometry -> 'coordinates' <> '[]')`;
