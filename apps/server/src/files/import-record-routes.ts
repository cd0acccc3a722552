import { Readable } from 'node:stream';
import { explain } from '@trace/domain/engine/refusals';
import { undoerRoles } from '@trace/domain/imports/commands';
import { IMPORT_KINDS } from '@trace/domain/imports/kinds';
import { importRows, type Import } from '@trace/domain/imports/records';
import { distinct, pagesOf, type Read } from '@trace/formats/files/stored';
import { csvWriter } from '@trace/formats/grids/grid';
import { MEDIA_TYPES } from '@trace/formats/grids/kinds';
import { z } from 'zod';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import type { FileNeeds } from './reading.ts';
import { booksOf, findImport, MOST_KEPT_LISTED, undoImport } from './undo.ts';

const accountSchema = z.object({
  removed: z.int().describe('New rows that are voided or archived.'),
  set_back: z.int(),
  kept: z.int(),
  rows: z
    .array(
      z.object({
        line: z.int(),
        place: z.string().nullable(),
        title: z.string().nullable(),
        code: z.string(),
        details: z.record(z.string(), z.unknown()),
        message: z.string(),
      }),
    )
    .describe(`The first ${MOST_KEPT_LISTED} that are kept, wholly or in part.`),
});

async function* savedRowsOf(read: Read, { id, headers }: Import): AsyncGenerator<Uint8Array> {
  const writer = csvWriter();
  const next = pagesOf(read, { table: 'import_rows', columns: ['cells'], among: { import_id: [id] } });
  for (let rows = await next(); rows; rows = await next())
    yield writer.add([headers, ...rows.flatMap(({ cells }) => (cells ? [cells] : []))]);
}

export const importRecordRoutes: Routes<FileNeeds> = (app, services) => {
  app.post(
    '/api/imports/:id/undo',
    {
      config: { access: distinct(IMPORT_KINDS.flatMap(undoerRoles)), admitsSections: true },
      schema: {
        summary: 'Undo an import, but for the rows that later work rests on',
        params: idParams,
        querystring: z.strictObject({
          dry_run: z.stringbool().default(false).describe('Gives the account, and changes nothing.'),
        }),
        response: { 200: accountSchema },
      },
    },
    async ({ caller, params, query }) => {
      const account = await undoImport(services, caller, recordId(params), query.dry_run);
      return { ...account, rows: account.rows.map((row) => ({ ...row, message: explain(row) })) };
    },
  );

  app.get(
    '/api/imports/:id/file.csv',
    {
      config: { access: ['admin', ...importRows.readers], admitsSections: true },
      schema: { summary: 'The rows that an import saved, as its file had them', params: idParams },
    },
    async ({ caller, params }, reply) => {
      const read = booksOf(services, caller);
      const found = await findImport(read, recordId(params));
      return reply
        .type(MEDIA_TYPES.csv)
        .header('content-disposition', 'attachment; filename="import.csv"')
        .send(Readable.from(savedRowsOf(read, found), { objectMode: false }));
    },
  );
};
