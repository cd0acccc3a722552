import { z } from 'zod';
import { customInput } from '../base/custom-fields/records.ts';
import { readCustomFields, settleCustom } from '../base/custom-fields/values.ts';
import { commodities, facilities } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { createLot, lotCodeInput, measuresInput, readNewLot } from '../ledger/ledger.ts';
import { lots } from '../ledger/records.ts';
import { standards } from '../standards/records.ts';
import { supplierNamed } from '../suppliers/find.ts';
import { suppliers } from '../suppliers/records.ts';
import { toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import {
  declareCertificate,
  statementNumbersInput,
  supplierCertificateInput,
  supplierPlotsInput,
} from './declaration.ts';
import { declareIntakePlots, declarePlotsOnFile } from './plots-on-file.ts';
import { statements } from './records.ts';

export const intakeLot = defineCommand({
  type: 'lot.intake',
  writes: [lots],
  label: msg('Intake'),
  summary:
    'Takes in goods from a supplier outside the platform, with any plots and certificate that it declares.',
  schema: z.strictObject({
    lot_id: input.id,
    lot_code: lotCodeInput.nullish(),
    facility_id: input.id,
    commodity_id: input.id,
    qty: input.kg,
    supplier: input.name.describe('Its name finds its record, or makes one.'),
    grade: input.code.nullish(),
    ...measuresInput,
    custom: customInput,
    plots: classed(supplierPlotsInput.nullish(), 'personal'),
    uses_plots_on_file: z
      .boolean()
      .nullish()
      .describe("Without `plots`: the goods come from those on the supplier's record."),
    certificate: supplierCertificateInput.nullish(),
    statements: z.array(statementNumbersInput).max(2000).nullish(),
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
    view.all(suppliers);
    if (data.certificate) view.all(standards);
  },
  decide(
    { lot_id, lot_code, qty, plots, uses_plots_on_file, certificate, statements: filed, ...goods },
    context,
  ) {
    context.workAt(goods.facility_id);
    needLive(context, facilities, goods.facility_id, 'facility_id', { lot_id });
    needLive(context, commodities, goods.commodity_id, 'commodity_id', { lot_id });
    const supplier = supplierNamed(context, goods.supplier);
    const lot = createLot(context, {
      ...goods,
      supplier_id: supplier.id,
      ...declareCertificate(context, lot_id, supplier, certificate),
      id: lot_id,
      code: lot_code,
      qty_g: toGrams(qty),
      custom: settleCustom(context, 'lots', goods.custom),
      made_by: 'intake',
    });
    if (plots) declareIntakePlots(context, lot, plots);
    else if (uses_plots_on_file) declarePlotsOnFile(context, lot_id, supplier);
    for (const numbers of filed ?? []) context.insert(statements, { ...numbers, lot_id, is_suppliers: true });
  },
});
