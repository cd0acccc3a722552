import { overbooked } from '@trace/domain/projects/plan';
import { planSeason } from '@trace/domain/projects/season-plan';
import { afterAll, expect, test } from 'vitest';
import { newId } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const YEARS = { start: '2020-01-01', end: '2040-12-31' };
const TODAY = new Date().toISOString().slice(0, 10);

async function withLoan() {
  const coop = await server.cooperative();
  const { api } = coop;
  const aya = await coop.addProducer('Aya');
  const project_id = await api.create('project', { name: 'Soil', ...YEARS });
  const supply_id = await api.create('supply', {
    name: 'Fertilizer',
    unit: 'bags',
    unit_price: '20000',
    repay_percent: 30,
  });
  await api.create('supply_entry', { supply_id, kind: 'received', quantity: 50, date: TODAY });
  const activity_id = await api.create('activity', {
    project_id,
    title: 'Hand out',
    tally: 'quantity',
    supply_id,
    ...YEARS,
  });
  await api.apply('attendance.record', { activity_id, producer_id: aya, received: 3 });
  const account = async (id = aya) => {
    const { owed, loan } = (await api.get(`/api/accounts?producer_id=${id}`)).items[0];
    return [Number(owed), Number(loan)];
  };
  return { ...coop, aya, project_id, supply_id, activity_id, account };
}

test("the manual's loan is repaid from two deliveries, and comes back with a voided one", async () => {
  const { api, aya, supply_id, purchase, account } = await withLoan();
  expect([(await api.get(`/api/supplies/${supply_id}`)).in_stock, await account()]).toEqual([
    47,
    [0, 60_000],
  ]);
  await api.apply('purchase.record', purchase(aya, 5, { date: '2021-01-01', paid: true }));
  await api.apply('purchase.record', purchase(aya, 100));
  expect(await account()).toEqual([126_000, 6000]);
  const second = await api.apply('purchase.record', purchase(aya, 50));
  expect(await account()).toEqual([210_000, 0]);
  await api.apply('purchase.void', { purchase_id: second.id, reason: 'Twice' });
  expect(await account()).toEqual([126_000, 6000]);
});

test('what two phones withheld beyond the loan is owed again, and so is all of it when the handout is taken back', async () => {
  const { api, aya, activity_id, supply_id, purchase, account } = await withLoan();
  const phones = [await openPhone(server, api), await openPhone(server, api)];
  for (const phone of phones)
    await phone.run('purchase.record', purchase(aya, 100, { paid: true, repayment: '54000' }));
  for (const phone of phones) await phone.sync();
  expect(await account()).toEqual([48_000, 0]);
  expect((await api.list('cash_boxes')).map(({ in_hand }) => in_hand)).toEqual(['-126000', '-126000']);

  await api.apply('attendance.remove', { activity_id, producer_id: aya });
  expect([(await api.get(`/api/supplies/${supply_id}`)).in_stock, await account()]).toEqual([
    50,
    [108_000, 0],
  ]);
  expect(await api.list('exceptions')).toEqual([]);
});

test('a repayment follows the corrected weight and seller of its purchase', async () => {
  const { api, aya, addProducer, purchase, account } = await withLoan();
  const { id: purchase_id } = await api.apply('purchase.record', purchase(aya, 1000));
  const correct = (fields: object) =>
    api.apply('purchase.correct', { purchase_id, reason: 'A slip', ...fields });
  await correct({ net_kg: 10 });
  expect([await account(), await api.list('exceptions')]).toEqual([[12_600, 54_600], []]);
  await correct({ net_kg: 100 });
  expect(await account()).toEqual([126_000, 6000]);
  const yao = await addProducer('Yao');
  await correct({ producer_id: yao });
  expect([await account(), await account(yao)]).toEqual([
    [0, 60_000],
    [180_000, 0],
  ]);
});

test('voiding a doubled purchase takes back what was refunded for it, unless that has been paid out', async () => {
  for (const [isPaidOut, expected] of [
    [false, [0, 6000]],
    [true, [0, 54_000]],
  ]) {
    const { api, aya, purchase, account } = await withLoan();
    const buy = () => api.apply('purchase.record', purchase(aya, 100, { paid: true, repayment: '54000' }));
    const [, twin] = [await buy(), await buy()];
    if (isPaidOut)
      await api.apply('payment.record', {
        id: newId(),
        producer_id: aya,
        kind: 'payment',
        amount: '48000',
        currency: 'XOF',
        method: 'bank',
      });
    await api.apply('purchase.void', { purchase_id: twin.id, reason: 'Twice' });
    expect(await account()).toEqual(expected);
  }
});

test('a handout that is entered anew keeps what was repaid of it', async () => {
  const { api, aya, activity_id, purchase, account } = await withLoan();
  await api.apply('purchase.record', purchase(aya, 100, { paid: true, repayment: '54000' }));
  await api.apply('attendance.remove', { activity_id, producer_id: aya });
  await api.apply('attendance.record', { activity_id, producer_id: aya, received: 4 });
  expect(await account()).toEqual([0, 26_000]);
});

test('a loan and its repayments follow a merge', async () => {
  const { api, aya, addProducer, buy, account } = await withLoan();
  const kept = await addProducer('Aya K.');
  await buy(aya, 100);
  await api.apply('producer.merge', { from_id: aya, into_id: kept, reason: 'One person' });
  expect([await account(kept), await account()]).toEqual([
    [126_000, 6000],
    [0, 0],
  ]);
});

test("the manual's premium is a rate by grade, a quarter of which funds a project", async () => {
  const { api, addProducer, buy, cocoa } = await server.cooperative();
  const [aya, yao] = [await addProducer('Aya'), await addProducer('Yao')];
  await buy(aya, 300, { grade: 'grade 1' });
  await buy(yao, 200, { grade: 'Grade 2' });
  const project_id = await api.create('project', { name: 'School', ...YEARS });
  const terms = {
    commodity_id: cocoa,
    currency: 'XOF',
    all_deliveries: true,
    rate_per_kg: '60',
    grade_rates: [{ grade: 'Grade 1', rate_per_kg: '100' }],
    project_id,
    project_percent: 25,
  };
  const { id } = await api.apply('premium.distribute', { ...terms, id: newId() });

  expect(await api.get(`/api/premiums/${id}`)).toMatchObject({ amount: '42000', project_amount: '10500' });
  expect(
    Object.fromEntries((await api.list('payments')).map(({ producer_id, amount }) => [producer_id, amount])),
  ).toEqual({ [aya]: '22500', [yao]: '9000' });
  const refusalOf = async (changed: object) =>
    (await api.send('premium.distribute', { ...terms, id: newId(), ...changed })).code;
  expect([
    await refusalOf({}),
    await refusalOf({ amount: '5' }),
    await refusalOf({ rate_per_kg: '7', project_id: newId() }),
  ]).toEqual(['premium_repeated', 'amount_or_rate', 'not_found']);
  expect(
    await refusalOf({ rate_per_kg: '60.0', grade_rates: [{ grade: 'GRADE 1', rate_per_kg: '100' }] }),
  ).toBe('premium_repeated');

  const funder = await server.createOrg({ type: 'trader' });
  const share = await api.apply('share.grant', {
    id: newId(),
    to_org_id: funder.orgId,
    scope: 'project',
    project_id,
    expires: '2199-01-01',
  });
  expect(await funder.list('shares')).toMatchObject([{ project_name: 'School' }]);
  expect(await funder.get(`/api/shares/${share.id}/totals`)).toMatchObject({
    project: { project: { name: 'School' }, premiums: [{ amount: '10500' }] },
  });
});

test('plan lines count handouts, visits, payments and expenses, and follow their corrections', async () => {
  const { api, aya, project_id, activity_id } = await withLoan();
  const [{ id: user_id }] = await api.list('users');
  const month = TODAY.slice(0, 7);
  const set = (kind: string, name: string, more: object) =>
    api.send('plan_line.set', { project_id, kind, name, cells: [], ...more });
  const actuals = async () => {
    const rows = await api.list('resources');
    return ['Bags', 'Officer', 'Grants', 'Fuel'].map((name) =>
      rows.filter((row) => row.name === name).reduce((all, row) => all + row.actual, 0),
    );
  };
  await set('input', 'Bags', { cells: [{ month: '2020-02', planned: 800, actual: 800 }] });
  await set('input', 'Bags', { source: 'handouts', activity_id });
  await set('labor', 'Officer', { source: 'visits', user_id, cells: [{ month }] });
  await set('budget', 'Grants', { source: 'payments', cells: [{ month }] });
  await set('budget', 'Fuel', { source: 'expenses', cells: [{ month }] });
  const resource_id = (await api.list('resources')).find(({ name }) => name === 'Fuel').id;
  const expense = await api.create('expense', {
    resource_id,
    title: 'Diesel',
    amount: '9000',
    date: '2021-03-04',
  });
  const paid = await api.apply('payment.record', {
    id: newId(),
    producer_id: aya,
    kind: 'advance',
    amount: '500',
    currency: 'XOF',
    method: 'bank',
    project_id,
  });
  await api.apply('attendance.record', { activity_id, producer_id: aya, received: 2.5 });
  expect(await actuals()).toEqual([5.5, 1, 500, 9000]);
  expect((await set('input', 'Bags', { cells: [{ month, actual: 1 }] })).code).toBe('actual_is_counted');

  await set('budget', 'Fuel', { new_name: 'Diesel' });
  await set('budget', 'Diesel', { new_name: 'Fuel' });
  await api.apply('expense.update', { id: expense, base_version: 1, amount: '900', date: TODAY });
  await api.apply('payment.reverse', { payment_id: paid.id, reason: 'A slip' });
  await api.apply('attendance.remove', { activity_id, producer_id: aya });
  expect(await actuals()).toEqual([0, 0, 0, 900]);
  await set('input', 'Bags', { source: 'typed' });
  expect((await actuals())[0]).toBe(800);
});

test("a user's days add up across projects, however their name was written", async () => {
  const { api } = await server.cooperative();
  const user_id = await api.create('user', { name: 'Olu Officer', roles: ['field_officer'] });
  for (const line of [{ name: 'olu officer' }, { name: 'Field work', user_id }]) {
    const project_id = await api.create('project', { name: line.name, ...YEARS });
    await api.apply('plan_line.set', {
      ...line,
      project_id,
      kind: 'labor',
      cells: [{ month: '2027-03', planned: 15 }],
    });
  }
  expect(overbooked(await api.list('resources'))).toMatchObject([{ month: '2027-03', planned: 30 }]);
});

test("a farm action is agreed with the plot's producer, and notes the visit that followed it up", async () => {
  const { api, addProducer, cocoa } = await server.cooperative();
  const producer_id = await addProducer('Aya');
  const plot_id = await api.create('plot', { producer_id, commodity_id: cocoa, geometry: SQUARE });
  const id = await api.create('farm_action', { plot_id, text: 'Prune', due: '2030-04-01' });
  expect(await api.get(`/api/farm_actions/${id}`)).toMatchObject({
    producer_id,
    state: 'agreed',
    agreed_on: TODAY,
    visited_on: null,
  });
  await api.apply('farm_action.update', { id, base_version: 1, state: 'done', note: 'All pruned' });
  expect(await api.get(`/api/farm_actions/${id}`)).toMatchObject({ state: 'done', visited_on: TODAY });
});

test("the manual's season plan spreads the estimates as last season's deliveries fell", () => {
  const sold = (month: string, kg: number) => ({ section_id: 'north', month, kg, cost: kg * 1800 });
  const plan = planSeason({
    season: { starts: '2027-10-01', ends: '2027-11-30' },
    expected: [
      { section_id: 'north', kg: 40_000 },
      { section_id: 'new', kg: 400 },
    ],
    lastSeason: [sold('2026-10', 9000), sold('2026-11', 27_000)],
    thisSeason: [sold('2027-10', 6500)],
    priceIn: () => 1800,
    bag_kg: 65,
    store_days: 15,
  });
  expect(plan[1].planned).toEqual({ kg: 30_000, cash: 54_000_000, bags: 462, storage_kg: 15_000 });
  expect(plan.map(({ planned, actual }) => [planned.kg, actual.bags])).toEqual([
    [10_000, 100],
    [30_000, 0],
    [100, 0],
    [300, 0],
  ]);
});

test("an indicator takes each participant's latest answer before and after its baseline, and a funder gets none from a few", async () => {
  const { api, addProducer } = await server.cooperative();
  const form_id = await api.create('form', {
    name: 'Trees',
    about: 'producer',
    definition: { items: [{ type: 'integer', name: 'trees' }] },
  });
  await api.apply('form.publish', { id: form_id });
  const project_id = await api.create('project', { name: 'Shade', ...YEARS });
  await api.create('indicator', {
    project_id,
    name: 'Trees',
    target: 30,
    family_id: form_id,
    question: 'trees',
    baseline_until: '2024-12-31',
  });
  const answer = (producer_id: string, date: string, trees: number) =>
    api.apply('submission.record', { id: newId(), form_id, producer_id, date, answers: { trees } });
  const producer_ids: string[] = [];
  for (const trees of [2, 4, 6, 8, 10]) {
    producer_ids.push(await addProducer('Member'));
    await answer(producer_ids.at(-1)!, '2024-06-01', trees);
  }
  await api.apply('project.enrol', { project_id, producer_ids });
  await answer(await addProducer('Outsider'), '2026-06-01', 900);
  await answer(producer_ids[0], '2025-06-01', 11);
  await answer(producer_ids[0], '2026-06-01', 20);
  await answer(producer_ids[1], '2026-06-01', 30);
  const { id } = await answer(producer_ids[2], '2026-06-01', 400);
  await api.apply('submission.void', { id, reason: 'A slip' });
  expect((await api.get(`/api/projects/${project_id}/results`)).items).toMatchObject([
    { baseline: 6, result: 25, answered: [5, 2] },
  ]);

  const funder = await server.createOrg({ type: 'trader' });
  const share = await api.apply('share.grant', {
    id: newId(),
    to_org_id: funder.orgId,
    scope: 'project',
    project_id,
    expires: '2199-01-01',
  });
  expect((await funder.get(`/api/shares/${share.id}/totals`)).project.indicators).toMatchObject([
    { baseline: 6, result: null },
  ]);
});
