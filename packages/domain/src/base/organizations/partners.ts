import { z } from 'zod';
import { defineCommand, type Books, type View } from '../../engine/command.ts';
import { input } from '../../engine/input.ts';
import { organizations } from '../../engine/organization.ts';
import type { Fields } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { msg } from '../../values/text.ts';
import { DISCLOSURES, partners, type Partner } from './records.ts';

const partnerRow = (view: View, orgId: string): Partner | undefined =>
  view.where(partners, 'partner_org_id', orgId)[0];

export const isActivePartner = (partner: Partner): boolean => partner.added_by_us && partner.added_by_them;

export function needPartner(view: View, orgId: string, field: string): Partner {
  const partner = partnerRow(view, orgId);
  return partner && isActivePartner(partner) ? partner : refuse('not_a_partner', { field });
}

export function notePartner(books: Books, orgId: string, fields: Partial<Fields<typeof partners>>): void {
  const stored = partnerRow(books, orgId);
  if (stored) books.update(partners, stored.id, fields);
  else books.insert(partners, { ...fields, partner_org_id: orgId });
}

export const addPartner = defineCommand({
  type: 'partner.add',
  label: msg('Partner added'),
  summary: 'Adds another organization. The two are partners once each has added the other.',
  schema: z.strictObject({ org_id: input.id }),
  roles: ['admin'],
  reads({ org_id }, view) {
    partnerRow(view, org_id);
    const other = view.otherOrganization(org_id);
    if (other?.get(organizations, org_id)) partnerRow(other, view.orgId);
  },
  decide({ org_id }, context) {
    if (org_id === context.orgId) refuse('partner_is_self', { field: 'org_id' });
    const other = context.otherOrganization(org_id);
    notePartner(context, org_id, { added_by_us: true, name: other?.org.name });
    if (other) notePartner(other, context.orgId, { added_by_them: true, name: context.org.name });
  },
});

export const removePartner = defineCommand({
  type: 'partner.remove',
  label: msg('Partner removed'),
  summary: 'Declines or withdraws an invitation, or ends a partnership. What was shipped stays traceable.',
  schema: z.strictObject({ org_id: input.id }),
  roles: ['admin'],
  reads: ({ org_id }, view) => void partnerRow(view, org_id),
  decide({ org_id }, context) {
    if (!partnerRow(context, org_id)) refuse('not_a_partner', { field: 'org_id' });
    const ended = { added_by_us: false, added_by_them: false };
    notePartner(context, org_id, ended);
    const other = context.otherOrganization(org_id);
    if (other) notePartner(other, context.orgId, ended);
  },
});

export const setPartnerDisclosure = defineCommand({
  type: 'partner.set_disclosure',
  label: msg('Default disclosure'),
  summary: 'Sets how much of their origin dispatches to a partner disclose by default.',
  schema: z.strictObject({ org_id: input.id, default_disclose: z.enum(DISCLOSURES) }),
  roles: ['admin'],
  reads: ({ org_id }, view) => void partnerRow(view, org_id),
  decide({ org_id, default_disclose }, context) {
    context.update(partners, needPartner(context, org_id, 'org_id').id, { default_disclose });
  },
});
