import { z } from 'zod';
import { UNITS } from '../quantity.ts';
import { column, optional, withDefault } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';
import { LOT_ROLES, ROLES } from './roles.ts';

export const ORG_TYPES = [
  'producer_org',
  'trader',
  'processor',
  'retailer',
  'auditor',
  'standard_body',
] as const;
export type OrgType = (typeof ORG_TYPES)[number];

export const MODULES = ['traceability', 'certification', 'projects', 'planning', 'payments', 'eudr'] as const;
export type Module = (typeof MODULES)[number];

export const FACILITY_KINDS = ['collection_point', 'warehouse', 'processing', 'retail'] as const;
export type FacilityKind = (typeof FACILITY_KINDS)[number];

/** How much of a lot's origin its buyer may see, from least to most. */
export const DISCLOSURES = ['region', 'plots', 'producers'] as const;
export type Disclosure = (typeof DISCLOSURES)[number];

/** An organization's own row. Its `id` is its `org_id`. */
export const organizations = defineRecord({
  name: 'organizations',
  columns: {
    name: column.text,
    code: column.text,
    type: column.oneOf(ORG_TYPES),
    country: column.text,
    time_zone: column.text,
    currency: column.text,
    /** The regions that forms offer. With none, a region is typed. */
    regions: withDefault(column.json(z.array(z.string())), []),
    /** What the admin has switched on. */
    modules: column.json(z.array(z.enum(MODULES))),
    /** What the operator's feature flags have switched off. */
    modules_withheld: withDefault(column.json(z.array(z.enum(MODULES))), []),
  },
  readers: ROLES,
});
export type Organization = Row<typeof organizations>;

export const isModuleOn = (
  org: Pick<Organization, 'modules' | 'modules_withheld'>,
  module: Module,
): boolean => org.modules.includes(module) && !org.modules_withheld.includes(module);

/** A person's membership of one organization. */
export const users = defineRecord({
  name: 'users',
  columns: {
    name: column.text,
    email: optional(column.text),
    auth_id: optional(column.text),
    roles: column.json(z.array(z.enum(ROLES))),
    facility_ids: withDefault(column.json(z.array(z.guid())), []),
  },
  readers: [],
  glimpses: Object.fromEntries(ROLES.map((role) => [role, ['name', 'roles', 'facility_ids'] as const])),
});
export type User = Row<typeof users>;

export const facilities = defineRecord({
  name: 'facilities',
  columns: {
    name: column.text,
    kind: column.oneOf(FACILITY_KINDS),
    lat: optional(column.real),
    lng: optional(column.real),
  },
  readers: ROLES,
  searchable: ['name'],
});
export type Facility = Row<typeof facilities>;

export const commodities = defineRecord({
  name: 'commodities',
  columns: {
    name: column.text,
    unit: column.oneOf(UNITS),
    /** Kilograms per litre. */
    density: optional(column.real),
    /** The grades that forms offer. With none, a grade is typed. */
    grades: withDefault(column.json(z.array(z.string())), []),
  },
  readers: ROLES,
  searchable: ['name'],
});
export type Commodity = Row<typeof commodities>;

/** Each side keeps a row about the other. They trade once both have added each other. */
export const partners = defineRecord({
  name: 'partners',
  columns: {
    partner_org_id: column.id,
    name: optional(column.text),
    added_by_us: withDefault(column.boolean, false),
    added_by_them: withDefault(column.boolean, false),
    default_disclose: withDefault(column.oneOf(DISCLOSURES), 'region'),
  },
  readers: LOT_ROLES,
  indexes: ['partner_org_id'],
});
export type Partner = Row<typeof partners>;

/** A session or an API token that an admin has ended. */
export const revocations = defineRecord({
  name: 'revocations',
  columns: { credential_id: column.text },
  readers: [],
  indexes: ['credential_id'],
});

export const ORGANIZATION_RECORDS = [
  organizations,
  users,
  facilities,
  commodities,
  partners,
  revocations,
] as const;
