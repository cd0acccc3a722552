import { commodities, facilities } from '../base/organizations/records.ts';
import type { View } from '../engine/command.ts';
import { archives, changes, storeVerdict, type Follower } from '../engine/follower.ts';
import { refuse } from '../engine/refusals.ts';
import { producers } from '../farms/producers/records.ts';
import { lotEvents, lots, processes } from './records.ts';
import { lastWeight } from './weight.ts';

const hasStock = (view: View, column: 'facility_id' | 'commodity_id' | 'producer_id', id: string): boolean =>
  view.where(lots, column, id).some((lot) => lot.remaining_g > 0);

/** Refuses changes to other records that would strand stock, or change what its quantities mean. */
export const guardStock: Follower = {
  reads(type, data, view) {
    if (type === 'producer.archive') view.where(lots, 'producer_id', (data as { id: string }).id);
  },
  follow(written, context) {
    for (const { after } of written.of(facilities).filter(archives)) {
      const isBusy = context
        .where(processes, 'state', 'open')
        .some(({ facility_id }) => facility_id === after.id);
      if (
        hasStock(context, 'facility_id', after.id) ||
        isBusy ||
        context.where(lots, 'to_facility', after.id).length > 0
      )
        refuse('facility_has_stock');
    }
    for (const write of written.of(commodities).filter(({ before }) => before)) {
      const { id } = write.after;
      if (archives(write) && hasStock(context, 'commodity_id', id)) refuse('commodity_has_stock');
      // Stored quantities would silently mean another mass. Between kg and t only the display changes.
      if (changes(write, 'density') && context.where(lots, 'commodity_id', id).length > 0)
        refuse('measure_in_use', { field: 'unit' });
    }
    // An erasure archives its producer too, and nothing may stand in its way.
    for (const { after } of written.of(producers).filter(archives))
      if (after.consent && hasStock(context, 'producer_id', after.id)) refuse('producer_has_open_lots');
  },
};

export const followWeights: Follower = {
  follow(written, context) {
    const posted = written.of(lotEvents).map(({ after }) => after.lot_id);
    for (const id of new Set([...posted, ...written.revisited(lots)])) {
      const [lot, events] = [context.get(lots, id), context.where(lotEvents, 'lot_id', id)];
      if (lot) storeVerdict(context, lots, lot, { last_g: lastWeight(lot, events) });
    }
  },
};
