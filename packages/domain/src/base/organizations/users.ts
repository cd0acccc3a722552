import type { Context } from '../../engine/command.ts';
import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { msg } from '../../values/text.ts';
import { checkRolesFit } from './founding.ts';
import { facilities, sections, users, type User } from './records.ts';
import { checkSectionsFit } from './sections.ts';

const activeOthers = (context: Context, id: string): User[] =>
  context.all(users).filter((user) => user.id !== id && !user.deleted_at);

function keepAnAdmin(context: Context, leaving: User): void {
  if (!leaving.roles.includes('admin')) return;
  if (!activeOthers(context, leaving.id).some((user) => user.roles.includes('admin'))) refuse('last_admin');
}

export const userCommands = plainCommands({
  noun: 'user',
  labels: { create: msg('New user'), update: msg('User edited'), archive: msg('User deactivated') },
  record: users,
  roles: ['admin'],
  fields: inputsOf(users),
  reads: (_, view) => [view.all(users), view.all(facilities), view.all(sections)],
  settle(fields, context, stored) {
    checkRolesFit(context.org.type, fields.roles);
    for (const id of fields.facility_ids ?? []) context.need(facilities, id, 'facility_ids');
    checkSectionsFit(fields.roles, fields.section_ids);
    for (const id of fields.section_ids ?? []) context.need(sections, id, 'section_ids');
    if (fields.email && activeOthers(context, fields.id).some((user) => user.email === fields.email)) {
      refuse('email_taken', { field: 'email' });
    }
    if (stored && !fields.roles.includes('admin')) keepAnAdmin(context, stored);
    return fields;
  },
  beforeArchive: (stored, context) => keepAnAdmin(context, stored),
});
