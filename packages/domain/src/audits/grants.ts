import { z } from 'zod';
import { defineCommand, isBeingEntered, type Books, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { organizations } from '../engine/organization.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { dayIn } from '../values/calendar.ts';
import { msg } from '../values/text.ts';
import { GRANT_SCOPES, grants, type Grant, type GrantScope } from './records.ts';

export const isLive = (grant: Grant, now: string): boolean =>
  !grant.revoked_at && dayIn(grant.time_zone, now) <= grant.expires;

export const opens = (grant: Grant, orgId: string, scope: GrantScope, now: string): boolean =>
  grant.to_org_id === orgId && grant.scope === scope && isLive(grant, now);

/** The books of the organizations that the acting one may audit now. On a device there are none. */
export const auditedBooks = (context: Context, orgId?: string | null): Books[] =>
  context
    .all(grants)
    .filter(
      (grant) => opens(grant, context.orgId, 'audit', context.now) && (!orgId || grant.from_org_id === orgId),
    )
    .flatMap((grant) => context.otherOrganization(grant.from_org_id) ?? []);

export const giveGrant = defineCommand({
  type: 'share.grant',
  label: msg('Access given'),
  summary: 'Lets another organization read evidence, compliance figures or totals, through a last day.',
  schema: z.strictObject({
    id: input.id,
    to_org_id: input.id,
    scope: z.enum(GRANT_SCOPES),
    project_id: input.id.nullish(),
    expires: input.day,
  }),
  roles: ['admin'],
  module: 'certification',
  makes: ({ id }) => [id],
  reads: ({ id }, view) => void view.get(grants, id),
  decide(data, context) {
    if (data.to_org_id === context.orgId) refuse('share_with_self', { field: 'to_org_id' });
    if ((data.scope === 'project') !== Boolean(data.project_id)) {
      if (data.project_id) refuseValue('project_id', 'absent');
      refuse('field_required', { field: 'project_id' });
    }
    if (data.expires < context.actedOn && isBeingEntered(context))
      refuse('share_ends_in_past', { field: 'expires' });
    const reader = context.otherOrganization(data.to_org_id);
    const { id: from_org_id, name: from_name, time_zone } = context.org;
    const to_name = reader?.need(organizations, data.to_org_id, 'to_org_id').name;
    for (const books of [context, reader])
      books?.insert(grants, { ...data, from_org_id, from_name, to_name, time_zone });
  },
});

export const revokeGrant = defineCommand({
  type: 'share.revoke',
  label: msg('Access revoked'),
  summary: 'Ends a access grant at once.',
  schema: z.strictObject({ id: input.id }),
  roles: ['admin'],
  reads: ({ id }, view) => void view.get(grants, id),
  decide({ id }, context) {
    const grant = context.need(grants, id, 'id');
    if (grant.from_org_id !== context.orgId) refuse('role_not_allowed');
    if (grant.revoked_at) return;
    for (const books of [context, context.otherOrganization(grant.to_org_id)])
      books?.update(grants, id, { revoked_at: context.now });
  },
});
