import { recordPurchase } from '@trace/domain/buying/purchase';
import type { Plot } from '@trace/domain/farms/plots/records';
import { UNDO_REASON } from '@trace/domain/imports/kinds';
import type { Purchase } from '@trace/domain/ledger/records';
import { toGrams, toKg } from '@trace/domain/values/quantity';
import { msg } from '@trace/domain/values/text';
import { distinct, grouped, isLive, readAmong } from '../files/stored.ts';
import { readMoney } from '../sheets/money.ts';
import { RowReader, vocabulary, type CheckedRow } from '../sheets/row-reader.ts';
import { columnsOf, type SheetRow } from '../sheets/sheet.ts';
import { readSpreadsheet } from '../sheets/spreadsheet.ts';
import { PLOT_POSITION, positionOf } from './archived.ts';
import { changeOf, repeatGuard } from './changes.ts';
import { customColumns, customFieldsOf, readCustom } from './custom.ts';
import {
  byFormerTerms,
  dayKeyOf,
  enteredWith,
  figuresOf,
  readEarlier,
  termsOf,
} from './earlier-purchases.ts';
import { needColumn, type Held, type Importer, type Job, type RowChange } from './importer.ts';
import { readProducersMeant, unpadded } from './named-producers.ts';
import { finder, namedIn } from './names.ts';
import { changesTerms, correctionsOf, differencesFrom, type SaleData } from './purchase-changes.ts';
import { figureReader } from './purchase-units.ts';
import { PURCHASE_FIELDS } from './read-purchases.ts';

const PAID = vocabulary({
  yes: 'paid,payé,payée,réglé,soldé,pagado,pagada',
  no: 'unpaid,not paid,owed,impayé,non payé,dû,no pagado,pendiente',
});

const tabOf = ({ place = '' }: SheetRow): string => place.replace(/^\d+/, '');

const numbersOf = (read: RowReader): { lot_code?: string; receipt_no?: string } => ({
  lot_code: read.code('lot_code')?.toUpperCase(),
  receipt_no: read.code('receipt_no')?.toUpperCase(),
});

/** A purchase that went with an undone import may come again, unlike one that a manager voided. Its lot's code stays taken. */
function withoutUndone(held: Held): Held & { spentCodes: Set<string | undefined> } {
  const undone = new Set(
    held.purchase_corrections.flatMap(({ purchase_id, reason }) =>
      reason === UNDO_REASON ? purchase_id : [],
    ),
  );
  const lotIds = new Set(held.purchases.flatMap(({ id, lot_id }) => (undone.has(id) ? lot_id : [])));
  return {
    ...held,
    purchases: held.purchases.filter(({ id }) => !undone.has(id)),
    spentCodes: new Set(held.lots.flatMap(({ id, code }) => (lotIds.has(id) ? code : []))),
  };
}

/** By its position, if the row gives one, or else by its name. One that is still farmed comes first. */
function plotNamedIn(read: RowReader, own: readonly Plot[]): Plot | undefined {
  const [name, position] = [read.code('plot'), read.text('plot_position')];
  if (!name && !position) return undefined;
  const counted = own.filter(({ mistake }) => !mistake);
  const placed = counted.filter((plot) => positionOf(plot) === position);
  const named = (plots: readonly Plot[]): Plot | undefined => finder(plots, ({ ref }) => ref ?? '')(name);
  return (
    named(placed) ??
    placed[0] ??
    named(counted.filter(isLive)) ??
    named(counted) ??
    read.blame('plot', 'cell_names_nothing')
  );
}

interface ReadSale {
  checked: CheckedRow;
  data: SaleData;
  title: string;
  terms: string;
}

/** Gives the reader of a sheet's rows as purchases. */
function saleReader(
  { sheet, columns, choices }: Job,
  held: ReturnType<typeof withoutUndone>,
): {
  read: RowReader;
  readSale: (row: SheetRow) => ReadSale;
} {
  const read = new RowReader(sheet, columns, choices);
  const byCode = finder(held.producers, ({ code }) => code);
  const plotsOf = grouped(held.plots, ({ producer_id }) => producer_id);
  const commodityOf = namedIn(read, 'commodity', held.commodities, choices.commodity_id);
  const facilityOf = namedIn(read, 'facility', held.facilities, choices.facility_id);
  const figuresIn = figureReader(read, held);
  const customFields = customFieldsOf(held, 'purchases');
  const currencies = { chosen: choices.currency, home: held.organizations[0]?.currency };
  const readSale = (row: SheetRow): ReadSale => {
    const checked = read.start(row);
    const code = read.code('producer_code');
    const producer =
      byCode(code) ?? read.blame('producer_code', code ? 'cell_names_nothing' : 'field_required');
    const plot = producer && plotNamedIn(read, plotsOf.get(producer.id) ?? []);
    const { lot_code, receipt_no } = numbersOf(read);
    const { amount: price, currency } = readMoney(read, 'price_per_kg', currencies);
    const commodity_id = commodityOf();
    const data = {
      receipt_no,
      lot_code: held.spentCodes.has(lot_code) ? undefined : lot_code,
      date: read.day('date') ?? read.blame('date', 'field_required'),
      producer_id: producer?.id,
      plot_id: plot?.id,
      of_archived: Boolean(producer?.deleted_at ?? plot?.deleted_at) || undefined,
      commodity_id,
      facility_id: facilityOf(),
      ...figuresIn(commodity_id, price),
      currency,
      grade: read.text('grade'),
      paid: read.yesNo('paid', PAID) ?? choices.paid,
      custom: readCustom(read, customFields),
    };
    return {
      checked,
      data,
      title: producer?.name ?? code ?? '',
      terms: termsOf({ ...data, net_g: toGrams(data.net_kg ?? 0) }),
    };
  };
  return { read, readSale };
}

export const purchaseImporter: Importer = {
  tables: ['organizations', 'custom_fields', 'commodities', 'facilities', 'local_units'],
  fields: (held) => [...PURCHASE_FIELDS, PLOT_POSITION, ...customColumns(held, 'purchases', PURCHASE_FIELDS)],
  open: readSpreadsheet,
  guess: columnsOf,
  async referredTo({ sheet, columns, choices }, stored) {
    const read = new RowReader(sheet, columns, choices);
    const rows = read.eachRow(() => ({
      ...numbersOf(read),
      code: read.code('producer_code'),
      date: read.day('date'),
      net_g: toGrams(read.number('net_kg', true) ?? 0),
      plot: read.code('plot') ?? read.text('plot_position'),
    }));
    const codes = rows.map(({ code }) => code);
    const producers = await readProducersMeant(stored, codes, ['code', 'name', 'deleted_at']);
    const byCode = finder(producers, ({ code }) => code);
    const sales = rows.map((row) => ({ ...row, producer_id: byCode(row.code)?.id }));
    const plots = await readAmong(
      stored,
      {
        table: 'plots',
        columns: ['producer_id', 'ref', 'deleted_at', 'mistake', 'west', 'south', 'east', 'north'],
      },
      'producer_id',
      sales.map(({ plot, producer_id }) => (plot ? producer_id : undefined)),
    );
    return { producers, plots, ...(await readEarlier(stored, sales)) };
  },
  planner(job) {
    const [{ sheet, columns, choices, newId, decided }, held] = [job, withoutUndone(job.held)];
    for (const key of ['producer_code', 'date', 'net_kg', 'price_per_kg'])
      needColumn(columns, PURCHASE_FIELDS, key);
    const { read, readSale } = saleReader(job, held);
    const lotCodes = new Map(held.lots.map(({ id, code }) => [id, code]));
    const byLot = grouped(held.purchases, ({ lot_id }) => lotCodes.get(lot_id) ?? lot_id);
    const byReceipt = grouped(held.purchases, ({ id, receipt_no }) => receipt_no ?? id);
    const [byTerms, byDay] = [
      grouped(held.purchases, termsOf),
      grouped(held.purchases.filter(isLive), dayKeyOf),
    ];
    const [noRepeat, noRepeatedLot] = [repeatGuard(read, 'receipt_no'), repeatGuard(read, 'lot_code')];

    const namedBy = ({ receipt_no, lot_code }: SaleData): Purchase | undefined => {
      // A voided purchase has given its number up, and another may have it now.
      const named = byReceipt.get(receipt_no ?? '') ?? byLot.get(lot_code ?? '');
      return named?.find(isLive) ?? named?.[0];
    };
    // Whether a row could be this purchase. A row with an unknown lot code never is, since every purchase has
    // a code. Receipt numbers are compared without leading zeros, which a spreadsheet drops when it saves a
    // file again.
    const mayBe = (purchase: Purchase, { receipt_no, lot_code }: SaleData): boolean =>
      !lot_code &&
      (!receipt_no || !purchase.receipt_no || unpadded(receipt_no) === unpadded(purchase.receipt_no));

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

    const [cameAlong, formerly] = [enteredWith(distinct(matches)), byFormerTerms(held)];
    const unanswered = held.purchases.filter((each) => !taken.has(each) && isLive(each) && cameAlong(each));
    const [ofProducer, ofDay] = [
      grouped(unanswered, (each) => `${each.producer_id} ${figuresOf(each)}`),
      grouped(unanswered, (each) => `${each.date} ${figuresOf(each)}`),
    ];
    const isOpenTo = (data: SaleData) => (each: Purchase) => !taken.has(each) && mayBe(each, data);

    /**
     * A stored purchase with the row's figures, whose day or producer has since been corrected in the file.
     */
    function misfiledAs(data: SaleData): Purchase | undefined {
      const figures = figuresOf({ ...data, date: undefined, net_g: toGrams(data.net_kg ?? 0) });
      return (
        ofProducer.get(`${data.producer_id} ${figures}`)?.find(isOpenTo(data)) ??
        ofDay.get(`${data.date} ${figures}`)?.find(isOpenTo(data))
      );
    }

    /**
     * The most similar of the producer's purchases on that day that no other row has matched. The row may be
     * that purchase, corrected.
     */
    const similarTo = (data: SaleData): Purchase | undefined =>
      byDay
        .get(dayKeyOf({ producer_id: data.producer_id, date: data.date ?? undefined }))
        ?.filter(
          (each) =>
            !taken.has(each) &&
            mayBe(each, data) &&
            each.commodity_id === data.commodity_id &&
            (each.facility_id === data.facility_id || !read.text('facility')),
        )
        .sort((a, b) => differencesFrom(read, a, data).length - differencesFrom(read, b, data).length)[0];

    function additionOf(id: string, data: SaleData): RowChange {
      if (data.paid === undefined)
        read.blame('paid', read.has('paid') ? 'field_required' : 'paid_not_stated');
      const paid_earlier = data.paid || undefined;
      return changeOf(read, recordPurchase, {
        id,
        lot_id: newId(),
        ...data,
        gross_kg: data.gross_kg ?? 1,
        paid_earlier,
      });
    }

    function changesTo(stored: Purchase, data: SaleData, isCorrection: boolean): RowChange[] {
      if (!isLive(stored)) {
        read.row.notes.push(msg('This purchase was voided, and is not added again.'));
        return [];
      }
      if (read.row.problems.length > 0) return [];
      read.row.differences = differencesFrom(read, stored, data);
      if (changesTerms(read.row.differences) && !isCorrection) {
        if (stored === namedBy(data)) read.blame('receipt_no', 'purchase_differs');
        else if (stored.producer_id !== data.producer_id || stored.date !== data.date)
          read.blame('date', 'misfiled_likely_same');
        else read.blame('net_kg', 'purchase_likely_same', { kg: toKg(stored.net_g) });
      }
      return correctionsOf(read, stored, data, newId);
    }

    const firstRows = new Map<string, SheetRow>();
    /** Two like sales on one sheet are two. On two sheets they are more likely one, in a sheet that was copied. */
    function originalOf(row: SheetRow, key: string): SheetRow | undefined {
      if (!row.place) return undefined;
      const first = firstRows.get(key) ?? row;
      firstRows.set(key, first);
      return tabOf(first) === tabOf(row) ? undefined : first;
    }

    return (row, index) => {
      const { checked, data, title, terms } = readSale(row);
      const likeness = decided?.[row.line] ?? choices.similar;
      const stored =
        matches[index] ??
        (likeness === 'add'
          ? undefined
          : (formerly.get(terms)?.find(isOpenTo(data)) ?? similarTo(data) ?? misfiledAs(data)));
      if (likeness === 'replace' || stored?.deleted_at) taken.add(stored);
      // The CFA is two currencies, XOF and XAF.
      if (data.currency === 'CFA') read.blame('currency', 'cell_currency_unclear', { value: data.currency });
      const original = originalOf(row, [terms, data.facility_id, data.receipt_no, data.lot_code].join());
      if (original && !stored && likeness !== 'add')
        read.blame('net_kg', 'row_repeated', { line: original.place });
      const record_id = stored?.id ?? newId();
      const changes = stored
        ? changesTo(stored, data, likeness === 'replace')
        : [additionOf(record_id, data)];
      const { date, net_kg, price_per_kg, currency = '', receipt_no, lot_code, producer_id } = data;
      if (receipt_no) noRepeat(receipt_no);
      if (lot_code) noRepeatedLot(lot_code);
      const summary = [
        date,
        net_kg && `${net_kg} kg`,
        price_per_kg && `${price_per_kg} ${currency}`,
        receipt_no,
      ];
      return { ...checked, title, summary, isNew: !stored, record_id, producer_id, changes };
    };
  },
};
