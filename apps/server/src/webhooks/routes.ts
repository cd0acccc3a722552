import { randomBytes, randomUUID } from 'node:crypto';
import { webhookInput, type Webhook } from '@trace/domain/base/webhooks';
import { readableColumns } from '@trace/domain/engine/clearance';
import { input } from '@trace/domain/engine/input';
import { refuse, refuseValue } from '@trace/domain/engine/refusals';
import { recordNamed } from '@trace/domain/modules';
import { sql } from 'kysely';
import { z } from 'zod';
import { inOrg, json, readOrg, type OrgTransaction } from '../database/database.ts';
import { pageLimit, pageOf } from '../http/paging.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { journalRows, type RowKeeper } from '../sync/journal-lines.ts';
import type { Journal } from '../sync/journal.ts';
import { mayBeAllowed } from './addresses.ts';
import { endWebhook, type DeliveryNeeds } from './deliver.ts';

const MOST_WEBHOOKS = 10;
const config = { access: ['admin'] } as const;

const liveWebhooks = (tx: OrgTransaction, orgId: string): Promise<Webhook[]> =>
  tx
    .selectFrom('webhooks')
    .select(['id', 'url', 'records', 'created_at', 'is_gone'])
    .where('org_id', '=', orgId)
    .where('ended_at', 'is', null)
    .orderBy('created_at')
    .execute();

async function needWebhook(tx: OrgTransaction, orgId: string, params: { id: string }): Promise<string> {
  const id = recordId(params);
  return (await liveWebhooks(tx, orgId)).some((each) => each.id === id) ? id : refuse('no_such_record');
}

export type WebhookNeeds = DeliveryNeeds & RowKeeper & { journal: Journal };

export const webhookRoutes: Routes<WebhookNeeds> = (app, services) => {
  const { db } = services;

  app.post(
    '/api/webhooks',
    { config, schema: { summary: 'Add a webhook. Its `secret` is given only now.', body: webhookInput } },
    async ({ caller: { orgId: org_id, actor }, body: { url, records } }) => {
      for (const record of records.map(recordNamed))
        if (!record || record.isSealed || readableColumns(record, actor.roles).length === 0)
          refuseValue('records', 'other_record');
      if (!mayBeAllowed(new URL(url), services.config.WEBHOOK_PRIVATE_RANGES))
        refuse('webhook_address_private', { field: 'url' });
      const [id, secret] = [randomUUID(), `whsec_${randomBytes(32).toString('base64')}`];
      await inOrg(db, org_id, async (tx) => {
        if ((await liveWebhooks(tx, org_id)).length >= MOST_WEBHOOKS)
          refuse('field_too_many', { maximum: MOST_WEBHOOKS });
        await tx
          .insertInto('webhooks')
          .values({ org_id, id, url, records: json([...new Set(records)]), secret })
          .execute();
      });
      await journalRows(services, 'webhooks', { org_id, id });
      return { id, secret };
    },
  );

  app.get(
    '/api/webhooks',
    { config, schema: { summary: 'List the webhooks' } },
    async ({ caller: { orgId } }) => ({
      items: await readOrg(db, orgId, (tx) => liveWebhooks(tx, orgId)),
      next: null,
    }),
  );

  app.delete(
    '/api/webhooks/:id',
    { config, schema: { summary: 'End a webhook. What waits is not sent.', params: idParams } },
    async ({ caller: { orgId }, params }) => {
      const id = await readOrg(db, orgId, (tx) => needWebhook(tx, orgId, params));
      await endWebhook(db, orgId, id);
      await services.journal.add([{ kind: 'webhook_ended', org_id: orgId, id }]);
      return {};
    },
  );

  app.get(
    '/api/webhooks/:id/deliveries',
    {
      config,
      schema: {
        summary: "A webhook's deliveries of the last 30 days with their attempts, newest first",
        params: idParams,
        querystring: z.object({ limit: pageLimit, after: input.id.optional() }),
      },
    },
    ({ caller: { orgId }, params, query: { limit, after } }) =>
      readOrg(db, orgId, async (tx) => {
        const rows = await tx
          .selectFrom('webhook_deliveries')
          .select(['id', 'type', 'created_at', 'state', 'due_at', 'attempts'])
          .where('org_id', '=', orgId)
          .where('webhook_id', '=', await needWebhook(tx, orgId, params))
          .where(
            after
              ? sql<boolean>`(created_at, id) < (select created_at, id from webhook_deliveries where org_id = ${orgId} and id = ${after})`
              : sql<boolean>`true`,
          )
          .orderBy('created_at', 'desc')
          .orderBy('id', 'desc')
          .limit(limit + 1)
          .execute();
        return pageOf(rows, limit, ({ id }) => id);
      }),
  );

  app.post(
    '/api/webhooks/:id/retry',
    {
      config,
      schema: {
        summary: 'Send all that failed or waits again now, also to a receiver that had answered 410',
        params: idParams,
      },
    },
    ({ caller: { orgId }, params }) =>
      inOrg(db, orgId, async (tx) => {
        const id = await needWebhook(tx, orgId, params);
        await tx
          .updateTable('webhooks')
          .set({ is_gone: false })
          .where('org_id', '=', orgId)
          .where('id', '=', id)
          .execute();
        await tx
          .updateTable('webhook_deliveries')
          .set({ state: 'waiting', due_at: sql`now()` })
          .where('org_id', '=', orgId)
          .where('webhook_id', '=', id)
          .where('state', '<>', 'delivered')
          .execute();
        return {};
      }),
  );
};
