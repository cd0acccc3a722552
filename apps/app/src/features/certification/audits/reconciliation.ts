import type { Reconciliation } from '@trace/domain/certification/reports';
import { toGrams } from '@trace/domain/quantity';
import { formatQuantity } from '~/i18n/format';
import { msg, t } from '~/i18n/t';

export const LINES: readonly { name: keyof Reconciliation; sign: string; label: string; detail?: string }[] =
  [
    { name: 'opening', sign: '', label: msg('Opening stock') },
    { name: 'in', sign: '+ ', label: msg('In'), detail: msg('Bought, or received from suppliers') },
    { name: 'out', sign: '− ', label: msg('Out'), detail: msg('Dispatched') },
    { name: 'lost', sign: '− ', label: msg('Lost'), detail: msg('In processing, or written off') },
    {
      name: 'closing',
      sign: '= ',
      label: msg('Closing stock'),
      detail: msg('From the stock that the lots hold'),
    },
  ];

/** Each of the five figures is rounded to a gram. */
const ROUNDING_G = 3;

export function verdictOn(volume: Reconciliation): { agrees: boolean; text: string } {
  const gap_g = Math.abs(toGrams(volume.opening + volume.in - volume.out - volume.lost - volume.closing));
  const agrees = gap_g <= ROUNDING_G;
  const text = agrees
    ? t('The movements and the stock agree.')
    : t('The movements and the stock differ by {{quantity}}.', { quantity: formatQuantity(gap_g) });
  return { agrees, text };
}
