import { z } from 'zod';
import { column, open } from '../../engine/column.ts';
import type { View } from '../../engine/command.ts';
import { input } from '../../engine/input.ts';
import { plainCommands } from '../../engine/plain.ts';
import { defineRecord, inputsOf, type Row } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { ROLES } from '../../engine/roles.ts';
import { msg } from '../../values/text.ts';
import { needOwnName } from '../names.ts';

export const MEASURED = ['weight', 'area'] as const;
export type Measured = (typeof MEASURED)[number];

export const unitSizeInput = z.number().min(0.001).max(100_000);
export const unitSymbolInput = input.text(12);

/** A unit that the organization's people count in. Records keep grams and hectares, so its size can be put right. */
export const localUnits = defineRecord({
  name: 'local_units',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    symbol: open(column.text, msg('Short name'), unitSymbolInput),
    measures: open(column.oneOf(MEASURED), msg('Unit of'), z.enum(MEASURED)),
    size: open(column.real, msg('Size'), unitSizeInput.describe('In kilograms, or for an area in hectares.')),
  },
  readers: ROLES,
  searchable: ['name'],
});
export type LocalUnit = Row<typeof localUnits>;

export const localUnitCommands = plainCommands({
  noun: 'local_unit',
  labels: { create: msg('New unit'), update: msg('Unit edited'), archive: msg('Unit archived') },
  record: localUnits,
  roles: ['admin'],
  fields: inputsOf(localUnits),
  reads: (_, view) => view.all(localUnits),
  settle(fields, context, stored) {
    needOwnName(context, localUnits, fields, stored);
    if (stored && stored.measures !== fields.measures) refuse('unit_measures_other', { field: 'measures' });
    return fields;
  },
});

export function checkUnitFits(
  view: View,
  id: string | null | undefined,
  measures: Measured,
  field: string,
): void {
  if (!id) return;
  const unit = view.get(localUnits, id) ?? refuse('not_found', { field, id });
  if (unit.measures !== measures) refuse('unit_measures_other', { field });
}

/** Sizes to start from. They differ from place to place, so each organization confirms its own. */
export const COMMON_UNITS: readonly (Pick<LocalUnit, 'name' | 'symbol' | 'measures' | 'size'> & {
  where: string;
})[] = [
  { name: 'Quintal', symbol: 'qq', measures: 'weight', size: 45.359237, where: 'SV GT HN DO' },
  { name: 'Quintal', symbol: 'qq', measures: 'weight', size: 46, where: 'NI CR PE' },
  { name: 'Libra', symbol: 'lb', measures: 'weight', size: 0.45359237, where: 'SV GT HN DO' },
  { name: 'Libra', symbol: 'lb', measures: 'weight', size: 0.5, where: 'CO' },
  { name: 'Carga', symbol: 'carga', measures: 'weight', size: 125, where: 'CO' },
  { name: 'Arroba', symbol: '@', measures: 'weight', size: 12.5, where: 'CO' },
  { name: 'Arroba', symbol: '@', measures: 'weight', size: 15, where: 'BR' },
  { name: 'Saca', symbol: 'sc', measures: 'weight', size: 60, where: 'BR' },
  { name: 'Saco', symbol: 'sacos', measures: 'weight', size: 69, where: 'MX GT HN SV NI PE EC' },
  { name: 'Saco', symbol: 'sacos', measures: 'weight', size: 70, where: 'CO' },
  { name: 'Bag', symbol: 'bags', measures: 'weight', size: 62.5, where: 'GH' },
  { name: 'Sac', symbol: 'sacs', measures: 'weight', size: 65, where: 'CI' },
  { name: 'Manzana', symbol: 'mz', measures: 'area', size: 0.7, where: 'SV GT HN NI CR' },
  { name: 'Tarea', symbol: 'tareas', measures: 'area', size: 0.062886, where: 'DO' },
  { name: 'Acre', symbol: 'ac', measures: 'area', size: 0.40468564224, where: 'GH KE UG TZ IN' },
];
