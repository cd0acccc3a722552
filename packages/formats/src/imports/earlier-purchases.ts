import type { Purchase } from '@trace/domain/ledger/records';
import { toGrams } from '@trace/domain/values/quantity';
import {
  distinct,
  grouped,
  merged,
  readAll,
  readAmong,
  readRows,
  slicesOf,
  type Query,
  type Read,
} from '../files/stored.ts';
import type { Held } from './importer.ts';

export type Deal = Partial<
  Pick<Purchase, 'producer_id' | 'commodity_id' | 'date' | 'net_g' | 'price_per_kg' | 'currency'>
>;

/** What a row says by which its purchase can be looked for. */
export type Sale = Deal & { lot_code?: string; receipt_no?: string };

export const dayKeyOf = ({ producer_id, date }: Deal): string => `${producer_id} ${date}`;

export const figuresOf = ({ commodity_id, net_g, price_per_kg, currency }: Deal): string =>
  [commodity_id, net_g, Number(price_per_kg), currency].join();

export const termsOf = (deal: Deal): string => `${dayKeyOf(deal)} ${figuresOf(deal)}`;

const HISTORIES_AT_ONCE = 200;

const COMPARED: Query<'purchases'> = {
  table: 'purchases',
  columns: [
    'lot_id',
    'receipt_no',
    'producer_id',
    'plot_id',
    'commodity_id',
    'date',
    'net_g',
    'price_per_kg',
    'currency',
    'facility_id',
    'gross_g',
    'grade',
    'paid',
    'actor_id',
    'created_at',
    'deleted_at',
  ],
};

const CORRECTIONS = {
  table: 'purchase_corrections',
  columns: ['purchase_id', 'reason', 'was', 'at'],
} as const;

const CORRECTED_TERMS = ['producer_id', 'commodity_id', 'date', 'net_kg', 'price_per_kg', 'currency'];

async function readOfSameDay(stored: Read, sales: readonly Sale[]): Promise<Purchase[]> {
  const found: Purchase[][] = [];
  // A producer's sales are looked up together, so that each history is searched once.
  const byProducer = grouped(sales, ({ producer_id }) => producer_id ?? '');
  for (const slice of slicesOf([...byProducer.values()], HISTORIES_AT_ONCE)) {
    const days = slice.flat();
    const wanted = new Set(days.map(dayKeyOf));
    const among = {
      producer_id: distinct(days.map(({ producer_id }) => producer_id)),
      date: distinct(days.map(({ date }) => date)),
    };
    found.push((await readRows(stored, { ...COMPARED, among })).filter((sale) => wanted.has(dayKeyOf(sale))));
  }
  return found.flat();
}

/** Those that have the weight of one of these sales, and either its producer or its day. */
async function readOfSameWeight(stored: Read, sales: readonly Sale[]): Promise<Purchase[]> {
  const found: Purchase[][] = [];
  for (const column of ['producer_id', 'date'] as const) {
    const keyOf = (deal: Deal): string => `${deal[column]} ${deal.net_g}`;
    const wanted = new Set(sales.map(keyOf));
    for (const slice of slicesOf(distinct(sales.map((sale) => sale[column])), HISTORIES_AT_ONCE))
      found.push(
        await readAll(stored, { ...COMPARED, among: { [column]: slice } }, (each) => wanted.has(keyOf(each))),
      );
  }
  return found.flat();
}

/** The purchases that these sales could be: by their receipt, by their lot, or by their producer and day, now or before a correction. */
export async function readEarlier(
  stored: Read,
  sales: Sale[],
): Promise<Pick<Held, 'purchases' | 'lots' | 'purchase_corrections'>> {
  const [receipts, lotCodes] = [sales.map((sale) => sale.receipt_no), sales.map((sale) => sale.lot_code)];
  const [covering] = distinct(sales.map(({ date }) => date)).sort();
  await stored({ table: 'purchases', columns: [], page: { limit: 0 }, covering });
  const lots = await readAmong(stored, { table: 'lots', columns: ['code'] }, 'code', lotCodes);
  const lotIds = lots.map(({ id }) => id);
  const found = [
    await readAmong(stored, COMPARED, 'receipt_no', receipts),
    await readAmong(stored, COMPARED, 'lot_id', lotIds),
  ];
  const liveLotIds = new Set(found.flat().flatMap(({ lot_id, deleted_at }) => (deleted_at ? [] : lot_id)));
  const liveCodes = new Set<string | undefined>(
    lots.flatMap(({ id, code }) => (liveLotIds.has(id) ? code : [])),
  );
  const dated = sales.filter(
    ({ lot_code, producer_id, date }) => !liveCodes.has(lot_code) && producer_id && date,
  );
  found.push(await readOfSameDay(stored, dated));

  const knownDays = new Set(found.flat().map(dayKeyOf));
  const strays = dated.filter((sale) => !sale.lot_code && !knownDays.has(dayKeyOf(sale)));
  if (knownDays.size > 0) found.push(await readOfSameWeight(stored, strays));
  // Only corrections made since the file's first day are read, since a correction is made after the day that
  // it corrects.
  const rewritten =
    strays.length > 0
      ? await readAll(
          stored,
          { ...CORRECTIONS, since: covering },
          ({ was }) => 'date' in was || 'producer_id' in was,
        )
      : [];
  found.push(
    await readAmong(
      stored,
      COMPARED,
      'id',
      rewritten.map(({ purchase_id }) => purchase_id),
    ),
  );

  const purchases = merged(found);
  const ids = [
    ...rewritten.map(({ purchase_id }) => purchase_id),
    ...purchases.flatMap(({ id, deleted_at }) => (deleted_at ? id : [])),
  ];
  return { lots, purchases, purchase_corrections: await readAmong(stored, CORRECTIONS, 'purchase_id', ids) };
}

/** Purchases by the terms that they had before each correction, which an older file still gives. */
export function byFormerTerms({ purchases, purchase_corrections }: Held): Map<string, Purchase[]> {
  const histories = grouped(purchase_corrections, ({ purchase_id }) => purchase_id);
  const found = new Map<string, Purchase[]>();
  for (const purchase of purchases) {
    let deal: Deal = purchase;
    for (const { was } of (histories.get(purchase.id) ?? []).sort((a, b) => (a.at < b.at ? 1 : -1))) {
      if (!CORRECTED_TERMS.some((field) => field in was)) continue;
      deal = { ...deal, ...was, ...(was.net_kg && { net_g: toGrams(Number(was.net_kg)) }) };
      found.set(termsOf(deal), [...(found.get(termsOf(deal)) ?? []), purchase]);
    }
  }
  return found;
}

/** How long before or after its other rows an import may have saved one. */
const SAME_IMPORT_MS = 60_000;

/** Tells whether a purchase was entered together with these, and so likely came in an earlier version of the same file. */
export function enteredWith(repeated: readonly Purchase[]): (purchase: Purchase) => boolean {
  const minuteOf = ({ created_at }: Purchase): number => Math.floor(Date.parse(created_at) / SAME_IMPORT_MS);
  const minutes = new Set(repeated.map((each) => `${each.actor_id} ${minuteOf(each)}`));
  return (purchase) =>
    [-1, 0, 1].some((off) => minutes.has(`${purchase.actor_id} ${minuteOf(purchase) + off}`));
}
