import { z } from 'zod';
import { column, open, optional } from '../../engine/column.ts';
import { input } from '../../engine/input.ts';
import { defineRecord, type Row } from '../../engine/record-type.ts';
import { FIELD_ROLES } from '../../engine/roles.ts';
import { msg } from '../../values/text.ts';
import { MAX_STANDARDS_PER_VISIT } from '../records.ts';
import { subjectColumns } from '../subjects.ts';

/** A campaign of visits against some standards, between two days. */
export const rounds = defineRecord({
  name: 'rounds',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    /** Each a standard's `family_id`. */
    standard_ids: open(
      column.json(z.array(z.guid())),
      msg('Standards'),
      z.array(input.id).min(1).max(MAX_STANDARDS_PER_VISIT),
    ),
    starts: open(column.day, msg('First day'), input.day),
    ends: open(column.day, msg('Last day'), input.day),
  },
  readers: FIELD_ROLES,
  module: 'certification',
  searchable: ['name'],
});
export type Round = Row<typeof rounds>;

/** Why a visit matters more than others, the gravest first. */
export const RISKS = [
  'critical_failure',
  'overdue_action',
  'over_estimate',
  'lapsed',
  'low_score',
  'never_inspected',
] as const;
export type Risk = (typeof RISKS)[number];

/** Who is to visit whom in a round. One that is archived was taken out of it. */
export const plannedVisits = defineRecord({
  name: 'planned_visits',
  columns: {
    round_id: open(column.id, msg('Round')),
    ...subjectColumns,
    inspector_id: open(column.id, msg('Inspector')),
    /** Without it, the round's last day. */
    due: open(optional(column.day), msg('Due')),
    risk: open(optional(column.oneOf(RISKS)), msg('Risk')),
    /** The day by which each of the round's standards had been inspected. It follows from the inspections. */
    done_on: open(optional(column.day)),
  },
  readers: FIELD_ROLES,
  module: 'certification',
  indexes: ['round_id', 'producer_id', 'facility_id'],
});
export type PlannedVisit = Row<typeof plannedVisits>;
