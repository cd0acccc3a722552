import { expect, test } from 'vitest';
import { payableNumber } from './mobile-number.ts';
import { readPaymentResults } from './payment-run.ts';

const read = (...lines: string[]) =>
  readPaymentResults(Buffer.from(lines.join('\r\n')), 'results.csv', 'XOF');
const HEADER = 'Code;Montant;Devise;Statut;Référence';

test.each([
  ['a clean file', [HEADER, '007;112500;XOF;Payé;T1']],
  ['a currency beside the figure', [HEADER, '007;112 500 F CFA;xof;Payé;T1']],
  ['a currency only before the figure', [HEADER, '007;XOF 112,500;;Payé;T1']],
  ['the local name of the currency', [HEADER, '007;112.500;FCFA;Payé;T1']],
  ['full-width digits', [HEADER, '007;１１２５００;ＸＯＦ;Payé;T1']],
  ['a row of units', ['Code;Montant;Statut;Référence', '-;XOF;-;', '007;112500;Payé;T1', '-;-;-;-']],
])('%s gives the same payment', async (_, lines) => {
  expect(await read(...lines)).toMatchObject([
    { code: '007', amount: '112500', currency: 'XOF', reference: 'T1', outcome: 'paid', problems: [] },
  ]);
});

test('a sign is taken only if it agrees with the currency', async () => {
  const amounts = ['$12.50;USD', '$12.50;XOF', '12.50 EUR;USD', 'about 12;USD', '12 mil;COP', '12,500;USD'];
  const rows = await read(HEADER, ...amounts.map((amount) => `1;${amount};paid;T1`));
  expect(rows.map(({ amount, problems }) => problems[0]?.code ?? amount)).toEqual([
    '12.5',
    ...Array.from({ length: 4 }, () => 'cell_currency_unclear'),
    '12500',
  ]);
});

test('only a row that says so has failed, and one that is not reported on waits', async () => {
  const rows = await read(HEADER, '1;5;XOF;Échoué;', '2;5;XOF;En attente;', '3;5;XOF;;', '4;5;XOF;;T1');
  expect(rows.map(({ outcome, problems }) => problems[0]?.code ?? outcome)).toEqual([
    'failed',
    'pending',
    'pending',
    'field_required',
  ]);
});

test.each([
  ['+225 07 00 00 00 01', 'GH', '2250700000001'],
  ['07.00.00.00.01', 'CI', '2250700000001'],
  ['00225 0700000001', 'CI', '2250700000001'],
  ['2250700000001', 'CI', '2250700000001'],
  ['024 123 4567', 'GH', '233241234567'],
  ['07000001', 'CI', undefined],
  ['27 20 30 40 50', 'CI', undefined],
  ['ask her son', 'CI', undefined],
])('%j in %s is paid to %j', (written, country, number) => {
  expect(payableNumber(written, country)).toBe(number);
});
