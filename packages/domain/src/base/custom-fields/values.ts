import { z } from 'zod';
import { isResent, type Context, type View } from '../../engine/command.ts';
import { input } from '../../engine/input.ts';
import { refuse, refuseValue } from '../../engine/refusals.ts';
import {
  customFields,
  type CustomField,
  type CustomHost,
  type customInput,
  type CustomValues,
} from './records.ts';

export const readCustomFields = (view: View): CustomField[] => view.all(customFields);

function fits({ kind, choices }: CustomField, value: unknown, isKnown: boolean): boolean {
  if (kind === 'number') return typeof value === 'number';
  if (kind === 'yes_no') return typeof value === 'boolean';
  if (kind === 'date') return input.day.safeParse(value).success;
  return typeof value === 'string' && (kind === 'text' || !isKnown || choices.includes(value));
}

function refuseUnfit({ kind, choices }: CustomField, name: string): never {
  if (kind === 'number') refuse('field_not_a_number', { field: name });
  if (kind === 'choice') refuseValue(name, 'choice', choices);
  return refuseValue(name, kind === 'date' ? 'day' : kind);
}

/**
 * Whether the user could have seen the field as it is now. A device that replays its queue over a fresh pull has
 * only the time to go by, and the server has the last word.
 */
const wasKnown = (context: Context, field: CustomField): boolean =>
  context.side === 'device' ? field.updated_at <= context.actedAt : context.knew(field);

/** The values to keep. A record that exists already is not asked for a required field that it never had. */
export function settleCustom(
  context: Context,
  host: CustomHost,
  given: z.output<typeof customInput> = {},
  stored?: CustomValues,
): CustomValues {
  const fields = readCustomFields(context).filter(({ applies_to }) => applies_to === host);
  const unknown = Object.keys(given).find((key) => !fields.some((field) => field.key === key));
  if (unknown !== undefined) refuse('field_unknown', { field: `custom.${unknown}` });

  const values: CustomValues = {};
  for (const field of fields) {
    const [before, blame] = [stored?.[field.key], { field: `custom.${field.key}` }];
    const value = given[field.key] === undefined ? before : given[field.key];
    const isKnown = wasKnown(context, field);
    if (value === undefined || value === null) {
      const isAsked = field.required && !field.retired && (!stored || before !== undefined);
      // A change that was accepted once may have lost its custom fields to an erasure since.
      if (isAsked && isKnown && !isResent(context)) refuse('field_required', blame);
      continue;
    }
    if (value !== before && !fits(field, value, isKnown)) refuseUnfit(field, blame.field);
    values[field.key] = value;
  }
  return values;
}
