import { listOf } from '@trace/device/storage/replica';
import type { LocalDb, Tables } from '@trace/device/storage/tables';
import type { CustomValues } from '@trace/domain/base/custom-fields/records';
import { sql, type RawBuilder } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { selectShipments, type ShipmentRow } from './shipment-rows';

export interface Holding {
  id: string;
  holder: string | null;
  place: 'stock' | 'transit' | 'partner' | 'outside';
  batch: string;
  pieces: number;
}

/** Pieces by holder and batch: the stock of each own facility, and what each buyer got by dispatches that stand. */
export async function readHoldings(db: LocalDb, among: RawBuilder<boolean>): Promise<Holding[]> {
  const { rows } = await sql<Holding>`
    select place || coalesce(holder_id, '') || batch as id, holder, place, batch, sum(grams / piece_g) as pieces from (
      select facilities.id as holder_id, facilities.name as holder, iif(to_facility is null, 'stock', 'transit') as place,
        batch, remaining_g as grams, pack ->> 'piece_g' as piece_g
      from lots join facilities on facilities.id = coalesce(to_facility, facility_id)
      where pack is not null and remaining_g > 0 and ${among}
      union all
      select coalesce(sale.to_org_id, lower(sale.note)), coalesce(partners.name, sale.note),
        iif(sale.to_org_id is null, 'outside', 'partner'), lots.batch, sale.qty_g, lots.pack ->> 'piece_g'
      from lots join lot_events as sale on sale.lot_id = lots.id
        and sale.position = (select max(position) from lot_events where lot_id = lots.id and kind = 'dispatch')
      left join partners on partners.partner_org_id = sale.to_org_id
      where lots.pack is not null and lots.state = 'dispatched' and ${among}
    ) group by place, holder_id, batch order by place, holder, batch`.execute(db);
  return rows;
}

export const useHolds = (recallIds: string[]): Local<{ id: string; notice: string }[]> =>
  useLocal(['holds', recallIds], (db) =>
    db.selectFrom('recalls').select(['id', 'notice']).where('id', 'in', recallIds).execute(),
  );

export const useEventsToCorrect = (lotId: string): Local<Tables['lot_events'][]> =>
  useLocal(['events to correct', lotId], (db) =>
    db.selectFrom('lot_events').selectAll().where('lot_id', '=', lotId).orderBy('position').execute(),
  );

export const usePurchaseFields = (lotId: string): Local<{ custom: CustomValues }> =>
  useLocal(['purchase fields', lotId], (db) =>
    db.selectFrom('purchases').select('custom').where('lot_id', '=', lotId).executeTakeFirst(),
  );

export const useLotEvents = (
  lotId: string,
): Local<(Tables['lot_events'] & { actor: string | null; partner: string | null })[]> =>
  useLocal(['lot events', lotId], (db) =>
    db
      .selectFrom('lot_events')
      .leftJoin('users', 'users.id', 'actor_id')
      .leftJoin('partners', 'partners.partner_org_id', 'to_org_id')
      .selectAll('lot_events')
      .select(['users.name as actor', 'partners.name as partner'])
      .where('lot_id', '=', lotId)
      .orderBy('position')
      .execute(),
  );

/** The shipments of a lot and of the lots that were made from it, which are `lotIds`. */
export const useSalesOf = (lotId: string, lotIds: readonly string[]): LocalListing<ShipmentRow> =>
  useListing(
    ['buyers', lotId, lotIds.length],
    (db) =>
      selectShipments(db)
        .where(sql<boolean>`shipments.lot_id in ${listOf(lotIds)}`)
        .orderBy('shipments.at'),
    10,
  );
