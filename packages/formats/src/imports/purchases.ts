import { recordPurchase } from '@trace/domain/buying/purchase';
import type { Purchase } from '@trace/domain/ledger/records';
import { dayIn } from '@trace/domain/values/calendar';
import { toGrams, toKg } from '@trace/domain/values/quantity';
import { msg } from '@trace/domain/values/text';
import type { z } from 'zod';
import {
  distinct,
  grouped,
  isLive,
  merged,
  readAmong,
  readRows,
  slicesOf,
  type Query,
  type Read,
} from '../files/stored.ts';
import { readMoney } from '../sheets/money.ts';
import { RowReader, vocabulary, type CheckedRow } from '../sheets/row-reader.ts';
import { columnsOf, plain, type SheetRow } from '../sheets/sheet.ts';
import { readSpreadsheet } from '../sheets/spreadsheet.ts';
import { changeOf, repeatGuard } from './changes.ts';
import { customColumns, customFieldsOf, readCustom } from './custom.ts';
import { needColumn, type Held, type Importer, type Job } from './importer.ts';
import { readProducersMeant } from './named-producers.ts';
import { finder, namedIn, nameKey } from './names.ts';
import { PURCHASE_FIELDS } from './read-purchases.ts';

const KILOGRAMS = vocabulary({ kg: 'kgs,kilo,kilos,kilogram,kilograms,kilogramme,kilogrammes,kilogramos' });
const OTHER_MEASURE =
  /\b(t|mt|tons?|tonnes?|toneladas?|lbs?|libras?|pounds?|qq|quintal|quintales|bags?|sacs?|sacos?|g|l)\b/i;

/** A price goes with its weight's unit, so other units are refused and never converted. */
function kilogramsIn(read: RowReader, key: string): number | undefined {
  const unit = read.unit(key) ?? read.text('unit') ?? OTHER_MEASURE.exec(read.header(key))?.[0];
  if (unit && !KILOGRAMS.has(plain(unit))) return read.blame(key, 'cell_unit_unknown', { value: unit });
  return read.number(key, true);
}

const PAID = vocabulary({
  yes: 'paid,payé,payée,réglé,soldé,pagado,pagada',
  no: 'unpaid,not paid,owed,impayé,non payé,dû,no pagado,pendiente',
});

type Deal = Partial<
  Pick<Purchase, 'producer_id' | 'commodity_id' | 'date' | 'net_g' | 'price_per_kg' | 'currency'>
>;
const termsOf = (deal: Deal): string =>
  [
    deal.producer_id,
    deal.commodity_id,
    deal.date,
    deal.net_g,
    Number(deal.price_per_kg),
    deal.currency,
  ].join();

const HISTORIES_AT_ONCE = 200;

const dayKeyOf = ({ producer_id, date }: Deal): string => `${producer_id} ${date}`;

const numbersOf = (read: RowReader): { lot_code?: string; receipt_no?: string } => ({
  lot_code: read.code('lot_code')?.toUpperCase(),
  receipt_no: read.code('receipt_no')?.toUpperCase(),
});

type Sale = ReturnType<typeof numbersOf> & Pick<Deal, 'producer_id' | 'date'>;

const COMPARED: Query<'purchases'> = {
  table: 'purchases',
  columns: [
    'lot_id',
    'receipt_no',
    'producer_id',
    'commodity_id',
    'date',
    'net_g',
    'price_per_kg',
    'currency',
    'facility_id',
    'gross_g',
    'grade',
    'paid',
    'deleted_at',
  ],
};

/** The purchases that these sales could be: by their receipt, by their lot, or by their producer and day. */
async function readEarlier(stored: Read, sales: Sale[]): Promise<Pick<Held, 'purchases' | 'lots'>> {
  const [receipts, lotCodes] = [sales.map((sale) => sale.receipt_no), sales.map((sale) => sale.lot_code)];
  const lots = await readAmong(stored, { table: 'lots', columns: ['code'] }, 'code', lotCodes);
  const lotIds = lots.map(({ id }) => id);
  const found = [
    await readAmong(stored, COMPARED, 'receipt_no', receipts),
    await readAmong(stored, COMPARED, 'lot_id', lotIds),
  ];
  const byDay = grouped(
    sales.filter(({ lot_code, producer_id, date }) => !lot_code && producer_id && date),
    ({ producer_id }) => producer_id ?? '',
  );
  // A producer's sales are looked up together, so that each history is searched once.
  for (const slice of slicesOf([...byDay.values()], HISTORIES_AT_ONCE)) {
    const days = slice.flat();
    const wanted = new Set(days.map(dayKeyOf));
    const among = {
      producer_id: distinct(days.map(({ producer_id }) => producer_id)),
      date: distinct(days.map(({ date }) => date)),
    };
    found.push((await readRows(stored, { ...COMPARED, among })).filter((sale) => wanted.has(dayKeyOf(sale))));
  }
  return { lots, purchases: merged(found) };
}

interface ReadSale {
  checked: CheckedRow;
  data: Partial<z.input<typeof recordPurchase.schema>>;
  title: string;
  terms: string;
}

/** Gives the reader of a sheet's rows as purchases. */
function saleReader({ sheet, columns, held, choices }: Job): {
  read: RowReader;
  readSale: (row: SheetRow) => ReadSale;
} {
  const read = new RowReader(sheet, columns, choices);
  const byCode = finder(held.producers, ({ code }) => code);
  const plotOf = finder(held.plots.filter(isLive), ({ producer_id, ref }) => `${producer_id} ${ref}`);
  const commodityOf = namedIn(read, 'commodity', held.commodities, choices.commodity_id);
  const facilityOf = namedIn(read, 'facility', held.facilities, choices.facility_id);
  const customFields = customFieldsOf(held, 'purchases');
  const currencies = { chosen: choices.currency, home: held.organizations[0]?.currency };
  const readSale = (row: SheetRow): ReadSale => {
    const checked = read.start(row);
    const code = read.code('producer_code');
    const producer =
      byCode(code) ?? read.blame('producer_code', code ? 'cell_names_nothing' : 'field_required');
    const plot = read.code('plot');
    const net_kg = kilogramsIn(read, 'net_kg');
    const priceUnit = OTHER_MEASURE.exec(read.header('price_per_kg'))?.[0];
    if (priceUnit) read.blame('price_per_kg', 'cell_unit_unknown', { value: priceUnit });
    const { amount: price, currency } = readMoney(read, 'price_per_kg', currencies);
    const data = {
      ...numbersOf(read),
      date: read.day('date') ?? read.blame('date', 'field_required'),
      producer_id: producer?.id,
      plot_id:
        plot && producer
          ? (plotOf(`${producer.id} ${plot}`)?.id ?? read.blame('plot', 'cell_names_nothing'))
          : undefined,
      commodity_id: commodityOf(),
      facility_id: facilityOf(),
      net_kg,
      gross_kg: kilogramsIn(read, 'gross_kg') ?? net_kg,
      price_per_kg: price === undefined ? undefined : String(Number(price.toPrecision(15))),
      currency,
      grade: read.text('grade'),
      paid: read.yesNo('paid', PAID) ?? choices.paid,
      custom: readCustom(read, customFields),
    };
    return {
      checked,
      data,
      title: producer?.name ?? code ?? '',
      terms: termsOf({ ...data, net_g: toGrams(net_kg ?? 0) }),
    };
  };
  return { read, readSale };
}

export const purchaseImporter: Importer = {
  tables: ['organizations', 'custom_fields', 'commodities', 'facilities'],
  fields: (held) => [...PURCHASE_FIELDS, ...customColumns(held, 'purchases', PURCHASE_FIELDS)],
  open: readSpreadsheet,
  guess: columnsOf,
  async referredTo({ sheet, columns, choices }, stored) {
    const read = new RowReader(sheet, columns, choices);
    const rows = read.eachRow(() => ({
      ...numbersOf(read),
      code: read.code('producer_code'),
      date: read.day('date'),
      plot: read.code('plot'),
    }));
    const codes = rows.map(({ code }) => code);
    const producers = await readProducersMeant(stored, codes, ['code', 'name']);
    const byCode = finder(producers, ({ code }) => code);
    const sales = rows.map((row) => ({ ...row, producer_id: byCode(row.code)?.id }));
    const plots = await readAmong(
      stored,
      { table: 'plots', columns: ['producer_id', 'ref', 'deleted_at'] },
      'producer_id',
      sales.map(({ plot, producer_id }) => (plot ? producer_id : undefined)),
    );
    return { producers, plots, ...(await readEarlier(stored, sales)) };
  },
  planner(job) {
    const { sheet, columns, held, choices, newId } = job;
    for (const key of ['producer_code', 'date', 'net_kg', 'price_per_kg'])
      needColumn(columns, PURCHASE_FIELDS, key);
    const { read, readSale } = saleReader(job);
    const lotCodes = new Map(held.lots.map(({ id, code }) => [id, code]));
    const byLot = grouped(held.purchases, ({ lot_id }) => lotCodes.get(lot_id) ?? lot_id);
    const byReceipt = grouped(held.purchases, ({ id, receipt_no }) => receipt_no ?? id);
    const [byTerms, byDay] = [
      grouped(held.purchases, termsOf),
      grouped(held.purchases.filter(isLive), dayKeyOf),
    ];
    const noRepeat = repeatGuard(read, 'receipt_no');

    const namedBy = ({ receipt_no, lot_code }: ReadSale['data']): Purchase | undefined =>
      (byReceipt.get(receipt_no ?? '') ?? byLot.get(lot_code ?? ''))?.[0];
    // Every purchase has a lot code, so a row with an unknown one is another purchase, however like.
    const mayBe = (purchase: Purchase, { receipt_no, lot_code }: ReadSale['data']): boolean =>
      !lot_code && (!receipt_no || !purchase.receipt_no);

    // Each stored purchase answers for one row, so two like sales on one day stay two. Numbered rows choose first.
    const sales = held.purchases.length > 0 ? sheet.rows.map(readSale) : [];
    const matches = sales.map(({ data }) => namedBy(data));
    const taken = new Set(matches);
    for (const [index, { data, terms }] of sales.entries()) {
      matches[index] ??= byTerms
        .get(terms)
        ?.find((each) => !taken.has(each) && mayBe(each, data) && each.facility_id === data.facility_id);
      taken.add(matches[index]);
    }

    /** A purchase of that producer and day which no row answers for. The row may be it, with a figure put right. */
    const similarTo = (data: ReadSale['data']): Purchase | undefined =>
      byDay
        .get(dayKeyOf({ producer_id: data.producer_id, date: data.date ?? undefined }))
        ?.find(
          (each) =>
            !taken.has(each) &&
            mayBe(each, data) &&
            each.commodity_id === data.commodity_id &&
            (each.facility_id === data.facility_id || !read.text('facility')),
        );

    function differs(stored: Purchase, { data, terms }: ReadSale): boolean {
      const isReweighed = read.text('gross_kg') && toGrams(data.gross_kg ?? 0) !== stored.gross_g;
      const isRegraded = data.grade && nameKey(data.grade) !== nameKey(stored.grade ?? '');
      return termsOf(stored) !== terms || Boolean(isReweighed || isRegraded || (data.paid && !stored.paid));
    }

    const today = dayIn(held.organizations[0]?.time_zone ?? 'UTC', new Date().toISOString());
    return (row, index) => {
      const sale = readSale(row);
      const [{ checked, data, title }, stored] = [sale, matches[index]];
      // The CFA is two currencies, XOF and XAF.
      if (data.currency === 'CFA') read.blame('currency', 'cell_currency_unclear', { value: data.currency });
      if (data.date && data.date > today) read.blame('date', 'date_in_future');
      if (data.paid === undefined && !stored) {
        if (read.has('paid')) read.blame('paid', 'field_required');
        else checked.notes.push(msg('The file does not say whether this was paid, so it is taken as owed.'));
      }
      const ids = { id: newId(), lot_id: newId() };
      const change = changeOf(read, recordPurchase, {
        ...ids,
        ...data,
        gross_kg: data.gross_kg ?? 1,
        paid_earlier: data.paid || undefined,
      });
      if (data.receipt_no) noRepeat(data.receipt_no);

      const similar = !stored && choices.similar !== 'add' && similarTo(data);
      if (checked.problems.length === 0) {
        if (stored && isLive(stored) && differs(stored, sale)) read.blame('receipt_no', 'purchase_differs');
        if (similar) read.blame('net_kg', 'purchase_likely_same', { kg: toKg(similar.net_g) });
      }
      const { date, net_kg, price_per_kg, currency = '', receipt_no } = data;
      const summary = [
        date,
        net_kg && `${net_kg} kg`,
        price_per_kg && `${price_per_kg} ${currency}`,
        receipt_no,
      ];
      return { ...checked, title, summary, isNew: !stored, changes: stored ? [] : [change] };
    };
  },
};
