import type { Privacy } from '../engine/column.ts';
import type { Form } from './compile.ts';
import { own, PRIVACY_CLASSES, type Answers } from './definition.ts';

export type ClassedAnswers = Record<`answers_${Privacy}`, Answers>;

export const ANSWER_COLUMNS = PRIVACY_CLASSES.map((privacy) => `answers_${privacy}` as const);

const isEmpty = (answers: Answers): boolean => Object.keys(answers).length === 0;

/**
 * The answers whose questions have one of these privacy classes. A repeat keeps all of its turns, so that the
 * parts can be joined again.
 */
export function answersClassed(form: Form, answers: Answers, classes: readonly Privacy[]): Answers {
  const kept: Answers = {};
  for (const [name, value] of Object.entries(answers)) {
    const isOfClass = classes.includes(form.named.get(name)?.privacy ?? 'personal');
    const part = typeof value === 'string' ? value : value.map((turn) => answersClassed(form, turn, classes));
    if (isOfClass || (typeof part !== 'string' && !part.every(isEmpty))) kept[name] = part;
  }
  return kept;
}

export const byClass = (form: Form, answers: Answers): ClassedAnswers =>
  Object.fromEntries(
    PRIVACY_CLASSES.map((privacy) => [`answers_${privacy}`, answersClassed(form, answers, [privacy])]),
  ) as ClassedAnswers;

export function joinAnswers(parts: readonly (Answers | null | undefined)[]): Answers {
  const whole: Answers = {};
  for (const part of parts) {
    for (const [name, value] of Object.entries(part ?? {})) {
      const before = own(whole, name);
      if (typeof value === 'string' || !Array.isArray(before)) whole[name] = value;
      else
        whole[name] = Array.from({ length: Math.max(before.length, value.length) }, (_, turn) =>
          joinAnswers([before[turn], value[turn]]),
        );
    }
  }
  return whole;
}

/** A submission's answers, as far as its reader has their columns. */
export const answersOf = (row: Partial<Record<keyof ClassedAnswers, Answers | null>>): Answers =>
  joinAnswers(ANSWER_COLUMNS.map((name) => row[name]));

/** Every turn of a repeat, through the repeats around it. `path` names them from the outside in. */
export const turnsIn = (answers: Answers, path: readonly string[]): Answers[] =>
  path.reduce(
    (turns, name) =>
      turns.flatMap((turn) => {
        const inner = own(turn, name);
        return Array.isArray(inner) ? inner : [];
      }),
    [answers],
  );
