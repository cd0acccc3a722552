import { z } from 'zod';
import { defineCommand, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { refuse } from '../engine/refusals.ts';
import type { Role } from '../engine/roles.ts';
import { msg } from '../values/text.ts';
import { compileForm } from './compile.ts';
import { countQuestions, definitionSchema } from './definition.ts';
import { sayFlaw } from './flaws.ts';
import { storable } from './given.ts';
import { forms, SUBJECT_KINDS, type FormRecord } from './records.ts';

/** Of a definition as JSON, with its lists. Every device holds it. */
export const MAX_FORM_LENGTH = 4_000_000;

const roles: readonly Role[] = ['admin', 'ims_manager', 'project_manager'];

const needDraft = (stored: FormRecord | undefined): unknown =>
  stored && stored.state !== 'draft' && refuse('form_frozen');

export const formCommands = plainCommands({
  noun: 'form',
  record: forms,
  roles,
  labels: { create: msg('New form'), update: msg('Form edited'), archive: msg('Form archived') },
  fields: z.object({
    name: input.name,
    about: z.enum(SUBJECT_KINDS),
    previous_id: input.id.nullish().describe('The version that this one follows.'),
    definition: storable(definitionSchema, MAX_FORM_LENGTH),
  }),
  reads: ({ previous_id }, view) => void view.get(forms, previous_id),
  settle({ id, name, about, definition, ...given }, context, stored) {
    needDraft(stored);
    const previous_id = (stored ?? given).previous_id ?? null;
    const previous = previous_id ? context.need(forms, previous_id, 'previous_id') : undefined;
    if (previous && previous.about !== about) refuse('form_subject_fixed', { field: 'about' });
    const question_count = countQuestions(definition);
    return {
      name,
      about,
      definition,
      previous_id,
      question_count,
      family_id: previous?.family_id ?? id,
      edition: null,
      state: 'draft' as const,
    };
  },
  beforeArchive: needDraft,
});

const versionsOf = (view: View, id: string): FormRecord[] =>
  view.where(forms, 'family_id', view.get(forms, id)?.family_id);
const byId = {
  schema: z.strictObject({ id: input.id }),
  roles,
  reads: ({ id }: { id: string }, view: View): void => void versionsOf(view, id),
};

export const publishForm = defineCommand({
  ...byId,
  type: 'form.publish',
  label: msg('Form published'),
  summary:
    'Freezes a draft and offers it for filling, in place of the version before. It also brings a retired one back.',
  decide({ id }, context) {
    const form = context.need(forms, id, 'id');
    if (form.deleted_at) refuse('archived');
    if (form.state === 'published') return;
    const [problem] = compileForm(form.definition).problems;
    if (problem) refuse('form_has_problems', { problem: sayFlaw(problem).slice(0, 200) });
    if (form.question_count === 0) refuse('form_empty');
    const versions = versionsOf(context, id);
    if (versions.some(({ state, about }) => state !== 'draft' && about !== form.about))
      refuse('form_subject_fixed');
    for (const other of versions)
      if (other.state === 'published') context.update(forms, other.id, { state: 'retired' });
    const edition = form.edition ?? 1 + Math.max(...versions.map((version) => version.edition ?? 0));
    context.update(forms, id, { state: 'published', edition });
  },
});

export const retireForm = defineCommand({
  ...byId,
  type: 'form.retire',
  label: msg('Form retired'),
  summary: 'Stops offering a form. Its submissions stay, and those that were begun still arrive.',
  decide({ id }, context) {
    if (context.need(forms, id, 'id').state === 'draft') refuse('form_not_published');
    context.update(forms, id, { state: 'retired' });
  },
});
