import { column, open, optional, withDefault } from '../engine/column.ts';
import { defineRecord } from '../engine/record-type.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { msg } from '../values/text.ts';

/** What a producer may deliver with a claim. `season` is a season's id, or a calendar year. */
export const estimates = defineRecord({
  name: 'estimates',
  columns: {
    producer_id: open(column.id, msg('Producer')),
    commodity_id: open(column.id, msg('Commodity')),
    season: open(column.text),
    harvest_g: open(column.grams('kg')),
  },
  readers: FIELD_ROLES,
  module: 'payments',
  indexes: ['producer_id'],
});

/** A commodity's yield, which gives an estimate to producers who have plots but none entered, and its tolerance. */
export const harvestRules = defineRecord({
  name: 'harvest_rules',
  columns: {
    commodity_id: open(column.id),
    yield_kg_per_ha: open(optional(column.real)),
    tolerance_percent: open(withDefault(column.real, 0)),
  },
  readers: FIELD_ROLES,
  module: 'payments',
});
