import { compact } from '@trace/domain/compact';
import {
  APPLIED,
  deviceIdSchema,
  pushSchema,
  type Enrolment,
  type Outcome,
} from '@trace/domain/engine/protocol';
import { explain } from '@trace/domain/engine/refusals';
import { PREFIX_ALPHABET } from '@trace/domain/ledger/label';
import { CATALOGUES } from '@trace/domain/locales/catalogues';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { readOrg } from '../database/database.ts';
import { languageOf } from '../http/language.ts';
import { pageLimit, pageOf } from '../http/paging.ts';
import type { Routes } from '../http/routes.ts';
import { outcomeOf } from './audit-log.ts';
import type { Committer } from './batch.ts';
import { enrolDevice, noteSync } from './devices.ts';
import { mapStyles } from './map-styles.ts';
import { pull, ROWS_PER_PAGE } from './pull.ts';
import { push } from './push.ts';

const MAX_PUSH_BYTES = 32 * 1024 * 1024;

const outcomeSchema = z.object({
  id: z.guid(),
  status: z.int().describe('200 applied, 202 waiting, 403 not allowed, 409 conflict, 422 refused, 424 held.'),
  code: z.string().optional(),
  message: z.string().optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});

const pullSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  reset: z.enum(['roles', 'restored']).optional(),
  tables: z.array(
    z.object({ name: z.string(), count: z.int(), columns: z.record(z.string(), z.array(z.unknown())) }),
  ),
});

/** Adds the sentence for a refusal, in the request's language. */
function wordedFor(request: Pick<FastifyRequest, 'headers'>): (outcome: Outcome) => Outcome {
  const translations = CATALOGUES[languageOf(request)];
  return (outcome) => {
    const { code, details = {} } = outcome;
    return code ? { ...outcome, message: explain({ code, details }, translations) } : outcome;
  };
}

export interface SyncNeeds extends Committer {
  config: Config;
  publicUrl: string;
  /** What must be done before changes of these types are answered. */
  beforeAnswering(types: readonly string[]): Promise<void>;
}

export const syncRoutes: Routes<SyncNeeds> = (app, services) => {
  app.post(
    '/sync',
    {
      config: { access: 'member' },
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Apply changes, in order',
        body: pushSchema,
        response: {
          200: z.object({
            results: z.array(outcomeSchema),
            now: z.iso.datetime().describe("The server's time."),
          }),
        },
      },
    },
    async ({ caller, body, headers }) => {
      const results = await push(services, caller, body);

      await services.beforeAnswering(body.changes.map(({ type }) => type));
      return { results: results.map(wordedFor({ headers })), now: new Date().toISOString() };
    },
  );

  app.get(
    '/sync',
    {
      config: { access: 'member' },
      onResponse: async ({ caller }, reply) =>
        reply.statusCode === 200 ? noteSync(services.db, caller) : undefined,
      schema: {
        summary: 'The rows that changed after a cursor',
        querystring: z.object({
          since: z.string().max(400).optional(),
          limit: z.coerce.number().int().min(1).max(ROWS_PER_PAGE).optional(),
          compact: z.stringbool().optional().describe("The app's own layout, which may change."),
        }),
        response: { 200: pullSchema },
      },
    },
    async ({ caller, query }) => {
      const page = await pull(services.db, caller, query.since, query.limit);
      return query.compact ? compact(page) : page;
    },
  );

  app.post(
    '/api/devices',
    {
      config: { access: 'member' },
      schema: {
        summary: "A device's prefix for lot codes, and the address for its labels",
        body: z.object({
          device_id: deviceIdSchema,
          prefix: z
            .string()
            .regex(new RegExp(`^[${PREFIX_ALPHABET}]{2,6}$`))
            .optional(),
        }),
      },
    },
    async ({ caller, body }): Promise<Enrolment> => ({
      prefix: await enrolDevice(services.db, caller, body.device_id, body.prefix),
      public_url: services.publicUrl,
      map_styles: mapStyles(services.config),
    }),
  );

  app.get(
    '/api/changes',
    {
      config: { access: ['admin', 'ims_manager'] },
      schema: {
        summary: 'The audit log, newest first',
        querystring: z.object({
          limit: pageLimit,
          after: z.coerce.number().int().optional(),
          applied: z.stringbool().optional(),
        }),
      },
    },
    async ({ caller: { orgId }, query: { limit, after, applied }, headers }) => {
      const rows = await readOrg(services.db, orgId, (tx) =>
        tx
          .selectFrom('changes')
          .select([
            'position',
            'id',
            'type',
            'user_id',
            'device_id',
            'acted_at',
            'received_at',
            'data',
            'status',
            'code',
            'details',
          ])
          .where('org_id', '=', orgId)
          .$if(after !== undefined, (select) => select.where('position', '<', after as number))
          .$if(applied !== undefined, (select) =>
            select.where('status', applied ? '=' : '<>', sql.lit(APPLIED)),
          )
          .orderBy('position', 'desc')
          .limit(limit + 1)
          .execute(),
      );
      const { items, next } = pageOf(rows, limit, (row) => String(row.position));
      const worded = wordedFor({ headers });
      return {
        items: items.map((row) =>
          Object.assign(row, worded(outcomeOf(row)), { data: JSON.parse(row.data ?? 'null') }),
        ),
        next,
      };
    },
  );
};
