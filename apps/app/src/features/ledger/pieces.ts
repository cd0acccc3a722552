import { casesIn, piecesIn, type Pack, type Packed } from '@trace/domain/ledger/pieces';
import { dotted, formatDay, formatNumber, formatQuantity, shownUnit, type Measured } from '~/i18n/format';
import { plural, t } from '~/i18n/t';

export const sayPieces = (count: number): string =>
  count === 1 ? t('1 piece') : t('{{number}} pieces', { number: formatNumber(count) });

/** Finished goods are counted, and all others are weighed. */
export const sayAmount = (goods: Measured & { pack?: Pack | null }, grams: number): string =>
  goods.pack ? sayPieces(piecesIn(goods.pack, grams)) : formatQuantity(grams, shownUnit(goods));

export function sayCases(pack: Pack, grams: number): string | false {
  const { cases, loose } = casesIn(pack, grams);
  const full = plural(cases, '{{count}} full case', '{{count}} full cases');
  return cases > 0 && (loose > 0 ? `${full} + ${sayPieces(loose)}` : full);
}

export const sayBatch = ({ batch, best_before }: Packed): string =>
  dotted(
    batch && t('Batch {{batch}}', { batch }),
    best_before && t('Best before {{day}}', { day: formatDay(best_before) }),
  );
