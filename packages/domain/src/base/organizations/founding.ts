import { countries, type TCountryCode } from 'countries-list';
import { z } from 'zod';
import { defineCommand } from '../../engine/command.ts';
import { coded, input, rolesInput, timeZoneInput } from '../../engine/input.ts';
import { MODULES, ORG_TYPES, organizations } from '../../engine/organization.ts';
import { classed } from '../../engine/personal-fields.ts';
import { refuse } from '../../engine/refusals.ts';
import { founderRoles, rolesOpenTo } from '../../engine/roles.ts';
import { sectionIdsInput, users } from './records.ts';

export const foundingInput = z.strictObject({
  name: input.name,
  /** It starts every lot code. */
  code: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => /^[A-Z][A-Z0-9]{1,5}$/.test(code), coded('org_code_invalid')),
  type: z.enum(ORG_TYPES),
  country: input.country,
  time_zone: timeZoneInput.nullish(),
  admin_email: classed(input.email, 'personal'),
  admin_name: classed(input.name.nullish(), 'personal'),
});

/** Sent by the server's operator alone, so it is not among the commands that `POST /sync` takes. */
export const foundOrganization = defineCommand({
  type: 'organization.found',
  summary: 'Creates an organization with its first admin, who holds every role but `case_worker`.',
  schema: foundingInput.extend({ admin_id: input.id, time_zone: timeZoneInput }),
  roles: ['admin'],
  reads: ({ admin_id }, view) => void view.get(users, admin_id),
  decide({ admin_id, admin_email, admin_name, ...org }, context) {
    const currency = countries[org.country as TCountryCode].currency[0] ?? 'USD';
    context.insert(organizations, { ...org, id: context.orgId, currency, modules: [...MODULES] });
    context.insert(users, {
      id: admin_id,
      name: admin_name ?? admin_email.replace(/@.*/, ''),
      email: admin_email,
      roles: founderRoles(org.type),
    });
  },
});

export const tokenInput = z.object({
  name: input.name,
  roles: rolesInput,
  facility_ids: z.array(input.id).max(1000).default([]),
  section_ids: sectionIdsInput.default([]),
});

export function checkRolesFit(orgType: string, roles: z.output<typeof rolesInput>): void {
  const open = rolesOpenTo(orgType);
  if (!roles.every((role) => open.includes(role))) refuse('role_needs_auditing_body', { field: 'roles' });
}
