// What outside services say of an organization. Only the server sends these commands.
import { z } from 'zod';
import { defineCommand } from '../../engine/command.ts';
import { input } from '../../engine/input.ts';
import { MODULES, organizations } from '../../engine/organization.ts';
import { ROLES } from '../../engine/roles.ts';
import { users } from './records.ts';

export const adoptMember = defineCommand({
  type: 'user.adopt',
  writes: [users],
  summary: 'Records a member as the sign-in service knows them.',
  schema: z.strictObject({
    id: input.id,
    auth_id: input.name,
    roles: z.array(z.enum(ROLES)),
    name: input.name.optional(),
    email: input.email.optional(),
  }),
  roles: ['admin'],
  reads: ({ id }, view) => view.get(users, id),
  decide({ id, auth_id, roles, name, email }, context) {
    if (context.get(users, id))
      context.update(users, id, { auth_id, roles, section_ids: roles.includes('admin') ? [] : undefined });
    else context.insert(users, { id, auth_id, roles, email, name: name ?? auth_id });
  },
});

export const withholdModules = defineCommand({
  type: 'organization.withhold_modules',
  summary: "Keeps the operator's feature flags with the organization, where they last through any outage.",
  schema: z.strictObject({ modules_withheld: z.array(z.enum(MODULES)) }),
  roles: ['admin'],
  reads: () => undefined,
  decide: (flags, context) => void context.update(organizations, context.orgId, flags),
});
