import { z } from 'zod';
import { column, open, optional, personal, withDefault } from '../engine/column.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { STATUSES } from '../farms/producers/status.ts';
import { msg } from '../values/text.ts';
import { subjectColumns } from './subjects.ts';

export const MAX_STANDARDS_PER_VISIT = 10;

export const ANSWER_VALUES = ['yes', 'no', 'na'] as const;
export type AnswerValue = (typeof ANSWER_VALUES)[number];

export const answerSchema = z.object({
  requirement_id: z.guid(),
  value: z.enum(ANSWER_VALUES),
  comment: z.string().nullish(),
  photo_keys: z.array(z.string()).nullish(),
  /** The answers to its supporting questions, by their names. */
  values: z.record(z.string(), z.string()).nullish(),
  erased: z.boolean().nullish(),
});
export type Answer = z.output<typeof answerSchema>;

export const inspections = defineRecord({
  name: 'inspections',
  columns: {
    ...subjectColumns,
    standard_id: open(column.id, msg('Standard')),
    family_id: open(column.id),
    inspector_id: open(optional(column.id)),
    date: open(column.day, msg('Date')),
    at: open(column.instant),
    lat: personal(optional(column.real), msg('Latitude')),
    lng: personal(optional(column.real), msg('Longitude')),
    /**
     * The distance from the visit's position to the site or the nearest plot. It is worked out again when
     * those change.
     */
    distance_m: open(optional(column.integer)),
    /** How long the visit took. */
    minutes: open(optional(column.integer), msg('Duration in minutes')),
    /** For a visit that served several standards, the id of its first inspection. */
    visit_id: open(optional(column.id)),
    state: open(column.oneOf(['submitted', 'approved', 'rejected'])),
    score: open(optional(column.real)),
    /** Empty for an inspection from before the platform, of which only the date is known. */
    answers: personal(withDefault(column.json(z.array(answerSchema)), [])),
    /** The requirements answered "no" and "not applicable", so that sums need not open every answer. */
    failed_ids: open(withDefault(column.json(z.array(z.guid())), [])),
    skipped_ids: open(withDefault(column.json(z.array(z.guid())), [])),
    answer_count: open(withDefault(column.integer, 0)),
    critical_failures: open(withDefault(column.integer, 0)),
    /** The keys of two pictures. */
    inspector_signature: personal(optional(column.photo), msg('Inspector’s signature')),
    subject_signature: personal(optional(column.photo), msg('Signature of the person visited')),
    /** The status that the review gave. */
    status: open(optional(column.oneOf(STATUSES)), msg('Status')),
    review_note: personal(optional(column.text)),
    reviewer_id: open(optional(column.id)),
  },
  isEvidence: true,
  readers: FIELD_ROLES,
  module: 'certification',
  indexes: ['producer_id', 'facility_id', 'state'],
  listedBy: 'date',
});
export type Inspection = Row<typeof inspections>;

export const correctiveActions = defineRecord({
  name: 'corrective_actions',
  columns: {
    inspection_id: open(column.id),
    ...subjectColumns,
    requirement_id: open(optional(column.id)),
    text: personal(column.text),
    due: open(column.day),
    state: open(withDefault(column.oneOf(['open', 'done', 'overdue', 'cancelled']), 'open')),
    evidence: personal(optional(column.text), msg('Evidence')),
    photo_keys: personal(withDefault(column.json(z.array(z.string())), [])),
    closed_on: open(optional(column.day)),
    cancel_reason: personal(optional(column.text)),
  },
  isEvidence: true,
  readers: FIELD_ROLES,
  module: 'certification',
  indexes: ['inspection_id', 'producer_id', 'facility_id'],
  listedBy: 'due',
});
export type CorrectiveAction = Row<typeof correctiveActions>;
