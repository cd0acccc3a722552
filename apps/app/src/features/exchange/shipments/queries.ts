import type { Partner } from '@trace/domain/base/organizations/records';
import type { Buyer } from '@trace/domain/exchange/buyers';
import { useListing, useLocal, type LocalListing } from '~/data/queries';
import { selectLots, type LotRow } from '~/features/ledger/lot-rows';

export const usePartners = (): Partner[] =>
  useLocal(['partners'], (db) => db.selectFrom('partners').selectAll().orderBy('name').execute()) ?? [];

export const useBuyers = (): Buyer[] =>
  useLocal(['buyers to choose'], (db) =>
    db.selectFrom('buyers').selectAll().where('deleted_at', 'is', null).orderBy('search').execute(),
  ) ?? [];

export const useDeliveryLots = (id: string): LocalListing<LotRow> =>
  useListing(['delivery', id], (db) =>
    selectLots(db).where(
      'lots.id',
      'in',
      db.selectFrom('lot_events').select('lot_id').where('delivery_id', '=', id),
    ),
  );
