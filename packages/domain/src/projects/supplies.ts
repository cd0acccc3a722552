import Big from 'big.js';
import type { Context } from '../engine/command.ts';
import { storeVerdict, type Follower } from '../engine/follower.ts';
import { isModuleOn } from '../engine/organization.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { exactly } from '../money/account.ts';
import { loans } from '../money/records.ts';
import { msg } from '../values/text.ts';
import { total } from './amounts.ts';
import { attendances, supplies, supplyEntries, type Attendance, type SupplyEntry } from './records.ts';

const STOREKEEPERS = ['project_manager', 'ims_manager'] as const;

export const supplyCommands = plainCommands({
  noun: 'supply',
  labels: { create: msg('New input'), update: msg('Input edited'), archive: msg('Input archived') },
  record: supplies,
  roles: STOREKEEPERS,
  module: 'projects',
  fields: inputsOf(supplies),
  settle: (fields, context) => ({ ...fields, currency: fields.currency ?? context.org.currency }),
});

export const supplyEntryCommands = plainCommands({
  noun: 'supply_entry',
  labels: {
    create: msg('Inputs received or lost'),
    update: msg('Entry of inputs edited'),
    archive: msg('Entry of inputs archived'),
  },
  record: supplyEntries,
  roles: STOREKEEPERS,
  module: 'projects',
  fields: inputsOf(supplyEntries),
  reads: ({ supply_id }, view) => view.get(supplies, supply_id),
  settle(fields, context) {
    context.need(supplies, fields.supply_id, 'supply_id');
    if (fields.date > context.today) refuse('date_in_future', { field: 'date' });
    return fields;
  },
});

export const worthOf = (quantity: number, unitPrice: string, currency: string): string =>
  exactly(new Big(unitPrice).times(quantity), currency);

/** Puts a priced handout on the producer's account. `shown` is the price that they were told, if the device says so. */
export function lend(context: Context, handout: Attendance, shown: string | null | undefined): void {
  const { id: handout_id, producer_id, received, date } = handout;
  const supply = context.get(supplies, handout.supply_id);
  if (!supply || !received || !isModuleOn(context.org, 'payments')) return;
  const { name, currency, repay_percent } = supply;
  // Only a device that had not heard of a new price may name another one.
  const price = shown === undefined || context.knew(supply) ? supply.unit_price : shown;
  if (!price) return;
  const amount = worthOf(received, price, currency);
  context.insert(loans, { producer_id, handout_id, name, amount, currency, repay_percent, date });
}

function stockEffectOf(row: SupplyEntry | Attendance | undefined): number {
  if (!row || row.deleted_at) return 0;
  if ('received' in row) return -(row.received ?? 0);
  return row.kind === 'received' ? row.quantity : -row.quantity;
}

/** Keeps each input's stock. It adds up changes, since a phone holds only its own sections' handouts. */
export const followSupplies: Follower = {
  follow(written, context) {
    for (const { before, after } of [...written.of(supplyEntries), ...written.of(attendances)]) {
      for (const [row, sign] of [
        [before, -1],
        [after, 1],
      ] as const) {
        const [supply, change] = [context.get(supplies, row?.supply_id), sign * stockEffectOf(row)];
        if (supply) storeVerdict(context, supplies, supply, { in_stock: total([supply.in_stock, change]) });
      }
    }
  },
};
