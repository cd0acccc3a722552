import { z } from 'zod';
import { column, commercial, confidential, open, optional, withDefault } from '../engine/column.ts';
import { input } from '../engine/input.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { msg } from '../values/text.ts';

const money = { amount: commercial(column.decimal, msg('Amount')), currency: commercial(column.text) };
export const signed = {
  date: open(column.day),
  at: open(column.instant),
  actor_id: open(optional(column.id)),
};

/** Holds from its day until a later one. Without a grade, it holds for every grade that has none of its own. */
export const prices = defineRecord({
  name: 'prices',
  columns: {
    commodity_id: open(column.id, msg('Commodity'), input.id),
    grade: open(optional(column.text), msg('Grade'), input.code.nullish()),
    valid_from: open(column.day, msg('Valid from'), input.day),
    currency: commercial(column.text, msg('Currency'), input.currency),
    price_per_kg: commercial(column.decimal, msg('Price per kg'), input.money),
    floor_per_kg: commercial(optional(column.decimal), msg('Floor price'), input.money.nullish()),
    /** What the income dashboard compares with, such as a living-income price. */
    reference_per_kg: commercial(optional(column.decimal), msg('Reference price'), input.money.nullish()),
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
    producer_id: open(column.id, msg('Producer')),
    kind: open(column.oneOf(PAYMENT_KINDS)),
    ...money,
    method: open(optional(column.oneOf(METHODS))),
    reference: confidential(optional(column.text), msg('Reference')),
    note: confidential(optional(column.text), msg('Note')),
    /** The purchase that it was paid with, on the spot. */
    purchase_id: open(optional(column.id)),
    premium_id: open(optional(column.id)),
    reverses_id: open(optional(column.id)),
    /** A deduction that goes to the producer's loans. */
    repays_loan: open(withDefault(column.boolean, false), msg('It repays a loan')),
    /** The project whose budget it counts against. */
    project_id: open(optional(column.id), msg('Project')),
    /** Whose cash box it came out of. */
    agent_id: open(optional(column.id)),
    ...signed,
  },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['producer_id', 'agent_id', 'premium_id', 'project_id'],
});
export type Payment = Row<typeof payments>;

/** What the organization owes a producer in one currency. It follows from purchases and payments. */
export const accounts = defineRecord({
  name: 'accounts',
  columns: {
    producer_id: open(column.id),
    currency: commercial(column.text),
    owed: commercial(column.decimal),
    /** The part of what the producer owes that came from being paid too much, and not from advances. */
    overpaid: commercial(withDefault(column.decimal, '0')),
    /** What is left of their loans. It stands beside `owed`, and only each repayment comes off that. */
    loan: commercial(withDefault(column.decimal, '0')),
  },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['producer_id'],
});
export type Account = Row<typeof accounts>;

/** The price of inputs that a producer took on credit. */
export const loans = defineRecord({
  name: 'loans',
  columns: {
    producer_id: open(column.id),
    /** The attendance at which they were handed out. */
    handout_id: open(column.id),
    name: open(column.text),
    ...money,
    /** The part of each later delivery's worth that goes to the producer's loans. */
    repay_percent: commercial(column.real),
    date: open(column.day),
  },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['producer_id'],
});
export type Loan = Row<typeof loans>;

/** Amounts handed to a provider to pay. It is open until the provider has reported on each, or they are given up. */
export const paymentRuns = defineRecord({
  name: 'payment_runs',
  columns: {
    state: open(withDefault(column.oneOf(['open', 'closed']), 'open')),
    line_count: open(column.integer),
    open_count: open(column.integer),
    ...signed,
  },
  readers: FIELD_ROLES,
  module: 'payments',
});
export type PaymentRun = Row<typeof paymentRuns>;

export const runLines = defineRecord({
  name: 'payment_run_lines',
  columns: {
    run_id: open(column.id),
    producer_id: open(column.id),
    ...money,
    state: open(withDefault(column.oneOf(['open', 'paid', 'unpaid']), 'open')),
    payment_id: open(optional(column.id)),
  },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['run_id', 'producer_id'],
});
export type RunLine = Row<typeof runLines>;

export const premiums = defineRecord({
  name: 'premiums',
  columns: {
    commodity_id: open(column.id),
    season: open(column.text),
    /** The first version of the standard whose claim counted. Without one, any claim did. */
    standard_id: open(optional(column.id)),
    reversed_on: open(optional(column.day)),
    /** It is a second payment, for which every kilogram counts, with a claim or without. */
    all_deliveries: open(withDefault(column.boolean, false), msg('On all deliveries')),
    /** With these, `amount` is what they came to. A grade that has no rate of its own gets `rate_per_kg`. */
    rate_per_kg: commercial(optional(column.decimal), msg('Rate per kg')),
    grade_rates: commercial(
      withDefault(column.json(z.array(z.object({ grade: z.string(), rate_per_kg: z.string() }))), []),
      msg('Rates by grade'),
    ),
    /** The part of `amount` that funds a project, and so is not shared out. */
    project_id: open(optional(column.id), msg('Project')),
    project_percent: commercial(optional(column.real), msg('Part for the project')),
    project_amount: commercial(withDefault(column.decimal, '0')),
    ...money,
    certified_g: open(column.grams('certified_kg')),
    producer_count: open(column.integer),
    /** Whether consumers read of it, on the pages of goods from its harvest. */
    is_public: open(withDefault(column.boolean, false), msg('Shown to consumers')),
    ...signed,
  },
  readers: FIELD_ROLES,
  partialReaders: { project_manager: ['project_id', 'project_amount', 'currency', 'date', 'reversed_on'] },
  module: 'payments',
});

export type Premium = Row<typeof premiums>;

export const CASH_KINDS = ['top_up', 'hand_back', 'count'] as const;
export type CashKind = (typeof CASH_KINDS)[number];

/** An agent's cash box, besides payouts. `amount` is the change to the book: for a count, the difference found. */
export const cashEntries = defineRecord({
  name: 'cash_entries',
  columns: {
    agent_id: open(column.id),
    kind: open(column.oneOf(CASH_KINDS)),
    ...money,
    counted: commercial(optional(column.decimal)),
    /** The entry that this one puts right. Its `amount` and `counted` are then what is added to that entry's. */
    corrects_id: open(optional(column.id)),
    ...signed,
  },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['agent_id'],
});

export type CashEntry = Row<typeof cashEntries>;

/** What should be in an agent's cash box in one currency. It follows from their entries and payouts. */
export const cashBoxes = defineRecord({
  name: 'cash_boxes',
  columns: {
    agent_id: open(column.id),
    currency: commercial(column.text),
    in_hand: commercial(column.decimal),
  },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['agent_id'],
});
export type CashBox = Row<typeof cashBoxes>;
