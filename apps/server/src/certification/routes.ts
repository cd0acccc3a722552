import { input } from '@trace/domain/commands/input';
import { z } from 'zod';
import { readOrg } from '../database/database.ts';
import { pageLimit } from '../http/paging.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { auditRoutes } from './audit-routes.ts';
import { readCatalogue, readCataloguePage } from './catalogue.ts';
import { readComplianceDashboard } from './compliance-dashboard.ts';
import { readImsDashboard } from './ims-dashboard.ts';
import { filtersSchema } from './scope.ts';

const MEMBERS = { access: 'member', module: 'certification' } as const;
const MANAGERS = { access: ['admin', 'ims_manager'], module: 'certification' } as const;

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

  app.get(
    '/api/catalogue',
    { config: MEMBERS, schema: { summary: 'The standards that any organization can apply' } },
    async ({ caller }) => ({ items: await readCatalogue(db, caller.orgId) }),
  );

  app.get(
    '/api/catalogue/:id',
    {
      config: MEMBERS,
      schema: { summary: 'A standard in the catalogue, with its requirements', params: idParams },
    },
    ({ caller, params }) => readCataloguePage(db, caller.orgId, recordId(params)),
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

  auditRoutes(app, services);
};
