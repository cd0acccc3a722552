import { z } from 'zod';
import { customInput } from '../base/custom-fields/records.ts';
import { readCustomFields, settleCustom } from '../base/custom-fields/values.ts';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { msg } from '../values/text.ts';
import { lots } from './records.ts';

export const setLotCustom = defineCommand({
  type: 'lot.set_custom',
  writes: [lots],
  label: msg('Lot details edited'),
  summary: 'Changes the given custom fields of a lot.',
  schema: z.strictObject({ lot_id: input.id, custom: customInput }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ lot_id }, view) => void [view.get(lots, lot_id), readCustomFields(view)],
  decide({ lot_id, custom }, context) {
    const lot = context.need(lots, lot_id, 'lot_id');
    context.workAt(lot.facility_id, lot_id);
    context.update(lots, lot_id, { custom: settleCustom(context, 'lots', custom, lot.custom) });
  },
});
