import type { Supplier } from '@trace/domain/suppliers/records';
import { sql, type RawBuilder } from 'kysely';
import { useLocal, type Local } from './queries';

export const useSuppliers = (): Local<Supplier[]> =>
  useLocal(['suppliers'], (db) =>
    db.selectFrom('suppliers').selectAll().where('deleted_at', 'is', null).orderBy('search').execute(),
  );

/** The record that stands for a supplier now, which after a merge is another. */
export const useSupplier = (id: string | null | undefined): Local<Supplier> =>
  useLocal(['supplier', id], (db) =>
    db
      .selectFrom('suppliers')
      .selectAll()
      .where('id', '=', sql<string>`(select coalesce(merged_into, id) from suppliers where id = ${id ?? ''})`)
      .executeTakeFirst(),
  );

/** True of a row whose `supplier_id` is this supplier, or one that was merged into it. */
export const isOfSupplier = (id: string): RawBuilder<boolean> =>
  sql`supplier_id in (select id from suppliers where ${id} in (id, merged_into))`;
