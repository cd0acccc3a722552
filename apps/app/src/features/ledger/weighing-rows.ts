import type { Purchase } from '@trace/domain/ledger/records';
import { weigh } from '@trace/domain/ledger/weighing';
import { toGrams } from '@trace/domain/values/quantity';
import { formatQuantity, shownUnit } from '~/i18n/format';
import { t as forUser, type Translator } from '~/i18n/t';

/** From the gross weight of a purchase that was weighed bag by bag, to what was taken off it. */
export function weighingRows(
  purchase: Partial<Pick<Purchase, 'weighing' | 'unit_symbol' | 'unit_kg'>>,
  { t = forUser, locale }: Partial<Translator> = {},
): [label: string, value: string][] {
  const { weighing, unit_kg } = purchase;
  if (!weighing) return [];
  const say = (kg: number): string => formatQuantity(toGrams(kg), shownUnit(purchase), locale);
  const { gross_kg, tare_kg, moisture_kg, quality_kg } = weigh(weighing, unit_kg);
  const deductions: [string, number][] = [
    [
      t('Tare, {{count}} × {{weight}}', { count: weighing.bags.length, weight: say(weighing.tare_kg ?? 0) }),
      tare_kg,
    ],
    [
      t('Moisture of {{measured}}%, above {{agreed}}%', {
        measured: weighing.moisture,
        agreed: weighing.dry_moisture,
      }),
      moisture_kg,
    ],
    [t('Defects, {{percent}}%', { percent: weighing.quality_percent }), quality_kg],
  ];
  return [
    [t('Gross weight'), say(gross_kg)],
    ...deductions.filter(([, kg]) => kg > 0).map(([label, kg]): [string, string] => [label, `−${say(kg)}`]),
  ];
}
