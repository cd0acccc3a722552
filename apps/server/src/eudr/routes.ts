import { Readable } from 'node:stream';
import { input, needChecked } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { EXPORT_ROLES } from '@trace/domain/eudr/commands';
import {
  keptExportSchema,
  lotReportSchema,
  MAX_LOTS_JUDGED,
  statementFieldsSchema,
} from '@trace/domain/eudr/reports';
import { writeGeolocation } from '@trace/formats/eudr/geolocation';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import { languageOf } from '../http/language.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { journalRows, type RowKeeper } from '../sync/journal-lines.ts';
import { readAs } from '../sync/parts.ts';
import type { ForestNeeds } from './datasets.ts';
import { dossierOf, exportLot, fileStem, GEOJSON, geolocationOf, packageOf, readExports } from './exports.ts';
import { readPapers } from './papers.ts';
import { readProvenance } from './provenance.ts';
import { judge } from './readiness.ts';
import { readStoredFile } from './stored-files.ts';

export const asFile = (reply: FastifyReply, type: string, name: string): FastifyReply =>
  reply.type(type).header('content-disposition', `attachment; filename="${name}"`);

export const eudrRoutes: Routes<ForestNeeds & RowKeeper> = (app, services) => {
  const { db } = services;

  const guarded = { config: { access: EXPORT_ROLES, module: 'eudr' } } as const;
  const params = idParams;

  app.get(
    '/api/lots/:id/eudr',
    {
      ...guarded,
      schema: {
        summary: 'Whether a lot may enter the EU, with its statements and kept exports',
        params,
        response: { 200: lotReportSchema },
      },
    },
    async ({ caller: { orgId }, params: path }) => {
      const provenance = await readProvenance(services, orgId, recordId(path), { screening: true });
      const { statements } = await readPapers(db, provenance, { statesClaims: false });
      return {
        ...judge(provenance),
        statements,
        exports: await readExports(db, orgId, 'lot_id', provenance.lot.id),
      };
    },
  );

  app.post(
    '/api/eudr/readiness',
    {
      config: { ...guarded.config, admitsSections: true },
      schema: {
        summary: 'Which of some lots are ready. Those that the server does not know are left out.',
        body: z.object({ lot_ids: z.array(input.id).max(MAX_LOTS_JUDGED) }),
        response: {
          200: z.object({ lots: z.array(z.object({ id: z.guid(), code: z.string(), ready: z.boolean() })) }),
        },
      },
    },
    async ({ caller, body }) => {
      const { orgId } = caller;
      const known = await readAs(db, caller, (tx) =>
        tx
          .selectFrom('lots')
          .select(['id', 'code'])
          .where('org_id', '=', orgId)
          .where(sql<boolean>`id = any(${body.lot_ids}::uuid[])`)
          .execute(),
      );
      const lots = [];
      for (const lot of known)
        lots.push({
          ...lot,
          ready: judge(await readProvenance(services, orgId, lot.id, { screening: true })).ready,
        });
      return { lots };
    },
  );

  app.get(
    '/api/lots/:id/eudr.geojson',
    {
      ...guarded,
      schema: {
        summary: "A lot's geolocation file, or 422 naming what is missing",
        params,
        querystring: z.object({
          part: z.coerce
            .number()
            .int()
            .min(1)
            .optional()
            .describe('For a lot that needs several statements.'),
        }),
      },
    },
    async ({ caller, params: path, query: { part } }, reply) => {
      const provenance = await readProvenance(services, caller.orgId, recordId(path), { geometry: true });
      const statements = geolocationOf(provenance);
      if (!part && statements.length > 1) refuse('geolocation_in_parts', { parts: statements.length });
      const lines = statements[(part ?? 1) - 1] ?? refuse('no_such_record');
      return asFile(reply, GEOJSON, `${fileStem(provenance)}${part ? `-${part}` : ''}.geojson`).send(
        writeGeolocation(lines.flat()),
      );
    },
  );

  app.get(
    '/api/lots/:id/eudr.pdf',
    { ...guarded, schema: { summary: "A lot's dossier as it stands now, ready or not", params } },
    async ({ caller, params: path, headers }, reply) => {
      const provenance = await readProvenance(services, caller.orgId, recordId(path), {
        geometry: true,
        screening: true,
      });
      const dossier = await dossierOf(services, caller, provenance, languageOf({ headers }));
      return asFile(reply, 'application/pdf', `${fileStem(provenance)}-dossier.pdf`).send(dossier);
    },
  );

  app.get(
    '/api/lots/:id/package.geojson',
    {
      ...guarded,
      schema: {
        summary: "A dispatched lot's plots and papers, for a buyer outside this server",
        params,
        querystring: z.object({ disclose: z.enum(['plots', 'producers']).default('plots') }),
      },
    },
    async ({ caller, params: path, query }, reply) => {
      const provenance = await readProvenance(services, caller.orgId, recordId(path), { geometry: true });
      const file = await packageOf(db, provenance, query.disclose === 'producers');
      return asFile(reply, GEOJSON, `${fileStem(provenance)}-package.geojson`).send(file);
    },
  );

  app.post(
    '/api/lots/:id/eudr/exports',
    {
      ...guarded,
      attachValidation: true,
      schema: {
        summary: 'Makes and keeps the geolocation files or, given its fields, all that a statement needs',
        params,
        body: z.object({ statement: statementFieldsSchema.optional() }),
        response: { 200: keptExportSchema },
      },
    },
    async ({ caller, params: path, body, headers }) => {
      const fields =
        body?.statement === undefined ? undefined : needChecked(statementFieldsSchema, body.statement);
      const kept = await exportLot(services, caller, recordId(path), languageOf({ headers }), fields);
      await journalRows(services, 'file_pieces', { file_id: kept.id });
      await journalRows(services, 'eudr_exports', { org_id: caller.orgId, id: kept.id });
      return kept;
    },
  );

  app.get(
    '/api/eudr/exports/:id',
    {
      config: { access: EXPORT_ROLES },
      schema: { summary: 'The file of an export, as it was made', params },
    },
    async ({ caller, params: path }, reply) => {
      const kept = (await readExports(db, caller.orgId, 'id', recordId(path)))[0] ?? refuse('no_such_record');
      return asFile(reply, kept.media_type, kept.file_name).send(Readable.from(readStoredFile(db, kept.id)));
    },
  );
};
