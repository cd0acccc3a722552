import { z } from 'zod';
import { defineCommand, isResent, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { standards, type Standard } from '../standards/records.ts';
import { MAX_REQUIREMENTS } from '../standards/requirements.ts';
import { checklistOf, needApplied } from '../standards/standards.ts';
import { VALID_MONTHS } from '../standards/validity.ts';
import { dayIn, monthsAfter } from '../values/calendar.ts';
import { photoKeySchema } from '../values/photo-key.ts';
import { msg } from '../values/text.ts';
import { answerInput, settleAnswers, tally } from './answers.ts';
import { inspections, MAX_STANDARDS_PER_VISIT } from './records.ts';
import { checkStandardFits, needSubject, readSubject, subjectInputs } from './subjects.ts';

/** A producer or site whose last inspection was before this day, a month short of a year ago, is due for one. */
export const dueIfBefore = (today: string): string => monthsAfter(today, 1 - VALID_MONTHS);

/** Two weeks, which no visit outlasts. */
export const MAX_VISIT_MINUTES = 20_160;

function checkStandardIsInUse(
  context: Context,
  standard: Standard,
  { begun_at, date }: { begun_at?: string | null; date: string },
): void {
  // A visit counts if it was begun before its standard was retired.
  const wasBegun = begun_at
    ? Date.parse(begun_at) < Date.parse(standard.updated_at)
    : date < dayIn(context.org.time_zone, standard.updated_at);
  // A visit also counts if its device had not yet heard of the retirement.
  if (standard.state === 'retired' && !wasBegun && context.knew(standard))
    refuse('standard_not_published', { field: 'standard_id' });
}

export const submitInspection = defineCommand({
  type: 'inspection.submit',
  writes: [inspections],
  label: msg('Inspection'),
  summary: 'Sends a finished inspection to the review queue. Every requirement needs an answer.',
  schema: z.strictObject({
    id: input.id,
    ...subjectInputs,
    standard_id: input.id,
    also: z
      .array(z.strictObject({ id: input.id, standard_id: input.id }))
      .max(MAX_STANDARDS_PER_VISIT - 1)
      .nullish()
      .describe(
        'Further standards that the visit served. Each gets an inspection of its own, and `answers` covers them all.',
      ),
    date: input.day,
    begun_at: z.iso
      .datetime()
      .nullish()
      .describe('A visit that was begun before its standard was retired still counts.'),
    lat: input.latitude.nullish(),
    lng: input.longitude.nullish(),
    minutes: z.int().min(0).max(MAX_VISIT_MINUTES).nullish(),
    inspector_signature: photoKeySchema.nullish(),
    subject_signature: photoKeySchema.nullish(),
    answers: z.array(answerInput).max(MAX_REQUIREMENTS * MAX_STANDARDS_PER_VISIT),
  }),
  roles: FIELD_ROLES,
  module: 'certification',
  makes: ({ id, also }) => [id, ...(also ?? []).map((other) => other.id)],
  reads(data, view) {
    readSubject(view, data);
    for (const { id, standard_id } of [data, ...(data.also ?? [])]) {
      view.get(inspections, id);
      view.get(standards, standard_id);
      checklistOf(view, standard_id);
    }
  },
  decide({ also, ...visit }, context) {
    needSubject(context, visit);
    const served = [visit, ...(also ?? [])].map(({ id, standard_id }) => ({
      id,
      standard: needApplied(context, standard_id),
    }));
    for (const { standard } of served) {
      checkStandardFits(visit, standard);
      checkStandardIsInUse(context, standard, visit);
    }
    if (new Set(served.map(({ standard }) => standard.family_id)).size < served.length)
      refuseValue('also', 'distinct');
    if (visit.date > context.today) refuse('date_in_future', { field: 'date' });

    let placed = 0;
    for (const { id, standard } of served) {
      const checklist = checklistOf(context, standard.id);
      const own = new Set(checklist.map((requirement) => requirement.id));
      const answers = settleAnswers(
        checklist,
        visit.answers.filter(({ requirement_id }) => own.has(requirement_id)),
        visit.date,
        isResent(context),
      );
      placed += answers.length;
      context.insert(inspections, {
        ...visit,
        ...tally(checklist, answers),
        id,
        answers,
        standard_id: standard.id,
        family_id: standard.family_id,
        visit_id: served.length > 1 ? visit.id : null,
        inspector_id: context.actor.user_id,
        at: context.actedAt,
        state: 'submitted',
      });
    }
    if (placed !== visit.answers.length) refuse('answer_misplaced', { field: 'answers' });
  },
});
