import { z } from 'zod';
import { sections, type Section } from '../../base/organizations/records.ts';
import { sectionNamed } from '../../base/organizations/sections.ts';
import { defineCommand, isSectioned, type Context } from '../../engine/command.ts';
import { archives, changes, storeVerdict, type Follower } from '../../engine/follower.ts';
import { input } from '../../engine/input.ts';
import { refuse } from '../../engine/refusals.ts';
import { MANAGER_ROLES } from '../../engine/roles.ts';
import { idFromName } from '../../values/ids.ts';
import { msg, searchKey } from '../../values/text.ts';
import { producers, type Producer } from './records.ts';

type Membership = Pick<Producer, 'section_id' | 'group'>;

/** The section that a group's name stands for. Its id follows from the name, so two devices make the same one. */
function sectionOfGroup(context: Context, name: string): Section {
  const id = idFromName(`${context.orgId} section ${searchKey(name)}`);
  const section = sectionNamed(context, name) ?? context.get(sections, id);
  if (section) return section;
  return isSectioned(context.actor)
    ? refuse('section_not_allowed', { field: 'section_id' })
    : context.insert(sections, { id, name });
}

/**
 * The section that a producer should be in. Its id counts before its name, except where a device names a
 * section that it made itself and the server already had.
 */
function wantedSection(
  context: Context,
  { section_id, group }: Partial<Membership>,
  stored?: Producer,
): Section | undefined {
  const isRegrouped = (group ?? null) !== (stored?.group ?? null);
  const isReassigned = (section_id ?? null) !== (stored?.section_id ?? null);
  if (!isReassigned && isRegrouped) return group ? sectionOfGroup(context, group) : undefined;
  if (!section_id) return undefined;
  if (group && isRegrouped && !context.get(sections, section_id)) return sectionOfGroup(context, group);
  return context.need(sections, section_id, 'section_id');
}

/** Where a producer belongs, from a section's id or its name as `group`. An officer of one section need give neither. */
export function settleMembership(
  context: Context,
  given: Partial<Membership>,
  stored?: Producer,
): Membership {
  // A device that has just been upgraded has groups, but no sections until its next sync.
  if (stored && given.section_id === stored.section_id && given.group === stored.group)
    return { section_id: stored.section_id, group: stored.group };
  const [only, another] = context.actor.section_ids ?? [];
  const section =
    wantedSection(context, given, stored) ?? (another ? undefined : context.get(sections, only));
  if (!section && another) refuse('field_required', { field: 'section_id' });
  if (section) context.workIn(section.id);
  if (section?.deleted_at) context.update(sections, section.id, { deleted_at: null });
  return { section_id: section?.id ?? null, group: section?.name ?? null };
}

export const moveMembers = defineCommand({
  type: 'section.add_members',
  label: msg('Members moved to a section'),
  summary: 'Moves producers into a section, out of any that they were in.',
  schema: z.strictObject({ section_id: input.id, producer_ids: z.array(input.id).min(1).max(20_000) }),
  roles: MANAGER_ROLES,
  reads: ({ section_id, producer_ids }, view) => [
    view.get(sections, section_id),
    producer_ids.map((id) => view.get(producers, id)),
  ],
  decide({ section_id, producer_ids }, context) {
    const { name, deleted_at } = context.need(sections, section_id, 'section_id');
    if (deleted_at) refuse('archived', { field: 'section_id' });
    context.workIn(section_id);
    for (const id of producer_ids) {
      const { consent, section_id: former } = context.need(producers, id, 'producer_ids');
      if (consent && former !== section_id) context.update(producers, id, { section_id, group: name });
    }
  },
});

/** A member's `group` is the name of their section, and a section is archived only once they have left it. */
export const followSections: Follower = {
  follow(written, context) {
    for (const write of written.of(sections)) {
      if (!write.before || !changes(write, 'name', 'deleted_at')) continue;
      const members = context.where(producers, 'section_id', write.after.id).filter(({ consent }) => consent);
      if (archives(write) && members.some(({ deleted_at }) => !deleted_at)) refuse('section_has_members');
      for (const member of members) storeVerdict(context, producers, member, { group: write.after.name });
    }
  },
};
