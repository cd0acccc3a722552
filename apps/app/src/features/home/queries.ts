import { sql } from 'kysely';
import { useLocal } from '~/data/queries';

export const useMemberCounts = (): { all: number; good: number } | null | undefined =>
  useLocal(['member counts'], (db) =>
    db
      .selectFrom('producers')
      .select([
        sql<number>`count(*)`.as('all'),
        sql<number>`total(status in ('compliant', 'certified'))`.as('good'),
      ])
      .where('deleted_at', 'is', null)
      .executeTakeFirst(),
  );
