import { z } from 'zod';
import { defineCommand, type Context } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { needLive } from '../commands/references.ts';
import { refuse } from '../refusals.ts';
import { amountInput } from './amounts.ts';
import { projects, RESOURCE_KINDS, resources, type Resource } from './records.ts';

const monthInput = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/);

const lineInput = z.strictObject({
  project_id: input.id,
  kind: z.enum(RESOURCE_KINDS),
  name: input.name,
  unit: input.code
    .or(z.literal(''))
    .nullish()
    .describe("For a budget its currency, by default the organization's."),
});
type LineInput = z.output<typeof lineInput>;

function unitOf({ kind, unit }: LineInput, context: Context): string {
  if (kind === 'labor') return 'days';
  if (kind === 'input') return unit ?? '';
  return (
    input.currency.safeParse(unit ?? context.org.currency).data ?? refuse('field_invalid', { field: 'unit' })
  );
}

function rowsOf(line: LineInput, context: Context): Resource[] {
  const unit = unitOf(line, context);
  return context
    .where(resources, 'project_id', line.project_id)
    .filter(
      (row) => !row.deleted_at && row.kind === line.kind && row.name === line.name && row.unit === unit,
    );
}

export const resourceCommands = plainCommands({
  noun: 'resource',
  record: resources,
  roles: ['project_manager'],
  module: 'planning',
  fields: z.object({
    ...lineInput.shape,
    month: monthInput,
    planned: amountInput.nullish(),
    actual: amountInput.nullish(),
  }),
  reads: ({ project_id }, view) => view.get(projects, project_id),
  settle(fields, context, stored) {
    if (fields.project_id !== stored?.project_id)
      needLive(context, projects, fields.project_id, 'project_id');
    return {
      ...fields,
      unit: unitOf(fields, context),
      planned: fields.planned ?? 0,
      actual: fields.actual ?? 0,
    };
  },
});

export const setPlanLine = defineCommand({
  type: 'plan_line.set',
  summary: 'Sets amounts of one line of a resource plan by month, and leaves its other amounts as they are.',
  schema: lineInput.extend({
    new_name: input.name.nullish(),
    cells: z
      .array(
        z.strictObject({
          month: monthInput,
          planned: amountInput.optional(),
          actual: amountInput.optional(),
        }),
      )
      .max(600),
  }),
  roles: ['project_manager'],
  module: 'planning',
  reads: ({ project_id }, view) =>
    void [view.get(projects, project_id), view.where(resources, 'project_id', project_id)],
  decide({ cells, new_name, ...line }, context) {
    needLive(context, projects, line.project_id, 'project_id');
    const rows = rowsOf(line, context);
    for (const { month, planned, actual } of cells) {
      const [first, ...twins] = rows.filter((row) => row.month === month);
      if (first) context.update(resources, first.id, { planned, actual });
      else
        rows.push(
          context.insert(resources, { ...line, unit: unitOf(line, context), month, planned, actual }),
        );
      // `resource.create` can give a month several rows. The plan shows their sum, which is what is being set.
      for (const { id } of twins)
        context.update(resources, id, { planned: planned && 0, actual: actual && 0 });
    }
    if (new_name && new_name !== line.name)
      for (const { id } of rows) context.update(resources, id, { name: new_name });
  },
});

export const removePlanLine = defineCommand({
  type: 'plan_line.remove',
  summary: 'Archives every month of one line of a resource plan.',
  schema: lineInput,
  roles: ['project_manager'],
  module: 'planning',
  reads: ({ project_id }, view) => void view.where(resources, 'project_id', project_id),
  decide(line, context) {
    context.need(projects, line.project_id, 'project_id');
    for (const { id } of rowsOf(line, context)) context.update(resources, id, { deleted_at: context.now });
  },
});
