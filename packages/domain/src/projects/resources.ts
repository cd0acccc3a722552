import Big from 'big.js';
import { z } from 'zod';
import { needLive } from '../base/references.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { clashDetails, unheardEdit } from '../engine/edits.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { decimalsOf } from '../values/money.ts';
import { msg } from '../values/text.ts';
import { amountInput, total } from './amounts.ts';
import { projects, resources, type Resource } from './records.ts';

const lineInput = inputsOf(resources).pick({ project_id: true, kind: true, name: true, unit: true }).strict();
type LineInput = z.output<typeof lineInput>;

const SIDES = ['planned', 'actual'] as const;
type Side = (typeof SIDES)[number];
type Cell = { month: string } & Partial<Record<Side, number>>;

function unitOf({ kind, unit }: LineInput, context: Context): string {
  if (kind === 'labor') return 'days';
  if (kind === 'input') return unit ?? '';
  return (
    input.currency.safeParse(unit ?? context.org.currency).data ?? refuse('field_invalid', { field: 'unit' })
  );
}

function rowsOf(line: LineInput, context: Context): Resource[] {
  const unit = unitOf(line, context);
  const alike = context
    .where(resources, 'project_id', line.project_id)
    .filter((row) => !row.deleted_at && row.kind === line.kind && row.unit === unit);
  // A device that had not heard of a renaming still calls the line by its former name.
  const renamed = alike.find(({ former_names }) =>
    former_names.some(
      ({ name, until, device }) =>
        name === line.name &&
        device !== context.deviceId &&
        Date.parse(until) > (context.seenStep ?? Infinity),
    ),
  );
  return alike.filter(({ name }) => name === (renamed ?? line).name);
}

/** A budget is money, so it has no more decimals than its currency. */
function checkAmounts(
  line: LineInput,
  amounts: Partial<Record<Side, number | null>>,
  context: Context,
): void {
  if (line.kind !== 'budget') return;
  const currency = unitOf(line, context);
  const decimals = decimalsOf(currency);
  const field = SIDES.find((side) => !new Big(amounts[side] ?? 0).round(decimals).eq(amounts[side] ?? 0));
  if (field) refuse('amount_too_precise', { field, currency, decimals });
}

/** Refuses to overwrite an amount that someone else has set, unknown to the device. */
function checkCells(cells: readonly Cell[], rows: readonly Resource[], context: Context): void {
  const clashes = cells.flatMap((cell, index) =>
    SIDES.flatMap((side) => {
      const stored = rows.filter(({ month }) => month === cell.month);
      const [edit] = stored.flatMap((row) => unheardEdit(context, row, side) ?? []);
      const theirs = total(stored.map((row) => row[side]));
      const isClash = edit && cell[side] !== undefined && cell[side] !== theirs;
      return isClash ? [{ path: `cells.${index}.${side}`, user: edit.user, theirs, id: stored[0]?.id }] : [];
    }),
  );
  if (clashes.length === 0) return;
  const theirs = clashes.map((clash) => clash.theirs).join(',');
  refuse('conflict', { record: resources.name, id: clashes[0]?.id, theirs, ...clashDetails(clashes) });
}

export const resourceCommands = plainCommands({
  noun: 'resource',
  labels: { create: msg('New resource'), update: msg('Resource edited'), archive: msg('Resource archived') },
  record: resources,
  roles: ['project_manager'],
  module: 'planning',
  fields: inputsOf(resources),
  reads: ({ project_id }, view) => view.get(projects, project_id),
  settle(fields, context, stored) {
    if (fields.project_id !== stored?.project_id)
      needLive(context, projects, fields.project_id, 'project_id');
    const changed = SIDES.filter((side) => fields[side] !== stored?.[side]);
    checkAmounts(fields, Object.fromEntries(changed.map((side) => [side, fields[side]])), context);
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
  label: msg('Resource plan edited'),
  summary: 'Sets amounts of one line of a resource plan by month, and leaves its other amounts as they are.',
  schema: lineInput.extend({
    new_name: input.name.nullish(),
    cells: z
      .array(
        z.strictObject({
          month: resources.columns.month.input,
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
    checkCells(cells, rows, context);
    const { name = line.name, former_names = [] } = rows[0] ?? {};
    for (const { month, planned, actual } of cells) {
      checkAmounts(line, { planned, actual }, context);
      const [first, ...twins] = rows.filter((row) => row.month === month);
      // A new row starts empty, so that its amounts are edits like any other, which a later one can clash with.
      const row =
        first ??
        context.insert(resources, { ...line, name, former_names, unit: unitOf(line, context), month });
      if (!first) rows.push(row);
      context.update(resources, row.id, { planned, actual });
      // `resource.create` can give a month several rows. The plan shows their sum, which is what is being set.
      for (const { id } of twins)
        context.update(resources, id, { planned: planned && 0, actual: actual && 0 });
    }
    if (!new_name || new_name === line.name) return;
    const former = { name, until: context.now, device: context.deviceId };
    for (const { id } of rows)
      context.update(resources, id, { name: new_name, former_names: [...former_names, former] });
  },
});

export const removePlanLine = defineCommand({
  type: 'plan_line.remove',
  label: msg('Plan line removed'),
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
