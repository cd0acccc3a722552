import { readFileSync } from 'node:fs';
import { dayFromNow, publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { makePartners } from '../support/cooperative.ts';
import {
  button,
  dialog,
  expect,
  expectSynced,
  explain,
  field,
  goOffline,
  PHONE,
  pick,
  test,
} from './fixtures.ts';

test.use(PHONE);

test('an admin sees a reversal in the cash book and a run that is owed less, and imports its results after a merge', async ({
  page,
  signIn,
  coop,
}) => {
  const { api } = coop;
  const [aya, twin, yao] = [
    await coop.addProducer('Aya', undefined, { mobile_money: '0700000001' }),
    await coop.addProducer('Aya K.', undefined, { mobile_money: '0700000001' }),
    await coop.addProducer('Yao', undefined, { mobile_money: '0700000002' }),
  ];
  for (const id of [aya, twin, yao]) await coop.buy(id, 10, { paid: false });
  const lines = [aya, twin, yao].map((producer_id) => ({ producer_id, amount: '18000', currency: 'XOF' }));
  const run = await api.apply('payment_run.open', { id: newId(), lines });
  await signIn(['admin']);
  await page.goto(`/payments/runs/${run.id}`);
  const download = page.waitForEvent('download');
  await button(page, 'Download the file').click();
  const file = readFileSync(await (await download).path(), 'utf8');

  await api.apply('producer.merge', { from_id: twin, into_id: aya, reason: 'Same person' });
  const cash = { producer_id: yao, kind: 'payment', method: 'cash', amount: '500', currency: 'XOF' };
  const { id: payment_id } = await api.apply('payment.record', { id: newId(), ...cash });
  await page.reload();
  await expect(button(page, /^Yao/)).toContainText('Less than this is owed now');
  await api.apply('payment.reverse', { payment_id, reason: 'Never paid' });
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import payment results').click();
  const buffer = Buffer.from(file.replaceAll('XOF,,', 'XOF,Successful,BATCH-1'));
  await (await chooser).setFiles({ name: 'results.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('dialog')).toContainText(/3 paid/);
  await expectSynced(page);
  expect(await api.list('payment_run_lines')).toMatchObject(lines.map(() => ({ state: 'paid' })));

  const { agent_id } = await api.get(`/api/payments/${payment_id}`);
  await page.goto('/payments/cash');
  await pick(page, 'Agent', (await api.get(`/api/users/${agent_id}`)).name);
  await expect(page.getByText(/Reversal · Payment/)).toBeVisible();
});

test('an odd intake, yield and shipment are questioned, and an intake is undone', async ({
  page,
  signIn,
  coop,
  server,
}) => {
  const intake = { facility_id: coop.point, commodity_id: coop.cocoa, qty: 100, supplier: 'Market' };
  const earlier = Array.from({ length: 5 }, newId);
  for (const lot_id of earlier) await coop.api.apply('lot.intake', { ...intake, lot_id });
  const seller = await server.cooperative();
  await makePartners(seller.api, coop.api);
  const sold = await seller.buy(await seller.addProducer('Aya'), 125);
  await seller.api.apply('lot.dispatch', { lot_id: sold, to_org_id: coop.api.orgId });
  await signIn(['facility_operator'], { facilities: [coop.point] });

  await page.goto('/stock/intake');
  await field(page, 'Supplier').fill('Market');
  await field(page, 'Quantity').fill('1000');
  await button(page, 'Take in').click();
  await expect(dialog(page, /1,000/)).toContainText(/Recent intakes weigh about 100\skg/);
  await button(page, 'Yes, save it').click();
  await button(page, /^Adjust/).click();
  await button(page, /^Undo the intake/).click();
  await explain(page, 'Undo the intake');

  await page.goto(`/lots/transform?lot=${earlier[0]}`);
  await field(page, 'Output quantity').fill('9');
  await button(page, 'Save the result').click();
  await expect(dialog(page, /^Is 9/)).toContainText(/100\skg went in/);
  await button(page, 'Check again').click();

  await page.goto(`/shipments/${(await coop.api.list('shipments'))[0].id}`);
  await button(page, 'Weigh and accept').click();
  await field(page, 'Weight on the scale').fill('1250');
  await button(page, 'Accept').click();
  await expect(dialog(page, /1,250/)).toContainText(/Only 125\skg was sent.*adds nothing/);
  await button(page, 'Check again').click();
  await field(page, 'Weight on the scale').fill('125');
  await button(page, 'Accept').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectSynced(page);
  const lots = await coop.api.list('lots');
  expect(lots).toHaveLength(7);
  expect(lots).toContainEqual(expect.objectContaining({ qty: 1000, remaining: 0, state: 'reversed' }));
});

test('a manager takes back an answer, a certificate and a decision', async ({ page, signIn, coop }) => {
  const { api } = coop;
  const { id: standard_id } = await publishStandard(api);
  const producer_id = await coop.addProducer('Aya', 'compliant');
  await api.apply('estimate.set', { producer_id, commodity_id: coop.cocoa, kg: 1 });
  await coop.buy(producer_id, 10);
  const [{ id: exception_id }] = await api.list('exceptions');
  await api.apply('exception.resolve', { exception_id, resolution: 'Seen' });
  const held = {
    standard_id,
    number: 'C-1',
    body: 'Control',
    valid_from: dayFromNow(-9),
    valid_until: dayFromNow(99),
  };
  const certificate = await api.create('certificate', held);
  await api.apply('producer.set_status', { producer_id, status: 'suspended', reason: 'Wrong person' });
  await signIn(['ims_manager']);

  await page.goto('/exceptions?state=resolved');
  await button(page, /Over the harvest estimate/).click();
  await button(page, 'Open it again').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/compliance/certificates');
  await button(page, /C-1/).click();
  await button(page, 'It was a mistake').click();
  await button(dialog(page, /never hold C-1/), 'It was a mistake').click();
  await expect(page.getByText('No certificates yet')).toBeVisible();

  await page.goto(`/producers/${producer_id}`);
  await button(page, /Wrong person/).click();
  await explain(page, 'Take this decision back');
  await page.getByText(/Does not count: it was a mistake/).scrollIntoViewIfNeeded();
  await expectSynced(page);
  expect(await api.get(`/api/exceptions/${exception_id}`)).toMatchObject({ state: 'open' });
  expect(await api.get(`/api/certificates/${certificate}`)).toMatchObject({ mistake: true });
  expect(await api.get(`/api/producers/${producer_id}`)).toMatchObject({ status: 'compliant' });
});

test("offline work that clashes or is refused is put right: a plan's cell, a blend's input and a season's days", async ({
  page,
  signIn,
  coop,
}) => {
  const { api } = coop;
  const project_id = await api.create('project', { name: 'Shade', start: '2020-01-01', end: '2020-01-31' });
  const line = { project_id, kind: 'budget', name: 'Fuel', unit: 'XOF' };
  const plan = (planned: number) =>
    api.apply('plan_line.set', { ...line, cells: [{ month: '2020-01', planned }] });
  await plan(100);
  const aya = await coop.addProducer('Aya');
  const [used, other] = [await coop.buy(aya, 50), await coop.buy(aya, 50)];
  await signIn(['admin', 'project_manager', 'facility_operator']);
  await goOffline(page);
  await page.goto(`/projects/${project_id}?view=plan`);
  await field(page, 'Fuel, Planned').fill('130');
  await field(page, 'Fuel, Planned').blur();
  await expect(page.getByText(/130/).first()).toBeVisible();
  await page.goto(`/lots/transform?lot=${used}`);
  await field(page, 'Output quantity').fill('45');
  await button(page, 'Save the result').click();
  await expect(page).toHaveURL(/lots\/[\da-f-]{36}/);
  const made = page.url().slice(-36);
  await page.goto('/settings/seasons');
  await button(page, 'Add season').first().click();
  for (const [label, text] of Object.entries({
    Name: 'Mid',
    'First day': '2020-03-01',
    'Last day': '2020-09-30',
  }))
    await field(page, label).fill(text);
  await button(page, 'Save season').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await plan(200);
  await coop.blend([[used, 50]], 50);
  await api.create('season', { name: 'Main', starts: '2019-10-01', ends: '2020-03-31' });
  await page.context().setOffline(false);
  await page.goto('/sync');
  await expect(page.getByRole('group', { name: 'Their version' })).toContainText('200');
  await page.getByText('Jan 2020 · Planned').scrollIntoViewIfNeeded();
  await button(page, 'Keep mine').click();

  await button(page, 'Correct and send again').first().click();
  await pick(page, 'Lot', (await coop.lot(other)).code);
  await pick(page, 'Facility', 'Warehouse X');
  await button(page, 'Send again').click();
  await expect(field(page, 'Quantity').first()).toHaveAttribute('aria-invalid', 'true');
  await pick(page, 'Facility', 'Village scale');
  await field(page, 'Bags').fill('2');
  await button(page, 'Send again').click();
  await expect(button(page, 'Correct and send again')).toHaveCount(1);
  await button(page, 'Correct and send again').click();
  await field(page, 'First day').fill('2020-04-01');
  await button(page, 'Send again').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectSynced(page);
  expect(await api.list('resources')).toMatchObject([{ planned: 130 }]);
  expect(await coop.lot(made)).toMatchObject({ qty: 45, bags: 2, sources: [{ lot_id: other }] });
  expect(await api.list('seasons')).toContainEqual(
    expect.objectContaining({ name: 'Mid', starts: '2020-04-01' }),
  );
});
