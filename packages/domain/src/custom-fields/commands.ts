import { z } from 'zod';
import { defineCommand, type Command } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { lots } from '../lots/records.ts';
import { LOT_ROLES } from '../organizations/roles.ts';
import { refuse } from '../refusals.ts';
import { fold } from '../text.ts';
import { CUSTOM_HOSTS, CUSTOM_KINDS, customFields } from './records.ts';
import { customInput, readCustomFields, settleCustom } from './values.ts';

const MAX_FIELDS = 200;

function freeKey(label: string, taken: readonly string[]): string {
  const words = fold(label).match(/[a-z][a-z0-9]*/g);
  const stem = words?.join('_').slice(0, 36) ?? 'field';
  let key = stem;
  for (let count = 2; taken.includes(key) || key in Object.prototype; count++) key = `${stem}_${count}`;
  return key;
}

export const customFieldCommands = plainCommands({
  noun: 'custom_field',
  record: customFields,
  roles: ['admin'],
  fields: z.object({
    applies_to: z.enum(CUSTOM_HOSTS),
    key: z
      .string()
      .regex(/^(?!constructor$)[a-z][a-z0-9_]{0,39}$/)
      .optional()
      .describe('Made from the label by default.'),
    label: input.text(60),
    kind: z.enum(CUSTOM_KINDS),
    choices: z.array(input.name).max(200).optional(),
    required: z.boolean().optional(),
    retired: z.boolean().optional(),
  }),
  reads: (_, view) => readCustomFields(view),
  settle(fields, context, stored) {
    for (const field of ['applies_to', 'key', 'kind'] as const)
      if (stored && stored[field] !== fields[field]) refuse('custom_field_fixed', { field });
    const others = readCustomFields(context).filter(
      ({ id, applies_to }) => id !== fields.id && applies_to === fields.applies_to,
    );
    if (others.length >= MAX_FIELDS) refuse('field_too_many', { maximum: MAX_FIELDS });
    if (
      others.some(
        ({ key, label }) => key === fields.key || label.toLowerCase() === fields.label.toLowerCase(),
      )
    )
      refuse('custom_field_exists', { field: 'label' });
    const choices = fields.kind === 'choice' ? [...new Set(fields.choices)] : [];
    if (fields.kind === 'choice' && choices.length === 0) refuse('field_required', { field: 'choices' });
    const key =
      fields.key ??
      freeKey(
        fields.label,
        others.map((other) => other.key),
      );
    return { ...fields, key, choices };
  },
});

export const setLotCustom = defineCommand({
  type: 'lot.set_custom',
  summary: 'Changes the given custom fields of a lot.',
  schema: z.strictObject({ lot_id: input.id, custom: customInput }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ lot_id }, view) => void [view.get(lots, lot_id), readCustomFields(view)],
  decide({ lot_id, custom }, context) {
    const lot = context.need(lots, lot_id, 'lot_id');
    context.workAt(lot.facility_id, lot_id);
    context.update(lots, lot_id, { custom: settleCustom(context, 'lots', custom, lot.custom) });
  },
});

/** A field is retired and never archived, so that its values keep their label. */
export const CUSTOM_FIELD_COMMANDS: readonly Command[] = [
  customFieldCommands.create,
  customFieldCommands.update,
  setLotCustom,
];
