import { recordPurchase } from '@trace/domain/buying/purchase';
import { judgePrice, priceFor } from '@trace/domain/money/prices';
import { useEffect, useRef, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { RemainingQuota } from '~/features/claims/remaining-quota';
import { useProducer } from '~/features/farms/producers/queries';
import { OpenAdvance } from '~/features/money/balance-at-scale';
import { usePrices } from '~/features/money/queries';
import { useCorrection } from '~/forms/correction';
import type { Form } from '~/forms/use-form';
import { formatMoney, priceIn, shownUnit, type Measured } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';

function hasTypedPrice(state: Form['state']): boolean {
  const price = state.getValues('price_per_kg') as string | null;
  return Boolean(price) && price !== state.formState.defaultValues?.price_per_kg;
}

/** On the purchase form: fills in the listed price, and warns of the floor, the estimate and an advance. */
export function PurchaseTerms({
  form: { state },
  unit,
  net_kg,
}: {
  form: Form;
  unit: Measured;
  net_kg: number;
}): ReactNode {
  const deal = state.watch() as {
    producer_id: string;
    commodity_id: string;
    grade: string;
    date: string | null;
    price_per_kg: string;
    currency: string;
    paid: boolean;
  };
  const today = useToday();
  const isHeld = Boolean(useProducer(deal.producer_id));
  const date = deal.date ?? today;
  const list = usePrices() ?? [];
  const listed = priceFor(list, { ...deal, date });
  const { missedFloor } = judgePrice(list, { ...deal, date });
  const isCorrection = Boolean(useCorrection(recordPurchase));
  const filledFrom = useRef<string>(undefined);
  const goods = deal.commodity_id && `${deal.commodity_id} ${deal.grade ?? ''}`;
  const pricedGoods = useRef(goods);

  // A price that was filled in for one commodity or grade must not pass for another's.
  useEffect(() => {
    const before = pricedGoods.current;
    pricedGoods.current = goods;
    if (listed || !before || before === goods) return;
    filledFrom.current = undefined;
    if (!hasTypedPrice(state)) state.setValue('price_per_kg', null);
  }, [goods, listed, state]);

  useEffect(() => {
    if (!listed || filledFrom.current === listed.id) return;
    // A price that was typed, also in a draft, is only replaced once the goods change.
    const isTyped = !filledFrom.current && (isCorrection || hasTypedPrice(state));
    filledFrom.current = listed.id;
    if (isTyped) return;
    const { price_per_kg, currency } = listed;
    state.reset(
      { ...state.formState.defaultValues, price_per_kg, currency },
      { keepValues: true, keepErrors: true },
    );
    state.setValue('price_per_kg', price_per_kg);
    state.setValue('currency', currency);
  }, [listed, state, isCorrection]);

  return (
    <>
      {isHeld && deal.commodity_id && <RemainingQuota {...deal} net_kg={net_kg} date={date} />}
      {isHeld && <OpenAdvance {...deal} />}
      {deal.price_per_kg && missedFloor && (
        <Notice tone="warn">
          {t('This is below the floor of {{floor}}. A manager is told.', {
            floor: formatMoney(priceIn(shownUnit(unit), missedFloor), deal.currency),
          })}
        </Notice>
      )}
    </>
  );
}
