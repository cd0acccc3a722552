import { z } from 'zod';
import { FIELD_ROLES, ROLES } from '../organizations/roles.ts';
import { column, optional, withDefault } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';

export const STATUSES = ['registered', 'in_conversion', 'compliant', 'suspended', 'certified'] as const;
export type Status = (typeof STATUSES)[number];

export const CUSTODY_MODELS = ['segregated', 'mass_balance'] as const;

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
    custody: withDefault(column.oneOf(CUSTODY_MODELS), 'segregated'),
  },
  readers: ROLES,
});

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
    actor_id: optional(column.id),
  },
  readers: FIELD_ROLES,
  indexes: ['producer_id'],
});
export type Standing = Row<typeof standings>;

export const EXCEPTION_KINDS = [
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
});
export type Exception = Row<typeof exceptions>;

export const CERTIFICATION_RECORDS = [standards, exceptions] as const;
