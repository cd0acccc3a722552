import { z } from 'zod';
import { msg } from '../values/text.ts';
import { column, open, optional, withDefault } from './column.ts';
import { expecting, input, timeZoneInput } from './input.ts';
import { defineRecord, type Row } from './record-type.ts';
import { regulationListsSchema } from './regulation.ts';
import { ROLES } from './roles.ts';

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

/** What the EU's deforestation regulation takes the organization for. */
export const EUDR_ROLES = ['operator', 'downstream_operator', 'trader'] as const;
export type EudrRole = (typeof EUDR_ROLES)[number];

export const eoriInput = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, '').toUpperCase())
  .regex(/^[A-Z]{2}[A-Z0-9]{1,15}$/, expecting('eori'));

/** An organization's own row. Its `id` is its `org_id`. */
export const organizations = defineRecord({
  name: 'organizations',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    code: open(column.text),
    type: open(column.oneOf(ORG_TYPES)),
    country: open(column.text, msg('Country'), input.country),
    time_zone: open(column.text, msg('Time zone'), timeZoneInput),
    currency: open(column.text, msg('Currency'), input.currency),
    /** The regions that forms offer. With none, a region is typed. */
    regions: open(
      withDefault(column.json(z.array(z.string())), []),
      msg('Regions'),
      z.array(input.name).max(500),
    ),
    /** A device that has not reached the server for this long locks until it has. A session lasts 180 days. */
    offline_days: open(withDefault(column.integer, 90), msg('Days without a sync'), z.int().min(1).max(180)),
    /** The local unit in which screens give the areas of plots, if not in hectares. */
    area_unit_id: open(optional(column.id), msg('Area unit'), input.id.nullish()),
    eudr_role: open(optional(column.oneOf(EUDR_ROLES)), msg('Role'), z.enum(EUDR_ROLES).nullish()),
    is_sme: open(withDefault(column.boolean, false), msg('A small or medium enterprise'), z.boolean()),
    eori: open(optional(column.text), msg('EORI number'), eoriInput.nullish()),
    /** The operator's changes to the built-in codes and country ratings of the EU's deforestation regulation. */
    regulation_lists: open(optional(column.json(regulationListsSchema))),
    /** What the admin has switched on. */
    modules: open(
      column.json(z.array(z.enum(MODULES))),
      msg('Modules'),
      z.array(z.enum(MODULES)).max(MODULES.length),
    ),
    /** What the operator's feature flags have switched off. */
    modules_withheld: open(withDefault(column.json(z.array(z.enum(MODULES))), [])),
  },
  readers: ROLES,
});
export type Organization = Row<typeof organizations>;

export const isModuleOn = (
  org: Pick<Organization, 'modules' | 'modules_withheld'>,
  module: Module,
): boolean => org.modules.includes(module) && !org.modules_withheld.includes(module);
