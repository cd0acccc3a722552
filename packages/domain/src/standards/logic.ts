import { compileForm, REFERENCE, type Form } from '../forms/compile.ts';
import { ALWAYS, type Choice, type Definition, type Item } from '../forms/definition.ts';
import { Field } from '../forms/field.ts';
import { Filling } from '../forms/filling.ts';
import type { Flaw } from '../forms/flaws.ts';
import { fold } from '../values/text.ts';
import type { Wording } from './example-standard.ts';
import type { SupportingQuestion } from './records.ts';

// A checklist's conditions, supporting questions and calculated answers are run as a form.

/** The names that an expression refers to. */
const namesIn = (expression: string | null | undefined): string[] =>
  Array.from((expression ?? '').matchAll(REFERENCE), ([, name]) => name as string);

/** A question that decides whether its own requirement applies is asked whether it does or not. */
export const isScreening = ({ condition }: Wording, { name }: SupportingQuestion): boolean =>
  namesIn(condition).includes(name);

/** Two questions that read the same and take the same answers are one, also in two standards. */
export const questionKey = ({ type, label, choices }: SupportingQuestion): string =>
  JSON.stringify([type, fold(label), (choices ?? []).map(({ name }) => name)]);

// These names start with an underscore and a question's with a letter, so they never clash.
const conditionName = (index: number): string => `_applies${index}`;
const answerName = (index: number): string => `_answer${index}`;

/** Each item's `row` is its requirement's place, counted from 1. */
function definitionOf(checklist: readonly Wording[]): Definition {
  const [items, lists] = [[] as Item[], new Map<string, Choice[]>()];
  const asked = new Map<string, Item>();
  for (const [index, requirement] of checklist.entries()) {
    const { condition, calculation, questions = [] } = requirement;
    const row = index + 1;
    for (const question of questions) {
      const { name, type, label, choices, relevant, constraint, is_optional } = question;
      const needs = [
        condition && !isScreening(requirement, question) && `\${${conditionName(index)}} = 'yes'`,
        relevant,
      ];
      const when = needs.flatMap((need) => (need ? `(${need})` : [])).join(' and ') || ALWAYS;
      const key = `${name} ${questionKey(question)}`;
      const earlier = asked.get(key);
      if (earlier) {
        earlier.relevant = [earlier.relevant, when].includes(ALWAYS)
          ? ALWAYS
          : `${earlier.relevant} or ${when}`;
        continue;
      }
      const item = {
        type,
        name,
        row,
        label: { '': label },
        list: name,
        relevant: when,
        constraint: constraint ?? undefined,
        required: is_optional ? undefined : ALWAYS,
      };
      asked.set(key, item);
      items.push(item);
      lists.set(
        name,
        (choices ?? []).map((choice) => ({ name: choice.name, label: { '': choice.label } })),
      );
    }
    for (const [name, test] of [
      [conditionName(index), condition],
      [answerName(index), calculation],
    ] as const)
      if (test) items.push({ type: 'calculate', name, row, calculation: `if(${test}, 'yes', 'no')` });
  }
  return { items, lists: Object.fromEntries(lists) };
}

export const formOfChecklist = (checklist: readonly Wording[]): Form => compileForm(definitionOf(checklist));

/** What keeps a draft from being published. */
export const flawsOfChecklist = (checklist: readonly Wording[]): { code: string; flaw: Flaw }[] =>
  formOfChecklist(checklist).problems.map(({ row = 1, sentence, values }) => ({
    code: checklist[row - 1]?.code ?? '',
    flaw: { sentence, values },
  }));

/** What the supporting answers make of one requirement. */
export interface Outcome {
  applies: boolean;
  /** Its questions that are asked, as the answers stand. */
  fields: Field[];
  /** The answer that follows, where one does. */
  calculated?: 'yes' | 'no' | 'na';
}

/** One outcome for each requirement. The visit's day is `today()`, so device and server agree whenever they look. */
export function outcomesOf(
  checklist: readonly Wording[],
  form: Form,
  values: Record<string, string>,
  day: string,
): Outcome[] {
  const filling = new Filling(form, values, {
    now: `${day}T12:00:00.000+00:00`,
    seed: day,
    isFinished: true,
  });
  const fields = new Map(filling.fields.map((field) => [field.item.name, field]));
  return checklist.map((requirement, index) => {
    const applies = !requirement.condition || filling.values[conditionName(index)] === 'yes';
    return {
      applies,
      fields: (requirement.questions ?? []).flatMap(
        (question) => ((applies || isScreening(requirement, question)) && fields.get(question.name)) || [],
      ),
      calculated: applies ? (filling.values[answerName(index)] as Outcome['calculated']) : 'na',
    };
  });
}
