import { z } from 'zod';
import { column, open, personal, withDefault } from '../../engine/column.ts';
import { expecting, input } from '../../engine/input.ts';
import { defineRecord, type Row } from '../../engine/record-type.ts';
import { ROLES } from '../../engine/roles.ts';
import { msg } from '../../values/text.ts';

export const CUSTOM_HOSTS = ['producers', 'plots', 'purchases', 'lots'] as const;
export type CustomHost = (typeof CUSTOM_HOSTS)[number];

export const CUSTOM_KINDS = ['text', 'number', 'date', 'choice', 'yes_no'] as const;
export type CustomKind = (typeof CUSTOM_KINDS)[number];

const valuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]));
export type CustomValues = z.output<typeof valuesSchema>;

export const customInput = z
  .record(z.string().max(60), z.union([input.text(1000), z.number(), z.boolean()]).nullish())
  .optional()
  .describe('Values of custom fields, by key. Null clears one, and those left out stay.');

/** A record's answers, by the key of each field. */
export const customColumn = personal(
  withDefault({ ...column.json(valuesSchema), isKeyed: true }, {}),
  msg('Other details'),
  customInput,
);

/** A field that an organization has added to one of its record types. */
export const customFields = defineRecord({
  name: 'custom_fields',
  columns: {
    applies_to: open(column.oneOf(CUSTOM_HOSTS), msg('Applies to'), z.enum(CUSTOM_HOSTS)),
    /** Values are stored under it, so it never changes. */
    key: open(
      column.text,
      msg('Key'),
      z
        .string()
        .regex(/^(?!constructor$)[a-z][a-z0-9_]{0,39}$/, expecting('identifier'))
        .optional()
        .describe('Made from the label by default.'),
    ),
    label: open(column.text, msg('Label'), input.text(60)),
    kind: open(column.oneOf(CUSTOM_KINDS), msg('Kind'), z.enum(CUSTOM_KINDS)),
    choices: open(
      withDefault(column.json(z.array(z.string())), []),
      msg('Choices'),
      z.array(input.name).max(200).optional(),
    ),
    required: open(withDefault(column.boolean, false), msg('Required'), z.boolean().optional()),
    /** No longer asked for. Its values stay. */
    retired: open(withDefault(column.boolean, false), msg('Retired'), z.boolean().optional()),
  },
  readers: ROLES,
});
export type CustomField = Row<typeof customFields>;
