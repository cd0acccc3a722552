import { z } from 'zod';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { storeVerdict } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import type { Row } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import type { Lot } from '../ledger/records.ts';
import { needSupplier } from '../suppliers/find.ts';
import { suppliers, type Supplier } from '../suppliers/records.ts';
import { dayIn } from '../values/calendar.ts';
import { compareKeys } from '../values/order.ts';
import { msg } from '../values/text.ts';
import { declarePlots, supplierPlotsInput, type SupplierPlotsInput } from './declaration.ts';
import { supplierPlots } from './records.ts';

/** The plots that a supplier last sent or, if it has sent none apart from its goods, those of its last intake. */
export function plotsOnFile(view: View, { plots_id }: Supplier): Row<typeof supplierPlots>[] {
  return [...view.where(supplierPlots, 'lot_id', plots_id), ...view.where(supplierPlots, 'file_id', plots_id)]
    .filter(({ deleted_at }) => !deleted_at)
    .sort((a, b) => compareKeys(a.ref + a.id, b.ref + b.id));
}

/** An intake gets copies, so that a later file does not change what was declared for goods already here. */
export function declarePlotsOnFile(context: Context, lot_id: string, supplier: Supplier): void {
  if (!supplier.plots_id) refuse('supplier_has_no_plots', { field: 'uses_plots_on_file' });
  for (const { ref, country, producer_name, geometry, area_ha } of plotsOnFile(context, supplier))
    context.insert(supplierPlots, { lot_id, ref, country, producer_name, geometry, area_ha });
}

/** An intake's plots are kept for the next one. They may be only some of the supplier's, so they never replace its own file. */
export function declareIntakePlots(context: Context, lot: Lot, plots: SupplierPlotsInput): void {
  declarePlots(context, { lot_id: lot.id }, plots);
  const supplier = lot.supplier_id ? needSupplier(context, lot.supplier_id) : undefined;
  if (!supplier || context.where(supplierPlots, 'file_id', supplier.plots_id).length > 0) return;
  const plots_on = dayIn(context.org.time_zone, lot.made_at);
  if (plots_on >= (supplier.plots_on ?? ''))
    storeVerdict(context, suppliers, supplier, { plots_id: lot.id, plot_count: plots.length, plots_on });
}

export const filePlots = defineCommand({
  type: 'supplier.file_plots',
  label: msg('Supplier’s plots'),
  summary:
    "Keeps a supplier's plots for its next intakes, in place of any on file. Null takes them off the file.",
  schema: z.strictObject({
    supplier_id: input.id,
    plots: classed(supplierPlotsInput.nullable(), 'personal'),
  }),
  roles: ['admin', ...LOT_ROLES],
  module: 'eudr',
  reads: ({ supplier_id }, view) =>
    view.where(supplierPlots, 'file_id', view.get(suppliers, supplier_id)?.plots_id),
  decide({ supplier_id, plots }, context) {
    const supplier = needSupplier(context, supplier_id);
    for (const { id, deleted_at } of context.where(supplierPlots, 'file_id', supplier.plots_id))
      if (!deleted_at) context.update(supplierPlots, id, { deleted_at: context.now });
    if (plots) declarePlots(context, { file_id: context.changeId }, plots);
    context.update(suppliers, supplier.id, {
      plots_id: plots && context.changeId,
      plot_count: plots?.length ?? 0,
      plots_on: plots && context.actedOn,
    });
  },
});
