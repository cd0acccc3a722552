import { finished, Readable } from 'node:stream';
import { input } from '@trace/domain/engine/input';
import { refuse, refuseValue } from '@trace/domain/engine/refusals';
import { FIELD_ROLES } from '@trace/domain/engine/roles';
import { IMPORT_KINDS } from '@trace/domain/imports/kinds';
import { differenceSchema } from '@trace/domain/imports/records';
import { requirementCommands } from '@trace/domain/standards/requirements';
import { REGISTRY_COLUMNS } from '@trace/formats/exports/registry-columns';
import { checkSize, MAX_BYTES } from '@trace/formats/files/limits';
import { EXPORTS, MEDIA_TYPES, type ExportKind } from '@trace/formats/grids/kinds';
import { plain } from '@trace/formats/sheets/sheet';
import { z } from 'zod';
import type { App, Routes } from '../http/routes.ts';
import { narrowedTo, sectionFilter } from '../sync/parts.ts';
import { archiveOf } from './archive.ts';
import type { FileNeeds } from './reading.ts';
import { importFile, startExport } from './run-task.ts';

const likeness = z.enum(['add', 'replace']);

const importQuery = z.strictObject({
  name: z.string().max(200).default('The file'),
  dry_run: z.stringbool().default(false).describe('Runs every rule on the rows, and saves nothing.'),
  consent_held: z.stringbool().optional().describe('States that the consent of these producers is held.'),
  paid: z.stringbool().optional().describe('Whether the purchases of a file with no such column are paid.'),
  commodity_id: input.id.optional(),
  facility_id: input.id.optional(),
  producer_id: input.id.optional(),
  standard_id: input.id.optional(),
  currency: input.currency.optional(),
  crs: z.string().max(4000).optional().describe('An EPSG code or a PROJ definition.'),
  swap: z.stringbool().optional().describe('Whether latitude and longitude are the wrong way round.'),
  decimal: z.enum(['.', ',']).optional(),
  dates: z.enum(['dmy', 'mdy']).optional(),
  unit_ha: z.coerce
    .number()
    .positive()
    .max(100)
    .optional()
    .describe('The hectares in a local unit, such as the manzana.'),
  similar: likeness
    .optional()
    .describe('Whether a row that resembles a stored record is a further one, or corrects it.'),
  decided: z.string().max(8000).optional().describe('JSON: the same for single rows, by line.'),
  sheet: z.string().max(200).optional().describe('The one sheet of a workbook to read.'),
  columns: z.string().max(4000).optional().describe('JSON: the header of each field that is guessed wrong.'),
});

const rowSchema = z.object({
  line: z.int(),
  place: z.string().optional().describe('Its sheet and row, where `line` only counts the rows.'),
  title: z.string(),
});

const reportSchema = z.object({
  id: z
    .guid()
    .nullable()
    .describe("Of the import's record. A dry run, or a file that changes nothing, leaves none."),
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  refused: z.int(),
  columns: z.record(z.string(), z.string()),
  remembered: z.array(z.string()).describe('The headers that were read as in an earlier import.'),
  unread: z.object({ sheets: z.array(z.string()), columns: z.array(z.string()) }),
  rows: z
    .array(
      rowSchema.extend({
        notes: z.array(z.string()),
        problems: z.array(z.object({ code: z.string(), message: z.string() })),
      }),
    )
    .describe('Those with problems or notes.'),
  changed: z
    .array(rowSchema.extend({ differences: z.array(differenceSchema) }))
    .describe('Those that say otherwise than their records, refused ones too.'),
});

function objectIn<Value>(field: string, value: z.ZodType<Value>, json = '{}'): Record<string, Value> {
  try {
    return z.record(z.string(), value).parse(JSON.parse(json));
  } catch {
    return refuseValue(field, 'object');
  }
}

/** A header that was mistyped must not leave its column, such as the phone numbers, in the file. */
function headersIn(list = ''): string[] {
  const headers = Object.values(REGISTRY_COLUMNS).flat();
  return list
    .split(',')
    .filter(plain)
    .map(
      (name) =>
        headers.find((header) => plain(header) === plain(name)) ??
        refuse('bad_request', { problem: `the registry has no column "${name.slice(0, 60)}"` }),
    );
}

function addImports(app: App, services: FileNeeds): void {
  // The body is the file, whatever type the sender calls it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
  for (const kind of IMPORT_KINDS) {
    app.post(
      `/api/imports/${kind}`,
      {
        config: {
          access: kind === 'checklist' ? requirementCommands.create.roles : FIELD_ROLES,
          admitsSections: true,
        },
        bodyLimit: MAX_BYTES,
        preParsing: async ({ headers }) => checkSize(Number(headers['content-length'])),
        schema: {
          summary: `Import ${kind} from the file that is the body`,
          querystring: importQuery,
          response: { 200: reportSchema },
        },
      },
      async (
        { caller, body, headers, query: { name, sheet, dry_run, columns, decided, ...choices } },
        reply,
      ) => {
        if (headers['content-type']?.startsWith('multipart/'))
          refuse('bad_request', { problem: 'send the file itself as the body, not a form' });
        const bytes = body instanceof Uint8Array ? body : refuse('file_empty');
        const report = await importFile(services, caller, {
          kind,
          bytes,
          name,
          sheet,
          dry_run,
          choices,
          columns: objectIn('columns', z.string().nullable(), columns),
          decided: objectIn('decided', likeness, decided),
          sender: { orgId: caller.orgId, actor: caller.actor },
        });
        return reply.type('application/json').send(Buffer.from(report) as never);
      },
    );
  }
}

export const fileRoutes: Routes<FileNeeds> = (app, services) => {
  void app.register(async (scope) => addImports(scope as unknown as App, services));

  for (const kind of Object.keys(EXPORTS) as ExportKind[]) {
    for (const format of EXPORTS[kind]) {
      const querystring = z
        .object(
          kind === 'registry'
            ? {
                without: z
                  .string()
                  .max(2000)
                  .optional()
                  .describe('Headers to leave out, separated by commas.'),
              }
            : {},
        )
        .extend({ section: sectionFilter });
      app.get(
        `/api/exports/${kind}.${format}`,
        {
          config: { access: ['admin', ...FIELD_ROLES], admitsSections: true },
          schema: { summary: `Export ${kind} as ${format}`, querystring },
        },
        async ({ caller, query, method }, reply) => {
          const without = headersIn((query as { without?: string }).without);
          const spool = await startExport(services, narrowedTo(caller, query.section), {
            kind,
            format,
            without,
          });
          finished(reply.raw, () => void spool.close());
          // Any row may be too much for a workbook, and a refusal must come before the first byte.
          await (format === 'xlsx' ? spool.filled : spool.begun).catch((error: unknown) => {
            // Whoever asked has left, which is no fault.
            if (!spool.isClosed) throw error;
          });
          const file = spool.isClosed || method === 'HEAD' ? [] : spool.nextPart();
          return reply
            .type(MEDIA_TYPES[format])
            .header('content-disposition', `attachment; filename="${kind}.${format}"`)
            .send(Readable.from(file, { objectMode: false }));
        },
      );
    }
  }

  app.get(
    '/api/exports/everything.zip',
    { config: { access: ['admin'] }, schema: { summary: 'All records, the audit log and the photos' } },
    ({ caller, method }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="everything.zip"')
        .send(method === 'HEAD' ? Readable.from([]) : archiveOf(services, caller)),
  );
};
