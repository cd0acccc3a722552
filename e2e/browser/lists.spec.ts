import { dayFromNow } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import {
  act,
  button,
  DESKTOP,
  dialog,
  expect,
  expectSynced,
  field,
  link,
  PHONE,
  pick,
  test,
} from './fixtures.ts';

test.use(DESKTOP);

test('an office finds what was bought last week by section, opens the rows, and keeps the view', async ({
  page,
  signIn,
  coop,
}) => {
  const { api } = coop;
  await api.create('custom_field', {
    applies_to: 'purchases',
    key: 'bags',
    label: 'Own bags',
    kind: 'yes_no',
  });
  const aya = await coop.addProducer('Aya', undefined, { group: 'North' });
  const yao = await coop.addProducer('Yao', undefined, { group: 'South' });
  const lastWeek = { date: dayFromNow(-7), currency: 'GHS', price_per_kg: '49.65' };
  // Each of these two is worth 501.465, which rounds up. Their sum, rounded once, would be a pesewa less.
  for (const receipt_no of ['R-17', 'R-18'])
    await coop.buy(aya, 10.1, { ...lastWeek, receipt_no, custom: { bags: true } });
  await coop.buy(yao, 40, lastWeek);
  await coop.buy(aya, 500);
  await signIn(['ims_manager']);
  const totals = page.getByRole('group', { name: 'Totals' }).filter({ visible: true });
  const open = (name: string | RegExp) => button(page, name).filter({ visible: true }).click();

  await page.goto('/purchases');
  await expect(totals).toContainText(/560\.2\skg.*2,988\.94\sGHS \+ 900,000\s/);
  await open('Filter by Dates');
  await page.getByRole('radio', { name: 'Last week' }).click();
  await open('Group by');
  await button(dialog(page, 'Group by'), 'Section').click();
  await expect(button(page, /^South/)).toContainText(/1.*40\skg.*1,986\.00/);
  await open('Saved views');
  await open('Save this view');
  await field(page, 'Name').fill('Weekly by section');
  await open('Save view');
  await open('Weekly by section');
  await open(/^North/);
  await expect(page.getByText('2 purchases', { exact: true })).toBeVisible();
  await expect(totals).toContainText(/20\.2\skg.*1,002\.94\sGHS/);

  await page.goto('/purchases');
  await open('Columns');
  for (const name of ['Own bags', 'Receipt number']) await page.getByRole('checkbox', { name }).click();
  await open('Done');
  await page.getByRole('searchbox', { name: /receipt/ }).fill('r-18');
  await expect(button(page, /^Aya/)).toHaveCount(1);
  await expect(button(page, /^Aya/)).toContainText(/R-18.*Yes$/);

  await page.setViewportSize(PHONE.viewport);
  await page.goto('/purchases');
  await open('Saved views');
  await open('Weekly by section');
  await expect(button(page, /^North/)).toContainText('2 purchases');
});

test('a stock line opens just its lots, news shows in the inbox, and selected rows are changed together', async ({
  page,
  signIn,
  coop,
}) => {
  const aya = await coop.addProducer('Aya', 'compliant');
  const yao = await coop.addProducer('Yao');
  await coop.addProducer('Kofi');
  for (const producer of [aya, yao, yao]) await coop.buy(producer, 30);
  await signIn(['admin', 'ims_manager']);

  await page.goto('/stock');
  await link(page, /^Cocoa.*1 lot/).click();
  await expect(page.getByText('1 lot', { exact: true }).filter({ visible: true })).toBeVisible();

  await coop.api.apply('recall.issue', {
    id: newId(),
    producer_id: aya,
    reason: 'Mould',
    notice: 'Do not use',
  });
  await expectSynced(page);
  await link(page, /^Inbox.*1 new/).click();
  await expect(link(page, /^Recalls.*New.*1/)).toBeVisible();
  await expect(link(page, 'Inbox')).toBeVisible();

  await page.goto('/lots');
  await button(page, 'Select rows').click();
  for (const at of [0, 1]) await page.getByRole('checkbox').nth(at).click();
  await act(page, 'Transfer');
  await pick(page, 'Destination', 'Warehouse X');
  await button(dialog(page, /^Transfer/), 'Transfer').click();
  await expect(button(page, /In transit/)).toHaveCount(2);

  await page.goto('/producers');
  await button(page, 'Select rows').click();
  await button(page, 'Select all 3').click();
  await expect(page.getByText('Selected: 3')).toBeVisible();
  await act(page, 'Archive');
  await button(dialog(page, /^Archive/), 'Archive').click();
  await expect(dialog(page, /Selected: 2/)).toContainText(/still selected.*Aya: .*Yao: /s);
  await expect(page.getByRole('checkbox', { name: /^Kofi/, includeHidden: true })).toHaveCount(0);
});
