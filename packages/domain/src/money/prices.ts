import { commodities } from '../base/organizations/records.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { compareKeys } from '../values/order.ts';
import { fold, msg } from '../values/text.ts';
import { prices, type Price } from './records.ts';

/** The latest price that holds on the day: the grade's own if it has one, or else the one for all grades. */
export function priceFor(
  list: readonly Price[],
  goods: { commodity_id: string; grade?: string | null; date: string },
): Price | undefined {
  const holding = list
    .filter(
      ({ deleted_at, commodity_id, valid_from }) =>
        !deleted_at && commodity_id === goods.commodity_id && valid_from <= goods.date,
    )
    .sort((a, b) => compareKeys(b.valid_from, a.valid_from) || compareKeys(b.created_at, a.created_at));
  return (
    holding.find(({ grade }) => grade && fold(grade) === fold(goods.grade ?? '')) ??
    holding.find(({ grade }) => !grade)
  );
}

/** What the price list says of a purchase. Only prices in its own currency can be compared with it. */
export function judgePrice(
  list: readonly Price[],
  deal: { commodity_id: string; grade?: string | null; date: string; price_per_kg: string; currency: string },
): { missedFloor: string | null; reference_per_kg: string | null } {
  const { floor_per_kg = null, reference_per_kg = null } =
    priceFor(
      list.filter(({ currency }) => currency === deal.currency),
      deal,
    ) ?? {};
  return {
    missedFloor: Number(deal.price_per_kg) < Number(floor_per_kg) ? floor_per_kg : null,
    reference_per_kg,
  };
}

export const priceCommands = plainCommands({
  noun: 'price',
  labels: { create: msg('New price'), update: msg('Price edited'), archive: msg('Price archived') },
  record: prices,
  roles: ['admin', 'ims_manager'],
  module: 'payments',
  fields: inputsOf(prices),
  reads: ({ commodity_id }, view) => view.get(commodities, commodity_id),
  settle(fields, context) {
    context.need(commodities, fields.commodity_id, 'commodity_id');
    if (Number(fields.price_per_kg) < Number(fields.floor_per_kg))
      refuse('price_under_own_floor', { field: 'price_per_kg' });
    return fields;
  },
});
