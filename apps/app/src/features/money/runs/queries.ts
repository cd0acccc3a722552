import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { exactly, total } from '@trace/domain/money/account';
import { sql } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { t } from '~/i18n/t';
import { loadFormats } from '~/platform/load-formats';

export const usePaymentRuns = (): LocalListing<Tables['payment_runs']> =>
  useListing(
    ['payment runs'],
    (db) => db.selectFrom('payment_runs').selectAll().orderBy('state', 'desc').orderBy('at', 'desc'),
    5,
  );

interface Payee {
  id: string;
  producer_id: string;
  name: string;
  code: string;
  country: string;
  mobile_money: string | null;
  owed: string;
  currency: string;
}

export interface RunPlan {
  lines: { producer_id: string; amount: string; currency: string }[];
  leftOut: (Payee & { why: string })[];
}

/** Sorts the producers who are owed money into those whom a run can pay, and those whom it cannot. */
export async function planRun(db: LocalDb, owed: readonly Payee[]): Promise<RunPlan> {
  const { payableNumber } = await loadFormats();
  const waiting = new Map<string, string[]>();
  for (const line of await db
    .selectFrom('payment_run_lines')
    .selectAll()
    .where('state', '=', 'open')
    .execute()) {
    const key = line.producer_id + line.currency;
    waiting.set(key, [...(waiting.get(key) ?? []), line.amount]);
  }
  const plan: RunPlan = { lines: [], leftOut: [] };
  for (const payee of owed) {
    const { producer_id, currency, mobile_money, country } = payee;
    const rest = total([payee.owed]).minus(total(waiting.get(producer_id + currency) ?? []));
    if (rest.lte(0)) plan.leftOut.push({ ...payee, why: t('Already in an open run') });
    else if (!mobile_money) plan.leftOut.push({ ...payee, why: t('No mobile money number') });
    else if (!payableNumber(mobile_money, country))
      plan.leftOut.push({ ...payee, why: t('{{number}} is not a mobile number', { number: mobile_money }) });
    else plan.lines.push({ producer_id, currency, amount: exactly(rest, currency) });
  }
  return plan;
}

export const useRunLines = (
  runId: string,
): Local<
  (Tables['payment_run_lines'] &
    Pick<Tables['producers'], 'country' | 'code' | 'name' | 'mobile_money'> & {
      owed: string | null;
      asked: number;
    })[]
> =>
  useLocal(['run lines', runId], (db) =>
    db
      .selectFrom('payment_run_lines as line')
      .innerJoin('producers', 'producers.id', 'line.producer_id')
      .leftJoin('accounts', (join) =>
        join
          .onRef('accounts.producer_id', '=', 'line.producer_id')
          .onRef('accounts.currency', '=', 'line.currency'),
      )
      .selectAll('line')
      .select(['name', 'code', 'country', 'mobile_money', 'owed'])
      .select(
        sql<number>`(select round(total(amount), 6) from payment_run_lines
        where producer_id = line.producer_id and currency = line.currency and state = 'open')`.as('asked'),
      )
      .where('run_id', '=', runId)
      .orderBy('producers.search')
      .execute(),
  );

export const useRun = (id: string): Local<Tables['payment_runs']> =>
  useLocal(['run', id], (db) =>
    db.selectFrom('payment_runs').selectAll().where('id', '=', id).executeTakeFirst(),
  );
