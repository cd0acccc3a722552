import { selectLotsAhead } from '@trace/device/ledger/trace';
import { matches } from '@trace/device/search';
import type { LocalDb } from '@trace/device/storage/tables';
import { holdsOf } from '@trace/domain/ledger/claimed';
import type { Lot, LotEvent } from '@trace/domain/ledger/records';
import type { Tables } from '@trace/domain/modules';
import { searchKey } from '@trace/domain/values/text';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { sayProducer } from '~/features/farms/producers/labels';
import { selectShipments, type ShipmentRow } from '~/features/ledger/shipment-rows';
import { msg } from '~/i18n/t';
import type { Option } from '~/ui/choice';

export const SOURCES = { lot: msg('Lot'), batch: msg('Batch'), producer: msg('Producer'), plot: msg('Plot') };

export type Source = keyof typeof SOURCES;

const MOST_OPTIONS = 50;

export function findSources(
  db: LocalDb,
  source: Source,
  typed: string,
  chosenId: string | null,
): Promise<Option[]> {
  const [rows, found] = {
    lot: [
      sql`select lots.id as value, code as label, commodities.name as detail from lots join commodities on commodities.id = commodity_id`,
      matches(typed, 'lots.search'),
    ],
    batch: [
      sql`select * from (select distinct commodity_id || ' ' || batch as value, batch as label, name as detail, commodities.search
        from lots join commodities on commodities.id = commodity_id where batch is not null)`,
      sql`instr(lower(label) || ' ' || search, ${searchKey(typed).trim()})`,
    ],
    producer: [
      sql`select id as value, name as label, code as detail from producers`,
      matches(typed, 'producers.search'),
    ],
    plot: [
      sql`select plots.id as value, name || coalesce(' · ' || ref, '') as label, code || ' · ' || round(area_ha, 2) || ' ha' as detail from plots join producers on producers.id = producer_id`,
      matches(typed, 'producers.search', 'plots.search'),
    ],
  }[source];
  return sql<Option>`${rows} where ${found} order by value = ${chosenId} desc, label limit ${MOST_OPTIONS}`
    .execute(db)
    .then((result) => result.rows.map((option) => ({ ...option, label: sayProducer(option.label) })));
}

/** What the recall will reach within the organization. */
export function isAffected(source: Source, id: string | null): RawBuilder<boolean> {
  const first = {
    lot: sql`select ${id}`,
    batch: sql`select id from lots where commodity_id || ' ' || batch = ${id}`,
    producer: sql`select id from lots where producer_id = ${id}`,
    plot: sql`select lot_id from purchases where plot_id = ${id} or (plot_id is null and (producer_id, commodity_id) in (
      select producer_id, kin.id from plots join commodities form on form.id = commodity_id
      join commodities kin on coalesce(kin.crop_id, kin.id) = coalesce(form.crop_id, form.id) where plots.id = ${id}))`,
  }[source];
  return sql`lots.state <> 'reversed' and lots.id in (${selectLotsAhead(first)})`;
}

/** Each dispatch of recalled goods that stands. One that was cancelled is followed by a later event. */
export const selectSales = (db: LocalDb, recallId: string): SelectQueryBuilder<Tables, 'lots', Sale> =>
  db
    .selectFrom('lots')
    .innerJoin('lot_events as sale', 'sale.lot_id', 'lots.id')
    .leftJoin('partners', 'partners.partner_org_id', 'sale.to_org_id')
    .leftJoin('outside_shipments as sold', (join) =>
      join.onRef('sold.lot_id', '=', 'lots.id').on('sold.state', '=', 'sent'),
    )
    .leftJoin('buyers', 'buyers.id', 'sold.buyer_id')
    .select([
      'lots.id',
      'lots.code',
      'lots.unit',
      'lots.pack',
      'sale.qty_g',
      'sale.at',
      sql`coalesce(buyers.name, sale.note)`.as('note'),
      'buyers.contact',
      'sale.reference',
      'sale.to_org_id',
      'partners.name as partner',
    ])
    .where('lots.state', '=', 'dispatched')
    .where(sql<boolean>`instr(lots.recall_ids, ${recallId}) > 0`)
    .where(
      'sale.position',
      '=',
      sql<number>`(select max(position) from lot_events where lot_id = lots.id and kind = 'dispatch')`,
    )
    .orderBy(sql`sale.to_org_id is not null`)
    .orderBy(sql`coalesce(buyers.name, sale.note)`)
    .orderBy('sale.at') as never;

export type Sale = Pick<Lot, 'id' | 'code' | 'unit' | 'pack'> &
  Pick<LotEvent, 'qty_g' | 'at' | 'note' | 'reference' | 'to_org_id'> & {
    partner: string | null;
    contact: string | null;
  };

export const names = (column: string, recallId: string): RawBuilder<boolean> =>
  sql`instr(${sql.ref(column)}, ${recallId}) > 0`;

export const useHeldLots = (id: string): Local<{ remaining_g: number }[]> =>
  useLocal(['held lots', id], (db) =>
    db.selectFrom('lots').select('remaining_g').where(names('hold_ids', id)).execute(),
  );

export const useRecalledShipments = (id: string): LocalListing<ShipmentRow> =>
  useListing(
    ['recalled shipments', id],
    (db) =>
      selectShipments(db).where((where) =>
        where.or([
          names('shipments.hold_ids', id),
          where('shipments.lot_id', 'in', db.selectFrom('lots').select('id').where(names('recall_ids', id))),
        ]),
      ),
    10,
  );

export const useHeldProcesses = (id: string): LocalListing<{ name: string; input_g: number; id: string }> =>
  useListing(['held processes', id], (db) =>
    db
      .selectFrom('processes')
      .innerJoin('process_types', 'process_types.id', 'process_type_id')
      .select(['processes.id', 'name', 'input_g'])
      .where(names('hold_ids', id)),
  );

export const useRecall = (id: string): Local<Tables['recalls']> =>
  useLocal(['recall', id], (db) =>
    db.selectFrom('recalls').selectAll().where('id', '=', id).executeTakeFirst(),
  );

export async function readActiveRecalls(db: LocalDb): Promise<string[]> {
  const all = await db.selectFrom('recalls').select(['id', 'buyers_told_at']).execute();
  if (all.length === 0) return [];
  const here = [
    ...(await db.selectFrom('lots').select('hold_ids').distinct().where('remaining_g', '>', 0).execute()),
    ...(await db.selectFrom('processes').select('hold_ids').where('state', '=', 'open').execute()),
    ...(await db
      .selectFrom('shipments')
      .select('hold_ids')
      .distinct()
      .where('state', '=', 'sent')
      .where('direction', '=', 'in')
      .execute()),
  ];
  const sold = await db
    .selectFrom('lots')
    .select('hold_ids')
    .distinct()
    .where('state', '=', 'dispatched')
    .execute();
  return all
    .filter(
      ({ id, buyers_told_at }) =>
        holdsOf(here).includes(id) || (!buyers_told_at && holdsOf(sold).includes(id)),
    )
    .map(({ id }) => id);
}
