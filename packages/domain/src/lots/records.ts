import { z } from 'zod';
import { claimsSchema } from '../certification/claims.ts';
import { customColumn } from '../custom-fields/records.ts';
import { DISCLOSURES } from '../organizations/records.ts';
import { FIELD_ROLES, LOT_ROLES } from '../organizations/roles.ts';
import { UNITS } from '../quantity.ts';
import { column, optional, withDefault } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';

const LOT_STATES = ['created', 'in_transit', 'received', 'consumed', 'dispatched', 'reversed'] as const;
export type LotState = (typeof LOT_STATES)[number];

const LOT_MAKERS = ['purchase', 'intake', 'transform', 'split', 'receipt'] as const;
export type LotMaker = (typeof LOT_MAKERS)[number];

const LOT_EVENT_KINDS = [
  'transfer',
  'receive',
  'transform_in',
  'transform_out',
  'dispatch',
  'split',
  'write_off',
  'process_in',
  'cancel',
  'reverse',
  'measure',
  'release',
  'correction',
] as const;
export type LotEventKind = (typeof LOT_EVENT_KINDS)[number];

/** A lot that went into another. Only the proportions of `mass_g` matter. `disclose` marks a partner's lot. */
const sourceSchema = z.object({
  lot_id: z.guid(),
  mass_g: z.number(),
  /** What was drawn at the time, where a corrected purchase weight has since changed `mass_g`. */
  booked_g: z.number().optional(),
  disclose: z.enum(DISCLOSURES).optional(),
});

const claimed = { certified_share: column.real, claims: column.json(claimsSchema) };
const ids = withDefault(column.json(z.array(z.guid())), []);
/** As last counted and measured. Moisture is in percent. */
const measured = { bags: optional(column.integer), moisture: optional(column.real) };
/** The lots that left on one delivery note share its id, and the waybill or vehicle that it names. */
const delivered = { delivery_id: optional(column.id), reference: optional(column.text) };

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
    ...measured,
    by_product: withDefault(column.boolean, false),
    /** Every recall that has reached it, and those from which it has not been released. */
    recall_ids: ids,
    hold_ids: ids,
    custom: customColumn,
  },
  readers: LOT_ROLES,
  module: 'traceability',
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
    /** Follows from the producer's account. */
    paid: withDefault(column.boolean, false),
    paid_on: optional(column.day),
    /** What is beyond the harvest estimate, and the claims that the purchase would have had without that. */
    over_g: withDefault(column.grams('over_kg'), 0),
    full_claim: optional(column.json(z.object({ certified_share: z.number(), claims: claimsSchema }))),
    excess_accepted: withDefault(column.boolean, false),
    /** The number on the paper receipt, in capitals. */
    receipt_no: optional(column.text),
    ...claimed,
    at: column.instant,
    /** The day of `at` in the organization's time zone. */
    date: column.day,
    custom: customColumn,
    actor_id: optional(column.id),
  },
  readers: FIELD_ROLES,
  module: 'traceability',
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
  indexes: ['producer_id', 'lot_id', 'plot_id', 'receipt_no', 'commodity_id'],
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
    /** What the event took out of the lot's stock. Below 0 when it put a mistake right. */
    drawn_g: withDefault(column.grams('drawn'), 0),
    linked_lot_ids: ids,
    ...measured,
    ...delivered,
    note: optional(column.text),
    at: column.instant,
    actor_id: optional(column.id),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['lot_id'],
});
export type LotEvent = Row<typeof lotEvents>;

const SHIPMENT_STATES = ['sent', 'received', 'refused', 'cancelled'] as const;
export type ShipmentState = (typeof SHIPMENT_STATES)[number];

/** A dispatch to a partner. Seller and buyer each hold a row, under the same id. */
export const shipments = defineRecord({
  name: 'shipments',
  columns: {
    direction: column.oneOf(['out', 'in']),
    partner_org_id: column.id,
    state: withDefault(column.oneOf(SHIPMENT_STATES), 'sent'),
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
    ...measured,
    ...delivered,
    /** Why it was refused or cancelled. */
    reason: optional(column.text),
    /** When the seller had a refused shipment in stock again. */
    taken_back_at: optional(column.instant),
    /** Recalls that reached it on the way. The buyer's lot starts on hold under them. */
    hold_ids: ids,
  },
  searchable: ['lot_code'],
  listedBy: 'at',
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['lot_id', 'lot_code'],
});
export type Shipment = Row<typeof shipments>;

/** A named kind of work, such as drying, and the main output that it should give, in percent of its input. */
export const processTypes = defineRecord({
  name: 'process_types',
  columns: { name: column.text, min_yield: column.real, max_yield: column.real },
  readers: LOT_ROLES,
  module: 'traceability',
  searchable: ['name'],
});
export type ProcessType = Row<typeof processTypes>;

const drawSchema = z.object({ lot_id: z.guid(), qty_g: z.number() });
export type Draw = z.output<typeof drawSchema>;

/** A transform that takes days. What it has drawn is in no lot's stock until it closes. */
export const processes = defineRecord({
  name: 'processes',
  columns: {
    process_type_id: column.id,
    facility_id: column.id,
    state: withDefault(column.oneOf(['open', 'closed', 'cancelled']), 'open'),
    draws: withDefault(column.json(z.array(drawSchema)), []),
    input_g: withDefault(column.grams('input_kg'), 0),
    /** Without by-products. */
    output_g: optional(column.grams('output_kg')),
    output_lot_ids: ids,
    opened_at: column.instant,
    closed_at: optional(column.instant),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  listedBy: 'opened_at',
});
export type Process = Row<typeof processes>;

/** Each organization that a recall reaches has a row under its id. Only the issuer's says where it began, and why. */
export const recalls = defineRecord({
  name: 'recalls',
  columns: {
    direction: column.oneOf(['out', 'in']),
    notice: column.text,
    at: column.instant,
    reason: optional(column.text),
    lot_id: optional(column.id),
    producer_id: optional(column.id),
    plot_id: optional(column.id),
    /** How many other organizations were told when it was issued. */
    reached: optional(column.integer),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  listedBy: 'at',
});
export type Recall = Row<typeof recalls>;

/** How a brand presents the lots of one of its commodities on their public pages. */
export const products = defineRecord({
  name: 'products',
  columns: {
    commodity_id: column.id,
    name: column.text,
    gtin: optional(column.text),
    photo_key: optional(column.text),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['commodity_id'],
  searchable: ['name'],
});
export type Product = Row<typeof products>;

export const LOT_RECORDS = [
  processTypes,
  products,
  recalls,
  lots,
  purchases,
  lotEvents,
  shipments,
  processes,
] as const;
