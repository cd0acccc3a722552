import { listOf } from '@trace/device/storage/replica';
import type { LocalDb } from '@trace/device/storage/tables';
import type { Read } from '@trace/formats/files/stored';
import { sql } from 'kysely';

/** The device's records, as imports and exports read them. */
export const storedIn =
  (db: LocalDb): Read =>
  ({ table, columns, among = {}, since, page }) => {
    const all = db.selectFrom(table as 'purchases');
    let query = columns ? all.select(['id', ...columns] as 'id'[]) : all.selectAll();
    for (const [column, values] of Object.entries(among))
      query = query.where(sql<boolean>`${sql.ref(column)} in ${listOf(values as string[])}`);
    // The plus sign keeps SQLite from using the index on dates, which would find far more rows than the other
    // conditions.
    if (since) query = query.where(sql<boolean>`+date >= ${since}`);
    if (page)
      query = query
        .where('id', '>', page.after ?? '')
        .orderBy('id')
        .limit(page.limit);
    return query.execute();
  };
