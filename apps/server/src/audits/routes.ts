import { EVIDENCE_SORTS, type EvidenceName } from '@trace/domain/audits/evidence';
import type { Reconciliation } from '@trace/domain/audits/reports';
import { evidenceColumns } from '@trace/domain/engine/clearance';
import { input } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { hasAnyRole, LOT_ROLES, MANAGER_ROLES } from '@trace/domain/engine/roles';
import { recordNamed } from '@trace/domain/modules';
import { verifiedStepSchema } from '@trace/domain/standings/verification';
import { z } from 'zod';
import { filtersSchema } from '../base/scope.ts';
import { areClaimsSettled } from '../claims/settled.ts';
import { readOrg, type OrgTransaction } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { pageLimit } from '../http/paging.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { firstLotsOf } from '../ledger/disclosure.ts';
import { readUpstream } from '../ledger/trace.ts';
import type { RowKeeper } from '../sync/journal-lines.ts';
import { readAuditDashboard } from './audit-dashboard.ts';
import { readComplianceDashboard, readOwnCompliance } from './compliance-dashboard.ts';
import { listEvidence, listingSchema } from './evidence-list.ts';
import { openEvidence } from './evidence.ts';
import { readHistory } from './history.ts';
import { reconcile } from './reconciliation.ts';
import { readVerification } from './verification.ts';

const AUDITORS = { access: ['auditor'], module: 'certification' } as const;

/** Those who hold a standard read their own figures where its auditor and its author read them. */
const managesOwn = ({ actor }: Caller): boolean => hasAnyRole(actor.roles, MANAGER_ROLES);

export const auditRoutes: Routes<RowKeeper> = (app, services) => {
  const { db } = services;
  /**
   * Reads from the organization that the address names. Every route here goes through it, so that access is
   * checked and the reading is logged.
   */
  async function readAudited<Result>(
    caller: Caller,
    params: { id: string },
    subject: string,
    read: (tx: OrgTransaction, orgId: string) => Promise<Result>,
    aboutId?: string,
  ): Promise<Result> {
    const orgId = recordId(params);
    await openEvidence(services, caller, orgId, subject, aboutId);
    return readOrg(db, orgId, (tx) => read(tx, orgId));
  }

  app.get(
    '/api/audits/:id/dashboard',
    {
      config: AUDITORS,
      schema: {
        summary: "An audited organization's sampled producers and findings",
        params: idParams,
        querystring: filtersSchema,
      },
    },
    ({ caller, params, query }) =>
      readAudited(caller, params, 'dashboard', (tx) => readAuditDashboard(tx, caller.orgId, query)),
  );

  const claim = filtersSchema.pick({ season: true }).extend({
    standard_id: input.id.optional().describe("A standard's `family_id`. Any standing by default."),
  });
  app.get(
    '/api/audits/:id/reconciliation',
    {
      config: { ...AUDITORS, access: ['auditor', ...MANAGER_ROLES] },
      schema: {
        summary:
          "Certified volume in kg, of an audited organization or one's own: opening + in - out - lost = closing",
        params: idParams,
        querystring: claim,
      },
    },
    ({ caller, params, query }) => {
      const read = (tx: OrgTransaction): Promise<Reconciliation> =>
        reconcile(tx, query.season, query.standard_id);
      return recordId(params) === caller.orgId && managesOwn(caller)
        ? readOrg(db, caller.orgId, read)
        : readAudited(caller, params, 'reconciliation', read);
    },
  );

  app.get(
    '/api/lots/:id/verification',
    {
      config: { access: ['admin', ...LOT_ROLES], module: 'traceability' },
      schema: {
        summary: 'Which steps behind a lot were verified, and by whom',
        params: idParams,
        response: { 200: z.object({ steps: z.array(verifiedStepSchema) }) },
      },
    },
    ({ caller: { orgId }, params }) =>
      readOrg(db, orgId, async (tx) => {
        const upstream = await readUpstream(tx, recordId(params));
        const firstLots = (await areClaimsSettled(tx, orgId)) ? firstLotsOf(upstream) : undefined;
        return { steps: await readVerification(tx, orgId, upstream, firstLots) };
      }),
  );

  app.get(
    '/api/audits/:id/evidence/:records',
    {
      config: AUDITORS,
      schema: {
        summary:
          "An audited organization's records, searched and sorted, each with its producer's name and code",
        params: idParams.extend({ records: z.enum(Object.keys(EVIDENCE_SORTS) as EvidenceName[]) }),
        querystring: listingSchema,
      },
    },
    ({ caller, params, query }) =>
      readAudited(caller, params, params.records, (tx, orgId) =>
        listEvidence(tx, orgId, params.records, query),
      ),
  );

  app.get(
    '/api/audits/:id/history/:records/:record_id',
    {
      config: AUDITORS,
      schema: {
        summary: 'Who wrote a record, when, and what they changed',
        params: idParams.extend({ records: z.string(), record_id: z.string() }),
      },
    },
    async ({ caller, params }) => {
      const [id, record] = [recordId({ id: params.record_id }), recordNamed(params.records)];
      if (!record || evidenceColumns(record).length === 0) refuse('no_such_record');
      return readAudited(caller, params, 'history', (tx) => readHistory(tx, record, id), id);
    },
  );

  app.get(
    '/api/oversight-bodies',
    {
      config: { access: ['admin'], module: 'certification' },
      schema: { summary: 'The auditing and standard bodies that a access grant can go to' },
    },
    async () => ({
      items: await db
        .selectFrom('organizations')
        .select(['id', 'name', 'code', 'type'])
        .where('type', 'in', ['auditor', 'standard_body'])
        .orderBy('name')
        .execute(),
    }),
  );

  app.get(
    '/api/evidence-reads',
    {
      config: { access: MANAGER_ROLES, module: 'certification' },
      schema: {
        summary: 'What auditors have read, latest first',
        querystring: z.object({ limit: pageLimit }),
      },
    },
    async ({ caller, query }) => ({
      items: await readOrg(db, caller.orgId, (tx) =>
        tx.selectFrom('evidence_reads').selectAll().orderBy('at', 'desc').limit(query.limit).execute(),
      ),
    }),
  );

  app.get(
    '/api/standards/:id/compliance',
    {
      config: { access: ['standard_setter', ...MANAGER_ROLES], module: 'certification' },
      schema: {
        summary:
          'Compliance by requirement: for its author across the organizations that share, and for a holder its own',
        params: idParams,
        querystring: filtersSchema.extend({
          own: z
            .stringbool()
            .optional()
            .describe("For an author who also manages: their own organization's figures."),
          season: input.name
            .optional()
            .describe(
              "A season's name, as the organizations that share call it, or a calendar year: the seasons that start in it, if none has that name.",
            ),
        }),
      },
    },
    async ({ caller, params, query }) => {
      const id = recordId(params);
      const standard = await readOrg(db, caller.orgId, (tx) =>
        tx
          .selectFrom('standards')
          .select(['owner_org_id', 'applied'])
          .where('id', '=', id)
          .executeTakeFirst(),
      );
      const isAuthor =
        standard?.owner_org_id === caller.orgId && caller.actor.roles.includes('standard_setter');
      if (isAuthor && !query.own) return readComplianceDashboard(db, caller, id, query);
      if (!standard?.applied || !managesOwn(caller)) refuse('no_such_record');
      return readOrg(db, caller.orgId, (tx) => readOwnCompliance(tx, id, query));
    },
  );
};
