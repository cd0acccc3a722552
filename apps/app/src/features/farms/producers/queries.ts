import { matches, startsWith } from '@trace/device/search';
import type { LocalColumns, LocalDb, Tables } from '@trace/device/storage/tables';
import type { Producer } from '@trace/domain/farms/producers/records';
import { sql } from 'kysely';
import { useLocal, type Local } from '~/data/queries';
import type { Option } from '~/ui/choice';
import { holdsCard } from './card-holders';

export type LocalProducer = Producer & LocalColumns;

export const useProducer = (id: string | null | undefined): Local<LocalProducer> =>
  useLocal(['producer', id], (db) =>
    db
      .selectFrom('producers')
      .selectAll()
      .where('id', '=', id ?? '')
      .executeTakeFirst(),
  );

/** The producer that an id stands for, who after a merge is the record that was kept. */
export const readCardHolder = (db: LocalDb, id: string): Promise<LocalProducer | undefined> =>
  db
    .selectFrom('producers')
    .selectAll()
    .where('id', '=', sql<string>`coalesce((select merged_into from producers where id = ${id}), ${id})`)
    .executeTakeFirst();

/** The villages or regions that producers have. */
export function usePlaces(column: 'village' | 'region'): Option[] | undefined {
  const rows = useLocal(['producer places', column], (db) =>
    db
      .selectFrom('producers')
      .select(`${column} as place`)
      .distinct()
      .where(column, 'is not', null)
      .where('deleted_at', 'is', null)
      .orderBy(column)
      .execute(),
  );
  return rows?.map(({ place }) => ({ value: String(place), label: String(place) }));
}

/** More than a screenful; past that, typing is quicker than scrolling. */
const SHOWN = 50;

export const useMatchingProducers = (
  search: string,
): Local<{
  searched: string;
  rows: Pick<Tables['producers'], 'id' | 'code' | 'name' | 'village' | 'status'>[];
}> =>
  useLocal(
    ['producer options', search],
    async (db) => ({
      searched: search,
      rows: await db
        .selectFrom('producers')
        .select(['id', 'name', 'code', 'village', 'status'])
        .where('deleted_at', 'is', null)
        // The code on an old card finds the record that it was merged into.
        .where(
          sql<boolean>`(${matches(search, 'producers.search')} or ${holdsCard(search)} or id in (
          select merged_into from producers twin where merged_into is not null and ${matches(search, 'twin.search')}))`,
        )
        .$if(search !== '', (found) => found.orderBy(startsWith(search, 'producers.search'), 'desc'))
        .orderBy('search')
        .limit(SHOWN)
        .execute(),
    }),
    { keepPrevious: true },
  );

export const useSuffixedCodes = (userId: string): Local<Tables['producers'][]> =>
  useLocal(['suffixed codes', userId], (db) =>
    db
      .selectFrom('producers')
      .selectAll()
      .where('wanted_code', 'is not', null)
      .where('consent_by', '=', userId)
      .where('deleted_at', 'is', null)
      .limit(3)
      .execute(),
  );

export const useMergedRecords = (producerId: string): Local<Tables['producers'][]> =>
  useLocal(['merged into', producerId], (db) =>
    db.selectFrom('producers').selectAll().where('merged_into', '=', producerId).execute(),
  );
