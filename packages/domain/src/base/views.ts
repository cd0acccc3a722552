import { z } from 'zod';
import { column, open, optional, withDefault } from '../engine/column.ts';
import type { Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { defineRecord, inputsOf, type Row } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { ROLES, type Role } from '../engine/roles.ts';
import { msg } from '../values/text.ts';

/** A list's filters, grouping and columns under a name. */
export const savedViews = defineRecord({
  name: 'saved_views',
  columns: {
    /** The list's address in the app. */
    list: open(column.text, msg('List'), input.text(100)),
    name: open(column.text, msg('Name'), input.name),
    /** What follows the question mark of that address. It never holds the search, which may name a person. */
    query: open(optional(column.text), msg('Filters'), input.text(2000).nullish()),
    owner_id: open(optional(column.id)),
    is_for_all: open(
      withDefault(column.boolean, false),
      msg('Colleagues see it too'),
      z.boolean().optional(),
    ),
  },
  readers: ROLES,
});
export type SavedView = Row<typeof savedViews>;

export const mayChangeView = (
  { owner_id }: SavedView,
  user_id: string | null,
  roles: readonly Role[],
): boolean => owner_id === user_id || roles.includes('admin');

function needOwnView(stored: SavedView, { actor }: Context): void {
  if (!mayChangeView(stored, actor.user_id, actor.roles)) refuse('role_not_allowed');
}

export const viewCommands = plainCommands({
  noun: 'saved_view',
  labels: { create: msg('View saved'), update: msg('View saved'), archive: msg('View archived') },
  record: savedViews,
  roles: ROLES,
  fields: inputsOf(savedViews),
  settle(fields, context, stored) {
    if (stored) needOwnView(stored, context);
    return { ...fields, owner_id: stored?.owner_id ?? context.actor.user_id };
  },
  beforeArchive: needOwnView,
});
