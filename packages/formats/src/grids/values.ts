import type { CustomField, CustomValues } from '@trace/domain/base/custom-fields/records';
import type { Value } from './grid.ts';

/** Spreadsheets have no dates before 1900, and count its first two months wrong. */
export const dayCell = (day: string): Value => (day < '1900-03' ? day : new Date(day));

export function customCell({ key, kind }: CustomField, values: CustomValues | null): Value {
  const value = values?.[key];
  return kind === 'date' && typeof value === 'string' ? dayCell(value) : value;
}

/** What a spreadsheet shows. */
export function cellOf(given: Value): string | number | null {
  const value = withoutDate(given);
  return typeof value === 'boolean' ? (value ? 'yes' : 'no') : (value ?? null);
}

/** A date as yyyy-mm-dd, with its time if it has one. Other values stay. */
export const withoutDate = (value: Value): Exclude<Value, Date> =>
  value instanceof Date ? value.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ') : value;
