import { foundingInput } from '@trace/domain/base/organizations/founding';
import { needChecked } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import {
  acceptInvitation,
  createInvitation,
  invitationInput,
  INVITEE_TYPES,
  type OpenedInvitation,
} from '@trace/domain/suppliers/invitations';
import { idFromName } from '@trace/domain/values/ids';
import { z } from 'zod';
import { createOrganization } from '../base/create.ts';
import type { Routes } from '../http/routes.ts';
import { hashOf, newSecret } from '../http/secrets.ts';
import { isWithinServerLimit } from '../http/server-rate-limit.ts';
import { startSession } from '../sign-in/credentials.ts';
import type { SignInNeeds } from '../sign-in/identity.ts';
import { runAsServer } from '../sync/push.ts';
import { needOpenLink, readDesk } from './links.ts';

/** Far more than a buyer brings in a day, and few enough that links cannot fill a server with organizations. */
const LINKS = { max: 300, windowMs: 86_400_000 };

const tokenInput = z.string().max(200);

export const invitationRoutes: Routes<SignInNeeds> = (app, services) => {
  const { db, config } = services;
  const mayFound = config.FOUNDING_BY_LINK !== 'false';
  const open = { access: 'public', rateLimit: { max: 60, timeWindow: '1 minute' } } as const;

  app.post(
    '/api/invitations',
    {
      config: { access: ['admin'] },
      attachValidation: true,
      schema: {
        summary:
          'Makes a link for a supplier, a buyer, an auditing body or a standard setter. It is shown only once.',
        body: invitationInput,
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async ({ caller: { orgId }, body }) => {
      const invitation = needChecked(invitationInput, body);
      if (!(await isWithinServerLimit(db, `links of ${orgId}`, LINKS)))
        refuse('too_many_requests', { retry_after: 3600 });
      const token = newSecret('join');
      await runAsServer(services, orgId, createInvitation, { ...invitation, secret_hash: hashOf(token) });
      return { url: `${services.publicUrl}/join?token=${token}` };
    },
  );

  app.post(
    '/api/invitations/accept',
    {
      config: { access: ['admin'] },
      schema: {
        summary: "Accepts a link for the caller's organization",
        body: z.object({ token: tokenInput }),
      },
    },
    async ({ caller, body }) => {
      const { id, org_id } = await needOpenLink(db, body.token);
      await runAsServer(services, org_id, acceptInvitation, { id, org_id: caller.orgId });
      return {};
    },
  );

  app.post(
    '/auth/invitation',
    {
      config: open,
      schema: { summary: 'What a link offers and asks for', body: z.object({ token: tokenInput }) },
    },
    async ({ body }): Promise<OpenedInvitation> => {
      const link = await needOpenLink(db, body.token);
      const { invitee, name, invited_by, expires } = link;
      return { invitee, name, invited_by, expires, may_found: mayFound, desk: await readDesk(db, link) };
    },
  );

  app.post(
    '/auth/invitation/organization',
    {
      config: open,
      schema: {
        summary: 'Founds an organization by a link',
        body: z.object({ token: tokenInput, organization: z.unknown() }),
      },
    },
    async ({ body }) => {
      const { id, org_id, invitee } = await needOpenLink(db, body.token);
      if (!mayFound) refuse('founding_is_off');
      const founding = needChecked(foundingInput, body.organization);
      if (!INVITEE_TYPES[invitee].includes(founding.type))
        refuse('invitation_for_other_kind', { field: 'type' });
      // The ids follow from the link, so that it founds one organization however often it is sent.
      const ids = {
        org_id: idFromName(`${org_id} ${id} organization`),
        user_id: idFromName(`${org_id} ${id} admin`),
      };
      const admin = await createOrganization(services, founding, ids);
      await runAsServer(services, org_id, acceptInvitation, { id, org_id: admin.org_id });
      // Nobody has proved that the address is theirs, so the session opens no other organization that has it.
      return startSession(db, admin, null);
    },
  );
};
