import type { LocalColumns, LocalDb } from '@trace/device/storage/tables';
import type { Producer } from '@trace/domain/farms/producers/records';
import { sql } from 'kysely';
import { useLocal } from '~/data/queries';
import type { Option } from '~/ui/choice';

export type LocalProducer = Producer & LocalColumns;

export const useProducer = (id: string | null | undefined): LocalProducer | null | undefined =>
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
