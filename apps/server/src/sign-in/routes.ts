import type { SetupLink, SignInOptions } from '@trace/domain/base/organizations/session';
import { input } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { z } from 'zod';
import { createOrganization, hasOrganizations } from '../base/create.ts';
import type { Routes } from '../http/routes.ts';
import { isWithinServerLimit } from '../http/server-rate-limit.ts';
import { joinFamily, startSession } from './credentials.ts';
import { demoPersonas } from './demo-personas.ts';
import type { SignInNeeds } from './identity.ts';
import { isLiveSecret, spendOneTimeSecret } from './secrets.ts';
import { tokenRoutes } from './token-routes.ts';

/**
 * The limit counts for each route and network address. It is generous, since a whole office may sign in from
 * one address.
 */
export const OPEN_DOOR = { access: 'public', rateLimit: { max: 120, timeWindow: '1 minute' } } as const;

/** So that one caller cannot have this server mail the world. Mistyped addresses stay far below it. */
const LINKS_FOR_STRANGERS = { max: 10, windowMs: 3_600_000 };

const secret = z.string().max(4000);
const returning = z.object({
  app: z.boolean().optional().describe('Return to the phone app.'),
  challenge: z.string().max(200).optional().describe('PKCE, by SHA-256.'),
});

const linkRoutes: Routes<SignInNeeds> = (app, services) => {
  const { db, identity } = services;
  const config = OPEN_DOOR;

  app.get(
    '/auth/options',
    { config: { access: 'public' }, schema: { summary: 'The ways to sign in' } },
    async (): Promise<SignInOptions> => ({
      delivery: identity.delivery,
      sends_mail: Boolean(services.config.SMTP_URL),
      has_sso: identity.hosted !== undefined,
      demo: await demoPersonas(services),
    }),
  );

  const linkRequest = returning.extend({ email: input.email, language: z.string().max(10).optional() });
  app.post(
    '/auth/link',
    { config, schema: { summary: 'Send a sign-in link', body: linkRequest } },
    async ({ body, ip }, reply) => {
      const user = await db
        .selectFrom('users')
        .select('id')
        .where('email', '=', body.email)
        .executeTakeFirst();
      // A refusal would tell the caller who is a stranger, so the mail is only left unsent.
      const isMuted = !user && !(await isWithinServerLimit(db, `strangers ${ip}`, LINKS_FOR_STRANGERS));
      await identity.sendLink({ ...body, isMuted });
      return reply.status(202).send({});
    },
  );

  const opened = z.object({
    token: secret,
    kind: z.string().max(60).optional(),
    verifier: secret.optional(),
  });
  app.post(
    '/auth/admit',
    { config, schema: { summary: "Exchange a link's token for the next step of signing in", body: opened } },
    ({ body }) => identity.admit(body),
  );

  app.post(
    '/auth/session',
    {
      config,
      schema: { summary: 'Choose the organization', body: z.object({ ticket: secret, org_id: input.id }) },
    },
    ({ body }) => identity.enter(body.ticket, body.org_id),
  );

  app.post(
    '/auth/setup/link',
    {
      config,
      schema: { summary: 'Whether a set-up link still works', body: z.object({ token: secret }) },
    },
    async ({ body }): Promise<SetupLink> => {
      if (await hasOrganizations(db)) return { state: 'used' };
      return { state: (await isLiveSecret(db, 'setup', body.token)) ? 'open' : 'expired' };
    },
  );

  app.post(
    '/auth/setup',
    {
      config,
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

const hostedRoutes: Routes<SignInNeeds> = (app, { identity: { hosted } }) => {
  if (!hosted) return;
  const config = OPEN_DOOR;

  app.post(
    '/auth/sso',
    {
      config,
      schema: {
        summary: "Where an organization's single sign-on starts",
        body: returning.extend({ org_code: input.code.toUpperCase() }),
      },
    },
    async ({ body }) => ({
      url: await hosted.ssoUrl(body),
    }),
  );

  const confirmation = z.object({
    ticket: secret,
    org_id: input.id,
    member_id: input.name,
    method: z.enum(['sms', 'totp']),
    code: input.code,
  });
  app.post(
    '/auth/code',
    { config, schema: { summary: 'Give the second factor', body: confirmation } },
    ({ body }) => hosted.confirmCode(body),
  );

  // Every device behind a carrier's one address calls this every few minutes.
  const often = { ...config, rateLimit: { ...config.rateLimit, max: 1200 } };
  app.post(
    '/auth/refresh',
    {
      config: often,
      schema: { summary: 'A new token for a session', body: z.object({ refresh_token: secret }) },
    },
    ({ body }) => hosted.refresh(body.refresh_token),
  );
};

const sessionRoutes: Routes<SignInNeeds> = (app, { db, identity }) => {
  const config = { access: 'member', admitsSections: true } as const;

  app.get(
    '/auth/organizations',
    { config, schema: { summary: "The organizations of the session's holder" } },
    async ({ caller }) => ({
      organizations: await identity.membershipsOf(caller),
    }),
  );

  app.post(
    '/auth/switch',
    { config, schema: { summary: 'Sign in to another of them', body: z.object({ org_id: input.id }) } },
    async ({ caller, body }) => {
      const next = await identity.switchTo(caller, body.org_id);
      if (next.step === 'done') await joinFamily(db, caller, await identity.callerWith(next.token));
      return next;
    },
  );

  app.post(
    '/auth/sign-out',
    { config: { ...config, admitsEnded: true }, schema: { summary: 'End the session' } },
    async ({ caller }) => {
      await identity.signOut(caller);
      return {};
    },
  );
};

export const signInRoutes: Routes<SignInNeeds> = (app, services) => {
  for (const addRoutes of [linkRoutes, hostedRoutes, sessionRoutes, tokenRoutes]) addRoutes(app, services);
};
