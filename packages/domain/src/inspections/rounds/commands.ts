import { z } from 'zod';
import { users, type User } from '../../base/organizations/records.ts';
import { needLive } from '../../base/references.ts';
import { defineCommand, isSectioned } from '../../engine/command.ts';
import { input } from '../../engine/input.ts';
import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { FIELD_ROLES, hasAnyRole } from '../../engine/roles.ts';
import { standards } from '../../standards/records.ts';
import { needFamily } from '../../standards/standards.ts';
import { msg } from '../../values/text.ts';
import { inspections } from '../records.ts';
import { checkManagesSite, needSubject, readSubject, rowsAbout, subjectInputs } from '../subjects.ts';
import { plannedVisits, RISKS, rounds } from './records.ts';

export const MAX_VISITS_AT_ONCE = 10_000;

const PLANNING = { roles: ['ims_manager'], module: 'certification' } as const;

export const roundCommands = plainCommands({
  ...PLANNING,
  noun: 'round',
  labels: { create: msg('New round'), update: msg('Round edited'), archive: msg('Round archived') },
  record: rounds,
  fields: inputsOf(rounds),
  reads: (_, view) => void view.all(standards),
  settle(fields, context, stored) {
    // Editing a round needs all sections, since it affects every section in which the round has visits.
    if (stored && isSectioned(context.actor)) refuse('needs_all_sections');
    if (fields.ends < fields.starts) refuse('ends_before_start', { field: 'ends' });
    const families = fields.standard_ids.map((id) => needFamily(context, id).family_id);
    return { ...fields, standard_ids: [...new Set(families)] };
  },
  beforeArchive: (_, { actor }) => void (isSectioned(actor) && refuse('needs_all_sections')),
});

/** An officer's phone holds no producer of another section, so they could not make that visit. */
export const mayVisit = (
  { roles, section_ids, deleted_at }: Pick<User, 'roles' | 'section_ids' | 'deleted_at'>,
  sectionId: string | null,
  isSite: boolean,
): boolean =>
  !deleted_at &&
  hasAnyRole(roles, FIELD_ROLES) &&
  (section_ids.length === 0 || (sectionId ? section_ids.includes(sectionId) : isSite));

export const assignVisits = defineCommand({
  ...PLANNING,
  type: 'round.assign',
  writes: [plannedVisits],
  label: msg('Visits planned'),
  summary:
    'Plans who visits whom in a round. A visit that the round has already goes to the inspector given.',
  schema: z.strictObject({
    round_id: input.id,
    visits: z
      .array(
        z.strictObject({
          ...subjectInputs,
          inspector_id: input.id,
          due: input.day.nullish(),
          risk: z.enum(RISKS).nullish(),
        }),
      )
      .min(1)
      .max(MAX_VISITS_AT_ONCE),
  }),
  reads({ round_id, visits }, view) {
    view.get(rounds, round_id);
    view.all(standards);
    for (const visit of visits) {
      readSubject(view, visit);
      view.get(users, visit.inspector_id);
      for (const record of [plannedVisits, inspections]) rowsAbout(view, record, visit);
    }
  },
  decide({ round_id, visits }, context) {
    const round = needLive(context, rounds, round_id, 'round_id');
    const isForProducers = round.standard_ids.some((id) => needFamily(context, id).inspects === 'producers');
    for (const [index, visit] of visits.entries()) {
      const within = `visits.${index}.`;
      const { section_id } = needSubject(context, visit, within);
      checkManagesSite(context, visit);
      if (visit.producer_id && !isForProducers)
        refuse('standard_for_sites', { field: `${within}producer_id` });
      const inspector = context.need(users, visit.inspector_id, `${within}inspector_id`);
      if (!mayVisit(inspector, section_id, Boolean(visit.facility_id)))
        refuse('inspector_cannot_visit', { field: `${within}inspector_id`, name: inspector.name });
      if (visit.due && visit.due < round.starts) refuse('ends_before_start', { field: `${within}due` });
      const planned = rowsAbout(context, plannedVisits, visit).filter((each) => each.round_id === round_id);
      const stored = planned.find(({ deleted_at }) => !deleted_at) ?? planned[0];
      if (stored) context.update(plannedVisits, stored.id, { ...visit, deleted_at: null });
      else context.insert(plannedVisits, { ...visit, round_id });
    }
  },
});

export const dropVisits = defineCommand({
  ...PLANNING,
  type: 'round.drop',
  label: msg('Visits taken out of a round'),
  summary: 'Takes planned visits out of their round. Assigning them again brings them back.',
  schema: z.strictObject({ visit_ids: z.array(input.id).min(1).max(MAX_VISITS_AT_ONCE) }),
  reads: ({ visit_ids }, view) => visit_ids.forEach((id) => view.get(plannedVisits, id)),
  decide({ visit_ids }, context) {
    for (const id of visit_ids) {
      const visit = context.need(plannedVisits, id, 'visit_ids');
      checkManagesSite(context, visit);
      if (!visit.deleted_at) context.update(plannedVisits, id, { deleted_at: context.now });
    }
  },
});
