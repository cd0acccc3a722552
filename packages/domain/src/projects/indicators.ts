import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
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
    context.need(projects, fields.project_id, 'project_id');
    return fields;
  },
});

export type Reading = Pick<Indicator, 'id' | 'name' | 'unit' | 'baseline' | 'target' | 'result'>;

/** How much of the way from the baseline to the target has been made, be that up or down. */
export function progressTowards({ baseline, target, result }: Reading): number | undefined {
  if (target === null || result === null) return undefined;
  const start = baseline ?? 0;
  return target === start ? Number(result === target) : (result - start) / (target - start);
}
