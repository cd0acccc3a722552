import { z } from 'zod';
import { customColumn } from '../base/custom-fields/records.ts';
import { DISCLOSURES } from '../base/organizations/records.ts';
import { column, commercial, open, optional, personal, withDefault } from '../engine/column.ts';
import { input } from '../engine/input.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES, LOT_ROLES } from '../engine/roles.ts';
import { UNITS } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { claimedSchema, claimsSchema, soldAsSchema } from './claimed.ts';
import { INGREDIENTS } from './ingredient.ts';
import { packedColumns } from './pieces.ts';
import { sealCheckColumns, shippingColumns } from './shipping.ts';
import { weighingSchema } from './weighing.ts';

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

const claimed = { certified_share: open(column.real), claims: open(column.json(claimsSchema)) };
/** What is really in goods that were bought on mass-balance credits, or made from such. The EUDR goes by this. */
const physical_claim = open(optional(column.json(claimedSchema)));
/** What the claims are shares of. `relevantIn` reads it, since a purchase or an intake stores none. */
const relevant = {
  ingredient: open(optional(column.oneOf(INGREDIENTS))),
  ingredient_share: open(withDefault(column.real, 1)),
};
const ids = withDefault(column.json(z.array(z.guid())), []);
/** As last counted and measured. Moisture is in percent. */
const measured = {
  bags: open(optional(column.integer), msg('Bags')),
  moisture: open(optional(column.real), msg('Moisture')),
};
/** The lots that left on one delivery note share its id, and the waybill or vehicle that it names. */
const delivered = { delivery_id: open(optional(column.id)), reference: open(optional(column.text)) };

/** For a commodity in litres, the `_g` columns of lots, events and shipments hold millilitres. */
export const lots = defineRecord({
  name: 'lots',
  columns: {
    code: open(column.text, msg('Code')),
    commodity_id: open(column.id, msg('Commodity')),
    /** What the lot started with. It never changes. */
    qty_g: open(column.grams('qty'), msg('Quantity')),
    /** `qty_g` less what its events have drawn. */
    remaining_g: open(column.grams('remaining')),
    /** Once nothing is left: what was dispatched or, for goods that were used up, last weighed. Null where that is `qty_g`. */
    last_g: open(optional(column.grams('last_qty'))),
    unit: open(column.oneOf(UNITS)),
    /** Where it is, or last was. */
    facility_id: open(column.id, msg('Facility')),
    /** Where it is going, while in transit. */
    to_facility: open(optional(column.id), msg('Destination')),
    state: open(column.oneOf(LOT_STATES)),
    ...claimed,
    /** The lot's own claim, if it was sold with another. Its `claims` are then what its credits cover. */
    held_claim: open(optional(column.json(claimedSchema))),
    physical_claim,
    grade: open(optional(column.text), msg('Grade')),
    made_by: open(column.oneOf(LOT_MAKERS)),
    made_at: open(column.instant),
    /** Set on the lot of a purchase. */
    producer_id: open(optional(column.id)),
    /** Who it came from, when that is another business. */
    supplier: open(optional(column.text), msg('Supplier')),
    supplier_id: open(optional(column.id), msg('Supplier')),
    sources: open(withDefault(column.json(z.array(sourceSchema)), [])),
    ...relevant,
    /** How much counts of each source that does not count whole: none of the sugar in chocolate. */
    counted_shares: open(withDefault(column.json(z.record(z.string(), z.number())), {})),
    ...measured,
    by_product: open(withDefault(column.boolean, false)),
    ...packedColumns,
    /** For an intake from an EPCIS document: the handover, and what the supplier calls the goods and says of their origin. */
    handover_id: open(optional(column.id)),
    epc: open(optional(column.text)),
    declared_country: open(optional(column.text)),
    /** Every recall that has reached it, and those from which it has not been released. */
    recall_ids: open(ids),
    hold_ids: open(ids),
    /** The sections that have handled it, beside its producer's own. */
    section_ids: open(ids),
    custom: customColumn,
  },
  isEvidence: true,
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: [
    'code',
    'supplier_id',
    'producer_id',
    'facility_id',
    'to_facility',
    'commodity_id',
    'batch',
    'handover_id',
  ],
  searchable: ['code'],
  listedBy: 'made_at',
});
export type Lot = Row<typeof lots>;

const DENIALS = [
  'no_standing',
  'not_compliant',
  'suspended',
  'claim_suspended',
  'lapsed',
  'major_finding',
  'no_certificate',
  'withdrawn',
] as const;
export type Denial = (typeof DENIALS)[number];

/** One that is archived was voided, and counts for nothing. */
export const purchases = defineRecord({
  name: 'purchases',
  columns: {
    lot_id: open(column.id),
    facility_id: open(column.id, msg('Facility')),
    producer_id: open(column.id, msg('Producer')),
    /** The name that a member of another section gave, for the receipts of a device that does not hold them. */
    seller_name: personal(optional(column.text), msg('Name')),
    plot_id: open(optional(column.id), msg('Plot')),
    commodity_id: open(column.id, msg('Commodity')),
    gross_g: open(column.grams('gross_kg'), msg('Gross weight')),
    net_g: open(column.grams('net_kg'), msg('Net weight')),
    price_per_kg: commercial(column.decimal, msg('Price per kg')),
    currency: commercial(column.text),
    /** The local unit that it was weighed and priced in, at the size that this had then. */
    unit_symbol: open(optional(column.text), msg('Unit')),
    unit_kg: open(optional(column.real), msg('Size of the unit')),
    /**
     * What the purchase is worth by its weight and price in the local unit. The figures in kilograms are
     * rounded, and may give a cent more or less.
     */
    local_amount: commercial(optional(column.decimal)),
    weighing: open(optional(column.json(weighingSchema)), msg('Bag by bag')),
    /** From the price list of its day, for the income dashboard. */
    reference_per_kg: commercial(optional(column.decimal)),
    grade: open(optional(column.text), msg('Grade')),
    /** Follows from the producer's account. */
    paid: open(withDefault(column.boolean, false), msg('Paid')),
    paid_on: open(optional(column.day)),
    /** What is beyond the harvest estimate, and the claims that the purchase would have had without that. */
    over_g: open(withDefault(column.grams('over_kg'), 0)),
    full_claim: open(optional(column.json(claimedSchema))),
    /** Why it lacks a claim: by standard and, when it has none at all, under `any`. */
    denials: open(withDefault(column.json(z.record(z.string(), z.enum(DENIALS))), {})),
    /** How much beyond the estimate a manager has accepted. */
    accepted_g: open(withDefault(column.grams('accepted_kg'), 0)),
    excess_accepted: open(withDefault(column.boolean, false)),
    /**
     * The mapped area that counted, while the purchase is over an estimate that follows from plots. Only a
     * manager's mapping enlarges it.
     */
    counted_ha: open(optional(column.real)),
    /** Made at the scale, or entered later from paper: by an officer, or by a manager in the office. */
    entry: open(withDefault(column.oneOf(['live', 'paper', 'office']), 'live')),
    /** How many entries of the producer's status history its device had heard of, and how many there were when it arrived. */
    standings_seen: open(withDefault(column.integer, 0)),
    standings_arrived: open(withDefault(column.integer, 0)),
    /** The day on which it reached the server, where that is after its own. */
    arrived_on: open(optional(column.day)),
    /** Orders the purchases that arrived together. */
    turn: open(withDefault(column.integer, 0)),
    /** The recalls of its producer that were known when it was bought. They were of earlier harvests, and do not hold it. */
    after_recall_ids: open(ids),
    /** A manager's word on its claim: to judge it by its own moment alone, or to give it none. */
    ruling: open(optional(column.oneOf(['restore', 'withdraw']))),
    /** The number on the paper receipt, in capitals. */
    receipt_no: open(optional(column.text), msg('Receipt number')),
    ...claimed,
    at: open(column.instant),
    /** The day of `at` in the organization's time zone. */
    date: open(column.day, msg('Date')),
    custom: customColumn,
    actor_id: open(optional(column.id)),
  },
  isEvidence: true,
  readers: FIELD_ROLES,
  module: 'traceability',
  partialReaders: {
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
    lot_id: open(column.id),
    /** Rises with each of the lot's events, since clocks order nothing. */
    position: open(column.integer),
    kind: open(column.oneOf(LOT_EVENT_KINDS)),
    from_facility: open(optional(column.id)),
    to_facility: open(optional(column.id), msg('Destination')),
    to_org_id: open(optional(column.id)),
    /** The quantity moved, used or weighed. */
    qty_g: open(column.grams('qty'), msg('Quantity')),
    /** What the event took out of the lot's stock. Below 0 when it put a mistake right. */
    drawn_g: open(withDefault(column.grams('drawn'), 0)),
    linked_lot_ids: open(ids),
    /** The write-off that it undoes, or the receipt whose weight it corrects. */
    corrects_id: open(optional(column.id)),
    ...measured,
    ...delivered,
    /** What a dispatch asked for. The credit accounts say what it got. */
    sold_as: open(optional(column.json(soldAsSchema))),
    note: open(optional(column.text)),
    at: open(column.instant),
    actor_id: open(optional(column.id)),
  },
  isEvidence: true,
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['lot_id'],
});
export type LotEvent = Row<typeof lotEvents>;

/** The id and code under which a device worked with a lot that it had scanned before the sender synced. */
export const lotAliases = defineRecord({
  name: 'lot_aliases',
  columns: { lot_id: open(column.id), code: open(optional(column.text)) },
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['lot_id'],
});

/**
 * A note that a user was given other facilities or sections. It holds those in which they had worked until
 * then.
 */
export const reassignments = defineRecord({
  name: 'reassignments',
  columns: { user_id: open(column.id), facility_ids: open(ids), section_ids: open(ids) },
  readers: [],
  indexes: ['user_id'],
});

const SHIPMENT_STATES = ['sent', 'received', 'refused', 'cancelled'] as const;
export type ShipmentState = (typeof SHIPMENT_STATES)[number];

/** A dispatch to a partner. Seller and buyer each hold a row, under the same id. */
export const shipments = defineRecord({
  name: 'shipments',
  columns: {
    direction: open(column.oneOf(['out', 'in'])),
    partner_org_id: open(column.id),
    state: open(withDefault(column.oneOf(SHIPMENT_STATES), 'sent')),
    /** The seller's lot. */
    lot_id: open(column.id),
    lot_code: open(column.text),
    /** One of the buyer's facilities, if the seller named one. */
    to_facility: open(optional(column.id)),
    commodity_name: open(column.text),
    hs_code: open(optional(column.text)),
    ...relevant,
    unit: open(column.oneOf(UNITS)),
    density: open(optional(column.real)),
    qty_g: open(column.grams('qty')),
    grade: open(optional(column.text)),
    ...claimed,
    physical_claim,
    disclose: open(column.oneOf(DISCLOSURES)),
    at: open(column.instant),
    /** The weight on the buyer's scale. */
    received_g: open(optional(column.grams('received'))),
    /** The buyer's own lot. Only the buyer's row has it. */
    received_lot_id: open(optional(column.id)),
    ...measured,
    ...delivered,
    ...packedColumns,
    ...shippingColumns,
    ...sealCheckColumns,
    /** Why it was refused or cancelled. */
    reason: open(optional(column.text)),
    /** When the seller had a refused shipment in stock again. */
    taken_back_at: open(optional(column.instant)),
    /** Recalls that reached it on the way. The buyer's lot starts on hold under them. */
    hold_ids: open(ids),
  },
  searchable: ['lot_code'],
  listedBy: 'at',
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['lot_id', 'lot_code', 'delivery_id', 'contract_id'],
});
export type Shipment = Row<typeof shipments>;

const percent = z.number().min(0).max(100);

/** A named kind of work, such as drying, and the main output that it should give, in percent of its input. */
export const processTypes = defineRecord({
  name: 'process_types',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    min_yield: open(column.real, msg('Lowest yield'), percent),
    max_yield: open(column.real, msg('Highest yield'), percent),
  },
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
    process_type_id: open(column.id),
    facility_id: open(column.id),
    state: open(withDefault(column.oneOf(['open', 'closed', 'cancelled', 'reversed']), 'open')),
    draws: open(withDefault(column.json(z.array(drawSchema)), [])),
    input_g: open(withDefault(column.grams('input_kg'), 0)),
    /** Without by-products. */
    output_g: open(optional(column.grams('output_kg'))),
    output_lot_ids: open(ids),
    /** While it is open: the recalls that hold any of what is in it. */
    hold_ids: open(ids),
    section_ids: open(ids),
    opened_at: open(column.instant),
    closed_at: open(optional(column.instant)),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['state'],
  listedBy: 'opened_at',
});
export type Process = Row<typeof processes>;

/** Each organization that a recall reaches has a row under its id. Only the issuer's says where it began, and why. */
export const recalls = defineRecord({
  name: 'recalls',
  columns: {
    direction: open(column.oneOf(['out', 'in'])),
    notice: open(column.text),
    at: open(column.instant),
    reason: personal(optional(column.text), msg('Reason')),
    lot_id: open(optional(column.id)),
    producer_id: open(optional(column.id)),
    plot_id: open(optional(column.id)),
    /** Whose the recalled plot was, and its crop. Their purchases of that crop that name no plot may have come from it. */
    plot_producer_id: open(optional(column.id)),
    plot_commodity_id: open(optional(column.id)),
    /** A recalled batch, and the finished good that it is of. */
    batch: open(optional(column.text), msg('Batch')),
    commodity_id: open(optional(column.id), msg('Commodity')),
    /** When the holder had told its buyers outside the platform, whom no notice reaches. */
    buyers_told_at: open(optional(column.instant)),
    /** How many other organizations were told when it was issued. */
    reached: open(optional(column.integer)),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  listedBy: 'at',
});
export type Recall = Row<typeof recalls>;

/** A note to whoever holds a lot that its claim has changed. It has the same id as the lot. */
export const claimChanges = defineRecord({
  name: 'claim_changes',
  columns: {
    was: open(column.json(claimedSchema)),
    at: open(column.instant),
    /** Done once someone has seen to the labels, or when the claim is back at what it was. */
    state: open(withDefault(column.oneOf(['open', 'done']), 'open')),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['state'],
});

export type ClaimChange = Row<typeof claimChanges>;

const REWORK_CAUSES = [
  'certificate',
  'estimate',
  'standings',
  'price',
  'upgrade',
  'supplier',
  'scope',
  // The last two follow goods downstream: `blend` to judge the lots that contain them, and `origin` to tell
  // their buyers.
  'blend',
  'origin',
] as const;

/**
 * Verdicts that are too many to work out again within the change that outdated them. The server goes through
 * them in steps. Each organization downstream has a row under the same id, with the cause `supplier`.
 */
export const reworks = defineRecord({
  name: 'reworks',
  columns: {
    cause: open(column.oneOf(REWORK_CAUSES)),
    state: open(withDefault(column.oneOf(['open', 'done']), 'open')),
    /**
     * Where these are set, the rework covers only the purchases of this commodity that arrived from this day
     * on.
     */
    commodity_id: open(optional(column.id)),
    from_day: open(optional(column.day)),
    /** How far it has got: the table that it is going through by id, and the last row done. */
    stage: open(withDefault(column.oneOf(['producers', 'lots']), 'producers')),
    last_id: open(optional(column.id)),
    /** For one that follows goods downstream, the lots that it has got to. */
    lot_ids: open(ids),
  },
  readers: LOT_ROLES,
  indexes: ['state'],
});

export type Rework = Row<typeof reworks>;
