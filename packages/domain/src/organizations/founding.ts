import { countries, type TCountryCode } from 'countries-list';
import { z } from 'zod';
import { defineCommand } from '../commands/command.ts';
import { coded, input } from '../commands/input.ts';
import { MODULES, ORG_TYPES, organizations, users } from './records.ts';
import { ROLES, rolesOpenTo } from './roles.ts';
import { refuse } from '../refusals.ts';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZoneInput = z.string().max(60).refine(isTimeZone, coded('field_invalid'));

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
  admin_email: input.email,
  admin_name: input.name.nullish(),
});

/** Sent by the server's operator alone, so it is not among the commands that `POST /sync` takes. */
export const foundOrganization = defineCommand({
  type: 'organization.found',
  summary: 'Creates an organization with its first admin, who holds every role.',
  schema: foundingInput.extend({ admin_id: input.id, time_zone: timeZoneInput }),
  roles: ['admin'],
  personal: ['admin_email', 'admin_name'],
  reads: ({ admin_id }, view) => void view.get(users, admin_id),
  decide({ admin_id, admin_email, admin_name, ...org }, context) {
    const currency = countries[org.country as TCountryCode].currency[0] ?? 'USD';
    context.insert(organizations, { ...org, id: context.orgId, currency, modules: [...MODULES] });
    context.insert(users, {
      id: admin_id,
      name: admin_name ?? admin_email.replace(/@.*/, ''),
      email: admin_email,
      roles: rolesOpenTo(org.type),
    });
  },
});

export const rolesInput = z.array(z.enum(ROLES)).min(1).max(ROLES.length);

export const tokenInput = z.object({
  name: input.name,
  roles: rolesInput,
  facility_ids: z.array(input.id).max(1000).default([]),
});

export function checkRolesFit(orgType: string, roles: z.output<typeof rolesInput>): void {
  const open = rolesOpenTo(orgType);
  if (!roles.every((role) => open.includes(role))) refuse('role_needs_auditing_body', { field: 'roles' });
}
