import { isUnusualArrival, isUnusualWriteOff, isUnusualYield } from '@trace/domain/ledger/unusual-loss';
import { toGrams } from '@trace/domain/values/quantity';
import { formatQuantity, type ShownUnit } from '~/i18n/format';
import { t } from '~/i18n/t';
import { confirm } from '~/ui/overlays';

/** The question before a figure that is far from the expected one is saved. */
export const confirmFigure = (figure: string, text: string): Promise<boolean> =>
  confirm({
    title: t('Is {{figure}} right?', { figure }),
    text,
    yes: t('Yes, save it'),
    no: t('Check again'),
    interruptsSave: true,
  });

/** Goods cannot grow on the road, or a claim would cover kilograms that nobody sold. */
export const sayGain = (sent_g: number, unit: ShownUnit): string =>
  t('Only {{sent}} was sent. A higher weight is noted, but adds nothing to the stock.', {
    sent: formatQuantity(sent_g, unit),
  });

export async function confirmArrival(
  sent_g: number,
  qty: number | null | undefined,
  unit: ShownUnit,
): Promise<boolean> {
  if (!qty || !isUnusualArrival(sent_g, toGrams(qty))) return true;
  const sent = formatQuantity(sent_g, unit);
  const lost_g = sent_g - toGrams(qty);
  return confirmFigure(
    formatQuantity(toGrams(qty), unit),
    lost_g > 0
      ? t('{{sent}} was sent, so {{lost}} would be written off.', {
          sent,
          lost: formatQuantity(lost_g, unit),
        })
      : sayGain(sent_g, unit),
  );
}

export const confirmWriteOff = async (stock_g: number, qty: number, unit: ShownUnit): Promise<boolean> =>
  !isUnusualWriteOff(stock_g, toGrams(qty)) ||
  confirmFigure(
    formatQuantity(toGrams(qty), unit),
    t('The lot has {{stock}}, and most of it would be written off.', {
      stock: formatQuantity(stock_g, unit),
    }),
  );

export const confirmYield = async (input_g: number, output_g: number): Promise<boolean> =>
  !isUnusualYield(input_g, output_g) ||
  confirmFigure(formatQuantity(output_g), t('{{quantity}} went in.', { quantity: formatQuantity(input_g) }));
