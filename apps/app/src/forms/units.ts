import type { Pack } from '@trace/domain/ledger/pieces';
import { areaScale, priceScale, weightScale, type Scale, type Sized } from '@trace/domain/values/local-unit';
import { toKg } from '@trace/domain/values/quantity';
import { formatMoney, priceIn, shownUnit, symbolOf, type Measured } from '~/i18n/format';
import { t, type Translator } from '~/i18n/t';

interface InUnit {
  suffix: string;
  scale?: Scale;
}

/** For a `NumberField` that holds kilograms of these goods, and is typed in what they are weighed or counted in. */
export function weighedIn(goods: (Measured & { pack?: Pack | null }) | null | undefined): InUnit {
  if (goods?.pack) return { suffix: t('pieces'), scale: weightScale(toKg(goods.pack.piece_g)) };
  const unit = shownUnit(goods ?? undefined);
  return { suffix: symbolOf(unit), scale: typeof unit === 'object' ? weightScale(unit.size) : undefined };
}

export const areaIn = (unit: Sized | undefined): InUnit => ({
  suffix: unit?.symbol ?? 'ha',
  scale: unit && areaScale(unit.size),
});

export const priceLabel = (goods: Measured | undefined, say: Translator['t'] = t): string =>
  goods?.unit_kg ? say('Price per {{unit}}', { unit: goods.unit_symbol }) : say('Price per kg');

/** For a `NumberField` that holds a price per kilogram. */
export const pricedIn = (goods: Measured | undefined): Scale | undefined =>
  goods?.unit_kg ? priceScale(goods.unit_kg) : undefined;

export const sayPrice = (price_per_kg: string, currency: string, goods: Measured | undefined): string =>
  t('{{price}} per {{unit}}', {
    price: formatMoney(priceIn(shownUnit(goods), price_per_kg), currency),
    unit: goods?.unit_symbol ?? 'kg',
  });
