import type { CatalogueEntry } from '@trace/domain/certification/reports';
import { CATALOGUE_ID } from '@trace/domain/certification/standards';
import { input } from '@trace/domain/commands/input';
import { recordNamed } from '@trace/domain/records/registry';
import { refuse } from '@trace/domain/refusals';
import { sql } from 'kysely';
import { z } from 'zod';
import { readOrg } from '../database/database.ts';
import { pageLimit } from '../http/paging.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { readAuditDashboard } from './audit-dashboard.ts';
import { readComplianceDashboard } from './compliance-dashboard.ts';
import { evidenceColumns, openEvidence } from './evidence.ts';
import { readHistory } from './history.ts';
import { readImsDashboard } from './ims-dashboard.ts';
import { reconcile } from './reconciliation.ts';
import { filtersSchema } from './scope.ts';

const MANAGERS = { access: ['admin', 'ims_manager'], module: 'certification' } as const;
const AUDITORS = { access: ['auditor'], module: 'certification' } as const;

const auditRoutes: Routes = (app, { db }) => {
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
    async ({ caller, params, query }) => {
      const orgId = recordId(params);
      await openEvidence(db, caller, orgId, 'dashboard');
      return readOrg(db, orgId, (tx) => readAuditDashboard(tx, caller.orgId, query));
    },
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
    async ({ caller, params, query }) => {
      const orgId = recordId(params);
      await openEvidence(db, caller, orgId, 'reconciliation');
      return readOrg(db, orgId, (tx) => reconcile(tx, query.season, query.standard_id));
    },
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
      const [orgId, id, record] = [
        recordId(params),
        recordId({ id: params.record_id }),
        recordNamed(params.records),
      ];
      if (!record || evidenceColumns(record).length === 0) refuse('no_such_record');
      await openEvidence(db, caller, orgId, 'history', id);
      return readOrg(db, orgId, (tx) => readHistory(tx, record, id));
    },
  );

  app.get(
    '/api/evidence-reads',
    {
      config: MANAGERS,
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
};

/** These two read across organizations, and give only what such bodies make public. */
const directoryRoutes: Routes = (app, { db }) => {
  app.get(
    '/api/catalogue',
    {
      config: { access: 'member', module: 'certification' },
      schema: { summary: 'The standards that any organization can apply' },
    },
    async () => {
      const { rows } = await sql<CatalogueEntry>`
      select s.id, s.name, edition, custody, o.name as owner,
        (select count(*) from requirements r where r.org_id = o.org_id and standard_id = s.id and r.deleted_at is null) as requirements
      from standards s join organizations o on o.org_id = s.owner_org_id
      where s.org_id = ${CATALOGUE_ID} and state = 'published' order by s.name, s.created_at desc`.execute(
        db,
      );
      return { items: rows };
    },
  );

  app.get(
    '/api/oversight-bodies',
    {
      config: { access: ['admin'], module: 'certification' },
      schema: { summary: 'The auditing and standard bodies that a Share can go to' },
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
};

export const certificationRoutes: Routes = (app, services) => {
  const { db } = services;
  app.get(
    '/api/dashboards/ims',
    {
      config: MANAGERS,
      schema: { summary: "The internal management system's figures", querystring: filtersSchema },
    },
    ({ caller, query }) => readOrg(db, caller.orgId, (tx) => readImsDashboard(tx, query)),
  );

  app.get(
    '/api/standards/:id/compliance',
    {
      config: { access: ['standard_setter'], module: 'certification' },
      schema: {
        summary: 'Compliance by requirement, across the organizations that share',
        params: idParams,
        querystring: filtersSchema.extend({
          season: input.name
            .optional()
            .describe("A season's name, as the organizations that share call it, or a calendar year."),
        }),
      },
    },
    ({ caller, params, query }) => readComplianceDashboard(db, caller, recordId(params), query),
  );

  auditRoutes(app, services);
  directoryRoutes(app, services);
};
