import { z } from 'zod';
import { defineCommand } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { lots } from '../lots/records.ts';
import { LOT_ROLES } from '../organizations/roles.ts';
import { photoKeySchema } from '../photos/key.ts';
import { plots } from '../plots/records.ts';
import { refuse } from '../refusals.ts';
import { declarePlots, statementNumbersInput, supplierPlotsInput } from './declaration.ts';
import { overrules, statements, supplierPlots } from './records.ts';

export const EXPORT_ROLES = ['admin', ...LOT_ROLES] as const;

export const declareSupplierPlots = defineCommand({
  type: 'lot.declare_plots',
  summary: "Gives an intake its supplier's plots, in place of any that it had.",
  schema: z.strictObject({ lot_id: input.id, plots: supplierPlotsInput }),
  roles: LOT_ROLES,
  module: 'eudr',
  personal: ['plots'],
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
    declarePlots(context, lot_id, declared);
  },
});

const seenHa = z.number().min(0).describe('As the screening that is overruled gave it.');

export const overruleScreening = defineCommand({
  type: 'screening.overrule',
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
  personal: ['reason', 'photo_keys'],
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
  record: statements,
  roles: EXPORT_ROLES,
  module: 'eudr',
  fields: statementNumbersInput.extend({ lot_id: input.id }),
  settle(fields, context) {
    context.need(lots, fields.lot_id, 'lot_id');
    return fields;
  },
});

export const EUDR_COMMANDS = [declareSupplierPlots, overruleScreening, ...Object.values(statementCommands)];
