import type { LocalDb, Tables } from '@trace/device/storage/tables';
import type { Command } from '@trace/domain/engine/command';
import { sql } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { isOfSupplier } from '~/data/suppliers';

export interface Shelf {
  title: string;
  back: string;
  restore: Command;
  /** What a row is called, and what else tells it from others, in SQL. */
  name?: string;
  detail?: string;
  /** A column of the row's own day, which is shown before the detail. */
  day?: string;
  /** Words a name that is stored as a code. */
  say?: (name: string) => string;
  /** The column that `?of=` keeps to. */
  parent?: string;
  /** Leaves out what cannot come back. */
  only?: string;
  /** Rows that are alike in this were archived as one, and come back as one. */
  together?: string;
}

export interface Shelved {
  /** Of each of its rows, with commas between. */
  id: string;
  name: string;
  day: string | null;
  detail: string | null;
  deleted_at: string;
}

export async function readShelf(
  db: LocalDb,
  table: string,
  shelf: Shelf,
  parentId: string | undefined,
): Promise<Shelved[]> {
  const {
    name = 'name',
    day = 'null',
    detail = 'null',
    only = '1',
    together = 'shelved.id',
    parent,
    say,
  } = shelf;
  const { rows } = await sql<Shelved>`
    select group_concat(id) as id, ${sql.raw(name)} as name, ${sql.raw(day)} as day,
      ${sql.raw(detail)} as detail, deleted_at
    from ${sql.table(table)} shelved
    where deleted_at is not null and ${sql.raw(only)} ${parent && parentId ? sql`and ${sql.ref(parent)} = ${parentId}` : sql``}
    group by ${sql.raw(together)} order by deleted_at desc`.execute(db);
  return say ? rows.map((row) => ({ ...row, name: say(row.name) })) : rows;
}

export const useSiteFindings = (siteId: string): Local<Tables['findings'][]> =>
  useLocal(['findings on', siteId], (db) =>
    db.selectFrom('findings').selectAll().where('facility_id', '=', siteId).orderBy('date', 'desc').execute(),
  );

export const usePlotsOnFile = (
  plots_id: string | null,
): Local<Pick<Tables['supplier_plots'], 'id' | 'geometry'>[]> =>
  useLocal(['plots on file', plots_id], (db) =>
    db
      .selectFrom('supplier_plots')
      .select(['id', 'geometry'])
      .where(sql<boolean>`${plots_id} in (lot_id, file_id)`)
      .where('deleted_at', 'is', null)
      .execute(),
  );

export const useSubmissionsOfSupplier = (
  id: string,
): LocalListing<Pick<Tables['submissions'], 'id' | 'date' | 'form_id'>> =>
  useListing(
    ['submissions of supplier', id],
    (db) =>
      db
        .selectFrom('submissions')
        .select(['id', 'form_id', 'date'])
        .where(isOfSupplier(id))
        .where('deleted_at', 'is', null)
        .orderBy('date', 'desc'),
    5,
  );
