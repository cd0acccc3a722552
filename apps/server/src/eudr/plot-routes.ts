import { refuse } from '@trace/domain/engine/refusals';
import { FIELD_ROLES } from '@trace/domain/engine/roles';
import { EXPORT_ROLES } from '@trace/domain/eudr/commands';
import { plotQualitySchema, screeningSchema } from '@trace/domain/eudr/reports';
import { sql } from 'kysely';
import { z } from 'zod';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { readAs } from '../sync/parts.ts';
import type { ForestNeeds } from './datasets.ts';
import { readPlotQuality } from './plot-quality.ts';
import { screenDuePlots, screeningFor, screeningOf, type PackedScreening } from './screenings.ts';

export const plotRoutes: Routes<ForestNeeds> = (app, services) => {
  const { db } = services;

  app.get(
    '/api/eudr/plots',
    {
      config: { access: ['admin', ...FIELD_ROLES], module: 'eudr', admitsSections: true },
      schema: {
        summary: "What is wrong with the organization's plots",
        querystring: z.object({
          unscreened: z.coerce
            .number()
            .int()
            .min(0)
            .optional()
            .describe('Lists at most this many plots that are not screened. All by default.'),
        }),
        response: { 200: plotQualitySchema },
      },
    },
    ({ caller, query }) => readPlotQuality(services, caller, query.unscreened),
  );

  app.get(
    '/api/eudr/plots/:id',
    {
      config: { access: EXPORT_ROLES, module: 'eudr', admitsSections: true },
      schema: {
        summary: "The screening of a plot, or of a supplier's plot",
        params: idParams,
        response: { 200: screeningSchema },
      },
    },
    async ({ caller, params }) => {
      const { orgId } = caller;
      const id = recordId(params);
      await screenDuePlots(services, [orgId]);
      const from = (table: string): ReturnType<typeof sql> =>
        sql`select ${screeningFor(orgId, orgId)} as packed from ${sql.table(table)} plot where org_id = ${orgId} and id = ${id}`;
      const { rows } = await readAs(db, caller, (tx) =>
        sql<{ packed: PackedScreening }>`${from('plots')} union all ${from('supplier_plots')}`.execute(tx),
      );
      return screeningOf((rows[0] ?? refuse('no_such_record')).packed);
    },
  );
};
