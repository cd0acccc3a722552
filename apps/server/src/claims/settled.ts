import { unsettlesClaims } from '@trace/domain/ledger/reworks';
import type { OrgTransaction } from '../database/database.ts';

/** Whether the organization's claims may be stated: no rework of its own, or of a supplier's, is under way. */
export async function areClaimsSettled(tx: OrgTransaction, orgId: string): Promise<boolean> {
  const opened = await tx
    .selectFrom('reworks')
    .select(['state', 'cause'])
    .where('org_id', '=', orgId)
    .where('state', '=', 'open')
    .execute();
  return !opened.some(unsettlesClaims);
}
