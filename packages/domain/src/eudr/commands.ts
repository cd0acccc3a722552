import { z } from 'zod';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { supplierPlotsInput } from '../exchange/declaration.ts';
import { declareIntakePlots } from '../exchange/plots-on-file.ts';
import { statements, supplierPlots } from '../exchange/records.ts';
import { plots } from '../farms/plots/records.ts';
import { lots } from '../ledger/records.ts';
import { photoKeySchema } from '../values/photo-key.ts';
import { msg } from '../values/text.ts';
import { overrules } from './records.ts';

export const EXPORT_ROLES = ['admin', ...LOT_ROLES] as const;

export const declareSupplierPlots = defineCommand({
  type: 'lot.declare_plots',
  label: msg('Supplier’s plots'),
  summary: "Gives an intake its supplier's plots, in place of any that it had.",
  schema: z.strictObject({ lot_id: input.id, plots: classed(supplierPlotsInput, 'personal') }),
  roles: LOT_ROLES,
  module: 'eudr',
  reads({ lot_id }, view) {
    view.get(lots, lot_id);
    view.where(supplierPlots, 'lot_id', lot_id);
  },
  decide({ lot_id, plots: declared }, context) {
    const lot = context.need(lots, lot_id, 'lot_id');
    if (lot.made_by !== 'intake') refuse('not_an_intake', { code: lot.code });
    context.workAt(lot.facility_id, lot_id);
    for (const { id, deleted_at } of context.where(supplierPlots, 'lot_id', lot_id))
      if (!deleted_at) context.update(supplierPlots, id, { deleted_at: context.now });
    declareIntakePlots(context, lot, declared);
  },
});

const seenHa = z.number().min(0).describe('As the screening that is overruled gave it.');

export const overruleScreening = defineCommand({
  type: 'screening.overrule',
  writes: [overrules],
  label: msg('Screening overruled'),
  summary: "Decides a plot's screening against the forest data, on other evidence.",
  schema: z.strictObject({
    id: input.id,
    plot_id: input.id,
    result: z.enum(['clear', 'loss']),
    reason: input.note,
    photo_keys: z.array(photoKeySchema).max(10).nullish(),
    loss_ha: seenHa,
    protected_ha: seenHa.default(0),
  }),
  roles: ['ims_manager'],
  module: 'eudr',
  makes: ({ id }) => [id],
  reads({ id, plot_id }, view) {
    view.get(overrules, id);
    view.get(plots, plot_id);
    view.get(supplierPlots, plot_id);
    view.where(overrules, 'plot_id', plot_id);
  },
  decide({ photo_keys, ...decision }, context) {
    const { plot_id } = decision;
    const plot = context.get(supplierPlots, plot_id) ?? context.need(plots, plot_id, 'plot_id');
    if (!context.knew(plot)) refuse('plot_changed_meanwhile');
    for (const { id, deleted_at } of context.where(overrules, 'plot_id', plot_id))
      if (!deleted_at) context.update(overrules, id, { deleted_at: context.now });
    context.insert(overrules, {
      ...decision,
      producer_id: 'producer_id' in plot ? plot.producer_id : null,
      photo_keys: photo_keys ?? [],
      geometry: plot.geometry,
      area_ha: plot.area_ha,
      actor_id: context.actor.user_id,
    });
  },
});

export const statementCommands = plainCommands({
  noun: 'statement',
  labels: {
    create: msg('Statement filed'),
    update: msg('Statement edited'),
    archive: msg('Statement withdrawn'),
  },
  record: statements,
  roles: EXPORT_ROLES,
  module: 'eudr',
  fields: inputsOf(statements),
  settle(fields, context) {
    context.need(lots, fields.lot_id, 'lot_id');
    return fields;
  },
});
