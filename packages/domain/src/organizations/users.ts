import { z } from 'zod';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import type { Context } from '../commands/command.ts';
import { refuse } from '../refusals.ts';
import { checkRolesFit, rolesInput } from './founding.ts';
import { facilities, users, type User } from './records.ts';

const activeOthers = (context: Context, id: string): User[] =>
  context.all(users).filter((user) => user.id !== id && !user.deleted_at);

function keepAnAdmin(context: Context, leaving: User): void {
  if (!leaving.roles.includes('admin')) return;
  if (!activeOthers(context, leaving.id).some((user) => user.roles.includes('admin'))) refuse('last_admin');
}

export const userCommands = plainCommands({
  noun: 'user',
  record: users,
  roles: ['admin'],
  fields: z.object({
    name: input.name,
    email: input.email.nullish(),
    roles: rolesInput,
    facility_ids: z.array(input.id).max(1000).optional(),
  }),
  personal: ['name', 'email'],
  reads: (_, view) => [view.all(users), view.all(facilities)],
  settle(fields, context, stored) {
    checkRolesFit(context.org.type, fields.roles);
    for (const id of fields.facility_ids ?? []) context.need(facilities, id, 'facility_ids');
    if (fields.email && activeOthers(context, fields.id).some((user) => user.email === fields.email)) {
      refuse('email_taken', { field: 'email' });
    }
    if (stored && !fields.roles.includes('admin')) keepAnAdmin(context, stored);
    return fields;
  },
  beforeArchive: (stored, context) => keepAnAdmin(context, stored),
});
