import { creditStatement, type CreditStatement } from '@trace/domain/credits/statement';
import type { Scope } from '../base/scope.ts';
import type { OrgTransaction } from '../database/database.ts';

/** Null for an organization that keeps no credit accounts. `family` keeps it to one standard. */
export async function readCreditStatement(
  tx: OrgTransaction,
  { org, today, starts, ends }: Scope,
  family?: string,
): Promise<CreditStatement | null> {
  const entries = await tx.selectFrom('credit_entries').selectAll().where('org_id', '=', org.id).execute();
  if (entries.length === 0) return null;
  const { lines, shortfalls } = creditStatement(
    {
      entries,
      standards: await tx.selectFrom('standards').selectAll().execute(),
      commodities: await tx.selectFrom('commodities').select(['id', 'name', 'hs_code']).execute(),
      facilities: await tx.selectFrom('facilities').select(['id', 'name']).execute(),
    },
    today,
    { starts, ends },
  );
  const isAsked = ({ standard_id }: { standard_id: string }): boolean =>
    standard_id === (family ?? standard_id);
  return { lines: lines.filter(isAsked), shortfalls: shortfalls.filter(isAsked) };
}
