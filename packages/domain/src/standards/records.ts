import { z } from 'zod';
import { column, open, optional, withDefault } from '../engine/column.ts';
import { input } from '../engine/input.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES, ROLES } from '../engine/roles.ts';
import { msg } from '../values/text.ts';

export const CUSTODY_MODELS = ['segregated', 'mass_balance'] as const;

export type Custody = (typeof CUSTODY_MODELS)[number];

/** One version of a standard. An organization that applies another's standard holds a copy under the same id. */
export const standards = defineRecord({
  name: 'standards',
  columns: {
    name: open(column.text, msg('Name')),
    /** The publisher's own label, such as "2.1". */
    edition: open(column.text),
    state: open(column.oneOf(['draft', 'published', 'retired'])),
    owner_org_id: open(column.id),
    /** The id of the first version, under which standings and claims are kept. */
    family_id: open(column.id),
    previous_id: open(optional(column.id)),
    /** The same in every version, since lots keep their claims across versions. */
    custody: open(withDefault(column.oneOf(CUSTODY_MODELS), 'segregated')),
    /** How long "compliant" earns a claim. A standard that inspects by sample sets more than a year. */
    compliant_months: open(withDefault(column.integer, 12)),
    /** False for a copy that is held only to name the claims of goods bought in. */
    applied: open(withDefault(column.boolean, false)),
  },
  isEvidence: true,
  readers: ROLES,
  module: 'certification',
});
export type Standard = Row<typeof standards>;

export const requirements = defineRecord({
  name: 'requirements',
  columns: {
    standard_id: open(column.id, msg('Standard'), input.id),
    code: open(column.text, msg('Code'), input.code),
    text: open(column.text, msg('Requirement'), input.note),
    critical: open(withDefault(column.boolean, false), msg('Critical'), z.boolean().optional()),
    level: open(withDefault(column.integer, 1), msg('Level'), z.int().min(0).max(99).optional()),
    position: open(column.integer, msg('Position'), z.int().min(0).max(1_000_000).optional()),
  },
  isEvidence: true,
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
    standard_id: open(column.id, msg('Standard'), input.id),
    number: open(column.text, msg('Certificate number'), input.code),
    body: open(column.text, msg('Certification body'), input.name),
    valid_from: open(column.day, msg('Valid from'), input.day),
    valid_until: open(column.day, msg('Valid until'), input.day),
    /** Archived as never having been the group's, so it counts as not recorded. */
    mistake: open(withDefault(column.boolean, false)),
  },
  isEvidence: true,
  readers: FIELD_ROLES,
  module: 'certification',
});
export type Certificate = Row<typeof certificates>;
