import { msg } from '@trace/domain/values/text';
import { writeCsv } from '../grids/grid.ts';
import { needColumn } from '../imports/importer.ts';
import { PRODUCER_CODE_NAMES } from '../plots/read-plots.ts';
import { readMoney } from '../sheets/money.ts';
import { RowReader, vocabulary, type CheckedRow, type Spelling } from '../sheets/row-reader.ts';
import { columnsOf, unreadIn, type Field, type Opening } from '../sheets/sheet.ts';
import { readSpreadsheet } from '../sheets/spreadsheet.ts';

const FIELDS: readonly Field[] = [
  { key: 'code', label: msg('Code'), names: `producer code,${PRODUCER_CODE_NAMES},codigo` },
  { key: 'name', label: msg('Name'), names: 'name, nom, nombre' },
  { key: 'number', label: msg('Mobile money number'), names: 'mobile money number, msisdn, phone, numero' },
  { key: 'amount', label: msg('Amount'), names: 'amount, montant, importe, monto' },
  { key: 'currency', label: msg('Currency'), names: 'currency, devise, moneda' },
  {
    key: 'status',
    label: msg('Status'),
    names: 'result, transaction status, payment status, statut, resultat, etat, estado, resultado',
  },
  { key: 'reference', label: msg('Reference'), names: 'reference, transaction id, transaction, referencia' },
  { key: 'run', label: msg('Payment run'), names: 'payment run, run' },
];

const OUTCOMES = vocabulary({
  paid: 'paid, success, successful, succeeded, completed, ok, paye, reussi, succes, pagado, exitoso',
  failed: 'failed, failure, error, rejected, cancelled, echec, echoue, rejete, fallido, rechazado',
  pending: 'pending, processing, en attente, en cours, pendiente',
});

export interface Payout {
  code: string;
  name: string;
  /** As `payableNumber` gives it. */
  number: string | undefined;
  amount: string;
  currency: string;
}

/** Status and Reference are for the provider's results. */
export const writePaymentRun = (run: string, payouts: readonly Payout[]): Uint8Array =>
  writeCsv([
    FIELDS.map(({ label }) => label),
    ...payouts.map((row) => [row.code, row.name, row.number, Number(row.amount), row.currency, '', '', run]),
  ]);

export interface RunResult extends CheckedRow {
  code?: string;
  amount?: string;
  currency?: string;
  reference?: string;
  run?: string;
  /** A row without a status has not been reported on, and is pending too. */
  outcome: 'paid' | 'failed' | 'pending';
}

/** Each paid row needs its transaction's reference, so that importing the file again pays nobody twice. */
export async function readPaymentResults(
  bytes: Uint8Array,
  fileName: string,
  homeCurrency: string | undefined,
  options: Spelling & Opening = {},
): Promise<RunResult[]> {
  const sheet = await readSpreadsheet(bytes, fileName, FIELDS, options.sheet);
  const columns = columnsOf(sheet, FIELDS);
  // Without these, every row would pass for one that is still pending.
  for (const key of ['code', 'status']) needColumn(columns, FIELDS, key);
  options.onUnread?.(unreadIn(sheet, columns));
  const reader = new RowReader(sheet, columns, options);
  return sheet.rows.map((row) => {
    const checked = reader.start(row);
    const status = reader.oneOf('status', OUTCOMES);
    const { amount, currency } = readMoney(reader, 'amount', { home: homeCurrency });
    const result = {
      code: reader.code('code'),
      amount: amount?.toString(),
      currency,
      reference: reader.code('reference'),
    };
    // A reference without a status may well have been paid, so it is not left to wait.
    const outcome = status ?? (result.reference ? 'paid' : 'pending');
    const missing = Object.entries(outcome === 'paid' ? { status, ...result } : {}).find(
      ([, value]) => !value,
    );
    if (missing && checked.problems.length === 0) reader.blame(missing[0], 'field_required');
    return Object.assign(checked, result, { outcome, run: reader.text('run')?.toUpperCase() });
  });
}
