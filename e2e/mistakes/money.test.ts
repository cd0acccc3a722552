import { expect, test } from 'vitest';
import { certifiedGroup, publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { openPhone } from '../support/phone.ts';
import { openExceptions, openKinds, owedTo, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

const reason = 'Entered wrongly';
const payment = (producer_id: string, amount: string, more = {}) => ({
  id: newId(),
  producer_id,
  kind: 'payment',
  method: 'cash',
  amount,
  currency: 'XOF',
  ...more,
});
const overpaid = async (api: any) =>
  (await openExceptions(api)).filter(({ kind }) => kind === 'overpaid').map(({ details }) => details.amount);

/** Aya and Yao, who are owed 100,000 and 50,000. */
async function owing() {
  const coop = await server.cooperative();
  const [aya, yao] = [await coop.addProducer('Aya', 'compliant'), await coop.addProducer('Yao', 'compliant')];
  await coop.buy(aya, 100, { price_per_kg: '1000', paid: false });
  await coop.buy(yao, 50, { price_per_kg: '1000', paid: false });
  const run = (...lines: [string, string][]) => ({
    id: newId(),
    lines: lines.map(([producer_id, amount]) => ({ producer_id, amount, currency: 'XOF' })),
  });
  const lineOf = async (runId: string, id: string) =>
    (await coop.api.list('payment_run_lines')).find(
      (line) => line.run_id === runId && line.producer_id === id,
    );
  return { coop, api: coop.api, aya, yao, run, lineOf };
}

test('what is in an open run goes in no other, until it is paid or given up', async () => {
  const { api, aya, yao, run, lineOf } = await owing();
  const { id } = await api.apply('payment_run.open', run([aya, '100000'], [yao, '50000']));
  expect((await api.send('payment_run.open', run([aya, '1']))).code).toBe('run_exceeds_owed');

  const paid = { line_id: (await lineOf(id, aya)).id, reference: 'T1' };
  const { id: payment_id } = await api.apply('payment_run.pay', { id: newId(), ...paid });
  expect((await api.send('payment_run.pay', { id: newId(), ...paid })).code).toBe('reference_taken');
  expect(await api.list('payment_runs')).toMatchObject([{ state: 'open', open_count: 1 }]);
  await api.apply('payment_run.release', { run_id: id });
  expect(await api.list('payment_runs')).toMatchObject([{ state: 'closed', open_count: 0 }]);
  expect([(await owedTo(api, aya)).XOF, (await owedTo(api, yao)).XOF]).toEqual(['0', '50000']);

  await api.apply('payment.reverse', { payment_id, reason });
  expect(await lineOf(id, aya)).toMatchObject({ state: 'unpaid' });
  await api.apply('payment_run.open', run([aya, '100000'], [yao, '50000']));
  expect(await openKinds(api)).toEqual([]);
});

test('a producer who is paid in cash and by a run is an exception, until the cash is taken back', async () => {
  const { api, aya, run, lineOf } = await owing();
  const { id } = await api.apply('payment_run.open', run([aya, '100000']));
  const cash = await api.apply('payment.record', payment(aya, '100000'));
  await api.apply('payment_run.pay', { id: newId(), line_id: (await lineOf(id, aya)).id, reference: 'T1' });
  expect(await overpaid(api)).toEqual(['100000']);
  await api.apply('payment.reverse', { payment_id: cash.id, reason });
  expect(await overpaid(api)).toEqual([]);
});

test('two offline phones that pay one balance open an exception, which an advance neither makes nor enlarges', async () => {
  const { coop, api, aya, yao } = await owing();
  await api.apply('payment.record', payment(yao, '80000', { kind: 'advance' }));
  const phones = [
    await openPhone(server, api, ['field_officer']),
    await openPhone(server, api, ['field_officer']),
  ];
  for (const phone of phones) await phone.run('payment.record', payment(aya, '100000'));
  for (const phone of phones) await phone.sync();
  await api.apply('payment.record', payment(aya, '5000', { kind: 'advance' }));
  expect(await overpaid(api)).toEqual(['100000']);
  await coop.buy(aya, 30, { price_per_kg: '1000', paid: false });
  expect(await overpaid(api)).toEqual(['70000']);
});

test('a correction that leaves a purchase overpaid opens an exception too', async () => {
  const coop = await server.cooperative();
  await coop.buy(await coop.addProducer('Aya'), 10, { price_per_kg: '15000', paid: true });
  const [{ id: purchase_id }] = await coop.api.list('purchases');
  await coop.api.apply('purchase.correct', { purchase_id, price_per_kg: '1500', reason });
  expect(await overpaid(coop.api)).toEqual(['135000']);
});

test('a premium is not distributed twice, and can be taken back and shared anew', async () => {
  const { coop, api, aya, yao } = await owing();
  const premium = () => ({ id: newId(), commodity_id: coop.cocoa, amount: '3000', currency: 'XOF' });
  const { id: premium_id } = await api.apply('premium.distribute', premium());
  expect((await api.send('premium.distribute', premium())).code).toBe('premium_repeated');
  await api.apply('premium.reverse', { premium_id, reason });
  expect((await api.send('premium.reverse', { premium_id, reason })).code).toBe('already_reversed');
  expect([(await owedTo(api, aya)).XOF, (await owedTo(api, yao)).XOF]).toEqual(['100000', '50000']);
  await api.apply('premium.distribute', premium());
  expect([(await owedTo(api, aya)).XOF, (await owedTo(api, yao)).XOF]).toEqual(['102000', '51000']);
});

test("a standard's premium goes only to those who delivered with its claim", async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const standards = [standard, await publishStandard(api)];
  const members = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  for (const [index, producer_id] of members.entries()) {
    await api.apply('producer.set_status', {
      producer_id,
      standard_id: standards[index].id,
      status: 'compliant',
      reason,
    });
    await coop.buy(producer_id, 10, { paid: true });
  }
  await api.apply('premium.distribute', {
    id: newId(),
    commodity_id: coop.cocoa,
    standard_id: standard.id,
    amount: '900',
    currency: 'XOF',
  });
  expect([(await owedTo(api, members[0])).XOF, (await owedTo(api, members[1])).XOF]).toEqual([
    '900',
    undefined,
  ]);
});

test('a float that was mistyped is put right, and so is the difference that a later count found', async () => {
  const { api } = await server.cooperative();
  const [{ id: agent_id }] = await api.list('users');
  const record = async (kind: string, amount: string) =>
    (await api.apply('cash.record', { id: newId(), agent_id, kind, amount, currency: 'XOF' })).id;
  const inBook = async () =>
    (await api.list('cash_entries')).reduce((sum, { amount }) => sum + Number(amount), 0);
  const [float, count] = [await record('top_up', '500000'), await record('count', '50000')];
  expect(await openKinds(api)).toEqual(['cash_difference']);
  await api.apply('cash.correct', { entry_id: float, amount: '50000', reason });
  expect([await inBook(), await openKinds(api)]).toEqual([50_000, []]);
  await api.apply('cash.correct', { entry_id: count, amount: '49000', reason });
  expect(await inBook()).toBe(49_000);
  expect(await openExceptions(api)).toMatchObject([{ details: { difference: '-1000' } }]);
});

test('a currency must exist, and a budget has no more decimals than its currency', async () => {
  const { api, aya } = await owing();
  expect((await api.send('payment.record', payment(aya, '5', { currency: 'XFO' }))).code).toBe(
    'currency_unknown',
  );
  const project_id = await api.create('project', { name: 'Shade', start: '2027-01-01', end: '2027-12-31' });
  const line = (unit: string) => ({
    project_id,
    kind: 'budget',
    name: 'Seedlings',
    unit,
    cells: [{ month: '2027-02', planned: 10.5 }],
  });
  expect((await api.send('plan_line.set', line('XOF'))).code).toBe('amount_too_precise');
  await api.apply('plan_line.set', line('EUR'));
});

test('inputs that two offline phones hand to one producer are an exception, until they are noted anew', async () => {
  const { api, aya } = await owing();
  const dates = { start: '2027-01-01', end: '2027-12-31' };
  const project_id = await api.create('project', { name: 'Shade', ...dates });
  const activity_id = await api.create('activity', {
    project_id,
    title: 'Seedlings',
    tally: 'quantity',
    ...dates,
  });
  const phones = [
    await openPhone(server, api, ['field_officer']),
    await openPhone(server, api, ['field_officer']),
  ];
  for (const [index, phone] of phones.entries())
    await phone.run('attendance.record', { activity_id, producer_id: aya, received: 20 + index });
  for (const phone of phones) await phone.sync();
  expect(await openKinds(api)).toEqual(['handout_doubled']);
  await api.apply('attendance.remove', { activity_id, producer_id: aya });
  expect(await openKinds(api)).toEqual([]);
});

test('a payout that was entered twice and taken back after the count explains its difference', async () => {
  const { api, aya } = await owing();
  const [{ id: agent_id }] = await api.list('users');
  const record = (kind: string, amount: string) =>
    api.apply('cash.record', { id: newId(), agent_id, kind, amount, currency: 'XOF' });
  await record('top_up', '500000');
  await api.apply('payment.record', payment(aya, '50000'));
  const { id: payment_id } = await api.apply('payment.record', payment(aya, '50000'));
  await record('count', '450000');
  await api.apply('payment.reverse', { payment_id, reason });
  await record('count', '450000');
  expect(await openKinds(api)).toEqual([]);
});

test("two lines of one run that a merge gave to one person are paid under the provider's one reference, each once", async () => {
  const { api, aya, yao, run, lineOf } = await owing();
  const { id } = await api.apply('payment_run.open', run([aya, '100000'], [yao, '50000']));
  const lines = [await lineOf(id, aya), await lineOf(id, yao)];
  await api.apply('producer.merge', { from_id: yao, into_id: aya, reason });
  const pay = async ({ id: line_id }: any) =>
    (await api.send('payment_run.pay', { id: newId(), line_id, reference: 'BATCH-1' })).status;
  expect([await pay(lines[0]), await pay(lines[1]), await pay(lines[1])]).toEqual([200, 200, 422]);
  expect(await owedTo(api, aya)).toEqual({ XOF: '0' });
});

test("an erased producer's line is given up, also in a run that arrives later, and can still be noted as paid", async () => {
  const { api, aya, run, lineOf } = await owing();
  const { id } = await api.apply('payment_run.open', run([aya, '100000']));
  await api.apply('producer.withdraw_consent', { producer_id: aya });
  await api.apply('payment_run.open', run([aya, '100000']));
  expect((await api.list('payment_runs')).map(({ state }) => state)).toEqual(['closed', 'closed']);
  await api.apply('payment_run.pay', { id: newId(), line_id: (await lineOf(id, aya)).id, reference: 'T1' });
  expect(await owedTo(api, aya)).toEqual({ XOF: '0' });
});
