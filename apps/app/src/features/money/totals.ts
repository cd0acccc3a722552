import { exactly, total } from '@trace/domain/money/account';
import type { Money } from '@trace/domain/money/cash-boxes';
import { sql, type SelectQueryBuilder } from 'kysely';

/** A column's sum in each currency. SQLite would add the decimals as floats, so it only gathers them. */
export async function totalsOf<Tables, From extends keyof Tables>(
  rows: SelectQueryBuilder<Tables, From, object>,
  column: string,
): Promise<Money[]> {
  const gathered = await rows
    .select([sql`currency`.as('currency'), sql`group_concat(${sql.ref(column)})`.as('amounts')])
    .groupBy(sql`currency`)
    .execute();
  return (gathered as unknown as { currency: string; amounts: string }[]).map(({ currency, amounts }) => ({
    currency,
    amount: exactly(total(amounts.split(',')), currency),
  }));
}
