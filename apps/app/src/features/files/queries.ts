import type { LocalDb } from '@trace/device/storage/tables';
import type { ImportKind } from '@trace/domain/imports/kinds';
import type { Import } from '@trace/domain/imports/records';

export type SignedImport = Import & { author: string | null; undoer: string | null };

export function readImports(db: LocalDb, only: { id?: string; kind?: ImportKind }): Promise<SignedImport[]> {
  let query = db
    .selectFrom('imports')
    .leftJoin('users as author', 'author.id', 'imports.actor_id')
    .leftJoin('users as undoer', 'undoer.id', 'imports.undone_by')
    .selectAll('imports')
    .select(['author.name as author', 'undoer.name as undoer'])
    .orderBy('imports.created_at', 'desc');
  if (only.id) query = query.where('imports.id', '=', only.id);
  if (only.kind) query = query.where('imports.kind', '=', only.kind);
  return query.execute();
}
