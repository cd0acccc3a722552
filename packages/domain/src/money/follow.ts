import { followCauses, type Cause } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import type { Context } from '../engine/command.ts';
import { changes, storeVerdict, type Follower } from '../engine/follower.ts';
import { producers } from '../farms/producers/records.ts';
import { purchases, type Purchase } from '../ledger/records.ts';
import { producersToRework } from '../ledger/reworks.ts';
import { judgePrice } from './prices.ts';
import { prices } from './records.ts';

function settlePrice(context: Context, purchase: Purchase, isNew = false): void {
  const { id: purchase_id, producer_id, lot_id, price_per_kg: price, currency } = purchase;
  const { missedFloor: floor, reference_per_kg } = judgePrice(context.all(prices), purchase);
  const isWorseThan: Cause['isWorseThan'] = (seen) =>
    Number(floor) - Number(price) > Number(seen.floor) - Number(seen.price);
  followCauses(
    context,
    context.changeId,
    { purchase_id, producer_id, lot_id },
    isNew
      ? []
      : context
          .where(exceptions, 'purchase_id', purchase_id)
          .filter(({ kind }) => kind === 'price_below_floor'),
    floor && !purchase.deleted_at
      ? [{ kind: 'price_below_floor', details: { price, floor, currency }, isWorseThan }]
      : [],
  );
  storeVerdict(context, purchases, purchase, { reference_per_kg });
}

/** Holds each purchase against the price list of its day, also when the list is entered or put right later. */
export const followPrices: Follower = {
  follow(written, context) {
    for (const write of written.of(purchases)) {
      if (changes(write, 'price_per_kg', 'currency', 'grade', 'date', 'commodity_id', 'producer_id'))
        settlePrice(context, write.after, !write.before);
    }
    const repriced = written.of(prices).flatMap(({ before, after }) => {
      const commodity_id = before && before.commodity_id !== after.commodity_id ? null : after.commodity_id;
      const [from_day] = [after.valid_from, (before ?? after).valid_from].sort();
      return producersToRework(context, { cause: 'price', commodity_id, from_day });
    });
    for (const id of new Set([...repriced, ...written.revisited(producers)]))
      for (const purchase of context.where(purchases, 'producer_id', id)) settlePrice(context, purchase);
  },
};
