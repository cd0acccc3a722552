import { MANAGER_ROLES } from '@trace/domain/engine/roles';
import { filtersSchema } from '../base/scope.ts';
import { readOrg } from '../database/database.ts';
import type { Routes } from '../http/routes.ts';
import { readImsDashboard } from './ims-dashboard.ts';

export const dashboardRoutes: Routes = (app, { db }) => {
  app.get(
    '/api/dashboards/ims',
    {
      config: { access: MANAGER_ROLES, module: 'certification' },
      schema: { summary: "The internal management system's figures", querystring: filtersSchema },
    },
    ({ caller, query }) => readOrg(db, caller.orgId, (tx) => readImsDashboard(tx, query)),
  );
};
