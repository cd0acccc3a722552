import { needLive } from '../base/references.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { plots } from '../farms/plots/records.ts';
import { producers } from '../farms/producers/records.ts';
import { msg } from '../values/text.ts';
import { farmActions } from './records.ts';

export const farmActionCommands = plainCommands({
  noun: 'farm_action',
  labels: {
    create: msg('Farm action agreed'),
    update: msg('Farm action followed up'),
    archive: msg('Farm action archived'),
  },
  record: farmActions,
  roles: FIELD_ROLES,
  module: 'projects',
  fields: inputsOf(farmActions),
  reads: ({ plot_id }, view) => view.get(producers, view.get(plots, plot_id)?.producer_id),
  settle(fields, context, stored) {
    // An action stays with the producer who agreed to it, even once the plot is someone else's.
    const { producer_id } =
      stored?.plot_id === fields.plot_id ? stored : needLive(context, plots, fields.plot_id, 'plot_id');
    if (!context.need(producers, producer_id, 'plot_id').consent) refuse('consent_withdrawn');
    const isFollowedUp = stored && (stored.state !== fields.state || stored.note !== fields.note);
    return {
      ...fields,
      producer_id,
      agreed_on: stored?.agreed_on ?? context.actedOn,
      visited_on: isFollowedUp ? context.actedOn : stored?.visited_on,
    };
  },
});
