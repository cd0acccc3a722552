import { z } from 'zod';
import { monthsAfter } from '../calendar.ts';
import { defineCommand, type Context } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { needLive } from '../commands/references.ts';
import { FIELD_ROLES } from '../organizations/roles.ts';
import { producers } from '../producers/records.ts';
import { refuse } from '../refusals.ts';
import { decideStanding, lastApproved, readProducerFile } from './decisions.ts';
import {
  ANSWER_VALUES,
  inspections,
  standards,
  STATUSES,
  type Answer,
  type Inspection,
  type Requirement,
  type Status,
} from './records.ts';
import { MAX_REQUIREMENTS } from './requirements.ts';
import { checklistOf, needApplied } from './standards.ts';
import { isGood, VALID_MONTHS } from './standings.ts';

export const photoKeysInput = z.array(input.name).max(20);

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

export const mayBeApprovedAs = (
  { critical_failures }: Pick<Inspection, 'critical_failures'>,
  status: Status,
): boolean => critical_failures === 0 || status === 'suspended' || status === 'in_conversion';

export const submitInspection = defineCommand({
  type: 'inspection.submit',
  summary: 'Sends a finished inspection to the review queue. Every requirement needs an answer.',
  schema: z.strictObject({
    id: input.id,
    producer_id: input.id,
    standard_id: input.id,
    date: input.day,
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
  personal: ['answers', 'lat', 'lng'],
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
    // A visit made before the news of a retirement arrived still counts.
    if (standard.state === 'retired' && context.knew(standard))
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

function review(
  context: Context,
  id: string,
  verdict: Partial<Pick<Inspection, 'state' | 'status' | 'review_note'>>,
): Inspection {
  if (context.need(inspections, id, 'inspection_id').state !== 'submitted') refuse('already_reviewed');
  return context.update(inspections, id, { ...verdict, reviewer_id: context.actor.user_id });
}

export const approveInspection = defineCommand({
  type: 'inspection.approve',
  summary: "Accepts an inspection, and sets the producer's standing under its standard.",
  schema: z.strictObject({ inspection_id: input.id, status: z.enum(STATUSES), note: input.note.nullish() }),
  roles: ['ims_manager'],
  module: 'certification',
  personal: ['note'],
  reads: ({ inspection_id }, view) =>
    readProducerFile(view, view.get(inspections, inspection_id)?.producer_id),
  decide({ inspection_id, status, note }, context) {
    const inspection = review(context, inspection_id, { state: 'approved', status, review_note: note });
    const { producer_id, family_id, standard_id } = inspection;
    // An older visit that is reviewed late must not undo what a newer one found.
    const latest = lastApproved(context, producer_id, family_id) ?? inspection;
    if (!mayBeApprovedAs(inspection, status) || (isGood(status) && latest.critical_failures > 0))
      refuse('critical_failure', { field: 'status' });
    decideStanding(context, context.need(standards, standard_id), {
      producer_id,
      status,
      inspection_id,
      reason: note,
    });
  },
});

export const rejectInspection = defineCommand({
  type: 'inspection.reject',
  summary: "Sets an inspection aside. The producer's standing stays as it was.",
  schema: z.strictObject({ inspection_id: input.id, reason: input.note }),
  roles: ['ims_manager'],
  module: 'certification',
  personal: ['reason'],
  reads: ({ inspection_id }, view) => void view.get(inspections, inspection_id),
  decide: ({ inspection_id, reason }, context) =>
    void review(context, inspection_id, { state: 'rejected', review_note: reason }),
});
