import { z } from 'zod';
import { column, open, optional, personal, withDefault } from '../engine/column.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { STATUSES } from '../farms/producers/status.ts';
import { msg } from '../values/text.ts';

export const ANSWER_VALUES = ['yes', 'no', 'na'] as const;
export type AnswerValue = (typeof ANSWER_VALUES)[number];

const answerSchema = z.object({
  requirement_id: z.guid(),
  value: z.enum(ANSWER_VALUES),
  comment: z.string().nullish(),
  photo_keys: z.array(z.string()).nullish(),
});
export type Answer = z.output<typeof answerSchema>;

export const inspections = defineRecord({
  name: 'inspections',
  columns: {
    producer_id: open(column.id, msg('Producer')),
    standard_id: open(column.id, msg('Standard')),
    family_id: open(column.id),
    inspector_id: open(optional(column.id)),
    date: open(column.day, msg('Date')),
    at: open(column.instant),
    lat: personal(optional(column.real), msg('Latitude')),
    lng: personal(optional(column.real), msg('Longitude')),
    state: open(column.oneOf(['submitted', 'approved', 'rejected'])),
    score: open(optional(column.real)),
    /** Empty for an inspection from before the platform, of which only the date is known. */
    answers: personal(withDefault(column.json(z.array(answerSchema)), [])),
    /** The requirements answered "no" and "not applicable", so that sums need not open every answer. */
    failed_ids: open(withDefault(column.json(z.array(z.guid())), [])),
    skipped_ids: open(withDefault(column.json(z.array(z.guid())), [])),
    answer_count: open(withDefault(column.integer, 0)),
    critical_failures: open(withDefault(column.integer, 0)),
    /** The status that the review gave. */
    status: open(optional(column.oneOf(STATUSES)), msg('Status')),
    review_note: personal(optional(column.text)),
    reviewer_id: open(optional(column.id)),
  },
  isEvidence: true,
  readers: FIELD_ROLES,
  module: 'certification',
  indexes: ['producer_id', 'state'],
  listedBy: 'date',
});
export type Inspection = Row<typeof inspections>;

export const correctiveActions = defineRecord({
  name: 'corrective_actions',
  columns: {
    inspection_id: open(column.id),
    producer_id: open(column.id),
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
  indexes: ['inspection_id', 'producer_id'],
  listedBy: 'due',
});
export type CorrectiveAction = Row<typeof correctiveActions>;
