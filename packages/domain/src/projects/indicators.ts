import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { hasAnswer, needQuestion } from '../forms/families.ts';
import { sum } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { indicators, projects, type Indicator } from './records.ts';

export const indicatorCommands = plainCommands({
  noun: 'indicator',
  labels: {
    create: msg('New indicator'),
    update: msg('Indicator edited'),
    archive: msg('Indicator archived'),
  },
  record: indicators,
  roles: ['project_manager'],
  module: 'projects',
  fields: inputsOf(indicators),
  reads: ({ project_id }, view) => view.get(projects, project_id),
  settle(fields, context) {
    const { start } = context.need(projects, fields.project_id, 'project_id');
    if (!fields.family_id) return fields;
    const question = fields.question ?? refuse('field_required', { field: 'question' });
    if (fields.measure === 'share' && !fields.answer) refuse('field_required', { field: 'answer' });
    return {
      ...fields,
      family_id: needQuestion(context, fields.family_id, question),
      unit: fields.measure === 'share' ? '%' : fields.unit,
      baseline_until: fields.baseline_until ?? start,
    };
  },
});

export interface Reading extends Pick<Indicator, 'id' | 'name' | 'unit' | 'baseline' | 'target' | 'result'> {
  /** For one that is fed by a form: how many answers its baseline and its result rest on. */
  answered?: [baseline: number, result: number];
}

/** What some answers, one for each producer, plot or site, come to. */
export function figureOf(
  { measure, answer }: Pick<Indicator, 'measure' | 'answer'>,
  answers: readonly string[],
): number | null {
  if (answers.length === 0) return null;
  if (measure === 'share')
    return (100 * answers.filter((given) => hasAnswer(given, answer ?? '')).length) / answers.length;
  const numbers = answers.map(Number).filter(Number.isFinite);
  return numbers.length === 0 ? null : sum(numbers, Number) / (measure === 'mean' ? numbers.length : 1);
}

/** How much of the way from the baseline to the target has been made, be that up or down. */
export function progressTowards({ baseline, target, result }: Reading): number | undefined {
  if (target === null || result === null) return undefined;
  const start = baseline ?? 0;
  return target === start ? Number(result === target) : (result - start) / (target - start);
}
