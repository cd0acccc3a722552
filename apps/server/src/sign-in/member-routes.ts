import type { EnrolledDevice } from '@trace/domain/base/organizations/revocation';
import { refuse } from '@trace/domain/engine/refusals';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { namesOf } from './credentials.ts';
import type { SignInNeeds } from './identity.ts';
import { invitationMail } from './mails.ts';
import { issueOneTimeSecret } from './secrets.ts';

async function emailOf(db: Database, orgId: string, userId: string): Promise<string | null> {
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('org_id', '=', orgId)
    .where('id', '=', userId)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  return (user ?? refuse('no_such_record')).email;
}

export const memberRoutes: Routes<SignInNeeds> = (app, services) => {
  const { db, identity, mailer } = services;
  const config = { access: ['admin'] } as const;

  app.get(
    '/api/devices',
    { config, schema: { summary: 'The devices that have signed in, with their last sync' } },
    async ({ caller }): Promise<{ items: EnrolledDevice[]; next: null }> => ({
      items: await db
        .selectFrom('devices')
        .select(['id', 'user_id', 'prefix', 'credential_id', 'enrolled_at', 'last_sync_at'])
        .where('org_id', '=', caller.orgId)
        .orderBy('last_sync_at', (order) => order.desc().nullsLast())
        .execute(),
      next: null,
    }),
  );

  // A sign-in service sends its own invitations, and its rules for signing in must not be got around.
  if (identity.hosted) return;

  app.post(
    '/api/users/:id/invitation',
    {
      config: { ...config, rateLimit: { max: 60, timeWindow: '1 minute' } },
      schema: {
        summary: 'Tell a user by email where to sign in',
        params: idParams,
        querystring: z.object({ language: z.string().max(35).optional() }),
      },
    },
    async ({ caller: { orgId }, params, query }) => {
      const id = recordId(params);
      const to = (await emailOf(db, orgId, id)) ?? refuse('field_required', { field: 'email' });
      const { org_name } = await namesOf(db, orgId, id);
      await mailer.send({ to, ...invitationMail(org_name, `${services.publicUrl}/sign-in`, query.language) });
      return { delivery: mailer.delivery };
    },
  );

  app.post(
    '/api/users/:id/pass',
    { config, schema: { summary: 'A one-time sign-in link for a user who has no email', params: idParams } },
    async ({ caller: { orgId }, params }) => {
      const id = recordId(params);
      if (await emailOf(db, orgId, id)) refuse('user_has_email');
      return {
        url: `${services.publicUrl}/sign-in?token=${await issueOneTimeSecret(db, 'pass', `${orgId} ${id}`)}`,
      };
    },
  );
};
