import { judgeClaims } from '@trace/domain/claims/custody';
import { refuse } from '@trace/domain/engine/refusals';
import type { FiledStatement } from '@trace/domain/eudr/reports';
import { byIngredient, originShares } from '@trace/domain/ledger/trace';
import { claimName } from '@trace/domain/standards/schemes';
import { isWhole } from '@trace/domain/standings/verification';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { areClaimsSettled } from '../claims/settled.ts';
import { enterOrg, readOrg, type Database } from '../database/database.ts';
import type { Upstream } from '../ledger/trace.ts';
import type { Provenance } from './provenance.ts';

export interface CertificateShown {
  standard_id: string;
  standard: string;
  number: string;
  body: string;
  valid_from: string;
  valid_until: string;
  supplier_declared: boolean;
  /** Held by the lot's holder. */
  own: boolean;
}

export interface Papers {
  holder: string;
  claims: { standard: string; share: number }[];
  certificates: CertificateShown[];
  statements: FiledStatement[];
  /** The share of the lot that is under a statement of an earlier holder. */
  covered_share: number;
}

/** The share of a lot that came through any of the given lots. */
function shareUnder({ root, graph }: Upstream, lotIds: ReadonlySet<string>): number {
  if (lotIds.size === 0) return 0;
  const open = new Map([...byIngredient(graph)].filter(([, { lotId }]) => !lotIds.has(lotId)));
  const share = sum(originShares(open, root), ([key, part]) => (open.has(key) ? 0 : part));
  return isWhole(share) ? 1 : share;
}

/**
 * The statements filed for a lot and for all that went into it, and the certificates behind its claims. A
 * certificate's number names its holder, so another organization's is shown only where names were disclosed.
 */
export function readPapers(
  db: Database,
  { orgId, lot, upstream, firstLots }: Provenance,
  { statesClaims = true } = {},
): Promise<Papers> {
  return readOrg(db, orgId, async (tx) => {
    if (statesClaims && !(await areClaimsSettled(tx, orgId))) refuse('claims_unsettled');
    const org = await tx
      .selectFrom('organizations')
      .select('name')
      .where('org_id', '=', orgId)
      .executeTakeFirstOrThrow();
    const standards = await tx
      .selectFrom('standards')
      .select(['family_id', 'name', 'custody', 'scheme'])
      .where('org_id', '=', orgId)
      .execute();
    const names = new Map(standards.map((standard) => [standard.family_id, claimName(standard)]));
    const claimable = judgeClaims(lot.claims, standards).filter((claim) => claim.claimable > 0);
    const claims = claimable.map(({ name, share }) => ({ standard: name, share }));
    const papers: Papers = { holder: org.name, claims, certificates: [], statements: [], covered_share: 0 };
    const stated = new Set<string>();

    for (const [ownerId, nodes] of Map.groupBy(upstream.graph.values(), (node) => node.orgId)) {
      await enterOrg(tx, ownerId);
      const filed = await tx
        .selectFrom('statements')
        .select(['lot_id', 'reference_number', 'verification_number', 'is_suppliers'])
        .where('org_id', '=', ownerId)
        .where(sql<boolean>`lot_id = any(${nodes.map(({ lotId }) => lotId)}::uuid[])`)
        .where('deleted_at', 'is', null)
        .orderBy('created_at')
        .execute();
      for (const { lot_id, is_suppliers, ...numbers } of filed) {
        papers.statements.push({ ...numbers, upstream: lot_id !== lot.id });
        if (is_suppliers || ownerId !== orgId) stated.add(lot_id);
      }

      const named = firstLots.filter((first) => first.orgId === ownerId && first.shares.producers > 0);
      const intakes = named.filter(({ origin }) => !origin).map(({ lotId }) => lotId);
      const own = ownerId === orgId;
      const columns = sql`standard_id, number, body, valid_from, valid_until`;
      const { rows } = await sql<Omit<CertificateShown, 'standard' | 'own'>>`
        select ${columns}, false as supplier_declared from certificates
        where org_id = ${ownerId} and deleted_at is null and facility_id is null and ${sql.lit(own || named.length > intakes.length)}
        union
        select ${columns}, true from supplier_certificates
        where org_id = ${ownerId} and lot_id = any(${intakes}::uuid[])
        order by valid_until desc`.execute(tx);
      for (const row of rows)
        if (claimable.some(({ family_id }) => family_id === row.standard_id))
          papers.certificates.push({
            ...row,
            own: own && !row.supplier_declared,
            standard: names.get(row.standard_id) ?? '',
          });
    }
    return { ...papers, covered_share: shareUnder(upstream, stated) };
  });
}
