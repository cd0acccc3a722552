import { z } from 'zod';
import { column, open, optional, personal, withDefault } from '../../engine/column.ts';
import { coded, input, rolesInput } from '../../engine/input.ts';
import { MAX_SECTIONS_GIVEN } from '../../engine/part.ts';
import { defineRecord, type Row } from '../../engine/record-type.ts';
import { CROPS } from '../../engine/regulation.ts';
import { LOT_ROLES, ROLES } from '../../engine/roles.ts';
import { LANGUAGES } from '../../locales/languages.ts';
import { UNITS } from '../../values/quantity.ts';
import { msg } from '../../values/text.ts';

export const FACILITY_KINDS = ['collection_point', 'warehouse', 'processing', 'retail'] as const;
export type FacilityKind = (typeof FACILITY_KINDS)[number];

/** How much of a lot's origin its buyer may see, from least to most. */
export const DISCLOSURES = ['region', 'plots', 'producers'] as const;
export type Disclosure = (typeof DISCLOSURES)[number];

/** A part of an organization's members, with the officers and collection points that serve them. */
export const sections = defineRecord({
  name: 'sections',
  columns: { name: open(column.text, msg('Name'), input.name) },
  isEvidence: true,
  readers: ROLES,
  searchable: ['name'],
});
export type Section = Row<typeof sections>;

export const sectionIdsInput = z
  .array(input.id)
  .max(MAX_SECTIONS_GIVEN)
  .describe('Without any, all of them.');

/** A person's membership of one organization. */
export const users = defineRecord({
  name: 'users',
  columns: {
    name: personal(column.text, msg('Name'), input.name),
    email: personal(optional(column.text), msg('Email'), input.email.nullish()),
    auth_id: open(optional(column.text)),
    roles: open(column.json(z.array(z.enum(ROLES))), msg('Roles'), rolesInput),
    facility_ids: open(
      withDefault(column.json(z.array(z.guid())), []),
      msg('Facilities'),
      z.array(input.id).max(1000).optional(),
    ),
    section_ids: open(
      withDefault(column.json(z.array(z.guid())), []),
      msg('Sections'),
      sectionIdsInput.optional(),
    ),
    /** Set while they want their inbox by mail each morning. */
    mail_language: open(optional(column.oneOf(LANGUAGES)), msg('Language')),
  },
  readers: [],
  partialReaders: Object.fromEntries(
    ROLES.map((role) => [role, ['name', 'roles', 'facility_ids', 'section_ids', 'mail_language'] as const]),
  ),
});
export type User = Row<typeof users>;

export const facilities = defineRecord({
  name: 'facilities',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    kind: open(column.oneOf(FACILITY_KINDS), msg('Kind'), z.enum(FACILITY_KINDS)),
    lat: open(optional(column.real), msg('Latitude'), input.latitude.nullish()),
    lng: open(optional(column.real), msg('Longitude'), input.longitude.nullish()),
    section_id: open(optional(column.id), msg('Section'), input.id.nullish()),
  },
  isEvidence: true,
  readers: ROLES,
  searchable: ['name'],
});
export type Facility = Row<typeof facilities>;

/** A heading has 4 digits, a subheading 6, and the EU's own codes up to 10. People write them with dots and spaces. */
export const hsCodeInput = z
  .string()
  .overwrite((typed) => typed.replace(/[\s.]/g, ''))
  .refine((digits) => /^(\d\d){2,5}$/.test(digits), coded('hs_code_invalid'));

export const commodities = defineRecord({
  name: 'commodities',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    unit: open(column.oneOf(UNITS), msg('Counted in'), z.enum(UNITS)),
    /** Kilograms per litre. */
    density: open(optional(column.real), msg('Density'), z.number().min(0.1).max(5).nullish()),
    /** The grades that forms offer. With none, a grade is typed. */
    grades: open(
      withDefault(column.json(z.array(z.string())), []),
      msg('Grades'),
      z.array(input.code).max(100).optional(),
    ),
    /** The customs code of the goods, in digits. It says whether the EU's deforestation regulation covers them. */
    hs_code: open(optional(column.text), msg('HS code'), hsCodeInput.nullish()),
    /** The crop that its HS code puts it under, or `exempt`. */
    eudr_scope: open(optional(column.oneOf([...CROPS, 'exempt']))),
    is_composite: open(withDefault(column.boolean, false)),
    /** What it is made from or dried to, such as cherry for parchment. Plots and estimates of either hold for both. */
    form_of: open(optional(column.id), msg('A form of'), input.id.nullish()),
    crop_kg_per_kg: open(
      optional(column.real),
      msg('Kilograms behind one of this'),
      z
        .number()
        .min(0.001)
        .max(1000)
        .nullish()
        .describe('The kg of `form_of` behind 1 kg of this commodity.'),
    ),
    /**
     * The crop at the end of its chain of `form_of`, and the product of the factors along that chain. Null
     * for a crop itself.
     */
    crop_id: open(optional(column.id)),
    crop_factor: open(withDefault(column.real, 1)),
    /** What it is weighed and priced in on screens and receipts, if not in kilograms. */
    local_unit_id: open(optional(column.id), msg('Weighed in'), input.id.nullish()),
  },
  isEvidence: true,
  readers: ROLES,
  searchable: ['name'],
});
export type Commodity = Row<typeof commodities>;

/** Each side keeps a row about the other. They trade once both have added each other. */
export const partners = defineRecord({
  name: 'partners',
  columns: {
    partner_org_id: open(column.id),
    name: open(optional(column.text)),
    added_by_us: open(withDefault(column.boolean, false)),
    added_by_them: open(withDefault(column.boolean, false)),
    default_disclose: open(withDefault(column.oneOf(DISCLOSURES), 'region')),
    /** Goods have been dispatched to them, so their claims rest on ours. */
    is_buyer: open(withDefault(column.boolean, false)),
  },
  readers: LOT_ROLES,
  indexes: ['partner_org_id'],
});
export type Partner = Row<typeof partners>;

/** A session or an API token that an admin has ended. */
export const revocations = defineRecord({
  name: 'revocations',
  columns: {
    credential_id: open(column.text),
  },
  readers: [],
  indexes: ['credential_id'],
});
