import { EXPORT_ROLES } from '@trace/domain/eudr/commands';
import { refuse } from '@trace/domain/refusals';
import { writeEpcis } from '@trace/formats/epcis/document';
import { sql } from 'kysely';
import { z } from 'zod';
import { readOrg } from '../database/database.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { readHistory } from './history.ts';

export const epcisRoutes: Routes = (app, services) => {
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
      },
    },
    async ({ params: { gtin, code } }, reply) => {
      const { rows } = await sql<{ id: string }>`
        select lots.id from products join lots using (org_id, commodity_id)
        where lpad(gtin, 14, '0') = ${gtin} and lots.code = ${code.toUpperCase()}
        order by lots.created_at limit 1`.execute(db);
      return reply.redirect(`/t/${rows[0]?.id ?? refuse('no_such_record')}`);
    },
  );
};
