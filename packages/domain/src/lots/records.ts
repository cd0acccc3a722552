import { z } from 'zod';
import { claimsSchema } from '../certification/claims.ts';
import { DISCLOSURES } from '../organizations/records.ts';
import { FIELD_ROLES, LOT_ROLES } from '../organizations/roles.ts';
import { UNITS } from '../quantity.ts';
import { column, optional, withDefault } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';

export const LOT_STATES = ['created', 'in_transit', 'received', 'consumed', 'dispatched'] as const;
export type LotState = (typeof LOT_STATES)[number];

export const LOT_MAKERS = ['purchase', 'intake', 'transform', 'split', 'receipt'] as const;
export type LotMaker = (typeof LOT_MAKERS)[number];

export const LOT_EVENT_KINDS = [
  'transfer',
  'receive',
  'transform_in',
  'transform_out',
  'dispatch',
  'split',
  'write_off',
] as const;
export type LotEventKind = (typeof LOT_EVENT_KINDS)[number];

/** A lot that went into another. Only the proportions of `mass_g` matter. `disclose` marks a partner's lot. */
const sourceSchema = z.object({
  lot_id: z.guid(),
  mass_g: z.number(),
  disclose: z.enum(DISCLOSURES).optional(),
});
export type Source = z.output<typeof sourceSchema>;

const claimed = { certified_share: column.real, claims: column.json(claimsSchema) };

/** For a commodity in litres, the `_g` columns of lots, events and shipments hold millilitres. */
export const lots = defineRecord({
  name: 'lots',
  columns: {
    code: column.text,
    commodity_id: column.id,
    /** What the lot started with. It never changes. */
    qty_g: column.grams('qty'),
    /** `qty_g` less what its events have drawn. */
    remaining_g: column.grams('remaining'),
    unit: column.oneOf(UNITS),
    /** Where it is, or last was. */
    facility_id: column.id,
    /** Where it is going, while in transit. */
    to_facility: optional(column.id),
    state: column.oneOf(LOT_STATES),
    ...claimed,
    grade: optional(column.text),
    made_by: column.oneOf(LOT_MAKERS),
    made_at: column.instant,
    /** Set on the lot of a purchase. */
    producer_id: optional(column.id),
    /** Who it came from, when that is another business. */
    supplier: optional(column.text),
    sources: withDefault(column.json(z.array(sourceSchema)), []),
  },
  readers: LOT_ROLES,
  indexes: ['code', 'producer_id', 'facility_id', 'to_facility', 'commodity_id'],
  searchable: ['code'],
  listedBy: 'made_at',
});
export type Lot = Row<typeof lots>;

export const purchases = defineRecord({
  name: 'purchases',
  columns: {
    lot_id: column.id,
    facility_id: column.id,
    producer_id: column.id,
    plot_id: optional(column.id),
    commodity_id: column.id,
    gross_g: column.grams('gross_kg'),
    net_g: column.grams('net_kg'),
    price_per_kg: column.decimal,
    currency: column.text,
    grade: optional(column.text),
    paid: withDefault(column.boolean, false),
    ...claimed,
    at: column.instant,
    /** The day of `at` in the organization's time zone. */
    date: column.day,
    actor_id: optional(column.id),
  },
  readers: FIELD_ROLES,
  glimpses: {
    facility_operator: [
      'lot_id',
      'facility_id',
      'producer_id',
      'commodity_id',
      'net_g',
      'grade',
      'at',
      'date',
    ],
  },
  indexes: ['producer_id', 'lot_id'],
  listedBy: 'at',
});
export type Purchase = Row<typeof purchases>;

/** The append-only ledger. */
export const lotEvents = defineRecord({
  name: 'lot_events',
  columns: {
    lot_id: column.id,
    /** Rises with each of the lot's events, since clocks order nothing. */
    position: column.integer,
    kind: column.oneOf(LOT_EVENT_KINDS),
    from_facility: optional(column.id),
    to_facility: optional(column.id),
    to_org_id: optional(column.id),
    /** The quantity moved, used or weighed. */
    qty_g: column.grams('qty'),
    /** What the event took out of the lot's stock. */
    drawn_g: withDefault(column.grams('drawn'), 0),
    linked_lot_ids: withDefault(column.json(z.array(z.guid())), []),
    note: optional(column.text),
    at: column.instant,
    actor_id: optional(column.id),
  },
  readers: LOT_ROLES,
  indexes: ['lot_id'],
});
export type LotEvent = Row<typeof lotEvents>;

/** A dispatch to a partner. Seller and buyer each hold a row, under the same id. */
export const shipments = defineRecord({
  name: 'shipments',
  columns: {
    direction: column.oneOf(['out', 'in']),
    partner_org_id: column.id,
    state: withDefault(column.oneOf(['sent', 'received']), 'sent'),
    /** The seller's lot. */
    lot_id: column.id,
    lot_code: column.text,
    /** One of the buyer's facilities, if the seller named one. */
    to_facility: optional(column.id),
    commodity_name: column.text,
    unit: column.oneOf(UNITS),
    density: optional(column.real),
    qty_g: column.grams('qty'),
    grade: optional(column.text),
    ...claimed,
    disclose: column.oneOf(DISCLOSURES),
    at: column.instant,
    /** The weight on the buyer's scale. */
    received_g: optional(column.grams('received')),
    /** The buyer's own lot. Only the buyer's row has it. */
    received_lot_id: optional(column.id),
  },
  readers: LOT_ROLES,
  indexes: ['lot_id', 'lot_code'],
});
export type Shipment = Row<typeof shipments>;

export const LOT_RECORDS = [lots, purchases, lotEvents, shipments] as const;
