import { z } from 'zod';
import {
  column,
  commercial,
  confidential,
  open,
  optional,
  personal,
  withDefault,
  type Column,
} from '../engine/column.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES, type Role } from '../engine/roles.ts';
import { msg } from '../values/text.ts';
import { definitionSchema, type Answers } from './definition.ts';

export const SUBJECT_KINDS = ['producer', 'plot', 'site', 'supplier', 'lot'] as const;
export type SubjectKind = (typeof SUBJECT_KINDS)[number];

export const FILLING_ROLES: readonly Role[] = [
  'admin',
  ...FIELD_ROLES,
  'project_manager',
  'facility_operator',
];

/** One version of a form. */
export const forms = defineRecord({
  name: 'forms',
  columns: {
    name: open(column.text, msg('Name')),
    about: open(column.oneOf(SUBJECT_KINDS), msg('About')),
    /** The id of its first version, which all of its versions share. */
    family_id: open(column.id),
    previous_id: open(optional(column.id)),
    /** Counts from 1, and is given when it is published. */
    edition: open(optional(column.integer)),
    state: open(column.oneOf(['draft', 'published', 'retired'])),
    definition: open(column.json(definitionSchema), msg('Questions')),
    question_count: open(column.integer),
  },
  isEvidence: true,
  readers: [...FILLING_ROLES, 'case_worker'],
  indexes: ['family_id'],
  searchable: ['name'],
});
export type FormRecord = Row<typeof forms>;

const answers = withDefault(column.json(z.record(z.string(), z.unknown())) as Column<Answers>, {});

export const submissions = defineRecord({
  name: 'submissions',
  columns: {
    form_id: open(column.id, msg('Form')),
    family_id: open(column.id),
    /** Also set for a plot: its owner. */
    producer_id: open(optional(column.id), msg('Producer')),
    plot_id: open(optional(column.id), msg('Plot')),
    facility_id: open(optional(column.id), msg('Site')),
    partner_org_id: open(optional(column.id), msg('Supplier')),
    supplier_name: open(optional(column.text), msg('Supplier')),
    supplier_id: open(optional(column.id), msg('Supplier')),
    lot_id: open(optional(column.id), msg('Lot')),
    date: open(column.day, msg('Date')),
    user_id: open(optional(column.id)),
    /** The wall clock by which `today()` and `now()` were read. */
    filled_at: open(column.text),
    form_language: open(optional(column.text)),
    // Each answer is in the column of its question's class, so whatever follows from a column's class holds for it.
    answers_open: open(answers, msg('Answers')),
    answers_commercial: commercial(answers, msg('Answers')),
    answers_personal: personal(answers),
    answers_confidential: confidential(answers),
    corrected_at: open(optional(column.instant)),
    /** Why it was last corrected, or why it is void. */
    reason: personal(optional(column.text), msg('Reason')),
  },
  isEvidence: true,
  readers: [...FIELD_ROLES, 'project_manager'],
  partialReaders: {
    facility_operator: [
      'form_id',
      'family_id',
      'facility_id',
      'partner_org_id',
      'supplier_name',
      'supplier_id',
      'lot_id',
      'date',
      'user_id',
      'filled_at',
      'form_language',
      'answers_open',
    ],
  },
  indexes: ['family_id', 'producer_id', 'facility_id', 'lot_id'],
  listedBy: 'date',
});
export type Submission = Row<typeof submissions>;
