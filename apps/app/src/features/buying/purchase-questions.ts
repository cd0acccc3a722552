import type { LocalDb } from '@trace/device/storage/tables';
import { BY_CODE } from '@trace/domain/buying/guests';
import { doubtWeight, isUnusualPrice, type WeightDoubt } from '@trace/domain/buying/unusual-weight';
import { priceFor } from '@trace/domain/money/prices';
import { toGrams, toKg } from '@trace/domain/values/quantity';
import { sql, type RawBuilder } from 'kysely';
import { confirmFigure } from '~/features/ledger/weight-questions';
import { sayPrice } from '~/forms/units';
import { formatMoney, formatQuantity, priceIn, shownUnit, type Measured } from '~/i18n/format';
import { t } from '~/i18n/t';
import { confirm } from '~/ui/overlays';

const COMPARED = 50;

/**
 * The plus keeps SQLite from using the index of commodities, with which it would sort all of a commodity's purchases to
 * find the latest. It then reads backwards through the index of times, and stops when it has enough.
 */
const isOf = (commodityId: string): RawBuilder<boolean> => sql`+commodity_id = ${commodityId}`;

interface Weighing extends Measured {
  commodity_id: string;
  gross_kg: number;
  net_kg: number;
}

function sayDoubt(doubt: WeightDoubt, weighing: Weighing): string {
  const say = (kg: number): string => formatQuantity(toGrams(kg), shownUnit(weighing));
  if (doubt.kind === 'tare')
    return t('The gross weight is {{gross}}, which leaves a lot for the bags.', {
      gross: say(weighing.gross_kg),
    });
  if (!doubt.usual_kg) return t('{{net}} is a lot for one delivery.', { net: say(weighing.net_kg) });
  return t('Recent purchases weigh about {{usual}}.', { usual: say(doubt.usual_kg) });
}

/** Asks before an unusual weight is saved. A weight that the rules refuse gets their error instead. */
export async function confirmWeight(db: LocalDb, weighing: Weighing): Promise<boolean> {
  const { commodity_id, gross_kg, net_kg } = weighing;
  if (net_kg > gross_kg) return true;
  const recent = await db
    .selectFrom('purchases')
    .select('net_g')
    .where(isOf(commodity_id))
    .where('deleted_at', 'is', null)
    .orderBy('at', 'desc')
    .limit(COMPARED)
    .execute();
  const doubt = doubtWeight(
    gross_kg,
    net_kg,
    recent.map(({ net_g }) => toKg(net_g)),
  );
  return (
    !doubt || confirmFigure(formatQuantity(toGrams(net_kg), shownUnit(weighing)), sayDoubt(doubt, weighing))
  );
}

interface Deal extends Measured {
  id: string;
  commodity_id: string;
  grade?: string | null;
  date: string;
  price_per_kg: string;
  currency: string;
}

/** Asks before a price is saved that is far from the listed one or, without a list, from the last one paid. */
export async function confirmPrice(db: LocalDb, deal: Deal): Promise<boolean> {
  const listed = priceFor(await db.selectFrom('prices').selectAll().execute(), deal);
  const expected =
    listed ??
    (await db
      .selectFrom('purchases')
      .select(['price_per_kg', 'currency'])
      .where(isOf(deal.commodity_id))
      .where('currency', '=', deal.currency)
      .where('deleted_at', 'is', null)
      .where('id', '<>', deal.id)
      .orderBy('at', 'desc')
      .limit(1)
      .executeTakeFirst());
  const isAsExpected =
    !expected ||
    (expected.currency === deal.currency &&
      !isUnusualPrice(Number(deal.price_per_kg), Number(expected.price_per_kg)));
  if (isAsExpected) return true;
  const price = sayPrice(expected.price_per_kg, expected.currency, deal);
  return confirmFigure(
    formatMoney(priceIn(shownUnit(deal), deal.price_per_kg), deal.currency),
    listed
      ? t('The listed price is {{price}}.', { price })
      : t('The last price paid was {{price}}.', { price }),
  );
}

interface Sale extends Weighing {
  id: string;
  producer_id: string;
  date: string;
  receipt_no?: string | null;
}

/** Asks before a producer's delivery is saved a second time. Two receipt numbers stand for two deliveries. */
export async function confirmNotRepeated(db: LocalDb, sale: Sale): Promise<boolean> {
  // Members of other sections all stand under one id until the server has found them.
  if (sale.producer_id === BY_CODE) return true;
  const alike = await db
    .selectFrom('purchases')
    .select(['id', 'commodity_id', 'date', 'receipt_no'])
    .where('producer_id', '=', sale.producer_id)
    .where('net_g', '=', toGrams(sale.net_kg))
    .where('deleted_at', 'is', null)
    .execute();
  const isRepeated = alike.some(
    ({ id, commodity_id, date, receipt_no }) =>
      id !== sale.id &&
      commodity_id === sale.commodity_id &&
      date === sale.date &&
      !(receipt_no && sale.receipt_no),
  );
  return (
    !isRepeated ||
    confirm({
      title: t('Is this a second delivery?'),
      text: t('A purchase of {{weight}} from this producer is already saved for this day.', {
        weight: formatQuantity(toGrams(sale.net_kg), shownUnit(sale)),
      }),
      yes: t('Yes, save it'),
      no: t('Check again'),
      interruptsSave: true,
    })
  );
}
