import { checkRolesFit, tokenInput } from '@trace/domain/base/organizations/founding';
import { revokeAccess } from '@trace/domain/base/organizations/revocation';
import { checkSectionsFit } from '@trace/domain/base/organizations/sections';
import { refuse } from '@trace/domain/engine/refusals';
import { readOrg } from '../database/database.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { journalRows } from '../sync/journal-lines.ts';
import { runAsServer } from '../sync/push.ts';
import { cappedBy, IS_REVOKED, issueToken, OWNERS_RIGHTS, revokeCredential } from './credentials.ts';
import type { SignInNeeds } from './identity.ts';

export const tokenRoutes: Routes<SignInNeeds> = (app, services) => {
  const { db } = services;
  const config = { access: ['admin'] } as const;

  app.post(
    '/api/tokens',
    { config, schema: { summary: 'Create an API token. It is shown only once.', body: tokenInput } },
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
        checkSectionsFit(wanted.roles, wanted.section_ids);
        for (const [table, field] of [
          ['facilities', 'facility_ids'],
          ['sections', 'section_ids'],
        ] as const) {
          const own = await tx.selectFrom(table).select('id').where('org_id', '=', orgId).execute();
          if (!wanted[field].every((id) => own.some((each) => each.id === id)))
            refuse('not_found', { field });
        }
      });
      const issued = await issueToken(db, { ...wanted, org_id: orgId, user_id: actor.user_id });
      await journalRows(services, 'credentials', { id: issued.id });
      return issued;
    },
  );

  app.get(
    '/api/tokens',
    { config, schema: { summary: 'List the API tokens in force, with the rights that they have today' } },
    async ({ caller }) => {
      const tokens = await db
        .selectFrom('credentials')
        .innerJoin('users', (join) =>
          join.onRef('users.org_id', '=', 'credentials.org_id').onRef('users.id', '=', 'credentials.user_id'),
        )
        .select(['credentials.id', 'credentials.name', 'credentials.roles', 'credentials.facility_ids'])
        .select(['user_id', 'users.name as user_name', 'credentials.created_at', 'last_used_at'])
        .select(['credentials.section_ids', OWNERS_RIGHTS])
        .where('credentials.org_id', '=', caller.orgId)
        .where('kind', '=', 'token')
        .where('revoked_at', 'is', null)
        .where('deactivated_at', 'is', null)
        .where((eb) => eb.not(IS_REVOKED))
        .orderBy('credentials.created_at')
        .execute();
      const items = tokens.map(({ owner, ...token }) => Object.assign(token, cappedBy(owner, token)));
      return { items, next: null };
    },
  );

  app.delete(
    '/api/tokens/:id',
    { config, schema: { summary: 'Revoke an API token', params: idParams } },
    async ({ caller, params }) => {
      const credential_id = recordId(params);
      await revokeCredential(db, caller.orgId, credential_id);
      // The revocation is also stored as a record. It then reaches the admins' devices, which send it again
      // after a restore.
      await runAsServer(services, caller.orgId, revokeAccess, { credential_id });
      await services.journal.add([{ kind: 'signed_out', credential_id }]);
      return {};
    },
  );
};
