import { z } from 'zod';
import { customColumn } from '../../base/custom-fields/records.ts';
import { column, confidential, open, optional, personal, withDefault } from '../../engine/column.ts';
import { input } from '../../engine/input.ts';
import { defineRecord, type Row } from '../../engine/record-type.ts';
import { FIELD_ROLES } from '../../engine/roles.ts';
import { LANGUAGES } from '../../locales/languages.ts';
import { msg } from '../../values/text.ts';
import { MAX_CARD_LENGTH } from './card.ts';
import { STATUSES } from './status.ts';

export const GENDERS = ['female', 'male', 'other'] as const;
export type Gender = (typeof GENDERS)[number];

export const producers = defineRecord({
  name: 'producers',
  columns: {
    code: personal(column.text, msg('Code'), input.code),
    name: personal(column.text, msg('Name'), input.name),
    gender: personal(optional(column.oneOf(GENDERS)), msg('Gender'), z.enum(GENDERS).nullish()),
    birth_year: personal(optional(column.integer), msg('Birth year'), input.year.nullish()),
    village: personal(optional(column.text), msg('Village'), input.name.nullish()),
    /** The finest place that buyers and the public see, so it never falls back to the village. */
    region: open(optional(column.text), msg('Region'), input.name.nullish()),
    country: open(column.text, msg('Country'), input.country.nullish()),
    household_size: personal(
      optional(column.integer),
      msg('Household size'),
      z.int().min(1).max(200).nullish(),
    ),
    section_id: open(optional(column.id), msg('Section'), input.id.nullish()),
    /** The name of their section. Setting it to another name moves them there, and makes that section if it is new. */
    group: personal(optional(column.text), msg('Group'), input.name.nullish()),
    mobile_money: confidential(optional(column.text), msg('Mobile money number'), input.code.nullish()),
    national_id: confidential(optional(column.text), msg('National id'), input.code.nullish()),
    /** What the barcode or QR says on a card that someone else gave them, such as the national one. */
    card: confidential(optional(column.text), msg('Card'), input.text(MAX_CARD_LENGTH).nullish()),
    /** For their receipts and statements. */
    language: personal(optional(column.oneOf(LANGUAGES)), msg('Language'), z.enum(LANGUAGES).nullish()),
    consent: open(column.boolean, msg('Consent'), z.boolean().optional()),
    consent_at: open(optional(column.instant)),
    /** The user who took the consent. */
    consent_by: open(optional(column.id)),
    photo_key: personal(optional(column.photo), msg('Photo'), input.name.nullish()),
    /** Follows from the producer's standings. */
    status: open(withDefault(column.oneOf(STATUSES), 'registered'), msg('Status')),
    /** The last day before one of their good standings earns no claim. It follows from the standings too. */
    lapses_after: open(optional(column.day)),
    /** The same two under each standard that they have a standing under, by its `family_id`. */
    by_standard: open(
      withDefault(
        column.json(
          z.record(z.string(), z.object({ status: z.enum(STATUSES), lapses_after: z.iso.date().nullable() })),
        ),
        {},
      ),
    ),
    custom: customColumn,
    /** The code in capitals, by which two codes are compared. */
    code_key: personal(optional(column.text)),
    /** The code that was typed, where another device had taken it meanwhile. The next edit clears it. */
    wanted_code: personal(optional(column.text)),
    /** Set on a person's second record, which is archived. All that names it goes to this producer. */
    merged_into: open(optional(column.id)),
    merge_reason: personal(optional(column.text)),
    /** The records that look like this one, and were found to be other people. Each of a pair names the other. */
    distinct_from: open(withDefault(column.json(z.array(z.guid())), [])),
  },
  isEvidence: true,
  readers: [...FIELD_ROLES, 'project_manager', 'case_worker'],
  partialReaders: { facility_operator: ['code', 'name', 'region', 'country', 'section_id'] },
  indexes: ['code', 'code_key', 'wanted_code', 'merged_into', 'card', 'national_id', 'section_id'],
  searchable: ['name', 'code'],
});
export type Producer = Row<typeof producers>;
