import { fold } from '@trace/domain/values/text';
import { isExists } from 'date-fns/isExists';

export type DateOrder = 'dmy' | 'mdy';

/** How each month starts in English, French and Spanish. */
const MONTHS = [
  'jan|ene',
  'feb|fev',
  'mar',
  'apr|avr|abr',
  'may|mai',
  'jun|juin',
  'jul|juil',
  'aug|aou|ago',
  'sep|set',
  'oct',
  'nov',
  'dec|dic',
].map((starts) => new RegExp(`^(${starts})`));
const TIME = /[t\s,]+\d{1,2}[:h]\d\d.*$/;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

/** A day may lie ahead, such as the end of an ID card. Hardly any lies more than ninety years back. */
const YEARS_AHEAD = 10;

function dayOf(year: string, month: number, day: number): string | undefined {
  if (year.length !== 2 && year.length !== 4) return undefined;
  const century = 2000 + Number(year) > new Date().getFullYear() + YEARS_AHEAD ? 1900 : 2000;
  const full = Number(year) + (year.length === 2 ? century : 0);
  return isExists(full, month - 1, day)
    ? new Date(Date.UTC(full, month - 1, day)).toISOString().slice(0, 10)
    : undefined;
}

/** The day (yyyy-mm-dd) that the text is under one order of day and month, if it is one. */
export function dayWith(order: DateOrder, text: string): string | undefined {
  // A spreadsheet's count of days, where a cell has lost its date format.
  if (/^[1-5]\d{4}([.,]\d+)?$/.test(text))
    return new Date(EXCEL_EPOCH + Number.parseInt(text) * DAY_MS).toISOString().slice(0, 10);
  const date = fold(text)
    .replace(TIME, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers: string[] = date.match(/\d+/g) ?? [];
  const [a = '', b = '', c = ''] = numbers;
  // From the end, since "mardi" and "martes" are weekdays.
  const month = (date.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTHS.findIndex((start) => start.test(word)) + 1)
    .findLast(Boolean);
  if (month) {
    if (numbers.length !== 2) return undefined;
    return a.length === 4 ? dayOf(a, month, Number(b)) : dayOf(b, month, Number(a));
  }
  if (numbers.length !== 3) return undefined;
  if (a.length === 4) return dayOf(a, Number(b), Number(c));
  return order === 'dmy' ? dayOf(c, Number(b), Number(a)) : dayOf(c, Number(a), Number(b));
}

/** The order that these texts show, unless they show both or neither. */
export function dateOrderOf(texts: readonly string[]): DateOrder | undefined {
  const shows = (order: DateOrder, other: DateOrder): boolean =>
    texts.some((text) => !dayWith(other, text) && dayWith(order, text));
  const [dayFirst, monthFirst] = [shows('dmy', 'mdy'), shows('mdy', 'dmy')];
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'dmy' : 'mdy';
}
