import { z } from 'zod';
import { notePartner } from '../base/organizations/partners.ts';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import type { OrgType } from '../engine/organization.ts';
import { classed } from '../engine/personal-fields.ts';
import { refuse } from '../engine/refusals.ts';
import { MANAGER_ROLES } from '../engine/roles.ts';
import { compileForm } from '../forms/compile.ts';
import { forms, type FormRecord } from '../forms/records.ts';
import { daysAfter } from '../values/calendar.ts';
import { msg } from '../values/text.ts';
import { needSupplier, supplierNamed, supplierOfPartner } from './find.ts';
import {
  invitations,
  INVITEES,
  supplierRequests,
  suppliers,
  type Invitation,
  type Invitee,
  type SupplierRequest,
} from './records.ts';
import { passOnRequest } from './requests.ts';

export const MAX_INVITATION_DAYS = 90;

export const invitationInput = z.strictObject({
  id: input.id,
  invitee: z.enum(INVITEES),
  name: input.name,
  supplier_id: input.id.nullish().describe('For a supplier. Without it, the name finds or makes its record.'),
  form_id: input.id.nullish(),
  expires: input.day,
});

/** The kinds of organization that each invitee may be. */
export const INVITEE_TYPES: Record<Invitee, readonly OrgType[]> = {
  supplier: ['producer_org', 'trader', 'processor'],
  buyer: ['trader', 'processor', 'retailer'],
  auditor: ['auditor'],
  standard_body: ['standard_body'],
};

export const isOpenOn = ({ deleted_at, joined_org_id, expires }: Invitation, today: string): boolean =>
  !deleted_at && !joined_org_id && today <= expires;

/** Someone without an account has no device, on which photos, signatures and maps are kept. */
export const fitsLink = ({
  about,
  state,
  definition,
}: Pick<FormRecord, 'about' | 'state' | 'definition'>): boolean =>
  about === 'supplier' &&
  state === 'published' &&
  !compileForm(definition).slots.some(({ item }) => /^(image|signature|geo)/.test(item.type));

/** Sent by the server alone, which makes the link's secret. */
export const createInvitation = defineCommand({
  type: 'invitation.create',
  writes: [invitations],
  summary: 'Records a link for another business.',
  schema: invitationInput.extend({ secret_hash: classed(input.name, 'open') }),
  roles: ['admin'],
  reads: (_, view) => view.all(suppliers),
  decide({ supplier_id, form_id, ...invitation }, context) {
    if (context.get(invitations, invitation.id)) refuse('id_taken', { field: 'id' });
    if (
      invitation.expires < context.today ||
      invitation.expires > daysAfter(context.today, MAX_INVITATION_DAYS)
    )
      refuse('invitation_days', { field: 'expires', maximum: MAX_INVITATION_DAYS });
    if (invitation.invitee !== 'supplier') return void context.insert(invitations, invitation);
    if (form_id && !fitsLink(context.need(forms, form_id, 'form_id')))
      refuse('form_unfit_for_link', { field: 'form_id' });
    const supplier = supplier_id
      ? needSupplier(context, supplier_id)
      : supplierNamed(context, invitation.name);
    context.insert(invitations, { ...invitation, form_id, supplier_id: supplier.id });
  },
});

export const revokeInvitation = defineCommand({
  type: 'invitation.revoke',
  label: msg('Link revoked'),
  summary: 'Ends a link for good. What was sent through it stays.',
  schema: z.strictObject({ id: input.id }),
  roles: MANAGER_ROLES,
  reads: ({ id }, view) => void view.get(invitations, id),
  decide({ id }, context) {
    if (!context.need(invitations, id, 'id').deleted_at)
      context.update(invitations, id, { deleted_at: context.now });
  },
});

/** Sent by the server alone, in the books of whoever invited. */
export const acceptInvitation = defineCommand({
  type: 'invitation.accept',
  summary: 'Spends a link. A supplier or a buyer becomes a partner.',
  schema: z.strictObject({ id: input.id, org_id: input.id }),
  roles: ['admin'],
  reads: ({ id }, view) => void view.get(invitations, id),
  decide({ id, org_id }, context) {
    const invitation = context.need(invitations, id, 'id');
    if (!isOpenOn(invitation, context.today)) refuse('invitation_ended');
    if (org_id === context.orgId) refuse('partner_is_self');
    const joined = context.otherOrganization(org_id) ?? refuse('no_such_organization');
    const { name, code, type, country } = joined.org;
    if (!INVITEE_TYPES[invitation.invitee].includes(type)) refuse('invitation_for_other_kind');
    context.update(invitations, id, { joined_org_id: org_id, joined_name: name, joined_code: code });
    if (invitation.invitee !== 'supplier' && invitation.invitee !== 'buyer') return;

    const agreed = { added_by_us: true, added_by_them: true };
    notePartner(context, org_id, { ...agreed, name });
    notePartner(joined, context.orgId, { ...agreed, name: context.org.name });
    if (!invitation.supplier_id) return void supplierOfPartner(joined, context.orgId);
    const supplier = needSupplier(context, invitation.supplier_id);
    // The two are not linked if the record stands for another partner, or the partner has a record already. A
    // manager can merge them.
    const isKnown = context.all(suppliers).some(({ partner_org_id }) => partner_org_id === org_id);
    if (supplier.partner_org_id || isKnown) return void supplierOfPartner(context, org_id);
    context.update(suppliers, supplier.id, { partner_org_id: org_id, country: supplier.country ?? country });
    for (const request of context.where(supplierRequests, 'supplier_id', supplier.id))
      if (request.state !== 'closed') passOnRequest(context, request, org_id);
  },
});

/** What the holder of a link is shown. */
export interface OpenedInvitation {
  invitee: Invitee;
  name: string;
  invited_by: string;
  expires: string;
  /** False where the server's operator adds each organization. */
  may_found: boolean;
  /** For a supplier, which may send things without an account. */
  desk?: {
    plot_count: number;
    documents: { id: string; title: string }[];
    requests: Pick<SupplierRequest, 'id' | 'topic' | 'text' | 'due' | 'state' | 'answer'>[];
    form?: Pick<FormRecord, 'id' | 'name' | 'definition'> & { is_answered: boolean };
  };
}
