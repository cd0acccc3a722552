import { compact } from '@trace/domain/compact';
import { cursorInput, formatMark, parseCursor, parseMark } from '@trace/domain/engine/cursor';
import { input } from '@trace/domain/engine/input';
import {
  APPLIED,
  deviceIdSchema,
  pushSchema,
  type Enrolment,
  type Outcome,
  type Pull,
  type Push,
} from '@trace/domain/engine/protocol';
import { explain, refuse } from '@trace/domain/engine/refusals';
import { PREFIX_ALPHABET } from '@trace/domain/ledger/label';
import { CATALOGUES } from '@trace/domain/locales/catalogues';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { readOrg } from '../database/database.ts';
import { readSetting } from '../database/settings.ts';
import type { Caller } from '../http/caller.ts';
import { fewAtOnce } from '../http/few-at-once.ts';
import { languageOf } from '../http/language.ts';
import { pageLimit, pageOf } from '../http/paging.ts';
import type { Routes } from '../http/routes.ts';
import { outcomeOf } from './audit-log.ts';
import type { Committer } from './batch.ts';
import { checkOwnDevice, databaseKeyOf, enrolDevice, noteSync } from './devices.ts';
import { JOURNALLED, withMergedTwins, type Journal } from './journal.ts';
import { mapStyles } from './map-styles.ts';
import { readOlder } from './older.ts';
import { giveUp, sentBy } from './open-changes.ts';
import { fitPage } from './page-size.ts';
import { headOf, isInHistory, pull, ROWS_PER_PAGE } from './pull.ts';
import { MAX_PUSH_BYTES, push, senderOf } from './push.ts';
import { IS_UNSEALED } from './server-commands.ts';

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
  gone: z
    .record(z.string(), z.array(z.guid()))
    .optional()
    .describe("By table, the rows that are no longer the caller's."),
});

const markInput = cursorInput.transform(
  (text) => parseMark(text) ?? refuse('bad_request', { problem: 'follows is not a mark of this server' }),
);

const pullQuery = z.object({
  since: cursorInput.optional(),
  limit: z.coerce.number().int().min(1).max(ROWS_PER_PAGE).default(ROWS_PER_PAGE),
  bytes: z.coerce.number().int().min(1000).optional().describe('The most that a page may take, compressed.'),
  recent: z.stringbool().optional().describe('Leaves out what was over before the last season began.'),
  from: input.day.optional().describe('With `recent`: an earlier day to go back to.'),
  lacks: z
    .string()
    .max(8000)
    .transform((text) => text.split(','))
    .optional()
    .describe(
      "Columns that the caller's rows lack, as `table.column`. The rows that have values in them come again.",
    ),
  follows: markInput.optional().describe('The `mark` of the last push.'),
  sent_at: pushSchema.shape.sent_at,
  compact: z.stringbool().optional().describe("The app's own layout, which may change."),
});

/** A full page takes tens of megabytes to build, and a day's training brings many new devices at once. */
const asLongPullOf = fewAtOnce(2);

const OWN_PART = { access: 'member', admitsSections: true } as const;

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
  journal: Journal;
  /** What must be done before an organization is told that changes of these types were applied. */
  beforeAnswering(orgId: string, types: readonly string[]): Promise<void>;
}

/**
 * The sender's clock at the time of a push. If a program does not give it, the time of its last change stands
 * in.
 */
const clockOf = ({ sent_at, changes }: Push): string | undefined => sent_at ?? changes.at(-1)?.updated_at;

async function receive(services: SyncNeeds, caller: Caller, body: Push): Promise<Outcome[]> {
  const { db, journal, clock } = services;
  const [{ orgId }, sender] = [caller, senderOf(caller, body.device_id)];
  await checkOwnDevice(db, caller, body.device_id);
  await clock.hear(clockOf(body));
  if (body.withdrawn?.length) {
    const ids = await giveUp(db, orgId, body.withdrawn, 'withdrawn', sentBy(sender));
    if (ids.length > 0) await journal.add([{ kind: 'given_up', org_id: orgId, ids, code: 'withdrawn' }]);
  }
  const results = await push(services, caller, body);
  const applied = body.changes.filter((_, index) => results[index]?.status === APPLIED);
  await journal.add(
    (
      await withMergedTwins(
        db,
        orgId,
        applied.filter(({ type }) => JOURNALLED.has(type)),
      )
    ).map((change) => ({ kind: 'change', sender, change, at: clock.now() })),
  );
  await services.beforeAnswering(
    orgId,
    applied.map(({ type }) => type),
  );
  return results;
}

export const syncRoutes: Routes<SyncNeeds> = (app, services) => {
  app.post(
    '/sync',
    {
      config: OWN_PART,
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Apply changes, in order',
        body: pushSchema,
        response: {
          200: z.object({
            results: z.array(outcomeSchema),
            now: z.iso.datetime().describe("The server's time."),
            mark: z.string().describe('Where the feed now stands. A later call may give it as `follows`.'),
            restored: z
              .literal(true)
              .optional()
              .describe('A restore has taken the push that `follows` names. Send that again first.'),
          }),
        },
      },
    },
    async ({ caller, body, headers }) => {
      const { db } = services;
      const follows = body.follows && markInput.parse(body.follows);
      const isLost =
        follows && !(await readOrg(db, caller.orgId, (tx) => isInHistory(tx, caller.orgId, follows)));
      const results = isLost ? [] : await receive(services, caller, body);
      return {
        results: results.map(wordedFor({ headers })),
        now: new Date().toISOString(),
        mark: formatMark(await readOrg(db, caller.orgId, (tx) => headOf(tx, caller.orgId))),
        restored: isLost || undefined,
      };
    },
  );

  app.get(
    '/sync',
    {
      config: OWN_PART,
      onResponse: async ({ caller }, reply) =>
        reply.statusCode === 200 ? noteSync(services.db, caller) : undefined,
      schema: {
        summary: 'The rows that changed after a cursor',
        querystring: pullQuery,
        response: { 200: pullSchema },
      },
    },
    async ({ caller, query }, reply) => {
      await services.clock.hear(query.sent_at);
      async function read(limit: number): Promise<Pull> {
        const page = await pull(services, caller, query, limit);
        return query.compact ? compact(page) : page;
      }
      const fit = (): Promise<string> => fitPage(read, query.limit, query.bytes);
      const isLong = !query.since || parseCursor(query.since)?.page;
      return reply
        .type('application/json')
        .send((await (isLong ? asLongPullOf(caller.orgId, fit) : fit())) as never);
    },
  );

  app.get(
    '/sync/older',
    {
      config: OWN_PART,
      schema: {
        summary: 'The rows about one producer, lot, visit, round or payment run that were over before a day',
        querystring: z.object({
          subject: input.code.describe("The record's id, or a lot's code."),
          since: input.day,
        }),
        response: { 200: pullSchema.pick({ tables: true }) },
      },
    },
    async ({ caller, query }) => ({
      tables: await readOlder(services.db, caller, query.subject, query.since),
    }),
  );

  app.post(
    '/api/devices',
    {
      config: OWN_PART,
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
      restored_at: await readSetting(services.db, 'restored_at'),
    }),
  );

  app.get(
    '/api/database-key',
    {
      config: OWN_PART,
      schema: { summary: "The key of the signed-in user's database in the phone app. No API token gets it." },
    },
    async ({ caller }) => ({ key: await databaseKeyOf(services.db, caller) }),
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
          .where(IS_UNSEALED)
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
