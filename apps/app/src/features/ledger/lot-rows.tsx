import type { LocalColumns, LocalDb, Tables } from '@trace/device/storage/tables';
import { lots, type Lot } from '@trace/domain/ledger/records';
import { weightOf } from '@trace/domain/ledger/weight';
import { sql, type SelectQueryBuilder } from 'kysely';
import { useLocal, type Local } from '~/data/queries';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, type Measured } from '~/i18n/format';
import type { ItemProps } from '~/ui/item';
import { Badge, type StatusLook } from '~/ui/status';
import { Text } from '~/ui/text';
import { LOT_STATE_LOOKS, ON_HOLD } from './labels';
import { sayAmount } from './pieces';

export interface LotRow extends Omit<Lot & LocalColumns, 'sources'>, Omit<Measured, 'unit'> {
  commodity: string | null;
  facility: string | null;
  producer: string | null;
  gtin: string | null;
  started_g: number;
}

const COLUMNS = [
  'id',
  'org_id',
  'version',
  'created_at',
  'updated_at',
  'deleted_at',
  'sync_state',
  'search',
  ...Object.keys(lots.columns),
]
  // A blend's sources can run to megabytes, and only the trace needs them.
  .filter((name) => name !== 'sources')
  .map((name) => `lots.${name}` as 'lots.id');

/** A member of another section is not on this device, and goes by the name that they gave at the scale. */
const PRODUCER = sql<string | null>`coalesce(producers.name, case when lots.producer_id is not null
  then (select seller_name from purchases where purchases.lot_id = lots.id) end)`.as('producer');

/** A lot keeps the quantity that was first entered. A corrected weight is on its purchase, as a mass. */
export const STARTED_G = sql<number>`coalesce(iif(lots.made_by = 'purchase',
  (select cast(net_g / iif(lots.unit = 'l', coalesce(commodities.density, 1), 1) + 1e-6 as integer) from purchases where purchases.lot_id = lots.id),
  null), lots.qty_g)`;

const LOCAL_UNIT = ['local_units.symbol as unit_symbol', 'local_units.size as unit_kg'] as const;

export type LotsQuery<Row = LotRow> = SelectQueryBuilder<
  Tables,
  'lots' | 'producers' | 'commodities' | 'local_units',
  Row
>;

/** Lots with the names that they are shown by. */
export function selectLots(db: LocalDb): LotsQuery {
  return db
    .selectFrom('lots')
    .leftJoin('commodities', 'commodities.id', 'lots.commodity_id')
    .leftJoin('local_units', (join) =>
      join.onRef('local_units.id', '=', 'commodities.local_unit_id').on('local_units.deleted_at', 'is', null),
    )
    .leftJoin('facilities', 'facilities.id', 'lots.facility_id')
    .leftJoin('producers', 'producers.id', 'lots.producer_id')
    .select([
      ...COLUMNS,
      'commodities.name as commodity',
      'facilities.name as facility',
      PRODUCER,
      STARTED_G.as('started_g'),
      ...LOCAL_UNIT,
    ])
    .select((lot) =>
      lot
        .selectFrom('products')
        .select('gtin')
        .whereRef('products.commodity_id', '=', 'lots.commodity_id')
        .where('products.deleted_at', 'is', null)
        .as('gtin'),
    ) as never;
}

const IN_A_LINE = [
  'id',
  'code',
  'commodity_id',
  'qty_g',
  'remaining_g',
  'last_g',
  'unit',
  'grade',
  'pack',
  'certified_share',
] as const;

export type LotLine = Pick<LotRow, (typeof IN_A_LINE)[number] | 'commodity' | 'producer' | keyof Measured>;

/** Only what one line shows of each lot. Reading thousands takes as long as they have columns. */
export const selectLotLines = (query: LotsQuery): LotsQuery<LotLine> =>
  query
    .clearSelect()
    .select([
      ...IN_A_LINE.map((name) => `lots.${name}` as const),
      'commodities.name as commodity',
      PRODUCER,
      ...LOCAL_UNIT,
    ]);

export const useLot = (id: string | null | undefined): Local<LotRow> =>
  useLocal(['lot', id], (db) =>
    selectLots(db)
      // A device that scans an unknown lot makes a stand-in for it. Once the sender has synced, the
      // stand-in's id leads to the real lot.
      .where(
        'lots.id',
        '=',
        sql<string>`coalesce((select lot_id from lot_aliases where id = ${id ?? ''}), ${id ?? ''})`,
      )
      .executeTakeFirst(),
  );

export const sayLotQuantity = (lot: LotLine): string => sayAmount(lot, weightOf(lot));

/** The status to show for a lot. While a lot is in stock, a hold takes the place of its state. */
export const lookOf = (lot: LotRow): StatusLook =>
  lot.hold_ids.length > 0 && lot.remaining_g > 0 ? ON_HOLD : LOT_STATE_LOOKS[lot.state];

export const lotItem = (lot: LotRow): ItemProps => ({
  title: lot.code,
  detail: dotted(sayProducer(lot.producer) ?? lot.commodity, lot.facility),
  trailing: (
    <>
      <Text variant="strong">{sayLotQuantity(lot)}</Text>
      <Badge {...lookOf(lot)} />
    </>
  ),
});

/** The lots that can be worked with at a facility. */
export const selectStock = (db: LocalDb, facilityId: string | null | undefined): LotsQuery =>
  selectLots(db)
    .where('lots.facility_id', '=', facilityId ?? '')
    .where('lots.state', 'in', ['created', 'received'])
    .where(sql`json_array_length(lots.hold_ids)`, '=', 0);
