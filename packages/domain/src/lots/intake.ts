import { z } from 'zod';
import { standards } from '../certification/records.ts';
import { defineCommand } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { needLive } from '../commands/references.ts';
import { customInput, readCustomFields, settleCustom } from '../custom-fields/values.ts';
import {
  declareCertificate,
  declarePlots,
  statementNumbersInput,
  supplierCertificateInput,
  supplierPlotsInput,
} from '../eudr/declaration.ts';
import { statements } from '../eudr/records.ts';
import { commodities, facilities } from '../organizations/records.ts';
import { LOT_ROLES } from '../organizations/roles.ts';
import { toGrams } from '../quantity.ts';
import { createLot, lotCodeInput, measuresInput, readNewLot } from './ledger.ts';

export const intakeLot = defineCommand({
  type: 'lot.intake',
  summary:
    'Takes in goods from a supplier outside the platform, with any plots and certificate that it declares.',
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
    plots: supplierPlotsInput.nullish(),
    certificate: supplierCertificateInput.nullish(),
    statements: z.array(statementNumbersInput).max(2000).nullish(),
  }),
  roles: LOT_ROLES,
  module: 'traceability',
  personal: ['plots'],
  makes: ({ lot_id }) => [lot_id],
  withCodes: (data, newLotCode) => ({ ...data, lot_code: data.lot_code ?? newLotCode() }),
  reads(data, view) {
    readNewLot(view, data.lot_id, data.lot_code);
    view.get(facilities, data.facility_id);
    view.get(commodities, data.commodity_id);
    readCustomFields(view);
    if (data.certificate) view.all(standards);
  },
  decide({ lot_id, lot_code, qty, plots, certificate, statements: filed, ...goods }, context) {
    context.workAt(goods.facility_id);
    needLive(context, facilities, goods.facility_id, 'facility_id', { lot_id });
    needLive(context, commodities, goods.commodity_id, 'commodity_id', { lot_id });
    createLot(context, {
      ...goods,
      ...declareCertificate(context, lot_id, certificate),
      id: lot_id,
      code: lot_code,
      qty_g: toGrams(qty),
      custom: settleCustom(context, 'lots', goods.custom),
      made_by: 'intake',
    });
    if (plots) declarePlots(context, lot_id, plots);
    for (const numbers of filed ?? []) context.insert(statements, { ...numbers, lot_id });
  },
});
