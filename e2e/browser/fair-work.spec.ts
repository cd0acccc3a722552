import { newId } from '../support/client.ts';
import {
  act,
  button,
  DESKTOP,
  dialog,
  expect,
  expectSynced,
  field,
  goOffline,
  link,
  PHONE,
  pick,
  test,
} from './fixtures.ts';

const radio = (within: any, name: string) => within.getByRole('radio', { name, exact: true });
const YEARS = { start: '2020-01-01', end: '2040-12-31' };

test.use(PHONE);

test('an officer reports a working child offline, and a case worker takes it up', async ({
  page,
  coop,
  signIn,
  browser,
  baseURL,
}) => {
  const aya = await coop.addProducer('Aya');
  const desk = await browser.newPage({ ...DESKTOP, baseURL });
  await signIn(['case_worker'], { page: desk });
  await signIn(['field_officer']);
  await page.goto(`/producers/${aya}`);
  await goOffline(page);
  await act(page, 'Report a concern');
  const report = dialog(page, 'Report a concern');
  await radio(report, 'Child labour').click();
  await field(report, 'What happened').fill('A boy was spraying');
  await report.getByRole('checkbox', { name: 'Agrochemicals' }).click();
  await expect(report.getByText('This is hazardous work')).toBeVisible();
  await button(report, 'Report').click();
  await expect(report).toBeHidden();
  await page.context().setOffline(false);
  await expectSynced(page);

  await expectSynced(desk);
  await desk.goto('/');
  await link(desk, /^Child labour · Aya/).click();
  await expect(desk.getByText('A boy was spraying')).toBeVisible();
  await button(desk, 'Add a step').click();
  await radio(desk, 'Support').click();
  await field(desk, 'What was done or found').fill('A school kit');
  await button(desk, 'Save step').click();
  await expect(desk.getByText('Supported', { exact: true }).last()).toBeVisible();
  await act(desk, 'Close the case');
  await radio(desk, 'Remedied').click();
  await button(dialog(desk, 'Close the case'), 'Close the case').click();
  await expect(desk.getByText('The child has not had 2 clear follow-ups')).toBeVisible();
  await desk.keyboard.press('Escape');
  await expect(dialog(desk, 'Discard what you entered?')).toBeVisible();
  await desk.goBack();
  await expect(desk.getByRole('dialog')).toBeHidden();
  await desk.close();
});

test('a worker raises a grievance without scripts or an account, and reads the answer', async ({
  coop,
  server,
  browser,
  baseURL,
}) => {
  await server.addUser(coop.api, ['case_worker']);
  const page = await browser.newPage({ ...PHONE, baseURL, javaScriptEnabled: false });
  await page.goto(`/g/${coop.api.orgId}`);
  await page.getByLabel('What happened').fill('No wages since May');
  await button(page, 'Send').click();
  const code = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  const worker = await coop.api.withRoles(['case_worker']);
  const [{ id: case_id }] = await worker.list('cases');
  await worker.apply('case.add_step', {
    id: newId(),
    case_id,
    kind: 'reply',
    text: 'You are paid on Friday',
  });
  await page.getByLabel('Your code').fill(code);
  await button(page, 'Show the answer').click();
  await expect(page.getByText('You are paid on Friday')).toBeVisible();
  await page.close();
});

test('a handout becomes a loan, whose repayment shows at the scale and on the receipt', async ({
  page,
  coop,
  signIn,
}) => {
  const [{ api }, aya] = [coop, await coop.addProducer('Aya')];
  const project_id = await api.create('project', { name: 'Soil', ...YEARS });
  const supply_id = await api.create('supply', {
    name: 'Fertilizer',
    unit: 'bags',
    unit_price: '20000',
    repay_percent: 30,
  });
  await api.create('supply_entry', { supply_id, kind: 'received', quantity: 50, date: '2020-01-02' });
  const id = await api.create('activity', {
    project_id,
    title: 'Hand out',
    tally: 'quantity',
    supply_id,
    ...YEARS,
  });
  await signIn(['field_officer']);
  await page.goto(`/projects/activities/${id}`);
  await goOffline(page);
  await field(page, 'Each receives').fill('3');
  await pick(page, 'Without a card', 'Aya');
  await expect(page.getByText(/Aya is recorded, with a loan of 60,000/)).toBeVisible();

  await page.goto(`/purchases/new?producer=${aya}`);
  await field(page, 'Gross weight').fill('100');
  await field(page, 'Price per kg').fill('1800');
  await expect(page.getByText(/The producer gets 126,000/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Paid now' }).click();
  await button(page, 'Save purchase').click();
  await button(page, 'Receipt').click();
  await expect(dialog(page, 'Receipt')).toContainText(
    /at 30% of each delivery\s*54,000.*Cash handed over\s*126,000.*Left of your loan\s*6,000/s,
  );
  await page.context().setOffline(false);
  await expect.poll(() => api.list('accounts')).toMatchObject([{ owed: '0', loan: '6000' }]);
});

test('a phone that has not heard of a loan withholds nothing, and neither does the server', async ({
  page,
  coop,
  signIn,
}) => {
  const [{ api }, aya] = [coop, await coop.addProducer('Aya')];
  const project_id = await api.create('project', { name: 'Soil', ...YEARS });
  const supply_id = await api.create('supply', {
    name: 'Fertilizer',
    unit: 'bags',
    unit_price: '20000',
    repay_percent: 30,
  });
  const activity_id = await api.create('activity', {
    project_id,
    title: 'Hand out',
    tally: 'quantity',
    supply_id,
    ...YEARS,
  });
  await signIn(['field_officer']);
  await page.goto(`/purchases/new?producer=${aya}`);
  await goOffline(page);
  await api.apply('attendance.record', { activity_id, producer_id: aya, received: 3 });
  await field(page, 'Gross weight').fill('100');
  await field(page, 'Price per kg').fill('1800');
  await button(page, 'Save purchase').click();
  await expect(button(page, /^Pay the 180,000/)).toBeVisible();
  await page.context().setOffline(false);
  await expectSynced(page);
  expect(await api.list('accounts')).toMatchObject([{ owed: '180000', loan: '60000' }]);
});

test('the totals still show after an erasure, and an archived household visit is restored', async ({
  page,
  coop,
  signIn,
}) => {
  const producer_id = await coop.addProducer('Aya');
  await coop.api.create('household_visit', { producer_id, date: '2024-03-01', interviewed: true });
  await coop.api.apply('producer.withdraw_consent', { producer_id: await coop.addProducer('Yao') });
  await signIn(['ims_manager']);
  await page.goto(`/producers/${producer_id}`);
  await button(page, /^1 Mar 2024/).click();
  await button(dialog(page, 'Household visit'), 'Archive').click();
  await button(dialog(page, 'Archive this visit?'), 'Archive').click();
  await expect(page.getByText('This visit is archived.')).toBeVisible();
  await link(page, 'Archived').click();
  await button(page, 'Restore').click();
  await expect(page.getByText('Nothing is archived')).toBeVisible();
  await expectSynced(page);
  expect(await coop.api.list('household_visits')).toHaveLength(1);

  await page.goto('/fair-work');
  await expect(page.getByText('Households covered')).toBeVisible();
});
