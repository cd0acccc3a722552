import type { EntryKind } from '@trace/domain/credits/records';
import type { CreditFigure, CreditLine, Shortfall } from '@trace/domain/credits/statement';
import { toGrams } from '@trace/domain/values/quantity';
import { msg } from '@trace/domain/values/text';
import { formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';

/** In the order of the sum. `sign` is how a figure counts towards what is left. */
export const CREDIT_FIGURE_WORDS: Record<CreditFigure, { label: string; sign: 1 | -1 }> = {
  opening: { label: msg('Brought forward'), sign: 1 },
  earned: { label: msg('Bought as certified'), sign: 1 },
  converted: { label: msg('Converted'), sign: 1 },
  moved: { label: msg('Moved between sites'), sign: 1 },
  sold: { label: msg('Sold as certified'), sign: -1 },
  sold_under_other: { label: msg('Sold under another standard'), sign: -1 },
  lost: { label: msg('Lost with goods'), sign: -1 },
  expired: { label: msg('Credits expired'), sign: -1 },
  closing: { label: msg('Credits left'), sign: 1 },
};

export const ENTRY_LABELS: Record<EntryKind, string> = {
  opening: msg('Opening stock'),
  arrival: msg('Bought as certified'),
  move: msg('Moved between sites'),
  loss: msg('Lost with goods'),
  sale: msg('Sold as certified'),
};

export const sayCredits = (kg: number): string => (kg < 0 ? '−' : '') + formatQuantity(toGrams(Math.abs(kg)));

export const sayFigure = (line: CreditLine, figure: CreditFigure): string =>
  sayCredits(line[figure] * CREDIT_FIGURE_WORDS[figure].sign);

export const sayShortfall = ({
  lot_code,
  standard,
  kg,
}: Pick<Shortfall, 'lot_code' | 'standard' | 'kg'>): string =>
  t('Lot {{code}} lacks {{quantity}} of {{standard}} credits.', {
    code: lot_code,
    standard,
    quantity: sayCredits(kg),
  });
