import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { needPayable } from '../money/account.ts';
import { msg } from '../values/text.ts';
import { expenses, resources } from './records.ts';

export const expenseCommands = plainCommands({
  noun: 'expense',
  labels: { create: msg('New expense'), update: msg('Expense edited'), archive: msg('Expense archived') },
  record: expenses,
  roles: ['project_manager'],
  module: 'planning',
  fields: inputsOf(expenses),
  reads: ({ resource_id }, view) => view.get(resources, resource_id),
  settle(fields, context) {
    const { project_id, kind, unit: currency } = context.need(resources, fields.resource_id, 'resource_id');
    if (kind !== 'budget') refuse('not_a_budget_line', { field: 'resource_id' });
    if (fields.date > context.today) refuse('date_in_future', { field: 'date' });
    return { ...fields, project_id, currency, amount: needPayable(fields.amount, currency) };
  },
});
