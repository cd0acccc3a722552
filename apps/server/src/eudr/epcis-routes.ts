import { EXPORT_ROLES } from '@trace/domain/eudr/commands';
import { writeEpcis } from '@trace/formats/epcis/document';
import { z } from 'zod';
import { readOrg, type Database } from '../database/database.ts';
import { languageOf } from '../http/language.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { scanAgainPage } from '../public-page/public-page.ts';
import { readHistory } from './history.ts';

export const epcisRoutes: Routes<{ db: Database; publicUrl: string }> = (app, services) => {
  const { db } = services;

  app.get(
    '/api/lots/:id/epcis.json',
    {
      config: { access: EXPORT_ROLES },
      schema: { summary: "A lot's history as an EPCIS 2.0 document", params: idParams },
    },
    async ({ caller: { orgId }, params }, reply) => {
      const history = await readOrg(db, orgId, (tx) => readHistory(tx, orgId, recordId(params)));
      return reply
        .type('application/ld+json')
        .send(JSON.stringify(writeEpcis({ ...history, publicUrl: services.publicUrl })));
    },
  );

  app.get(
    '/01/:gtin/10/:code',
    {
      config: { access: 'public' },
      schema: {
        summary: "Leads from a product's GS1 Digital Link to its lot's public page",
        params: z.object({ gtin: z.string().regex(/^\d{14}$/), code: z.string().regex(/^[!-~]{1,20}$/) }),
        querystring: z.object({ lot: z.string().optional().describe("The lot's id, as its label has it.") }),
      },
    },
    // The path is never looked up, so that no answer tells which codes exist.
    ({ query, headers }, reply) => {
      const lotId = z.guid().safeParse(query.lot).data;
      if (lotId) return reply.redirect(`/t/${lotId}`);
      return reply
        .status(404)
        .type('text/html; charset=utf-8')
        .send(scanAgainPage(languageOf({ headers })));
    },
  );
};
