import { msg } from '@trace/domain/values/text';
import { writeCsv } from '../grids/grid.ts';
import { readMoney } from '../sheets/money.ts';
import { RowReader, vocabulary, type CheckedRow } from '../sheets/row-reader.ts';
import { guessColumns, type Field } from '../sheets/sheet.ts';
import { readSpreadsheet } from '../sheets/spreadsheet.ts';

const FIELDS: readonly Field[] = [
  { key: 'code', label: msg('Code'), names: 'code, producer code, code producteur, codigo' },
  { key: 'name', label: msg('Name'), names: 'name, nom, nombre' },
  { key: 'number', label: msg('Mobile money number'), names: 'mobile money number, msisdn, phone, numero' },
  { key: 'amount', label: msg('Amount'), names: 'amount, montant, importe, monto' },
  { key: 'currency', label: msg('Currency'), names: 'currency, devise, moneda' },
  { key: 'status', label: msg('Status'), names: 'status, result, statut, resultat, estado' },
  { key: 'reference', label: msg('Reference'), names: 'reference, transaction id, transaction, referencia' },
];

const OUTCOMES = vocabulary({
  paid: 'paid, success, successful, succeeded, completed, ok, paye, reussi, succes, pagado, exitoso',
  unpaid:
    'failed, failure, error, rejected, pending, cancelled, echec, echoue, rejete, fallido, rechazado, pendiente',
});

export interface Owed {
  code: string;
  name: string;
  mobile_money: string | null;
  owed: string;
  currency: string;
}

/** The last two columns are for the provider's results. */
export const writePaymentRun = (owed: readonly Owed[]): Uint8Array =>
  writeCsv([
    FIELDS.map(({ label }) => label),
    ...owed.map((row) => [row.code, row.name, row.mobile_money, Number(row.owed), row.currency, '', '']),
  ]);

export interface RunResult extends CheckedRow {
  code?: string;
  amount?: string;
  currency?: string;
  reference?: string;
  isPaid: boolean;
}

/** Each paid row needs its transaction's reference, so that importing the file again pays nobody twice. */
export async function readPaymentResults(
  bytes: Uint8Array,
  fileName: string,
  homeCurrency: string,
): Promise<RunResult[]> {
  const sheet = await readSpreadsheet(bytes, fileName, FIELDS);
  const columns = guessColumns(sheet.headers, FIELDS);
  const reader = new RowReader(sheet, columns, {});
  return sheet.rows.map((row) => {
    const checked = reader.start(row);
    const outcome = reader.oneOf('status', OUTCOMES);
    const { amount, currency } = readMoney(reader, 'amount', { home: homeCurrency });
    const result = {
      code: reader.code('code'),
      amount: amount?.toString(),
      currency,
      reference: reader.code('reference'),
    };
    const missing = Object.entries(outcome === 'unpaid' ? {} : { status: outcome, ...result }).find(
      ([, value]) => !value,
    );
    if (missing && checked.problems.length === 0) reader.blame(missing[0], 'field_required');
    return Object.assign(checked, result, { isPaid: outcome === 'paid' });
  });
}
