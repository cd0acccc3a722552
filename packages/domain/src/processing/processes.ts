import { z } from 'zod';
import { openException } from '../base/exceptions/open.ts';
import { facilities } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { knewOfHold, massIn, MAX_INPUTS, post, readLot } from '../ledger/ledger.ts';
import { lots, processes, processTypes, type Process } from '../ledger/records.ts';
import { sum } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { giveBack } from './reverse.ts';
import {
  checkLinks,
  drawInputs,
  inputsSchema,
  makeOutputs,
  outputIds,
  outputsSchema,
  readOutputs,
  withOutputCodes,
} from './transform.ts';
import { withoutVoided } from './voided-inputs.ts';

export const processTypeCommands = plainCommands({
  noun: 'process_type',
  labels: {
    create: msg('New kind of process'),
    update: msg('Kind of process edited'),
    archive: msg('Kind of process archived'),
  },
  record: processTypes,
  roles: ['admin'],
  module: 'traceability',
  fields: inputsOf(processTypes),
  settle: (fields) =>
    fields.min_yield > fields.max_yield ? refuse('yield_range_reversed', { field: 'max_yield' }) : fields,
});

function readProcess(view: View, id: string): void {
  const process = view.get(processes, id);
  view.get(processTypes, process?.process_type_id);
  for (const { lot_id } of process?.draws ?? []) readLot(view, lot_id);
}

function needOpen(context: Context, id: string): Process {
  const process = context.need(processes, id, 'id');
  if (process.state !== 'open') refuse('process_closed');
  context.workAt(process.facility_id);
  return process;
}

function feed(context: Context, process: Process, inputs: z.output<typeof inputsSchema>): void {
  const { name: note } = context.need(processTypes, process.process_type_id);
  if (knewOfHold(context, process)) refuse('process_on_hold');
  if (process.hold_ids.length > 0) {
    const held = process.draws.find(({ lot_id }) => context.get(lots, lot_id)?.hold_ids.length);
    openException(context, 'moved_while_recalled', { lot_id: held?.lot_id });
  }
  const added = drawInputs(context, process.facility_id, withoutVoided(context, inputs), {
    kind: 'process_in',
    linked_lot_ids: [],
    note,
  });
  const totals = new Map<string, number>();
  for (const { lot_id, qty_g } of [...process.draws, ...added])
    totals.set(lot_id, (totals.get(lot_id) ?? 0) + qty_g);
  if (totals.size > MAX_INPUTS) refuse('field_too_many', { field: 'inputs', maximum: MAX_INPUTS });
  context.update(processes, process.id, {
    draws: [...totals].map(([lot_id, qty_g]) => ({ lot_id, qty_g })),
    input_g:
      process.input_g + sum(added, ({ lot_id, qty_g }) => massIn(context, context.need(lots, lot_id), qty_g)),
  });
}

export const openProcess = defineCommand({
  type: 'process.open',
  writes: [lots],
  label: msg('Process started'),
  summary: 'Starts a process that can take inputs for days, such as drying.',
  schema: z.strictObject({
    id: input.id,
    process_type_id: input.id,
    facility_id: input.id,
    inputs: inputsSchema,
  }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ id }) => [id],
  reads({ id, process_type_id, facility_id, inputs }, view) {
    view.get(processes, id);
    view.get(processTypes, process_type_id);
    view.get(facilities, facility_id);
    for (const { lot_id } of inputs) readLot(view, lot_id);
  },
  decide({ inputs, ...process }, context) {
    context.workAt(process.facility_id);
    needLive(context, facilities, process.facility_id, 'facility_id');
    needLive(context, processTypes, process.process_type_id, 'process_type_id');
    feed(context, context.insert(processes, { ...process, opened_at: context.actedAt }), inputs);
  },
});

export const feedProcess = defineCommand({
  type: 'process.feed',
  writes: [lots],
  label: msg('Inputs added'),
  summary: 'Adds inputs to an open process.',
  schema: z.strictObject({ id: input.id, inputs: inputsSchema }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads({ id, inputs }, view) {
    readProcess(view, id);
    for (const { lot_id } of inputs) readLot(view, lot_id);
  },
  decide: ({ id, inputs }, context) => feed(context, needOpen(context, id), inputs),
});

export const closeProcess = defineCommand({
  type: 'process.close',
  writes: [lots],
  label: msg('Process closed'),
  summary: 'Weighs the outputs of an open process, which makes their lots.',
  schema: z.strictObject({ id: input.id, outputs: outputsSchema }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: outputIds,
  withCodes: withOutputCodes,
  reads({ id, outputs }, view) {
    readProcess(view, id);
    readOutputs(view, outputs);
  },
  decide({ id, outputs }, context) {
    const { facility_id, draws, process_type_id } = needOpen(context, id);
    checkLinks(draws, outputs);
    const type = context.need(processTypes, process_type_id);
    const linked_lot_ids = outputIds({ outputs });
    // The inputs left the stock as they went in. These events only say where they ended, whatever became of the rest.
    for (const { lot_id, qty_g } of draws) {
      const event = {
        kind: 'transform_in',
        from_facility: facility_id,
        qty_g,
        linked_lot_ids,
        note: type.name,
      } as const;
      post(context, lot_id, event, { state: context.need(lots, lot_id).state });
    }
    const output_g = makeOutputs(context, facility_id, draws, outputs, type);
    context.update(processes, id, {
      state: 'closed',
      closed_at: context.actedAt,
      output_g,
      output_lot_ids: linked_lot_ids,
    });
  },
});

export const cancelProcess = defineCommand({
  type: 'process.cancel',
  label: msg('Process cancelled'),
  summary: 'Ends a process that was opened by mistake, and puts its inputs back into stock.',
  schema: z.strictObject({ id: input.id, reason: input.note }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ id }, view) => readProcess(view, id),
  decide({ id, reason }, context) {
    const { facility_id, draws } = needOpen(context, id);
    giveBack(context, facility_id, draws, reason);
    context.update(processes, id, { state: 'cancelled', closed_at: context.actedAt });
  },
});
