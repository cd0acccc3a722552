import { DOCUMENT_ROLES, mayHandle } from '@trace/domain/documents/commands';
import { MAX_DOCUMENT_BYTES, travellingDocumentSchema } from '@trace/domain/documents/records';
import { refuse } from '@trace/domain/engine/refusals';
import { z } from 'zod';
import { readOrg, type Database } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { readUpstream } from '../ledger/trace.ts';
import type { PhotoStore } from '../photos/store.ts';
import { readAs } from '../sync/parts.ts';
import { keepFile, sendFile } from './files.ts';
import {
  readLotDocuments,
  readSellersDocuments,
  readShipmentDocuments,
  withoutKey,
  type FoundDocument,
} from './travelling.ts';

/** The records by which another organization's documents come to the caller. */
const WAYS = ['lots', 'shipments', 'suppliers'] as const;
type Way = (typeof WAYS)[number];

async function readBy(
  db: Database,
  { orgId, actor }: Caller,
  way: Way,
  id: string,
): Promise<FoundDocument[]> {
  if (way === 'lots') {
    const found = await readLotDocuments(db, orgId, await readOrg(db, orgId, (tx) => readUpstream(tx, id)));
    return found.filter(({ about }) => mayHandle(actor.roles, about));
  }
  const stored = await readOrg(db, orgId, (tx) =>
    tx.selectFrom(way).select('partner_org_id').where('id', '=', id).executeTakeFirst(),
  );
  const { partner_org_id } = stored ?? refuse('no_such_record');
  if (way === 'shipments') return readShipmentDocuments(db, orgId, id);
  return partner_org_id ? readSellersDocuments(db, orgId, partner_org_id) : [];
}

export const documentRoutes: Routes<{ db: Database; photos: PhotoStore }> = (app, { db, photos }) => {
  const config = { access: DOCUMENT_ROLES };

  app.put(
    '/api/documents/file',
    {
      config: { ...config, admitsSections: true },
      bodyLimit: MAX_DOCUMENT_BYTES,
      schema: {
        summary: 'Stores a PDF, JPEG or PNG that is sent as application/octet-stream, for `document.create`',
        response: { 200: z.object({ file_key: z.string() }) },
      },
    },
    async ({ caller, body }) => ({
      file_key: await keepFile(photos, caller.orgId, caller.actor.user_id, body),
    }),
  );

  app.get(
    '/api/documents/:id/file',
    {
      config: { ...config, admitsSections: true },
      schema: { summary: "The file of one of the caller's documents", params: idParams },
    },
    async ({ caller, params }, reply) => {
      const found = await readAs(db, caller, (tx) =>
        tx
          .selectFrom('documents')
          .select(['about', 'file_key'])
          .where('id', '=', recordId(params))
          .executeTakeFirst(),
      );
      if (!found?.file_key || !mayHandle(caller.actor.roles, found.about)) refuse('no_such_record');
      return sendFile(reply, photos, found.file_key);
    },
  );

  for (const way of WAYS) {
    app.get(
      `/api/${way}/:id/documents`,
      {
        config,
        schema: {
          summary:
            'The documents that sellers let travel with it. For a lot, also the own ones that bear on it.',
          params: idParams,
          response: { 200: z.object({ items: z.array(travellingDocumentSchema) }) },
        },
      },
      async ({ caller, params }) => ({
        items: (await readBy(db, caller, way, recordId(params))).map(withoutKey),
      }),
    );

    app.get(
      `/api/${way}/:id/documents/:document`,
      {
        config,
        schema: {
          summary: 'The file of one of those documents',
          params: idParams.extend({ document: z.string() }),
        },
      },
      async ({ caller, params }, reply) => {
        const found = (await readBy(db, caller, way, recordId(params))).find(
          ({ id }) => id === params.document,
        );
        return sendFile(reply, photos, found?.file_key ?? refuse('no_such_record'));
      },
    );
  }
};
