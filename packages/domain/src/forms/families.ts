import { refuse } from '../engine/refusals.ts';
import type { Context } from '../engine/command.ts';
import { holdsValue } from './definition.ts';
import { forms } from './records.ts';

/** For what refers to a question in all versions of a form. Given any version's id, it gives their `family_id`. */
export function needQuestion(context: Context, formId: string, name: string): string {
  const { family_id } = context.need(forms, formId, 'family_id');
  const isAsked = context
    .where(forms, 'family_id', family_id)
    .flatMap(({ definition }) => definition.items)
    .some((each) => each.name === name && holdsValue(each));
  return isAsked ? family_id : refuse('answer_unknown', { field: 'question', question: name });
}

/** Whether an answer is this one or, where several could be chosen, includes it. */
export const hasAnswer = (given: string, wanted: string): boolean =>
  given === wanted || given.split(' ').includes(wanted);
