import type { LocalDb, Tables } from '@trace/device/storage/tables';
import type { Purchase } from '@trace/domain/ledger/records';
import { costOf, type Priced } from '@trace/domain/money/account';
import { repaymentDue, repayPercentOn } from '@trace/domain/money/loans';
import { type Price } from '@trace/domain/money/records';
import { useLocal, type Local } from '~/data/queries';

export interface Balance {
  /** Negative while the producer owes. */
  owed: string;
  currency: string;
  /** What is left of their loans, beside that. */
  loan: string;
}

export const useBalances = (producerId: string | null | undefined): Local<Balance[]> =>
  useLocal(['accounts', producerId], (db) =>
    db
      .selectFrom('accounts')
      .select(['owed', 'currency', 'loan'])
      .where('producer_id', '=', producerId ?? '')
      .execute(),
  );

export const usePrices = (): Local<Price[]> =>
  useLocal(['prices'], (db) =>
    db
      .selectFrom('prices')
      .selectAll()
      .where('deleted_at', 'is', null)
      .orderBy('valid_from', 'desc')
      .execute(),
  );

export interface Repayment {
  amount: string;
  percent: number;
  /** What is left of the producer's loans before this repayment. */
  left: string;
}

export type Sale = Priced & Pick<Purchase, 'producer_id' | 'date'>;

/** What the rule of the producer's loans withholds from a purchase that is being made, if anything. */
export async function readRepayment(db: LocalDb, sale: Sale): Promise<Repayment | undefined> {
  const { producer_id, currency } = sale;
  const account = await db
    .selectFrom('accounts')
    .select('loan')
    .where('producer_id', '=', producer_id)
    .where('currency', '=', currency)
    .executeTakeFirst();
  if (!account || Number(account.loan) === 0) return undefined;
  const percent = repayPercentOn(
    await db.selectFrom('loans').selectAll().where('producer_id', '=', producer_id).execute(),
    sale,
  );
  return percent > 0
    ? { amount: repaymentDue(costOf(sale), percent, account.loan, currency), percent, left: account.loan }
    : undefined;
}

export const useOpenProjectNames = (db: LocalDb): Local<{ id: string; name: string }[]> =>
  useLocal(['open project names'], () =>
    db
      .selectFrom('projects')
      .select(['id', 'name'])
      .where('deleted_at', 'is', null)
      .where('state', '=', 'active')
      .execute(),
  );

export const useAgents = (): Local<Pick<Tables['users'], 'id' | 'name' | 'roles'>[]> =>
  useLocal(['agents'], (db) =>
    db.selectFrom('users').select(['id', 'name', 'roles']).orderBy('search').execute(),
  );

export const useProjectNames = (): Local<{ id: string; name: string }[]> =>
  useLocal(['project names'], (db) =>
    db.selectFrom('projects').select(['id', 'name']).where('deleted_at', 'is', null).execute(),
  );

export const useHarvestRules = (): Local<Tables['harvest_rules'][]> =>
  useLocal(['harvest rules'], (db) => db.selectFrom('harvest_rules').selectAll().execute());

export const readRecentTopUps = (db: LocalDb, currency: string): Promise<{ amount: string }[]> =>
  db
    .selectFrom('cash_entries')
    .select('amount')
    .where('currency', '=', currency)
    .where('kind', '=', 'top_up')
    .orderBy('at', 'desc')
    .limit(50)
    .execute();
