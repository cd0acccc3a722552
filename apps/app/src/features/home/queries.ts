import type { LocalDb } from '@trace/device/storage/tables';
import { sql } from 'kysely';
import { useLocal, type Local } from '~/data/queries';

export const useMemberCounts = (): Local<{ all: number; good: number }> =>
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

export type Has = Record<
  'producer' | 'lot' | 'colleague' | 'price' | 'season' | 'partner' | 'supplier',
  0 | 1
>;

export async function readHas(db: LocalDb): Promise<Has | undefined> {
  const { rows } = await sql<Has>`select
    exists (select 1 from producers) as producer, exists (select 1 from lots) as lot,
    (select count(*) > 1 from users) as colleague, exists (select 1 from prices) as price,
    exists (select 1 from seasons) as season, exists (select 1 from partners) as partner,
    exists (select 1 from suppliers) as supplier`.execute(db);
  return rows[0];
}

export const useAnyProducer = (): Local<{ id: string }> =>
  useLocal(['any producer'], (db) => db.selectFrom('producers').select('id').limit(1).executeTakeFirst());
