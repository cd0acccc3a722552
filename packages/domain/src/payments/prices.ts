import { z } from 'zod';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { commodities } from '../organizations/records.ts';
import { refuse } from '../refusals.ts';
import { fold } from '../text.ts';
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
    .sort((a, b) => b.valid_from.localeCompare(a.valid_from) || b.created_at.localeCompare(a.created_at));
  return (
    holding.find(({ grade }) => grade && fold(grade) === fold(goods.grade ?? '')) ??
    holding.find(({ grade }) => !grade)
  );
}

export const isBelowFloor = (
  listed: Price | undefined,
  paid: { price_per_kg: string; currency: string },
): boolean => listed?.currency === paid.currency && Number(paid.price_per_kg) < Number(listed.floor_per_kg);

export const priceCommands = plainCommands({
  noun: 'price',
  record: prices,
  roles: ['admin', 'ims_manager'],
  module: 'payments',
  fields: z.object({
    commodity_id: input.id,
    grade: input.code.nullish(),
    valid_from: input.day,
    currency: input.currency,
    price_per_kg: input.money,
    floor_per_kg: input.money.nullish(),
    reference_per_kg: input.money.nullish(),
  }),
  reads: ({ commodity_id }, view) => view.get(commodities, commodity_id),
  settle(fields, context) {
    context.need(commodities, fields.commodity_id, 'commodity_id');
    if (Number(fields.price_per_kg) < Number(fields.floor_per_kg))
      refuse('price_under_own_floor', { field: 'price_per_kg' });
    return fields;
  },
});
