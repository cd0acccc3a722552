import type { Device } from '@trace/device/device';
import type { Amounts, Sum } from '@trace/domain/projects/plan';
import { setPlanLine } from '@trace/domain/projects/resources';
import { readEntry } from '~/i18n/format';

export type Side = keyof Amounts;

/** An amount as a spreadsheet shows it: perhaps with a currency, and blank or a dash for nothing. */
export function readAmount(text: string): number | undefined {
  if (/^\s*[-–]?\s*$/.test(text)) return 0;
  const amount = Number(readEntry(text.replace(/^\s*(?:[A-Z]{3}|[$€£])|(?:F?\s?[A-Z]{3}|[$€£])\s*$/, '')));
  return amount >= 0 ? amount : undefined;
}

export const lineOf = ({
  project_id,
  kind,
  name,
  unit,
}: Sum): Pick<Sum, 'project_id' | 'kind' | 'name' | 'unit'> => ({ project_id, kind, name, unit });

/** Sets the amounts of the first of `months`, in order. */
export const setAmounts = (
  device: Device,
  line: Sum,
  side: Side,
  months: readonly string[],
  amounts: readonly number[],
): Promise<unknown> =>
  device.run(setPlanLine, {
    ...lineOf(line),
    cells: amounts.map((amount, index) => ({ month: months[index] as string, [side]: amount })),
  });

/** Whether a line's actual amounts are counted from the records, in which case they cannot be typed over. */
export const isCounted = ({ rows }: Sum, side: Side): boolean =>
  side === 'actual' && rows.some(({ source }) => source !== 'typed');
