import { z } from 'zod';
import { NO_CLAIM } from '../certification/claims.ts';
import { defineCommand } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { needLive } from '../commands/references.ts';
import { customInput, readCustomFields, settleCustom } from '../custom-fields/values.ts';
import { commodities, facilities } from '../organizations/records.ts';
import { LOT_ROLES } from '../organizations/roles.ts';
import { toGrams } from '../quantity.ts';
import { createLot, lotCodeInput, measuresInput, readNewLot } from './ledger.ts';

export const intakeLot = defineCommand({
  type: 'lot.intake',
  summary: 'Takes in goods from a supplier outside the platform, with unknown origin and no claim.',
  schema: z.strictObject({
    lot_id: input.id,
    lot_code: lotCodeInput.nullish(),
    facility_id: input.id,
    commodity_id: input.id,
    qty: input.kg,
    supplier: input.name,
    grade: input.code.nullish(),
    ...measuresInput,
    custom: customInput,
  }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ lot_id }) => [lot_id],
  withCodes: (data, newLotCode) => ({ ...data, lot_code: data.lot_code ?? newLotCode() }),
  reads(data, view) {
    readNewLot(view, data.lot_id, data.lot_code);
    view.get(facilities, data.facility_id);
    view.get(commodities, data.commodity_id);
    readCustomFields(view);
  },
  decide({ lot_id, lot_code, qty, ...goods }, context) {
    context.workAt(goods.facility_id);
    needLive(context, facilities, goods.facility_id, 'facility_id', { lot_id });
    needLive(context, commodities, goods.commodity_id, 'commodity_id', { lot_id });
    createLot(context, {
      ...goods,
      ...NO_CLAIM,
      id: lot_id,
      code: lot_code,
      qty_g: toGrams(qty),
      custom: settleCustom(context, 'lots', goods.custom),
      made_by: 'intake',
    });
  },
});
