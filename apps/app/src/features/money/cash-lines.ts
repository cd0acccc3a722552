import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { cashInHand, type Money } from '@trace/domain/money/cash-boxes';
import { sql, type SelectQueryBuilder } from 'kysely';
import { totalsOf } from './totals';

/** An entry of the cash book or a payout. `amount` is its change to the cash box. */
export interface CashLine extends Money {
  id: string;
  at: string;
  is_payout: 0 | 1;
  kind: string;
  counted: string | null;
  /** The entry that it reverses or corrects. */
  amends_id: string | null;
  name: string | null;
}

/** An agent's book, newest first. */
export function selectCashLines(
  db: LocalDb,
  agentId: string,
): SelectQueryBuilder<Tables & { line: CashLine }, 'line', CashLine> {
  const lines = sql<CashLine & { producer_id: string | null; purchase_id: string | null }>`(
    select id, at, 0 as is_payout, kind, amount, currency, counted, corrects_id as amends_id, null as producer_id,
      null as purchase_id
    from cash_entries where agent_id = ${agentId}
    union all
    select id, at, 1, kind, replace('-' || amount, '--', ''), currency, null, reverses_id, producer_id, purchase_id
    from payments where agent_id = ${agentId})`;
  return db
    .selectFrom(lines.as('line'))
    .leftJoin('producers', 'producers.id', 'producer_id')
    .select(['line.id', 'at', 'is_payout', 'kind', 'amount', 'currency', 'counted', 'amends_id'])
    .select(
      sql`coalesce(name, (select seller_name from purchases where purchases.id = purchase_id))`.as('name'),
    )
    .orderBy('at', 'desc') as never;
}

export async function readCashInHand(db: LocalDb, agentId: string): Promise<Money[]> {
  const boxes = await db
    .selectFrom('cash_boxes')
    .select(['currency', 'in_hand as amount'])
    .where('agent_id', '=', agentId)
    .execute();
  if (boxes.length > 0) return boxes;
  // A device that has just been upgraded has no cash boxes until its next sync. It has all entries, so the
  // sum is made from those.
  const entries = await totalsOf(db.selectFrom('cash_entries').where('agent_id', '=', agentId), 'amount');
  const payouts = await totalsOf(db.selectFrom('payments').where('agent_id', '=', agentId), 'amount');
  const currencies = new Set([...entries, ...payouts].map(({ currency }) => currency));
  return [...currencies].map((currency) => ({ currency, amount: cashInHand(entries, payouts, currency) }));
}
