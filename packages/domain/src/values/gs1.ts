import { sum } from './quantity.ts';

/** GS1's rule: weighted 3, 1, 3… from the right, the digits and their check digit add up to a multiple of 10. */
const checkDigit = (digits: string): number =>
  (10 -
    (sum(digits.split('').reverse().entries(), ([place, digit]) => Number(digit) * (place % 2 ? 1 : 3)) %
      10)) %
  10;

const isChecked = (digits: string): boolean => digits.endsWith(String(checkDigit(digits.slice(0, -1))));

export const isGtin = (digits: string): boolean => /^(\d{8}|\d{12,14})$/.test(digits) && isChecked(digits);

/** The serial shipping container code, which names one pallet. */
export const isSscc = (digits: string): boolean => /^\d{18}$/.test(digits) && isChecked(digits);

/** What GS1 allows as a batch number. */
export const GS1_BATCH = /^[\w!"%&'()*+,./:;<=>?-]{1,20}$/;

/** An SSCC under a company's prefix. The last digits of `serial` fill the extension digit and the serial reference. */
export function ssccOf(prefix: string, serial: string): string {
  const own = serial.padStart(17, '0').slice(prefix.length - 17);
  const digits = own.charAt(0) + prefix + own.slice(1);
  return digits + checkDigit(digits);
}

/** A GS1 application identifier and its value. */
export type Element = readonly [identifier: string, value: string];

export const gs1Day = (day: string): string => day.slice(2).replaceAll('-', '');

/** The text under a barcode. */
export const sayElements = (elements: readonly Element[]): string =>
  elements.map(([identifier, value]) => `(${identifier})${value}`).join(' ');

const FIXED_LENGTH = new Set(['00', '01', '02', '15']);

/** What a barcode holds. A value of no fixed length is ended by `separator`, unless it is the last. */
export const joinElements = (elements: readonly Element[], separator: string): string =>
  elements
    .map(
      ([identifier, value], index) =>
        identifier + value + (FIXED_LENGTH.has(identifier) || index === elements.length - 1 ? '' : separator),
    )
    .join('');
