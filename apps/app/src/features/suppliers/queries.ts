import type { Tables } from '@trace/device/storage/tables';
import { sql, type RawBuilder } from 'kysely';
import { useListing, type LocalListing } from '~/data/queries';

export const useRequests = (
  title: string,
  which: RawBuilder<boolean>,
): LocalListing<Tables['supplier_requests'] & { supplier: string | null }> =>
  useListing(
    ['requests', title, which.toOperationNode()],
    (db) =>
      db
        .selectFrom('supplier_requests')
        .selectAll()
        .select(sql<string | null>`(select name from suppliers where id = supplier_id)`.as('supplier'))
        .where(which)
        .orderBy(sql`state = 'closed'`)
        .orderBy('created_at', 'desc'),
    5,
  );
