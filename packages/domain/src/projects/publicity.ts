import { z } from 'zod';
import { defineCommand, type Command } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { premiums } from '../money/records.ts';
import { msg } from '../values/text.ts';
import { projects } from './records.ts';

const schema = z.strictObject({ id: input.id, is_public: z.boolean() });
export type PublicityCommand = Command<typeof schema>;

/** What leaves the organization is an admin's choice, as it is with a grant. */
const definePublicity = (
  record: typeof projects | typeof premiums,
  words: { type: string; label: string; summary: string },
): PublicityCommand =>
  defineCommand({
    ...words,
    schema,
    writes: [record],
    roles: ['admin'],
    reads: ({ id }, view) => void view.get(record, id),
    decide({ id, is_public }, context) {
      context.need(record, id, 'id');
      context.update(record, id, { is_public });
    },
  });

export const setProjectPublic = definePublicity(projects, {
  type: 'project.set_public',
  label: msg('Project shown or hidden'),
  summary:
    "Shows a project's name and goal on the public pages of goods that its participants grew, or hides it again.",
});

export const setPremiumPublic = definePublicity(premiums, {
  type: 'premium.set_public',
  label: msg('Premium shown or hidden'),
  summary: "Shows a premium's amount on the public pages of goods from its harvest, or hides it again.",
});
