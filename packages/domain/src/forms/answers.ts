import type { ItemType } from './definition.ts';
import { positionsIn } from './places.ts';
import { dayText, daysOf, momentText, shareOfDay } from './xpath/dates.ts';
import { MAX_TEXT_LENGTH } from './xpath/functions.ts';
import { isNumeral, numberOf, textOf, type Value } from './xpath/values.ts';

const hasPoints =
  (least: number, most = Infinity) =>
  (text: string): boolean => {
    const count = positionsIn(text)?.length ?? 0;
    return count >= least && count <= most;
  };
const isMoment = (text: string): boolean => !Number.isNaN(daysOf(text));

const FITS: Partial<Record<ItemType, (text: string) => boolean>> = {
  integer: (text) => /^-?\d{1,15}(\.0*)?$/.test(text),
  decimal: (text) => isNumeral(text) && text.length <= 40,
  date: (text) => text.length === 10 && isMoment(text),
  datetime: isMoment,
  time: (text) => !Number.isNaN(shareOfDay(text)),
  geopoint: hasPoints(1, 1),
  geotrace: hasPoints(2),
  // The last point closes the shape, by repeating the first.
  geoshape: hasPoints(4),
};

export const fitsType = (type: ItemType, text: string): boolean =>
  text.length <= MAX_TEXT_LENGTH && (FITS[type]?.(text) ?? true);

/** A calculation's result as the answer to a question of this type. What is no number is blank. */
export function asAnswer(type: ItemType, result: Value): string {
  if (type === 'date') return dayText(numberOf(result));
  if (type === 'datetime' && typeof result === 'number') return momentText(result);
  const value =
    type === 'integer' ? Math.trunc(numberOf(result)) : type === 'decimal' ? numberOf(result) : result;
  if (typeof value === 'number' && !Number.isFinite(value)) return '';
  // `substr` can cut an emoji in half, and Postgres stores no half.
  return textOf(value).replace(/\p{Surrogate}/gu, '');
}
