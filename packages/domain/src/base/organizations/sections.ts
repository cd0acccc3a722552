import type { View } from '../../engine/command.ts';
import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { MANAGER_ROLES, type Role } from '../../engine/roles.ts';
import { msg, searchKey } from '../../values/text.ts';
import { sections, type Section } from './records.ts';

/**
 * Refuses to limit an admin to sections. An admin could give themselves any section, so the limit would only
 * look safe.
 */
export function checkSectionsFit(roles: readonly Role[], section_ids: readonly string[] = []): void {
  if (section_ids.length > 0 && roles.includes('admin'))
    refuse('admin_has_all_sections', { field: 'section_ids' });
}

/** The live section of this name, however it is spelt. */
export function sectionNamed(view: View, name: string): Section | undefined {
  const live = view.all(sections).filter(({ deleted_at }) => !deleted_at);
  return (
    live.find((each) => each.name === name) ?? live.find((each) => searchKey(each.name) === searchKey(name))
  );
}

export const sectionCommands = plainCommands({
  noun: 'section',
  labels: { create: msg('New section'), update: msg('Section edited'), archive: msg('Section archived') },
  record: sections,
  roles: MANAGER_ROLES,
  fields: inputsOf(sections),
  reads: (_, view) => view.all(sections),
  settle(fields, context) {
    const namesake = sectionNamed(context, fields.name);
    if (namesake && namesake.id !== fields.id) refuse('section_name_taken', { field: 'name' });
    return fields;
  },
});
