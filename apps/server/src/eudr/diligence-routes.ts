import { signatureInput } from '@trace/domain/due-diligence/assessments';
import { needChecked } from '@trace/domain/engine/input';
import { MANAGER_ROLES } from '@trace/domain/engine/roles';
import { z } from 'zod';
import { languageOf } from '../http/language.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import type { Committer } from '../sync/batch.ts';
import type { ForestNeeds } from './datasets.ts';
import { readDiligence, signDiligence } from './diligence.ts';
import { asFile } from './routes.ts';

export const diligenceRoutes: Routes<ForestNeeds & Committer> = (app, services) => {
  const config = { access: MANAGER_ROLES, module: 'eudr' } as const;

  app.get(
    '/api/lots/:id/due-diligence',
    {
      config,
      schema: {
        summary: "A lot's facts, answers and gaps, and whether its conclusion still holds",
        params: idParams,
      },
    },
    async ({ caller, params }) => (await readDiligence(services, caller.orgId, recordId(params))).report,
  );

  app.post(
    '/api/lots/:id/due-diligence/signature',
    {
      config,
      attachValidation: true,
      schema: {
        summary: "Signs the conclusion of a lot's due diligence",
        params: idParams,
        body: signatureInput,
      },
    },
    async ({ caller, params, body }) => {
      await signDiligence(services, caller, recordId(params), needChecked(signatureInput, body));
      return {};
    },
  );

  app.get(
    '/api/eudr/report.pdf',
    {
      config,
      schema: {
        summary: 'The annual report on due diligence, by `Accept-Language`',
        querystring: z.object({ year: z.coerce.number().int().min(2020).max(2200) }),
      },
    },
    async ({ caller, query: { year }, headers }, reply) => {
      const { writeAnnualReport } = await import('./annual-report.ts');
      const report = await writeAnnualReport(services.db, caller.orgId, year, languageOf({ headers }));
      return asFile(reply, 'application/pdf', `due-diligence-${year}.pdf`).send(report);
    },
  );
};
