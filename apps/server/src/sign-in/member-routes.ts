import type { EnrolledDevice } from '@trace/domain/base/organizations/revocation';
import { refuse } from '@trace/domain/engine/refusals';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { IS_REVOKED, isRevoked, namesOf } from './credentials.ts';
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

/** Every live session is listed, also one that has never synced, so that an admin can end any of them. */
async function devicesOf(db: Database, orgId: string): Promise<EnrolledDevice[]> {
  const isOver = sql`(revoked_at is not null or deactivated_at is not null)`;
  const { rows } = await sql<EnrolledDevice>`
    select devices.id, devices.user_id, prefix, credential_id, enrolled_at, last_sync_at,
      ${isOver} or ${isRevoked(orgId, sql`devices.credential_id`)} as is_ended
    from devices left join credentials on credentials.org_id = ${orgId} and credentials.id::text = credential_id
    where devices.org_id = ${orgId}
    union all
    select id::text, user_id, null, id::text, created_at, null, false from credentials
    where org_id = ${orgId} and kind = 'session' and expires_at > now() and not ${isOver} and not ${IS_REVOKED}
      and not exists (select from devices where org_id = ${orgId} and credential_id = credentials.id::text)
    order by last_sync_at desc nulls last, enrolled_at`.execute(db);
  return rows;
}

export const memberRoutes: Routes<SignInNeeds> = (app, services) => {
  const { db, identity, mailer } = services;
  const config = { access: ['admin'] } as const;

  app.get(
    '/api/devices',
    { config, schema: { summary: 'The devices that have signed in, with their last sync' } },
    async ({ caller }) => ({ items: await devicesOf(db, caller.orgId), next: null }),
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
