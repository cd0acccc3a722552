import Big from 'big.js';
import { z } from 'zod';
import { input } from '../engine/input.ts';
import { weightScale } from '../values/local-unit.ts';

export const MAX_BAGS = 500;
const percent = z.number().min(0).max(99);

/** How a purchase's net weight came about. */
export const weighingSchema = z.strictObject({
  bags: z
    .array(z.strictObject({ gross_kg: input.kg }))
    .min(1)
    .max(MAX_BAGS),
  tare_kg: input.kgOrZero.nullish().describe('Of one bag.'),
  moisture: percent.nullish().describe('As measured, in percent.'),
  dry_moisture: percent.nullish().describe('What the price is for. The water above it is deducted.'),
  quality_percent: percent.nullish().describe('Deducted for defects and foreign matter.'),
});
export type Weighing = z.output<typeof weighingSchema>;

export type Weighed = Record<'gross_kg' | 'tare_kg' | 'moisture_kg' | 'quality_kg' | 'net_kg', number>;

/**
 * Works in the unit on the scale, so that the lines of a receipt add up as printed. Both deductions are of the
 * weight without the bags, and are rounded in the seller's favour.
 */
export function weigh(weighing: Weighing, unit_kg?: number | null): Weighed {
  const { bags, tare_kg, moisture, dry_moisture, quality_percent } = weighing;
  const scale = weightScale(unit_kg ?? 1);
  const gross = bags.reduce((total, bag) => total.plus(scale.shown(bag.gross_kg)), new Big(0));
  const tare = scale.shown(tare_kg ?? 0).times(bags.length);
  const goods = gross.minus(tare);
  // A finer step than a gram would not survive storing.
  const decimals = Math.floor(Math.log10((unit_kg ?? 1) * 1000));
  const partOf = (share: Big.BigSource, whole: Big.BigSource): Big =>
    goods.times(share).div(whole).round(decimals, Big.roundDown);
  // Dried to the agreed moisture, the same dry matter would weigh this much less.
  const isWet = moisture && dry_moisture && moisture > dry_moisture;
  const water = isWet
    ? partOf(new Big(moisture).minus(dry_moisture), new Big(100).minus(dry_moisture))
    : new Big(0);
  const defects = partOf(quality_percent ?? 0, 100);
  const kg = (figure: Big): number => scale.stored(figure).toNumber();
  return {
    gross_kg: kg(gross),
    tare_kg: kg(tare),
    moisture_kg: kg(water),
    quality_kg: kg(defects),
    net_kg: kg(goods.minus(water).minus(defects)),
  };
}
