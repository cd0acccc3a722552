import { z } from 'zod';
import { needLive } from '../base/references.ts';
import { defineCommand } from '../engine/command.ts';
import { input, photoKeysInput } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { producers } from '../farms/producers/records.ts';
import { standards, type Requirement } from '../standards/records.ts';
import { MAX_REQUIREMENTS } from '../standards/requirements.ts';
import { checklistOf, needApplied } from '../standards/standards.ts';
import { VALID_MONTHS } from '../standards/validity.ts';
import { dayIn, monthsAfter } from '../values/calendar.ts';
import { msg } from '../values/text.ts';
import { ANSWER_VALUES, inspections, type Answer, type Inspection } from './records.ts';

/** A producer whose last inspection was before this day, a month short of a year ago, is due for one. */
export const dueIfBefore = (today: string): string => monthsAfter(today, 1 - VALID_MONTHS);

type Tally = Pick<Inspection, 'score' | 'failed_ids' | 'skipped_ids' | 'answer_count' | 'critical_failures'>;

export function tally(checklist: readonly Requirement[], answers: readonly Answer[]): Tally {
  const idsWith = (value: Answer['value']): string[] =>
    answers.filter((answer) => answer.value === value).map((answer) => answer.requirement_id);
  const [failed_ids, skipped_ids] = [idsWith('no'), idsWith('na')];
  const applicable = answers.length - skipped_ids.length;
  const failed = new Set(failed_ids);
  return {
    score: applicable > 0 ? ((applicable - failed.size) * 100) / applicable : null,
    failed_ids,
    skipped_ids,
    answer_count: answers.length,
    critical_failures: checklist.filter(({ id, critical }) => critical && failed.has(id)).length,
  };
}

export const submitInspection = defineCommand({
  type: 'inspection.submit',
  writes: [inspections],
  label: msg('Inspection'),
  summary: 'Sends a finished inspection to the review queue. Every requirement needs an answer.',
  schema: z.strictObject({
    id: input.id,
    producer_id: input.id,
    standard_id: input.id,
    date: input.day,
    begun_at: z.iso
      .datetime()
      .nullish()
      .describe('A visit that was begun before its standard was retired still counts.'),
    lat: input.latitude.nullish(),
    lng: input.longitude.nullish(),
    answers: z
      .array(
        z.strictObject({
          requirement_id: input.id,
          value: z.enum(ANSWER_VALUES),
          comment: z.union([input.note, z.literal('')]).nullish(),
          photo_keys: photoKeysInput.nullish(),
        }),
      )
      .max(MAX_REQUIREMENTS),
  }),
  roles: FIELD_ROLES,
  module: 'certification',
  makes: ({ id }) => [id],
  reads({ id, producer_id, standard_id }, view) {
    view.get(inspections, id);
    view.get(producers, producer_id);
    view.get(standards, standard_id);
    checklistOf(view, standard_id);
  },
  decide(data, context) {
    const { producer_id, standard_id, answers } = data;
    needLive(context, producers, producer_id, 'producer_id', { producer_id });
    const standard = needApplied(context, standard_id);
    // A visit counts if it was begun before its standard was retired.
    const wasBegun = data.begun_at
      ? Date.parse(data.begun_at) < Date.parse(standard.updated_at)
      : data.date < dayIn(context.org.time_zone, standard.updated_at);
    // So does a visit that was made before the news of the retirement arrived.
    if (standard.state === 'retired' && !wasBegun && context.knew(standard))
      refuse('standard_not_published', { field: 'standard_id' });
    if (data.date > context.today) refuse('date_in_future', { field: 'date' });

    const checklist = checklistOf(context, standard_id);
    const answered = new Set(answers.map((answer) => answer.requirement_id));
    const missed = checklist.find(({ id }) => !answered.has(id));
    if (missed) refuse('answers_incomplete', { field: 'answers', code: missed.code });
    if (answers.length !== checklist.length) refuse('answer_misplaced', { field: 'answers' });
    context.insert(inspections, {
      ...data,
      ...tally(checklist, answers),
      family_id: standard.family_id,
      inspector_id: context.actor.user_id,
      at: context.actedAt,
      state: 'submitted',
    });
  },
});
