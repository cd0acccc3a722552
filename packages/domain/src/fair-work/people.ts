import { facilities } from '../base/organizations/records.ts';
import { needSeason } from '../base/seasons/commands.ts';
import { seasonOn } from '../base/seasons/periods.ts';
import { seasons } from '../base/seasons/records.ts';
import { isSectioned, type Context } from '../engine/command.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { producers } from '../farms/producers/records.ts';
import { msg } from '../values/text.ts';
import { cases, FAIR_WORK_ROLES, householdVisits, labourRules, people } from './records.ts';
import { rulesFor } from './rules.ts';

/** Nothing more is kept about the farm or the home of someone who has withdrawn consent. */
export function needConsenting(context: Context, producerId: string): void {
  if (!context.need(producers, producerId, 'producer_id').consent)
    refuse('consent_withdrawn', { field: 'producer_id' });
}

export const personCommands = plainCommands({
  noun: 'person',
  labels: { create: msg('New person'), update: msg('Person edited'), archive: msg('Person archived') },
  record: people,
  roles: FAIR_WORK_ROLES,
  fields: inputsOf(people),
  reads: ({ id, producer_id, facility_id }, view) => [
    view.get(producers, producer_id),
    view.get(facilities, facility_id),
    view.all(labourRules),
    view.where(cases, 'person_id', id),
  ],
  settle(fields, context, stored) {
    const { kind, producer_id, facility_id } = fields;
    if (!fields.consent) refuse('person_consent_required', { field: 'consent' });
    if (Boolean(producer_id) === Boolean(facility_id) || (kind === 'household' && !producer_id))
      refuse('needs_farm_or_site', { field: 'producer_id' });
    if (producer_id) needConsenting(context, producer_id);
    if (facility_id) {
      context.need(facilities, facility_id, 'facility_id');
      if (isSectioned(context.actor)) refuse('needs_all_sections');
    }

    const thisYear = Number(context.today.slice(0, 4));
    if ((fields.birth_year ?? 0) > thisYear)
      refuse('field_too_large', { field: 'birth_year', maximum: thisYear });
    if (fields.wage && !fields.wage_per) refuse('field_required', { field: 'wage_per' });
    return {
      ...fields,
      consent: true,
      consent_at: stored?.consent_at ?? context.actedAt,
      consent_by: stored ? stored.consent_by : context.actor.user_id,
    };
  },
});

export const householdVisitCommands = plainCommands({
  noun: 'household_visit',
  labels: {
    create: msg('Household visit'),
    update: msg('Household visit edited'),
    archive: msg('Household visit archived'),
  },
  record: householdVisits,
  roles: FAIR_WORK_ROLES,
  fields: inputsOf(householdVisits),
  reads: ({ producer_id }, view) => [
    view.get(producers, producer_id),
    view.all(seasons),
    view.all(labourRules),
  ],
  settle(fields, context) {
    needConsenting(context, fields.producer_id);
    if (fields.date > context.today) refuse('date_in_future', { field: 'date' });
    const season = fields.season
      ? needSeason(context, fields.season)
      : seasonOn(context.all(seasons), fields.date);
    return {
      ...fields,
      season: season.key,
      currency: fields.currency ?? rulesFor(context, fields.producer_id).currency,
    };
  },
});
