import { countries, type TCountryCode } from 'countries-list';
import type { Books } from '../engine/command.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf, type Row } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { MANAGER_ROLES } from '../engine/roles.ts';
import { producers } from '../farms/producers/records.ts';
import { msg } from '../values/text.ts';
import { labourRules, type LabourRules } from './records.ts';

/** The ILO's statistical limits, and the deadlines of an assess-and-address system. All are settings. */
const USUAL = {
  light_work_age: 12,
  light_work_hours: 13,
  work_age: 15,
  youth_hours: 43,
  hazards: [
    msg('Sharp tools'),
    msg('Heavy loads'),
    msg('Agrochemicals'),
    msg('Land clearing'),
    msg('Night work'),
  ],
  clear_follow_ups: 2,
  follow_up_months: 3,
  investigate_weeks: 4,
  plan_weeks: 6,
  support_weeks: 12,
  close_weeks: 52,
  full_time_hours: 48,
  minimum_wage: null,
  living_wage: null,
  benchmark: null,
  benchmark_year: 2024,
  benchmark_adults: 2,
  benchmark_children: 3,
  inflation_percent: 0,
};

/** The benchmarks are those of the Living Income Community of Practice for cocoa areas in 2024. */
const NATIONAL: Record<string, Partial<LabourRules>> = {
  GH: { light_work_age: 13, light_work_hours: 14, benchmark: '51660' },
  CI: {
    light_work_age: 13,
    light_work_hours: 10,
    work_age: 16,
    youth_hours: 40,
    benchmark: '3887292',
    benchmark_children: 4,
  },
};

export const presetOf = (country: string): LabourRules => ({
  ...USUAL,
  country,
  currency: countries[country as TCountryCode].currency[0] ?? 'USD',
  ...NATIONAL[country],
});

/** Until an organization sets a country's rules, the preset holds. */
export const rulesIn = (all: readonly Row<typeof labourRules>[], country: string): LabourRules =>
  all.find((rules) => rules.country === country && !rules.deleted_at) ?? presetOf(country);

/** Those of the producer's country or, for a site, of the organization's. */
export const rulesFor = (books: Books, producerId: string | null | undefined): LabourRules =>
  rulesIn(books.all(labourRules), books.get(producers, producerId)?.country ?? books.org.country);

export const labourRuleCommands = plainCommands({
  noun: 'labour_rules',
  labels: {
    create: msg('Rules for a country set'),
    update: msg('Rules for a country edited'),
    archive: msg('Rules for a country archived'),
  },
  record: labourRules,
  roles: MANAGER_ROLES,
  fields: inputsOf(labourRules),
  reads: (_, view) => view.all(labourRules),
  settle(fields, context) {
    const isTwin = ({ id, country, deleted_at }: Row<typeof labourRules>): boolean =>
      id !== fields.id && country === fields.country && !deleted_at;
    if (context.all(labourRules).some(isTwin)) refuse('country_has_rules', { field: 'country' });
    if (fields.work_age < fields.light_work_age)
      refuse('field_too_small', { field: 'work_age', minimum: fields.light_work_age });
    return fields;
  },
});
