import assert from 'node:assert/strict';
import type { SentChange } from '../network.ts';
import { grams } from './lots.ts';

const PER_UNIT: Record<string, bigint> = { XOF: 1n, EUR: 100n };
const MILLION = 1_000_000n;

const millionths = (decimal: string) => BigInt(Math.round(Number(decimal) * 1000)) * 1000n;
export const minorUnits = (amount: string, currency: string) =>
  (millionths(amount) * PER_UNIT[currency]) / MILLION;

/** Half a minor unit rounds up. */
const costOf = ({ net_kg, price_per_kg, currency }: any) =>
  (BigInt(grams(net_kg)) * millionths(price_per_kg) * PER_UNIT[currency] + 500n * MILLION) /
  (1000n * MILLION);

interface Entry {
  producer_id: string;
  currency: string;
  /** What it takes off the amount owed. */
  amount: bigint;
  /** Whose cash box it came from. */
  agent_id?: string;
}

/** What each producer is owed and each agent holds. `rows` tell what an id refers to, and how a premium was split. */
export function modelOfMoney(applied: SentChange[], stored: any[]) {
  // What a loan's rule withholds depends on what the server had by then. `checkBooks` holds it against the loans.
  const [repayments, rows] = [
    stored.filter((row) => row.repays_loan),
    stored.filter((row) => !row.repays_loan),
  ];
  const purchases = new Map<string, any>();
  /** By their own id or, for cash paid at the scale, by the purchase's. */
  const entries = new Map<string, Entry>();
  const floats: [key: string, amount: bigint][] = [];
  /** What each entry of a cash book says was handed over or counted. */
  const stated = new Map<string, bigint>();
  const rowOf = (id: string) => rows.find((row) => row.id === id);

  const cash = (): typeof floats => [
    ...floats,
    ...[...entries.values()].flatMap(({ agent_id, currency, amount }): typeof floats =>
      agent_id ? [[`${agent_id} ${currency}`, -amount]] : [],
    ),
  ];

  const isCountedSince = ({ agent_id, currency, at }: any) =>
    [...stated.keys()]
      .map(rowOf)
      .some(
        (other) =>
          other.kind === 'count' &&
          other.agent_id === agent_id &&
          other.currency === currency &&
          new Date(other.at) > new Date(at),
      );

  /** What a count has found since stays in the book. */
  function takeBack(key: string, row: any) {
    const entry = entries.get(key);
    if (entry?.agent_id && isCountedSince(row))
      floats.push([`${entry.agent_id} ${entry.currency}`, -entry.amount]);
    return entries.delete(key);
  }

  const RULES: Record<string, (data: any, userId: string) => unknown> = {
    'purchase.record'(data, agent_id) {
      purchases.set(data.id, data);
      const withheld = minorUnits(data.repayment ?? '0', data.currency);
      if (data.paid) entries.set(data.id, { ...data, amount: costOf(data) - withheld, agent_id });
    },
    'purchase.set_paid'({ id, purchase_id }) {
      if (entries.get(purchase_id)?.agent_id) return;
      const [{ producer_id, currency }, payment] = [purchases.get(purchase_id), rowOf(id)];
      entries.delete(purchase_id);
      if (payment)
        entries.set(purchase_id, { producer_id, currency, amount: minorUnits(payment.amount, currency) });
    },
    'purchase.correct'({ purchase_id, ...corrected }) {
      const now = { ...purchases.get(purchase_id), ...corrected };
      purchases.set(purchase_id, now);
      const paid = entries.get(purchase_id);
      if (!paid) return;
      paid.producer_id = now.producer_id;
      if (paid.currency !== now.currency)
        Object.assign(paid, { currency: now.currency, amount: costOf(now) });
    },
    'purchase.void'({ purchase_id }) {
      assert(purchases.delete(purchase_id), `Purchase ${purchase_id} was voided twice`);
      const [last] = rows
        .filter((row) => row.purchase_id === purchase_id && !row.reverses_id)
        .toSorted(
          (a, b) =>
            Number(new Date(b.created_at)) - Number(new Date(a.created_at)) ||
            Number(new Date(b.at)) - Number(new Date(a.at)),
        );
      takeBack(purchase_id, last);
    },
    'producer.merge'({ from_id, into_id }) {
      for (const held of [...purchases.values(), ...entries.values()])
        if (held.producer_id === from_id) held.producer_id = into_id;
    },
    'payment.record'(data, userId) {
      const agent_id = data.method === 'cash' && data.kind !== 'deduction' ? userId : undefined;
      entries.set(data.id, { ...data, amount: minorUnits(data.amount, data.currency), agent_id });
    },
    'payment.reverse'({ payment_id }) {
      if (!rowOf(payment_id)) return;
      const key = rowOf(payment_id).purchase_id ?? payment_id;
      assert(takeBack(key, rowOf(payment_id)), `Payment ${payment_id} was taken back twice`);
    },
    'premium.distribute'({ id, amount, currency, project_percent = 0 }) {
      const whole = minorUnits(amount ?? rowOf(id).amount, currency);
      let left = whole - (whole * BigInt(project_percent)) / 100n;
      for (const share of rows.filter(({ premium_id, reverses_id }) => premium_id === id && !reverses_id)) {
        entries.set(share.id, {
          producer_id: share.producer_id,
          currency,
          amount: -minorUnits(share.amount, currency),
        });
        left -= minorUnits(share.amount, currency);
      }
      assert.equal(left, 0n, `The shares of premium ${id} do not add up`);
    },
    'premium.reverse'({ premium_id }) {
      for (const share of rows) if (share.premium_id === premium_id) entries.delete(share.id);
    },
    'payment_run.pay'({ id, line_id }) {
      const { producer_id, amount, currency } = rowOf(line_id);
      entries.set(id, { producer_id, currency, amount: minorUnits(amount, currency) });
    },
    'cash.correct'({ entry_id, amount }) {
      const { agent_id, kind, currency, at } = rowOf(entry_id);
      const more = minorUnits(amount, currency) - stated.get(entry_id)!;
      stated.set(entry_id, minorUnits(amount, currency));
      if (!isCountedSince({ agent_id, currency, at }))
        floats.push([`${agent_id} ${currency}`, kind === 'hand_back' ? -more : more]);
    },
    'cash.record'({ id, agent_id, kind, amount, currency }) {
      stated.set(id, minorUnits(amount, currency));
      const [key, given] = [`${agent_id} ${currency}`, minorUnits(amount, currency)];
      const expected = cash().reduce((total, [box, part]) => (box === key ? total + part : total), 0n);
      floats.push([key, { top_up: given, hand_back: -given, count: given - expected }[kind as 'count']]);
    },
  };
  for (const { type, data, user_id } of applied) RULES[type]?.(data, user_id);

  const account = ({ producer_id, currency }: any, amount: bigint): [string, bigint] => [
    `${producer_id} ${currency}`,
    amount,
  ];
  const owed = [
    ...[...purchases.values()].map((purchase) => account(purchase, costOf(purchase))),
    ...[...entries.values()].map((entry) => account(entry, -entry.amount)),
    ...repayments.map((row) => account(row, -minorUnits(row.amount, row.currency))),
  ];
  return { owed, cash: cash() };
}
