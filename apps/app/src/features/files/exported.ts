import { toKg, type Unit } from '@trace/domain/quantity';
import { t } from '~/i18n/t';

/** A quantity as a number that a spreadsheet can add up, with its unit beside it. */
export const quantityCells = (grams: number, unit: Unit): Record<string, string | number> => ({
  [t('Quantity')]: toKg(grams),
  [t('Unit')]: unit === 'l' ? 'l' : 'kg',
});
