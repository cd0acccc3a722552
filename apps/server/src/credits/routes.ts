import { input } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { LOT_ROLES } from '@trace/domain/engine/roles';
import { filtersSchema, readScope } from '../base/scope.ts';
import { areClaimsSettled } from '../claims/settled.ts';
import { readOrg, type Database } from '../database/database.ts';
import type { Routes } from '../http/routes.ts';
import { readCreditStatement } from './statement.ts';

export const creditRoutes: Routes<{ db: Database }> = (app, { db }) => {
  app.get(
    '/api/credits',
    {
      config: { access: ['admin', ...LOT_ROLES], module: 'traceability' },
      schema: {
        summary:
          'The mass-balance accounts in kg, by standard, site and form, and the sales that lack credits',
        querystring: filtersSchema
          .pick({ season: true })
          .extend({ standard_id: input.id.optional().describe("A standard's `family_id`.") }),
      },
    },
    ({ caller, query: { season, standard_id } }) =>
      readOrg(db, caller.orgId, async (tx) => {
        if (!(await areClaimsSettled(tx, caller.orgId))) refuse('claims_unsettled');
        return (
          (await readCreditStatement(tx, await readScope(tx, { season }), standard_id)) ?? {
            lines: [],
            shortfalls: [],
          }
        );
      }),
  );
};
