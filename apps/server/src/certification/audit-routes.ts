import { EVIDENCE_SORTS, type EvidenceName } from '@trace/domain/certification/evidence';
import { input } from '@trace/domain/commands/input';
import { recordNamed } from '@trace/domain/records/registry';
import { refuse } from '@trace/domain/refusals';
import { z } from 'zod';
import { readOrg, type OrgTransaction } from '../database/database.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import type { Caller } from '../sign-in/credentials.ts';
import { readAuditDashboard } from './audit-dashboard.ts';
import { listEvidence, listingSchema } from './evidence-list.ts';
import { evidenceColumns, openEvidence } from './evidence.ts';
import { readHistory } from './history.ts';
import { reconcile } from './reconciliation.ts';
import { filtersSchema } from './scope.ts';

const AUDITORS = { access: ['auditor'], module: 'certification' } as const;

export const auditRoutes: Routes = (app, { db }) => {
  /** The one way into the organization that an address names: past its Share, and noted in its log. */
  async function readAudited<Result>(
    caller: Caller,
    params: { id: string },
    subject: string,
    read: (tx: OrgTransaction, orgId: string) => Promise<Result>,
    aboutId?: string,
  ): Promise<Result> {
    const orgId = recordId(params);
    await openEvidence(db, caller, orgId, subject, aboutId);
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
    standard_id: input.id
      .optional()
      .describe("The id of a standard's first version. Any standing by default."),
  });
  app.get(
    '/api/audits/:id/reconciliation',
    {
      config: AUDITORS,
      schema: {
        summary: 'Certified volume in kg: opening + in - out - lost = closing',
        params: idParams,
        querystring: claim,
      },
    },
    ({ caller, params, query }) =>
      readAudited(caller, params, 'reconciliation', (tx) => reconcile(tx, query.season, query.standard_id)),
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
};
