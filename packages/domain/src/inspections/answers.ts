import { z } from 'zod';
import { expecting, input, photoKeysInput } from '../engine/input.ts';
import { refuse, refuseValue, type Problem } from '../engine/refusals.ts';
import { wordsIn } from '../forms/definition.ts';
import { formOfChecklist, outcomesOf, type Outcome } from '../standards/logic.ts';
import { MAX_QUESTIONS, type Requirement } from '../standards/records.ts';
import { GONE } from '../values/text.ts';
import { ANSWER_VALUES, type Answer, type Inspection } from './records.ts';

export const answerInput = z.strictObject({
  requirement_id: input.id,
  value: z.enum(ANSWER_VALUES),
  comment: z.union([input.note, z.literal('')]).nullish(),
  photo_keys: photoKeysInput.nullish(),
  values: z
    .record(input.code, input.note)
    .refine((values) => Object.keys(values).length <= MAX_QUESTIONS, expecting('documented'))
    .nullish()
    .describe('The answers to its supporting questions, as text and by their names.'),
  erased: z
    .boolean()
    .nullish()
    .describe('Only in a change that is sent again after an erasure took its evidence.'),
});

export type Tally = Pick<
  Inspection,
  'score' | 'failed_ids' | 'skipped_ids' | 'answer_count' | 'critical_failures'
>;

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

/** What an answer still lacks. The runner shows it, and the command refuses for it. */
export function gapIn(
  { code, evidence }: Requirement,
  { fields, calculated }: Outcome,
  answer: Partial<Answer> | undefined,
): Problem | undefined {
  const blame = (problem: Problem['code'], details = {}): Problem => ({
    code: problem,
    details: { field: 'answers', code, ...details },
  });
  // An inspector who finds that a requirement does not apply need not go through its questions.
  const isWaived = answer?.value === 'na' && !calculated;
  const faulty = fields.find(({ fault }) => fault && !(isWaived && fault === 'missing'));
  if (faulty) return blame('supporting_answer_wrong', { question: wordsIn(faulty.item.label) });
  if (!answer?.value) return blame('answers_incomplete');
  if (calculated && calculated !== answer.value) return blame('answer_contradicted');
  if (answer.value === 'na') return undefined;
  if (evidence === 'comment' && !answer.comment?.trim()) return blame('evidence_comment_needed');
  return evidence === 'photo' && !answer.photo_keys?.length ? blame('evidence_photo_needed') : undefined;
}

/** The supporting answers that count: none that a later change of mind has hidden. */
export function valuesOf({ fields }: Outcome): Answer['values'] {
  const given = fields.flatMap((field) => (field.text() ? [[field.item.name, field.text()] as const] : []));
  return given.length > 0 ? Object.fromEntries(given) : undefined;
}

/** Refuses unless the answers are a whole and consistent filling of the checklist. Gives them as they are kept. */
export function settleAnswers(
  checklist: readonly Requirement[],
  answers: readonly Answer[],
  day: string,
  mayBeErased = false,
): Answer[] {
  const given = new Map(answers.map((answer) => [answer.requirement_id, answer]));
  const missed = checklist.find(({ id }) => !given.has(id));
  if (missed) refuse('answers_incomplete', { field: 'answers', code: missed.code });
  if (answers.length !== checklist.length) refuse('answer_misplaced', { field: 'answers' });
  if (!mayBeErased && answers.some(({ erased }) => erased)) refuseValue('answers', 'documented');
  if (answers.every(({ erased }) => erased))
    return answers.map(({ requirement_id, value }) => ({ requirement_id, value, erased: true }));

  const values = Object.fromEntries(answers.flatMap((answer) => Object.entries(answer.values ?? {})));
  const outcomes = outcomesOf(checklist, formOfChecklist(checklist), values, day);
  for (const [index, requirement] of checklist.entries()) {
    const [outcome, answer] = [outcomes[index] as Outcome, given.get(requirement.id) as Answer];
    const gap = gapIn(requirement, outcome, answer);
    // An erasure may have struck a name or a number from a supporting answer since it was accepted.
    const isStruck = mayBeErased && Object.values(values).some((text) => text.includes(GONE));
    if (gap && !isStruck) refuse(gap.code, gap.details);
    if (answer.values ?? valuesOf(outcome))
      given.set(requirement.id, { ...answer, values: valuesOf(outcome) ?? null });
  }
  return [...given.values()];
}
