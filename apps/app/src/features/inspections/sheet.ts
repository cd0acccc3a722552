import type { Problem } from '@trace/domain/engine/refusals';
import { gapIn, valuesOf } from '@trace/domain/inspections/answers';
import type { Answer } from '@trace/domain/inspections/records';
import { formOfChecklist, outcomesOf, questionKey, type Outcome } from '@trace/domain/standards/logic';
import type { Form } from '@trace/domain/forms/compile';
import type { Field } from '@trace/domain/forms/field';
import type { Requirement, SupportingQuestion } from '@trace/domain/standards/records';
import { fold } from '@trace/domain/values/text';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Reply, Visit } from './visit';

/** A longer chapter takes several screens. */
const MOST_ON_A_SCREEN = 12;

/** One thing to answer. It stands for the same requirement of several standards, if they word it alike. */
export interface Line {
  requirement: Requirement;
  alike: Requirement[];
}

export interface Page {
  title: string;
  lines: Line[];
}

/** The checklists of one visit, laid out together. */
export interface Sheet {
  pages: Page[];
  parts: { checklist: readonly Requirement[]; form: Form }[];
}

export function sheetOf(checklists: readonly (readonly Requirement[])[]): Sheet {
  const chapters = new Map<string | null, Line[]>();
  const plain = new Map<string, Line>();
  for (const requirement of checklists.flat()) {
    const { chapter, text, standard_id, condition, calculation, questions } = requirement;
    const isPlain = !condition && !calculation && questions.length === 0;
    const earlier = isPlain ? plain.get(fold(text)) : undefined;
    if (earlier?.alike.every((other) => other.standard_id !== standard_id)) {
      earlier.alike.push(requirement);
      continue;
    }
    const line = { requirement, alike: [requirement] };
    if (isPlain) plain.set(fold(text), line);
    chapters.set(chapter, [...(chapters.get(chapter) ?? []), line]);
  }
  const pages = [...chapters].flatMap(([chapter, all]) => {
    const count = Math.ceil(all.length / MOST_ON_A_SCREEN);
    return Array.from({ length: count }, (_, index) => {
      const lines = all.slice(
        Math.round((index * all.length) / count),
        Math.round(((index + 1) * all.length) / count),
      );
      const range = count > 1 && `${lines[0]?.requirement.code} – ${lines.at(-1)?.requirement.code}`;
      return { title: dotted(chapter ?? t('Requirements'), range), lines };
    });
  });
  return { pages, parts: checklists.map((checklist) => ({ checklist, form: formOfChecklist(checklist) })) };
}

/** What the supporting answers make of each requirement, by the requirement's id. */
export function outcomesIn({ parts }: Sheet, values: Visit['values'], day: string): Map<string, Outcome> {
  return new Map(
    parts.flatMap(({ checklist, form }) => {
      const own = checklist
        .flatMap(({ questions }) => questions)
        .map((question) => [question.name, values?.[questionKey(question)] ?? ''] as const);
      return outcomesOf(checklist, form, Object.fromEntries(own), day).map(
        (outcome, index) => [checklist[index]?.id as string, outcome] as const,
      );
    }),
  );
}

export interface FilledLine extends Line {
  outcome: Outcome;
  reply: Reply;
  /** The questions that no earlier line has asked, each with the key that its answer is kept under. */
  asked: { key: string; field: Field }[];
  answers: Answer[];
  gap: Problem | undefined;
}

/** Each page's lines, as the answers stand. */
export function fillSheet(
  { pages }: Sheet,
  outcomes: ReadonlyMap<string, Outcome>,
  replies: Visit['replies'],
): FilledLine[][] {
  const seen = new Set<string>();
  function fill(line: Line): FilledLine {
    const { id, questions } = line.requirement;
    const outcome = outcomes.get(id) as Outcome;
    const isOpen = outcome.fields.some(({ fault }) => fault);
    const { comment, photo_keys, value: chosen } = replies[id] ?? {};
    const value = outcome.calculated ? (isOpen ? undefined : outcome.calculated) : chosen;
    const given = { comment: comment?.trim() || null, photo_keys, values: valuesOf(outcome) };
    const asked = outcome.fields
      .map((field) => ({
        field,
        key: questionKey(questions.find(({ name }) => name === field.item.name) as SupportingQuestion),
      }))
      .filter(({ key }) => !seen.has(key));
    for (const { key } of asked) seen.add(key);
    return {
      ...line,
      outcome,
      asked,
      reply: { comment, photo_keys, value },
      answers: value ? line.alike.map((each) => ({ ...given, value, requirement_id: each.id })) : [],
      gap: line.alike.map((each) => gapIn(each, outcome, { ...given, value })).find(Boolean),
    };
  }
  return pages.map(({ lines }) => lines.map(fill));
}

export const answersOf = (sheet: Sheet, { values, replies }: Visit, day: string): Answer[] =>
  fillSheet(sheet, outcomesIn(sheet, values, day), replies)
    .flat()
    .flatMap(({ answers }) => answers);
