import { sql } from 'kysely';

/**
 * The SQL twin of `heldClaimOf`. It gives the columns `certified_share` and `claims` in a query over lots.
 */
export const HELD_CLAIM = sql`coalesce((held_claim ->> 'certified_share')::float8, certified_share) as certified_share,
  coalesce(held_claim -> 'claims', claims) as claims`;
