import { input } from '@trace/domain/commands/input';
import { checkRolesFit, rolesInput } from '@trace/domain/organizations/founding';
import type { SignInOptions } from '@trace/domain/organizations/session';
import { refuse } from '@trace/domain/refusals';
import { z } from 'zod';
import { readOrg } from '../database/database.ts';
import { demoPersonas } from '../demo/personas.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { createOrganization, hasOrganizations } from '../organizations/create.ts';
import { issueToken, revokeCredential, startSession } from './credentials.ts';
import { enterOrganization, membershipsOf, openLink, sendLink } from './links.ts';
import { spendOneTimeSecret } from './secrets.ts';

/** Per address of the caller. A whole office may sign in from one. */
const open = { access: 'public', rateLimit: { max: 120, timeWindow: '1 minute' } } as const;
const secret = z.string().max(200);

const linkRoutes: Routes = (app, services) => {
  const { db } = services;

  app.get(
    '/auth/options',
    { config: { access: 'public' }, schema: { summary: 'The ways to sign in' } },
    async (): Promise<SignInOptions> => ({
      delivery: services.mailer.delivery,
      demo: await demoPersonas(services),
    }),
  );

  app.post(
    '/auth/link',
    { config: open, schema: { summary: 'Send a sign-in link', body: z.object({ email: input.email }) } },
    async ({ body }, reply) => {
      await sendLink(services, body.email);
      return reply.status(202).send({});
    },
  );

  app.post(
    '/auth/admit',
    {
      config: open,
      schema: {
        summary: "Exchange a link's token for a ticket and the organizations to choose from",
        body: z.object({ token: secret }),
      },
    },
    ({ body }) => openLink(db, body.token),
  );

  app.post(
    '/auth/session',
    {
      config: open,
      schema: {
        summary: 'Exchange a ticket for a session',
        body: z.object({ ticket: secret, org_id: input.id }),
      },
    },
    ({ body }) =>
      spendOneTimeSecret(db, 'ticket', body.ticket, (email) => enterOrganization(db, email, body.org_id)),
  );

  app.post(
    '/auth/setup',
    {
      config: open,
      schema: {
        summary: 'Create the first organization, with the link that the server printed',
        body: z.object({ token: secret, organization: z.unknown() }),
      },
    },
    ({ body }) =>
      spendOneTimeSecret(db, 'setup', body.token, async () => {
        if (await hasOrganizations(db)) refuse('link_expired');
        const admin = await createOrganization(services, body.organization);
        return startSession(db, admin, admin.email);
      }),
  );

  if (!services.isDemo) return;
  app.post(
    '/auth/demo',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in as a made-up person of the demo', body: z.object({ user_id: input.id }) },
    },
    async ({ body }) => {
      const persona = (await demoPersonas(services)).find(({ user_id }) => user_id === body.user_id);
      return startSession(db, persona ?? refuse('no_access'), null);
    },
  );
};

const sessionRoutes: Routes = (app, { db }) => {
  const config = { access: 'member' } as const;

  app.get(
    '/auth/organizations',
    { config, schema: { summary: "The organizations of the session's holder" } },
    async ({ caller }) => ({
      organizations: await membershipsOf(db, caller.email),
    }),
  );

  app.post(
    '/auth/switch',
    { config, schema: { summary: 'A session for another of them', body: z.object({ org_id: input.id }) } },
    ({ caller, body }) => enterOrganization(db, caller.email, body.org_id),
  );

  app.post('/auth/sign-out', { config, schema: { summary: 'End the session' } }, async ({ caller }) => {
    await revokeCredential(db, caller.orgId, caller.credentialId);
    return {};
  });
};

const tokenRoutes: Routes = (app, { db }) => {
  const config = { access: ['admin'] } as const;
  const body = z.object({
    name: input.name,
    roles: rolesInput,
    facility_ids: z.array(input.id).max(1000).default([]),
  });

  app.post(
    '/api/tokens',
    { config, schema: { summary: 'Create an API token. It is shown only once.', body } },
    async ({ caller: { orgId, actor }, body: wanted }) => {
      await readOrg(db, orgId, async (tx) => {
        checkRolesFit(
          (
            await tx
              .selectFrom('organizations')
              .select('type')
              .where('org_id', '=', orgId)
              .executeTakeFirstOrThrow()
          ).type,
          wanted.roles,
        );
        const own = await tx.selectFrom('facilities').select('id').where('org_id', '=', orgId).execute();
        if (!wanted.facility_ids.every((id) => own.some((facility) => facility.id === id)))
          refuse('not_found', { field: 'facility_ids' });
      });
      return issueToken(db, { ...wanted, org_id: orgId, user_id: actor.user_id });
    },
  );

  app.get(
    '/api/tokens',
    { config, schema: { summary: 'List the API tokens in force' } },
    async ({ caller }) => ({
      items: await db
        .selectFrom('credentials')
        .select(['id', 'name', 'roles', 'facility_ids', 'user_id', 'created_at'])
        .where('org_id', '=', caller.orgId)
        .where('kind', '=', 'token')
        .where('revoked_at', 'is', null)
        .orderBy('created_at')
        .execute(),
      next: null,
    }),
  );

  app.delete(
    '/api/tokens/:id',
    { config, schema: { summary: 'Revoke an API token', params: idParams } },
    async ({ caller, params }) => {
      await revokeCredential(db, caller.orgId, recordId(params));
      return {};
    },
  );
};

export const signInRoutes: Routes = (app, services) => {
  for (const addRoutes of [linkRoutes, sessionRoutes, tokenRoutes]) addRoutes(app, services);
};
