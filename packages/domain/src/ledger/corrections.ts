import { z } from 'zod';
import { defineCommand } from '../engine/command.ts';
import { coded, input } from '../engine/input.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { measuresInput, needInStock, post, readLot } from './ledger.ts';
import { lots } from './records.ts';

export const withReason = z.strictObject({ lot_id: input.id, reason: input.note });

export const measureLot = defineCommand({
  type: 'lot.measure',
  writes: [lots],
  label: msg('Bags and moisture'),
  summary: 'Notes the number of bags or the moisture of a lot in stock.',
  schema: z
    .strictObject({ lot_id: input.id, ...measuresInput })
    .refine(({ bags, moisture }) => typeof (bags ?? moisture) === 'number', {
      ...coded('field_required'),
      path: ['bags'],
    }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ lot_id }, view) => void readLot(view, lot_id),
  decide({ lot_id, ...measures }, context) {
    post(context, lot_id, {
      ...measures,
      kind: 'measure',
      qty_g: needInStock(context, lot_id, 'lot_id').remaining_g,
    });
  },
});

export const writeOffLot = defineCommand({
  type: 'lot.write_off',
  writes: [lots],
  label: msg('Write-off'),
  summary: 'Takes a loss out of the stock of a lot, also of one that is on hold.',
  schema: withReason.extend({ qty: input.kg }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ lot_id }, view) => void readLot(view, lot_id),
  decide({ lot_id, qty, reason }, context) {
    const { facility_id } = needInStock(context, lot_id, 'lot_id');
    const qty_g = toGrams(qty);
    post(context, lot_id, {
      kind: 'write_off',
      from_facility: facility_id,
      qty_g,
      drawn_g: qty_g,
      note: reason,
    });
  },
});
