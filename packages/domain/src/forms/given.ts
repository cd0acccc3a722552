import type { z } from 'zod';
import { coded, expecting } from '../engine/input.ts';
import type { Form, Slot } from './compile.ts';
import { holdsValue, MAX_REPEATS, type Answers } from './definition.ts';
import { textOf } from './xpath/values.ts';

/** As JSON spells NUL and half a surrogate pair, neither of which Postgres stores. */
const UNSTORABLE = /\\u(0000|d[89a-f])/;

export const storable = <Schema extends z.ZodType>(schema: Schema, maxLength: number): Schema =>
  schema
    .refine((value) => JSON.stringify(value).length <= maxLength, { ...coded('form_too_large'), abort: true })
    .refine(
      (value) => !UNSTORABLE.test(JSON.stringify(value).replaceAll('\\\\', '')),
      expecting('plain_text'),
    );

/** The repeat that a slot's answers lie in, if any. */
export const repeatAround = ({ lineage }: Slot): Slot | undefined =>
  lineage.slice(0, -1).findLast(({ item }) => item.type === 'repeat');

const isTurn = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isPlain = (value: unknown): value is string | number | boolean =>
  ['string', 'number', 'boolean'].includes(typeof value);

/** Answers from outside, where a number may be a number and several choices a list. `strays` names what fits no question. */
export function readAnswers(form: Form, given: object): { answers: Answers; strays: string[] } {
  const strays: string[] = [];
  function read(turn: object, repeat?: Slot): Answers {
    const answers: Answers = {};
    for (const [name, value] of Object.entries(turn) as [string, unknown][]) {
      const slot = form.named.get(name);
      const list = Array.isArray(value) ? (value as unknown[]) : undefined;
      if (!slot || repeatAround(slot) !== repeat) strays.push(name);
      else if (
        slot.item.type === 'repeat' &&
        (list?.every(isTurn) ?? value === null) &&
        (list?.length ?? 0) <= MAX_REPEATS
      )
        answers[name] = (list ?? []).map((each) => read(each as object, slot));
      else if (slot.item.type === 'select_multiple' && list?.every(isPlain)) answers[name] = list.join(' ');
      else if (holdsValue(slot.item) && (value === null || isPlain(value)))
        answers[name] = textOf(value ?? '').trim();
      else strays.push(name);
    }
    return answers;
  }
  return { answers: read(given), strays };
}
