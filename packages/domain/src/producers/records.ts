import { STATUSES } from '../certification/records.ts';
import { customColumn } from '../custom-fields/records.ts';
import { LANGUAGES } from '../locales/languages.ts';
import { FIELD_ROLES, ROLES } from '../organizations/roles.ts';
import { column, optional, withDefault } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';

export const GENDERS = ['female', 'male', 'other'] as const;
export type Gender = (typeof GENDERS)[number];

export const producers = defineRecord({
  name: 'producers',
  columns: {
    code: column.text,
    name: column.text,
    gender: optional(column.oneOf(GENDERS)),
    birth_year: optional(column.integer),
    village: optional(column.text),
    /** The finest place that buyers and the public see, so it never falls back to the village. */
    region: optional(column.text),
    country: column.text,
    household_size: optional(column.integer),
    group: optional(column.text),
    mobile_money: optional(column.text),
    /** For their receipts and statements. */
    language: optional(column.oneOf(LANGUAGES)),
    consent: column.boolean,
    consent_at: optional(column.instant),
    /** The user who took the consent. */
    consent_by: optional(column.id),
    photo_key: optional(column.text),
    /** Follows from the producer's standings. */
    status: withDefault(column.oneOf(STATUSES), 'registered'),
    custom: customColumn,
  },
  readers: [...FIELD_ROLES, 'project_manager'],
  glimpses: { facility_operator: ['code', 'name', 'region', 'country'] },
  indexes: ['code'],
  searchable: ['name', 'code'],
});
export type Producer = Row<typeof producers>;

/** A withdrawal of consent, under the producer's id. An auditing body with findings on them gets a row too. */
export const erasures = defineRecord({
  name: 'erasures',
  columns: {
    owner_org_id: column.id,
    actor_id: optional(column.id),
    /** Of the member code that was erased, so that an old file cannot bring the person back. */
    code_digest: optional(column.id),
  },
  readers: ROLES,
});
