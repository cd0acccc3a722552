import { isSectioned } from '@trace/domain/engine/command';
import { input } from '@trace/domain/engine/input';
import { MANAGER_ROLES } from '@trace/domain/engine/roles';
import { filtersSchema } from '../base/scope.ts';
import type { Routes } from '../http/routes.ts';
import { narrowedTo, readAs } from '../sync/parts.ts';
import { readImsDashboard } from './ims-dashboard.ts';

export const dashboardRoutes: Routes = (app, { db }) => {
  app.get(
    '/api/dashboards/ims',
    {
      config: { access: MANAGER_ROLES, module: 'certification', admitsSections: true },
      schema: {
        summary: "The internal management system's figures",
        querystring: filtersSchema.extend({
          standard_id: input.id
            .optional()
            .describe("Every figure is then of this standard. Without it, a producer's best status counts."),
        }),
      },
    },
    ({ caller, query }) => {
      const reader = narrowedTo(caller, query.section);
      return readAs(db, reader, (tx) => readImsDashboard(tx, query, isSectioned(reader.actor)));
    },
  );
};
