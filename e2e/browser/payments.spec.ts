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
  await button(page, 'Pay or advance').click();
  await field(page, 'Amount').fill('50000');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Balance' })).toContainText(/producer owes\s*50,000/);

  await page.goto('/payments/cash');
  await expect(page.getByText('Should be in the cash box').locator('..')).toContainText(/[-−]50,000/);
  await expect(page.getByText(/^Advance · /).locator('../..')).toContainText(/Aya.*[-−]50,000/s);
  await page.goBack();
  await link(page, 'Record purchase').click();
  await field(page, 'Gross weight').fill('60');
  await expect(field(page, 'Price per kg')).toHaveValue('1800');
  await expect(page.getByText(/^The producer owes 50,000/)).toBeVisible();
  await button(page, 'Save purchase').click();
  await expect(button(page, /^Pay the 58,000\sFCFA owed/)).toBeVisible();
  await button(page, /^Pay the 58,000/).click();
  await field(page, 'Amount').fill('580,000');
  await button(page, 'Save').click();
  await expect(page.getByText(/^They are owed 58,000/)).toBeVisible();
  await button(page, 'Check it').click();
  await field(page, 'Amount').fill('8000');
  await button(page, 'Save').click();
  await button(page, 'Receipt').click();
  await expect(page.getByRole('dialog')).toContainText(/Advance deducted\s*50,000.*Cash handed over\s*8,000/);
  await button(page, 'Close').click();
  await button(page, 'Next purchase').click();
  await pick(page, 'Producer', 'Aya');
  await expect(page.getByText(/^40\skg of the estimate is left/)).toBeVisible();
  await field(page, 'Gross weight').fill('50');
  await expect(page.getByText(/^10\skg is over the harvest estimate/)).toBeVisible();
  await button(page, 'Save purchase').click();
  await button(page, 'Receipt').click();
  await expect(page.getByRole('dialog')).toContainText(/Owed to you\s*140,000/);
  await page.context().setOffline(false);
  await expectSynced(page);

  const office = await browser.newPage({ ...DESKTOP, baseURL });
  await signIn(['ims_manager'], { page: office });
  await link(office, 'Payments').click();
  await button(office, 'Distribute a premium').click();
  await field(office, 'Amount').fill('7000');
  await expect(office.getByRole('dialog')).toContainText(/Aya.*100.kg.*7,000/);
  await button(office, 'Distribute').click();
  await link(office, /^Cocoa/).click();
  await expect(link(office, /^Aya/)).toContainText('7,000');
  await office.goBack();
  await coop.buy(await coop.addProducer('Yao'), 1, { price_per_kg: '1800', paid: false });
  await office.goto('/payments/owed');
  await expect(button(office, /Aya/)).toContainText('147,000');

  await expect(office.getByRole('group', { name: 'Totals' })).toContainText('148,800');
  await button(office, 'New payment run').click();
  await expect(office.getByRole('dialog')).toContainText(/1 producer · 147,000.*Yao.*No mobile money number/);
  await button(office, 'Start the run').click();
  const download = office.waitForEvent('download');
  await button(office, 'Download the file').click();
  await office.setViewportSize(PHONE.viewport);
  const run = readFileSync(await (await download).path(), 'utf8');
  expect(run).toContain(',2250700000001,147000,XOF,');
  for (const outcome of [/^1 paid/, /^0 paid.*1 refused/]) {
    const chooser = office.waitForEvent('filechooser');
    await button(office, 'Import payment results').click();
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
  await expect.poll(() => coop.api.list('payment_runs')).toMatchObject([{ state: 'closed' }]);
  expect((await coop.api.list('purchases')).filter(({ paid }) => paid)).toHaveLength(2);
  await office.close();
});

test("a receipt is shown, printed and shared in its producer's language", async ({ page, signIn, coop }) => {
  const lot = await coop.buy(await coop.addProducer('Aya', undefined, { language: 'fr' }), 12.5, {
    date: '2026-02-03',
  });
  // Chromium on Linux has no share sheet.
  await page.addInitScript(() => {
    navigator.share = async ({ text } = {}) => void (document.body.dataset.shared = text);
  });
  await signIn(['field_officer']);
  await page.goto(`/lots/${lot}`);
  await button(page, 'Receipt').click();
  const french = /3 févr\. 2026.*12,5\skg.*1\s800\sFCFA.*22\s500\sFCFA/s;
  await expect(page.getByRole('dialog')).toContainText(french);
  await button(page, 'Print on a roll').click();
  await expect(page.frameLocator('iframe[name=print]').locator('body')).toContainText(french);
  await button(page, 'Share').click();
  await expect(page.locator('body')).toHaveAttribute('data-shared', french);
});

test('what was typed in a dialog outlives the app, for that record only, until saved or discarded', async ({
  page,
  signIn,
  coop,
}) => {
  const [aya, yao] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  const lot = await coop.buy(yao, 50);
  await signIn(['field_officer']);
  const notice = page.getByText('This is your unsaved draft.');
  async function open(path: string, action?: string) {
    // A draft is written in the background, and nothing on the screen says when.
    await page.waitForTimeout(300);
    await page.goto(path);
    if (action) await button(page, action).click();
  }

  await open(`/producers/${aya}`, 'Pay or advance');
  await field(page, 'Amount').fill('5000');
  await open(`/producers/${yao}`, 'Pay or advance');
  await field(page, 'Reference').fill('TX-1');
  await expect(field(page, 'Amount')).not.toHaveValue('5000');
  await open(`/producers/${aya}`, 'Pay or advance');
  await expect(field(page, 'Amount')).toHaveValue('5000');
  await expect(notice).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => coop.api.list('payments')).toMatchObject([{ producer_id: aya, amount: '5000' }]);
  await button(page, 'Pay or advance').click();
  await expect(field(page, 'Amount')).toHaveValue('');

  await open(`/lots/${lot}`, 'Transfer');
  await pick(page, 'Destination', 'Warehouse Y');
  await open(`/lots/${lot}`, 'Transfer');
  await expect(button(page, 'Destination: Warehouse Y')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await open(`/lots/${lot}`, 'Transfer');
  await expect(button(page, 'Destination: Choose…')).toBeVisible();
  await expect(notice).toBeHidden();

  await open('/lots/close-day');
  await pick(page, 'Facility', 'Village scale');
  await field(page, 'Bags').fill('3');
  await open('/lots/close-day');
  await expect(field(page, 'Bags')).toHaveValue('3');
});

test("one commodity's price is not offered for another", async ({ page, signIn, coop }) => {
  await coop.api.create('commodity', { name: 'Coffee', unit: 'kg' });
  const listed = { currency: 'XOF', valid_from: '2020-01-01', price_per_kg: '1800' };
  await coop.api.create('price', { commodity_id: coop.cocoa, ...listed });
  await signIn(['field_officer']);
  await link(page, 'Record purchase').click();
  for (const [commodity, price] of [
    ['Cocoa', '1800'],
    ['Coffee', ''],
    ['Cocoa', '1800'],
  ]) {
    await pick(page, 'Commodity', commodity);
    await expect(field(page, 'Price per kg')).toHaveValue(price);
  }
});
