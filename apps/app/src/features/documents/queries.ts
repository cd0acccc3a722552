import type { LocalDb, SyncState } from '@trace/device/storage/tables';
import { type DocumentRecord } from '@trace/domain/documents/records';
import { sql } from 'kysely';
import { useLocal, type Local } from '~/data/queries';
import { isOfSupplier } from '~/data/suppliers';
import type { DocumentOwner } from './document-dialog';

export function selectOwned(
  db: LocalDb,
  owner: DocumentOwner,
): Promise<(DocumentRecord & { sync_state: SyncState })[]> {
  const [[column, id] = ['about', 'organization']] = Object.entries(owner);

  return db
    .selectFrom('documents')
    .selectAll()
    .where(column === 'supplier_id' ? isOfSupplier(id ?? '') : sql<boolean>`${sql.ref(column)} = ${id}`)
    .where('deleted_at', 'is', null)
    .orderBy('created_at', 'desc')
    .execute();
}

export type Listed = DocumentRecord & { subject: string | null };

/** Each document with the name of what it is kept with. */
export const useDocuments = (): Local<Listed[]> =>
  useLocal(['all documents'], (db) =>
    db
      .selectFrom('documents')
      .selectAll()
      .select(
        sql<string | null>`coalesce(
          (select name from producers where id = documents.producer_id), (select name from facilities where id = documents.facility_id),
          (select name from suppliers where id = documents.supplier_id), (select code from lots where id = documents.lot_id),
          (select lot_code from shipments where id = documents.shipment_id))`.as('subject'),
      )
      .where('deleted_at', 'is', null)
      .where(sql<boolean>`not exists (select 1 from erasures where erasures.id = documents.producer_id)`)
      .orderBy('created_at', 'desc')
      .execute(),
  );
