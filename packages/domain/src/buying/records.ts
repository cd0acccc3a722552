import { z } from 'zod';
import { column, commercial, confidential, open, optional } from '../engine/column.ts';
import { defineRecord } from '../engine/record-type.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { signed } from '../money/records.ts';
import { msg } from '../values/text.ts';

const changed = column.json(z.record(z.string(), z.union([z.string(), z.number(), z.null()])));

/** Append-only: what a purchase said, what it says now, and why. */
export const purchaseCorrections = defineRecord({
  name: 'purchase_corrections',
  columns: {
    purchase_id: open(column.id),
    producer_id: open(column.id),
    was: commercial(changed),
    became: commercial(changed),
    reason: confidential(optional(column.text), msg('Reason')),
    ...signed,
  },
  readers: FIELD_ROLES,
  indexes: ['purchase_id', 'producer_id'],
});
