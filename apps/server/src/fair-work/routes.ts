import { opens } from '@trace/domain/audits/grants';
import { input } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { MANAGER_ROLES } from '@trace/domain/engine/roles';
import { incomeForOutsiders } from '@trace/domain/fair-work/living-income';
import { forOutsiders } from '@trace/domain/fair-work/totals';
import { PROJECT_ROLES } from '@trace/domain/projects/records';
import { z } from 'zod';
import { noteRead } from '../audits/evidence.ts';
import { filtersSchema } from '../base/scope.ts';
import { readOrg } from '../database/database.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import type { RowKeeper } from '../sync/journal-lines.ts';
import { narrowedTo, readAs, sectionFilter } from '../sync/parts.ts';
import { readLivingIncome } from './living-income.ts';
import { readProjectTotals } from './project-totals.ts';
import { readReadings } from './readings.ts';
import { readFairWork } from './totals.ts';

export const fairWorkRoutes: Routes<RowKeeper> = (app, services) => {
  const { db } = services;

  app.get(
    '/api/dashboards/fair-work',
    {
      config: { access: ['admin', 'ims_manager', 'case_worker'], admitsSections: true },
      schema: {
        summary: 'Totals of households covered, children, cases and wages',
        querystring: z.object({ section: sectionFilter }),
      },
    },
    ({ caller, query }) => readAs(db, narrowedTo(caller, query.section), readFairWork),
  );

  app.get(
    '/api/dashboards/living-income',
    {
      config: { access: MANAGER_ROLES, module: 'payments', admitsSections: true },
      schema: {
        summary:
          "Households' net income against the living-income benchmark, in the current season by default",
        querystring: filtersSchema.extend({ country: input.country.optional() }),
      },
    },
    ({ caller, query }) => readAs(db, narrowedTo(caller, query.section), (tx) => readLivingIncome(tx, query)),
  );

  app.get(
    '/api/projects/:id/results',
    {
      config: { access: ['admin', ...PROJECT_ROLES], module: 'projects', admitsSections: true },
      schema: { summary: "A project's indicators, with the figures that forms give them", params: idParams },
    },
    ({ caller, params }) =>
      readAs(db, caller, async (tx) => {
        const project = await tx
          .selectFrom('projects')
          .select('id')
          .where('id', '=', recordId(params))
          .executeTakeFirst();
        return { items: await readReadings(tx, project?.id ?? refuse('no_such_record')) };
      }),
  );

  app.get(
    '/api/shares/:id/totals',
    {
      config: { access: ['admin', 'ims_manager', 'project_manager', 'auditor'] },
      schema: {
        summary: "What a live access grant opens of another organization's fair work, incomes or project",
        params: idParams,
      },
    },
    async ({ caller, params }) => {
      const grant = await readOrg(db, caller.orgId, (tx) =>
        tx.selectFrom('shares').selectAll().where('id', '=', recordId(params)).executeTakeFirst(),
      );
      if (
        !grant ||
        grant.scope === 'standard_stats' ||
        !opens(grant, caller.orgId, grant.scope, new Date().toISOString())
      )
        return refuse('no_such_record');

      const { from_org_id, project_id } = grant;
      if (grant.scope === 'income') {
        await noteRead(services, caller, grant, 'income');
        return readOrg(db, from_org_id, async (tx) => ({
          income: incomeForOutsiders(await readLivingIncome(tx, {})),
        }));
      }
      await noteRead(services, caller, grant, project_id ? 'project_totals' : 'fair_work');
      return readOrg(db, from_org_id, async (tx) =>
        project_id
          ? { project: await readProjectTotals(tx, project_id) }
          : { fair_work: forOutsiders(await readFairWork(tx)) },
      );
    },
  );
};
