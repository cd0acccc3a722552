import type { Follower } from '../engine/follower.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { producers } from '../farms/producers/records.ts';
import { answersOf } from '../forms/classes.ts';
import { own, wordsIn, type Answers, type Definition } from '../forms/definition.ts';
import { hasAnswer, needQuestion } from '../forms/families.ts';
import { forms, submissions } from '../forms/records.ts';
import { idFromName } from '../values/ids.ts';
import { msg } from '../values/text.ts';
import { ownerOfLastResort } from './cases.ts';
import { cases, caseTriggers } from './records.ts';

export const caseTriggerCommands = plainCommands({
  noun: 'case_trigger',
  labels: {
    create: msg('New answer that opens a case'),
    update: msg('Answer that opens a case edited'),
    archive: msg('Answer that opens a case archived'),
  },
  record: caseTriggers,
  roles: ['ims_manager', 'case_worker'],
  fields: inputsOf(caseTriggers),
  reads: ({ family_id }, view) => view.get(forms, family_id),
  settle: (fields, context) => ({
    ...fields,
    family_id: needQuestion(context, fields.family_id, fields.question),
  }),
});

/** The answers as a whole, and each turn of each repeat in them, with a name for its place. */
const placesIn = (answers: Answers, place = ''): [place: string, answers: Answers][] => [
  [place, answers],
  ...Object.entries(answers).flatMap(([name, value]) =>
    typeof value === 'string'
      ? []
      : value.flatMap((turn, index) => placesIn(turn, `${place}/${name}[${index}]`)),
  ),
];

const MAX_TEXT = 4000;

/** A case worker does not read submissions, so the case gets the answer and, in a repeat, the others of its turn. */
function tell({ items, lists }: Definition, answers: Answers, only?: string): string[] {
  return items.flatMap(({ name, label, list, type }) => {
    const given = own(answers, name);
    if (
      typeof given !== 'string' ||
      !given ||
      (only && name !== only) ||
      type === 'image' ||
      type === 'signature'
    )
      return [];
    const chosen = own(lists, list ?? '')?.filter((choice) => hasAnswer(given, choice.name));
    return `${wordsIn(label) || name} ${chosen?.map((choice) => wordsIn(choice.label)).join(', ') || given}`;
  });
}

/** Opens a case for each answer that is to open one, once. Only a case worker closes it, whatever becomes of the answer. */
export const followAnswers: Follower = {
  follow(written, context) {
    if (context.side === 'device') return;
    for (const { after: submission } of written.of(submissions)) {
      const { id, family_id, producer_id, facility_id, deleted_at } = submission;
      const triggers = context
        .all(caseTriggers)
        .filter((each) => each.family_id === family_id && !each.deleted_at);
      if (deleted_at || triggers.length === 0 || context.get(producers, producer_id)?.consent === false)
        continue;

      const form = context.need(forms, submission.form_id);
      for (const [place, answers] of placesIn(answersOf(submission))) {
        for (const { question, answer, kind } of triggers) {
          const [given, caseId] = [own(answers, question), idFromName(`case ${id} ${place} ${kind}`)];
          if (typeof given !== 'string' || !hasAnswer(given, answer) || context.get(cases, caseId)) continue;
          const lines = [form.name, ...tell(form.definition, answers, place ? undefined : question)];
          context.insert(cases, {
            id: caseId,
            kind,
            source: 'form',
            owner_id: ownerOfLastResort(context, producer_id),
            text: lines
              .join('\n')
              .slice(0, MAX_TEXT)
              .replace(/\p{Surrogate}/gu, ''),
            reporter_id: submission.user_id,
            opened_on: submission.date,
            producer_id,
            facility_id,
          });
        }
      }
    }
  },
};
