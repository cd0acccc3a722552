import type { CreditEntry } from '@trace/domain/credits/records';
import { sql } from 'kysely';
import { useListing, useLocal, type Listing, type Local } from '~/data/queries';

/** Latest first, and without goods that neither bring credits nor use any. */
export const useCreditEntries = (): Listing<CreditEntry> =>
  useListing(['credit entries'], (db) =>
    db
      .selectFrom('credit_entries')
      .selectAll()
      .where('deleted_at', 'is', null)
      .where(sql<boolean>`exists (select 1 from json_each(amounts) where value > 0)`)
      .orderBy('position', 'desc'),
  );

export const useCreditSale = (lotId: string): Local<CreditEntry> =>
  useLocal(['credit sale', lotId], (db) =>
    db
      .selectFrom('credit_entries')
      .selectAll()
      .where('lot_id', '=', lotId)
      .where('kind', '=', 'sale')
      .where('deleted_at', 'is', null)
      .executeTakeFirst(),
  );
