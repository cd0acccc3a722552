import { z } from 'zod';
import { column, open, optional, withDefault } from '../engine/column.ts';
import type { View } from '../engine/command.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { soldAsSchema } from '../ledger/claimed.ts';
import { msg } from '../values/text.ts';

/** Credits that are alike in all but their age. Volume under two standards is in one pool, and so is sold once. */
const poolSchema = z.object({
  facility_id: z.guid(),
  form: z.object({ id: z.string(), hs_code: z.string().nullable() }),
  families: z.array(z.guid()),
  /** Empty where it is not known. */
  country: z.string(),
  /** As they came in. Those that are used up are dropped. */
  parcels: z.array(z.object({ date: z.iso.date(), grams: z.number() })),
});
export type Pool = z.output<typeof poolSchema>;

/** An organization has one from the day on which it began to keep credit accounts. */
export const creditBooks = defineRecord({
  name: 'credit_books',
  columns: {
    opened_on: open(column.day),
    entry_count: open(withDefault(column.integer, 0)),
    /** What all entries leave. A new entry is booked on these, so that a sale need not read the earlier ones. */
    pools: open(withDefault(column.json(z.array(poolSchema)), [])),
  },
  readers: LOT_ROLES,
  module: 'traceability',
});

/** The credit book of an organization for which `keepsCredits` is true. */
export const bookOf = (view: View): Row<typeof creditBooks> =>
  view.all(creditBooks)[0] as Row<typeof creditBooks>;

export const keepsCredits = (view: View): boolean => view.all(creditBooks).length > 0;

/** `opening` is stock that was there before the accounts were, and `move` is a transfer between two sites. */
export const ENTRY_KINDS = ['opening', 'arrival', 'move', 'loss', 'sale'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

const figures = column.json(z.record(z.string(), z.number()));

/** Grams of the relevant ingredient, by each mass-balance standard's `family_id`. */
export type Amounts = Record<string, number>;

/** A share for each country. That of unknown origin is left out. */
export type Countries = Record<string, number>;

/** Goods that came to a site or left it. `balance` works out from these what each sale gets. */
export const creditEntries = defineRecord({
  name: 'credit_entries',
  columns: {
    kind: open(column.oneOf(ENTRY_KINDS)),
    /** Earlier entries are served first, and none is covered by a later one. */
    position: open(column.integer),
    date: open(column.day, msg('Date')),
    facility_id: open(column.id, msg('Site')),
    to_facility: open(optional(column.id), msg('Destination')),
    lot_id: open(column.id, msg('Lot')),
    lot_code: open(column.text),
    commodity_id: open(column.id, msg('Commodity')),
    /** The lot's event that it books. */
    event_id: open(optional(column.id)),
    /** The goods, as they were booked. Later corrections show in `amounts`. */
    qty_g: open(column.grams('qty'), msg('Quantity')),
    /** What the goods bring or ask for. */
    amounts: open(withDefault(figures, {})),
    sold_as: open(optional(column.json(soldAsSchema)), msg('Sold as')),
    /**
     * What the buyer was told, for a sale that claimed the goods' own share when the account could not wholly
     * cover it.
     */
    stated: open(optional(figures)),
    /** For a sale: the credits that it got. */
    covered: open(withDefault(figures, {})),
    /** For goods that leave: by family, the version whose rules held then. A later version changes no earlier sale. */
    versions: open(withDefault(column.json(z.record(z.string(), z.guid())), {})),
    /**
     * For goods that leave: by each commodity that they were made from, the kilograms of these goods that one
     * kilogram of it gave.
     */
    yields: open(withDefault(figures, {})),
    /** Where the goods were grown, and where their certified part was. Null while no standard matches origins. */
    countries: open(optional(figures)),
    certified_countries: open(optional(figures)),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['lot_id'],
  searchable: ['lot_code'],
  listedBy: 'position',
});
export type CreditEntry = Row<typeof creditEntries>;

export const earns = ({ kind }: Pick<CreditEntry, 'kind'>): boolean =>
  kind === 'opening' || kind === 'arrival';
