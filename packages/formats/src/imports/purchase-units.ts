import { priceScale, weightScale } from '@trace/domain/values/local-unit';
import { unitFinder, type OwnUnit } from '../sheets/local-units.ts';
import { vocabulary, type RowReader } from '../sheets/row-reader.ts';
import { plain } from '../sheets/sheet.ts';
import type { Held } from './importer.ts';
import type { SaleData } from './purchase-changes.ts';

const KILOGRAMS = vocabulary({ kg: 'kgs,kilo,kilos,kilogram,kilograms,kilogramme,kilogrammes,kilogramos' });
const SAYS_KG = /\b(kgs?|kilo\w*)\b/i;
const OTHER_MEASURE =
  /\b(t|mt|tons?|tonnes?|toneladas?|lbs?|libras?|pounds?|qq|quintal|quintales|arrobas?|cargas?|latas?|bags?|sacs?|sacos?|g|l)\b/i;

type Figures = Pick<SaleData, 'gross_kg' | 'net_kg' | 'price_per_kg' | 'unit_symbol' | 'unit_kg'>;

/**
 * Gives the reader of a row's weights and price, in kilograms or the organization's own units. Any other unit is
 * refused, since its size differs from place to place. A price that names no unit is for that of the net weight.
 */
export function figureReader(
  read: RowReader,
  held: Held,
): (commodityId: string | undefined, price: number | undefined) => Figures {
  const find = unitFinder(held.local_units, 'weight');
  const usualIds = new Map<string | undefined, string | null>(
    held.commodities.map(({ id, local_unit_id }) => [id, local_unit_id]),
  );

  return (commodityId, price) => {
    /** Null for kilograms, and undefined where the row has been blamed. */
    function unitOf(key: string, stated: string | undefined): OwnUnit | null | undefined {
      const header = read.header(key).replaceAll('_', ' ');
      const named = stated ?? OTHER_MEASURE.exec(header)?.[0];
      if (stated ? KILOGRAMS.has(plain(stated)) : !named && SAYS_KG.test(header)) return null;
      const [unit, ...others] = find(stated ?? header, usualIds.get(commodityId));
      if (others.length > 0) return read.blame(key, 'cell_unit_ambiguous', { value: named ?? header });
      return unit ?? (named ? read.blame(key, 'cell_unit_unknown', { value: named }) : null);
    }
    const weightUnit = (key: string): OwnUnit | null | undefined =>
      unitOf(key, read.unit(key) ?? read.text('unit'));
    function kilogramsIn(key: string, unit: OwnUnit | null | undefined): number | undefined {
      const figure = unit === undefined ? undefined : read.number(key, true);
      return unit && figure ? weightScale(unit.size).stored(figure).toNumber() : figure;
    }
    const netUnit = weightUnit('net_kg');
    const orAsNet = (key: string, unit: OwnUnit | null | undefined): OwnUnit | null | undefined =>
      unit === null && !SAYS_KG.test(`${read.header(key).replaceAll('_', ' ')} ${read.unit(key)}`)
        ? (netUnit ?? null)
        : unit;
    const net_kg = kilogramsIn('net_kg', netUnit);
    const priceUnit = orAsNet('price_per_kg', unitOf('price_per_kg', undefined));
    const typed = price === undefined ? undefined : String(Number(price.toPrecision(15)));
    return {
      net_kg,
      gross_kg: kilogramsIn('gross_kg', orAsNet('gross_kg', weightUnit('gross_kg'))) ?? net_kg,
      price_per_kg: priceUnit && typed ? priceScale(priceUnit.size).stored(typed).toFixed() : typed,
      // An export gives kilograms, and beside them the unit of each receipt.
      unit_symbol: priceUnit?.symbol ?? read.text('local_unit'),
      unit_kg: priceUnit?.size ?? read.number('unit_kg'),
    };
  };
}
