import Big from 'big.js';
import type { View } from '../engine/command.ts';
import { storeVerdict, type Follower } from '../engine/follower.ts';
import { exactly, total } from './account.ts';
import { cashBoxes, cashEntries, payments, type CashBox, type CashEntry, type Payment } from './records.ts';

export type Money = { amount: string; currency: string };

export function cashInHand(entries: readonly Money[], payouts: readonly Money[], currency: string): string {
  const sumOf = (rows: readonly Money[]): Big =>
    total(rows.filter((row) => row.currency === currency).map(({ amount }) => amount));
  return exactly(sumOf(entries).minus(sumOf(payouts)), currency);
}

const boxOf = (view: View, agentId: string, currency: string): CashBox | undefined =>
  view.all(cashBoxes).find((box) => box.agent_id === agentId && box.currency === currency);

/** An agent without a box has had no cash, or has a device that was upgraded and has yet to pull it. */
const sumOfBook = (view: View, agentId: string, currency: string): string =>
  cashInHand(
    view.where(cashEntries, 'agent_id', agentId),
    view.where(payments, 'agent_id', agentId),
    currency,
  );

export const expectedCash = (view: View, agentId: string, currency: string): string =>
  boxOf(view, agentId, currency)?.in_hand ?? sumOfBook(view, agentId, currency);

/** Carries each agent's cash forward, so that a device need not hold the seasons of entries behind it. */
export const followCashBoxes: Follower = {
  reads: (_type, _data, view) => void view.all(cashBoxes),
  follow(written, context) {
    const moves = new Map<string, Big>();
    function note({ agent_id, currency, amount }: Payment | CashEntry, sign: number): void {
      const key = `${agent_id} ${currency}`;
      if (agent_id) moves.set(key, new Big(amount).times(sign).plus(moves.get(key) ?? 0));
    }
    for (const { before, after } of written.of(cashEntries)) if (!before) note(after, 1);
    for (const { before, after } of written.of(payments)) if (!before) note(after, -1);

    for (const [key, move] of moves) {
      const [agent_id, currency] = key.split(' ') as [string, string];
      const box = boxOf(context, agent_id, currency);
      if (box) storeVerdict(context, cashBoxes, box, { in_hand: exactly(move.plus(box.in_hand), currency) });
      else context.insert(cashBoxes, { agent_id, currency, in_hand: sumOfBook(context, agent_id, currency) });
    }
  },
};
