import { z } from 'zod';
import { defineCommand, isBeingEntered, type Books, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { organizations } from '../engine/organization.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { dayIn } from '../values/calendar.ts';
import { msg } from '../values/text.ts';
import { SHARE_SCOPES, shares, type Share, type ShareScope } from './records.ts';

export const isLive = (share: Share, now: string): boolean =>
  !share.revoked_at && dayIn(share.time_zone, now) <= share.expires;

export const opens = (share: Share, orgId: string, scope: ShareScope, now: string): boolean =>
  share.to_org_id === orgId && share.scope === scope && isLive(share, now);

/** The books of the organizations that the acting one may audit now. On a device there are none. */
export const auditedBooks = (context: Context, orgId?: string | null): Books[] =>
  context
    .all(shares)
    .filter(
      (share) => opens(share, context.orgId, 'audit', context.now) && (!orgId || share.from_org_id === orgId),
    )
    .flatMap((share) => context.abroad(share.from_org_id) ?? []);

export const grantShare = defineCommand({
  type: 'share.grant',
  label: msg('Access given'),
  summary: 'Lets another organization read evidence, compliance figures or totals, through a last day.',
  schema: z.strictObject({
    id: input.id,
    to_org_id: input.id,
    scope: z.enum(SHARE_SCOPES),
    project_id: input.id.nullish(),
    expires: input.day,
  }),
  roles: ['admin'],
  module: 'certification',
  makes: ({ id }) => [id],
  reads: ({ id }, view) => void view.get(shares, id),
  decide(data, context) {
    if (data.to_org_id === context.orgId) refuse('share_with_self', { field: 'to_org_id' });
    if ((data.scope === 'project') !== Boolean(data.project_id)) {
      if (data.project_id) refuseValue('project_id', 'absent');
      refuse('field_required', { field: 'project_id' });
    }
    if (data.expires < context.actedOn && isBeingEntered(context))
      refuse('share_ends_in_past', { field: 'expires' });
    const reader = context.abroad(data.to_org_id);
    const { id: from_org_id, name: from_name, time_zone } = context.org;
    const to_name = reader?.need(organizations, data.to_org_id, 'to_org_id').name;
    for (const books of [context, reader])
      books?.insert(shares, { ...data, from_org_id, from_name, to_name, time_zone });
  },
});

export const revokeShare = defineCommand({
  type: 'share.revoke',
  label: msg('Access revoked'),
  summary: 'Ends a Share at once.',
  schema: z.strictObject({ id: input.id }),
  roles: ['admin'],
  reads: ({ id }, view) => void view.get(shares, id),
  decide({ id }, context) {
    const share = context.need(shares, id, 'id');
    if (share.from_org_id !== context.orgId) refuse('role_not_allowed');
    if (share.revoked_at) return;
    for (const books of [context, context.abroad(share.to_org_id)])
      books?.update(shares, id, { revoked_at: context.now });
  },
});
