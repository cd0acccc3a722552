import { z } from 'zod';
import { FIELD_ROLES } from '../organizations/roles.ts';
import { column, optional, withDefault } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';

const money = { amount: column.decimal, currency: column.text };
const signed = { date: column.day, at: column.instant, actor_id: optional(column.id) };

/** What a producer may deliver with a claim. `season` is a season's id, or a calendar year. */
export const estimates = defineRecord({
  name: 'estimates',
  columns: {
    producer_id: column.id,
    commodity_id: column.id,
    season: column.text,
    harvest_g: column.grams('kg'),
  },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['producer_id'],
});

/** A commodity's yield, which gives an estimate to producers who have plots but none entered, and its tolerance. */
export const harvestRules = defineRecord({
  name: 'harvest_rules',
  columns: {
    commodity_id: column.id,
    yield_kg_per_ha: optional(column.real),
    tolerance_percent: withDefault(column.real, 0),
  },
  readers: FIELD_ROLES,
  module: 'payments',
});

/** Holds from its day until a later one. Without a grade, it holds for every grade that has none of its own. */
export const prices = defineRecord({
  name: 'prices',
  columns: {
    commodity_id: column.id,
    grade: optional(column.text),
    valid_from: column.day,
    currency: column.text,
    price_per_kg: column.decimal,
    floor_per_kg: optional(column.decimal),
    /** What the income dashboard compares with, such as a living-income price. */
    reference_per_kg: optional(column.decimal),
  },
  readers: FIELD_ROLES,
  module: 'payments',
});
export type Price = Row<typeof prices>;

const PAYMENT_KINDS = ['payment', 'advance', 'deduction', 'premium'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];
export const METHODS = ['cash', 'mobile_money', 'bank', 'in_kind'] as const;
export type Method = (typeof METHODS)[number];

/** Append-only. A premium adds to what is owed, and the other kinds settle it. A reversal has a negative amount. */
export const payments = defineRecord({
  name: 'payments',
  columns: {
    producer_id: column.id,
    kind: column.oneOf(PAYMENT_KINDS),
    ...money,
    method: optional(column.oneOf(METHODS)),
    reference: optional(column.text),
    note: optional(column.text),
    /** The purchase that it was paid with, on the spot. */
    purchase_id: optional(column.id),
    premium_id: optional(column.id),
    reverses_id: optional(column.id),
    /** Whose cash box it came out of. */
    agent_id: optional(column.id),
    ...signed,
  },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['producer_id', 'agent_id'],
});
export type Payment = Row<typeof payments>;

/** What the organization owes a producer in one currency. It follows from purchases and payments. */
export const accounts = defineRecord({
  name: 'accounts',
  columns: { producer_id: column.id, currency: column.text, owed: column.decimal },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['producer_id'],
});

export const premiums = defineRecord({
  name: 'premiums',
  columns: {
    commodity_id: column.id,
    season: column.text,
    ...money,
    certified_g: column.grams('certified_kg'),
    producer_count: column.integer,
    ...signed,
  },
  readers: FIELD_ROLES,
  module: 'payments',
});

export const CASH_KINDS = ['top_up', 'hand_back', 'count'] as const;
export type CashKind = (typeof CASH_KINDS)[number];

/** An agent's cash box, besides payouts. `amount` is the change to the book: for a count, the difference found. */
export const cashEntries = defineRecord({
  name: 'cash_entries',
  columns: {
    agent_id: column.id,
    kind: column.oneOf(CASH_KINDS),
    ...money,
    counted: optional(column.decimal),
    ...signed,
  },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['agent_id'],
});

const changed = column.json(z.record(z.string(), z.union([z.string(), z.number(), z.null()])));

/** Append-only: what a purchase said, what it says now, and why. */
export const purchaseCorrections = defineRecord({
  name: 'purchase_corrections',
  columns: {
    purchase_id: column.id,
    producer_id: column.id,
    was: changed,
    became: changed,
    reason: optional(column.text),
    ...signed,
  },
  readers: FIELD_ROLES,
  indexes: ['purchase_id', 'producer_id'],
});

export const PAYMENT_RECORDS = [
  estimates,
  harvestRules,
  prices,
  accounts,
  payments,
  premiums,
  cashEntries,
  purchaseCorrections,
] as const;
