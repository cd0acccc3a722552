import { z } from 'zod';
import { column, open, optional, withDefault } from '../engine/column.ts';
import { expecting, input } from '../engine/input.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES, ROLES } from '../engine/roles.ts';
import { msg } from '../values/text.ts';
import { creditRulesSchema } from './credit-rules.ts';
import { SCHEMES } from './schemes.ts';

export const CUSTODY_MODELS = ['segregated', 'mass_balance'] as const;

export type Custody = (typeof CUSTODY_MODELS)[number];

export const INSPECTED_KINDS = ['producers', 'sites'] as const;
export const SUSPENSIONS = ['blocks_purchases', 'ends_claim'] as const;

/** One version of a standard. An organization that applies another's standard holds a copy under the same id. */
export const standards = defineRecord({
  name: 'standards',
  columns: {
    name: open(column.text, msg('Name')),
    /** The publisher's own label, such as "2.1". */
    edition: open(column.text),
    state: open(column.oneOf(['draft', 'published', 'retired'])),
    owner_org_id: open(column.id),
    /** What standings and claims are kept under: the id of the first version or, with a scheme, the scheme's. */
    family_id: open(column.id),
    previous_id: open(optional(column.id)),
    /** The same in every version, since lots keep their claims across versions. */
    custody: open(withDefault(column.oneOf(CUSTODY_MODELS), 'segregated')),
    /** How long "compliant" earns a claim. A standard that inspects by sample sets more than a year. */
    compliant_months: open(withDefault(column.integer, 12)),
    scheme: open(optional(column.oneOf(SCHEMES)), msg('Well-known scheme')),
    /** Whom it is written for. A site can be inspected against either kind, and a producer only against their own. */
    inspects: open(withDefault(column.oneOf(INSPECTED_KINDS), 'producers'), msg('Written for')),
    suspension: open(withDefault(column.oneOf(SUSPENSIONS), 'blocks_purchases'), msg('A suspension')),
    /** Under mass balance. `creditRulesOf` reads it, since a scheme has rules of its own. */
    credit_rules: open(optional(column.json(creditRulesSchema)), msg('Credit rules')),
    /** False for a copy that is held only to name the claims of goods bought in. */
    applied: open(withDefault(column.boolean, false)),
  },
  isEvidence: true,
  readers: ROLES,
  module: 'certification',
});
export type Standard = Row<typeof standards>;

export const EVIDENCE_KINDS = ['comment', 'photo'] as const;
export const SUPPORTING_TYPES = [
  'integer',
  'decimal',
  'select_one',
  'select_multiple',
  'text',
  'date',
] as const;
export const MAX_QUESTIONS = 30;

const expression = input.text(2000);

/** What an inspector finds out on the way to a requirement's answer. Expressions name it as `${name}`. */
const supportingQuestion = z.strictObject({
  name: input.code.regex(/^[A-Za-z]\w*$/, expecting('identifier')),
  type: z.enum(SUPPORTING_TYPES),
  label: input.text(500),
  choices: z
    .array(z.strictObject({ name: input.code, label: input.name }))
    .max(200)
    .nullish(),
  relevant: expression.nullish(),
  constraint: expression.nullish(),
  is_optional: z.boolean().nullish(),
});
export type SupportingQuestion = z.output<typeof supportingQuestion>;

export const requirements = defineRecord({
  name: 'requirements',
  columns: {
    standard_id: open(column.id, msg('Standard'), input.id),
    code: open(column.text, msg('Code'), input.code),
    text: open(column.text, msg('Requirement'), input.note),
    critical: open(withDefault(column.boolean, false), msg('Critical'), z.boolean().optional()),
    level: open(withDefault(column.integer, 1), msg('Level'), z.int().min(0).max(99).optional()),
    position: open(column.integer, msg('Position'), z.int().min(0).max(1_000_000).optional()),
    chapter: open(optional(column.text), msg('Chapter'), input.name.nullish()),
    guidance: open(optional(column.text), msg('Guidance'), input.note.nullish()),
    /** An expression. While it is false, the answer is "not applicable". */
    condition: open(optional(column.text), msg('Applies when'), expression.nullish()),
    /** What a "yes" or a "no" must come with. */
    evidence: open(
      optional(column.oneOf(EVIDENCE_KINDS)),
      msg('Required evidence'),
      z.enum(EVIDENCE_KINDS).nullish(),
    ),
    questions: open(
      withDefault(column.json(z.array(supportingQuestion)), []),
      msg('Supporting questions'),
      z.array(supportingQuestion).max(MAX_QUESTIONS).optional(),
    ),
    /** An expression that gives the answer: "yes" while it is true. */
    calculation: open(optional(column.text), msg('Met when'), expression.nullish()),
  },
  isEvidence: true,
  readers: ROLES,
  module: 'certification',
  indexes: ['standard_id'],
});
export type Requirement = Row<typeof requirements>;

/** A certificate that the group holds, or one of its sites. */
export const certificates = defineRecord({
  name: 'certificates',
  columns: {
    /** A standard's `family_id`. */
    standard_id: open(column.id, msg('Standard'), input.id),
    /** A site's certificate is about that site alone, and bears on no purchase. */
    facility_id: open(optional(column.id), msg('Site'), input.id.nullish()),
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
