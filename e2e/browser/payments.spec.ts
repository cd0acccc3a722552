import { readFileSync } from 'node:fs';
import {
  button,
  DESKTOP,
  expect,
  expectSynced,
  field,
  goOffline,
  link,
  PHONE,
  pick,
  test,
} from './fixtures.ts';

test.use(PHONE);

test('one producer goes from an advance through offline purchases to a premium and a zero balance', async ({
  page,
  signIn,
  coop,
  browser,
  baseURL,
}) => {
  const aya = await coop.addProducer('Aya', 'compliant', { mobile_money: '0700000001' });
  await coop.api.create('price', {
    commodity_id: coop.cocoa,
    currency: 'XOF',
    valid_from: '2020-01-01',
    price_per_kg: '1800',
  });
  await coop.api.apply('estimate.set', { producer_id: aya, commodity_id: coop.cocoa, kg: 100 });
  await signIn(['field_officer'], { facilities: [coop.point] });
  await goOffline(page);

  await page.goto(`/producers/${aya}`);
  await button(page, 'Record money').click();
  await field(page, 'Amount').fill('50000');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Balance' })).toContainText(/producer owes\s*50,000/);

  await link(page, 'Record purchase').click();
  await field(page, 'Gross weight').fill('60');
  await expect(field(page, 'Price per kg')).toHaveValue('1800');
  await button(page, 'Save purchase').click();
  await button(page, 'Next purchase').click();
  await pick(page, 'Producer', 'Aya');
  await expect(page.getByText(/^40\skg of the estimate is left/)).toBeVisible();
  await field(page, 'Gross weight').fill('50');
  await expect(page.getByText(/^10\skg is over the harvest estimate/)).toBeVisible();
  await button(page, 'Save purchase').click();
  await button(page, 'Receipt').click();
  await expect(page.getByRole('dialog')).toContainText(/Owed to you\s*148,000/);
  await page.context().setOffline(false);
  await expectSynced(page);

  const office = await browser.newPage({ ...DESKTOP, baseURL });
  await signIn(['ims_manager'], { page: office });
  await link(office, 'Payments').click();
  await button(office, 'Distribute a premium').click();
  await field(office, 'Amount').fill('7000');
  await button(office, 'Distribute').click();
  await link(office, /^Owed to producers/).click();
  await expect(button(office, /Aya/)).toContainText('155,000');

  const download = office.waitForEvent('download');
  await button(office, 'Export a payment run').click();
  const run = readFileSync(await (await download).path(), 'utf8');
  expect(run).toContain('0700000001');
  for (const outcome of [/^1 paid/, /^0 paid.*1 refused/]) {
    const chooser = office.waitForEvent('filechooser');
    await button(office, 'Import results').click();
    await (
      await chooser
    ).setFiles({
      name: 'results.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(run.replace('XOF,,', 'XOF,Successful,TX-1')),
    });
    await expect(office.getByText(outcome)).toBeVisible();
    await button(office, 'Close').click();
  }
  await expect.poll(() => coop.api.list('accounts')).toMatchObject([{ owed: '0' }]);
  expect(await coop.api.list('purchases')).toMatchObject([{ paid: true }, { paid: true }]);
  await office.close();
});
