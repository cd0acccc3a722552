import { readSettings } from '@trace/device/storage/settings';
import type { LocalDb } from '@trace/device/storage/tables';
import { grievanceUrl } from '@trace/domain/fair-work/grievance-url';
import { costOf, exactly } from '@trace/domain/money/account';
import { repayPercentOn } from '@trace/domain/money/loans';
import { toGrams } from '@trace/domain/values/quantity';
import { toString as drawQr } from 'qrcode';
import { Share } from 'react-native';
import { sayProducer } from '~/features/farms/producers/labels';
import { weighingRows } from '~/features/ledger/weighing-rows';
import { html, printHtml } from '~/features/printing/html';
import { priceLabel } from '~/forms/units';
import {
  dotted,
  formatBothWays,
  formatDay,
  formatMoney,
  formatQuantity,
  priceIn,
  shownUnit,
} from '~/i18n/format';
import { translatorFor, type Translator } from '~/i18n/t';
import { unsigned } from './labels';
import { readStatement, settlementOf } from './statement';

/** A receipt or a statement, with its words, figures and days in its producer's language. */
export interface Slip {
  title: string;
  heading: string[];
  rows: [label: string, value: string][];
  totals: [label: string, value: string][];
  /** Where a concern can be raised, if the organization has someone to read it. */
  grievances?: { url: string; caption: string };
}

async function frameOf(
  db: LocalDb,
  producerId: string,
  guestName?: string | null,
): Promise<Pick<Slip, 'heading' | 'totals'> & Translator> {
  const producer = await db
    .selectFrom('producers')
    .selectAll()
    .where('id', '=', producerId)
    .executeTakeFirst();
  const org = await db.selectFrom('organizations').select('name').executeTakeFirstOrThrow();
  const accounts = await db
    .selectFrom('accounts')
    .selectAll()
    .where('producer_id', '=', producerId)
    .execute();
  const { t, locale } = await translatorFor(producer?.language ?? null);
  // The account of another section's member is not on this device.
  if (!producer)
    return { t, locale, heading: [org.name, guestName ?? t('Member of another section')], totals: [] };
  return {
    t,
    locale,
    heading: [org.name, dotted(sayProducer(producer.name), producer.code)],
    totals: accounts.flatMap(({ owed, loan, currency }): Slip['totals'] => [
      [owed.startsWith('-') ? t('You owe') : t('Owed to you'), formatMoney(unsigned(owed), currency, locale)],
      ...(Number(loan) > 0
        ? [[t('Left of your loan'), formatMoney(loan, currency, locale)] as [string, string]]
        : []),
    ]),
  };
}

export async function receiptOf(db: LocalDb, lotId: string): Promise<Slip> {
  const purchase = await db
    .selectFrom('purchases')
    .innerJoin('lots', 'lots.id', 'purchases.lot_id')
    .innerJoin('commodities', 'commodities.id', 'purchases.commodity_id')
    .selectAll('purchases')
    .select(['lots.code', 'commodities.name as commodity'])
    .where('lot_id', '=', lotId)
    .executeTakeFirstOrThrow();
  const { t, locale, ...frame } = await frameOf(db, purchase.producer_id, purchase.seller_name);
  const { currency } = purchase;
  const lent = await db
    .selectFrom('loans')
    .selectAll()
    .where('producer_id', '=', purchase.producer_id)
    .execute();
  const { public_url } = await readSettings(db);
  const staff = await db.selectFrom('users').select('roles').where('deleted_at', 'is', null).execute();
  const isHeard = public_url && staff.some(({ roles }) => roles.includes('case_worker'));
  const { repaid, deducted, cash } = settlementOf(await readStatement(db, purchase.producer_id), purchase);
  const unit = shownUnit(purchase);
  const bags = purchase.weighing?.bags.map(({ gross_kg }, index): [string, string] => [
    t('Bag {{number}}', { number: index + 1 }),
    formatQuantity(toGrams(gross_kg), unit, locale),
  ]);
  const gross: Slip['rows'] = bags
    ? [...bags, ...weighingRows(purchase, { t, locale })]
    : [[t('Gross weight'), formatQuantity(purchase.gross_g, unit, locale)]];
  const ifAny = (label: string, amount: string): Slip['rows'] =>
    Number(amount) > 0 ? [[label, formatMoney(amount, currency, locale)]] : [];
  return {
    ...frame,
    title: dotted(t('Receipt'), purchase.receipt_no),
    grievances: isHeard
      ? { url: grievanceUrl(public_url, purchase.org_id), caption: t('Raise a concern') }
      : undefined,
    rows: [
      [t('Date'), formatDay(purchase.date, locale)],
      [t('Lot'), purchase.code],
      [t('Commodity'), dotted(purchase.commodity, purchase.grade)],
      ...gross,
      [t('Net weight'), formatBothWays(purchase.net_g, unit, locale)],
      [priceLabel(purchase, t), formatMoney(priceIn(unit, purchase.price_per_kg), currency, locale)],
      [t('Amount'), formatMoney(exactly(costOf(purchase), currency), currency, locale)],
      ...ifAny(
        t('Loan repayment, at {{percent}}% of each delivery', { percent: repayPercentOn(lent, purchase) }),
        repaid,
      ),
      ...ifAny(t('Advance deducted'), deducted),
      ...ifAny(t('Cash handed over'), cash),
      [t('Paid'), purchase.paid ? t('Yes') : t('No')],
    ],
  };
}

export async function statementOf(db: LocalDb, producerId: string): Promise<Slip> {
  const { t, locale, ...frame } = await frameOf(db, producerId);
  const lines = await readStatement(db, producerId, locale);
  return {
    ...frame,
    title: t('Statement'),
    rows: lines.map(({ date, label, detail, amount, currency }) => [
      dotted(formatDay(date, locale), t(label), detail),
      formatMoney(amount, currency, locale),
    ]),
  };
}

/** A 58 mm roll prints on 48 mm. */
const PAPERS = {
  roll: html`<style>
    @page {
      margin: 2mm 5mm;
    }
    body {
      width: 48mm;
      font-size: 8pt;
    }
  </style>`,
  a4: html`<style>
    @page {
      size: A4;
      margin: 20mm;
    }
  </style>`,
};

export async function printSlip(
  { title, heading, rows, totals, grievances }: Slip,
  paper: keyof typeof PAPERS,
): Promise<void> {
  const code = grievances && { markup: await drawQr(grievances.url, { type: 'svg' }) };
  const row = ([label, value]: [string, string], className = ''): ReturnType<typeof html> =>
    html`<p class="${className}"><span>${label}</span><span>${value}</span></p>`;
  return printHtml(
    title,
    html`${PAPERS[paper]}
      <style>
        h1 {
          font-size: 1.5em;
          margin: 0.6em 0;
        }
        p {
          display: flex;
          flex-wrap: wrap;
          column-gap: 1em;
          margin: 0;
          padding: 0.3em 0;
          border-top: 0.5pt solid #999;
        }
        p span + span {
          margin-left: auto;
        }
        figure {
          width: 32mm;
          margin: 3mm auto;
          text-align: center;
        }
        .total {
          border-top: 1.5pt solid black;
          font-weight: bold;
        }
      </style>
      ${heading.map((line) => html`<div>${line}</div>`)}
      <h1>${title}</h1>
      ${rows.map((each) => row(each))} ${totals.map((each) => row(each, 'total'))}
      ${code && html`<figure>${code}${grievances.caption}</figure>`}`,
    paper === 'roll',
  );
}

export async function sendSlip({ title, heading, rows, totals, grievances }: Slip): Promise<void> {
  const last = grievances ? [[grievances.caption, grievances.url]] : [];
  await Share.share({
    title,
    message: [...heading, title, ...[...rows, ...totals, ...last].map((row) => row.join(': '))].join('\n'),
  }).catch((error: Error) => {
    // This is how a browser reports a share sheet that the user closed.
    if (error.name !== 'AbortError') throw error;
  });
}
