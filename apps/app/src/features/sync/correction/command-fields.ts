import type { Command } from '@trace/domain/engine/command';
import { z } from 'zod';
import { CHOICE_WORDS, entryFor } from '../field-words';
import { labelOfField } from '../labels';
import { SOURCES } from './references';

export type Control =
  | 'boundary'
  | 'check'
  | 'choice'
  | 'country'
  | 'currency'
  | 'custom'
  | 'day'
  | 'decimal'
  | 'group'
  | 'note'
  | 'number'
  | 'photo'
  | 'producer'
  | 'reference'
  | 'season'
  | 'text'
  | 'whole';

export interface CommandField {
  key: string;
  /** The label in English. It is translated where it is shown. */
  label: string | undefined;
  /** Undefined if no control fits the field. A test checks that this never happens. */
  control: Control | undefined;
  isList: boolean;
  isOptional: boolean;
  isNullable: boolean;
  isSigned: boolean;
  choices: string[];
  /** Those of a group, or of each line of a list of groups. */
  fields: CommandField[];
}

/** The part of JSON Schema that commands use. */
interface Shape {
  type?: string | string[];
  anyOf?: Shape[];
  items?: Shape;
  properties?: Record<string, Shape>;
  required?: string[];
  enum?: string[];
  format?: string;
  pattern?: string;
  maxLength?: number;
  minimum?: number;
  readOnly?: boolean;
}

/**
 * What no form lets a user set: the record that a change is about, the ids and printed codes of those that it makes,
 * and what the app noted by itself. A change that is about the wrong record is discarded.
 */
const FIXED = Object.fromEntries(
  [
    'id',
    'base_version',
    'merge',
    'begun_at',
    'consent_basis',
    'of_archived',
    'loss_ha',
    'protected_ha',
    'custom_field key',
    'new_lot_id',
    'new_lot_code',
    'outputs.lot_id',
    'outputs.lot_code',
    'loads.lot_id',
    'loads.lot_code',
    'lot.intake lot_id',
    'lot.intake lot_code',
    'purchase lot_id',
    'purchase lot_code',
    'lot.undo_write_off lot_id',
    'audited_org_id',
    'case_id',
    'step_id',
    'credential_id',
    'delivery_id',
    'contract revision',
    'entry_id',
    'event_id',
    'exception_id',
    'exception_ids',
    'inspection_id',
    'line_id',
    'line_ids',
    'payment_id',
    'premium_id',
    'previous_id',
    'purchase_id',
    'recall_id',
    'run_id',
    'standing_id',
    'visit_ids',
    'answers.values',
    'answers.erased',
  ].map((key) => [key, true]),
);

const BY_NAME: Record<string, Control> = {
  country: 'country',
  currency: 'currency',
  custom: 'custom',
  geometry: 'boundary',
  inspector_signature: 'photo',
  subject_signature: 'photo',
  photo_key: 'photo',
  photo_keys: 'photo',
  producer_id: 'producer',
  season: 'season',
  season_id: 'season',
};

const DECIMAL_PATTERN = /^\^-\?\\d/;
/** Names and codes are shorter than this. */
const NOTE_LENGTH = 1000;

const variantsOf = (shape: Shape): Shape[] =>
  shape.anyOf?.flatMap(variantsOf) ?? [shape.type].flat().map((type) => ({ ...shape, type }));

function controlOf(type: string, key: string, shape: Shape): Control | undefined {
  if (BY_NAME[key]) return BY_NAME[key];
  if (shape.enum) return entryFor(CHOICE_WORDS, type, key) && 'choice';
  if (shape.format === 'uuid') return key in SOURCES ? 'reference' : undefined;
  if (shape.format === 'date') return 'day';
  if (DECIMAL_PATTERN.test(shape.pattern ?? '')) return 'decimal';
  if (shape.type === 'string') return (shape.maxLength ?? 0) >= NOTE_LENGTH ? 'note' : 'text';
  return ({ boolean: 'check', integer: 'whole', number: 'number', object: 'group' } as const)[
    shape.type as 'number'
  ];
}

function fieldsIn(type: string, { properties = {}, required = [] }: Shape, within = ''): CommandField[] {
  return Object.entries(properties).flatMap(([key, declared]) => {
    if (declared.readOnly || entryFor(FIXED, type, within + key) || FIXED[key]) return [];
    const variants = variantsOf(declared);
    const [whole = declared] = variants;
    const isList = whole.type === 'array';
    const shape = isList ? (whole.items as Shape) : whole;
    const control = controlOf(type, key, shape);
    return {
      key,
      label: labelOfField(type, key),
      control,
      isList,
      isOptional: !required.includes(key),
      isNullable: variants.some((variant) => variant.type === 'null'),
      isSigned: Number(shape.minimum) < 0 && control === 'number',
      choices: shape.enum ?? [],
      fields: control === 'group' ? fieldsIn(type, shape, `${key}.`) : [],
    };
  });
}

/** What a user may set in a command, read from its schema, so that no command needs a second form for its refusals. */
export const fieldsOf = ({ type, schema }: Command): CommandField[] =>
  // An import's record is the app's own bookkeeping, and questions and answers have their own screens.
  /^(import\.|form\.|submission\.(record|correct))/.test(type)
    ? []
    : fieldsIn(type, z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) as Shape);
