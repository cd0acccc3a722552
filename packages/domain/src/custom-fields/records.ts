import { z } from 'zod';
import { ROLES } from '../organizations/roles.ts';
import { column, withDefault } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';

export const CUSTOM_HOSTS = ['producers', 'plots', 'purchases', 'lots'] as const;
export type CustomHost = (typeof CUSTOM_HOSTS)[number];

export const CUSTOM_KINDS = ['text', 'number', 'date', 'choice', 'yes_no'] as const;
export type CustomKind = (typeof CUSTOM_KINDS)[number];

const valuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]));
export type CustomValues = z.output<typeof valuesSchema>;

/** A record's answers, by the key of each field. */
export const customColumn = withDefault(column.json(valuesSchema), {});

/** A field that an organization has added to one of its record types. */
export const customFields = defineRecord({
  name: 'custom_fields',
  columns: {
    applies_to: column.oneOf(CUSTOM_HOSTS),
    /** Values are stored under it, so it never changes. */
    key: column.text,
    label: column.text,
    kind: column.oneOf(CUSTOM_KINDS),
    choices: withDefault(column.json(z.array(z.string())), []),
    required: withDefault(column.boolean, false),
    /** No longer asked for. Its values stay. */
    retired: withDefault(column.boolean, false),
  },
  readers: ROLES,
});
export type CustomField = Row<typeof customFields>;
