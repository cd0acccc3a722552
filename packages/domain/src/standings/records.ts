import { column, open, optional, personal, withDefault } from '../engine/column.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { STATUSES } from '../farms/producers/status.ts';
import { subjectColumns } from '../inspections/subjects.ts';
import { VALID_MONTHS } from '../standards/validity.ts';
import { msg } from '../values/text.ts';

const SET_ASIDE = ['critical_failure', 'later_news', 'newer_visit', 'retracted'] as const;
export type SetAside = (typeof SET_ASIDE)[number];

/** The history of a producer's or a site's status under each standard. Entries are only added, and it alone decides their claims. */
export const standings = defineRecord({
  name: 'standings',
  columns: {
    ...subjectColumns,
    /** A standard's `family_id`, or null for the organization's own rules. */
    standard_id: open(optional(column.id), msg('Standard')),
    /** The entry's number in the order of arrival, which orders the entries of one day. */
    position: open(column.integer),
    /** A manager's decision, the review of a visit, or the opening or closing of a major finding. */
    kind: open(withDefault(column.oneOf(['decision', 'visit', 'finding']), 'decision')),
    status: open(column.oneOf(STATUSES), msg('Status')),
    reason: personal(optional(column.text), msg('Reason')),
    inspection_id: open(optional(column.id)),
    decided_on: open(column.day),
    /** The day of the visit or of the decision. Only a device that has yet to pull it after an upgrade lacks it. */
    counts_from: open(optional(column.day)),
    /** It was entered on a later day, so its hour is not known. */
    backdated: open(withDefault(column.boolean, false)),
    /** How long the standard lets it last. */
    months: open(withDefault(column.integer, VALID_MONTHS)),
    /** A suspension that ends this standard's claim, and blocks no purchase. */
    own_claim_only: open(withDefault(column.boolean, false)),
    /** The last day on which the entry earns a claim. It follows from the visits. */
    valid_until: open(column.day),
    /** Why the entry does not count, if it does not. It follows from the visits too. */
    set_aside: open(optional(column.oneOf(SET_ASIDE))),
    /** Why a manager took it back. */
    retraction: personal(optional(column.text)),
    /** A major finding is open from this entry on, until a `finding` entry says otherwise. */
    withheld: open(withDefault(column.boolean, false)),
    actor_id: open(optional(column.id)),
  },
  isEvidence: true,
  readers: FIELD_ROLES,
  module: 'certification',
  indexes: ['producer_id', 'facility_id'],
});
export type Standing = Row<typeof standings>;
