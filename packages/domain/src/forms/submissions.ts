import { z } from 'zod';
import { readableColumns } from '../engine/clearance.ts';
import { defineCommand, isResent, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { hasAnyRole, MANAGER_ROLES, type Role } from '../engine/roles.ts';
import { producers } from '../farms/producers/records.ts';
import { isSameValue } from '../values/equality.ts';
import { photoKeySchema } from '../values/photo-key.ts';
import { GONE, msg } from '../values/text.ts';
import { answersClassed, byClass, joinAnswers, type ClassedAnswers } from './classes.ts';
import { compileForm, type Form } from './compile.ts';
import { holdsValue } from './definition.ts';
import { Filling } from './filling.ts';
import { readAnswers, storable } from './given.ts';
import { FILLING_ROLES, forms, submissions, type Submission } from './records.ts';
import { needSubject, readSubject, subjectInput } from './subjects.ts';
import { wallClock } from './xpath/dates.ts';

const MAX_ANSWERS_LENGTH = 1_000_000;

const answersInput = storable(z.record(z.string(), z.unknown()), MAX_ANSWERS_LENGTH);

const answered = z.object({
  answers: classed(
    answersInput
      .optional()
      .describe('By question name. Several choices are joined by spaces, and a repeat is a list.'),
    'personal',
  ),
  answers_open: answersInput
    .optional()
    .describe('Answers to open questions may be given here, to stay in the log after an erasure.'),
  answers_commercial: answersInput.optional().describe('Likewise, for commercial questions.'),
  erased: z
    .literal(true)
    .optional()
    .describe('An erasure writes this into the journal, in place of `answers`.'),
  form_language: input.name.nullish(),
});

/** A filling's answers as the commands take them. */
export const answersToSend = ({ form, values, language }: Filling): z.input<typeof answered> => ({
  answers: answersClassed(form, values, ['personal', 'confidential']),
  answers_open: answersClassed(form, values, ['open']),
  answers_commercial: answersClassed(form, values, ['commercial']),
  form_language: language || null,
});

/** Works the form out again: its calculations are the server's own, and what is not relevant is dropped. */
function checkAnswers(
  form: Form,
  data: z.output<typeof answered> & { id: string },
  now: string,
  context: Context,
): ClassedAnswers {
  const [rest, open = {}, commercial = {}] = [data.answers, data.answers_open, data.answers_commercial].map(
    (given = {}) => {
      const { answers, strays } = readAnswers(form, given);
      return strays[0] === undefined
        ? answers
        : refuse('answer_unknown', { field: 'answers', question: strays[0].slice(0, 60) });
    },
  );
  // Open and commercial answers stay in the log for good, so no personal answer may be sent among them.
  if (!isSameValue(open, answersClassed(form, open, ['open']))) refuseValue('answers_open', 'documented');
  if (!isSameValue(commercial, answersClassed(form, commercial, ['commercial'])))
    refuseValue('answers_commercial', 'documented');
  // Without the answers that were erased, those that are left cannot be checked again.
  if (data.erased) return byClass(form, joinAnswers([open, commercial]));

  const setting = { now, seed: data.id, language: data.form_language ?? undefined, isFinished: true };
  const filling = new Filling(form, joinAnswers([rest, open, commercial]), setting);
  if (filling.failure) refuse('form_not_calculable');
  const isStrayPhoto = ({ item }: Filling['root'], text: string): boolean =>
    (item.type === 'image' || item.type === 'signature') &&
    text !== '' &&
    !photoKeySchema.safeParse(text).success;
  const faulty = filling.faulty[0] ?? filling.fields.find((field) => isStrayPhoto(field, field.text()));
  // An erasure may have struck a name or a number from an answer since it was accepted, which its constraint would refuse.
  const isStruck = isResent(context) && JSON.stringify([rest, open, commercial]).includes(GONE);
  if (faulty && !isStruck)
    refuse(faulty.fault === 'missing' ? 'answer_missing' : 'answer_invalid', {
      field: 'answers',
      question: faulty.key,
    });
  return byClass(form, filling.values);
}

export const recordSubmission = defineCommand({
  type: 'submission.record',
  label: msg('Form filled in'),
  summary: 'Saves the answers to a form, about a producer, a plot, a site, a supplier or a lot.',
  schema: z.strictObject({
    id: input.id,
    form_id: input.id,
    ...subjectInput.shape,
    date: input.day.nullish(),
    filled_at: z.iso
      .datetime({ offset: true })
      .nullish()
      .describe('The local time that `today()` and `now()` stand for.'),
    ...answered.shape,
  }),
  roles: FILLING_ROLES,
  writes: [submissions],
  makes: ({ id }) => [id],
  withDay: (data, day) => ({ ...data, date: data.date ?? day }),
  reads(data, view) {
    view.get(submissions, data.id);
    view.get(forms, data.form_id);
    readSubject(data, view);
  },
  decide(data, context) {
    if (context.get(submissions, data.id)) refuse('id_taken', { field: 'id' });
    const { id: form_id, family_id, about, state, definition } = context.need(forms, data.form_id, 'form_id');
    // A retired version is taken: an interview may have been begun days before the next one came out.
    if (state === 'draft') refuse('form_not_published', { field: 'form_id' });
    const subject = needSubject(about, data, context);
    if (subject.producer_id && !readableColumns(submissions, context.actor.roles).includes('producer_id'))
      refuse('role_not_allowed');
    if (data.erased && !(subject.producer_id && isResent(context))) refuseValue('erased', 'absent');
    const date = data.date ?? (context.actedOn < context.today ? context.actedOn : context.today);
    if (date > context.today) refuse('date_in_future', { field: 'date' });
    const filled_at = data.filled_at ?? wallClock(new Date(data.date ?? context.actedAt), 0);
    context.insert(submissions, {
      ...subject,
      ...checkAnswers(compileForm(definition), data, filled_at, context),
      id: data.id,
      form_id,
      family_id,
      date,
      filled_at,
      form_language: data.form_language,
      user_id: context.actor.user_id,
    });
  },
});

export const mayChange = (
  roles: readonly Role[],
  userId: string | null,
  { user_id }: Pick<Submission, 'user_id'>,
): boolean => hasAnyRole(roles, MANAGER_ROLES) || user_id === userId;

/** A correction gives all answers again, which only someone who reads them all can do. */
export function readsAllOf({ slots }: Form, roles: readonly Role[]): boolean {
  const readable = readableColumns(submissions, roles);
  return slots.every(({ item, privacy }) => !holdsValue(item) || readable.includes(`answers_${privacy}`));
}

function needOwn(context: Context, id: string): Submission {
  const stored = context.need(submissions, id, 'id');
  return mayChange(context.actor.roles, context.actor.user_id, stored)
    ? stored
    : refuse('submission_not_yours');
}

function needConsent(context: Context, { producer_id }: Submission): void {
  if (context.get(producers, producer_id)?.consent === false) refuse('consent_withdrawn');
}

const ofStored = {
  roles: FILLING_ROLES,
  writes: [submissions],
  reads({ id }: { id: string }, view: View): void {
    const stored = view.get(submissions, id);
    view.get(forms, stored?.form_id);
    view.get(producers, stored?.producer_id);
  },
};

export const correctSubmission = defineCommand({
  ...ofStored,
  type: 'submission.correct',
  label: msg('Answers corrected'),
  summary: 'Replaces all answers of a submission. The earlier ones stay in the log.',
  schema: z.strictObject({ id: input.id, ...answered.shape, date: input.day.nullish(), reason: input.note }),
  decide(data, context) {
    const stored = needOwn(context, data.id);
    const form = compileForm(context.need(forms, stored.form_id).definition);
    if (!readsAllOf(form, context.actor.roles)) refuse('role_not_allowed');
    if (stored.deleted_at) refuse('archived');
    if (stored.corrected_at && !context.knew(stored)) refuse('submission_corrected_meanwhile');
    if (data.erased && !(stored.producer_id && isResent(context))) refuseValue('erased', 'absent');
    needConsent(context, stored);
    const date = data.date ?? stored.date;
    if (date > context.today) refuse('date_in_future', { field: 'date' });
    const form_language = data.form_language ?? stored.form_language;
    context.update(submissions, data.id, {
      ...checkAnswers(form, { ...data, form_language }, stored.filled_at, context),
      date,
      form_language,
      reason: data.reason,
      corrected_at: context.now,
    });
  },
});

export const voidSubmission = defineCommand({
  ...ofStored,
  type: 'submission.void',
  label: msg('Submission voided'),
  summary: 'Takes a submission out of the results. It stays readable.',
  schema: z.strictObject({ id: input.id, reason: input.note }),
  decide({ id, reason }, context) {
    if (!needOwn(context, id).deleted_at)
      context.update(submissions, id, { deleted_at: context.now, reason });
  },
});

export const restoreSubmission = defineCommand({
  ...ofStored,
  type: 'submission.restore',
  label: msg('Archived record restored'),
  summary: 'Has a void submission count again.',
  schema: z.strictObject({ id: input.id }),
  decide({ id }, context) {
    if (needOwn(context, id).deleted_at) context.update(submissions, id, { deleted_at: null, reason: null });
  },
});
