import { z } from 'zod';
import { FIELD_ROLES, ROLES } from '../organizations/roles.ts';
import { column, optional, withDefault } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';

export const STATUSES = ['registered', 'in_conversion', 'compliant', 'suspended', 'certified'] as const;
export type Status = (typeof STATUSES)[number];

export const CUSTODY_MODELS = ['segregated', 'mass_balance'] as const;

export type Custody = (typeof CUSTODY_MODELS)[number];

/** One version of a standard. An organization that applies another's standard holds a copy under the same id. */
export const standards = defineRecord({
  name: 'standards',
  columns: {
    name: column.text,
    /** The publisher's own label, such as "2.1". */
    edition: column.text,
    state: column.oneOf(['draft', 'published', 'retired']),
    owner_org_id: column.id,
    /** The id of the first version, under which standings and claims are kept. */
    family_id: column.id,
    previous_id: optional(column.id),
    /** The same in every version, since lots keep their claims across versions. */
    custody: withDefault(column.oneOf(CUSTODY_MODELS), 'segregated'),
    /** How long "compliant" earns a claim. A standard that inspects by sample sets more than a year. */
    compliant_months: withDefault(column.integer, 12),
    /** False for a copy that is held only to name the claims of goods bought in. */
    applied: withDefault(column.boolean, false),
  },
  readers: ROLES,
  module: 'certification',
});
export type Standard = Row<typeof standards>;

export const requirements = defineRecord({
  name: 'requirements',
  columns: {
    standard_id: column.id,
    code: column.text,
    text: column.text,
    critical: withDefault(column.boolean, false),
    level: withDefault(column.integer, 1),
    position: column.integer,
  },
  readers: ROLES,
  module: 'certification',
  indexes: ['standard_id'],
});
export type Requirement = Row<typeof requirements>;

/** A certificate that the group holds. */
export const certificates = defineRecord({
  name: 'certificates',
  columns: {
    /** A standard's `family_id`. */
    standard_id: column.id,
    number: column.text,
    body: column.text,
    valid_from: column.day,
    valid_until: column.day,
  },
  readers: FIELD_ROLES,
  module: 'certification',
});
export type Certificate = Row<typeof certificates>;

/** The dated, append-only history of a producer's status under each standard. */
export const standings = defineRecord({
  name: 'standings',
  columns: {
    producer_id: column.id,
    /** A standard's `family_id`, or null for the organization's own rules. */
    standard_id: optional(column.id),
    /** Counts the producer's entries, since clocks order nothing. */
    position: column.integer,
    status: column.oneOf(STATUSES),
    reason: optional(column.text),
    inspection_id: optional(column.id),
    decided_on: column.day,
    /** The last day on which the entry earns a claim. */
    valid_until: column.day,
    /** A major finding is open. Each finding adds an entry, so the history alone decides every claim. */
    withheld: withDefault(column.boolean, false),
    actor_id: optional(column.id),
  },
  readers: FIELD_ROLES,
  module: 'certification',
  indexes: ['producer_id'],
});
export type Standing = Row<typeof standings>;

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
    producer_id: column.id,
    standard_id: column.id,
    family_id: column.id,
    inspector_id: optional(column.id),
    date: column.day,
    at: column.instant,
    lat: optional(column.real),
    lng: optional(column.real),
    state: column.oneOf(['submitted', 'approved', 'rejected']),
    score: optional(column.real),
    /** Empty for an inspection from before the platform, of which only the date is known. */
    answers: withDefault(column.json(z.array(answerSchema)), []),
    /** The requirements answered "no" and "not applicable", so that sums need not open every answer. */
    failed_ids: withDefault(column.json(z.array(z.guid())), []),
    skipped_ids: withDefault(column.json(z.array(z.guid())), []),
    answer_count: withDefault(column.integer, 0),
    critical_failures: withDefault(column.integer, 0),
    /** The status that the review gave. */
    status: optional(column.oneOf(STATUSES)),
    review_note: optional(column.text),
    reviewer_id: optional(column.id),
  },
  readers: FIELD_ROLES,
  module: 'certification',
  indexes: ['producer_id', 'state'],
  listedBy: 'date',
});
export type Inspection = Row<typeof inspections>;

export const correctiveActions = defineRecord({
  name: 'corrective_actions',
  columns: {
    inspection_id: column.id,
    producer_id: column.id,
    requirement_id: optional(column.id),
    text: column.text,
    due: column.day,
    state: withDefault(column.oneOf(['open', 'done', 'overdue']), 'open'),
    evidence: optional(column.text),
    photo_keys: withDefault(column.json(z.array(z.string())), []),
    closed_on: optional(column.day),
  },
  readers: FIELD_ROLES,
  module: 'certification',
  indexes: ['inspection_id'],
  listedBy: 'due',
});
export type CorrectiveAction = Row<typeof correctiveActions>;

export const SHARE_SCOPES = ['audit', 'standard_stats'] as const;
export type ShareScope = (typeof SHARE_SCOPES)[number];

/** Lets another organization read. Both hold a row, under the same id. */
export const shares = defineRecord({
  name: 'shares',
  columns: {
    from_org_id: column.id,
    from_name: column.text,
    to_org_id: column.id,
    to_name: optional(column.text),
    scope: column.oneOf(SHARE_SCOPES),
    /** Its last day, in the grantor's `time_zone`. */
    expires: column.day,
    time_zone: column.text,
    revoked_at: optional(column.instant),
  },
  readers: ['ims_manager', 'auditor', 'standard_setter'],
  module: 'certification',
});
export type Share = Row<typeof shares>;

export const SEVERITIES = ['minor', 'major'] as const;

/** The auditing body and the audited organization each hold a row, under the same id. */
export const findings = defineRecord({
  name: 'findings',
  columns: {
    auditor_org_id: column.id,
    auditor_name: column.text,
    audited_org_id: column.id,
    producer_id: column.id,
    inspection_id: optional(column.id),
    /** A standard's `family_id`, or null for all of the producer's. */
    standard_id: optional(column.id),
    severity: column.oneOf(SEVERITIES),
    text: column.text,
    date: column.day,
    state: withDefault(column.oneOf(['open', 'closed']), 'open'),
    response: optional(column.text),
    closed_on: optional(column.day),
  },
  readers: ['ims_manager', 'auditor'],
  module: 'certification',
  indexes: ['producer_id'],
});
export type Finding = Row<typeof findings>;

export const SAMPLE_RULES = ['square_root', 'percent'] as const;

/** The auditing body's own record of a draw. */
export const samples = defineRecord({
  name: 'samples',
  columns: {
    audited_org_id: column.id,
    rule: column.oneOf(SAMPLE_RULES),
    percent: optional(column.real),
    minimum: optional(column.integer),
    seed: column.text,
    population: column.integer,
    producer_ids: column.json(z.array(z.guid())),
    date: column.day,
  },
  readers: ['auditor'],
  module: 'certification',
});
export type Sample = Row<typeof samples>;

const EXCEPTION_KINDS = [
  'bought_while_suspended',
  'claim_lowered',
  'archived_meanwhile',
  'plot_reassigned',
  'producer_code_clash',
  'lot_code_clash',
  'receipt_unmatched',
  'yield_out_of_range',
  'moved_while_recalled',
  'claims_reworked',
  'origin_corrected',
  'over_estimate',
  'price_below_floor',
  'cash_difference',
  'certificate_ended',
  'bought_without_certificate',
] as const;
export type ExceptionKind = (typeof EXCEPTION_KINDS)[number];

/** Something that happened and was kept, but that a manager must look at. */
export const exceptions = defineRecord({
  name: 'exceptions',
  columns: {
    kind: column.oneOf(EXCEPTION_KINDS),
    state: withDefault(column.oneOf(['open', 'resolved']), 'open'),
    change_id: column.id,
    producer_id: optional(column.id),
    purchase_id: optional(column.id),
    lot_id: optional(column.id),
    details: column.json(z.record(z.string(), z.union([z.string(), z.number()]))),
    resolution: optional(column.text),
  },
  readers: ['ims_manager'],
  indexes: ['kind', 'purchase_id', 'producer_id'],
});
export type Exception = Row<typeof exceptions>;

export const CERTIFICATION_RECORDS = [
  standards,
  requirements,
  certificates,
  inspections,
  correctiveActions,
  shares,
  findings,
  samples,
  exceptions,
] as const;
