import { z } from 'zod';
import { column, open, optional, personal, withDefault } from '../engine/column.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { answerSchema } from '../inspections/records.ts';
import { subjectColumns } from '../inspections/subjects.ts';
import { msg } from '../values/text.ts';

export const GRANT_SCOPES = ['audit', 'standard_stats', 'fair_work', 'income', 'project'] as const;
export type GrantScope = (typeof GRANT_SCOPES)[number];

/**
 * Lets another organization read. Both hold a row, under the same id. The table and the API call it a share, a word
 * that the code keeps for a part of a whole.
 */
export const grants = defineRecord({
  name: 'shares',
  columns: {
    from_org_id: open(column.id),
    from_name: open(column.text),
    to_org_id: open(column.id),
    to_name: open(optional(column.text)),
    scope: open(column.oneOf(GRANT_SCOPES)),
    /** For the scope `project`. */
    project_id: open(optional(column.id), msg('Project')),
    project_name: open(optional(column.text)),
    /** Its last day, in the grantor's `time_zone`. */
    expires: open(column.day),
    time_zone: open(column.text),
    revoked_at: open(optional(column.instant)),
  },
  readers: ['ims_manager', 'project_manager', 'auditor', 'standard_setter'],
  module: 'certification',
});
export type Grant = Row<typeof grants>;

export const SEVERITIES = ['minor', 'major'] as const;

/** The auditing body and the audited organization each hold a row, under the same id. */
export const findings = defineRecord({
  name: 'findings',
  columns: {
    auditor_org_id: open(column.id),
    auditor_name: open(column.text),
    audited_org_id: open(column.id),
    ...subjectColumns,
    /** The producer's code or the site's name, by which the auditor tells findings apart once its access has ended. */
    subject_label: personal(optional(column.text)),
    inspection_id: open(optional(column.id)),
    /** A standard's `family_id`, or null for all of the producer's. */
    standard_id: open(optional(column.id)),
    severity: open(column.oneOf(SEVERITIES)),
    text: personal(column.text),
    date: open(column.day),
    state: open(withDefault(column.oneOf(['open', 'closed']), 'open')),
    response: personal(optional(column.text)),
    closed_on: open(optional(column.day)),
  },
  readers: ['ims_manager', 'auditor'],
  module: 'certification',
  indexes: ['producer_id', 'facility_id'],
});
export type Finding = Row<typeof findings>;

export const SAMPLE_RULES = ['square_root', 'percent'] as const;

/** The auditing body's own record of a draw. */
export const samples = defineRecord({
  name: 'samples',
  columns: {
    audited_org_id: open(column.id),
    rule: open(column.oneOf(SAMPLE_RULES)),
    percent: open(optional(column.real)),
    minimum: open(optional(column.integer)),
    seed: open(column.text),
    /** The audited organization's season that it was drawn for: its id, or a calendar year. */
    season: open(optional(column.text)),
    population: open(column.integer),
    producer_ids: open(column.json(z.array(z.guid()))),
    date: open(column.day),
  },
  readers: ['auditor'],
  module: 'certification',
});
export type Sample = Row<typeof samples>;

/** A buyer asks a supplier to assess itself against the buyer's code. Both hold a row, under the same id. */
export const assessments = defineRecord({
  name: 'assessments',
  columns: {
    buyer_org_id: open(column.id),
    buyer_name: open(column.text),
    supplier_org_id: open(column.id, msg('Supplier')),
    supplier_name: open(column.text),
    standard_id: open(column.id, msg('Standard')),
    due: open(column.day, msg('Due')),
    state: open(
      withDefault(column.oneOf(['asked', 'answered', 'returned', 'accepted', 'withdrawn']), 'asked'),
    ),
    /** The buyer's last words on it. */
    note: personal(optional(column.text), msg('Note')),
    /** The supplier's facility that the answers are about. Without one, they are about all. */
    site_id: open(optional(column.id), msg('Site')),
    site_name: open(optional(column.text)),
    answered_on: open(optional(column.day)),
    answers: personal(withDefault(column.json(z.array(answerSchema)), [])),
    score: open(optional(column.real)),
    critical_failures: open(withDefault(column.integer, 0)),
  },
  readers: ['ims_manager'],
  module: 'certification',
});
export type Assessment = Row<typeof assessments>;
