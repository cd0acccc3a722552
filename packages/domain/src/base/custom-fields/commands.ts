import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { fold, msg } from '../../values/text.ts';
import { customFields } from './records.ts';
import { readCustomFields } from './values.ts';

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
  labels: { create: msg('New custom field'), update: msg('Custom field edited') },
  record: customFields,
  roles: ['admin'],
  fields: inputsOf(customFields),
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
