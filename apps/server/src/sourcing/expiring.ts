import { dueForRenewal } from '@trace/domain/documents/validity';
import type { Expiry } from '@trace/domain/sourcing/figures';
import type { Supplier } from '@trace/domain/suppliers/records';
import { daysAfter } from '@trace/domain/values/calendar';
import { compareKeys } from '@trace/domain/values/order';
import { sql } from 'kysely';
import { readOrg, type Database } from '../database/database.ts';
import { readSellersDocuments } from '../documents/travelling.ts';

/** Time enough for a supplier to renew a certificate. */
const NOTICE_DAYS = 60;

/** The suppliers' certificates and documents that have ended or soon will, and have not been renewed. */
export async function readExpiring(
  db: Database,
  orgId: string,
  suppliers: readonly Supplier[],
  today: string,
): Promise<Expiry[]> {
  const kept = await readOrg(db, orgId, (tx) =>
    tx
      .selectFrom('documents')
      .innerJoin('suppliers', 'suppliers.id', 'supplier_id')
      .selectAll('documents')
      .select(sql<string>`coalesce(merged_into, supplier_id)`.as('supplier_id'))
      .execute(),
  );
  const ours = Map.groupBy(kept, ({ supplier_id }) => supplier_id);
  const theirs = Map.groupBy(await readSellersDocuments(db, orgId), ({ org_id }) => org_id);
  return suppliers
    .flatMap(({ id: supplier_id, name: supplier, partner_org_id, certificates }) => {
      const certified = certificates.map(({ standard_id, number, valid_until }) => ({
        id: `${supplier_id} ${standard_id}`,
        kind: 'certificate' as const,
        title: number,
        valid_until,
      }));
      const shared = (theirs.get(partner_org_id ?? '') ?? []).map((document) => ({
        ...document,
        remind_days: NOTICE_DAYS,
      }));
      return [
        ...certified.filter(({ valid_until }) => valid_until <= daysAfter(today, NOTICE_DAYS)),
        ...dueForRenewal(
          [...(ours.get(supplier_id) ?? []), ...shared].map((paper) => ({ ...paper, supplier_id })),
          today,
        ),
      ].map(({ id, kind, title, valid_until }) => ({
        id,
        supplier_id,
        supplier,
        kind,
        title,
        valid_until: valid_until ?? '',
      }));
    })
    .sort((a, b) => compareKeys(a.valid_until, b.valid_until));
}
