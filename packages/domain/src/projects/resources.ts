import Big from 'big.js';
import { z } from 'zod';
import { users } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { clashDetails, unheardEdit } from '../engine/edits.ts';
import { storeVerdict } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { decimalsOf } from '../values/money.ts';
import { fold, msg } from '../values/text.ts';
import { SOURCES_BY_KIND } from './actuals.ts';
import { amountInput, total } from './amounts.ts';
import { activities, LINE_SOURCES, projects, resources, type Resource } from './records.ts';

const lineInput = inputsOf(resources).pick({ project_id: true, kind: true, name: true, unit: true }).strict();
type LineInput = z.output<typeof lineInput>;

const SIDES = ['planned', 'actual'] as const;
type Side = (typeof SIDES)[number];
type Cell = { month: string } & Partial<Record<Side, number>>;

function unitOf({ kind, unit }: LineInput, context: Context): string {
  if (kind === 'labor') return 'days';
  if (kind === 'input') return unit ?? '';
  return input.currency.safeParse(unit ?? context.org.currency).data ?? refuseValue('unit', 'currency');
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

/** A line that bears a user's name, however it is written, is that user's. */
const staffNamed = (context: Context, { kind, name }: LineInput): string | undefined =>
  kind === 'labor'
    ? context
        .all(users)
        .filter((user) => !user.deleted_at && fold(user.name) === fold(name))
        .map(({ id }) => id)
        .sort()[0]
    : undefined;

const linkInput = z.object({
  source: z.enum(LINE_SOURCES).optional(),
  activity_id: input.id.nullish(),
  user_id: input.id.nullish(),
});
type Link = Pick<Resource, 'source' | 'activity_id' | 'user_id'>;

function settleLink(
  line: LineInput,
  given: z.output<typeof linkInput>,
  context: Context,
  stored?: Link,
): Link {
  const { source = stored?.source ?? 'typed', activity_id = stored?.activity_id ?? null } = given;
  const { user_id = stored?.user_id ?? staffNamed(context, line) ?? null } = given;
  if (!SOURCES_BY_KIND[line.kind].includes(source)) refuse('source_misfit', { field: 'source' });
  if (source === 'handouts' && !activity_id) refuse('field_required', { field: 'activity_id' });
  if (source === 'visits' && line.kind === 'labor' && !user_id)
    refuse('field_required', { field: 'user_id' });
  if (
    given.activity_id &&
    context.need(activities, given.activity_id, 'activity_id').project_id !== line.project_id
  )
    refuseValue('activity_id', 'other_record');
  if (given.user_id) context.need(users, given.user_id, 'user_id');
  return { source, activity_id, user_id: line.kind === 'labor' ? user_id : null };
}

/** The typed amount is put aside while the line is counted from the records. */
function relink(context: Context, row: Resource, link: Link): void {
  const [wasTyped, isTyped] = [row.source === 'typed', link.source === 'typed'];
  const swapped = isTyped
    ? { actual: row.typed_actual ?? 0, typed_actual: null }
    : { typed_actual: row.actual };
  storeVerdict(context, resources, row, { ...link, ...(wasTyped !== isTyped && swapped) });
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
    const [sibling] = rowsOf(fields, context);
    const link = settleLink(
      fields,
      {},
      context,
      sibling ?? (stored?.kind === fields.kind ? stored : undefined),
    );
    if (link.source !== 'typed' && changed.includes('actual') && fields.actual)
      refuse('actual_is_counted', { field: 'actual' });
    return {
      ...fields,
      unit: unitOf(fields, context),
      ...link,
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
    ...linkInput.shape,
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
  decide({ cells, new_name, source, activity_id, user_id, ...line }, context) {
    needLive(context, projects, line.project_id, 'project_id');
    const link = settleLink(line, { source, activity_id, user_id }, context, rowsOf(line, context)[0]);
    if (link.source !== 'typed' && cells.some(({ actual }) => actual !== undefined))
      refuse('actual_is_counted');
    checkCells(cells, rowsOf(line, context), context);
    for (const row of rowsOf(line, context)) relink(context, row, link);

    const rows = rowsOf(line, context);
    const { name = line.name, former_names = [] } = rows[0] ?? {};
    for (const { month, planned, actual } of cells) {
      checkAmounts(line, { planned, actual }, context);
      const [first, ...twins] = rows.filter((row) => row.month === month);
      // A new row starts empty, so that its amounts are edits like any other, which a later one can clash with.
      const row =
        first ??
        context.insert(resources, {
          ...line,
          ...link,
          name,
          former_names,
          unit: unitOf(line, context),
          month,
        });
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
