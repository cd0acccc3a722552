import { z } from 'zod';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { isSameValue } from '../values/equality.ts';
import { msg } from '../values/text.ts';
import { DETAILS, type Wording } from './example-standard.ts';
import { requirements, standards } from './records.ts';
import { AUTHOR_ROLES, checklistOf, needDraft } from './standards.ts';

export const MAX_REQUIREMENTS = 1000;

export const requirementCommands = plainCommands({
  noun: 'requirement',
  labels: {
    create: msg('New requirement'),
    update: msg('Requirement edited'),
    archive: msg('Requirement removed'),
  },
  record: requirements,
  roles: AUTHOR_ROLES,
  module: 'certification',
  fields: inputsOf(requirements),
  reads({ standard_id }, view) {
    view.get(standards, standard_id);
    checklistOf(view, standard_id);
  },
  settle(fields, context, stored) {
    if (stored) needDraft(context, stored.standard_id);
    needDraft(context, fields.standard_id);
    const others = checklistOf(context, fields.standard_id).filter(({ id }) => id !== fields.id);
    if (others.length >= MAX_REQUIREMENTS) refuse('field_too_many', { maximum: MAX_REQUIREMENTS });
    if (others.some(({ code }) => code === fields.code))
      refuse('requirement_code_taken', { field: 'code', code: fields.code });
    return { ...fields, position: fields.position ?? (others.at(-1)?.position ?? 0) + 1 };
  },
  beforeArchive: ({ standard_id }, context) => void needDraft(context, standard_id),
});

export const reorderRequirements = defineCommand({
  type: 'standard.reorder',
  label: msg('Requirements reordered'),
  summary: "Moves one of a draft's requirements to another place in its checklist, counted from 1.",
  schema: z.strictObject({ requirement_id: input.id, position: z.int().min(1).max(MAX_REQUIREMENTS) }),
  roles: AUTHOR_ROLES,
  module: 'certification',
  reads: ({ requirement_id }, view) =>
    void checklistOf(view, view.get(requirements, requirement_id)?.standard_id),
  decide({ requirement_id, position }, context) {
    const moved = context.need(requirements, requirement_id, 'requirement_id');
    needDraft(context, moved.standard_id);
    const order = checklistOf(context, moved.standard_id).filter(({ id }) => id !== moved.id);
    order.splice(position - 1, 0, moved);
    for (const [index, requirement] of order.entries())
      if (requirement.position !== index + 1)
        context.update(requirements, requirement.id, { position: index + 1 });
  },
});

export interface Revision {
  code: string;
  before?: Wording;
  after?: Wording;
}

const detailsOf = (wording: Wording | undefined): unknown[] => DETAILS.map((name) => wording?.[name] ?? []);

/** What was added, changed or removed between two versions. Requirements are matched by their code. */
export function revisionsBetween(previous: readonly Wording[], next: readonly Wording[]): Revision[] {
  const byCode = (list: readonly Wording[]): Map<string, Wording> =>
    new Map(list.map((item) => [item.code, item]));
  const [old, current] = [byCode(previous), byCode(next)];
  return [...new Set([...current.keys(), ...old.keys()])]
    .map((code) => ({ code, before: old.get(code), after: current.get(code) }))
    .filter(
      ({ before, after }) =>
        before?.text !== after?.text ||
        before?.critical !== after?.critical ||
        before?.level !== after?.level ||
        !isSameValue(detailsOf(before), detailsOf(after)),
    );
}
